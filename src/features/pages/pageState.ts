import { isSameOrigin } from '@/lib/urls'
import type { PageEvent, PageKind } from '@/page-script/protocol'

import { createLoadState, type LoadEvent, type LoadState, reduceLoadState } from './loadState'
import type { PageAvailability } from './pageConnection'

/** What the page script last reported. It reports only changes, so a load must not erase this. */
interface DocumentReport {
  documentId: string | null
  kind: PageKind
  isConnected: boolean
}

export interface PageState extends LoadState {
  /** `none` while the data store is not ready. React mounts a web view only for `view`. */
  host: 'none' | 'view' | 'windowless'
  /** Increases whenever the web view is replaced by a new one. */
  webViewVersion: number
  /** That of `report`, or `loading` while the document is about to be replaced. */
  kind: PageKind
  /** Describes the last document on the server's origin. */
  report: DocumentReport
  isRetrying: boolean
  isSigningIn: boolean
}

export function createPageState(url: string): PageState {
  return {
    ...createLoadState(url),
    host: 'none',
    webViewVersion: 0,
    kind: 'loading',
    report: { documentId: null, kind: 'loading', isConnected: true },
    isRetrying: false,
    isSigningIn: false,
  }
}

function markUnreachable(state: PageState): PageState {
  return { ...state, failure: state.failure ?? { reason: 'unreachable', url: state.url } }
}

export function reduceLoadEvent(state: PageState, event: LoadEvent, serverUrl: string): PageState {
  const nextState = { ...state, ...reduceLoadState(state, event) }

  switch (event.type) {
    case 'loadStarted':
      return { ...nextState, report: { ...state.report, isConnected: true } }
    case 'loadFailed':
    case 'insecureNavigationBlocked':
      return nextState.hasContent ? { ...nextState, kind: state.report.kind } : nextState
    case 'loadFinished': {
      // A document from the cache can find the server unreachable before it has finished loading.
      const isDisconnected = !state.report.isConnected && isSameOrigin(event.url, serverUrl)
      return isDisconnected ? markUnreachable(nextState) : nextState
    }
    default:
      return nextState
  }
}

export function reducePageEvent(state: PageState, event: PageEvent): PageState {
  switch (event.type) {
    case 'pageStateChanged': {
      const { documentId, kind } = event
      const isConnected = documentId !== state.report.documentId || state.report.isConnected
      return { ...state, kind, report: { documentId, kind, isConnected } }
    }
    case 'answerFailed':
      // The page is about to load its login form, and must not look ready until then.
      return event.reason === 'signedOut' && state.kind === 'chat'
        ? { ...state, kind: 'loading' }
        : state
    case 'connectionChanged': {
      const nextState = { ...state, report: { ...state.report, isConnected: event.isConnected } }
      if (!event.isConnected) return markUnreachable(nextState)
      return state.failure?.reason === 'unreachable' ? { ...nextState, failure: null } : nextState
    }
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
