import { createParser } from 'eventsource-parser'

import { parseJson } from '@/lib/json'

import { MAX_TEXT_LENGTH } from '../bridge'
import type { PageEvent } from '../protocol'

import { createAnswerText } from './answerText'
import { toObject, toObjects, toText, type JsonObject } from './json'

const PROGRESS_INTERVAL_MS = 1000
const RATE_LIMIT_ERROR = /"type\\?":\s*\\?"(message_limit|concurrent)/
const RUN_EVENT = /^on_(run_step|message|reasoning|tool)/

type WithoutTurnId<Event> = Event extends { turnId: string } ? Omit<Event, 'turnId'> : never
export type AnswerEvent = WithoutTurnId<PageEvent>
export type AnswerFailureReason = Extract<AnswerEvent, { type: 'answerFailed' }>['reason']

/** Interprets the server-sent events of one answer. After its last event it is silent. */
export interface FrameInterpreter {
  /** Returns the reader for the response text of one connection. */
  openConnection(): (text: string) => void
  /** Ends the answer with its stored message, when the stream could not deliver the end. */
  finishFromMessages(messages: unknown): void
  finish(lastEvent: AnswerEvent): void
}

interface InterpreterOptions {
  question: string
  onEvent(event: AnswerEvent): void
  /** The answer has ended, and only the conversation's message list has the rest of it. */
  onMessagesRequired(): void
}

export function createFrameInterpreter(options: InterpreterOptions): FrameInterpreter {
  let hasStarted = false
  let hasFinished = false
  let isAwaitingApproval = false
  let lastEventTimeMs = 0
  let questionId = ''
  const assistantParts = new Map<unknown, JsonObject>()

  const answerText = createAnswerText((text) => {
    for (let offset = 0; offset < text.length; offset += MAX_TEXT_LENGTH) {
      emitEvent({ type: 'answerDelta', text: text.slice(offset, offset + MAX_TEXT_LENGTH) })
    }
  })

  function emitEvent(event: AnswerEvent): void {
    if (hasFinished) return
    lastEventTimeMs = Date.now()
    options.onEvent(event)
  }

  function finish(lastEvent: AnswerEvent): void {
    emitEvent(lastEvent)
    hasFinished = true
  }

  function markStarted(): void {
    if (!hasStarted) emitEvent({ type: 'answerStarted' })
    hasStarted = true
  }

  function setAwaitingApproval(isAwaiting: boolean): void {
    if (isAwaiting === isAwaitingApproval) return
    isAwaitingApproval = isAwaiting
    if (isAwaiting) answerText.endPart()
    emitEvent({ type: isAwaiting ? 'approvalRequired' : 'approvalResolved' })
  }

  function handleFrame(frame: JsonObject): void {
    if (frame.final && frame.reconcile) {
      options.onMessagesRequired()
    } else if (frame.final) {
      finishWithMessage(toObject(frame.responseMessage), frame.aborted === true)
    } else if (frame.created) {
      questionId = toText(toObject(frame.message).messageId)
      markStarted()
    } else if (frame.event) {
      handleRunEvent(toText(frame.event), toObject(frame.data))
    } else if (frame.sync) {
      handleResume(toObject(frame.resumeState))
      toObjects(frame.pendingEvents).forEach(handleFrame)
    } else if (frame.type) {
      // The assistants endpoints send the whole text of one part in each frame.
      markStarted()
      assistantParts.set(frame.index, frame)
      answerText.applySnapshot([...assistantParts.values()])
    } else if (frame.message) {
      // `api/ask` sends the whole text in each frame.
      markStarted()
      answerText.applySnapshot([{ type: 'text', text: frame.text }])
    }
  }

  function handleRunEvent(name: string, data: JsonObject): void {
    markStarted()
    if (name === 'on_pending_action') setAwaitingApproval(true)
    if (RUN_EVENT.test(name)) setAwaitingApproval(false)

    if (name === 'on_message_delta') answerText.appendDelta(toObjects(toObject(data.delta).content))
    const isTextStepClosed = name === 'on_run_step_closed' && data.type === 'message_creation'
    if (name === 'on_run_step' || isTextStepClosed) answerText.endPart()
  }

  function handleResume(state: JsonObject): void {
    markStarted()
    questionId ||= toText(toObject(state.userMessage).messageId)
    if (!state.pendingAction) setAwaitingApproval(false)
    answerText.applySnapshot(toObjects(state.aggregatedContent))
    if (state.pendingAction) setAwaitingApproval(true)
  }

  function finishWithMessage(message: JsonObject, isStopped: boolean): void {
    markStarted()
    setAwaitingApproval(false)
    const parts = toObjects(message.content)
    // With `error` set, `text` is the error message.
    const plainParts = message.error ? [] : [{ type: 'text', text: message.text }]
    answerText.applySnapshot(parts.length > 0 ? parts : plainParts)
    answerText.endPart()

    const hasFailed = !isStopped && (message.error || parts.at(-1)?.type === 'error')
    finish(
      hasFailed
        ? { type: 'answerFailed', reason: 'modelError' }
        : { type: 'answerCompleted', isStopped },
    )
  }

  return {
    finish,

    openConnection() {
      const parser = createParser({
        onEvent({ event = 'message', data }) {
          if (event === 'message') handleFrame(toObject(parseJson(data)))
          if (event !== 'error') return
          const reason = RATE_LIMIT_ERROR.test(data) ? 'rateLimited' : 'requestError'
          finish({ type: 'answerFailed', reason })
        },
      })
      return (text) => {
        parser.feed(text)
        const isProgressDue = hasStarted && Date.now() - lastEventTimeMs >= PROGRESS_INTERVAL_MS
        if (isProgressDue) emitEvent({ type: 'answerProgressed' })
      }
    },

    finishFromMessages(messages) {
      const newestFirst = toObjects(messages).reverse()
      // A short answer can end before its stream opens, so that no frame has named the question.
      const parentId =
        questionId ||
        newestFirst.find((message) => message.isCreatedByUser && message.text === options.question)
          ?.messageId
      const answer = newestFirst.find((message) => message.parentMessageId === parentId)
      if (parentId && answer) finishWithMessage(answer, answer.unfinished === true)
      else finish({ type: 'answerFailed', reason: 'requestError' })
    },
  }
}
