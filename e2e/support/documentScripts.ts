// What a phone's web view does inside a document. The scripts are source text, because Babel
// would rewrite functions to use helpers that the page lacks.

/** The Chromium binding that takes a `WebViewEvent` as JSON. */
export const EVENT_BINDING_NAME = 'sendWebViewEvent'

/** Provides `ReactNativeWebView`, and reports new windows instead of opening them. */
export const BRIDGE_SCRIPT = `(() => {
  const sendEvent = (event) => ${EVENT_BINDING_NAME}(JSON.stringify(event))

  window.ReactNativeWebView = {
    postMessage: (data) => sendEvent({ type: 'messageReceived', senderUrl: location.href, data }),
  }

  window.open = (url) => {
    sendEvent({ type: 'windowRequested', url: new URL(url || 'about:blank', document.baseURI).href })
    return null
  }

  function reportLink(event) {
    const link = event.target.closest?.('a[href][target=_blank]')
    if (!link || event.defaultPrevented) return
    event.preventDefault()
    window.open(link.href)
  }
  // Added during the capture phase, so that it runs after every listener of the page.
  addEventListener('click', () => addEventListener('click', reportLink, { once: true }), true)
})()`

/** Defines `setPageHidden`. A hidden page gets its animation frames once it is visible again. */
export const VISIBILITY_SCRIPT = `(() => {
  const { requestAnimationFrame, cancelAnimationFrame } = window
  const heldCallbacks = new Map()
  let isHidden = false

  window.requestAnimationFrame = (callback) => {
    const frameId = requestAnimationFrame((time) =>
      isHidden ? heldCallbacks.set(frameId, callback) : callback(time),
    )
    return frameId
  }
  window.cancelAnimationFrame = (frameId) => {
    heldCallbacks.delete(frameId)
    cancelAnimationFrame(frameId)
  }
  Object.defineProperties(document, {
    hidden: { get: () => isHidden },
    visibilityState: { get: () => (isHidden ? 'hidden' : 'visible') },
  })

  window.setPageHidden = (nextIsHidden) => {
    if (nextIsHidden === isHidden) return
    isHidden = nextIsHidden
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
    if (isHidden) return
    for (const [frameId, callback] of heldCallbacks) {
      heldCallbacks.delete(frameId)
      callback(performance.now())
    }
  }
})()`
