import { Platform } from 'react-native'

import { getOrigin } from '@/lib/urls'

import type { NavigationCallback } from '../../../modules/web-host'
import type { LoadFailureReason, WebViewEvent } from '../webView'

import { getFailureReason, isCancellation } from './loadErrors'

/** nginx completes the handshake without a client certificate, then responds with this status. */
const MISSING_CLIENT_CERTIFICATE_STATUS = 400

export interface LoadTracker {
  translateCallback(callback: NavigationCallback, trustedOrigin: string): WebViewEvent[]
  isLoading(): boolean
  /** True between the start of a load and its response, which is when redirects occur. */
  isProvisional(): boolean
}

function isSameResource(url: string, otherUrl: string | null): boolean {
  return url.split('#')[0] === otherUrl?.split('#')[0]
}

/**
 * Turns one web view's navigation callbacks into the load events of `WebViewEvent`.
 *
 * | Outcome | iOS | Android |
 * | --- | --- | --- |
 * | Success | started, urlChanged, finished | the same, but only once the response has arrived |
 * | HTTP error | started, httpError, urlChanged, finished | httpError, started, urlChanged, finished |
 * | No response | started, provisionalFailed | started, failed, finished, urlChanged |
 * | Bad certificate | started, provisionalFailed | certificateRejected, finished |
 * | Cancelled | started, provisionalFailed | finished |
 */
export function createLoadTracker(): LoadTracker {
  let phase: 'idle' | 'provisional' | 'committed' = 'idle'
  let startedUrl = ''
  let displayedUrl: string | null = null
  /** Android: an HTTP error that is already reported, and whose document has yet to commit. */
  let httpErrorUrl: string | null = null
  /** Android: a top-frame request if `finished` follows for it, and a subresource otherwise. */
  let rejectedCertificateUrl: string | null = null
  const clientCertificateOrigins = new Set<string | null>()

  function startLoad(url: string): WebViewEvent {
    phase = 'provisional'
    startedUrl = url
    rejectedCertificateUrl = null
    return { type: 'loadStarted', url }
  }

  function failLoad(
    url: string,
    reason: LoadFailureReason,
    isPreviousPageKept: boolean,
  ): WebViewEvent {
    phase = 'idle'
    return { type: 'loadFailed', url, reason, isPreviousPageKept }
  }

  function failForCertificate(url: string): WebViewEvent[] {
    return [startLoad(url), failLoad(url, 'certificate', displayedUrl !== null)]
  }

  function failForStatus(url: string, statusCode: number): WebViewEvent {
    if (
      statusCode === MISSING_CLIENT_CERTIFICATE_STATUS &&
      clientCertificateOrigins.has(getOrigin(url))
    ) {
      return failLoad(url, 'clientCertificate', false)
    }
    phase = 'idle'
    return { type: 'httpError', url, statusCode }
  }

  function translateFailure(callback: NavigationCallback): WebViewEvent[] {
    const isProvisional = callback.kind === 'provisionalFailed'
    if (isCancellation(callback)) {
      // A cancelled document can report its end after its successor has started.
      if (!isProvisional || phase !== 'provisional') return []
      phase = 'idle'
      // WebKit's own final progress arrives after this, when it is no longer passed on.
      return [{ type: 'loadProgressed', progress: 1 }]
    }
    // Android follows an HTTP error that has no body with a network error.
    if (phase === 'idle' && !isProvisional) return []
    const url = callback.url || startedUrl
    const reason = getFailureReason(callback, clientCertificateOrigins.has(getOrigin(url)))
    return [failLoad(url, reason, isProvisional && displayedUrl !== null)]
  }

  function translateCallback(callback: NavigationCallback, trustedOrigin: string): WebViewEvent[] {
    const { url, canGoBack, code } = callback
    switch (callback.kind) {
      case 'started':
        return isSameResource(url, httpErrorUrl) ? [] : [startLoad(url)]
      case 'urlChanged':
        if (phase === 'provisional') phase = 'committed'
        displayedUrl = url
        httpErrorUrl = null
        return [{ type: 'urlChanged', url, canGoBack }]
      case 'finished':
        if (isSameResource(url, rejectedCertificateUrl)) return failForCertificate(url)
        if (phase !== 'committed') return []
        phase = 'idle'
        return [{ type: 'loadFinished', url: displayedUrl ?? url }]
      case 'httpError':
        if (Platform.OS !== 'android') return [failForStatus(url, code)]
        httpErrorUrl = url
        return [startLoad(url), failForStatus(url, code)]
      case 'failed':
      case 'provisionalFailed':
        return translateFailure(callback)
      case 'certificateRejected':
        // A service worker can serve the document from its cache, so that only its requests fail.
        if (getOrigin(url) === trustedOrigin) return failForCertificate(url)
        rejectedCertificateUrl = url
        return []
      case 'clientCertificateRequested':
        clientCertificateOrigins.add(getOrigin(url))
        return []
      case 'dataStoreFailed':
        return [failLoad(url, 'dataStore', false)]
    }
  }

  return {
    translateCallback,
    isLoading: () => phase !== 'idle',
    isProvisional: () => phase === 'provisional',
  }
}
