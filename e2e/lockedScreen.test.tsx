import { waitFor } from '@testing-library/react-native'

import { sayUtterance } from './support/appScreen'
import { waitForComposer } from './support/chatPage'
import {
  getQuestionTexts,
  launchSignedIn,
  startConversation,
  waitForListening,
  waitForSpokenTexts,
} from './support/voiceChat'

const TURNS = [
  { question: 'How do tides work?', answer: 'The moon pulls on the sea.' },
  { question: 'How often?', answer: 'Twice a day.' },
  { question: 'When is the next one?', answer: 'At noon.' },
]

async function launchLockedInConversation() {
  const testApp = await launchSignedIn({ serverOptions: { tokenIntervalMs: 0 } })
  await startConversation()
  await waitForListening(testApp.services)
  await testApp.setScreenLocked(true)
  return testApp
}

describe('a conversation with the app in the background and the page hidden', () => {
  it('takes three turns on one audio session', async () => {
    const { services, server } = await launchLockedInConversation()

    for (const { question, answer } of TURNS) {
      server.queueAnswer({ text: answer })
      await sayUtterance(services, question)
      await waitFor(() => expect(services.systemVoice.spokenTexts).toContain(answer))
    }

    expect(getQuestionTexts(server)).toEqual(TURNS.map(({ question }) => question))
    expect(services.systemVoice.spokenTexts).toEqual(TURNS.map(({ answer }) => answer))
    expect(services.audioSession).toMatchObject({ isActive: true, activations: [{}] })
  })

  it('continues after the access token has expired', async () => {
    const testApp = await launchLockedInConversation()
    const { services, server } = testApp
    await waitForComposer(await testApp.findPage('Home'))
    server.expireAccessTokens()
    server.queueAnswer({ text: 'At noon.' })

    await sayUtterance(services, 'When is high tide?')

    await waitForSpokenTexts(services, ['At noon.'])
  })

  it('pauses for a call in mid-sentence, and resumes at that sentence', async () => {
    const { services, server } = await launchLockedInConversation()
    const { systemVoice, audioSession } = services
    const answer = server.queueManualAnswer()
    systemVoice.mode = 'manual'
    answer.sendText('The moon pulls on the sea. It')
    await sayUtterance(services, 'How do tides work?')
    await waitForSpokenTexts(services, ['The moon pulls on the sea.'])

    audioSession.emitEvent('interruptionBegan')
    answer.sendText(' does so twice a day.')
    answer.finish()
    systemVoice.mode = 'auto'
    audioSession.emitEvent('interruptionEnded')

    await waitForListening(services)
    expect(systemVoice.utterances).toMatchObject([
      { text: 'The moon pulls on the sea.', status: 'aborted' },
      { text: 'The moon pulls on the sea.', status: 'finished' },
      { text: 'It does so twice a day.', status: 'finished' },
    ])
  })
})
