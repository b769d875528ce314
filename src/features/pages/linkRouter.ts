import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Toasts } from '@/lib/toasts'
import type { System } from '@/services/system'
import type { NavigationRequest } from '@/services/webView'

import type { LoadEvent } from './loadState'
import { decideNavigation, decideWindow, type NavigationContext } from './navigationPolicy'

interface LinkSource {
  serverUrl: string
  dataStoreId: string
}

/** A login flow that a page opened in a new window. It runs on that page's data store. */
export interface SignInWindow extends LinkSource {
  url: string
}

/** Carries out the navigation policy's decisions that lead out of a web view. */
export interface LinkRouter {
  store: StoreApi<{ signInWindow: SignInWindow | null }>
  /** Returns whether the web view may load the URL. */
  routeNavigation(
    request: NavigationRequest,
    context: NavigationContext,
    onLoadEvent: (event: LoadEvent) => void,
  ): boolean
  routeWindow(url: string, source: LinkSource): void
  closeSignInWindow(): void
}

export function createLinkRouter(system: System, toasts: Toasts): LinkRouter {
  const store = createStore<{ signInWindow: SignInWindow | null }>(() => ({ signInWindow: null }))

  function openInSystem(url: string): void {
    system
      .openUrl(url)
      .catch(() => toasts.showToast({ message: 'No app on this phone can open that link.' }))
  }

  return {
    store,
    routeNavigation(request, context, onLoadEvent) {
      const decision = decideNavigation(request, context)
      if (decision === 'openInSystem') openInSystem(request.url)
      if (decision === 'blockInsecure') {
        onLoadEvent({ type: 'insecureNavigationBlocked', url: request.url })
      }
      return decision === 'load'
    },
    routeWindow(url, source) {
      if (!system.isForeground()) return
      const decision = decideWindow(url, source.serverUrl)
      if (decision === 'openInSystem') openInSystem(url)
      if (decision === 'openSignInSheet') store.setState({ signInWindow: { ...source, url } })
    },
    closeSignInWindow: () => store.setState({ signInWindow: null }),
  }
}
