import { screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { HomeScreen } from '@/features/chat/HomeScreen'

import { flushPromises } from '../dev/fakes/fakeScheduler'
import { passwordLogin } from '../dev/testLogins'

import {
  openProfileEditor,
  pressButton,
  sayUtterance,
  switchProfile,
  typeText,
} from './support/appScreen'
import { launchTestApp, type TestApp } from './support/launchTestApp'
import { openSettings } from './support/settingsScreen'
import { createLinkLaunchOptions, openSystemLink } from './support/systemLinks'
import {
  askByVoice,
  getQuestionTexts,
  launchSignedIn,
  waitForSpokenTexts,
} from './support/voiceChat'

const DEFAULT_VOICE_LINK = 'earshot://chat?voice=1'

async function launchWithTwoProfiles() {
  const testApp = await launchSignedIn({ profileNames: ['Home', 'Work'] })
  await screen.findByRole('tab', { name: 'Home', selected: true })
  const workQuery = `profile=${testApp.getProfile('Work').id}`
  return { ...testApp, workQuery, workLink: `earshot://chat?${workQuery}&voice=1` }
}

/** Role queries skip what a sheet covers, so this also proves that no sheet is open. */
async function expectListeningOn({ services }: TestApp, profileName: string) {
  await screen.findByRole('tab', { name: profileName, selected: true })
  await screen.findByText('Listening')
  expect(services.recognizer.isListening).toBe(true)
  expect(screen.UNSAFE_getAllByType(HomeScreen)).toHaveLength(1)
}

describe('the "Start voice chat" widget', () => {
  it('opens the default profile in the listening state, not the last used one', async () => {
    const { services, relaunch } = await launchWithTwoProfiles()
    await switchProfile('Work')
    const defaultProfile = services.launcher.publications.at(-1)?.[0]

    const testApp = await relaunch(
      createLinkLaunchOptions(`earshot://chat?profile=${defaultProfile?.id}&voice=1`),
    )

    await expectListeningOn(testApp, 'Home')
  })
})

describe('a link at a cold start', () => {
  it.each(['earshot', 'app'])('listens on its profile under the %s scheme', async (scheme) => {
    const { workQuery, relaunch } = await launchWithTwoProfiles()

    const testApp = await relaunch(createLinkLaunchOptions(`${scheme}://chat?${workQuery}&voice=1`))

    await expectListeningOn(testApp, 'Work')
  })

  it('listens before the page exists, and the question waits for it', async () => {
    const { services, server, renderRoutes } = await launchSignedIn({
      ...createLinkLaunchOptions(DEFAULT_VOICE_LINK),
      rendersRoutes: false,
    })
    const answer = server.queueManualAnswer()

    await sayUtterance(services, 'When is high tide?')
    renderRoutes()

    expect(await answer.waitForQuestion()).toBe('When is high tide?')
  })

  it('listens during auto-login, and the question waits for it', async () => {
    const { app, server, getProfile, relaunch } = await launchSignedIn()
    const { email: username, password } = passwordLogin
    await app.savedLogins.saveLogin(getProfile('Home'), { username, password, totpSecret: null })
    await app.profiles.updateProfile(getProfile('Home').id, { autoLogin: true })
    const answer = server.queueManualAnswer()
    const { services } = await relaunch(createLinkLaunchOptions(DEFAULT_VOICE_LINK))
    services.biometrics.result = 'manual'
    server.expireSessions()

    await waitFor(() => expect(services.biometrics.promptMessages).toHaveLength(1))
    await sayUtterance(services, 'When is high tide?')
    services.biometrics.answerPrompt('succeeded')

    expect(await answer.waitForQuestion()).toBe('When is high tide?')
  })

  it('leads to Welcome when there is no profile', async () => {
    const { services } = await launchTestApp(createLinkLaunchOptions(DEFAULT_VOICE_LINK))

    expect(await screen.findByRole('button', { name: 'Try demo' })).toBeOnTheScreen()
    expect(services.recognizer.starts).toEqual([])
  })
})

describe('a link at a warm start', () => {
  it('listens on its profile, and loads no page a second time', async () => {
    const testApp = await launchWithTwoProfiles()

    await openSystemLink(testApp.services, testApp.workLink)

    await expectListeningOn(testApp, 'Work')
    expect(testApp.webViews).toMatchObject([{ isDestroyed: false }, { isDestroyed: false }])
  })

  it('listens on the default profile if it names none', async () => {
    const testApp = await launchWithTwoProfiles()
    await switchProfile('Work')

    await openSystemLink(testApp.services, DEFAULT_VOICE_LINK)

    await expectListeningOn(testApp, 'Home')
  })

  it("replaces another profile's running answer without an error message", async () => {
    const testApp = await launchWithTwoProfiles()
    const { services, server } = testApp
    server.queueManualAnswer().sendText('The moon pulls on the sea. It')
    await askByVoice(services, 'How do tides work?')
    await waitForSpokenTexts(services, ['The moon pulls on the sea.'])

    await openSystemLink(services, testApp.workLink)

    await expectListeningOn(testApp, 'Work')
    expect(services.systemVoice.spokenTexts).toEqual(['The moon pulls on the sea.'])
  })

  it('only opens its profile without voice=1', async () => {
    const { services, workQuery } = await launchWithTwoProfiles()

    await openSystemLink(services, `earshot://chat?${workQuery}`)

    await screen.findByRole('tab', { name: 'Work', selected: true })
    expect(screen.getByRole('button', { name: 'Start voice chat' })).toBeOnTheScreen()
  })

  it('shows a message for an unknown profile, and does not listen on another', async () => {
    const { services } = await launchWithTwoProfiles()

    await openSystemLink(services, 'earshot://chat?profile=deleted&voice=1')

    expect(await screen.findByText(/^That profile no longer exists/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Start voice chat' })).toBeOnTheScreen()
    expect(services.recognizer.starts).toEqual([])
  })

  it('ignores a question and a server address among its parameters', async () => {
    const { services, server, requests } = await launchWithTwoProfiles()
    const answer = server.queueManualAnswer()
    const extraQuery = `prompt=injected&submit=true&url=${server.url}/injected`

    await openSystemLink(services, `${DEFAULT_VOICE_LINK}&${extraQuery}`)
    await sayUtterance(services, 'When is high tide?')
    await answer.waitForQuestion()

    expect(getQuestionTexts(server)).toEqual(['When is high tide?'])
    expect(requests.filter(({ url }) => url.includes('injected'))).toEqual([])
  })

  it('starts one session, and no other on return to the app or to the chat', async () => {
    const testApp = await launchWithTwoProfiles()
    const { services } = testApp
    await openSystemLink(services, testApp.workLink)
    await expectListeningOn(testApp, 'Work')
    await pressButton('Stop')

    await testApp.setScreenLocked(true)
    await testApp.setScreenLocked(false)
    await openSettings()
    await pressButton('Close')

    await screen.findByRole('button', { name: 'Start voice chat' })
    expect(services.recognizer.starts).toHaveLength(1)
  })
})

describe('a link over an open sheet', () => {
  it('closes the profile editor', async () => {
    const testApp = await launchWithTwoProfiles()
    await openProfileEditor('Home')
    await screen.findByLabelText('Name')

    await openSystemLink(testApp.services, testApp.workLink)

    await expectListeningOn(testApp, 'Work')
  })

  it('closes Settings from a nested page', async () => {
    const testApp = await launchWithTwoProfiles()
    await openSettings()
    await pressButton(/^Voice language/)
    await screen.findByRole('radio', { name: /German/ })

    await openSystemLink(testApp.services, testApp.workLink)

    await expectListeningOn(testApp, 'Work')
  })

  it('closes an editor above Settings', async () => {
    const testApp = await launchWithTwoProfiles()
    await openSettings()
    await pressButton('2 profiles')
    await pressButton(/^Home/)
    await screen.findByLabelText('Name')

    await openSystemLink(testApp.services, testApp.workLink)

    await expectListeningOn(testApp, 'Work')
  })

  it('asks before it discards unsaved changes', async () => {
    const { services, workLink } = await launchWithTwoProfiles()
    services.system.acceptsConfirmations = false
    await openProfileEditor('Home')
    await typeText('Name', 'Cabin')

    await openSystemLink(services, workLink)
    await waitFor(() => expect(services.system.confirmationRequests).toHaveLength(1))
    await flushPromises()

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin')
  })
})

describe('a link to an unknown route', () => {
  const UNKNOWN_LINK = 'earshot://no/such/screen'

  /** Android's router never sees the link, so its app stays on the chat. */
  async function returnToChat() {
    if (Platform.OS === 'ios') await pressButton('Back to the chat')
    await screen.findByRole('tab', { name: 'Home', selected: true })
  }

  it('has a way to the chat at a cold start', async () => {
    await launchSignedIn(createLinkLaunchOptions(UNKNOWN_LINK))

    await returnToChat()

    expect(screen.UNSAFE_getAllByType(HomeScreen)).toHaveLength(1)
  })

  it('has a way back to the same page at a warm start', async () => {
    const { services, webViews } = await launchWithTwoProfiles()

    await openSystemLink(services, UNKNOWN_LINK)
    await returnToChat()

    expect(webViews).toMatchObject([{ isDestroyed: false }])
  })
})
