import { runWithTimeout, TimeoutError } from '@/lib/cancellation'
import { logError } from '@/lib/logError'
import { createRequiredContext } from '@/lib/requiredContext'
import type { AudioClip } from '@/services/audio'
import type { Services } from '@/services/services'
import { SpeechProviderError, type SpeechProviderErrorReason } from '@/services/speechProviderError'

import { getPhrases } from './phrases/phrases'
import { getPlaybackTimeoutMs, PROVIDER_TIMEOUT_MS } from './speechTimeouts'
import { selectVoice } from './systemVoices'
import type { ProviderFields, VoiceSettings } from './voiceSettings'

export type ProviderTestResult =
  'succeeded' | 'cancelled' | 'keyMissing' | SpeechProviderErrorReason

/** Speaks a sample sentence in the voice language, at the saved speed, until `signal` aborts. */
export interface SpeechPreview {
  /** A null `voiceId` plays the automatic voice. Rejects if the engine fails. */
  playVoiceSample(voiceId: string | null, signal: AbortSignal): Promise<void>
  /** Works on unsaved `fields`. Resolves once the sample has played, and never rejects. */
  testProvider(fields: ProviderFields, signal: AbortSignal): Promise<ProviderTestResult>
}

interface SpeechPreviewDependencies {
  services: Pick<Services, 'scheduler' | 'systemVoice' | 'createSpeechProvider' | 'audioPlayer'>
  voiceSettings: VoiceSettings
}

export function createSpeechPreview({
  services: { scheduler, systemVoice, createSpeechProvider, audioPlayer },
  voiceSettings,
}: SpeechPreviewDependencies): SpeechPreview {
  function getSample(): string {
    return getPhrases(voiceSettings.getLanguage()).sample
  }

  function playSample(
    signal: AbortSignal,
    startPlayback: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const timeoutMs = getPlaybackTimeoutMs(getSample(), voiceSettings.store.getState().rate)
    return runWithTimeout({ scheduler, timeoutMs, signal }, startPlayback)
  }

  async function runProviderTest(
    fields: ProviderFields,
    signal: AbortSignal,
  ): Promise<ProviderTestResult> {
    const config = await voiceSettings.readProviderConfig(fields).catch(logError)
    if (!config) return 'keyMissing'

    let clip: AudioClip
    try {
      clip = await runWithTimeout(
        { scheduler, timeoutMs: PROVIDER_TIMEOUT_MS, signal },
        (requestSignal) => createSpeechProvider(config).speak(getSample(), requestSignal),
      )
    } catch (error) {
      if (error instanceof SpeechProviderError) return error.reason
      return error instanceof TimeoutError ? 'timeout' : 'unreachable'
    }
    return playSample(signal, (playbackSignal) => audioPlayer.playClip(clip, playbackSignal)).then(
      () => 'succeeded',
      () => 'notAudio',
    )
  }

  return {
    async playVoiceSample(chosenVoiceId, signal) {
      const language = voiceSettings.getLanguage()
      const { rate } = voiceSettings.store.getState()
      const voice = selectVoice(await systemVoice.listVoices(), language, chosenVoiceId)
      const options = { language, rate, voiceId: voice?.id ?? null }
      try {
        await playSample(signal, (playbackSignal) =>
          systemVoice.speak(getSample(), options, playbackSignal),
        )
      } catch (error) {
        if (!signal.aborted) throw error
      }
    },
    async testProvider(fields, signal) {
      const result = await runProviderTest(fields, signal)
      return signal.aborted ? 'cancelled' : result
    },
  }
}

export const [SpeechPreviewContext, useSpeechPreview] =
  createRequiredContext<SpeechPreview>('SpeechPreview')
