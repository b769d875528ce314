import { screen, userEvent, waitFor, within } from '@testing-library/react-native'

import { VoiceNotice } from '@/features/voice/VoiceNotice'

import { pressButton } from './support/appScreen'
import { signIn, waitForComposer } from './support/chatPage'
import { askByVoice, launchSignedIn, waitForSpokenTexts } from './support/voiceChat'

const QUESTION = 'When is high tide?'

async function launchWithOpenChat() {
  const testApp = await launchSignedIn({ serverOptions: { tokenIntervalMs: 0 } })
  const page = await testApp.findPage('Home')
  await waitForComposer(page)
  await waitFor(() =>
    expect(testApp.server.activity.requests).toContainEqual(
      expect.objectContaining({ path: '/api/prompts/all' }),
    ),
  )
  return { ...testApp, page }
}

describe('a spoken question that fails', () => {
  it('has its error spoken and shown, with the transcript', async () => {
    const { services, server } = await launchWithOpenChat()
    server.queueManualAnswer().failWithModelError('The model is overloaded.')

    await askByVoice(services, QUESTION)

    expect(await screen.findByText('The model couldn’t finish')).toBeOnTheScreen()
    expect(screen.getByText(`“${QUESTION}”`)).toBeOnTheScreen()
    await waitForSpokenTexts(services, ['Something went wrong with the answer. Please try again.'])
    await waitFor(() => expect(services.audioSession.isActive).toBe(false))
  })

  it('is sent by Retry once the terms are accepted', async () => {
    const { services, server, findPage } = await launchSignedIn({
      serverOptions: { termsAccepted: false },
    })
    const answer = server.queueManualAnswer()
    await askByVoice(services, QUESTION)
    await screen.findByText('Your server has terms to accept')

    const page = await findPage('Home')
    await page.getByRole('button', { name: 'I accept' }).click()
    await page.getByRole('dialog').waitFor({ state: 'detached' })
    await pressButton('Retry')

    expect(await answer.waitForQuestion()).toBe(QUESTION)
  })

  it('is sent by Retry after the user has signed in again', async () => {
    const { services, server, page } = await launchWithOpenChat()
    const answer = server.queueManualAnswer()
    server.expireSessions()
    await askByVoice(services, QUESTION)
    await screen.findByText('You’re signed out')

    await signIn(page)
    await pressButton('Retry')

    expect(await answer.waitForQuestion()).toBe(QUESTION)
  })

  it('is sent by Retry once the server is reachable again', async () => {
    const { services, server } = await launchWithOpenChat()
    const answer = server.queueManualAnswer()
    server.updateSettings({ availability: 'offline' })
    await askByVoice(services, QUESTION)
    await screen.findByText(`“${QUESTION}”`)

    server.updateSettings({ availability: 'online' })
    // The banner above the page has a Retry button too.
    const notice = screen.UNSAFE_getByType(VoiceNotice)
    await userEvent.press(within(notice).getByRole('button', { name: 'Retry' }))

    expect(await answer.waitForQuestion()).toBe(QUESTION)
  })
})
