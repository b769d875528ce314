import { waitFor } from '@testing-library/react-native'

import { sayUtterance } from './support/appScreen'
import {
  CAR_LAUNCH_OPTIONS,
  getCarRowTitles,
  waitForCarOverlay,
  waitForStoredPrompts,
} from './support/carScreen'
import { waitForLoginForm } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { launchSignedIn, type SignedInOptions, waitForSpokenTexts } from './support/voiceChat'

const SIGN_IN_MESSAGE = 'Open the app on your phone to sign in'

async function launchOnPhone(options?: SignedInOptions) {
  const testApp = await launchSignedIn(options)
  await waitForStoredPrompts(testApp, 'Home')
  return testApp
}

describe("the car's lists", () => {
  it('ask for a server when there is no profile', async () => {
    const { services } = await launchTestApp(CAR_LAUNCH_OPTIONS)

    expect(services.carDisplay.getModel().rootList).toMatchObject({
      rows: [],
      emptyMessage: 'Open the app on your phone to add a server',
    })
  })

  it('show the profiles, and then the prompts that the phone last read', async () => {
    const { relaunch } = await launchOnPhone({ profileNames: ['Home', 'Work'] })
    const { services } = await relaunch(CAR_LAUNCH_OPTIONS)
    expect(getCarRowTitles(services)).toEqual(['New voice chat', 'Home', 'Work'])

    services.carDisplay.pressAction('Home')

    expect(getCarRowTitles(services)).toEqual([
      'New voice chat',
      'Morning briefing',
      'Fastest route',
      'Dinner idea',
    ])
  })

  it('show only "New voice chat" for a profile without prompts', async () => {
    const { relaunch } = await launchOnPhone({ serverOptions: { savedPrompts: [] } })
    const { services } = await relaunch(CAR_LAUNCH_OPTIONS)

    services.carDisplay.pressAction('Home')

    expect(getCarRowTitles(services)).toEqual(['New voice chat'])
  })
})

describe('the car shows and speaks', () => {
  it('that the user has signed out on the phone', async () => {
    const phoneLaunch = await launchOnPhone()
    const page = await phoneLaunch.findPage('Home')
    await page.getByRole('button', { name: 'More options' }).click()
    await page.getByRole('menuitem', { name: 'Log out' }).click()
    await waitForLoginForm(page)
    await waitFor(() =>
      expect(phoneLaunch.services.carDisplay.getModel().rootList.rows).toContainEqual(
        expect.objectContaining({ title: 'Home', subtitle: 'Signed out' }),
      ),
    )
    const { services } = await phoneLaunch.relaunch(CAR_LAUNCH_OPTIONS)

    services.carDisplay.pressAction('Home')

    await waitForCarOverlay(services, { message: SIGN_IN_MESSAGE })
    await waitForSpokenTexts(services, [`${SIGN_IN_MESSAGE}.`])
  })

  it('that the session has expired since the phone was last used', async () => {
    const { server, relaunch } = await launchOnPhone()
    const { services } = await relaunch(CAR_LAUNCH_OPTIONS)
    server.expireSessions()

    services.carDisplay.pressAction('New voice chat')

    await waitForCarOverlay(services, { message: SIGN_IN_MESSAGE })
    await waitForSpokenTexts(services, [`${SIGN_IN_MESSAGE}.`])
  })

  it('that the microphone is not allowed, without a dialog on the phone', async () => {
    const { services } = await launchSignedIn(CAR_LAUNCH_OPTIONS)
    services.recognizer.permission = 'undetermined'

    services.carDisplay.pressAction('New voice chat')

    await waitForCarOverlay(services, {
      message: 'Open the app on your phone to allow the microphone',
    })
    await waitForSpokenTexts(services, [
      'Open the app on your phone to allow the microphone and speech recognition.',
    ])
    expect(services.recognizer.permissionRequestCount).toBe(0)
  })

  it('that the server is unreachable, and "Try again" sends the question', async () => {
    const { services, server } = await launchSignedIn({
      ...CAR_LAUNCH_OPTIONS,
      serverOptions: { availability: 'offline' },
    })
    const answer = server.queueManualAnswer()

    services.carDisplay.pressAction('New voice chat')
    await sayUtterance(services, 'Which way is faster?')
    await waitForCarOverlay(services, { title: 'Can’t reach your server' })
    await waitForSpokenTexts(services, ['Your server can’t be reached.'])
    server.updateSettings({ availability: 'online' })
    services.carDisplay.pressAction('Try again')

    expect(await answer.waitForQuestion()).toBe('Which way is faster?')
  })

  it('that a tool needs an approval, which ends the conversation', async () => {
    const { services, server } = await launchSignedIn(CAR_LAUNCH_OPTIONS)
    void server.queueManualAnswer().requestToolApproval('calendar')

    services.carDisplay.pressAction('New voice chat')
    await sayUtterance(services, 'Am I free at noon?')

    await waitForCarOverlay(services, { title: 'A tool needs your approval' })
    await waitForSpokenTexts(services, [
      'A tool needs your approval, which you can’t give while driving.',
    ])
    await waitFor(() => expect(services.audioSession.isActive).toBe(false))
  })
})
