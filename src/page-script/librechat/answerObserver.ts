import { logError } from '@/lib/logError'

import { CommandError } from '../commandError'
import { createDeferred } from '../deferred'
import {
  isUnreachableStatus,
  subscribeRequests,
  type ObservedRequest,
  type ObservedResponse,
} from '../requestObserver'

import {
  createFrameInterpreter,
  type AnswerEvent,
  type AnswerFailureReason,
} from './frameInterpreter'
import {
  GENERATION_CONTROL_APIS,
  getRoute,
  MESSAGES_API,
  QUESTION_APIS,
  STREAM_API,
} from './routes'
import type { Session } from './session'

/** After a network error the page sends a question up to three times, 1 s and 2 s apart. */
const MAX_QUESTION_ATTEMPTS = 3
const QUESTION_RETRY_TIMEOUT_MS = 4000
const REFRESH_TIMEOUT_MS = 20_000
/** The page closes and reopens a stream when it returns to the foreground. */
const STREAM_REOPEN_TIMEOUT_MS = 1500

/** Follows the requests of the next question that the page sends, until its answer ends. */
export interface AnswerObserver {
  questionSent: Promise<true>
  /** The server knows the generation, so it can be stopped. Also resolves when the answer ends. */
  streamOpened: Promise<void>
  ended: Promise<void>
  hasEnded(): boolean
  fail(reason: AnswerFailureReason): void
}

interface AnswerOptions {
  question: string
  session: Session
  onEvent(event: AnswerEvent): void
}

export function observeAnswer(options: AnswerOptions): AnswerObserver {
  const { question, session } = options
  const questionSent = createDeferred<true>()
  const streamOpened = createDeferred()
  const ended = createDeferred()
  let expectedRequest: 'question' | 'stream' | 'none' = 'question'
  let hasStarted = false
  let isUnauthorized = false
  let failedAttemptCount = 0
  let stream: { conversationId: string; createdAt: string | null } | null = null
  let streamRequest: ObservedRequest | null = null
  let timer: number | undefined

  const interpreter = createFrameInterpreter({
    question,
    onMessagesRequired: () => void finishFromMessages(),
    onEvent(event) {
      if (event.type === 'answerStarted') {
        hasStarted = true
        streamOpened.resolve()
      }
      if (event.type === 'answerCompleted' || event.type === 'answerFailed') stopObserving()
      options.onEvent(event)
    },
  })

  const subscriptions = [
    subscribeRequests(handleRequest),
    // After a 401 the page tries a refresh. If that fails, it unloads at once.
    session.subscribe(() => {
      if (isUnauthorized && session.getStatus() === 'signedOut') fail('signedOut')
    }),
  ]

  function hasEnded(): boolean {
    return expectedRequest === 'none'
  }

  function stopObserving(): void {
    expectedRequest = 'none'
    window.clearTimeout(timer)
    subscriptions.forEach((unsubscribe) => unsubscribe())
    streamOpened.resolve()
    ended.resolve()
  }

  function fail(reason: AnswerFailureReason): void {
    interpreter.finish({ type: 'answerFailed', reason })
  }

  function finishAsStopped(): void {
    interpreter.finish({ type: 'answerCompleted', isStopped: true })
  }

  function handleRequest(request: ObservedRequest): void {
    const route = getRoute(request.url)
    if (expectedRequest === 'question') {
      const isQuestion = QUESTION_APIS.test(route) && !GENERATION_CONTROL_APIS.test(route)
      if (isQuestion && request.method === 'POST') void followQuestion(request)
      return
    }

    const conversationId = STREAM_API.exec(route)?.[1]
    if (!conversationId) return
    // All answers of a conversation share the stream's path.
    const createdAt = request.url.searchParams.get('generationCreatedAt')
    stream ??= { conversationId, createdAt }
    if (stream.conversationId === conversationId && stream.createdAt === createdAt) {
      void followStream(request)
    }
  }

  async function followQuestion(request: ObservedRequest): Promise<void> {
    cancelRetryTimeout()
    expectedRequest = 'stream'
    questionSent.resolve(true)
    // Before v0.8.2, and for a request that the server denies, this response is the stream.
    const readText = interpreter.openConnection()
    let firstText = ''
    request.subscribeText((text) => {
      firstText ||= text
      readText(text)
    })

    const response = await request.response
    if (stream || hasEnded()) return
    if (response.outcome === 'aborted' && response.status < 400) return finishAsStopped()
    if (hasStarted) return fail('unreachable')
    if (response.outcome === 'failed' || response.status === 401) return awaitRetry(response)
    if (response.status >= 400) fail(getFailureReason(response.status, firstText))
  }

  function awaitRetry({ status }: ObservedResponse): void {
    expectedRequest = 'question'
    if (status === 401) return handleUnauthorized()
    failedAttemptCount += 1
    if (failedAttemptCount === MAX_QUESTION_ATTEMPTS) return fail('unreachable')
    timer = window.setTimeout(() => fail('unreachable'), QUESTION_RETRY_TIMEOUT_MS)
  }

  async function followStream(request: ObservedRequest): Promise<void> {
    cancelRetryTimeout()
    streamOpened.resolve()
    request.subscribeText(interpreter.openConnection())
    streamRequest = request

    // After any other outcome, the page reconnects by itself.
    const { status, outcome } = await request.response
    if (hasEnded() || request !== streamRequest) return
    if (status === 401) return handleUnauthorized()
    // 404: the answer ended while no stream was open. 409: a newer answer has replaced it.
    if (status === 404 || status === 409) return finishFromMessages()
    if (status === 403) return fail('requestError')
    // The user has opened another conversation.
    if (outcome === 'aborted' && status < 400) {
      timer = window.setTimeout(finishAsStopped, STREAM_REOPEN_TIMEOUT_MS)
    }
  }

  function handleUnauthorized(): void {
    isUnauthorized = true
    timer = window.setTimeout(() => fail('signedOut'), REFRESH_TIMEOUT_MS)
  }

  function cancelRetryTimeout(): void {
    isUnauthorized = false
    window.clearTimeout(timer)
  }

  async function finishFromMessages(): Promise<void> {
    try {
      const response = await session.fetchRoute(MESSAGES_API + stream?.conversationId)
      if (response.ok) interpreter.finishFromMessages(await response.json())
      else fail(getFailureReason(response.status, ''))
    } catch (error) {
      logError(error)
      fail(error instanceof CommandError ? 'signedOut' : 'unreachable')
    }
  }

  return {
    questionSent: questionSent.promise,
    streamOpened: streamOpened.promise,
    ended: ended.promise,
    hasEnded,
    fail,
  }
}

function getFailureReason(status: number, responseText: string): AnswerFailureReason {
  if (status === 429) return 'rateLimited'
  if (isUnreachableStatus(status)) return 'unreachable'
  return responseText.includes('terms_not_accepted') ? 'termsNotAccepted' : 'requestError'
}
