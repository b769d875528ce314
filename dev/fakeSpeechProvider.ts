import type { AudioClip, SpeechProvider } from '@/services/audio'
import { SpeechProviderError, type SpeechProviderErrorReason } from '@/services/speechProviderError'

const SAMPLE_RATE_HZ = 8000
const TONE_FREQUENCY_HZ = 440
const TONE_SAMPLE_COUNT = SAMPLE_RATE_HZ / 4
const WAV_HEADER_LENGTH = 44

export interface SpeechRequest {
  sentence: string
  signal: AbortSignal
  /** The clip that this request resolves with; each request has its own. */
  clip: AudioClip
  /** Settles a request that was made in the `hang` mode. */
  respond(): void
  fail(reason: SpeechProviderErrorReason): void
}

export interface FakeSpeechProvider extends SpeechProvider {
  /** In the `hang` mode, a request stays open until it is aborted or settled by hand. */
  mode: 'tone' | 'fail' | 'hang'
  failureReason: SpeechProviderErrorReason
  requests: SpeechRequest[]
}

export function createFakeSpeechProvider(): FakeSpeechProvider {
  const provider: FakeSpeechProvider = {
    mode: 'tone',
    failureReason: 'unauthorized',
    requests: [],
    speak: (sentence, signal) =>
      new Promise((resolve, reject) => {
        const clip = createToneClip()
        const request: SpeechRequest = {
          sentence,
          signal,
          clip,
          respond: () => resolve(clip),
          fail: (reason) => reject(new SpeechProviderError(reason)),
        }
        provider.requests.push(request)
        signal.addEventListener('abort', () => request.fail('unreachable'))

        if (signal.aborted) request.fail('unreachable')
        else if (provider.mode === 'tone') request.respond()
        else if (provider.mode === 'fail') request.fail(provider.failureReason)
      }),
  }
  return provider
}

/** A quarter of a second of a sine wave, as 8-bit mono WAV. */
function createToneClip(): AudioClip {
  const bytes = new Uint8Array(WAV_HEADER_LENGTH + TONE_SAMPLE_COUNT)
  const view = new DataView(bytes.buffer)
  const encoder = new TextEncoder()

  bytes.set(encoder.encode('RIFF'), 0)
  view.setUint32(4, bytes.length - 8, true)
  bytes.set(encoder.encode('WAVEfmt '), 8)
  view.setUint32(16, 16, true) // Format chunk length
  view.setUint16(20, 1, true) // PCM
  view.setUint16(22, 1, true) // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true)
  view.setUint32(28, SAMPLE_RATE_HZ, true) // Bytes per second
  view.setUint16(32, 1, true) // Bytes per sample
  view.setUint16(34, 8, true) // Bits per sample
  bytes.set(encoder.encode('data'), 36)
  view.setUint32(40, TONE_SAMPLE_COUNT, true)

  for (let index = 0; index < TONE_SAMPLE_COUNT; index += 1) {
    const phase = (2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE_HZ
    bytes[WAV_HEADER_LENGTH + index] = 128 + 40 * Math.sin(phase)
  }
  return { mimeType: 'audio/wav', bytes }
}
