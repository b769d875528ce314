import { logError } from '@/lib/logError'

import { postEvent } from './bridge'
import { MAX_FILE_BYTES } from './limits'

/** A multiple of 3, so that the Base64 texts of the chunks concatenate without padding. */
const CHUNK_BYTES = 3 * 128 * 1024
const MAX_HEADER_LENGTH = 255

/** Neither web view can save a `blob:` or `data:` link, so the script sends the file to the app. */
export function interceptDownloads(): void {
  /** Returns false, and does nothing, unless `target` is a link to such a file. */
  function startDownload(target: EventTarget | null): boolean {
    const anchor = target instanceof Element ? target.closest('a') : null
    if (!anchor || !/^(blob|data):/.test(anchor.href)) return false
    sendFile(anchor.href, anchor.download || 'download').catch((error: unknown) => {
      logError(error)
      postEvent({ type: 'downloadFailed', reason: 'unreadable' })
    })
    return true
  }

  window.addEventListener(
    'click',
    (event) => {
      if (startDownload(event.target)) event.preventDefault()
    },
    true,
  )

  // A scripted click on a detached link never reaches the window.
  HTMLAnchorElement.prototype.click = function () {
    if (!startDownload(this)) HTMLElement.prototype.click.call(this)
  }
  HTMLAnchorElement.prototype.dispatchEvent = function (event) {
    if (event.type === 'click' && startDownload(this)) return true
    return EventTarget.prototype.dispatchEvent.call(this, event)
  }
}

async function sendFile(url: string, fileName: string): Promise<void> {
  // The request starts in the click's task, before the page can revoke the URL.
  const file = await (await fetch(url)).blob()
  if (file.size > MAX_FILE_BYTES) return postEvent({ type: 'downloadFailed', reason: 'tooLarge' })

  const downloadId = Math.random().toString(36).slice(2)
  const chunkCount = Math.max(1, Math.ceil(file.size / CHUNK_BYTES))
  for (let index = 0; index < chunkCount; index += 1) {
    postEvent({
      type: 'downloadRequested',
      downloadId,
      fileName: fileName.slice(-MAX_HEADER_LENGTH),
      mimeType: file.type.split(';')[0]?.slice(0, MAX_HEADER_LENGTH) || 'application/octet-stream',
      base64Chunk: await encodeBase64(file.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
      isLastChunk: index === chunkCount - 1,
    })
  }
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '')
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}
