import type { Phrases } from '@/features/speech/phrases/en'
import type { SpeechQueueEvent } from '@/features/speech/speechQueue'

import type { VoiceErrorReason } from './voiceErrors'
import type { PauseReason, StartRequest, VoiceState } from './voiceState'

/** `stopped` means that the user pressed the page's own stop button. */
export type AnswerResult = 'completed' | 'stopped' | VoiceErrorReason

/** What the user, the phone or the page does, whichever turn is running. */
export type SessionEvent =
  | { type: 'started'; request: StartRequest }
  | { type: 'retried' }
  | { type: 'stopped' }
  | { type: 'mainButtonPressed' }
  | { type: 'paused'; reason: PauseReason }
  | { type: 'interruptionEnded' }
  | { type: 'audioReclaimed' }
  | { type: 'profileSwitched' }
  | { type: 'pageBecameUnusable'; reason: VoiceErrorReason }
  | { type: 'sessionFailed'; reason: VoiceErrorReason }

/** What the work of one turn reports. */
export type TurnEvent =
  | { type: 'prepared' }
  | { type: 'transcriptChanged'; finalTranscript: string; interimTranscript: string }
  | { type: 'dictationEnded' }
  | { type: 'answerStarted' }
  | { type: 'utterancesReceived'; utterances: string[] }
  | { type: 'approvalRequired' }
  | { type: 'approvalResolved' }
  | { type: 'answerEnded'; result: AnswerResult }
  | { type: 'turnFailed'; reason: VoiceErrorReason }
  | SpeechQueueEvent

export type VoiceEvent = SessionEvent | (TurnEvent & { turnId: number })

/** There is no effect that cancels: a change of `turnId` ends all work of the previous turn. */
export type VoiceEffect =
  /** Replaces an open session, and leads to `prepared` or `turnFailed`. */
  | { type: 'openSession'; request: StartRequest }
  /** Releases the audio and the page. */
  | { type: 'closeSession' }
  | { type: 'listen'; initialTranscript: string }
  | { type: 'playEndTone' }
  | { type: 'submitQuestion'; question: string; startsNewChat: boolean }
  | { type: 'speak'; utterances: string[] }
  | { type: 'pause'; reason: PauseReason }
  /** Leads to `audioReclaimed`, unless another app still has the audio. */
  | { type: 'reclaimAudio' }
  | { type: 'resume' }

export interface Transition {
  state: VoiceState
  effects: VoiceEffect[]
}

/** The values outside the session that a transition depends on. */
export interface ReducerContext {
  conversationMode: boolean
  phrases: Phrases
  now: Date
}
