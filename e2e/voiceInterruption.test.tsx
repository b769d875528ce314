import { screen, waitFor } from '@testing-library/react-native'

import { pressButton, sayUtterance, switchProfile } from './support/appScreen'
import {
  askByVoice,
  getQuestionTexts,
  launchSignedIn,
  waitForSpokenTexts,
} from './support/voiceChat'

const FIRST_SENTENCE = 'The moon pulls on the sea.'

/** The first sentence is playing, the second is queued, and the server is still generating. */
async function launchInMidAnswer() {
  const testApp = await launchSignedIn({ profileNames: ['Home', 'Work'] })
  const { services, server } = testApp
  services.systemVoice.mode = 'manual'
  server.queueManualAnswer().sendText(`${FIRST_SENTENCE} It does so twice a day. The sun`)
  await askByVoice(services, 'How do tides work?')
  await waitForSpokenTexts(services, [FIRST_SENTENCE])
  return testApp
}

describe('a tap on the microphone in mid-answer', () => {
  it("stops the speech and the server's generation", async () => {
    const { services, server } = await launchInMidAnswer()

    await pressButton('Interrupt and speak')

    await waitFor(() => expect(server.activity.abortCount).toBe(1))
    expect(services.systemVoice.utterances).toMatchObject([{ status: 'aborted' }])
  })

  it('speaks the answer to the next question, and no more of the first', async () => {
    const { services, server } = await launchInMidAnswer()
    server.queueAnswer({ text: 'At noon.', tokenIntervalMs: 0 })

    await pressButton('Interrupt and speak')
    await sayUtterance(services, 'When is high tide?')

    await waitForSpokenTexts(services, [FIRST_SENTENCE, 'At noon.'])
    expect(getQuestionTexts(server)).toEqual(['How do tides work?', 'When is high tide?'])
  })
})

describe('Stop in mid-answer', () => {
  it("stops the server's generation and releases the audio", async () => {
    const { services, server } = await launchInMidAnswer()

    await pressButton('Stop')

    await waitFor(() => expect(server.activity.abortCount).toBe(1))
    expect(services.audioSession.isActive).toBe(false)
  })
})

describe('a profile switch in mid-answer', () => {
  it('ends the answer with a message that keeps the question', async () => {
    const { services } = await launchInMidAnswer()

    await switchProfile('Work')

    expect(await screen.findByText('You switched profiles')).toBeOnTheScreen()
    expect(screen.getByText('“How do tides work?”')).toBeOnTheScreen()
    await waitForSpokenTexts(services, [
      FIRST_SENTENCE,
      'The conversation stopped because you switched profiles.',
    ])
  })

  it('asks again on the first profile after Retry', async () => {
    const { server, isPageVisible } = await launchInMidAnswer()
    const answer = server.queueManualAnswer()
    await switchProfile('Work')

    await pressButton('Retry')

    expect(await answer.waitForQuestion()).toBe('How do tides work?')
    const [firstQuestion, secondQuestion] = server.activity.questions
    expect(secondQuestion?.conversationId).toBe(firstQuestion?.conversationId)
    expect(isPageVisible('Home')).toBe(true)
  })
})
