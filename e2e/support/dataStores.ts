import type { Browser, BrowserContext } from 'playwright-core'

import { createTaskQueue } from '@/lib/taskQueue'

import { PHONE_CONTEXT_OPTIONS } from '../../dev/page-script/chromiumPage'

const DATA_STORE_OPTIONS = {
  ...PHONE_CONTEXT_OPTIONS,
  // WKWebView has none, and they would answer requests that the tests observe.
  serviceWorkers: 'block',
} as const

/** One Chromium context per `dataStoreId`. Like the stores on a phone, they outlive the app. */
export interface DataStores {
  /** Creates the store on first use. */
  getContext(dataStoreId: string): Promise<BrowserContext>
  hasDataStore(dataStoreId: string): boolean
  clearDataStore(dataStoreId: string): Promise<void>
  deleteDataStore(dataStoreId: string): Promise<void>
  deleteAllDataStores(): Promise<void>
}

export function createDataStores(browser: Browser): DataStores {
  const contexts = new Map<string, Promise<BrowserContext>>()
  // Closing a context would fail a clear that is still running.
  const enqueueTask = createTaskQueue()

  async function clearDataStore(dataStoreId: string): Promise<void> {
    const context = await contexts.get(dataStoreId)
    if (!context) return
    // Playwright's `setStorageState` rejects if one of the context's pages closes meanwhile.
    const page = await context.newPage()
    const session = await context.newCDPSession(page)
    await session.send('Storage.clearDataForOrigin', { origin: '*', storageTypes: 'all' })
    await Promise.all([context.clearCookies(), page.close()])
  }

  async function deleteDataStore(dataStoreId: string): Promise<void> {
    const context = contexts.get(dataStoreId)
    contexts.delete(dataStoreId)
    await (await context)?.close()
  }

  return {
    getContext(dataStoreId) {
      const context = contexts.get(dataStoreId) ?? browser.newContext(DATA_STORE_OPTIONS)
      contexts.set(dataStoreId, context)
      return context
    },
    hasDataStore: (dataStoreId) => contexts.has(dataStoreId),
    clearDataStore: (dataStoreId) => enqueueTask(() => clearDataStore(dataStoreId)),
    deleteDataStore: (dataStoreId) => enqueueTask(() => deleteDataStore(dataStoreId)),
    deleteAllDataStores: () =>
      enqueueTask(async () => {
        await Promise.all([...contexts.keys()].map(deleteDataStore))
      }),
  }
}
