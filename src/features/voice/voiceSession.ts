import type { StoreApi } from 'zustand/vanilla'

import { createRequiredContext } from '@/lib/requiredContext'
import type { Unsubscribe } from '@/services/system'

import type { StartRequest, VoiceState } from './voiceState'

/** The one voice session. The overlay, the car and links are its callers. */
export interface VoiceSession {
  store: StoreApi<VoiceState>
  /** Replaces a running session. A start from the phone also activates the profile. */
  startSession(request: StartRequest): void
  /** Does what `getMainAction` returns for the current state. */
  pressMainButton(): void
  /** After an error: sends the kept question again, or listens if there is none. */
  retrySession(): void
  /** Ends in `idle` from every state, so it also dismisses an error. */
  stopSession(): void
  /** The microphone level, from 0 to 1. It bypasses `store`, so it re-renders nothing else. */
  subscribeLevel(listener: (level: number) => void): Unsubscribe
}

export const [VoiceSessionContext, useVoiceSession] =
  createRequiredContext<VoiceSession>('VoiceSession')
