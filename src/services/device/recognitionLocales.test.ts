import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition'
import { Platform } from 'react-native'

import { voiceSessionModule } from '../../../modules/voice-session'

import { resolveLocale } from './recognitionLocales'

jest.mock('@/lib/logError')
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { getSupportedLocales: jest.fn() },
}))
jest.mock('../../../modules/voice-session', () => ({
  voiceSessionModule: { supportsOnDeviceRecognition: jest.fn() },
}))

beforeEach(() => {
  Recognition.getSupportedLocales.mockResolvedValue({
    locales: ['de-AT', 'de-DE', 'en-AU', 'en-GB', 'en-US', 'ja-JP', 'zh-CN', 'zh-TW'],
    installedLocales: ['cmn-Hans-CN', 'en-US'],
  })
})
afterEach(() => jest.restoreAllMocks())

describe('on iOS', () => {
  it.each([
    ['en-GB', 'en-GB'],
    ['en-DE', 'en-US'],
    ['de', 'de-DE'],
    ['ja-US', 'ja-JP'],
    ['zh-Hant-TW', 'zh-TW'],
    ['is-IS', null],
  ])('resolves %s to %s', async (language, expectedLocale) => {
    expect(await resolveLocale({ language, isOnDevice: false })).toBe(expectedLocale)
  })

  it('has no on-device locale for a language without a local model', async () => {
    voiceSessionModule.supportsOnDeviceRecognition.mockResolvedValue(false)

    expect(await resolveLocale({ language: 'de-DE', isOnDevice: true })).toBeNull()
  })
})

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))

  it.each([
    ['en-GB', 'en-US'],
    ['zh-CN', 'cmn-Hans-CN'],
    ['de-DE', null],
  ])('resolves %s to the installed locale %s', async (language, expectedLocale) => {
    expect(await resolveLocale({ language, isOnDevice: true })).toBe(expectedLocale)
  })

  it('passes any tag to the network service', async () => {
    expect(await resolveLocale({ language: 'is-IS', isOnDevice: false })).toBe('is-IS')
  })

  it('has no on-device locale when the service refuses the query', async () => {
    Recognition.getSupportedLocales.mockRejectedValue(new Error('error_14'))

    expect(await resolveLocale({ language: 'en-US', isOnDevice: true })).toBeNull()
  })
})
