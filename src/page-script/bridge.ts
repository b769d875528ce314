import type { PageEvent } from './protocol'

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void }
  }
}

/** JSON takes at most six bytes for a character, so this much text keeps a message under 1 MB. */
export const MAX_TEXT_LENGTH = 150_000

const BRIDGE_POLL_INTERVAL_MS = 20

const pendingMessages: string[] = []
let pollTimer: number | undefined

/** The web view may define its bridge after this script has started. Events wait, in order. */
export function postEvent(event: PageEvent): void {
  pendingMessages.push(JSON.stringify(event))
  flushMessages()
}

function flushMessages(): void {
  window.clearTimeout(pollTimer)
  const bridge = window.ReactNativeWebView
  if (bridge?.postMessage) {
    for (const message of pendingMessages.splice(0)) bridge.postMessage(message)
  } else {
    pollTimer = window.setTimeout(flushMessages, BRIDGE_POLL_INTERVAL_MS)
  }
}
