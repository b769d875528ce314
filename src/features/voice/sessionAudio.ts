import { addCleanup, createChildController, runWithTimeout } from '@/lib/cancellation'
import { logError } from '@/lib/logError'
import type { EnqueueTask } from '@/lib/taskQueue'
import type { AudioSessionEvent } from '@/services/audio'
import type { Services } from '@/services/services'

import type { SessionEvent } from './voiceEvents'
import type { PauseReason } from './voiceState'

const ACTIVATION_TIMEOUT_MS = 10_000

const PAUSE_TIMEOUTS_MS: Record<PauseReason, number> = {
  // iOS does not report the end of every interruption.
  interruption: 60 * 60_000,
  // The app still holds the microphone, and keeps other audio silent.
  outputDisconnected: 2 * 60_000,
}

const SESSION_EVENTS: Partial<Record<AudioSessionEvent, SessionEvent>> = {
  interruptionBegan: { type: 'paused', reason: 'interruption' },
  outputDisconnected: { type: 'paused', reason: 'outputDisconnected' },
  interruptionEnded: { type: 'interruptionEnded' },
  stopRequested: { type: 'stopped' },
}

/** One voice session's hold on the phone's audio, which is released when its `signal` aborts. */
export interface SessionAudio {
  /** Resolves with false if the audio is unavailable. */
  activateAudio(): Promise<boolean>
  beginPause(reason: PauseReason): void
  reclaimAudio(): Promise<void>
  endPause(): void
}

interface SessionAudioOptions {
  services: Pick<Services, 'scheduler' | 'audioSession'>
  /** Shared by all sessions, so that one's deactivation cannot overtake the next activation. */
  enqueueAudioTask: EnqueueTask
  profileName: string
  signal: AbortSignal
  onEvent(event: SessionEvent): void
}

export function createSessionAudio(options: SessionAudioOptions): SessionAudio {
  const { services, enqueueAudioTask, signal, onEvent } = options
  const { scheduler, audioSession } = services
  const notification = {
    channelName: 'Voice conversations',
    title: 'Voice conversation',
    text: `Talking with ${options.profileName}`,
    stopLabel: 'Stop',
  }
  let pauseController: AbortController | undefined
  let hasRequestedAudio = false

  async function activateAudio(): Promise<boolean> {
    try {
      await runWithTimeout({ scheduler, timeoutMs: ACTIVATION_TIMEOUT_MS, signal }, () => {
        hasRequestedAudio = true
        return enqueueAudioTask(() => audioSession.activate(notification))
      })
      return true
    } catch (error) {
      if (!signal.aborted) logError(error)
      return false
    }
  }

  const unsubscribe = audioSession.subscribe((audioEvent) => {
    const event = SESSION_EVENTS[audioEvent]
    if (event) onEvent(event)
  })
  addCleanup(signal, () => {
    unsubscribe()
    if (hasRequestedAudio) enqueueAudioTask(() => audioSession.deactivate()).catch(logError)
  })

  return {
    activateAudio,
    beginPause(reason) {
      pauseController?.abort()
      pauseController = createChildController(signal)
      const cancelTimer = scheduler.startTimer(PAUSE_TIMEOUTS_MS[reason], () =>
        onEvent({ type: 'sessionFailed', reason: 'pauseTimeout' }),
      )
      addCleanup(pauseController.signal, cancelTimer)
    },
    async reclaimAudio() {
      // Aborts if another pause begins in the meantime.
      const pauseSignal = pauseController?.signal
      if ((await activateAudio()) && !pauseSignal?.aborted) onEvent({ type: 'audioReclaimed' })
    },
    endPause: () => pauseController?.abort(),
  }
}
