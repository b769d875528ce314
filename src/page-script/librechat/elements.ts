import { getRoute, LOGIN_PAGE, TOTP_PAGE } from './routes'

/** A form that may be filled: its fields in the order of their values, and its submit button. */
export interface FillableForm {
  fields: HTMLInputElement[]
  button: HTMLButtonElement
}

/** Registration and password reset have the same field ids, under other routes and labels. */
export function findLoginForm(): FillableForm | null {
  if (getRoute() !== LOGIN_PAGE) return null
  const form = document.querySelector<HTMLFormElement>('form[aria-label="Login form"]')
  return toFillableForm(form, ['#email', '#password'])
}

/** The backup code form shares the route and the button, and enrollment shares the field. */
export function findTotpForm(): FillableForm | null {
  if (getRoute() !== TOTP_PAGE) return null
  const selector = 'input[data-input-otp]'
  return toFillableForm(document.querySelector(selector)?.closest('form'), [selector])
}

function toFillableForm(
  form: HTMLFormElement | null | undefined,
  fieldSelectors: string[],
): FillableForm | null {
  const button = form?.querySelector<HTMLButtonElement>('[data-testid="login-button"]')
  const fields = fieldSelectors.flatMap(
    (selector) => form?.querySelector<HTMLInputElement>(selector) ?? [],
  )
  return button && fields.length === fieldSelectors.length ? { fields, button } : null
}

export function hasBackupCodeField(): boolean {
  return document.querySelector('input[autocomplete="one-time-code"]') !== null
}

export function hasSsoLink(): boolean {
  return document.querySelector('a[href*="/oauth/"]') !== null
}

/** Takes constant time, so it may run on every mutation. Other web chats use the same id. */
export function findComposer(): HTMLTextAreaElement | null {
  const element = document.getElementById('prompt-textarea')
  const isComposer =
    element instanceof HTMLTextAreaElement && element.dataset.testid === 'text-input'
  return isComposer ? element : null
}

function findInComposerForm(selector: string): Element | null {
  return findComposer()?.form?.querySelector(selector) ?? null
}

/** The send button is enabled only with text in the composer and no answer running. */
export function isSendEnabled(): boolean {
  return findInComposerForm('[data-testid="send-button"]:enabled') !== null
}

/** Before v0.8.7 the button has no test id and a translated label, but the same square icon. */
export function findStopButton(): HTMLButtonElement | null {
  const selector =
    '[data-testid="stop-generation-button"], [aria-label="Stop generating"], rect[x="7"][width="10"]'
  return findInComposerForm(selector)?.closest<HTMLButtonElement>('button:enabled') ?? null
}

/** Older versions have no tray; there, a file is recognized by its remove button. */
export function hasStagedAttachment(): boolean {
  const selector = '[data-testid="composer-tray"], button.top-1.translate-x-1\\/2.rounded-full'
  return findInComposerForm(selector) !== null
}

export function findNewChatButton(): HTMLElement | null {
  const testIds = ['header-new-chat-button', 'new-chat-button', 'nav-new-chat-button']
  return document.querySelector(testIds.map((testId) => `[data-testid="${testId}"]`).join())
}

export function hasMessages(): boolean {
  return document.querySelector('.message-render') !== null
}
