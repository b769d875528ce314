import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'

import type { WebViewHandle, WebViewOptions, WebViewProps } from '@/services/webView'

/** A web view without its React component. */
export interface WebViewBackend extends WebViewHandle {
  destroy(): void
}

/** Keeps one backend alive while the component is mounted, with the latest props' callbacks. */
export function useWebViewBackend(
  { ref, ...options }: WebViewProps,
  createBackend: (options: WebViewOptions) => WebViewBackend,
): void {
  const backendRef = useRef<WebViewBackend>(null)
  const optionsRef = useRef(options)
  useEffect(() => {
    optionsRef.current = options
  })

  const startBackend = useEffectEvent(() =>
    createBackend({
      ...options,
      shouldLoadUrl: (request) => optionsRef.current.shouldLoadUrl(request),
      onEvent: (event) => optionsRef.current.onEvent(event),
    }),
  )
  useEffect(() => {
    const backend = startBackend()
    backendRef.current = backend
    return () => backend.destroy()
  }, [])

  useImperativeHandle(
    ref,
    () => ({
      evaluateScript: (script) => backendRef.current?.evaluateScript(script),
      loadUrl: (url) => backendRef.current?.loadUrl(url),
      goBack: () => backendRef.current?.goBack(),
    }),
    [],
  )
}
