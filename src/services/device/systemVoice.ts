import * as Speech from 'expo-speech'
import { Platform } from 'react-native'

import { logError } from '@/lib/logError'

import { voiceSessionModule } from '../../../modules/voice-session'
import type { SystemSpeechOptions, SystemVoice, Voice } from '../audio'

import { preparePlayback } from './audioMode'

interface SpeechEngine {
  listVoices(): Promise<Voice[]>
  /** Resolves when the utterance ends or is stopped. */
  speak(text: string, options: SystemSpeechOptions): Promise<void>
  stopSpeaking(): Promise<void>
}

/** Above 1, iOS speeds up about three times as fast as the rate: 2 is roughly fourfold speed. */
const IOS_FAST_RATE_SLOPE = 3

function convertToIosRate(rate: number): number {
  return rate <= 1 ? rate : 1 + (rate - 1) / IOS_FAST_RATE_SLOPE
}

const iosEngine: SpeechEngine = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync()
    return voices.map(({ identifier, name, language, quality }) => ({
      id: identifier,
      name,
      language,
      // expo-speech reports premium voices as default quality.
      isEnhanced: quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.'),
      requiresNetwork: false,
    }))
  },
  speak: (text, { language, voiceId, rate }) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language,
        voice: voiceId ?? undefined,
        rate: convertToIosRate(rate),
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      })
    }),
  stopSpeaking: () => Speech.stop(),
}

export function createSystemVoice(): SystemVoice {
  // On Android expo-speech shuts its engine down for good when the Activity is destroyed.
  const engine: SpeechEngine = Platform.OS === 'ios' ? iosEngine : voiceSessionModule
  let installedVoiceIds: Set<string> | null = null

  async function listVoices(): Promise<Voice[]> {
    const voices = await engine.listVoices()
    installedVoiceIds = new Set(voices.map((voice) => voice.id))
    return voices
  }

  /** With an unknown voice expo-speech is silent and calls no callback. */
  async function validateVoiceId(voiceId: string | null): Promise<string | null> {
    if (voiceId === null) return null
    if (!installedVoiceIds) await listVoices()
    return installedVoiceIds?.has(voiceId) ? voiceId : null
  }

  return {
    listVoices,
    async speak(text, options, signal) {
      await preparePlayback()
      const voiceId = await validateVoiceId(options.voiceId)
      if (signal.aborted) return

      await new Promise<void>((resolve, reject) => {
        function handleAbort(): void {
          engine.stopSpeaking().catch(logError)
          resolve()
        }
        signal.addEventListener('abort', handleAbort)
        engine
          .speak(text, { ...options, voiceId })
          .finally(() => signal.removeEventListener('abort', handleAbort))
          .then(resolve, reject)
      })
    },
  }
}
