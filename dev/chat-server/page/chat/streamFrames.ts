import type { ContentPart, Message, PendingSteer } from '../../apiTypes'

/** The fields of a stream frame that the page reads. */
export type StreamFrame = {
  created?: true
  /** The question in a `created` frame; `true` in a legacy frame with cumulative `text`. */
  message?: Message | true
  text?: string
  event?: string
  data?: {
    delta?: { content?: ContentPart[] }
    stepDetails?: { tool_calls?: { id: string; name: string }[] }
  }
  resumeState?: { aggregatedContent: (ContentPart | null)[]; pendingAction?: object }
  pendingEvents?: StreamFrame[]
  final?: true
  responseMessage?: Message
  pendingSteers?: PendingSteer[]
  error?: string
}

export type RunningAnswer = { parts: ContentPart[]; needsApproval: boolean }

export function isTerminalFrame(frame: StreamFrame): boolean {
  return frame.final === true || frame.error !== undefined
}

export function getMessageParts(message: Message): ContentPart[] {
  return message.content?.filter(Boolean) ?? [{ type: 'text', text: message.text }]
}

export function applyFrame(answer: RunningAnswer, frame: StreamFrame): void {
  if (frame.responseMessage) {
    answer.parts = getMessageParts(frame.responseMessage)
  } else if (frame.error !== undefined) {
    answer.parts.push({ type: 'error', error: frame.error })
  } else if (frame.resumeState) {
    answer.parts = frame.resumeState.aggregatedContent.filter((part) => part !== null)
    answer.needsApproval = frame.resumeState.pendingAction !== undefined
    frame.pendingEvents?.forEach((pendingFrame) => applyFrame(answer, pendingFrame))
  } else if (frame.message === true) {
    answer.parts = [{ type: 'text', text: frame.text ?? '' }]
  } else if (frame.event === 'on_pending_action' || frame.event === 'on_tool_calls_dispatched') {
    answer.needsApproval = frame.event === 'on_pending_action'
  } else {
    for (const toolCall of frame.data?.stepDetails?.tool_calls ?? []) {
      answer.parts.push({ type: 'tool_call', tool_call: toolCall })
    }
    for (const delta of frame.data?.delta?.content ?? []) appendDelta(answer.parts, delta)
  }
}

function appendDelta(parts: ContentPart[], delta: ContentPart): void {
  const lastPart = parts.at(-1)
  if (lastPart?.type === 'text' && delta.type === 'text') lastPart.text += delta.text
  else if (lastPart?.type === 'think' && delta.type === 'think') lastPart.think += delta.think
  else parts.push(delta)
}
