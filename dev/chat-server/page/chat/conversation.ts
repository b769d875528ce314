import type { ContentPart, Message, PendingSteer, QuestionBody } from '../../apiTypes'
import { postWithFetch, requestWithXhr, type ApiResult } from '../api'
import { isLegacyPage } from '../pageOptions'

import { readLegacyStream, readResumableStream, type StreamOutcome } from './answerStream'
import { applyFrame, getMessageParts, type RunningAnswer, type StreamFrame } from './streamFrames'

const START_RETRY_DELAYS_MS = [1000, 2000]

export type Turn = { isUser: boolean; parts: ContentPart[] }

type StartResponse = { streamId: string; conversationId: string; generationCreatedAt: number }

export type ConversationListener = {
  /** `turns` changed, or an answer started or ended. */
  onTurnsChanged(): void
  onAnswerProgress(): void
  onQuestionAccepted(text: string): void
}

/** The state of the open conversation, and its requests. */
export class Conversation {
  turns: Turn[] = []
  runningAnswer: RunningAnswer | null = null
  private pendingSteers: PendingSteer[] = []
  private streamController = new AbortController()

  constructor(
    public conversationId: string | null,
    private readonly listener: ConversationListener,
  ) {}

  /** Loads the messages and resumes an answer that is still running, as after a reload. */
  async load(): Promise<void> {
    const streamId = this.conversationId
    if (!streamId) return
    await this.loadMessages()
    if (isLegacyPage) return
    const { body: status } = await requestWithXhr<{ active: boolean; createdAt: number }>(
      'GET',
      `api/agents/chat/status/${streamId}`,
    )
    if (!status?.active || this.runningAnswer) return
    this.startAnswer()
    await this.readAnswer(streamId, status.createdAt, true)
  }

  async submitQuestion(text: string, files: QuestionBody['files']): Promise<void> {
    const { conversationId } = this
    if (this.runningAnswer) {
      await postWithFetch('api/agents/chat/steer', { conversationId, text })
      return
    }

    this.turns.push({ isUser: true, parts: [{ type: 'text', text }] })
    this.startAnswer()
    const question = { text, conversationId, files }
    if (isLegacyPage) {
      const { signal } = this.streamController
      const onFrame = (frame: StreamFrame): void => this.handleFrame(frame)
      return this.endAnswer(await readLegacyStream(question, { onFrame, signal }))
    }

    const { body, errorMessage } = await startGeneration(question)
    if (!body) return this.endAnswer('failed', errorMessage)
    this.acceptQuestion(body.conversationId, text)
    await this.readAnswer(body.streamId, body.generationCreatedAt, false)
  }

  async stopAnswer(): Promise<void> {
    // A legacy page closes the stream first, so it never receives a `final` frame.
    if (isLegacyPage) this.streamController.abort()
    const path = isLegacyPage ? 'api/ask/custom/abort' : 'api/agents/chat/abort'
    await postWithFetch(path, { conversationId: this.conversationId ?? '' })
  }

  async approveTool(): Promise<void> {
    await postWithFetch('api/agents/chat/resume', { conversationId: this.conversationId })
  }

  /** Closes the stream. The server keeps generating. */
  close(): void {
    this.streamController.abort()
  }

  private async loadMessages(): Promise<void> {
    const { body } = await requestWithXhr<Message[]>('GET', `api/messages/${this.conversationId}`)
    if (!body) return
    this.turns = body.map((message) => ({
      isUser: message.isCreatedByUser,
      parts: getMessageParts(message),
    }))
    this.listener.onTurnsChanged()
  }

  private startAnswer(): void {
    this.runningAnswer = { parts: [], needsApproval: false }
    this.streamController = new AbortController()
    this.listener.onTurnsChanged()
  }

  private acceptQuestion(conversationId: string, text: string): void {
    if (this.streamController.signal.aborted) return
    this.conversationId = conversationId
    history.replaceState(null, '', `c/${conversationId}`)
    this.listener.onQuestionAccepted(text)
  }

  private async readAnswer(
    streamId: string,
    generationCreatedAt: number,
    isResume: boolean,
  ): Promise<void> {
    const outcome = await readResumableStream(
      { streamId, generationCreatedAt, isResume },
      { onFrame: (frame) => this.handleFrame(frame), signal: this.streamController.signal },
    )
    await this.endAnswer(outcome)
  }

  private handleFrame(frame: StreamFrame): void {
    if (isLegacyPage && typeof frame.message === 'object') {
      this.acceptQuestion(frame.message.conversationId, frame.message.text)
    }
    if (frame.pendingSteers) this.pendingSteers = frame.pendingSteers
    if (this.runningAnswer) applyFrame(this.runningAnswer, frame)
    this.listener.onAnswerProgress()
  }

  private async endAnswer(
    outcome: StreamOutcome,
    error = 'The connection to the server was lost.',
  ): Promise<void> {
    const parts = this.runningAnswer?.parts ?? []
    if (outcome === 'failed') parts.push({ type: 'error', error })
    if (outcome === 'notFound') await this.loadMessages()
    else this.turns.push({ isUser: false, parts })
    this.runningAnswer = null
    this.listener.onTurnsChanged()

    const steer = this.pendingSteers.shift()
    if (steer) await this.submitQuestion(steer.text, [])
  }
}

async function startGeneration(question: QuestionBody): Promise<ApiResult<StartResponse>> {
  let result = await postWithFetch<StartResponse>('api/agents/chat/custom', question)
  for (const delayMs of START_RETRY_DELAYS_MS) {
    if (result.status !== 0) break
    await new Promise((resolve) => setTimeout(resolve, delayMs))
    result = await postWithFetch<StartResponse>('api/agents/chat/custom', question)
  }
  return result
}
