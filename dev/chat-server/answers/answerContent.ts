import { randomUUID } from 'node:crypto'

import type { ContentPart } from '../apiTypes'

type RunStep = {
  id: string
  index: number
  runId: string
  type: 'message_creation' | 'tool_calls'
  stepDetails: object
}

/** Accumulates an answer's parts. Each method returns the stream frames that describe its change. */
export class AnswerContent {
  readonly parts: ContentPart[] = []
  readonly runSteps: RunStep[] = []
  private openStep: RunStep | null = null

  constructor(readonly messageId: string) {}

  getText(): string {
    return this.parts.map((part) => (part.type === 'text' ? part.text : '')).join('')
  }

  appendText(text: string): object[] {
    const frames = this.continuePart({ type: 'text', text: '' })
    const part = this.parts.at(-1)
    if (part?.type === 'text') part.text += text
    return [...frames, this.createDeltaFrame('on_message_delta', { type: 'text', text })]
  }

  appendReasoning(think: string): object[] {
    const frames = this.continuePart({ type: 'think', think: '' })
    const part = this.parts.at(-1)
    if (part?.type === 'think') part.think += think
    return [...frames, this.createDeltaFrame('on_reasoning_delta', { type: 'think', think })]
  }

  appendToolCall(toolCall: { id: string; name: string }): object[] {
    return this.openPart({ type: 'tool_call', tool_call: toolCall }, 'tool_calls', {
      tool_calls: [{ ...toolCall, args: {}, type: 'tool_call' }],
    })
  }

  appendError(error: string): object[] {
    this.parts.push({ type: 'error', error })
    return this.closePart('failed')
  }

  closePart(status: 'completed' | 'failed'): object[] {
    if (!this.openStep) return []
    const { id, index, type, runId } = this.openStep
    this.openStep = null
    return [{ event: 'on_run_step_closed', data: { id, index, type, runId, status } }]
  }

  private continuePart(emptyPart: ContentPart): object[] {
    if (this.parts.at(-1)?.type === emptyPart.type) return []
    return this.openPart(emptyPart, 'message_creation', {
      message_creation: { message_id: this.messageId, content_type: emptyPart.type },
    })
  }

  private openPart(part: ContentPart, type: RunStep['type'], details: object): object[] {
    const closingFrames = this.closePart('completed')
    this.openStep = {
      id: `step_${randomUUID()}`,
      index: this.parts.length,
      runId: this.messageId,
      type,
      stepDetails: { type, ...details },
    }
    this.parts.push(part)
    this.runSteps.push(this.openStep)
    return [...closingFrames, { event: 'on_run_step', data: this.openStep }]
  }

  private createDeltaFrame(event: string, delta: ContentPart): object {
    return { event, data: { id: this.openStep?.id, delta: { content: [delta] } } }
  }
}
