import { isGatewayError } from '@/lib/httpStatus'
import { parseUrl } from '@/lib/urls'
import type { LoadFailureReason, WebViewEvent } from '@/services/webView'

export type LoadFailure =
  | { reason: 'httpError'; url: string; statusCode: number }
  | { reason: LoadFailureReason | 'insecureRedirect' | 'webViewRefused' | 'crashed'; url: string }

export interface LoadState {
  url: string
  canGoBack: boolean
  /** From 0 to 1 during a load, otherwise null. */
  progress: number | null
  /** Whether the web view shows a document that is worth seeing. */
  hasContent: boolean
  failure: LoadFailure | null
}

export type LoadEvent = WebViewEvent | { type: 'insecureNavigationBlocked'; url: string }

// The second marker is the first one as it appears in Google's Base64 `authError` parameter.
const GOOGLE_REFUSAL_PATTERN = /disallowed_useragent|ChRkaXNhbGxvd2VkX3VzZXJhZ2Vud/

export function createLoadState(url: string): LoadState {
  return { url, canGoBack: false, progress: 0, hasContent: false, failure: null }
}

function isGoogleRefusal(url: string, statusCode: number): boolean {
  const isGoogle = parseUrl(url)?.hostname === 'accounts.google.com'
  return isGoogle && (statusCode === 403 || GOOGLE_REFUSAL_PATTERN.test(url))
}

function getResponseState(
  url: string,
  statusCode: number,
): Pick<LoadState, 'hasContent' | 'failure'> {
  if (isGoogleRefusal(url, statusCode)) {
    return { hasContent: false, failure: { reason: 'webViewRefused', url } }
  }
  if (isGatewayError(statusCode))
    return { hasContent: false, failure: { reason: 'unreachable', url } }
  // The body stays visible, because some authenticating proxies send their login page with a 4xx.
  const failure = statusCode >= 400 ? ({ reason: 'httpError', url, statusCode } as const) : null
  return { hasContent: true, failure }
}

export function reduceLoadState(state: LoadState, event: LoadEvent): LoadState {
  switch (event.type) {
    case 'loadStarted':
      return { ...state, progress: 0, failure: null }
    case 'loadProgressed':
      if (state.progress === null) return state
      return { ...state, progress: event.progress < 1 || !state.hasContent ? event.progress : null }
    case 'urlChanged':
      return { ...state, url: event.url, canGoBack: event.canGoBack }
    case 'loadFinished':
      return { ...state, url: event.url, progress: null, ...getResponseState(event.url, 200) }
    case 'httpError':
      return {
        ...state,
        url: event.url,
        progress: null,
        ...getResponseState(event.url, event.statusCode),
      }
    case 'loadFailed':
      return {
        ...state,
        progress: null,
        hasContent: state.hasContent && event.isPreviousPageKept,
        failure: { reason: event.reason, url: event.url },
      }
    case 'insecureNavigationBlocked':
      return { ...state, progress: null, failure: { reason: 'insecureRedirect', url: event.url } }
    case 'processTerminated':
      return {
        ...state,
        progress: null,
        hasContent: false,
        failure: { reason: 'crashed', url: state.url },
      }
    case 'messageReceived':
    case 'windowRequested':
      return state
  }
}
