import { addCleanup } from '@/lib/cancellation'
import type { RecognitionEvent, RecognitionOptions } from '@/services/audio'
import type { Services } from '@/services/services'

/** Some recognizers never send `end` after an abort. */
const END_TIMEOUT_MS = 1000

/** Recognizes speech until `end` or until `signal` aborts. `onEvent` sees only this run. */
export type RunRecognition = (
  options: RecognitionOptions,
  signal: AbortSignal,
  onEvent: (event: RecognitionEvent) => void,
) => void

/** Delays each start until the previous run has ended, also one of an earlier voice session. */
export function createRecognitionRunner({
  recognizer,
  scheduler,
}: Pick<Services, 'recognizer' | 'scheduler'>): RunRecognition {
  let isRunning = false
  recognizer.subscribe((event) => {
    if (event.type === 'end') isRunning = false
  })

  return (options, signal, onEvent) => {
    let hasStarted = false

    function startRun(): void {
      cancelEndTimer?.()
      hasStarted = true
      isRunning = true
      recognizer.start(options)
    }

    const cancelEndTimer = isRunning ? scheduler.startTimer(END_TIMEOUT_MS, startRun) : null
    const unsubscribe = recognizer.subscribe((event) => {
      if (hasStarted) onEvent(event)
      else if (event.type === 'end') startRun()
    })
    addCleanup(signal, () => {
      cancelEndTimer?.()
      unsubscribe()
      if (hasStarted && isRunning) recognizer.abort()
    })
    if (!isRunning && !signal.aborted) startRun()
  }
}
