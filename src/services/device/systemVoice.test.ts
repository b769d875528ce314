import * as Speech from 'expo-speech'
import { Platform } from 'react-native'

import { voiceSessionModule } from '../../../modules/voice-session'

import { createSystemVoice } from './systemVoice'

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }))
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}))
jest.mock('../../../modules/voice-session', () => ({ voiceSessionModule: { speak: jest.fn() } }))

const OPTIONS = { language: 'en-US', voiceId: null, rate: 1 }
const PREMIUM_VOICE_ID = 'com.apple.voice.premium.en-US.Zoe'

async function startUtterance(options = {}) {
  const controller = new AbortController()
  const pendingRequest = new Promise((resolve) => {
    Speech.speak.mockImplementation((_text, request) => resolve(request))
  })
  const speech = createSystemVoice().speak('Hello.', { ...OPTIONS, ...options }, controller.signal)
  return { controller, speech, request: await pendingRequest }
}

beforeEach(() => {
  jest.resetAllMocks()
  Speech.stop.mockResolvedValue(undefined)
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: PREMIUM_VOICE_ID, name: 'Zoe', language: 'en-US', quality: 'Default' },
  ])
})
afterEach(() => jest.restoreAllMocks())

describe('on iOS', () => {
  it('lists a premium voice as enhanced', async () => {
    const [voice] = await createSystemVoice().listVoices()

    expect(voice).toMatchObject({ id: PREMIUM_VOICE_ID, isEnhanced: true })
  })

  it('speaks with an installed voice', async () => {
    const { request } = await startUtterance({ voiceId: PREMIUM_VOICE_ID })

    expect(request.voice).toBe(PREMIUM_VOICE_ID)
  })

  it('uses the default voice when voiceId is not installed', async () => {
    const { request } = await startUtterance({ voiceId: 'removed' })

    expect(request.voice).toBeUndefined()
  })

  it.each([
    [0.5, 0.5],
    [1, 1],
    [2, 1.33],
  ])('converts rate %d to %d', async (rate, expectedRate) => {
    const { request } = await startUtterance({ rate })

    expect(request.rate).toBeCloseTo(expectedRate)
  })

  it('stops and resolves on abort, without a callback from the engine', async () => {
    const { controller, speech } = await startUtterance()

    controller.abort()
    await speech

    expect(Speech.stop).toHaveBeenCalled()
  })

  it('does not stop later speech when the signal of a finished utterance aborts', async () => {
    const { controller, speech, request } = await startUtterance()
    request.onDone()
    await speech

    controller.abort()

    expect(Speech.stop).not.toHaveBeenCalled()
  })

  it('says nothing when the signal aborts before the engine is ready', async () => {
    const controller = new AbortController()
    const speech = createSystemVoice().speak('Hello.', OPTIONS, controller.signal)

    controller.abort()
    await speech

    expect(Speech.speak).not.toHaveBeenCalled()
  })
})

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))

  it('speaks through the module at the unconverted rate', async () => {
    const options = { ...OPTIONS, rate: 2 }
    voiceSessionModule.speak.mockResolvedValue(undefined)

    await createSystemVoice().speak('Hello.', options, new AbortController().signal)

    expect(voiceSessionModule.speak).toHaveBeenCalledWith('Hello.', options)
  })

  it('rejects on an engine error', async () => {
    voiceSessionModule.speak.mockRejectedValue(new Error('Synthesis failed'))

    const speech = createSystemVoice().speak('Hello.', OPTIONS, new AbortController().signal)

    await expect(speech).rejects.toThrow('Synthesis failed')
  })
})
