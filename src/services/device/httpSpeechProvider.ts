import type { SpeechProvider, SpeechProviderConfig } from '../audio'
import type { Services } from '../services'
import { SpeechProviderError, type SpeechProviderErrorReason } from '../speechProviderError'

/** Self-hosted providers often label audio as a generic binary type, or not at all. */
const AUDIO_CONTENT_TYPE = /^(audio\/|application\/(octet-stream|ogg)|$)/i

function getStatusReason(status: number): SpeechProviderErrorReason {
  if (status === 401 || status === 403) return 'unauthorized'
  if (status === 402 || status === 429) return 'rateLimited'
  if (status >= 500) return 'serverError'
  // A redirect, like these two, means that the endpoint is not at this address.
  return status < 400 || status === 404 || status === 405 ? 'notFound' : 'badRequest'
}

function throwUnreachable(): never {
  throw new SpeechProviderError('unreachable')
}

export function createHttpSpeechProvider(
  fetch: Services['fetch'],
  { baseUrl, apiKey, model, voice, speed }: SpeechProviderConfig,
): SpeechProvider {
  return {
    async speak(sentence, signal) {
      const response = await fetch(`${baseUrl}/audio/speech`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ model, input: sentence, voice, speed }),
        credentials: 'omit',
        // Following a redirect could carry the key to another origin.
        redirect: 'manual',
        signal,
      }).catch(throwUnreachable)
      if (!response.ok) throw new SpeechProviderError(getStatusReason(response.status))

      const mimeType = response.headers.get('Content-Type') ?? ''
      if (!AUDIO_CONTENT_TYPE.test(mimeType)) throw new SpeechProviderError('notAudio')
      const bytes = new Uint8Array(await response.arrayBuffer().catch(throwUnreachable))
      if (bytes.length === 0) throw new SpeechProviderError('notAudio')
      return { mimeType, bytes }
    },
  }
}
