import { runWithTimeout } from '@/lib/cancellation'
import { logError } from '@/lib/logError'
import type { Toasts } from '@/lib/toasts'
import type { AudioClip, SpeechProvider, Voice } from '@/services/audio'
import type { Services } from '@/services/services'

import { getPlaybackTimeoutMs, PROVIDER_TIMEOUT_MS } from './speechTimeouts'
import { selectVoice } from './systemVoices'
import type { VoiceSettings } from './voiceSettings'

const LIST_VOICES_TIMEOUT_MS = 3000

/** The speech output of one voice session. Each call rejects on a failure, timeout or abort. */
export interface Speaker {
  hasProvider: boolean
  fetchClip(text: string, signal: AbortSignal): Promise<AudioClip>
  playClip(text: string, clip: AudioClip, signal: AbortSignal): Promise<void>
  speakWithSystemVoice(text: string, signal: AbortSignal): Promise<void>
  /** Shows a toast the first time. */
  reportProviderFailure(): void
}

export interface SpeakerDependencies {
  services: Pick<Services, 'scheduler' | 'systemVoice' | 'createSpeechProvider' | 'audioPlayer'>
  voiceSettings: VoiceSettings
  toasts: Toasts
}

/** Reads the voice list and the key at once, so that the first sentence waits for neither. */
export function createSpeaker(
  { services, voiceSettings, toasts }: SpeakerDependencies,
  sessionSignal: AbortSignal,
): Speaker {
  const { scheduler, systemVoice, audioPlayer } = services
  const settings = voiceSettings.store.getState()
  const { rate, provider: providerFields } = settings
  const language = voiceSettings.getLanguage()
  const hasProvider = settings.output === 'remote'
  const providerPromise = loadProvider().catch(logError)
  const voiceIdPromise = loadVoiceId()
  let voiceId: string | null | undefined
  let hasReportedFailure = false

  async function loadProvider(): Promise<SpeechProvider | null> {
    if (!hasProvider || !providerFields) return null
    const config = await voiceSettings.readProviderConfig({ ...providerFields, apiKey: null })
    return config && services.createSpeechProvider(config)
  }

  async function loadVoiceId(): Promise<void> {
    let voices: Voice[] = []
    try {
      voices = await runWithTimeout(
        { scheduler, timeoutMs: LIST_VOICES_TIMEOUT_MS, signal: sessionSignal },
        () => systemVoice.listVoices(),
      )
    } catch (error) {
      if (!sessionSignal.aborted) logError(error)
    }
    voiceId = selectVoice(voices, language, settings.voice)?.id ?? null
  }

  return {
    hasProvider,
    fetchClip: (text, signal) =>
      runWithTimeout({ scheduler, timeoutMs: PROVIDER_TIMEOUT_MS, signal }, async (taskSignal) => {
        const provider = await providerPromise
        if (!provider) throw new Error('output is remote, but the API key is unreadable')
        return provider.speak(text, taskSignal)
      }),
    playClip: (text, clip, signal) =>
      runWithTimeout(
        { scheduler, timeoutMs: getPlaybackTimeoutMs(text, rate), signal },
        (taskSignal) => audioPlayer.playClip(clip, taskSignal),
      ),
    async speakWithSystemVoice(text, signal) {
      if (voiceId === undefined) await voiceIdPromise
      await runWithTimeout(
        { scheduler, timeoutMs: getPlaybackTimeoutMs(text, rate), signal },
        (taskSignal) =>
          systemVoice.speak(text, { language, rate, voiceId: voiceId ?? null }, taskSignal),
      )
    },
    reportProviderFailure() {
      if (hasReportedFailure) return
      hasReportedFailure = true
      toasts.showToast({
        message: 'Your speech provider isn’t working, so your phone’s voice is reading instead.',
      })
    },
  }
}
