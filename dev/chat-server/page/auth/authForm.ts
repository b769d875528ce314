import { createControlledInput } from '../controlledInput'
import { createElement, setChildren, type Child } from '../dom'
import { createIcon } from '../icons'

export type Field = { element: HTMLElement; getValue(): string; validate(): boolean }

export type AuthForm = {
  element: HTMLFormElement
  submitButton: HTMLButtonElement
  showError(message: string): void
}

type AuthFormOptions = {
  ariaLabel?: string
  fields: Field[]
  submitLabel: string
  submitTestId?: string
  onSubmit: () => Promise<void>
}

export function createAuthLayout(title: string, ...children: Child[]): HTMLElement {
  const logo = createElement('div', { class: 'logo' }, createIcon('chat'))
  return createElement('main', { class: 'auth' }, logo, createElement('h1', {}, title), ...children)
}

export function createField(label: string, attributes: Record<string, string>): Field {
  const input = createElement('input', { type: 'text', name: attributes.id, ...attributes })
  const errorSlot = createElement('div')
  const { getValue } = createControlledInput(input, () => errorSlot.replaceChildren())
  const labelElement = createElement('label', {}, label, input)

  return {
    element: createElement('div', { class: 'field' }, labelElement, errorSlot),
    getValue,
    validate() {
      const isEmpty = getValue() === ''
      const error = createElement('span', { role: 'alert' }, `${label} is required`)
      setChildren(errorSlot, isEmpty && error)
      return !isEmpty
    },
  }
}

export function createTotpField(): Field {
  return createField('Code', {
    'data-input-otp': 'true',
    autocomplete: 'one-time-code',
    inputmode: 'numeric',
    maxlength: '6',
  })
}

export function createAuthForm(options: AuthFormOptions): AuthForm {
  const { ariaLabel, fields, submitLabel, submitTestId, onSubmit } = options
  const errorSlot = createElement('div', { class: 'form-error' })
  const submitButton = createElement(
    'button',
    { type: 'submit', class: 'button primary', 'data-testid': submitTestId },
    submitLabel,
  )
  const element = createElement(
    'form',
    { 'aria-label': ariaLabel, novalidate: '' },
    errorSlot,
    ...fields.map((field) => field.element),
    submitButton,
  )

  element.addEventListener('submit', (event) => {
    event.preventDefault()
    const invalidFields = fields.filter((field) => !field.validate())
    if (invalidFields.length === 0) void onSubmit()
  })

  return {
    element,
    submitButton,
    showError: (message) =>
      setChildren(errorSlot, createElement('div', { role: 'alert' }, message)),
  }
}
