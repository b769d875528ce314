import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { passwordLogin, totpLogin } from '../dev/testLogins'

import { openProfileEditor, pressButton, sayUtterance, typeText } from './support/appScreen'
import { waitForComposer, waitForLoginForm } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

/** Starts with a session that is still valid, so that nothing signs in before the test acts. */
async function launchWithSavedLogin(login, serverOptions = {}) {
  const server = await startTestServer(serverOptions)
  const sessionCookie = server.createSessionCookie()
  const testApp = await launchTestApp({
    profiles: [{ name: 'Home', url: server.url, autoLogin: true, sessionCookie }],
  })
  const { email: username, password, totpSecret } = login
  await testApp.app.savedLogins.saveLogin(testApp.getProfile('Home'), {
    username,
    password,
    totpSecret,
  })
  const page = await testApp.findPage('Home')
  await waitForComposer(page)
  return { ...testApp, server, page }
}

async function reopenAfterExpiry(login, serverOptions = {}) {
  const { server, relaunch } = await launchWithSavedLogin(login, serverOptions)
  server.expireSessions()
  const testApp = await relaunch()
  return { ...testApp, server, page: await testApp.findPage('Home') }
}

describe('a profile whose session has expired', () => {
  it('lands in the chat after one biometric prompt, with password and code', async () => {
    const { page, services } = await reopenAfterExpiry(totpLogin)

    await waitForComposer(page)

    expect(services.biometrics.promptMessages).toHaveLength(1)
  })

  it('submits a password with quotes, backslashes, markup and emoji unchanged', async () => {
    const login = { ...passwordLogin, password: `a'b"c\\d</script>\${e}🔑` }
    const { page, server } = await reopenAfterExpiry(login, { logins: [login] })

    await waitForComposer(page)

    expect(server.activity.loginAttempts).toMatchObject([{ password: login.password, status: 200 }])
  })

  it('makes two attempts with a wrong password, then asks to check the saved login', async () => {
    const { server } = await reopenAfterExpiry({ ...passwordLogin, password: 'wrong password' })

    await screen.findByText('Check saved login')

    expect(server.activity.loginAttempts).toHaveLength(2)
  })

  it('opens the editor from that toast', async () => {
    await reopenAfterExpiry({ ...passwordLogin, password: 'wrong password' })

    await pressButton('Edit')

    expect(await screen.findByRole('button', { name: /Saved login/ })).toBeOnTheScreen()
  })

  it.each([
    ['a rate limit', { loginFailure: 'rateLimited' }, 'Too many sign-in attempts'],
    ['a ban', { loginFailure: 'banned' }, 'The server has blocked this account'],
    ['a server error', { loginFailure: 'serverError' }, 'Couldn’t sign you in'],
    ['a cookie that is not kept', { keepsSessionCookie: false }, 'The sign-in didn’t last'],
  ])('explains %s', async (_, serverOptions, expectedTitle) => {
    await reopenAfterExpiry(passwordLogin, serverOptions)

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  it('waits for a Turnstile check before it submits', async () => {
    const { page, server } = await reopenAfterExpiry(passwordLogin, { turnstile: 'pending' })
    await screen.findByText('Signing in…')

    server.updateSettings({ turnstile: 'solved' })
    await waitForComposer(page)

    expect(server.activity.loginAttempts).toHaveLength(1)
  })

  it('sends a spoken question again, once, after signing in', async () => {
    const { server, services } = await launchWithSavedLogin(passwordLogin)
    server.queueAnswer({ text: 'It is noon.' })
    await pressButton('Start voice chat')
    server.expireSessions()

    await sayUtterance(services, 'What time is it?')

    await waitFor(() => expect(services.systemVoice.spokenTexts).toEqual(['It is noon.']))
    expect(server.activity.questions).toHaveLength(1)
  })
})

it('stays signed out after a deliberate logout', async () => {
  const { page, server } = await launchWithSavedLogin(passwordLogin)

  await page.getByLabel('More options').click()
  await page.getByText('Log out').click()

  await screen.findByText('You signed out')
  expect(server.activity.loginAttempts).toEqual([])
})

it('signs in with a login that was entered in the editor', async () => {
  const server = await startTestServer()
  const { findPage } = await launchTestApp({ profiles: [{ name: 'Home', url: server.url }] })
  await waitForLoginForm(await findPage('Home'))
  await openProfileEditor('Home')

  fireEvent(await screen.findByLabelText('Sign in automatically'), 'valueChange', true)
  await typeText('Username', ` ${totpLogin.email} `)
  await typeText('Password', totpLogin.password)
  await typeText('2FA secret', totpLogin.totpSecret.toLowerCase())
  await pressButton('Save')

  await waitForComposer(await findPage('Home'))
  expect(server.activity.totpAttempts).toMatchObject([{ status: 200 }])
})

describe('the saved login is never typed into', () => {
  /** Each field's value, once the page has been classified and no sign-in is running. */
  async function readFieldValues({ app, page }, expectedKind) {
    const [{ store }] = app.pages.store.getState().openPages
    await waitFor(() =>
      expect(store.getState()).toMatchObject({ kind: expectedKind, isSigningIn: false }),
    )
    await page.locator('input').first().waitFor()
    return page.locator('input').evaluateAll((inputs) => inputs.map(({ value }) => value).join(''))
  }

  it.each(['register', 'forgot-password', 'reset-password?token=1&userId=1'])(
    'the form at %s',
    async (path) => {
      const testApp = await launchWithSavedLogin(totpLogin)
      testApp.server.expireSessions()

      await testApp.page.goto(`${testApp.server.url}/${path}`)

      expect(await readFieldValues(testApp, 'account')).toBe('')
    },
  )

  it('the enrolment form', async () => {
    const login = { ...passwordLogin, totpSecret: totpLogin.totpSecret }
    const testApp = await reopenAfterExpiry(login, { requiresTotpEnrollment: true })

    await testApp.page.waitForURL(/2fa\/setup/)

    expect(await readFieldValues(testApp, 'account')).toBe('')
  })

  it('the backup code form', async () => {
    const testApp = await reopenAfterExpiry(totpLogin, { totpFailure: 'serverError' })
    await screen.findByText('Couldn’t sign you in')

    await testApp.page.getByText(/backup code/i).click()

    expect(await readFieldValues(testApp, 'account')).toBe('')
  })

  it("another origin's login form", async () => {
    const { page, services } = await launchWithSavedLogin(passwordLogin)
    const otherServer = await startTestServer()

    await page.goto(`${otherServer.url}/login`)
    await waitForLoginForm(page)
    await screen.findByText('Signing in on another site')

    expect(services.biometrics.promptMessages).toEqual([])
  })

  it('a login form in a frame', async () => {
    const { page, server, services } = await launchWithSavedLogin(passwordLogin)
    server.expireSessions()

    await page.evaluate(
      `document.body.append(Object.assign(document.createElement('iframe'), { src: 'login' }))`,
    )
    await page.frameLocator('iframe').getByRole('form', { name: 'Login form' }).waitFor()

    expect(services.biometrics.promptMessages).toEqual([])
  })
})
