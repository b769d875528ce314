import { requestNotificationPermissionsAsync } from 'expo-audio'
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognition,
} from 'expo-speech-recognition'
import { Platform } from 'react-native'

import { createEmitter } from '@/lib/emitter'
import { logError } from '@/lib/logError'

import { voiceSessionModule } from '../../../modules/voice-session'
import type {
  MicrophonePermission,
  RecognitionErrorReason,
  RecognitionEvent,
  RecognitionOptions,
  SpeechRecognizer,
} from '../audio'

import { listLocales, resolveLocale } from './recognitionLocales'

const MIN_VOLUME = -2
const MAX_VOLUME = 10
const VOLUME_INTERVAL_MS = 100
const NOTIFICATION_PERMISSION_API_LEVEL = 33

const ERROR_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionErrorReason>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'languageUnsupported',
  network: 'network',
  interrupted: 'interrupted',
  // iOS reports a failed restart after a route change as a capture error.
  'audio-capture': 'interrupted',
  busy: 'interrupted',
}

/** `resolving` waits for the locale, `starting` for the microphone, and `ending` for `end`. */
type RecognizerState = 'idle' | 'resolving' | 'starting' | 'listening' | 'ending'

async function getPermission(isOnDevice: boolean): Promise<MicrophonePermission> {
  const { granted, canAskAgain } = await (isOnDevice
    ? Recognition.getMicrophonePermissionsAsync()
    : Recognition.getPermissionsAsync())
  if (granted) return 'granted'
  // Android reports an expired "Only this time" grant as denied, although it asks again.
  return canAskAgain ? 'undetermined' : 'denied'
}

async function requestPermission(isOnDevice: boolean): Promise<MicrophonePermission> {
  if ((await getPermission(isOnDevice)) === 'granted') return 'granted'
  const { granted } = await (isOnDevice
    ? Recognition.requestMicrophonePermissionsAsync()
    : Recognition.requestPermissionsAsync())
  if (!granted) return 'denied'

  // Without this permission the session still runs, but its notification with Stop is hidden.
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await requestNotificationPermissionsAsync().catch(logError)
  }
  return 'granted'
}

function setRecognizing(isRecognizing: boolean): void {
  if (Platform.OS === 'android') voiceSessionModule.setRecognizing(isRecognizing)
}

export function createRecognizer(): SpeechRecognizer {
  const events = createEmitter<RecognitionEvent>()
  let state: RecognizerState = 'idle'
  let startCount = 0
  // A lookup binds a system service on Android, which would delay every turn.
  let lastResolved: (RecognitionOptions & { locale: string }) | null = null

  function emitWhileListening(event: RecognitionEvent): void {
    if (state === 'listening') events.emit(event)
  }

  function emitError(reason: RecognitionErrorReason): void {
    state = 'ending'
    events.emit({ type: 'error', reason })
  }

  function endRecognition(): void {
    state = 'idle'
    setRecognizing(false)
    events.emit({ type: 'end' })
  }

  async function getLocale(options: RecognitionOptions): Promise<string | null> {
    const { language, isOnDevice } = options
    if (lastResolved?.language === language && lastResolved.isOnDevice === isOnDevice) {
      return lastResolved.locale
    }
    const locale = await resolveLocale(options).catch(logError)
    lastResolved = locale ? { ...options, locale } : null
    return locale ?? null
  }

  async function startRecognition(options: RecognitionOptions): Promise<void> {
    const startIndex = ++startCount
    state = 'resolving'
    const locale = await getLocale(options)
    if (startIndex !== startCount || state !== 'resolving') return

    if (locale === null) {
      emitError('languageUnsupported')
      endRecognition()
      return
    }
    state = 'starting'
    setRecognizing(true)
    Recognition.start({
      lang: locale,
      requiresOnDeviceRecognition: options.isOnDevice,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      // The library sets the category at each start, and any difference causes a route change.
      iosCategory:
        Platform.OS === 'ios' ? Recognition.getAudioSessionCategoryAndOptionsIOS() : undefined,
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    })
  }

  Recognition.addListener('result', ({ results, isFinal }) => {
    const [result] = results
    if (!result) return
    emitWhileListening({ type: 'result', transcript: result.transcript.trim(), isFinal })
  })
  Recognition.addListener('volumechange', ({ value }) => {
    const level = (value - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME)
    emitWhileListening({ type: 'level', level: Math.min(Math.max(level, 0), 1) })
  })
  Recognition.addListener('error', ({ error }) => {
    if (error === 'aborted') return
    if (state === 'starting' || state === 'listening')
      emitError(ERROR_REASONS[error] ?? 'unavailable')
  })
  Recognition.addListener('audiostart', () => {
    if (state === 'starting') state = 'listening'
    // iOS starts asynchronously, so an early abort can precede the start and leave the input open.
    if (state === 'idle') Recognition.abort()
  })
  Recognition.addListener('end', () => {
    // An abort that coincides with an error yields a second `end`, which may follow the next start.
    if (state === 'listening' || state === 'ending') endRecognition()
  })

  return {
    getPermission,
    requestPermission,
    listLanguages: async () => (await listLocales()).locales,
    supportsOnDevice: async (language) =>
      (await getLocale({ language, isOnDevice: true })) !== null,
    start(options) {
      startRecognition(options).catch(logError)
    },
    abort() {
      if (state === 'resolving') {
        state = 'ending'
        queueMicrotask(endRecognition)
      } else if (state === 'starting' || state === 'listening') {
        state = 'ending'
        Recognition.abort()
      }
    },
    subscribe: events.subscribe,
  }
}
