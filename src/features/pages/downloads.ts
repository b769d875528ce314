import { logError } from '@/lib/logError'
import type { Toasts } from '@/lib/toasts'
import { MAX_FILE_BYTES } from '@/page-script/limits'
import type { Unsubscribe } from '@/services/system'
import type { WebHost } from '@/services/webView'

import type { PageConnection } from './pageConnection'

const MAX_BASE64_LENGTH = 4 * Math.ceil(MAX_FILE_BYTES / 3)

const FAILURE_MESSAGES = {
  tooLarge: 'That file is over 25 MB. Download it in your browser instead.',
  unreadable: 'Couldn’t download that file. Try again.',
}

interface Download {
  base64Chunks: string[]
  base64Length: number
}

/** Joins the chunks of a page's downloads and hands each file to the share sheet. */
export function watchDownloads(
  connection: PageConnection,
  webHost: WebHost,
  toasts: Toasts,
): Unsubscribe {
  const downloadsById = new Map<string, Download>()

  return connection.subscribe((event) => {
    if (event.type === 'downloadFailed')
      toasts.showToast({ message: FAILURE_MESSAGES[event.reason] })
    if (event.type !== 'downloadRequested') return

    const { downloadId, fileName, mimeType, base64Chunk, isLastChunk } = event
    const download = downloadsById.get(downloadId) ?? { base64Chunks: [], base64Length: 0 }
    downloadsById.set(downloadId, download)
    download.base64Length += base64Chunk.length
    const isTooLarge = download.base64Length > MAX_BASE64_LENGTH
    if (!isTooLarge) download.base64Chunks.push(base64Chunk)
    if (!isLastChunk) return

    downloadsById.delete(downloadId)
    if (isTooLarge) {
      toasts.showToast({ message: FAILURE_MESSAGES.tooLarge })
      return
    }
    webHost
      .shareFile({ fileName, mimeType, base64Content: download.base64Chunks.join('') })
      .catch((error) => {
        logError(error)
        toasts.showToast({ message: FAILURE_MESSAGES.unreadable })
      })
  })
}
