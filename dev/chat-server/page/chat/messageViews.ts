import type { ContentPart } from '../../apiTypes'
import { createButton, createElement } from '../dom'
import { createIcon } from '../icons'
import { isLegacyPage } from '../pageOptions'

import type { Turn } from './conversation'
import { renderMarkdown } from './markdown'
import type { RunningAnswer } from './streamFrames'

export function renderTurn({ isUser, parts }: Turn): HTMLElement {
  const content = isUser
    ? parts.map((part) => part.type === 'text' && part.text)
    : parts.map(renderPart)
  const turn = createElement('div', { class: isUser ? 'user-turn' : 'agent-turn' }, ...content)
  return createElement('div', { class: 'message-render' }, turn)
}

export function renderRunningAnswer(answer: RunningAnswer, onApprove: () => void): HTMLElement {
  const turn = createElement(
    'div',
    { class: `agent-turn ${isLegacyPage ? 'result-streaming' : 'submitting'}` },
    ...answer.parts.map(renderPart),
    answer.parts.length === 0 && createElement('div', { class: 'result-thinking' }),
    answer.needsApproval && renderApprovalPanel(onApprove),
  )
  return createElement('div', { class: 'message-render' }, turn)
}

function renderPart(part: ContentPart): HTMLElement {
  switch (part.type) {
    case 'text':
      return renderMarkdown(part.text)
    case 'think':
      return createElement(
        'details',
        { class: 'group/thinking-container' },
        createElement('summary', {}, 'Thoughts'),
        part.think,
      )
    case 'tool_call':
      return createElement('div', { 'data-testid': 'tool-call' }, `Tool: ${part.tool_call.name}`)
    case 'error':
      return createElement('div', { role: 'alert' }, part.error)
  }
}

function renderApprovalPanel(onApprove: () => void): HTMLElement {
  return createElement(
    'div',
    { id: 'pending-tool-approval-panel', 'data-testid': 'tool-approval' },
    'This tool needs your approval.',
    createButton({ class: 'button primary' }, onApprove, createIcon('check'), 'Approve'),
  )
}
