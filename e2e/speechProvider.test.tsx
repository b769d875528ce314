import { screen, waitFor } from '@testing-library/react-native'

import { sayUtterance } from './support/appScreen'
import {
  getPlayedSentences,
  installHttpSpeechProvider,
  startSpeechServer,
  VALID_API_KEY,
} from './support/speechServer'
import {
  askByVoice,
  launchSignedIn,
  startConversation,
  waitForSpokenTexts,
} from './support/voiceChat'

const SENTENCES = ['The moon pulls on the sea.', 'It does so twice a day.', 'The sun helps.']
const FAILURE_TOAST = /^Your speech provider isn’t working/
const TOAST_DURATION_MS = 5000

async function launchWithProvider(apiKey: string) {
  const baseUrl = await startSpeechServer()
  const testApp = await launchSignedIn({ configureServices: installHttpSpeechProvider })
  await testApp.app.voiceSettings.saveProvider({ baseUrl, model: 'tts', voice: 'aria', apiKey })
  testApp.server.queueAnswer({ text: SENTENCES.join(' '), tokenIntervalMs: 0 })
  return testApp
}

describe('an outside speech provider', () => {
  it('speaks every sentence in order with a valid key, while the screen is locked', async () => {
    const { services, setScreenLocked } = await launchWithProvider(VALID_API_KEY)
    await startConversation()
    await setScreenLocked(true)

    await sayUtterance(services, 'How do tides work?')

    await waitFor(() => expect(getPlayedSentences(services)).toEqual(SENTENCES))
    expect(services.systemVoice.spokenTexts).toEqual([])
  })

  it('is replaced by the system voice with an invalid key, and a toast says so', async () => {
    const { services } = await launchWithProvider('invalid-api-key')

    await askByVoice(services, 'How do tides work?')

    await waitForSpokenTexts(services, SENTENCES)
    expect(await screen.findAllByText(FAILURE_TOAST)).toHaveLength(1)
  })

  it('causes no second toast when it fails again in the same conversation', async () => {
    const { services, server } = await launchWithProvider('invalid-api-key')
    server.queueAnswer({ text: 'At noon.', tokenIntervalMs: 0 })
    await startConversation()
    await sayUtterance(services, 'How do tides work?')
    await waitForSpokenTexts(services, SENTENCES)
    await screen.findByText(FAILURE_TOAST)
    await services.scheduler.advanceTime(TOAST_DURATION_MS)

    await sayUtterance(services, 'When is high tide?')
    await waitForSpokenTexts(services, [...SENTENCES, 'At noon.'])

    expect(screen.queryByText(FAILURE_TOAST)).not.toBeOnTheScreen()
  })
})
