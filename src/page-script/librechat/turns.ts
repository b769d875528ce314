import { createTaskQueue } from '@/lib/taskQueue'

import { postEvent } from '../bridge'
import { CommandError } from '../commandError'
import { runWithoutKeyboard, withTimeout } from '../dom'

import { observeAnswer, type AnswerObserver } from './answerObserver'
import {
  clickStopButton,
  fillComposer,
  openComposer,
  openNewChat,
  resubmitQuestion,
} from './composer'
import { saveDraft, type Draft } from './draft'
import { hasStagedAttachment } from './elements'
import { isSignedOutKind, type PageState } from './pageState'
import type { Session } from './session'

const SEND_TIMEOUT_MS = 10_000
const RESUBMIT_INTERVAL_MS = 250
const STOP_TIMEOUT_MS = 3000
/** The page resets its composer for about a second after an answer has ended. */
const DRAFT_RELEASE_DELAY_MS = 2000

interface Turn {
  turnId: string
  /** A cancelled turn sends no more events. */
  isCancelled: boolean
  draft?: Draft
  answer?: AnswerObserver
  stopped?: Promise<void>
}

export interface Turns {
  submitQuestion(turnId: string, text: string): Promise<void>
  stopAnswer(turnId: string): Promise<void>
  startNewChat(): Promise<void>
}

export function createTurns(session: Session, pageState: PageState): Turns {
  const enqueueTask = createTaskQueue()
  let currentTurn: Turn | null = null

  pageState.subscribe((kind) => {
    if (isSignedOutKind(kind)) currentTurn?.answer?.fail('signedOut')
  })
  window.addEventListener('pagehide', () => {
    currentTurn?.answer?.fail(session.getStatus() === 'signedOut' ? 'signedOut' : 'pageReloaded')
  })

  /** Cancels the current turn at once, and runs `task` when that turn has left the composer. */
  function replaceTurn(nextTurn: Turn | null, task: () => Promise<void>): Promise<void> {
    const previousTurn = currentTurn
    currentTurn = nextTurn
    if (previousTurn) previousTurn.isCancelled = true
    return enqueueTask(async () => {
      if (previousTurn) await stopTurn(previousTurn)
      previousTurn?.draft?.release()
      pageState.assertSignedIn()
      await runWithoutKeyboard(task)
    })
  }

  async function sendQuestion(turn: Turn, question: string): Promise<void> {
    if (turn.isCancelled) return
    await openComposer()
    if (hasStagedAttachment()) throw new CommandError('attachmentStaged')

    const draft = (turn.draft = saveDraft(question))
    try {
      const form = await fillComposer(question)
      if (turn.isCancelled) return draft.release()
      const answer = (turn.answer = observeTurn(turn, question))
      form.requestSubmit()
      // The page ignores a submit, without any sign, while it loads the conversation's history.
      const resubmitInterval = setInterval(() => {
        if (!turn.isCancelled) resubmitQuestion(question)
      }, RESUBMIT_INTERVAL_MS)
      const isSent = await withTimeout(answer.questionSent, SEND_TIMEOUT_MS)
      clearInterval(resubmitInterval)
      if (isSent) return
      turn.isCancelled = true
      answer.fail('requestError')
      throw new CommandError('controlUnavailable')
    } catch (error) {
      draft.release()
      throw error
    }
  }

  function observeTurn(turn: Turn, question: string): AnswerObserver {
    const answer = observeAnswer({
      question,
      session,
      onEvent(event) {
        turn.draft?.restore()
        if (!turn.isCancelled) postEvent({ ...event, turnId: turn.turnId })
      },
    })
    void answer.ended.then(() => setTimeout(() => turn.draft?.release(), DRAFT_RELEASE_DELAY_MS))
    return answer
  }

  /** If the server has not accepted the question in time, it is still stopped once it has. */
  async function stopTurn(turn: Turn): Promise<void> {
    const { answer } = turn
    if (!answer || answer.hasEnded()) return
    turn.stopped ??= answer.streamOpened.then(() => clickStopButton(answer.hasEnded))
    await withTimeout(answer.ended, STOP_TIMEOUT_MS)
  }

  return {
    submitQuestion(turnId, text) {
      const turn: Turn = { turnId, isCancelled: false }
      // A text area normalizes line breaks, and the page trims what it sends.
      const question = text.replace(/\r\n?/g, '\n').trim()
      return replaceTurn(turn, () => sendQuestion(turn, question))
    },

    async stopAnswer(turnId) {
      const turn = currentTurn
      if (turn?.turnId !== turnId) return
      turn.isCancelled = true
      await enqueueTask(() => stopTurn(turn))
    },

    startNewChat: () => replaceTurn(null, openNewChat),
  }
}
