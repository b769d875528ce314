import type { CDPSession, Page } from 'playwright-core'

import { isLoopbackHost } from '@/lib/localHosts'
import type { LoadFailureReason, WebViewOptions } from '@/services/webView'

export interface RecordedRequest {
  url: string
  /** True if the host is not loopback. The request then fails, as if the host were unreachable. */
  isRefused: boolean
}

interface NavigationObserverOptions extends Pick<WebViewOptions, 'shouldLoadUrl' | 'onEvent'> {
  /** True on iOS. On Android, an error page replaces the document when a load fails. */
  keepsPageOnFailure: boolean
  onRequest(request: RecordedRequest): void
  /** Runs tasks one at a time, so that the app gets events in the order of their occurrence. */
  enqueueTask(task: () => Promise<unknown> | void): void
}

interface PausedRequest {
  requestId: string
  frameId: string
  request: { url: string }
  resourceType: string
  redirectedRequestId?: string
  responseStatusCode?: number
  responseErrorReason?: string
}

function getFailureReason(errorText: string): LoadFailureReason {
  if (errorText.includes('CLIENT_AUTH')) return 'clientCertificate'
  return /ERR_(CERT|SSL)_/.test(errorText) ? 'certificate' : 'unreachable'
}

/** Applies `shouldLoadUrl` to the page's navigations, and reports them as load events. */
export async function observeNavigation(
  page: Page,
  session: CDPSession,
  { shouldLoadUrl, onEvent, keepsPageOnFailure, onRequest, enqueueTask }: NavigationObserverOptions,
): Promise<void> {
  const topFrameId = (await session.send('Page.getFrameTree')).frameTree.frame.id
  let phase: 'idle' | 'provisional' | 'committed' = 'idle'
  let displayedUrl: string | null = null
  let tappedLinkUrl: string | null = null

  function continueRequest({ requestId }: PausedRequest): Promise<unknown> {
    return session.send('Fetch.continueRequest', { requestId })
  }

  /** Leaves the current document in place. */
  function cancelRequest({ requestId }: PausedRequest): Promise<unknown> {
    return session.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' })
  }

  function failRequest(paused: PausedRequest): Promise<unknown> {
    const { requestId, request, resourceType, frameId } = paused
    const isTopDocument = resourceType === 'Document' && frameId === topFrameId
    if (!isTopDocument || !keepsPageOnFailure || displayedUrl === null) {
      return session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionFailed' })
    }
    phase = 'idle'
    onEvent({
      type: 'loadFailed',
      url: request.url,
      reason: 'unreachable',
      isPreviousPageKept: true,
    })
    return cancelRequest(paused)
  }

  function handleRequest(paused: PausedRequest): Promise<unknown> {
    const { url } = paused.request
    if (paused.resourceType === 'Document') {
      const isTopFrame = paused.frameId === topFrameId
      const isRedirect = paused.redirectedRequestId !== undefined
      const isLinkActivation = !isRedirect && url === tappedLinkUrl
      tappedLinkUrl = null
      if (!shouldLoadUrl({ url, isTopFrame, isLinkActivation })) return cancelRequest(paused)
      if (isTopFrame && !isRedirect) {
        phase = 'provisional'
        onEvent({ type: 'loadStarted', url })
      }
    }
    const isRefused = !isLoopbackHost(new URL(url).hostname)
    onRequest({ url, isRefused })
    return isRefused ? failRequest(paused) : continueRequest(paused)
  }

  function handleDocumentResponse(paused: PausedRequest): Promise<unknown> {
    const { responseErrorReason, responseStatusCode: statusCode = 0 } = paused
    if (responseErrorReason?.startsWith('Connection')) return failRequest(paused)
    if (paused.frameId === topFrameId && statusCode >= 400) {
      phase = 'idle'
      onEvent({ type: 'httpError', url: paused.request.url, statusCode })
    }
    return continueRequest(paused)
  }

  async function reportUrl(url: string): Promise<void> {
    displayedUrl = url
    // Chromium refuses the query while it swaps documents, and the next document reports again.
    const history = await session.send('Page.getNavigationHistory').catch(() => null)
    // The first entry is the blank page that Playwright opens.
    onEvent({ type: 'urlChanged', url, canGoBack: (history?.currentIndex ?? 0) > 1 })
  }

  session.on('Fetch.requestPaused', (paused) => {
    const isResponse = 'responseStatusCode' in paused || 'responseErrorReason' in paused
    enqueueTask(() => (isResponse ? handleDocumentResponse(paused) : handleRequest(paused)))
  })

  session.on('Page.frameRequestedNavigation', ({ frameId, url, reason }) =>
    enqueueTask(() => {
      const isLinkActivation = reason === 'anchorClick'
      tappedLinkUrl = isLinkActivation ? url : null
      // A URL such as `mailto:` causes no request, and a phone asks about it all the same.
      if (!/^(https?|about):/.test(url)) {
        shouldLoadUrl({ url, isTopFrame: frameId === topFrameId, isLinkActivation })
      }
    }),
  )

  session.on('Page.frameNavigated', ({ frame }) =>
    enqueueTask(async () => {
      if (frame.id !== topFrameId) return
      displayedUrl = null
      if (frame.unreachableUrl) return
      if (phase === 'provisional') phase = 'committed'
      await reportUrl(frame.url + (frame.urlFragment ?? ''))
      if (phase === 'committed') onEvent({ type: 'loadProgressed', progress: 0.5 })
    }),
  )

  session.on('Page.navigatedWithinDocument', ({ frameId, url }) => {
    if (frameId === topFrameId) enqueueTask(() => reportUrl(url))
  })

  session.on('Page.loadEventFired', () =>
    enqueueTask(() => {
      if (phase !== 'committed' || displayedUrl === null) return
      phase = 'idle'
      onEvent({ type: 'loadFinished', url: displayedUrl })
    }),
  )

  page.on('requestfailed', (request) => {
    const errorText = request.failure()?.errorText ?? ''
    if (!request.isNavigationRequest() || request.frame() !== page.mainFrame()) return
    enqueueTask(() => {
      if (phase === 'idle' || errorText === 'net::ERR_ABORTED') return
      phase = 'idle'
      const reason = getFailureReason(errorText)
      onEvent({ type: 'loadFailed', url: request.url(), reason, isPreviousPageKept: false })
    })
  })

  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: 'http*' }, { resourceType: 'Document', requestStage: 'Response' }],
  })
}
