import type { VoiceErrorReason } from './voiceErrors'

/**
 * `sending` lasts until the server starts to answer. `streaming` waits for the next sentence, and
 * `speaking` plays one, whether or not the answer is still arriving.
 */
type VoiceStatus = 'idle' | 'listening' | 'sending' | 'streaming' | 'speaking' | 'error'

/** A car session is always a conversation, starts a new chat and shows no dialog on the phone. */
type VoiceSource = 'phone' | 'car'

/** `interruption` is a call or an alarm. `outputDisconnected` is unplugged headphones. */
export type PauseReason = 'interruption' | 'outputDisconnected'

export interface StartRequest {
  profileId: string
  source: VoiceSource
  /** A saved prompt to send as the first question. Its variables are asked for aloud. */
  prompt?: { text: string; userName: string }
  /** The caller knows that the profile is signed out, so the session only says so. */
  isSignedOut?: boolean
}

/** A saved prompt, with the `values` collected so far in the order of its variables. */
export interface PendingPrompt {
  text: string
  userName: string
  values: string[]
}

export interface VoiceState {
  status: VoiceStatus
  /** Null exactly when `status` is `idle`. */
  profileId: string | null
  source: VoiceSource
  /** True from a start or a retry until permission and audio are ready. */
  isPreparing: boolean
  finalTranscript: string
  /** The words after `finalTranscript` that recognition may still change. */
  interimTranscript: string
  /** Empty while listening. After an error, the text that a retry sends. */
  question: string
  /** The utterance that is being spoken, or the last one of this turn. */
  sentence: string
  /** A paused session keeps its `status`. */
  pauseReason: PauseReason | null
  isApprovalRequired: boolean
  /** Null unless `status` is `error`. */
  errorReason: VoiceErrorReason | null

  /** Increases whenever the user or the app starts to talk. Events of earlier turns are ignored. */
  turnId: number
  /** The utterances of this turn that were queued, and how many of them have been spoken. */
  utteranceCount: number
  spokenUpTo: number
  /** Null while more utterances may arrive. It takes effect once all have been spoken. */
  turnResult: 'completed' | VoiceErrorReason | null
  needsNewChat: boolean
  pendingPrompt: PendingPrompt | null
}

export const IDLE_VOICE_STATE: VoiceState = {
  status: 'idle',
  profileId: null,
  source: 'phone',
  isPreparing: false,
  finalTranscript: '',
  interimTranscript: '',
  question: '',
  sentence: '',
  pauseReason: null,
  isApprovalRequired: false,
  errorReason: null,
  turnId: 0,
  utteranceCount: 0,
  spokenUpTo: 0,
  turnResult: null,
  needsNewChat: false,
  pendingPrompt: null,
}

type MainAction = 'send' | 'interrupt' | 'resume'

/** What the main button does in `state`, or null if it does nothing. */
export function getMainAction({
  status,
  pauseReason,
}: Pick<VoiceState, 'status' | 'pauseReason'>): MainAction | null {
  if (status === 'idle' || status === 'error') return null
  if (pauseReason !== null) return 'resume'
  return status === 'listening' ? 'send' : 'interrupt'
}
