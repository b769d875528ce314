import type { Phrases } from '@/features/speech/phrases/en'

type PhraseKey = {
  [Key in keyof Phrases]: Phrases[Key] extends string ? Key : never
}[keyof Phrases]

interface VoiceError {
  title: string
  nextStep: string
  canRetry: boolean
  /** What is said aloud. Null where speech cannot work, or the user has just seen a dialog. */
  phraseKey: PhraseKey | null
}

export const VOICE_ERRORS = {
  permissionDenied: {
    title: 'Earshot can’t use the microphone',
    nextStep: 'Allow the microphone and speech recognition in your phone’s settings.',
    canRetry: false,
    phraseKey: null,
  },
  consentRequired: {
    title: 'This language needs online recognition',
    nextStep: 'Try again to allow it, or choose another voice language in Settings.',
    canRetry: true,
    phraseKey: null,
  },
  languageUnsupported: {
    title: 'Your phone can’t recognise this language',
    nextStep: 'Choose another voice language in Settings.',
    canRetry: false,
    phraseKey: 'recognitionFailed',
  },
  recognitionOffline: {
    title: 'Speech recognition is offline',
    nextStep: 'Check your connection, then try again.',
    canRetry: true,
    phraseKey: 'recognitionFailed',
  },
  recognitionFailed: {
    title: 'Speech recognition stopped',
    nextStep: 'Check that dictation is turned on for your phone, then try again.',
    canRetry: true,
    phraseKey: 'recognitionFailed',
  },
  audioUnavailable: {
    title: 'The microphone is busy',
    nextStep: 'End your call or recording, then try again.',
    canRetry: true,
    phraseKey: null,
  },
  speechFailed: {
    title: 'Your phone’s voice stopped working',
    nextStep: 'Read the answer in the chat, or choose another voice in Settings.',
    canRetry: false,
    phraseKey: null,
  },
  pauseTimeout: {
    title: 'The conversation ended while paused',
    nextStep: 'Everything so far is in the chat.',
    canRetry: false,
    phraseKey: null,
  },
  signedOut: {
    title: 'You’re signed out',
    nextStep: 'Sign in on the page, then try again.',
    canRetry: true,
    phraseKey: 'signedOut',
  },
  termsNotAccepted: {
    title: 'Your server has terms to accept',
    nextStep: 'Accept them on the page, then try again.',
    canRetry: true,
    phraseKey: 'termsNotAccepted',
  },
  unreachable: {
    title: 'Can’t reach your server',
    nextStep: 'Check your connection or VPN, then try again.',
    canRetry: true,
    phraseKey: 'unreachable',
  },
  unsupported: {
    title: 'Voice needs a LibreChat server',
    nextStep: 'This page isn’t a LibreChat chat. You can still use it by touch.',
    canRetry: true,
    phraseKey: 'unsupported',
  },
  pageTimeout: {
    title: 'The chat isn’t ready',
    nextStep: 'Wait for the page to load, then try again.',
    canRetry: true,
    phraseKey: 'timeout',
  },
  pageReloaded: {
    title: 'The page reloaded',
    nextStep: 'Look for the answer in the chat, or ask again.',
    canRetry: true,
    phraseKey: 'answerFailed',
  },
  attachmentStaged: {
    title: 'A file is waiting to be sent',
    nextStep: 'Send or remove it in the chat, then try again.',
    canRetry: true,
    phraseKey: 'attachmentStaged',
  },
  submitFailed: {
    title: 'Your question wasn’t sent',
    nextStep: 'Check that the chat has a model selected, then try again.',
    canRetry: true,
    phraseKey: 'answerFailed',
  },
  rateLimited: {
    title: 'You’ve reached your server’s limit',
    nextStep: 'Wait a little, then try again.',
    canRetry: true,
    phraseKey: 'rateLimited',
  },
  requestError: {
    title: 'Your server refused the question',
    nextStep: 'The chat shows why. Check the selected model, then try again.',
    canRetry: true,
    phraseKey: 'answerFailed',
  },
  modelError: {
    title: 'The model couldn’t finish',
    nextStep: 'Try again, or choose another model in the chat.',
    canRetry: true,
    phraseKey: 'answerFailed',
  },
  streamTimeout: {
    title: 'Your server stopped responding',
    nextStep: 'Check your connection, then try again.',
    canRetry: true,
    phraseKey: 'timeout',
  },
  approvalTimeout: {
    title: 'The tool wasn’t approved in time',
    nextStep: 'You can still approve it in the chat and read the answer there.',
    canRetry: true,
    phraseKey: 'approvalTimeout',
  },
  approvalUnavailable: {
    title: 'A tool needs your approval',
    nextStep: 'Approve it in the chat on your phone once you’ve parked.',
    canRetry: false,
    phraseKey: 'approvalUnavailable',
  },
  profileSwitched: {
    title: 'You switched profiles',
    nextStep: 'Try again to go back to that profile and ask there.',
    canRetry: true,
    phraseKey: 'profileSwitched',
  },
} satisfies Record<string, VoiceError>

export type VoiceErrorReason = keyof typeof VOICE_ERRORS

/** A driver cannot look at the phone, so these replace the entries' own phrases. */
const CAR_PHRASE_KEYS: Partial<Record<VoiceErrorReason, PhraseKey>> = {
  signedOut: 'signInOnPhone',
  permissionDenied: 'setUpOnPhone',
  consentRequired: 'setUpOnPhone',
}

export function getErrorPhraseKey(reason: VoiceErrorReason, isInCar: boolean): PhraseKey | null {
  return (isInCar ? CAR_PHRASE_KEYS[reason] : null) ?? VOICE_ERRORS[reason].phraseKey
}
