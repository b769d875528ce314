import type {
  SharedFile,
  WebHost,
  WebViewComponent,
  WebViewEvent,
  WebViewOptions,
} from '@/services/webView'

import { useWebViewBackend, type WebViewBackend } from './useWebViewBackend'

/** Loads nothing: it records what the app asks for, and the test sends its events. */
export interface FakeWebView extends WebViewBackend {
  options: WebViewOptions
  isWindowless: boolean
  isDestroyed: boolean
  evaluatedScripts: string[]
  /** The arguments of `loadUrl`, without `options.initialUrl`. */
  loadedUrls: string[]
  goBackCount: number
  emitEvent(event: WebViewEvent): void
  /** Sends the events of a successful load of `url`, by default the initial URL. */
  completeLoad(url?: string): void
  /** Sends `message` as JSON, by default from the initial URL. */
  postMessage(message: unknown, senderUrl?: string): void
}

export interface FakeWebHost extends WebHost {
  /** Renders nothing, and adds a `FakeWebView` to `webViews` when it mounts. */
  WebView: WebViewComponent
  /** Mounted and windowless web views, including destroyed ones, oldest first. */
  webViews: FakeWebView[]
  hasSeparateDataStores: boolean
  /** True makes every clear and delete reject. */
  failsDataStoreChanges: boolean
  clearedDataStoreIds: string[]
  deletedDataStoreIds: string[]
  flushedDataStoreIds: string[]
  sharedDataStoreClearCount: number
  sharedFiles: SharedFile[]
}

export function createFakeWebHost(): FakeWebHost {
  function addWebView(options: WebViewOptions, isWindowless: boolean): FakeWebView {
    const webView = createFakeWebView(options, isWindowless)
    host.webViews.push(webView)
    return webView
  }

  function checkDataStoreChange(): void {
    if (host.failsDataStoreChanges) throw new Error('failsDataStoreChanges is true')
  }

  const host: FakeWebHost = {
    WebView(props) {
      useWebViewBackend(props, (options) => addWebView(options, false))
      return null
    },
    webViews: [],
    hasSeparateDataStores: true,
    failsDataStoreChanges: false,
    clearedDataStoreIds: [],
    deletedDataStoreIds: [],
    flushedDataStoreIds: [],
    sharedDataStoreClearCount: 0,
    sharedFiles: [],
    supportsSeparateDataStores: () => host.hasSeparateDataStores,
    async clearDataStore(dataStoreId) {
      checkDataStoreChange()
      host.clearedDataStoreIds.push(dataStoreId)
    },
    async deleteDataStore(dataStoreId) {
      checkDataStoreChange()
      host.deletedDataStoreIds.push(dataStoreId)
    },
    async clearSharedDataStore() {
      checkDataStoreChange()
      host.sharedDataStoreClearCount += 1
    },
    async flushCookies(dataStoreId) {
      host.flushedDataStoreIds.push(dataStoreId)
    },
    createWindowlessWebView: (options) => addWebView(options, true),
    async shareFile(file) {
      host.sharedFiles.push(file)
    },
  }
  return host
}

function createFakeWebView(options: WebViewOptions, isWindowless: boolean): FakeWebView {
  const webView: FakeWebView = {
    options,
    isWindowless,
    isDestroyed: false,
    evaluatedScripts: [],
    loadedUrls: [],
    goBackCount: 0,
    emitEvent: (event) => options.onEvent(event),
    completeLoad(url = options.initialUrl) {
      options.onEvent({ type: 'loadStarted', url })
      options.onEvent({ type: 'urlChanged', url, canGoBack: false })
      options.onEvent({ type: 'loadFinished', url })
    },
    postMessage(message, senderUrl = options.initialUrl) {
      options.onEvent({ type: 'messageReceived', senderUrl, data: JSON.stringify(message) })
    },
    evaluateScript(script) {
      webView.evaluatedScripts.push(script)
    },
    loadUrl(url) {
      webView.loadedUrls.push(url)
    },
    goBack() {
      webView.goBackCount += 1
    },
    destroy() {
      webView.isDestroyed = true
    },
  }
  return webView
}
