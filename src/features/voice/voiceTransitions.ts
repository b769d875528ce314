// The steps that the reducer's events share. Each is a pure function.
import { fillPromptVariables, listPromptVariables } from '@/features/prompts/promptVariables'

import { findSpokenMatch, joinTranscripts } from './spokenText'
import { getErrorPhraseKey, type VoiceErrorReason } from './voiceErrors'
import type { ReducerContext, Transition, VoiceEffect } from './voiceEvents'
import { IDLE_VOICE_STATE, type PendingPrompt, type VoiceState } from './voiceState'

export function createTransition(state: VoiceState, ...effects: VoiceEffect[]): Transition {
  return { state, effects }
}

export function prependEffect(effect: VoiceEffect, { state, effects }: Transition): Transition {
  return createTransition(state, effect, ...effects)
}

export function getTranscript({ finalTranscript, interimTranscript }: VoiceState): string {
  return joinTranscripts(finalTranscript, interimTranscript)
}

/** Keeps what belongs to the session, and resets what belongs to a turn. */
export function beginTurn(state: VoiceState, changes: Partial<VoiceState>): VoiceState {
  const { profileId, source, needsNewChat, pendingPrompt, turnId } = state
  const sessionFields = { profileId, source, needsNewChat, pendingPrompt }
  return { ...IDLE_VOICE_STATE, ...sessionFields, turnId: turnId + 1, ...changes }
}

export function endSession({ turnId }: VoiceState): Transition {
  return createTransition({ ...IDLE_VOICE_STATE, turnId: turnId + 1 }, { type: 'closeSession' })
}

export function startListening(state: VoiceState, initialTranscript = ''): Transition {
  return createTransition(
    beginTurn(state, { status: 'listening', finalTranscript: initialTranscript }),
    { type: 'listen', initialTranscript },
  )
}

export function sendQuestion(state: VoiceState, question: string): Transition {
  return createTransition(beginTurn(state, { status: 'sending', question, pendingPrompt: null }), {
    type: 'submitQuestion',
    question,
    startsNewChat: state.needsNewChat,
  })
}

export function queueUtterances(state: VoiceState, utterances: string[]): Transition {
  return createTransition(
    { ...state, utteranceCount: state.utteranceCount + utterances.length },
    { type: 'speak', utterances },
  )
}

/** Asks for the next variable's value, or sends the prompt if all are known. */
export function continuePrompt(
  state: VoiceState,
  prompt: PendingPrompt,
  { phrases, now }: ReducerContext,
): Transition {
  const variables = listPromptVariables(prompt.text)
  const nextVariable = variables[prompt.values.length]
  if (!nextVariable) {
    const values = Object.fromEntries(
      variables.map(({ name }, index) => [name, prompt.values[index] ?? '']),
    )
    const { text, userName } = prompt
    return sendQuestion(state, fillPromptVariables(text, { values, userName, now }))
  }

  const utterances = [phrases.askForValue(nextVariable.name.replaceAll('_', ' '))]
  if (nextVariable.choices.length > 0) utterances.push(phrases.listChoices(nextVariable.choices))
  return queueUtterances(
    beginTurn(state, { status: 'speaking', turnResult: 'completed', pendingPrompt: prompt }),
    utterances,
  )
}

/** Takes the transcript as silence, a stop word, a variable's value or a question. */
export function acceptTranscript(state: VoiceState, context: ReducerContext): Transition {
  const transcript = getTranscript(state)
  const { pendingPrompt } = state
  const variable =
    pendingPrompt && listPromptVariables(pendingPrompt.text)[pendingPrompt.values.length]

  if (transcript === '' || findSpokenMatch(transcript, context.phrases.stopWords)) {
    return endSession(state)
  }
  if (!variable) return sendQuestion(state, transcript)

  const value = findSpokenMatch(transcript, variable.choices) ?? transcript.replace(/[.。]$/, '')
  const values = [...pendingPrompt.values, value]
  return continuePrompt(state, { ...pendingPrompt, values }, context)
}

/** Keeps the question for a retry. The session closes once the error has been spoken. */
export function failSession(
  state: VoiceState,
  errorReason: VoiceErrorReason,
  { phrases }: ReducerContext,
): Transition {
  const question = state.pendingPrompt ? '' : state.question || getTranscript(state)
  const errorState = beginTurn(state, { status: 'error', errorReason, question })
  const phraseKey = getErrorPhraseKey(errorReason, state.source === 'car')
  // Speech during a pause would go into a call, or out of the loudspeaker.
  return phraseKey === null || state.pauseReason !== null
    ? createTransition(errorState, { type: 'closeSession' })
    : queueUtterances(errorState, [phrases[phraseKey]])
}

/** Moves on if everything that was queued has been spoken. */
export function advanceTurn(state: VoiceState, context: ReducerContext): Transition {
  if (state.pauseReason !== null || state.spokenUpTo < state.utteranceCount) {
    return createTransition(state)
  }
  if (state.status === 'error') return createTransition(state, { type: 'closeSession' })
  if (state.turnResult === null) {
    return createTransition(state.status === 'speaking' ? { ...state, status: 'streaming' } : state)
  }
  if (state.turnResult !== 'completed') return failSession(state, state.turnResult, context)

  const listensAgain =
    context.conversationMode || state.source === 'car' || state.pendingPrompt !== null
  return listensAgain ? startListening(state) : endSession(state)
}
