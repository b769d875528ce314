import { screen, waitFor } from '@testing-library/react-native'

import { pressButton, sayUtterance, typeText } from './support/appScreen'
import { signIn } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { openSettings } from './support/settingsScreen'
import {
  getPlayedSentences,
  installHttpSpeechProvider,
  startSpeechServer,
  VALID_API_KEY,
} from './support/speechServer'
import { startTestServer } from './support/testLifecycle'
import { askByVoice } from './support/voiceChat'

async function addServer(url: string) {
  await pressButton('Add server')
  await typeText('Name', 'Home')
  await typeText('Address', url)
  await pressButton('Save')
  await screen.findByRole('tab', { name: 'Home' })
}

async function addProvider(baseUrl: string) {
  await openSettings()
  await pressButton(/^Outside provider/)
  await typeText('Address', baseUrl)
  await typeText('Model', 'tts')
  await typeText('Voice', 'aria')
  await typeText('API key', VALID_API_KEY)
  await pressButton('Save')
  await screen.findByText('Key saved')
  await pressButton('Close')
}

describe('the requests of a full flow', () => {
  it("go only to the profile's server and the user's speech provider", async () => {
    const server = await startTestServer({ tokenIntervalMs: 0 })
    const providerUrl = await startSpeechServer()
    const { services, requests, findPage } = await launchTestApp({
      usesManualClock: true,
      configureServices: installHttpSpeechProvider,
    })
    server.queueAnswer({ text: 'At noon.' })
    server.queueAnswer({ text: 'Take the coast road.' })

    await addServer(server.url)
    await signIn(await findPage('Home'))
    await addProvider(providerUrl)
    await askByVoice(services, 'When is high tide?')
    await waitFor(() => expect(getPlayedSentences(services)).toContain('At noon.'))
    services.carDisplay.connect()
    services.carDisplay.pressAction('New voice chat')
    await sayUtterance(services, 'Which way is faster?')
    await waitFor(() => expect(getPlayedSentences(services)).toContain('Take the coast road.'))

    const origins = new Set(requests.map(({ url }) => new URL(url).origin))
    expect(origins).toEqual(new Set([server.url, new URL(providerUrl).origin]))
    expect(services.system.openedUrls).toEqual([])
  })
})
