import { createControlledInput } from '../controlledInput'
import { createButton, createElement, setChildren } from '../dom'
import { createIcon } from '../icons'
import { isLegacyPage } from '../pageOptions'

import { createAttachments } from './attachments'
import type { Conversation } from './conversation'
import { readDraft, writeDraft } from './drafts'

export type Composer = {
  element: HTMLFormElement
  renderButtons(): void
  handleQuestionAccepted(text: string): void
}

export function createComposer(conversation: Conversation): Composer {
  const textarea = createElement('textarea', {
    id: 'prompt-textarea',
    'data-testid': 'text-input',
    'aria-label': 'Message input',
    placeholder: 'Message',
    rows: '1',
  })
  const input = createControlledInput(textarea, (text) => {
    writeDraft(conversation.conversationId, text)
    renderButtons()
  })
  const attachments = createAttachments()
  const buttonSlot = createElement('div', { class: 'composer-send' })
  const element = createElement(
    'form',
    { class: 'composer' },
    attachments.traySlot,
    textarea,
    createElement(
      'div',
      { class: 'composer-bar' },
      attachments.attachButton,
      attachments.fileInput,
      buttonSlot,
    ),
  )
  let submittedText: string | null = null

  function renderButtons(): void {
    const hasText = input.getValue().trim() !== ''
    if (!conversation.runningAnswer) {
      return setChildren(buttonSlot, createSendButton('send-button', hasText))
    }
    const canSteer = hasText && !isLegacyPage
    const stopButton = createButton(
      {
        class: 'send-button',
        'aria-label': 'Stop generating',
        'data-testid': isLegacyPage ? undefined : 'stop-generation-button',
      },
      () => void conversation.stopAnswer(),
      createIcon('stop'),
    )
    stopButton.hidden = canSteer
    setChildren(
      buttonSlot,
      stopButton,
      canSteer && createSendButton('during-run-send-button', true),
    )
  }

  function clearText(): void {
    input.setValue('')
    writeDraft(conversation.conversationId, '')
    renderButtons()
  }

  element.addEventListener('submit', (event) => {
    event.preventDefault()
    const text = input.getValue().trim()
    if (text === '' || (isLegacyPage && conversation.runningAnswer)) return
    submittedText = conversation.runningAnswer ? null : text
    clearText()
    void conversation.submitQuestion(text, attachments.takeFiles())
  })

  textarea.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || event.shiftKey) return
    event.preventDefault()
    element.requestSubmit()
  })

  input.setValue(readDraft(conversation.conversationId))
  renderButtons()

  return {
    element,
    renderButtons,
    // As in LibreChat, a draft that a script writes back before the `created` frame is lost.
    handleQuestionAccepted(text) {
      if (text === submittedText && !isLegacyPage) clearText()
      submittedText = null
    },
  }
}

function createSendButton(testId: string, isEnabled: boolean): HTMLButtonElement {
  const button = createElement(
    'button',
    { type: 'submit', class: 'send-button', 'data-testid': testId, 'aria-label': 'Send message' },
    createIcon('send'),
  )
  button.disabled = !isEnabled
  return button
}
