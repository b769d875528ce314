import { voiceSessionModule } from '../../../modules/voice-session'
import type { Scheduler } from '../system'

// The native timers are process-wide, so their identifiers are too.
let lastTimerId = 0

/** React Native's timers stop while no Activity is resumed, as in a cold start from the car. */
export function createScheduler(): Scheduler {
  const callbacks = new Map<number, () => void>()

  voiceSessionModule.addListener('onTimerElapsed', ({ timerId }) => {
    const onElapsed = callbacks.get(timerId)
    callbacks.delete(timerId)
    onElapsed?.()
  })

  return {
    startTimer(delayMs, onElapsed) {
      const timerId = ++lastTimerId
      callbacks.set(timerId, onElapsed)
      voiceSessionModule.startTimer(timerId, delayMs)
      return () => {
        if (callbacks.delete(timerId)) voiceSessionModule.cancelTimer(timerId)
      }
    },
    getTimeMs: () => Date.now(),
  }
}
