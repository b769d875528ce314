import { VOICE_ERRORS, type VoiceErrorReason } from '@/features/voice/voiceErrors'
import type { VoiceState } from '@/features/voice/voiceState'
import type { CarButton, CarOverlay, CarVoiceButton, CarVoiceState } from '@/services/car'

import { type CarAction, formatActionId } from './carActions'

export const SIGN_IN_MESSAGE = 'Open the app on your phone to sign in'

const STATE_LABELS: Record<CarVoiceState, string> = {
  listening: 'Listening',
  thinking: 'Thinking',
  speaking: 'Speaking',
  paused: 'Paused',
}

const STATE_BUTTONS: Record<CarVoiceState, CarVoiceButton[]> = {
  listening: createVoiceButtons('Send', 'arrow.up'),
  thinking: createVoiceButtons('Interrupt', 'mic.fill'),
  speaking: createVoiceButtons('Interrupt', 'mic.fill'),
  paused: createVoiceButtons('Resume', 'play.fill'),
}

/** The errors that only the phone can resolve. A driver can retry all others. */
const PHONE_ONLY_MESSAGES: Partial<Record<VoiceErrorReason, string>> = {
  signedOut: SIGN_IN_MESSAGE,
  permissionDenied: 'Open the app on your phone to allow the microphone',
  consentRequired: 'Open the app on your phone to allow speech recognition',
  languageUnsupported: 'Open the app on your phone to choose another voice language',
  speechFailed: 'Open the app on your phone to choose another voice',
  termsNotAccepted: 'Open the app on your phone to accept them',
  attachmentStaged: 'Open the app on your phone to send or remove it',
  approvalUnavailable: 'Approve it on your phone once you’ve parked',
  unsupported: 'Choose another profile',
  pauseTimeout: 'Start a new voice chat to continue',
}

function createButton(title: string, action: CarAction): CarButton {
  return { title, actionId: formatActionId(action) }
}

function createVoiceButtons(mainTitle: string, mainSfSymbol: string): CarVoiceButton[] {
  return [
    { ...createButton(mainTitle, { type: 'pressMainButton' }), sfSymbol: mainSfSymbol },
    { ...createButton('Stop', { type: 'stop' }), sfSymbol: 'stop.fill' },
  ]
}

export function getErrorOverlay(reason: VoiceErrorReason): CarOverlay {
  const phoneOnlyMessage = PHONE_ONLY_MESSAGES[reason]
  const closeButton = createButton('Close', { type: 'stop' })
  return {
    type: 'message',
    title: VOICE_ERRORS[reason].title,
    message: phoneOnlyMessage ?? 'Try again in a moment',
    buttons: phoneOnlyMessage
      ? [closeButton]
      : [createButton('Try again', { type: 'retry' }), closeButton],
  }
}

function getCarVoiceState({ status, isPreparing, pauseReason }: VoiceState): CarVoiceState {
  if (pauseReason !== null) return 'paused'
  return !isPreparing && (status === 'listening' || status === 'speaking') ? status : 'thinking'
}

/** Audio only: neither the question nor the answer reaches the display. */
export function getVoiceOverlay(voice: VoiceState, profileName: string): CarOverlay {
  const state = getCarVoiceState(voice)
  return {
    type: 'voice',
    title: profileName,
    state,
    stateLabels: STATE_LABELS,
    stateButtons: STATE_BUTTONS,
    buttons: STATE_BUTTONS[state],
  }
}
