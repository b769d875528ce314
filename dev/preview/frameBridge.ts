// Runs first in every proxied document, and does for it what a native web view does.
import type { WebViewEvent } from '@/services/webView'

import { PREVIEW_ORIGIN } from '../addresses'

export type FrameMessage = WebViewEvent | { type: 'scaleChanged'; scale: string }

function postToApp(message: FrameMessage): void {
  parent.postMessage(message, PREVIEW_ORIGIN)
}

/** The app's scripts run only in a top frame, so `top` is shadowed. */
function evaluateScript(script: string): void {
  new Function('top', script)(window)
}

function requestWindow(url: string | URL = 'about:blank'): null {
  postToApp({ type: 'windowRequested', url: new URL(url, location.href).href })
  return null
}

function reportChanges(): void {
  let reportedUrl = ''
  let reportedScale = ''
  new MutationObserver(() => {
    const viewport = document.querySelector<HTMLMetaElement>('meta[name=viewport]')
    const scale = /initial-scale=([\d.]+)/.exec(viewport?.content ?? '')?.[1] ?? '1'
    if (scale !== reportedScale) postToApp({ type: 'scaleChanged', scale })
    if (location.href !== reportedUrl) {
      postToApp({ type: 'urlChanged', url: location.href, canGoBack: false })
    }
    reportedScale = scale
    reportedUrl = location.href
  }).observe(document, { attributes: true, childList: true, subtree: true })
}

function startBridge(statusCode: number): void {
  const url = location.href
  postToApp({ type: 'loadStarted', url })
  if (statusCode === 0) {
    return postToApp({ type: 'loadFailed', url, reason: 'unreachable', isPreviousPageKept: false })
  }
  if (statusCode >= 400) return postToApp({ type: 'httpError', url, statusCode })

  Object.assign(window, {
    open: requestWindow,
    ReactNativeWebView: {
      postMessage: (data: string) => postToApp({ type: 'messageReceived', senderUrl: url, data }),
    },
  })
  addEventListener('load', () => postToApp({ type: 'loadFinished', url }))
  addEventListener('message', ({ origin, data }) => {
    if (origin === PREVIEW_ORIGIN) evaluateScript(data)
  })
  addEventListener('click', (event) => {
    const link = event.target instanceof Element ? event.target.closest('a') : null
    if (!link?.href || event.defaultPrevented) return
    if (link.target !== '_blank' && link.origin === location.origin) return
    event.preventDefault()
    requestWindow(link.href)
  })
  reportChanges()
  // An iframe's name is the one value from its parent that a new document can read at once.
  evaluateScript(window.name)
}

if (parent !== window) startBridge(Number(document.currentScript?.dataset.statusCode))
