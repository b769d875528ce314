import type { Scheduler } from '@/services/system'

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`task did not settle within timeoutMs ${timeoutMs}`)
  }
}

/** A controller that also aborts with `parentSignal`. Abort it when done, to drop the listener. */
export function createChildController(parentSignal: AbortSignal): AbortController {
  const controller = new AbortController()
  const abortChild = (): void => controller.abort()
  parentSignal.addEventListener('abort', abortChild)
  controller.signal.addEventListener('abort', () =>
    parentSignal.removeEventListener('abort', abortChild),
  )
  if (parentSignal.aborted) abortChild()
  return controller
}

/** Calls `cleanup` when `signal` aborts, or at once if it already has. */
export function addCleanup(signal: AbortSignal, cleanup: () => void): void {
  if (signal.aborted) cleanup()
  else signal.addEventListener('abort', () => cleanup())
}

/**
 * Settles like `task`, but rejects as soon as `signal` aborts, and with a `TimeoutError` after
 * `timeoutMs`. In both cases the task's own signal aborts, and the task need not settle.
 */
export async function runWithTimeout<Result>(
  {
    scheduler,
    timeoutMs,
    signal,
  }: { scheduler: Scheduler; timeoutMs: number; signal: AbortSignal },
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) throw new Error('signal aborted before the task started')

  const taskController = new AbortController()
  const waitController = createChildController(signal)
  let isTaskSettled = false
  try {
    return await new Promise<Result>((resolve, reject) => {
      const cancelTimer = scheduler.startTimer(timeoutMs, () => reject(new TimeoutError(timeoutMs)))
      addCleanup(waitController.signal, () => {
        cancelTimer()
        reject(new Error('signal aborted before the task settled'))
        if (!isTaskSettled) taskController.abort()
      })
      task(taskController.signal)
        .finally(() => (isTaskSettled = true))
        .then(resolve, reject)
    })
  } finally {
    waitController.abort()
  }
}
