import { type ReactElement, useRef } from 'react'

import type { WebViewOptions, WebViewProps } from '@/services/webView'

import { useWebViewBackend, type WebViewBackend } from '../fakes/useWebViewBackend'

import type { FrameMessage } from './frameBridge'
import { createProxyUrl, restoreUrl } from './proxyUrls'

export function IframeWebView(props: WebViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null)
  useWebViewBackend(props, (options) => createIframeBackend(containerRef.current, options))
  return <div ref={containerRef} style={{ flex: 1, position: 'relative' }} />
}

function createIframeBackend(
  container: HTMLElement | null,
  { dataStoreId, initialUrl, trustedOrigin, script, onEvent }: WebViewOptions,
): WebViewBackend {
  const { hostname } = new URL(trustedOrigin)
  const proxyOrigin = new URL(createProxyUrl(trustedOrigin, dataStoreId) ?? trustedOrigin).origin
  const iframe = document.createElement('iframe')

  /** The app's scripts check the origin, which is the proxy's in here. */
  function adaptScript(source: string): string {
    return source.replace(JSON.stringify(trustedOrigin), JSON.stringify(proxyOrigin))
  }

  function evaluateScript(source: string): void {
    iframe.contentWindow?.postMessage(adaptScript(source), '*')
  }

  function loadUrl(url: string): void {
    const proxyUrl = createProxyUrl(url, dataStoreId)
    if (proxyUrl) iframe.src = proxyUrl
    else onEvent({ type: 'loadFailed', url, reason: 'unreachable', isPreviousPageKept: false })
  }

  function handleMessage({ source, data: message }: MessageEvent<FrameMessage>): void {
    if (source !== iframe.contentWindow) return
    if (message.type === 'scaleChanged') {
      iframe.style.zoom = message.scale
    } else if (message.type === 'messageReceived') {
      onEvent({ ...message, senderUrl: restoreUrl(message.senderUrl, hostname) })
    } else if ('url' in message) {
      const url = restoreUrl(message.url, hostname)
      onEvent({ ...message, url })
    }
  }

  iframe.title = 'Chat page'
  iframe.name = adaptScript(script)
  iframe.style.cssText = 'position: absolute; width: 100%; height: 100%; border: 0'
  addEventListener('message', handleMessage)
  container?.append(iframe)
  loadUrl(initialUrl)

  return {
    evaluateScript,
    loadUrl,
    goBack: () => evaluateScript('history.back()'),
    destroy() {
      removeEventListener('message', handleMessage)
      iframe.remove()
    },
  }
}
