import { createStore, type StoreApi } from 'zustand/vanilla'

import type { LinkRouter, SignInWindow } from '@/features/pages/linkRouter'
import {
  createLoadState,
  type LoadEvent,
  type LoadState,
  reduceLoadState,
} from '@/features/pages/loadState'
import { isSameOrigin } from '@/lib/urls'
import type { WebViewOptions } from '@/services/webView'

export interface SignInFlow {
  /** `hasReturned` is true once the flow has been elsewhere and a page of the server has loaded. */
  store: StoreApi<LoadState & { hasReturned: boolean }>
  webViewOptions: WebViewOptions
}

/** A login flow in its own web view. It runs no page script, and its messages are ignored. */
export function createSignInFlow(signInWindow: SignInWindow, linkRouter: LinkRouter): SignInFlow {
  const { url, serverUrl, dataStoreId } = signInWindow
  const store = createStore(() => ({ ...createLoadState(url), hasReturned: false }))
  let hasLeftServer = !isSameOrigin(url, serverUrl)

  function applyLoadEvent(event: LoadEvent): void {
    const hasReturned =
      event.type === 'loadFinished' && hasLeftServer && isSameOrigin(event.url, serverUrl)
    store.setState((state) => ({
      ...reduceLoadState(state, event),
      hasReturned: state.hasReturned || hasReturned,
    }))
  }

  return {
    store,
    webViewOptions: {
      dataStoreId,
      initialUrl: url,
      trustedOrigin: new URL(serverUrl).origin,
      script: '',
      shouldLoadUrl(request) {
        const context = { serverUrl, currentUrl: store.getState().url }
        const shouldLoad = linkRouter.routeNavigation(request, context, applyLoadEvent)
        hasLeftServer ||= shouldLoad && request.isTopFrame && !isSameOrigin(request.url, serverUrl)
        return shouldLoad
      },
      onEvent(event) {
        if (event.type === 'windowRequested') linkRouter.routeWindow(event.url, signInWindow)
        else applyLoadEvent(event)
      },
    },
  }
}
