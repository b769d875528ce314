import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Profile } from '@/features/profiles/profile'
import { isSameOrigin } from '@/lib/urls'
import { createPageScript } from '@/page-script/injection'
import type { Services } from '@/services/services'
import type {
  WebViewEvent,
  WebViewHandle,
  WebViewOptions,
  WindowlessWebView,
} from '@/services/webView'

import type { LinkRouter } from './linkRouter'
import type { LoadEvent } from './loadState'
import { createPageChannel } from './pageChannel'
import type { PageConnection } from './pageConnection'
import { createPageState, type PageState, reduceLoadEvent, reducePageEvent } from './pageState'
import { checkServer } from './serverCheck'

// A second termination within this time is shown as a failure, which ends a crash loop.
const MIN_RESTART_INTERVAL_MS = 10_000

/** One profile's document and the web view, mounted or windowless, that holds it. */
export interface Page {
  /** Differs from that of any earlier page of the profile. */
  id: string
  profileId: string
  dataStoreId: string
  serverUrl: string
  store: StoreApi<PageState>
  connection: PageConnection
  /** The options for the web view of the current `webViewVersion`. */
  getWebViewOptions(): WebViewOptions
  /** The `ref` of the mounted web view. Returns the function that detaches it. */
  attachView(view: WebViewHandle | null): () => void
  /** Android creates no native view for a mounted one while the app is in the background. */
  hasRunningView(): boolean
  setHost(host: PageState['host']): void
  /** Keeps the last page if the server does not answer. */
  reloadPage(): Promise<void>
  loadServerUrl(): void
  goBack(): void
  dismissFailure(): void
  dispose(): void
}

interface PageDependencies {
  services: Pick<Services, 'fetch' | 'scheduler' | 'system' | 'webHost'>
  linkRouter: LinkRouter
  /** Called to try again after the data store could not be prepared. */
  prepareDataStore(): void
  onViewDetached(): void
  onRestarted(): void
}

export function createPage(
  { id: profileId, dataStoreId, url: serverUrl }: Profile,
  { services, linkRouter, prepareDataStore, onViewDetached, onRestarted }: PageDependencies,
): Page {
  const { scheduler, webHost } = services
  const store = createStore(() => createPageState(serverUrl))
  const script = createPageScript(serverUrl)
  const linkSource = { serverUrl, dataStoreId }
  let view: WebViewHandle | null = null
  let windowlessView: WindowlessWebView | null = null
  let hasReceivedEvent = false
  let lastRestartAtMs = -Infinity

  function getWebView(): WindowlessWebView | WebViewHandle | null {
    return windowlessView ?? view
  }

  const channel = createPageChannel({
    serverUrl,
    scheduler,
    evaluateScript: (commandScript) => getWebView()?.evaluateScript(commandScript),
  })
  channel.subscribe((event) => {
    store.setState((state) => reducePageEvent(state, event), true)
    if (event.type === 'popupRequested') linkRouter.routeWindow(event.url, linkSource)
  })

  /** A login step on another site cannot be repeated, so the page starts over from the server. */
  function getReloadUrl(): string {
    const { url } = store.getState()
    // A URL with a fragment would only scroll the current document.
    return isSameOrigin(url, serverUrl) ? url.replace(/#.*/, '') : serverUrl
  }

  function replaceWebView(host: PageState['host'], url: string): void {
    windowlessView?.destroy()
    windowlessView = null
    hasReceivedEvent = false
    channel.forgetDocument()
    store.setState(({ webViewVersion, isSigningIn }) => ({
      ...createPageState(url),
      host,
      isSigningIn,
      webViewVersion: webViewVersion + 1,
    }))
    if (host === 'windowless') windowlessView = webHost.createWindowlessWebView(getWebViewOptions())
  }

  function applyLoadEvent(event: LoadEvent): void {
    store.setState((state) => reduceLoadEvent(state, event, serverUrl))
  }

  function handleWebViewEvent(event: WebViewEvent): void {
    hasReceivedEvent = true
    if (event.type === 'messageReceived') {
      channel.receiveMessage(event.senderUrl, event.data)
    } else if (event.type === 'windowRequested') {
      linkRouter.routeWindow(event.url, linkSource)
    } else if (
      event.type === 'processTerminated' &&
      scheduler.getTimeMs() - lastRestartAtMs > MIN_RESTART_INTERVAL_MS
    ) {
      lastRestartAtMs = scheduler.getTimeMs()
      replaceWebView(store.getState().host, getReloadUrl())
      onRestarted()
    } else {
      applyLoadEvent(event)
    }
  }

  function getWebViewOptions(): WebViewOptions {
    const { url: initialUrl, webViewVersion } = store.getState()
    return {
      dataStoreId,
      initialUrl,
      trustedOrigin: new URL(serverUrl).origin,
      script,
      shouldLoadUrl: (request) =>
        linkRouter.routeNavigation(
          request,
          { serverUrl, currentUrl: store.getState().url },
          applyLoadEvent,
        ),
      onEvent(event) {
        if (webViewVersion === store.getState().webViewVersion) handleWebViewEvent(event)
      },
    }
  }

  async function reloadPage(): Promise<void> {
    const { hasContent, failure, isRetrying, url } = store.getState()
    if (isRetrying) return

    // A failed load replaces the last page with an error page on Android, as a 502 does everywhere.
    // `checkServer` reports a bad certificate as unreachable, which would lift the block page.
    if (hasContent && failure?.reason !== 'certificate') {
      store.setState({ isRetrying: true })
      const { status } = await checkServer(services, serverUrl)
      if (status === 'unreachable') {
        store.setState({ isRetrying: false, failure: { reason: 'unreachable', url } })
        return
      }
    }
    loadUrl(getReloadUrl())
  }

  function loadUrl(url: string): void {
    const { host, failure } = store.getState()
    if (failure?.reason === 'crashed' || failure?.reason === 'dataStore') {
      replaceWebView(host, url)
      if (host === 'none') prepareDataStore()
      return
    }
    store.setState({ kind: 'loading', progress: 0, failure: null, isRetrying: false })
    getWebView()?.loadUrl(url)
  }

  return {
    id: services.system.createId(),
    profileId,
    dataStoreId,
    serverUrl,
    store,
    connection: channel,
    getWebViewOptions,
    attachView(nextView) {
      const { webViewVersion } = store.getState()
      view = nextView
      return () => {
        if (view !== nextView) return
        view = null
        // Android can destroy the window, and with it the document, while the app keeps running.
        const isDocumentLost = webViewVersion === store.getState().webViewVersion
        if (isDocumentLost) replaceWebView(store.getState().host, getReloadUrl())
        onViewDetached()
      }
    },
    hasRunningView: () => view !== null && hasReceivedEvent,
    setHost(host) {
      if (host === store.getState().host) return
      // The phone opens on the car's conversation, where a tool may be waiting for approval.
      replaceWebView(host, host === 'view' ? getReloadUrl() : serverUrl)
    },
    reloadPage,
    loadServerUrl: () => loadUrl(serverUrl),
    goBack: () => view?.goBack(),
    dismissFailure: () => store.setState({ failure: null }),
    dispose() {
      // Android unmounts nothing while the screen is locked, and the document must stop now.
      view?.loadUrl('about:blank')
      replaceWebView('none', serverUrl)
    },
  }
}
