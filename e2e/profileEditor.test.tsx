import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { passwordLogin } from '../dev/testLogins'

import { openProfileEditor, pressButton, typeText } from './support/appScreen'
import { waitForComposer, waitForLoginForm } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

async function editProfile({ autoLogin = false } = {}) {
  const server = await startTestServer()
  const sessionCookie = server.createSessionCookie()
  const testApp = await launchTestApp({
    profiles: [{ name: 'Home', url: server.url, autoLogin, sessionCookie }],
  })
  if (autoLogin) {
    const credential = {
      username: passwordLogin.email,
      password: passwordLogin.password,
      totpSecret: null,
    }
    await testApp.app.savedLogins.saveLogin(testApp.getProfile('Home'), credential)
  }
  await waitForComposer(await testApp.findPage('Home'))
  await openProfileEditor('Home')
  return testApp
}

describe('the server check', () => {
  it('finds LibreChat when the address field loses focus', async () => {
    const server = await startTestServer()
    await launchTestApp()
    await pressButton('Add server')

    await typeText('Address', `${server.url}/c/new`)
    fireEvent(screen.getByLabelText('Address'), 'blur')

    expect(await screen.findByText('LibreChat found')).toBeOnTheScreen()
  })

  it('does not block saving when it fails', async () => {
    const server = await startTestServer({ availability: 'offline' })
    await launchTestApp()
    await pressButton('Add server')
    await typeText('Address', server.url)
    fireEvent(screen.getByLabelText('Address'), 'blur')
    await screen.findByText(/Can’t reach this server/)

    await pressButton('Save')

    expect(await screen.findByRole('tab', { name: '127.0.0.1' })).toBeOnTheScreen()
  })
})

describe('typed changes', () => {
  it('stay when the user declines to discard them', async () => {
    const { services } = await editProfile()
    services.system.acceptsConfirmations = false
    await typeText('Name', 'Cabin')

    await pressButton('Close')

    await waitFor(() => expect(services.system.confirmationRequests).toHaveLength(1))
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin')
  })

  it('stay when the save fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    const { services } = await editProfile()
    await typeText('Name', 'Cabin')
    services.storage.failsWrites = true

    await pressButton('Save')

    await screen.findByText(/Couldn’t save/)
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin')
  })

  it('are saved without a question', async () => {
    const { services } = await editProfile()
    await typeText('Name', 'Cabin')

    await pressButton('Save')

    await screen.findByRole('tab', { name: 'Cabin' })
    expect(services.system.confirmationRequests).toEqual([])
  })
})

it('signs the profile out when its site data is cleared', async () => {
  const { findPage, webViews } = await editProfile()

  await pressButton('Clear site data')

  await waitFor(() => expect(webViews).toHaveLength(2))
  await waitForLoginForm(await findPage('Home'))
})

it('returns to Welcome after the last profile is deleted', async () => {
  await editProfile()

  await pressButton('Delete profile')

  expect(await screen.findByRole('button', { name: 'Try demo' })).toBeOnTheScreen()
})

it("shares the profile's link", async () => {
  const { services, getProfile } = await editProfile()

  await pressButton(/Share link/)

  expect(services.system.sharedTexts).toEqual([
    `earshot://chat?profile=${getProfile('Home').id}&voice=1`,
  ])
})

describe('a saved login', () => {
  it('is shown after authentication', async () => {
    const { services } = await editProfile({ autoLogin: true })

    await pressButton(/Saved login/)

    expect(await screen.findByLabelText('Password')).toHaveDisplayValue(passwordLogin.password)
    expect(services.biometrics.promptMessages).toHaveLength(1)
  })

  it('says why it stays locked on a phone that has lost its biometrics', async () => {
    const { services, app } = await editProfile({ autoLogin: true })
    services.biometrics.hasEnrollment = false
    services.system.setForeground(true)
    await waitFor(() => expect(app.loginLock.store.getState().isBiometricsEnrolled).toBe(false))

    await pressButton(/Saved login/)

    expect(await screen.findByText(/turn the lock off in Settings/)).toBeOnTheScreen()
  })

  it('has to be entered again for another origin', async () => {
    await editProfile({ autoLogin: true })
    const otherServer = await startTestServer()
    await typeText('Address', otherServer.url)

    await pressButton('Save')

    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('')
  })
})

describe('the demo', () => {
  async function openDemo() {
    const server = await startTestServer()
    const testApp = await launchTestApp({
      configureServices: (services) => (services.config.demoUrl = server.url),
    })
    await pressButton('Try demo')
    await screen.findByText('This is a public demo')
    return testApp
  }

  it('says only once that it is a public server', async () => {
    const { relaunch } = await openDemo()

    await relaunch()

    await screen.findByLabelText(/Connected/)
    expect(screen.queryByText('This is a public demo')).toBeNull()
  })

  it('can be deleted', async () => {
    await openDemo()
    await openProfileEditor('Demo')

    await pressButton('Delete profile')

    expect(await screen.findByRole('button', { name: 'Try demo' })).toBeOnTheScreen()
  })
})
