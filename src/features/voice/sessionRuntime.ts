import type { StoreApi } from 'zustand/vanilla'

import type { AcquirePage } from '@/features/pages/pageConnection'
import { createSpeaker } from '@/features/speech/speaker'
import { createSpeechQueue, type SpeechQueue } from '@/features/speech/speechQueue'
import type { VoiceSettings } from '@/features/speech/voiceSettings'
import { addCleanup, createChildController } from '@/lib/cancellation'
import { logError } from '@/lib/logError'
import type { EnqueueTask } from '@/lib/taskQueue'
import type { Toasts } from '@/lib/toasts'
import type { RecognitionOptions } from '@/services/audio'
import type { Services } from '@/services/services'

import { startDictation } from './dictation'
import type { MicrophoneAccess } from './microphoneAccess'
import { getUnusablePageReason } from './pageReadiness'
import { submitQuestion } from './question'
import type { RunRecognition } from './recognitionRunner'
import { createSessionAudio } from './sessionAudio'
import type { VoiceErrorReason } from './voiceErrors'
import type { TurnEvent, VoiceEffect, VoiceEvent } from './voiceEvents'
import type { StartRequest, VoiceState } from './voiceState'

export interface SessionDependencies {
  services: Services
  voiceSettings: VoiceSettings
  microphoneAccess: MicrophoneAccess
  toasts: Toasts
  acquirePage: AcquirePage
}

interface SessionRuntimeOptions extends SessionDependencies {
  request: StartRequest
  profileName: string
  store: StoreApi<VoiceState>
  runRecognition: RunRecognition
  enqueueAudioTask: EnqueueTask
  dispatch(event: VoiceEvent): void
  onLevel(level: number): void
}

/** The page, audio and timers of one voice session, from `openSession` to `closeSession`. */
export interface SessionRuntime {
  /** Ends all work of the previous turn. Later effects belong to the store's current turn. */
  switchTurn(): void
  runEffect(effect: VoiceEffect): void
  closeSession(): void
}

interface Turn {
  controller: AbortController
  speechQueue: SpeechQueue
  onEvent(event: TurnEvent): void
}

export function createSessionRuntime(options: SessionRuntimeOptions): SessionRuntime {
  const { services, voiceSettings, request, store, dispatch } = options
  const isInCar = request.source === 'car'
  const sessionController = new AbortController()
  const { signal } = sessionController
  const lease = options.acquirePage(request.profileId, { allowsWindowless: isInCar })
  const speaker = createSpeaker(options, signal)
  const audio = createSessionAudio({
    services,
    enqueueAudioTask: options.enqueueAudioTask,
    profileName: options.profileName,
    signal,
    onEvent: dispatch,
  })
  let recognitionOptions: RecognitionOptions = {
    language: voiceSettings.getLanguage(),
    isOnDevice: true,
  }
  const runningQuestions = new Set<Promise<void>>()
  let turn = createTurn()

  function createTurn(): Turn {
    const { turnId, status } = store.getState()
    const controller = createChildController(signal)
    const onEvent = (event: TurnEvent): void => dispatch({ ...event, turnId })
    // An error is often a lost connection, which the provider would take 8 s to notice.
    const usesProvider = speaker.hasProvider && status !== 'error'
    const queueOptions = { speaker, usesProvider, signal: controller.signal, onEvent }
    return { controller, onEvent, speechQueue: createSpeechQueue(queueOptions) }
  }

  function getPageErrorReason(): VoiceErrorReason | null {
    return request.isSignedOut ? 'signedOut' : getUnusablePageReason(lease)
  }

  /** Resolves with the reason why the session cannot begin, or with null. */
  async function prepareSession(): Promise<VoiceErrorReason | null> {
    lease.retryLoad()
    const allowsDialogs = !isInCar && getPageErrorReason() === null
    const access = await options.microphoneAccess.requestAccess({ allowsDialogs, signal })
    if (typeof access === 'string') {
      // A microphone that shows a lock explains the lock, whatever the page shows.
      const isLocked = !isInCar && options.microphoneAccess.store.getState().permission === 'denied'
      return isLocked ? access : (getPageErrorReason() ?? access)
    }

    recognitionOptions = access
    // A page error needs the audio too, to be spoken.
    const isAudioActive = await audio.activateAudio()
    return getPageErrorReason() ?? (isAudioActive ? null : 'audioUnavailable')
  }

  function startPreparation({ onEvent }: Turn): void {
    prepareSession().then(
      (reason) => onEvent(reason === null ? { type: 'prepared' } : { type: 'turnFailed', reason }),
      (error: unknown) => {
        if (signal.aborted) return
        logError(error)
        onEvent({ type: 'turnFailed', reason: 'recognitionFailed' })
      },
    )
  }

  function startQuestion(question: string, startsNewChat: boolean): void {
    const runningQuestion = submitQuestion({
      services,
      lease,
      question,
      startsNewChat,
      language: recognitionOptions.language,
      allowsApproval: !isInCar,
      isPaused: () => store.getState().pauseReason !== null,
      signal: turn.controller.signal,
      onEvent: turn.onEvent,
    })
      .catch(logError)
      .finally(() => runningQuestions.delete(runningQuestion))
    runningQuestions.add(runningQuestion)
  }

  function runEffect(effect: VoiceEffect): void {
    switch (effect.type) {
      case 'openSession':
        return startPreparation(turn)
      case 'listen':
        return startDictation({
          services,
          runRecognition: options.runRecognition,
          recognitionOptions,
          silenceTimeoutMs: voiceSettings.store.getState().silenceTimeoutMs,
          initialTranscript: effect.initialTranscript,
          signal: turn.controller.signal,
          onEvent: turn.onEvent,
          onLevel: options.onLevel,
        })
      case 'playEndTone':
        return services.audioPlayer.playTone('listeningEnded')
      case 'submitQuestion':
        return startQuestion(effect.question, effect.startsNewChat)
      case 'speak':
        return turn.speechQueue.enqueueUtterances(effect.utterances)
      case 'pause':
        turn.speechQueue.pauseSpeech()
        return audio.beginPause(effect.reason)
      case 'reclaimAudio':
        return void audio.reclaimAudio()
      case 'resume':
        audio.endPause()
        return turn.speechQueue.resumeSpeech()
    }
  }

  const unsubscribe = lease.subscribeAvailability(() => {
    const reason = getUnusablePageReason(lease)
    if (reason !== null) dispatch({ type: 'pageBecameUnusable', reason })
  })
  addCleanup(signal, unsubscribe)

  return {
    switchTurn() {
      turn.controller.abort()
      turn = createTurn()
    },
    runEffect,
    closeSession() {
      sessionController.abort()
      // A cancelled question still needs the page, to stop the server's generation.
      Promise.all(runningQuestions)
        .then(() => lease.release())
        .catch(logError)
    },
  }
}
