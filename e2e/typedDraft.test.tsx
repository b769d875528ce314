import { screen, waitFor } from '@testing-library/react-native'

import { askByVoice, getQuestionTexts, launchSignedIn } from './support/voiceChat'

const DRAFT = 'Dear landlord, the boiler'

async function launchWithDraft() {
  const testApp = await launchSignedIn()
  const composer = (await testApp.findPage('Home')).getByTestId('text-input')
  await composer.fill(DRAFT)
  return { ...testApp, composer }
}

describe('a typed draft', () => {
  it('is back in the composer after a spoken question, and is never sent', async () => {
    const { services, server, composer } = await launchWithDraft()
    server.queueAnswer({ text: 'At noon.', tokenIntervalMs: 0 })

    await askByVoice(services, 'When is high tide?')
    await screen.findByRole('button', { name: 'Start voice chat' })

    await waitFor(async () => expect(await composer.inputValue()).toBe(DRAFT))
    expect(getQuestionTexts(server)).toEqual(['When is high tide?'])
  })

  it('is back in the composer after a spoken question that the server refuses', async () => {
    const { services, server, composer } = await launchWithDraft()
    server.updateSettings({ termsAccepted: false })

    await askByVoice(services, 'When is high tide?')
    await screen.findByText('Your server has terms to accept')

    await waitFor(async () => expect(await composer.inputValue()).toBe(DRAFT))
  })
})
