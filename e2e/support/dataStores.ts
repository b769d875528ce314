import type { Browser, BrowserContext } from 'playwright-core'

const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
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

  async function deleteDataStore(dataStoreId: string): Promise<void> {
    const context = contexts.get(dataStoreId)
    contexts.delete(dataStoreId)
    await (await context)?.close()
  }

  return {
    getContext(dataStoreId) {
      const context = contexts.get(dataStoreId) ?? browser.newContext(PHONE_CONTEXT_OPTIONS)
      contexts.set(dataStoreId, context)
      return context
    },
    hasDataStore: (dataStoreId) => contexts.has(dataStoreId),
    async clearDataStore(dataStoreId) {
      const context = await contexts.get(dataStoreId)
      await context?.setStorageState({ cookies: [], origins: [] })
    },
    deleteDataStore,
    async deleteAllDataStores() {
      await Promise.all([...contexts.keys()].map(deleteDataStore))
    },
  }
}
