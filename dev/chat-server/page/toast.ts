import { createElement } from './dom'

const TOAST_DURATION_MS = 3000

export function showToast(message: string): void {
  const toast = createElement('div', { class: 'toast-root', role: 'status' }, message)
  document.body.append(toast)
  setTimeout(() => toast.remove(), TOAST_DURATION_MS)
}
