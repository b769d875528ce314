import {
  createTestVoiceApp,
  TEST_PROVIDER,
  type TestVoiceApp,
} from '../../../dev/voice/testVoiceApp'

import { createSpeechPreview, type SpeechPreview } from './speechPreview'

let app: TestVoiceApp
let preview: SpeechPreview
let controller: AbortController

beforeEach(async () => {
  app = await createTestVoiceApp()
  preview = createSpeechPreview(app)
  controller = new AbortController()
})

it('plays a sample in the voice language at the saved rate', async () => {
  await app.voiceSettings.updateSettings({ language: 'de-DE', rate: 1.5 })

  await preview.playVoiceSample(null, controller.signal)

  expect(app.services.systemVoice.utterances).toMatchObject([
    {
      text: 'Hallo. So werden deine Antworten klingen.',
      options: { language: 'de-DE', voiceId: 'anna', rate: 1.5 },
    },
  ])
})

it('plays the clip of a provider that has not been saved', async () => {
  expect(await preview.testProvider(TEST_PROVIDER, controller.signal)).toBe('succeeded')
  expect(app.services.audioPlayer.playbacks).toHaveLength(1)
})

it('names the provider’s reason for a failure', async () => {
  app.services.speechProvider.mode = 'fail'

  expect(await preview.testProvider(TEST_PROVIDER, controller.signal)).toBe('unauthorized')
})

it('reports a timeout after 8 s', async () => {
  app.services.speechProvider.mode = 'hang'

  const result = preview.testProvider(TEST_PROVIDER, controller.signal)
  await app.services.scheduler.advanceTime(8000)

  expect(await result).toBe('timeout')
})

it('reports a clip that cannot be played', async () => {
  app.services.audioPlayer.mode = 'fail'

  expect(await preview.testProvider(TEST_PROVIDER, controller.signal)).toBe('notAudio')
})

it('reports a missing key', async () => {
  const fields = { ...TEST_PROVIDER, apiKey: null }

  expect(await preview.testProvider(fields, controller.signal)).toBe('keyMissing')
})

it('reports an aborted test as cancelled', async () => {
  const result = preview.testProvider(TEST_PROVIDER, controller.signal)
  controller.abort()

  expect(await result).toBe('cancelled')
})
