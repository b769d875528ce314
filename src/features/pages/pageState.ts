import { isSameOrigin } from '@/lib/urls'
import type { PageEvent, PageKind } from '@/page-script/protocol'

import { createLoadState, type LoadState } from './loadState'
import type { PageAvailability } from './pageConnection'

export interface PageState extends LoadState {
  /** `none` while the data store is not ready. React mounts a web view only for `view`. */
  host: 'none' | 'view' | 'windowless'
  /** Increases whenever the web view is replaced by a new one. */
  webViewVersion: number
  /** Describes the last document on the server's origin. */
  kind: PageKind
  isRetrying: boolean
  isSigningIn: boolean
}

export function createPageState(url: string): PageState {
  return {
    ...createLoadState(url),
    host: 'none',
    webViewVersion: 0,
    kind: 'loading',
    isRetrying: false,
    isSigningIn: false,
  }
}

export function reducePageEvent(state: PageState, event: PageEvent): PageState {
  switch (event.type) {
    case 'pageStateChanged':
      return { ...state, kind: event.kind }
    case 'answerFailed':
      // The page is about to load its login form, and must not look ready until then.
      return event.reason === 'signedOut' && state.kind === 'chat'
        ? { ...state, kind: 'loading' }
        : state
    case 'connectionChanged':
      if (!event.isConnected) {
        return { ...state, failure: state.failure ?? { reason: 'unreachable', url: state.url } }
      }
      return state.failure?.reason === 'unreachable' ? { ...state, failure: null } : state
    default:
      return state
  }
}

export function getAvailability(state: PageState, serverUrl: string): PageAvailability {
  if (state.isRetrying) return 'pending'
  if (state.failure) {
    const needsLogin =
      state.failure.reason === 'httpError' && [401, 403].includes(state.failure.statusCode)
    return needsLogin || state.failure.reason === 'webViewRefused' ? 'signedOut' : 'unreachable'
  }
  if (!isSameOrigin(state.url, serverUrl)) return state.progress === null ? 'signedOut' : 'pending'

  switch (state.kind) {
    case 'chat':
      return 'ready'
    case 'loading':
      return 'pending'
    case 'unsupported':
      return 'unsupported'
    case 'login':
    case 'totp':
    case 'account':
      return state.isSigningIn ? 'pending' : 'signedOut'
  }
}
