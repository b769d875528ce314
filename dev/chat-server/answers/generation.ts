import { randomUUID } from 'node:crypto'
import type { ServerResponse } from 'node:http'
import { performance } from 'node:perf_hooks'

import type { Message, PendingSteer } from '../apiTypes'
import type { ServerContext } from '../serverContext'

import { AnswerContent } from './answerContent'
import type { AnswerSource } from './answerSources'
import { EventStream } from './eventStream'

/** One running answer. It starts with its first stream and outlives a dropped connection. */
export class Generation {
  readonly createdAt = Date.now()
  isFinished = false
  private readonly content = new AnswerContent(randomUUID())
  private readonly pendingSteers: PendingSteer[] = []
  private pendingApproval: { action: object; resolve: () => void } | null = null
  private stream: EventStream | null = null

  constructor(
    private readonly context: ServerContext,
    readonly question: Message,
    private readonly source: AnswerSource,
    private readonly onFinished: (answer: Message) => void,
  ) {}

  attachStream(response: ServerResponse): void {
    const isResume = this.stream !== null
    this.stream?.reset()
    this.stream = new EventStream(response, this.context.settings.keepaliveIntervalMs)

    if (this.source.type === 'raw') {
      this.replayConnection(this.stream, this.source.connections)
    } else if (isResume) {
      this.stream.writeFrame(this.createSyncFrame())
    } else {
      const streamId = this.question.conversationId
      this.stream.writeFrame({ created: true, message: this.question, streamId })
      this.source.start(this)
    }
  }

  sendText(text: string): void {
    if (this.isFinished) return
    this.writeEventFrames(this.content.appendText(text))
    if (this.isLegacy()) {
      const { messageId } = this.content
      this.stream?.writeFrame({ message: true, messageId, text: this.content.getText() })
    }
    this.context.onTokenWritten?.({ text, timestampMs: performance.timeOrigin + performance.now() })
  }

  sendReasoning(text: string): void {
    if (!this.isFinished) this.writeEventFrames(this.content.appendReasoning(text))
  }

  requestToolApproval(name: string): Promise<void> {
    const toolCallId = `call_${randomUUID()}`
    const action = {
      actionId: randomUUID(),
      conversationId: this.question.conversationId,
      responseMessageId: this.content.messageId,
      payload: {
        type: 'tool_approval',
        action_requests: [{ tool_call_id: toolCallId, name, arguments: {} }],
      },
    }
    this.writeEventFrames([
      ...this.content.appendToolCall({ id: toolCallId, name }),
      { event: 'on_pending_action', data: action },
    ])
    return new Promise((resolve) => {
      this.pendingApproval = { action, resolve }
    })
  }

  approveTool(): void {
    if (!this.pendingApproval) return
    this.writeEventFrames([
      { event: 'on_tool_calls_dispatched', data: { runId: this.content.messageId } },
      ...this.content.closePart('completed'),
    ])
    this.pendingApproval.resolve()
    this.pendingApproval = null
  }

  /** Returns the steer's id. The page sends the text as a new turn after `final`. */
  queueSteer(text: string): string {
    const steerId = randomUUID()
    this.pendingSteers.push({ steerId, text })
    return steerId
  }

  dropConnection(): void {
    this.stream?.reset()
  }

  finish(): void {
    this.writeEventFrames(this.content.closePart('completed'))
    this.sendFinalFrame({ aborted: false })
  }

  failWithModelError(message: string): void {
    if (this.isFinished) return
    this.writeEventFrames(this.content.appendError(message))
    this.sendFinalFrame({ aborted: false })
  }

  abort(): void {
    this.sendFinalFrame({ aborted: true })
  }

  private isLegacy(): boolean {
    return this.context.streamProtocol === 'legacy'
  }

  private writeEventFrames(frames: object[]): void {
    if (this.isLegacy()) return
    for (const frame of frames) this.stream?.writeFrame(frame)
  }

  private createSyncFrame(): object {
    const resumeState = {
      runSteps: this.content.runSteps,
      aggregatedContent: this.content.parts,
      userMessage: this.question,
      responseMessageId: this.content.messageId,
      conversationId: this.question.conversationId,
      pendingAction: this.pendingApproval?.action,
    }
    return { sync: true, resumeState, pendingEvents: [] }
  }

  private createAnswerMessage(): Message {
    const { parts, messageId } = this.content
    const hasPlainText = this.isLegacy() && parts.at(-1)?.type !== 'error'
    return {
      messageId,
      parentMessageId: this.question.messageId,
      conversationId: this.question.conversationId,
      sender: 'Assistant',
      isCreatedByUser: false,
      ...(hasPlainText ? { text: this.content.getText() } : { text: '', content: parts }),
    }
  }

  private sendFinalFrame({ aborted }: { aborted: boolean }): void {
    if (this.isFinished) return
    const responseMessage = { ...this.createAnswerMessage(), unfinished: aborted }
    this.stream?.writeFrame({
      final: true,
      conversation: { conversationId: this.question.conversationId },
      requestMessage: this.question,
      responseMessage,
      ...(aborted && { aborted }),
      ...(this.pendingSteers.length > 0 && { pendingSteers: this.pendingSteers }),
    })
    this.end(responseMessage)
  }

  private replayConnection(stream: EventStream, connections: string[]): void {
    stream.writeRaw(connections.shift() ?? '')
    if (connections.length > 0) stream.reset()
    else this.end(this.createAnswerMessage())
  }

  private end(answer: Message): void {
    this.isFinished = true
    this.stream?.end()
    this.onFinished(answer)
  }
}
