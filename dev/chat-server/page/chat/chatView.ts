import { requestWithXhr } from '../api'
import { createElement, setChildren } from '../dom'
import { createIcon } from '../icons'
import { isLegacyPage } from '../pageOptions'

import { createComposer } from './composer'
import { Conversation } from './conversation'
import { createHeader } from './header'
import { renderRunningAnswer, renderTurn } from './messageViews'
import { showPendingTerms } from './termsDialog'

export function createChatView(conversationId: string | null, signal: AbortSignal): HTMLElement {
  const conversation = new Conversation(conversationId, {
    onTurnsChanged: renderTurns,
    onAnswerProgress: isLegacyPage ? renderAnswer : scheduleAnswerRender,
    onQuestionAccepted(text) {
      header.renderButtons()
      composer.handleQuestionAccepted(text)
    },
  })
  const header = createHeader(conversation, signal)
  const composer = createComposer(conversation)
  const turnList = createElement('div', {}, conversationId === null && createGreeting())
  const answerSlot = createElement('div')
  const scrollArea = createElement('main', { class: 'messages' }, turnList, answerSlot)
  const view = createElement('div', { class: 'chat' }, header.element, scrollArea, composer.element)
  let isRenderScheduled = false

  function renderTurns(): void {
    setChildren(turnList, ...conversation.turns.map(renderTurn))
    composer.renderButtons()
    renderAnswer()
  }

  function renderAnswer(): void {
    const answer = conversation.runningAnswer
    const approveTool = (): void => void conversation.approveTool()
    setChildren(answerSlot, answer && renderRunningAnswer(answer, approveTool))
    scrollArea.scrollTop = scrollArea.scrollHeight
  }

  // A hidden page gets no animation frames, so like LibreChat it shows no text until the end.
  function scheduleAnswerRender(): void {
    if (isRenderScheduled) return
    isRenderScheduled = true
    requestAnimationFrame(() => {
      isRenderScheduled = false
      if (conversation.runningAnswer) renderAnswer()
    })
  }

  signal.addEventListener('abort', () => conversation.close())
  void conversation.load()
  void showPendingTerms(view)
  return view
}

function createGreeting(): HTMLElement {
  const heading = createElement('h1', {}, 'How can I help?')
  void requestWithXhr<{ name: string }>('GET', 'api/user').then(({ body: user }) => {
    if (user) heading.textContent = `How can I help, ${user.name.split(' ')[0]}?`
  })
  const logo = createElement('div', { class: 'logo' }, createIcon('chat'))
  return createElement('div', { class: 'greeting' }, logo, heading)
}
