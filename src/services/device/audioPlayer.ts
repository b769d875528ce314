import { type AudioSource, createAudioPlayer as createExpoPlayer } from 'expo-audio'

import { logError } from '@/lib/logError'

import type { AudioClip, AudioPlayer, Tone } from '../audio'

import { preparePlayback } from './audioMode'

const TONE_SOURCES: Record<Tone, AudioSource> = {
  listeningStarted: require('../../../assets/tones/listening-started.wav'),
  listeningEnded: require('../../../assets/tones/listening-ended.wav'),
}

/** The default response format of `/audio/speech`. */
const FALLBACK_MIME_TYPE = 'audio/mpeg'

/** Stays below the engine's limit on the number of arguments. */
const BYTES_PER_CALL = 8192

/**
 * Runs between two sentences. `btoa` is native in Hermes, while `@scure/base` goes through Expo's
 * `TextDecoder` polyfill, which takes 100 ms or more for one clip in an interpreter.
 */
function encodeBase64(bytes: Uint8Array): string {
  let binaryText = ''
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CALL) {
    const chunk = bytes.subarray(offset, offset + BYTES_PER_CALL)
    binaryText += Reflect.apply(String.fromCharCode, null, chunk)
  }
  return btoa(binaryText)
}

/** On iOS expo-audio decodes only `data:audio/` URIs, and picks the decoder by the subtype. */
function createDataUri({ mimeType, bytes }: AudioClip): string {
  const audioType = /^audio\/[\w.+-]+/.exec(mimeType.toLowerCase())?.[0] ?? FALLBACK_MIME_TYPE
  return `data:${audioType};base64,${encodeBase64(bytes)}`
}

async function playSource(source: AudioSource, signal?: AbortSignal): Promise<void> {
  await preparePlayback()
  if (signal?.aborted) return

  // By default iOS deactivates the audio session whenever a player finishes.
  const player = createExpoPlayer(source, { keepAudioSessionActive: true })
  try {
    await new Promise<void>((resolve, reject) => {
      signal?.addEventListener('abort', () => resolve())
      player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
        if (error) reject(new Error(`Audio playback failed: ${error}`))
        else if (didJustFinish) resolve()
      })
      player.play()
    })
  } finally {
    player.pause()
    player.remove()
    player.release()
  }
}

export function createAudioPlayer(): AudioPlayer {
  return {
    playClip: (clip, signal) => playSource({ uri: createDataUri(clip) }, signal),
    playTone(tone) {
      playSource(TONE_SOURCES[tone]).catch(logError)
    },
  }
}
