import { screen } from '@testing-library/react-native'

import { sayUtterance } from './support/appScreen'
import {
  askByVoice,
  launchSignedIn,
  startConversation,
  waitForListening,
  waitForSpokenTexts,
} from './support/voiceChat'

const IDLE_TIMEOUT_MS = 10_000

async function finishFirstTurn() {
  const testApp = await launchSignedIn()
  testApp.server.queueAnswer({ text: 'The moon pulls on the sea.', tokenIntervalMs: 0 })
  await startConversation()
  await sayUtterance(testApp.services, 'How do tides work?')
  await waitForSpokenTexts(testApp.services, ['The moon pulls on the sea.'])
  return testApp
}

describe('conversation mode', () => {
  it('listens again after the answer, and stops after 10 s of silence', async () => {
    const { services } = await finishFirstTurn()
    await waitForListening(services)

    await services.scheduler.advanceTime(IDLE_TIMEOUT_MS - 1)
    expect(services.recognizer.isListening).toBe(true)
    await services.scheduler.advanceTime(1)

    expect(services.recognizer.isListening).toBe(false)
    expect(services.audioSession.isActive).toBe(false)
    expect(await screen.findByRole('button', { name: 'Start voice chat' })).toBeOnTheScreen()
  })

  it('sends a follow-up question to the same chat without a tap', async () => {
    const { services, server } = await finishFirstTurn()
    const answer = server.queueManualAnswer()

    await sayUtterance(services, 'And the sun?')

    expect(await answer.waitForQuestion()).toBe('And the sun?')
    const [firstQuestion, secondQuestion] = server.activity.questions
    expect(secondQuestion?.conversationId).toBe(firstQuestion?.conversationId)
  })

  it('is off until the user turns it on', async () => {
    const { services, server } = await launchSignedIn()
    server.queueAnswer({ text: 'The moon pulls on the sea.', tokenIntervalMs: 0 })

    await askByVoice(services, 'How do tides work?')
    await waitForSpokenTexts(services, ['The moon pulls on the sea.'])

    expect(await screen.findByRole('button', { name: 'Start voice chat' })).toBeOnTheScreen()
    expect(services.recognizer.starts).toHaveLength(1)
  })
})
