import { logError } from '@/lib/logError'

import { getWebHostModule, type WindowlessEvent } from '../../../modules/web-host'
import type { WebViewOptions, WindowlessWebView } from '../webView'

import { createLoadTracker } from './loadTracker'

/** Counts down, because positive ids are React tags. */
let lastWebViewId = 0

export function createWindowlessWebView(options: WebViewOptions): WindowlessWebView {
  const webHostModule = getWebHostModule()
  const webViewId = --lastWebViewId
  const loadTracker = createLoadTracker()
  let isDestroyed = false

  function handleEvent(event: WindowlessEvent): void {
    if (event.webViewId !== webViewId) return
    switch (event.kind) {
      case 'navigationRequested': {
        const request = { url: event.url, isTopFrame: event.isTopFrame, isLinkActivation: false }
        webHostModule.resolveNavigation(webViewId, event.requestId, options.shouldLoadUrl(request))
        break
      }
      case 'progressed':
        if (loadTracker.isLoading()) {
          options.onEvent({ type: 'loadProgressed', progress: event.progress })
        }
        break
      case 'messageReceived':
        options.onEvent({ type: 'messageReceived', senderUrl: event.senderUrl, data: event.data })
        break
      case 'processTerminated':
        options.onEvent({ type: 'processTerminated' })
        break
      default:
        for (const loadEvent of loadTracker.translateCallback(event, options.trustedOrigin)) {
          options.onEvent(loadEvent)
        }
    }
  }

  function handleCreationFailure(error: unknown): void {
    logError(error)
    if (isDestroyed) return
    const url = options.initialUrl
    options.onEvent({ type: 'loadFailed', url, reason: 'dataStore', isPreviousPageKept: false })
  }

  function loadUrl(url: string): void {
    webHostModule.loadUrl(webViewId, url).catch(logError)
  }

  const subscription = webHostModule.addListener('onWindowlessEvent', handleEvent)
  webHostModule
    .createWindowlessWebView(webViewId, options.dataStoreId, options.script)
    .catch(handleCreationFailure)
  loadUrl(options.initialUrl)

  return {
    loadUrl,
    evaluateScript(script) {
      webHostModule.evaluateScript(webViewId, script).catch(logError)
    },
    destroy() {
      isDestroyed = true
      subscription.remove()
      webHostModule.destroyWindowlessWebView(webViewId).catch(logError)
    },
  }
}
