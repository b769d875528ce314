import { addCleanup } from '@/lib/cancellation'
import type { Scheduler } from '@/services/system'

/** Cancels the previous call's timer and starts a new one. */
type ResetTimer = (delayMs: number, onElapsed: () => void) => void

/** A single timer, which ends when `signal` aborts. */
export function createResettableTimer(scheduler: Scheduler, signal: AbortSignal): ResetTimer {
  let cancelTimer: (() => void) | undefined
  addCleanup(signal, () => cancelTimer?.())
  return (delayMs, onElapsed) => {
    cancelTimer?.()
    if (!signal.aborted) cancelTimer = scheduler.startTimer(delayMs, onElapsed)
  }
}
