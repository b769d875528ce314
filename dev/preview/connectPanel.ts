import type { FakeServices } from '../fakes/fakeServices'
import { testLogins } from '../testLogins'

const REFRESH_INTERVAL_MS = 200

/** Binds the controls of `public/preview/index.html` to the fakes. */
export function connectPanel(panel: Document, services: FakeServices): void {
  const { recognizer, systemVoice, speechProvider, system } = services

  function getElement<Element extends HTMLElement>(id: string): Element {
    const element = panel.querySelector<Element>(`#${id}`)
    if (!element) throw new Error(`the panel has no element with id ${id}`)
    return element
  }

  function bindSelect<Value extends string>(id: string, applyValue: (value: Value) => void): void {
    const select = getElement<HTMLSelectElement>(id)
    select.onchange = () => applyValue(select.value as Value)
    applyValue(select.value as Value)
  }

  function showLines(id: string, lines: string[]): void {
    const element = getElement(id)
    const text = lines.join('\n')
    if (element.textContent === text) return
    element.textContent = text
    element.scrollTop = element.scrollHeight
  }

  getElement('utterance-form').onsubmit = (event) => {
    event.preventDefault()
    recognizer.emitTranscript(getElement<HTMLInputElement>('utterance').value)
  }

  bindSelect<typeof recognizer.permission>('microphone', (permission) => {
    // The user changes a permission in the system settings, then returns to the app.
    system.setForeground(false)
    recognizer.permission = permission
    system.setForeground(true)
  })
  bindSelect<typeof speechProvider.mode>('speech-provider', (mode) => (speechProvider.mode = mode))
  bindSelect<typeof services.billing.mode>('billing', (mode) => (services.billing.mode = mode))
  bindSelect<typeof services.biometrics.result>('biometrics', (result) => {
    services.biometrics.result = result
  })
  bindSelect('storage', (mode) => {
    services.storage.failsWrites = mode === 'fail'
    services.secretStorage.failsWrites = mode === 'fail'
  })

  showLines(
    'logins',
    testLogins.flatMap(({ email, password, totpSecret }) => [
      `${email}  ${password}`,
      ...(totpSecret ? [`  TOTP ${totpSecret}`] : []),
    ]),
  )
  setInterval(() => {
    getElement<HTMLButtonElement>('say').disabled = !recognizer.isListening
    if (recognizer.isListening)
      recognizer.emitEvent({ type: 'level', level: 0.5 + Math.random() / 2 })
    showLines('spoken', systemVoice.spokenTexts)
    showLines('opened', system.openedUrls)
  }, REFRESH_INTERVAL_MS)
}
