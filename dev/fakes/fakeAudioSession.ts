import { createEmitter } from '@/lib/emitter'
import type { AudioSession, AudioSessionEvent, AudioSessionNotification } from '@/services/audio'

export interface FakeAudioSession extends AudioSession {
  isActive: boolean
  failsActivation: boolean
  /** The notification of each `activate` call. */
  activations: AudioSessionNotification[]
  emitEvent(event: AudioSessionEvent): void
}

export function createFakeAudioSession(): FakeAudioSession {
  const events = createEmitter<AudioSessionEvent>()

  const session: FakeAudioSession = {
    isActive: false,
    failsActivation: false,
    activations: [],
    emitEvent: events.emit,
    async activate(notification) {
      session.activations.push(notification)
      if (session.failsActivation) throw new Error('activate failed: failsActivation is true')
      session.isActive = true
    },
    async deactivate() {
      session.isActive = false
    },
    subscribe: events.subscribe,
  }
  return session
}
