import type { Scheduler } from '@/services/system'

const DEFAULT_START_TIME_MS = Date.UTC(2026, 0, 15, 12)

// Captured at load, so that a test's fake timers do not replace it.
const { setImmediate: setRealImmediate } = globalThis

export interface FakeScheduler extends Scheduler {
  /** Fires the timers that become due, in order, and lets promises settle between them. */
  advanceTime(durationMs: number): Promise<void>
  getPendingTimerCount(): number
  cancelAllTimers(): void
}

interface Timer {
  dueTimeMs: number
  onElapsed(): void
}

/** Resolves once every promise callback that is ready has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setRealImmediate(resolve))
}

/** A clock that moves only in `advanceTime`. */
export function createManualScheduler(startTimeMs = DEFAULT_START_TIME_MS): FakeScheduler {
  return createScheduler(() => startTimeMs, false)
}

/** The real clock, which `advanceTime` also moves forward. */
export function createRealTimeScheduler(): FakeScheduler {
  return createScheduler(() => Date.now(), true)
}

function createScheduler(getBaseTimeMs: () => number, isRealTime: boolean): FakeScheduler {
  let timers: Timer[] = []
  let offsetMs = 0
  let realTimeout: ReturnType<typeof setTimeout> | undefined

  function getTimeMs(): number {
    return getBaseTimeMs() + offsetMs
  }

  function setTimers(nextTimers: Timer[]): void {
    timers = nextTimers.sort((a, b) => a.dueTimeMs - b.dueTimeMs)
    if (!isRealTime) return
    clearTimeout(realTimeout)
    const [nextTimer] = timers
    if (!nextTimer) return
    const delayMs = Math.max(0, nextTimer.dueTimeMs - getTimeMs())
    realTimeout = setTimeout(() => fireTimer(nextTimer), delayMs)
  }

  function cancelTimer(timer: Timer): void {
    setTimers(timers.filter((pendingTimer) => pendingTimer !== timer))
  }

  function fireTimer(timer: Timer): void {
    moveClockTo(timer.dueTimeMs)
    cancelTimer(timer)
    timer.onElapsed()
  }

  function moveClockTo(timeMs: number): void {
    offsetMs += Math.max(0, timeMs - getTimeMs())
    setTimers(timers)
  }

  return {
    getTimeMs,
    startTimer(delayMs, onElapsed) {
      const timer = { dueTimeMs: getTimeMs() + delayMs, onElapsed }
      setTimers([...timers, timer])
      return () => cancelTimer(timer)
    },
    async advanceTime(durationMs) {
      const endTimeMs = getTimeMs() + durationMs
      await flushPromises()
      while (timers[0] && timers[0].dueTimeMs <= endTimeMs) {
        fireTimer(timers[0])
        await flushPromises()
      }
      moveClockTo(endTimeMs)
    },
    getPendingTimerCount: () => timers.length,
    cancelAllTimers: () => setTimers([]),
  }
}
