import type { ConversationSummary } from '../../apiTypes'
import { requestWithXhr, setAccessToken } from '../api'
import { createButton, createElement } from '../dom'
import { createIcon, type IconName } from '../icons'
import { buildLoginPath, createRouteLink, pushRoute, replaceRoute } from '../navigation'
import { isLegacyPage } from '../pageOptions'
import { showToast } from '../toast'

import { authorizeMcpServer, connectAccount } from './authorizations'
import type { Conversation } from './conversation'
import { exportConversation } from './downloads'

export type Header = { element: HTMLElement; renderButtons(): void }

export function createHeader(conversation: Conversation, signal: AbortSignal): Header {
  const newChatButton = createIconButton('newChat', 'New chat', startNewChat)
  newChatButton.dataset.testid = isLegacyPage ? 'nav-new-chat-button' : 'header-new-chat-button'
  const menuButton = createIconButton('more', 'More options', () => {
    openOverlay(element, createMenu(conversation, signal))
  })
  const element = createElement(
    'header',
    {},
    createIconButton('sidebar', 'Open sidebar', () => void openSidebar(element)),
    createElement('div', { class: 'model-name' }, 'Home Chat'),
    menuButton,
  )

  // LibreChat's header has no new-chat button while the path is `c/new`.
  function renderButtons(): void {
    const hasButton = conversation.conversationId !== null || isLegacyPage
    if (hasButton && !newChatButton.parentElement) menuButton.before(newChatButton)
  }

  renderButtons()
  return { element, renderButtons }
}

function createIconButton(icon: IconName, label: string, onClick: () => void): HTMLButtonElement {
  return createButton({ class: 'icon-button', 'aria-label': label }, onClick, createIcon(icon))
}

function createMenu(conversation: Conversation, signal: AbortSignal): HTMLElement {
  const actions = {
    'Export conversation': () => exportConversation(conversation.turns),
    'Authorize calendar': () => void authorizeMcpServer(signal),
    'Connect account': () => void connectAccount(signal),
    'Log out': () => void logOut(),
  }
  const items = Object.entries(actions).map(([label, onClick]) =>
    createButton({ role: 'menuitem' }, onClick, label),
  )
  return createElement('div', { role: 'menu' }, ...items)
}

async function openSidebar(header: HTMLElement): Promise<void> {
  const result = await requestWithXhr<{ conversations: ConversationSummary[] }>('GET', 'api/convos')
  if (!result.body) return showToast(result.errorMessage)
  const links = result.body.conversations.map(({ conversationId, title }) =>
    createRouteLink(`c/${conversationId}`, title),
  )
  const heading = createElement('h2', {}, links.length > 0 ? 'Chats' : 'No chats yet')
  openOverlay(header, createElement('nav', { class: 'sidebar' }, heading, ...links))
}

/** Any click closes the overlay, on its content too. */
function openOverlay(header: HTMLElement, content: HTMLElement): void {
  const overlay = createElement('div', { class: 'overlay' }, content)
  overlay.addEventListener('click', () => overlay.remove())
  header.after(overlay)
}

function startNewChat(): void {
  pushRoute('c/new')
  document.getElementById('prompt-textarea')?.focus()
}

async function logOut(): Promise<void> {
  await requestWithXhr('POST', 'api/auth/logout')
  setAccessToken(null)
  replaceRoute(buildLoginPath())
}
