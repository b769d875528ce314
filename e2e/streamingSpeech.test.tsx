import { waitFor } from '@testing-library/react-native'

import { pressButton, sayUtterance } from './support/appScreen'
import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

async function launchSignedIn() {
  const server = await startTestServer()
  const testApp = await launchTestApp({
    profiles: [{ name: 'Home', url: server.url, sessionCookie: server.createSessionCookie() }],
  })
  return { ...testApp, answer: server.queueManualAnswer() }
}

describe('a spoken question', () => {
  it('reaches the server as it was said', async () => {
    const { services, answer } = await launchSignedIn()

    await pressButton('Start voice chat')
    await sayUtterance(services, 'How do tides work?')

    expect(await answer.waitForQuestion()).toBe('How do tides work?')
  })

  it('has its first sentence spoken before the answer finishes streaming', async () => {
    const { services, answer } = await launchSignedIn()
    await pressButton('Start voice chat')
    await sayUtterance(services, 'How do tides work?')

    answer.sendText('The moon pulls on the sea. Twice a day')

    await waitFor(() =>
      expect(services.systemVoice.spokenTexts).toEqual(['The moon pulls on the sea.']),
    )
  })

  it('has its first sentence spoken while the screen is locked', async () => {
    const { services, answer, setScreenLocked } = await launchSignedIn()
    await pressButton('Start voice chat')
    await waitFor(() => expect(services.recognizer.isListening).toBe(true))
    await setScreenLocked(true)
    await sayUtterance(services, 'How do tides work?')

    answer.sendText('The moon pulls on the sea. Twice a day')

    await waitFor(() =>
      expect(services.systemVoice.spokenTexts).toEqual(['The moon pulls on the sea.']),
    )
  })

  it('has the remainder spoken when the stream ends', async () => {
    const { services, answer } = await launchSignedIn()
    await pressButton('Start voice chat')
    await sayUtterance(services, 'How do tides work?')

    answer.sendText('The moon pulls on the sea. Twice a day')
    answer.finish()

    await waitFor(() =>
      expect(services.systemVoice.spokenTexts).toEqual([
        'The moon pulls on the sea.',
        'Twice a day',
      ]),
    )
  })
})
