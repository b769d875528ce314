import { screen } from '@testing-library/react-native'

import { askByVoice, launchSignedIn, waitForSpokenTexts } from './support/voiceChat'

const TEXTS_BEFORE_APPROVAL = ['Let me look.', 'A tool needs your approval in the chat.']

async function launchAwaitingApproval() {
  const testApp = await launchSignedIn()
  const answer = testApp.server.queueManualAnswer()
  answer.sendText('Let me look.')
  const whenApproved = answer.requestToolApproval('calendar')
  await askByVoice(testApp.services, 'Am I free at noon?')
  await waitForSpokenTexts(testApp.services, TEXTS_BEFORE_APPROVAL)
  return { ...testApp, answer, whenApproved }
}

describe('a tool approval in a spoken answer', () => {
  it('replaces the voice panel with a notice, so that the page can be used', async () => {
    await launchAwaitingApproval()

    expect(await screen.findByText('A tool needs your approval')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Voice chat')).not.toBeOnTheScreen()
  })

  it('speaks the rest once the user has approved it on the page', async () => {
    const { services, answer, whenApproved, findPage } = await launchAwaitingApproval()

    await (await findPage('Home')).getByRole('button', { name: 'Approve' }).click()
    await whenApproved
    answer.sendText('You are free.')
    answer.finish()

    await waitForSpokenTexts(services, [...TEXTS_BEFORE_APPROVAL, 'You are free.'])
  })
})
