import { requestWithXhr } from '../api'
import { createButton, createElement } from '../dom'

/** Covers `chatView` unless the terms are accepted. The composer stays in the document. */
export async function showPendingTerms(chatView: HTMLElement): Promise<void> {
  const { body } = await requestWithXhr<{ termsAccepted: boolean }>('GET', 'api/user/terms')
  if (!body || body.termsAccepted) return

  async function acceptTerms(): Promise<void> {
    const result = await requestWithXhr('POST', 'api/user/terms/accept')
    if (result.body) overlay.remove()
  }

  const dialog = createElement(
    'div',
    { role: 'dialog', 'aria-label': 'Terms of service' },
    createElement('h2', {}, 'Terms of service'),
    createElement('p', {}, 'Answers can be wrong. Check anything important before you act on it.'),
    createButton({ class: 'button primary' }, () => void acceptTerms(), 'I accept'),
  )
  const overlay = createElement('div', { class: 'overlay' }, dialog)
  chatView.append(overlay)
}
