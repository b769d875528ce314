import { createEmitter } from '@/lib/emitter'
import type {
  MicrophonePermission,
  RecognitionErrorReason,
  RecognitionEvent,
  RecognitionOptions,
  SpeechRecognizer,
} from '@/services/audio'

export interface FakeRecognizer extends SpeechRecognizer {
  permission: MicrophonePermission
  /** The user's answer when an `undetermined` permission is requested. */
  permissionResponse: MicrophonePermission
  permissionRequestCount: number
  languages: string[]
  onDeviceLanguages: string[]
  isListening: boolean
  /** The options of each `start` call. */
  starts: RecognitionOptions[]
  /** Sends one result, interim by default. Throws if the recognizer is not listening. */
  emitTranscript(transcript: string, options?: { isFinal: boolean }): void
  /** Sends `error` and then `end`, as the platforms do. */
  emitError(reason: RecognitionErrorReason): void
  emitEvent(event: RecognitionEvent): void
}

export function createFakeRecognizer(): FakeRecognizer {
  const events = createEmitter<RecognitionEvent>()
  let isAwaitingEnd = false

  const recognizer: FakeRecognizer = {
    permission: 'granted',
    permissionResponse: 'granted',
    permissionRequestCount: 0,
    languages: ['en-US', 'en-GB', 'de-DE', 'es-ES', 'fr-FR', 'ja-JP'],
    onDeviceLanguages: ['en-US', 'en-GB', 'de-DE'],
    isListening: false,
    starts: [],
    emitTranscript(transcript, { isFinal } = { isFinal: false }) {
      if (!recognizer.isListening) throw new Error(`not listening to transcript "${transcript}"`)
      events.emit({ type: 'result', transcript, isFinal })
    },
    emitError(reason) {
      recognizer.isListening = false
      events.emit({ type: 'error', reason })
      recognizer.emitEvent({ type: 'end' })
    },
    emitEvent(event) {
      if (event.type === 'end') {
        recognizer.isListening = false
        isAwaitingEnd = false
      }
      events.emit(event)
    },
    getPermission: async () => recognizer.permission,
    async requestPermission() {
      recognizer.permissionRequestCount += 1
      if (recognizer.permission === 'undetermined') {
        recognizer.permission = recognizer.permissionResponse
      }
      return recognizer.permission
    },
    listLanguages: async () => recognizer.languages,
    supportsOnDevice: async (language) => recognizer.onDeviceLanguages.includes(language),
    start(options) {
      if (isAwaitingEnd) throw new Error('start was called before the previous end event')
      isAwaitingEnd = true
      recognizer.isListening = true
      recognizer.starts.push(options)
    },
    abort() {
      if (!recognizer.isListening) return
      recognizer.isListening = false
      void Promise.resolve().then(() => recognizer.emitEvent({ type: 'end' }))
    },
    subscribe: events.subscribe,
  }
  return recognizer
}
