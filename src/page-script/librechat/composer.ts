import { CommandError } from '../commandError'
import { setFieldValue, waitForDom } from '../dom'

import {
  findComposer,
  findNewChatButton,
  findStopButton,
  hasMessages,
  isSendEnabled,
} from './elements'
import { CONVERSATION_PAGES, getRoute, NEW_CHAT_PAGE, resolveRoute } from './routes'

const BUTTON_TIMEOUT_MS = 2000
const NAVIGATION_TIMEOUT_MS = 3000
const CONTROL_TIMEOUT_MS = 6000

/** Waits for a conversation that is loading. On any other route, opens a new chat. */
export async function openComposer(): Promise<void> {
  if (findComposer()) return
  if (!CONVERSATION_PAGES.test(getRoute())) return openNewChat()
  if (!(await waitForDom(findComposer, CONTROL_TIMEOUT_MS))) {
    throw new CommandError('controlUnavailable')
  }
}

export async function openNewChat(): Promise<void> {
  const isNewChat = (): boolean => getRoute() === NEW_CHAT_PAGE && findComposer() !== null
  const isEmptyNewChat = (): boolean => isNewChat() && !hasMessages()
  if (isEmptyNewChat()) return

  // The header gains its button only when the first answer of a conversation has ended.
  if (!findNewChatButton()) findStopButton()?.click()
  const button = await waitForDom(findNewChatButton, hasMessages() ? BUTTON_TIMEOUT_MS : 0)
  button?.click()
  if (button && (await waitForDom(isEmptyNewChat, NAVIGATION_TIMEOUT_MS))) return

  // The router also starts a new conversation, but may leave the old messages on screen.
  history.pushState(null, '', resolveRoute(NEW_CHAT_PAGE))
  window.dispatchEvent(new PopStateEvent('popstate'))
  if (!(await waitForDom(isNewChat, CONTROL_TIMEOUT_MS))) {
    throw new CommandError('controlUnavailable')
  }
}

/**
 * Resolves with the composer's form once it holds `question` and would send it as a new turn.
 * A running answer is stopped first, because the page would queue the question behind it.
 */
export async function fillComposer(question: string): Promise<HTMLFormElement> {
  let hasClickedStop = false
  const form = await waitForDom(() => {
    const composer = findComposer()
    if (!composer) return null
    // The page may reset the text as an answer ends.
    if (composer.value !== question) setFieldValue(composer, question)

    const stopButton = findStopButton()
    if (stopButton && !hasClickedStop) {
      hasClickedStop = true
      stopButton.click()
    }
    return isSendEnabled() && composer.form
  }, CONTROL_TIMEOUT_MS)
  if (!form) throw new CommandError('controlUnavailable')
  return form
}

/** The page empties the composer when it takes a question, so this never sends one twice. */
export function resubmitQuestion(question: string): void {
  const composer = findComposer()
  if (composer?.value === question && isSendEnabled()) composer.form?.requestSubmit()
}

/** The page enables its stop button a render after the stream has opened. */
export async function clickStopButton(hasAnswerEnded: () => boolean): Promise<void> {
  await waitForDom(() => hasAnswerEnded() || findStopButton(), CONTROL_TIMEOUT_MS)
  if (!hasAnswerEnded()) findStopButton()?.click()
}
