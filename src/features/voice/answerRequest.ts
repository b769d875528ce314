import {
  logCommandError,
  PageCommandError,
  type PageCommandErrorReason,
  type PageLease,
} from '@/features/pages/pageConnection'
import { createUtteranceStream } from '@/features/speech/utteranceStream'
import { addCleanup, createChildController } from '@/lib/cancellation'
import type { PageEvent } from '@/page-script/protocol'
import type { Services } from '@/services/services'

import { createResettableTimer } from './resettableTimer'
import type { VoiceErrorReason } from './voiceErrors'
import type { AnswerResult, TurnEvent } from './voiceEvents'

/** The server sends a keepalive every 25 s, also while a model thinks. */
const STREAM_TIMEOUT_MS = 60_000
const APPROVAL_TIMEOUT_MS = 120_000

const COMMAND_ERROR_REASONS: Record<PageCommandErrorReason, VoiceErrorReason> = {
  unsupported: 'unsupported',
  signedOut: 'signedOut',
  attachmentStaged: 'attachmentStaged',
  controlUnavailable: 'submitFailed',
  requestFailed: 'submitFailed',
  timeout: 'pageTimeout',
  documentUnloaded: 'pageReloaded',
}

export function getCommandErrorReason(error: unknown): VoiceErrorReason {
  return error instanceof PageCommandError ? COMMAND_ERROR_REASONS[error.reason] : 'submitFailed'
}

/** `sessionExpired` means that the server never took the question, so it is safe to send again. */
export type RequestResult = AnswerResult | 'sessionExpired' | 'cancelled'

export interface AnswerRequestOptions {
  services: Pick<Services, 'scheduler' | 'system'>
  lease: PageLease
  question: string
  language: string
  allowsApproval: boolean
  isPaused(): boolean
  signal: AbortSignal
  onEvent(event: TurnEvent): void
}

/** Submits the question once and reports its answer. An abort stops the server's generation. */
export async function requestAnswer(options: AnswerRequestOptions): Promise<RequestResult> {
  const { connection } = options.lease
  const turnId = options.services.system.createId()
  const observer = observeAnswer(turnId, options)
  const submission = connection
    .sendCommand({ type: 'submitQuestion', turnId, text: options.question })
    .catch((error: unknown) => observer.endAnswer(getCommandErrorReason(error)))

  const result = await observer.resultPromise
  if (result === 'cancelled') {
    await submission
    await connection.sendCommand({ type: 'stopAnswer', turnId }).catch(logCommandError)
  }
  return result
}

interface AnswerObserver {
  resultPromise: Promise<RequestResult>
  endAnswer(result: AnswerResult): void
}

function observeAnswer(turnId: string, options: AnswerRequestOptions): AnswerObserver {
  const { lease, onEvent } = options
  const documentId = lease.connection.getDocumentId()
  const utteranceStream = createUtteranceStream(options.language)
  const controller = createChildController(options.signal)
  const resetTimer = createResettableTimer(options.services.scheduler, controller.signal)
  let finalResult: RequestResult = 'cancelled'
  let hasStarted = false
  let isAwaitingApproval = false

  function emitUtterances(utterances: string[]): void {
    if (utterances.length > 0) onEvent({ type: 'utterancesReceived', utterances })
  }

  function endAnswer(result: AnswerResult): void {
    if (controller.signal.aborted) return
    finalResult = result === 'signedOut' && !hasStarted ? 'sessionExpired' : result
    controller.abort()
    if (result !== 'stopped') emitUtterances(utteranceStream.flushText())
  }

  function resetTimeout(): void {
    resetTimer(isAwaitingApproval ? APPROVAL_TIMEOUT_MS : STREAM_TIMEOUT_MS, () => {
      // iOS suspends the app and its page during a call, so that silence proves nothing.
      if (options.isPaused()) resetTimeout()
      else if (isAwaitingApproval) endAnswer('approvalTimeout')
      else endAnswer(lease.getAvailability() === 'unreachable' ? 'unreachable' : 'streamTimeout')
    })
  }

  function setAwaitingApproval(isAwaiting: boolean): void {
    if (isAwaiting === isAwaitingApproval) return
    isAwaitingApproval = isAwaiting
    resetTimeout()
    onEvent({ type: isAwaiting ? 'approvalRequired' : 'approvalResolved' })
  }

  function handleAnswerEvent(event: Extract<PageEvent, { turnId: string }>): void {
    if (event.type === 'answerFailed') return endAnswer(event.reason)
    if (!hasStarted) {
      hasStarted = true
      onEvent({ type: 'answerStarted' })
    }
    // Keepalives continue during an approval, and must not extend its timeout.
    if (!isAwaitingApproval) resetTimeout()

    switch (event.type) {
      case 'answerDelta':
        return emitUtterances(utteranceStream.appendText(event.text))
      case 'approvalRequired':
        emitUtterances(utteranceStream.flushText())
        return options.allowsApproval ? setAwaitingApproval(true) : endAnswer('approvalUnavailable')
      case 'approvalResolved':
        return setAwaitingApproval(false)
      case 'answerCompleted':
        return endAnswer(event.isStopped ? 'stopped' : 'completed')
    }
  }

  function handlePageEvent(event: PageEvent): void {
    if ('turnId' in event && event.turnId === turnId) handleAnswerEvent(event)
    if (event.type !== 'pageStateChanged') return
    if (event.kind === 'login') endAnswer('signedOut')
    else if (event.documentId !== documentId) endAnswer('pageReloaded')
  }

  addCleanup(controller.signal, lease.connection.subscribe(handlePageEvent))
  resetTimeout()
  return {
    resultPromise: new Promise((resolve) =>
      addCleanup(controller.signal, () => resolve(finalResult)),
    ),
    endAnswer,
  }
}
