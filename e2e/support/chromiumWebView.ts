import type { BrowserContext, CDPSession, Page } from 'playwright-core'

import { createTaskQueue } from '@/lib/taskQueue'
import type { WebViewEvent, WebViewOptions } from '@/services/webView'

import type { WebViewBackend } from '../../dev/fakes/useWebViewBackend'

import { BRIDGE_SCRIPT, EVENT_BINDING_NAME, VISIBILITY_SCRIPT } from './documentScripts'
import { observeNavigation, type RecordedRequest } from './navigationObserver'

const CLOSE_RETRY_INTERVAL_MS = 250

export interface ChromiumWebView extends WebViewBackend {
  options: WebViewOptions
  isWindowless: boolean
  isDestroyed: boolean
  getPage(): Promise<Page>
  setHidden(isHidden: boolean): Promise<void>
  /** As when the system ends the page's process to reclaim memory. */
  terminateProcess(): void
  /** Resolves once the page is closed. */
  destroy(): Promise<void>
}

interface ChromiumWebViewSettings {
  context: Promise<BrowserContext>
  isWindowless: boolean
  isHidden: boolean
  keepsPageOnFailure: boolean
  onRequest(request: RecordedRequest): void
}

/** A command can lose a race with a navigation or a closing page. A phone drops it silently. */
function ignoreProtocolError(error: unknown): void {
  if (!String(error).includes('cdpSession.send')) throw error
}

/** Chromium drops a close request that coincides with a navigation's commit, so it is repeated. */
async function closePage(page: Page, session: CDPSession): Promise<void> {
  const interval = setInterval(() => {
    session.send('Page.close').catch(ignoreProtocolError)
  }, CLOSE_RETRY_INTERVAL_MS)
  await page.close().finally(() => clearInterval(interval))
}

export function createChromiumWebView(
  options: WebViewOptions,
  { context, isWindowless, isHidden, keepsPageOnFailure, onRequest }: ChromiumWebViewSettings,
): ChromiumWebView {
  const enqueueEventTask = createTaskQueue()
  let documentScriptId: string | undefined

  function enqueueTask(task: () => Promise<unknown> | void): void {
    enqueueEventTask(async () => webView.isDestroyed || task()).catch(ignoreProtocolError)
  }

  function onEvent(event: WebViewEvent): void {
    if (!webView.isDestroyed) options.onEvent(event)
  }

  async function setDocumentScript(session: CDPSession, startsHidden: boolean): Promise<void> {
    const source = `${BRIDGE_SCRIPT}; ${VISIBILITY_SCRIPT}; setPageHidden(${startsHidden})
      if (top === window) { ${options.script} }`
    const [{ identifier }] = await Promise.all([
      session.send('Page.addScriptToEvaluateOnNewDocument', { source }),
      documentScriptId &&
        session.send('Page.removeScriptToEvaluateOnNewDocument', { identifier: documentScriptId }),
    ])
    documentScriptId = identifier
  }

  async function openPage(): Promise<{ page: Page; session: CDPSession }> {
    const page = await (await context).newPage()
    const session = await page.context().newCDPSession(page)
    page.on('crash', () => webView.terminateProcess())
    session.on('Runtime.bindingCalled', ({ name, payload }) => {
      if (name === EVENT_BINDING_NAME) enqueueTask(() => onEvent(JSON.parse(payload)))
    })
    await Promise.all([
      session.send('Page.enable'),
      session.send('Runtime.enable'),
      session.send('Runtime.addBinding', { name: EVENT_BINDING_NAME }),
      setDocumentScript(session, isHidden),
      observeNavigation(page, session, {
        shouldLoadUrl: options.shouldLoadUrl,
        onEvent,
        keepsPageOnFailure,
        onRequest,
        enqueueTask,
      }),
    ])
    return { page, session }
  }

  const whenOpen = openPage()

  function runCommand(command: (session: CDPSession) => Promise<unknown>): void {
    whenOpen.then(({ session }) => command(session)).catch(ignoreProtocolError)
  }

  const webView: ChromiumWebView = {
    options,
    isWindowless,
    isDestroyed: false,
    getPage: async () => (await whenOpen).page,
    evaluateScript(expression) {
      runCommand((session) => session.send('Runtime.evaluate', { expression }))
    },
    loadUrl: (url) => runCommand((session) => session.send('Page.navigate', { url })),
    goBack: () => webView.evaluateScript('history.back()'),
    async setHidden(nextIsHidden) {
      const { session } = await whenOpen
      const expression = `window.setPageHidden?.(${nextIsHidden})`
      await Promise.all([
        setDocumentScript(session, nextIsHidden),
        session.send('Runtime.evaluate', { expression }),
      ]).catch(ignoreProtocolError)
    },
    terminateProcess() {
      onEvent({ type: 'processTerminated' })
      void webView.destroy()
    },
    async destroy() {
      webView.isDestroyed = true
      const { page, session } = await whenOpen
      await closePage(page, session)
    },
  }

  webView.loadUrl(options.initialUrl)
  return webView
}
