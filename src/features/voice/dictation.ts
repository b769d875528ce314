import { addCleanup, createChildController } from '@/lib/cancellation'
import type { RecognitionErrorReason, RecognitionEvent, RecognitionOptions } from '@/services/audio'
import type { Services } from '@/services/services'

import type { RunRecognition } from './recognitionRunner'
import { createResettableTimer } from './resettableTimer'
import { joinTranscripts } from './spokenText'
import type { VoiceErrorReason } from './voiceErrors'
import type { TurnEvent } from './voiceEvents'

const IDLE_TIMEOUT_MS = 10_000
const MAX_SPEECH_DURATION_MS = 60_000
/** Android ends a run after a few seconds of silence. More ends than this are a fault. */
const MAX_EMPTY_RUN_COUNT = 10

const ERROR_REASONS: Record<Exclude<RecognitionErrorReason, 'noSpeech'>, VoiceErrorReason> = {
  permissionDenied: 'permissionDenied',
  languageUnsupported: 'languageUnsupported',
  network: 'recognitionOffline',
  interrupted: 'recognitionFailed',
  unavailable: 'recognitionFailed',
}

interface DictationOptions {
  services: Pick<Services, 'scheduler' | 'audioSession' | 'audioPlayer'>
  runRecognition: RunRecognition
  recognitionOptions: RecognitionOptions
  silenceTimeoutMs: number
  /** What was recognized before a pause. */
  initialTranscript: string
  signal: AbortSignal
  onEvent(event: TurnEvent): void
  onLevel(level: number): void
}

/** Listens for one question, over as many recognition runs as it takes, until `signal` aborts. */
export function startDictation(options: DictationOptions): void {
  const { services, signal, onEvent, onLevel } = options
  const resetEndTimer = createResettableTimer(services.scheduler, signal)
  let finalTranscript = options.initialTranscript
  let interimTranscript = ''
  let runController: AbortController | undefined
  let emptyRunCount = 0
  let hasHeardSpeech = false
  let hasBeenInterrupted = false
  let hasRouteChanged = false

  function endDictation(): void {
    onEvent({ type: 'dictationEnded' })
  }

  function startRun(): void {
    // A new run starts a new segment, which would replace the interim one.
    finalTranscript = joinTranscripts(finalTranscript, interimTranscript)
    interimTranscript = ''
    runController?.abort()
    runController = createChildController(signal)
    options.runRecognition(options.recognitionOptions, runController.signal, handleEvent)
  }

  function handleResult(segment: string, isFinal: boolean): void {
    if (segment === '') return
    const isChanged = segment !== interimTranscript
    if (isFinal) finalTranscript = joinTranscripts(finalTranscript, segment)
    interimTranscript = isFinal ? '' : segment
    emptyRunCount = 0

    if (isChanged) resetEndTimer(options.silenceTimeoutMs, endDictation)
    if (!hasHeardSpeech) {
      hasHeardSpeech = true
      addCleanup(signal, services.scheduler.startTimer(MAX_SPEECH_DURATION_MS, endDictation))
    }
    onEvent({ type: 'transcriptChanged', finalTranscript, interimTranscript })
  }

  function handleError(reason: RecognitionErrorReason): void {
    if (reason === 'noSpeech') return
    if (reason === 'interrupted' && !hasBeenInterrupted) {
      hasBeenInterrupted = true
      startRun()
      return
    }
    onEvent({ type: 'turnFailed', reason: ERROR_REASONS[reason] })
  }

  function handleEvent(event: RecognitionEvent): void {
    switch (event.type) {
      case 'result':
        return handleResult(event.transcript.trim(), event.isFinal)
      case 'level':
        return onLevel(event.level)
      case 'error':
        return handleError(event.reason)
      case 'end':
        emptyRunCount += 1
        return emptyRunCount < MAX_EMPTY_RUN_COUNT ? startRun() : handleError('unavailable')
    }
  }

  const unsubscribe = services.audioSession.subscribe((event) => {
    // Only once, because a restart can itself change the route.
    if (event !== 'routeChanged' || hasRouteChanged) return
    hasRouteChanged = true
    startRun()
  })
  addCleanup(signal, unsubscribe)
  addCleanup(signal, () => onLevel(0))
  resetEndTimer(IDLE_TIMEOUT_MS, endDictation)
  services.audioPlayer.playTone('listeningStarted')
  startRun()
}
