import type {
  AnswerResult,
  ReducerContext,
  SessionEvent,
  Transition,
  TurnEvent,
  VoiceEvent,
} from './voiceEvents'
import { getMainAction, type PauseReason, type StartRequest, type VoiceState } from './voiceState'
import {
  acceptTranscript,
  advanceTurn,
  beginTurn,
  continuePrompt,
  createTransition,
  endSession,
  failSession,
  getTranscript,
  prependEffect,
  queueUtterances,
  sendQuestion,
  startListening,
} from './voiceTransitions'

export function reduceVoiceState(
  state: VoiceState,
  event: VoiceEvent,
  context: ReducerContext,
): Transition {
  if ('turnId' in event) {
    return event.turnId === state.turnId
      ? reduceTurnEvent(state, event, context)
      : createTransition(state)
  }
  if (event.type === 'started') return startSession(state, event.request)
  if (state.status === 'idle') return createTransition(state)
  if (event.type === 'stopped') return endSession(state)
  return state.status === 'error'
    ? reduceErrorState(state, event)
    : reduceActiveState(state, event, context)
}

function reduceErrorState(state: VoiceState, event: SessionEvent): Transition {
  const { profileId, source, question } = state
  if (event.type === 'retried' && profileId !== null) {
    return prepareSession(state, { profileId, source }, question)
  }
  // The error may still be being spoken.
  if (event.type === 'paused') {
    return createTransition({ ...state, turnId: state.turnId + 1 }, { type: 'closeSession' })
  }
  return createTransition(state)
}

function reduceActiveState(
  state: VoiceState,
  event: SessionEvent,
  context: ReducerContext,
): Transition {
  const isAwaitingSpeech = state.status === 'listening' && getTranscript(state) === ''

  switch (event.type) {
    case 'mainButtonPressed':
      return runMainAction(state, context)
    case 'paused':
      return pauseSession(state, event.reason)
    case 'interruptionEnded':
      return state.pauseReason === 'interruption'
        ? createTransition(state, { type: 'reclaimAudio' })
        : createTransition(state)
    case 'audioReclaimed':
      return resumeSession(state, context)
    case 'profileSwitched':
      if (state.source === 'car') return createTransition(state)
      return isAwaitingSpeech ? endSession(state) : failSession(state, 'profileSwitched', context)
    case 'pageBecameUnusable':
      // A user who has begun to speak may finish, so that a retry has the whole question.
      return isAwaitingSpeech && !state.isPreparing
        ? failSession(state, event.reason, context)
        : createTransition(state)
    case 'sessionFailed':
      return failSession(state, event.reason, context)
    default:
      return createTransition(state)
  }
}

function reduceTurnEvent(state: VoiceState, event: TurnEvent, context: ReducerContext): Transition {
  switch (event.type) {
    case 'prepared':
      if (state.pendingPrompt) return continuePrompt(state, state.pendingPrompt, context)
      return state.question === '' ? startListening(state) : sendQuestion(state, state.question)
    case 'transcriptChanged': {
      const { finalTranscript, interimTranscript } = event
      return createTransition({ ...state, finalTranscript, interimTranscript })
    }
    case 'dictationEnded':
      return endDictation(state, context)
    case 'answerStarted': {
      const status = state.status === 'sending' ? 'streaming' : state.status
      return createTransition({ ...state, status, needsNewChat: false })
    }
    case 'utterancesReceived':
      return queueUtterances(state, event.utterances)
    case 'approvalRequired':
      return queueUtterances({ ...state, isApprovalRequired: true }, [
        context.phrases.approvalRequired,
      ])
    case 'approvalResolved':
      return createTransition({ ...state, isApprovalRequired: false })
    case 'answerEnded':
      return endAnswer(state, event.result, context)
    case 'utteranceStarted':
      if (state.status === 'error') return createTransition(state)
      return createTransition({ ...state, status: 'speaking', sentence: event.text })
    case 'utteranceFinished':
      return advanceTurn({ ...state, spokenUpTo: state.spokenUpTo + 1 }, context)
    case 'speechFailed':
      if (state.status === 'error') return createTransition(state, { type: 'closeSession' })
      return failSession(state, 'speechFailed', context)
    case 'turnFailed':
      return failSession(state, event.reason, context)
  }
}

function startSession(state: VoiceState, request: StartRequest): Transition {
  const { profileId, source, prompt } = request
  const pendingPrompt = prompt ? { ...prompt, values: [] } : null
  const needsNewChat = source === 'car'
  return prepareSession({ ...state, profileId, source, needsNewChat, pendingPrompt }, request, '')
}

function prepareSession(state: VoiceState, request: StartRequest, question: string): Transition {
  const status = question === '' && !state.pendingPrompt ? 'listening' : 'sending'
  return createTransition(beginTurn(state, { status, question, isPreparing: true }), {
    type: 'openSession',
    request,
  })
}

function runMainAction(state: VoiceState, context: ReducerContext): Transition {
  if (state.isPreparing) return createTransition(state)
  switch (getMainAction(state)) {
    case 'resume':
      return createTransition(state, { type: 'reclaimAudio' })
    case 'interrupt':
      return startListening(state)
    default:
      return getTranscript(state) === '' ? createTransition(state) : endDictation(state, context)
  }
}

function endDictation(state: VoiceState, context: ReducerContext): Transition {
  return prependEffect({ type: 'playEndTone' }, acceptTranscript(state, context))
}

function endAnswer(state: VoiceState, result: AnswerResult, context: ReducerContext): Transition {
  if (result === 'stopped') return endSession(state)
  const endedState = { ...state, turnResult: result, isApprovalRequired: false }
  return result === 'completed' && state.utteranceCount === 0
    ? queueUtterances(endedState, [context.phrases.emptyAnswer])
    : advanceTurn(endedState, context)
}

function pauseSession(state: VoiceState, reason: PauseReason): Transition {
  if (state.isPreparing) return createTransition(state)
  // The end of a call must not resume speech on the loudspeaker.
  const pauseReason = state.pauseReason === 'outputDisconnected' ? state.pauseReason : reason
  // A new turn ends the dictation. An answer keeps arriving.
  const turnId = state.status === 'listening' ? state.turnId + 1 : state.turnId
  return createTransition({ ...state, pauseReason, turnId }, { type: 'pause', reason })
}

function resumeSession(state: VoiceState, context: ReducerContext): Transition {
  if (state.pauseReason === null) return createTransition(state)
  return prependEffect(
    { type: 'resume' },
    state.status === 'listening'
      ? startListening(state, getTranscript(state))
      : advanceTurn({ ...state, pauseReason: null }, context),
  )
}
