import { createChildController, TimeoutError } from '@/lib/cancellation'
import { logError } from '@/lib/logError'
import type { AudioClip } from '@/services/audio'

import type { Speaker } from './speaker'

const PREFETCH_COUNT = 2
const MAX_CONSECUTIVE_FAILURE_COUNT = 2

export type SpeechQueueEvent =
  | { type: 'utteranceStarted'; text: string }
  | { type: 'utteranceFinished' }
  /** The system voice failed, and the queue has stopped. */
  | { type: 'speechFailed' }

/** Speaks the utterances of one answer in order, until its `signal` aborts. */
export interface SpeechQueue {
  enqueueUtterances(texts: string[]): void
  pauseSpeech(): void
  /** Repeats the interrupted utterance from its start. */
  resumeSpeech(): void
}

interface SpeechQueueOptions {
  speaker: Speaker
  usesProvider: boolean
  signal: AbortSignal
  onEvent(event: SpeechQueueEvent): void
}

interface Utterance {
  text: string
  /** Absent until it is requested. Resolves with null if the request fails. */
  clipPromise?: Promise<AudioClip | null>
  hasProviderFailed?: boolean
}

export function createSpeechQueue(options: SpeechQueueOptions): SpeechQueue {
  const { speaker, signal, onEvent } = options
  const utterances: Utterance[] = []
  const requestsController = createChildController(signal)
  let playbackController: AbortController | null = null
  let isPaused = false
  let providerFailureCount = 0
  let systemVoiceTimeoutCount = 0

  function canUseProvider(): boolean {
    return options.usesProvider && providerFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT
  }

  function requestClips(): void {
    if (!canUseProvider()) return
    for (const utterance of utterances.slice(0, 1 + PREFETCH_COUNT)) {
      utterance.clipPromise ??= speaker
        .fetchClip(utterance.text, requestsController.signal)
        .catch(() => null)
    }
  }

  /** Resolves with false if the system voice has to speak the utterance instead. */
  async function playWithProvider(
    { text, clipPromise }: Utterance,
    playbackSignal: AbortSignal,
  ): Promise<boolean> {
    const clip = await clipPromise
    if (!clip || playbackSignal.aborted) return false
    const playback = speaker.playClip(text, clip, playbackSignal)
    onEvent({ type: 'utteranceStarted', text })
    return playback.then(
      () => true,
      () => false,
    )
  }

  async function playWithSystemVoice(text: string, playbackSignal: AbortSignal): Promise<void> {
    try {
      const playback = speaker.speakWithSystemVoice(text, playbackSignal)
      onEvent({ type: 'utteranceStarted', text })
      await playback
      systemVoiceTimeoutCount = 0
    } catch (error) {
      // An engine can lose one callback after it has spoken. Repeated losses mean that it is dead.
      if (!(error instanceof TimeoutError)) throw error
      systemVoiceTimeoutCount += 1
      if (systemVoiceTimeoutCount >= MAX_CONSECUTIVE_FAILURE_COUNT) throw error
    }
  }

  async function playUtterance(utterance: Utterance, playbackSignal: AbortSignal): Promise<void> {
    if (canUseProvider() && !utterance.hasProviderFailed) {
      const hasPlayed = await playWithProvider(utterance, playbackSignal)
      if (playbackSignal.aborted) return
      providerFailureCount = hasPlayed ? 0 : providerFailureCount + 1
      if (hasPlayed) return

      utterance.hasProviderFailed = true
      speaker.reportProviderFailure()
      if (!canUseProvider()) requestsController.abort()
    }
    await playWithSystemVoice(utterance.text, playbackSignal)
  }

  async function playUtterances(playbackSignal: AbortSignal): Promise<void> {
    while (utterances[0] && !playbackSignal.aborted) {
      requestClips()
      await playUtterance(utterances[0], playbackSignal)
      if (playbackSignal.aborted) return
      utterances.shift()
      onEvent({ type: 'utteranceFinished' })
    }
    if (!playbackSignal.aborted) stopPlayback()
  }

  function startPlayback(): void {
    if (isPaused || playbackController) return
    playbackController = createChildController(signal)
    const playbackSignal = playbackController.signal
    playUtterances(playbackSignal).catch((error: unknown) => {
      if (playbackSignal.aborted) return
      logError(error)
      onEvent({ type: 'speechFailed' })
    })
  }

  function stopPlayback(): void {
    playbackController?.abort()
    playbackController = null
  }

  return {
    enqueueUtterances(texts) {
      utterances.push(...texts.map((text) => ({ text })))
      requestClips()
      startPlayback()
    },
    pauseSpeech() {
      isPaused = true
      stopPlayback()
    },
    resumeSpeech() {
      isPaused = false
      startPlayback()
    },
  }
}
