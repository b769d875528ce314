import { createElement } from '../dom'

import type { Turn } from './conversation'

const REVOKE_DELAY_MS = 1000

/** As LibreChat's code blocks do: `click()` on an attached anchor, revoked after one second. */
export function downloadCode(code: string, fileName: string): void {
  const url = URL.createObjectURL(new Blob([code], { type: 'text/plain' }))
  const anchor = createElement('a', { href: url, download: fileName })
  document.body.append(anchor)
  anchor.click()
  anchor.remove()
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS)
}

/** As LibreChat's export does: no `click()`, but an event that cannot bubble or be canceled. */
export function exportConversation(turns: Turn[]): void {
  const sections = turns.map(({ isUser, parts }) => {
    const text = parts.map((part) => (part.type === 'text' ? part.text : '')).join('')
    return `**${isUser ? 'User' : 'Assistant'}**\n\n${text}\n`
  })
  const url = URL.createObjectURL(new Blob([sections.join('\n')], { type: 'text/markdown' }))
  const anchor = createElement('a', { href: url, download: 'conversation.md' })
  document.body.append(anchor)
  anchor.dispatchEvent(new MouseEvent('click', { bubbles: false, cancelable: false }))
  anchor.remove()
}
