import { postEvent } from './bridge'

/**
 * A web view opens no second window, so `window.open` returns null on iOS. A page that opens a
 * blank window and navigates it later gets a handle that reports the navigation to the app.
 */
export function interceptBlankPopups(): void {
  const nativeOpen = window.open.bind(window)

  window.open = (url, ...options) => {
    const isBlank = !url || String(url) === 'about:blank'
    return isBlank ? createPopupHandle() : nativeOpen(url, ...options)
  }
}

function createPopupHandle(): Window {
  function navigate(url: string | URL): void {
    postEvent({ type: 'popupRequested', url: new URL(url, document.baseURI).href })
  }

  const popupLocation = { assign: navigate, replace: navigate }
  Object.defineProperty(popupLocation, 'href', { get: () => 'about:blank', set: navigate })

  const handle = {
    closed: false,
    close() {
      handle.closed = true
    },
    focus() {},
  }
  Object.defineProperty(handle, 'location', { get: () => popupLocation, set: navigate })
  return handle as Window
}
