// Imported, because a test's fake timers replace the globals.
import { setTimeout as delay } from 'node:timers/promises'

import type { ChatServerSettings, ManualAnswer, TimedAnswer } from '../types'

import type { Generation } from './generation'

export type AnswerSource =
  | { type: 'generated'; start: (generation: Generation) => void }
  | { type: 'raw'; connections: string[] }

export function createTimedSource(answer: TimedAnswer, settings: ChatServerSettings): AnswerSource {
  async function streamAnswer(generation: Generation): Promise<void> {
    const intervalMs = answer.tokenIntervalMs ?? settings.tokenIntervalMs

    async function streamTokens(text: string, sendToken: (token: string) => void): Promise<void> {
      for (const token of splitIntoTokens(text)) {
        if (intervalMs > 0) await delay(intervalMs, undefined, { ref: false })
        if (generation.isFinished) return
        sendToken(token)
      }
    }

    await streamTokens(answer.reasoning ?? '', (token) => generation.sendReasoning(token))
    await streamTokens(answer.text, (token) => generation.sendText(token))
    generation.finish()
  }

  return { type: 'generated', start: (generation) => void streamAnswer(generation) }
}

export function createManualSource(): { source: AnswerSource; answer: ManualAnswer } {
  let start: (generation: Generation) => void
  const started = new Promise<Generation>((resolve) => {
    start = resolve
  })

  // Promise callbacks run in registration order, which keeps the calls in order.
  const answer: ManualAnswer = {
    waitForQuestion: () => started.then((generation) => generation.question.text),
    sendText: (text) => void started.then((generation) => generation.sendText(text)),
    sendReasoning: (text) => void started.then((generation) => generation.sendReasoning(text)),
    requestToolApproval: (name) =>
      started.then((generation) => generation.requestToolApproval(name)),
    dropConnection: () => void started.then((generation) => generation.dropConnection()),
    finish: () => void started.then((generation) => generation.finish()),
    failWithModelError: (message) =>
      void started.then((generation) => generation.failWithModelError(message)),
  }
  return { source: { type: 'generated', start: (generation) => start(generation) }, answer }
}

/** Like a model's tokens: leading whitespace included, long words cut in the middle. */
export function splitIntoTokens(text: string): string[] {
  return text.match(/\s*\S{1,6}|\s+/gu) ?? []
}
