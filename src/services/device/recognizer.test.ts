import { requestNotificationPermissionsAsync } from 'expo-audio'
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition'
import { Platform } from 'react-native'

import { voiceSessionModule } from '../../../modules/voice-session'

import { resolveLocale } from './recognitionLocales'
import { createRecognizer } from './recognizer'

jest.mock('expo-audio', () => ({ requestNotificationPermissionsAsync: jest.fn() }))
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    getAudioSessionCategoryAndOptionsIOS: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}))
jest.mock('../../../modules/voice-session', () => ({
  voiceSessionModule: { setRecognizing: jest.fn() },
}))
jest.mock('./recognitionLocales', () => ({ resolveLocale: jest.fn() }))

const OPTIONS = { language: 'en-DE', isOnDevice: true }

let recognizer
let events

function emitNativeEvent(eventName, payload) {
  Recognition.addListener.mock.calls.find(([name]) => name === eventName)[1](payload)
}

function startRecognizer() {
  return new Promise((resolve) => {
    Recognition.start.mockImplementation(resolve)
    recognizer.start(OPTIONS)
  })
}

async function startListening() {
  await startRecognizer()
  emitNativeEvent('audiostart')
}

function waitForEnd() {
  return new Promise((resolve) => recognizer.subscribe(({ type }) => type === 'end' && resolve()))
}

beforeEach(() => {
  jest.resetAllMocks()
  resolveLocale.mockResolvedValue('en-US')
  events = []
  recognizer = createRecognizer()
  recognizer.subscribe((event) => events.push(event))
})
afterEach(() => jest.restoreAllMocks())

describe('start', () => {
  it('starts continuous recognition in the resolved locale', async () => {
    expect(await startRecognizer()).toMatchObject({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
    })
  })

  it('keeps the category of the running audio session on iOS', async () => {
    const category = { category: 'playAndRecord', categoryOptions: ['duckOthers'], mode: 'default' }
    Recognition.getAudioSessionCategoryAndOptionsIOS.mockReturnValue(category)

    expect(await startRecognizer()).toMatchObject({ iosCategory: category })
  })

  it('ends without capturing audio when the language has no on-device model', async () => {
    resolveLocale.mockResolvedValue(null)

    recognizer.start(OPTIONS)
    await waitForEnd()

    expect(events).toEqual([{ type: 'error', reason: 'languageUnsupported' }, { type: 'end' }])
    expect(Recognition.start).not.toHaveBeenCalled()
  })

  it('ignores a duplicate end from the previous recognition', async () => {
    await startRecognizer()

    emitNativeEvent('end')

    expect(events).toEqual([])
  })

  it('tells the Android module when recognition starts and ends', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')

    await startListening()
    emitNativeEvent('end')

    expect(voiceSessionModule.setRecognizing.mock.calls).toEqual([[true], [false]])
  })
})

describe('while listening', () => {
  beforeEach(startListening)

  it('removes the space that iOS puts before a later segment', () => {
    emitNativeEvent('result', { results: [{ transcript: ' and then' }], isFinal: true })

    expect(events).toEqual([{ type: 'result', transcript: 'and then', isFinal: true }])
  })

  it.each([
    [-5, 0],
    [4, 0.5],
    [12, 1],
  ])('converts volume %d to level %d', (value, level) => {
    emitNativeEvent('volumechange', { value })

    expect(events).toEqual([{ type: 'level', level }])
  })

  it.each([
    ['speech-timeout', 'noSpeech'],
    ['not-allowed', 'permissionDenied'],
    ['audio-capture', 'interrupted'],
    ['service-not-allowed', 'unavailable'],
  ])('reports the error %s as %s', (error, reason) => {
    emitNativeEvent('error', { error })

    expect(events).toEqual([{ type: 'error', reason }])
  })
})

describe('abort', () => {
  it('sends only end afterwards', async () => {
    await startListening()

    recognizer.abort()
    emitNativeEvent('error', { error: 'aborted' })
    emitNativeEvent('result', { results: [{ transcript: 'late' }], isFinal: true })
    emitNativeEvent('end')

    expect(events).toEqual([{ type: 'end' }])
  })

  it('does nothing while idle', () => {
    recognizer.abort()

    expect(Recognition.abort).not.toHaveBeenCalled()
  })

  it('cancels a start that is still resolving its locale', async () => {
    recognizer.start(OPTIONS)

    recognizer.abort()
    await waitForEnd()

    expect(Recognition.start).not.toHaveBeenCalled()
  })

  it('closes a microphone that opens after the end', async () => {
    await startRecognizer()
    recognizer.abort()
    emitNativeEvent('end')

    emitNativeEvent('audiostart')

    expect(Recognition.abort).toHaveBeenCalledTimes(2)
  })
})

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reports %j as %s', async (response, expectedPermission) => {
    Recognition.getMicrophonePermissionsAsync.mockResolvedValue(response)

    expect(await recognizer.getPermission(true)).toBe(expectedPermission)
  })

  it('includes the speech permission for recognition off the device', async () => {
    Recognition.getMicrophonePermissionsAsync.mockResolvedValue({ granted: true })
    Recognition.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false })

    expect(await recognizer.getPermission(false)).toBe('denied')
  })

  it('asks for notifications after the microphone on Android 13', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33)
    Recognition.getMicrophonePermissionsAsync.mockResolvedValue({ canAskAgain: true })
    Recognition.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true })
    requestNotificationPermissionsAsync.mockResolvedValue({ granted: false })

    expect(await recognizer.requestPermission(true)).toBe('granted')
    expect(requestNotificationPermissionsAsync).toHaveBeenCalled()
  })
})
