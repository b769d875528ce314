import type { Unsubscribe } from './system'

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined'

export type RecognitionErrorReason =
  | 'noSpeech'
  | 'permissionDenied'
  | 'languageUnsupported'
  | 'network'
  /** An audio route change or another app ended recognition; a restart may succeed. */
  | 'interrupted'
  | 'unavailable'

export type RecognitionEvent =
  /** One segment. After a final segment, the next result starts a new segment. */
  | { type: 'result'; transcript: string; isFinal: boolean }
  /** The input level, from 0 to 1. */
  | { type: 'level'; level: number }
  | { type: 'error'; reason: RecognitionErrorReason }
  | { type: 'end' }

export interface RecognitionOptions {
  language: string
  isOnDevice: boolean
}

/** Continuous recognition with interim results. Wait for `end` before the next `start`. */
export interface SpeechRecognizer {
  /** Recognition off the device needs a second permission on iOS. */
  getPermission(isOnDevice: boolean): Promise<MicrophonePermission>
  requestPermission(isOnDevice: boolean): Promise<MicrophonePermission>
  /** BCP-47 tags. May be empty where the platform cannot list them. */
  listLanguages(): Promise<string[]>
  supportsOnDevice(language: string): Promise<boolean>
  start(options: RecognitionOptions): void
  abort(): void
  subscribe(listener: (event: RecognitionEvent) => void): Unsubscribe
}

export interface Voice {
  id: string
  name: string
  /** A BCP-47 tag. */
  language: string
  isEnhanced: boolean
  requiresNetwork: boolean
}

export interface SystemSpeechOptions {
  language: string
  /** Null selects the engine's default for `language`. */
  voiceId: string | null
  /** A multiple of normal speed, from 0.5 to 2. */
  rate: number
}

export interface SystemVoice {
  listVoices(): Promise<Voice[]>
  /** Resolves when the text has been spoken or `signal` aborts. Rejects on an engine error. */
  speak(text: string, options: SystemSpeechOptions, signal: AbortSignal): Promise<void>
}

export interface AudioClip {
  mimeType: string
  bytes: Uint8Array
}

export interface SpeechProviderConfig {
  baseUrl: string
  apiKey: string
  model: string
  voice: string
  speed: number
}

export interface SpeechProvider {
  /** Rejects with a `SpeechProviderError`. */
  speak(sentence: string, signal: AbortSignal): Promise<AudioClip>
}

export type Tone = 'listeningStarted' | 'listeningEnded'

export interface AudioPlayer {
  /** Resolves when the clip has played or `signal` aborts. Rejects if it cannot be decoded. */
  playClip(clip: AudioClip, signal: AbortSignal): Promise<void>
  /** Starts a tone of under 200 ms. */
  playTone(tone: Tone): void
}

export type AudioSessionEvent =
  /** A call, an alarm or another app took the audio. */
  | 'interruptionBegan'
  | 'interruptionEnded'
  /** An input or output was added or replaced, such as a Bluetooth headset. */
  | 'routeChanged'
  /** Headphones were unplugged, so speech would move to the loudspeaker. */
  | 'outputDisconnected'
  /** The notification's Stop button. */
  | 'stopRequested'

export interface AudioSessionNotification {
  channelName: string
  title: string
  text: string
  stopLabel: string
}

/** Keeps the app, its timers and the microphone running while the screen is locked. */
export interface AudioSession {
  /** Needs microphone permission. Calling it again reclaims the audio after an interruption. */
  activate(notification: AudioSessionNotification): Promise<void>
  deactivate(): Promise<void>
  subscribe(listener: (event: AudioSessionEvent) => void): Unsubscribe
}
