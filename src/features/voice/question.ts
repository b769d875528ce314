import { logCommandError } from '@/features/pages/pageConnection'
import { createChildController } from '@/lib/cancellation'

import {
  type AnswerRequestOptions,
  getCommandErrorReason,
  requestAnswer,
  type RequestResult,
} from './answerRequest'
import { waitForPage } from './pageReadiness'
import { createResettableTimer } from './resettableTimer'

const PING_INTERVAL_MS = 1000

interface QuestionOptions extends AnswerRequestOptions {
  startsNewChat: boolean
}

/** Takes a question from the wait for the page to `answerEnded`. Resolves when the page is free. */
export async function submitQuestion(options: QuestionOptions): Promise<void> {
  const pingController = createChildController(options.signal)
  startPinging(options, pingController.signal)
  // The connection may have been lost since the session started.
  if (options.lease.getAvailability() === 'unreachable') options.lease.retryLoad()

  let result = await attemptQuestion(options, { isSessionExpired: false })
  if (result === 'sessionExpired') {
    result = await attemptQuestion(options, { isSessionExpired: true })
  }

  pingController.abort()
  if (result === 'cancelled') return
  options.onEvent({
    type: 'answerEnded',
    result: result === 'sessionExpired' ? 'signedOut' : result,
  })
}

async function attemptQuestion(
  options: QuestionOptions,
  { isSessionExpired }: { isSessionExpired: boolean },
): Promise<RequestResult> {
  const { lease, services, signal } = options
  const { scheduler } = services
  const pageResult = await waitForPage({ lease, scheduler, isSessionExpired, signal })
  if (pageResult !== 'ready') return pageResult

  if (options.startsNewChat && !signal.aborted) {
    try {
      await lease.connection.sendCommand({ type: 'startNewChat' })
    } catch (error) {
      return getCommandErrorReason(error)
    }
  }
  return signal.aborted ? 'cancelled' : requestAnswer(options)
}

/** iOS suspends a page in the background unless the app evaluates scripts in it. */
function startPinging({ lease, services }: QuestionOptions, signal: AbortSignal): void {
  const resetTimer = createResettableTimer(services.scheduler, signal)

  function sendPing(): void {
    resetTimer(PING_INTERVAL_MS, sendPing)
    if (lease.connection.getDocumentId() === null) return
    lease.connection.sendCommand({ type: 'ping' }).catch(logCommandError)
  }

  resetTimer(PING_INTERVAL_MS, sendPing)
}
