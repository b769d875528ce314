import { setUpPageScriptFixture, type ServedPage } from '../../../dev/page-script/pageScriptFixture'
import { passwordLogin, totpLogin } from '../../../dev/testLogins'
import { generateTotpCode } from '../../features/login/totp'

const { openPage, openLogin, openChat } = setUpPageScriptFixture()

function submitLogin(page: ServedPage, { email, password } = passwordLogin) {
  return page.sendCommand({ type: 'submitLogin', username: email, password })
}

async function openTotpForm() {
  const login = await openLogin()
  await submitLogin(login, totpLogin)
  await login.waitForKind('totp')
  return login
}

function getFieldValues({ page }: ServedPage) {
  return page.locator('input').evaluateAll((fields) => fields.map((field) => field.value).join(''))
}

function getEventNames(page: ServedPage) {
  return page.events
    .filter(({ type }) => type !== 'commandCompleted')
    .map((event) => (event.type === 'pageStateChanged' ? event.kind : event.type))
}

it.each([false, true])('signs in with a password (hidden: %s)', async (isHidden) => {
  const login = await openLogin({ isHidden })

  await submitLogin(login)

  await login.waitForKind('chat')
  expect(getEventNames(login)).toEqual(['loading', 'login', 'loginAccepted', 'loading', 'chat'])
})

it('sends special characters in a password unchanged', async () => {
  const login = await openLogin()
  const password = `"'\\ </script> 🔑`

  await submitLogin(login, { ...passwordLogin, password })

  await login.waitForEvent('loginRejected')
  expect(login.server.activity.loginAttempts).toMatchObject([{ password }])
})

it('does not report the password step of a TOTP login as accepted', async () => {
  const totp = await openTotpForm()

  expect(totp.getEvents('loginAccepted')).toEqual([])
})

it('signs in with a TOTP code', async () => {
  const totp = await openTotpForm()
  const code = generateTotpCode(totpLogin.totpSecret, Date.now())

  await totp.sendCommand({ type: 'submitTotpCode', code })

  await totp.waitForKind('chat')
  expect(totp.getEvents('loginAccepted')).toHaveLength(1)
})

it('reports no logout when an accepted login bounces back', async () => {
  const login = await openLogin({ keepsSessionCookie: false })

  await submitLogin(login)

  await login.waitForEvent('pageStateChanged', { kind: 'chat' })
  await login.waitForKind('login')
  expect(login.getEvents('loggedOut')).toEqual([])
})

it('reports a logout before the login form', async () => {
  const chat = await openChat()
  await chat.page.getByRole('button', { name: 'More options' }).click()

  await chat.page.getByRole('menuitem', { name: 'Log out' }).click()

  await chat.waitForKind('login')
  expect(getEventNames(chat).slice(-2)).toEqual(['loggedOut', 'login'])
})

describe('rejections', () => {
  it.each([
    [{ logins: [] }, 'credentials', null],
    [{ loginFailure: 'rateLimited', retryAfterSeconds: 90 }, 'rateLimited', 90],
    [{ loginFailure: 'banned' }, 'banned', null],
    [{ loginFailure: 'serverError' }, 'unreachable', null],
    [{ availability: 'offline' }, 'unreachable', null],
  ] as const)('reports a server with %j as %s', async (settings, reason, retryAfterSeconds) => {
    const login = await openLogin()
    login.server.updateSettings(settings)

    await submitLogin(login)

    expect(await login.waitForEvent('loginRejected')).toMatchObject({ reason, retryAfterSeconds })
  })

  it('reports a wrong code', async () => {
    const totp = await openTotpForm()
    const expiredCode = generateTotpCode(totpLogin.totpSecret, 0)

    await totp.sendCommand({ type: 'submitTotpCode', code: expiredCode })

    expect(await totp.waitForEvent('loginRejected')).toMatchObject({ reason: 'code' })
  })

  it('reports values that the page refuses without a request', async () => {
    const login = await openLogin()

    await submitLogin(login, { ...passwordLogin, email: '' })

    expect(await login.waitForEvent('loginRejected')).toMatchObject({ reason: 'credentials' })
  })
})

describe('Turnstile', () => {
  it('submits once the button is enabled', async () => {
    const login = await openLogin({ turnstile: 'pending' })
    const result = submitLogin(login)
    await login.sendCommand({ type: 'ping' })

    login.server.updateSettings({ turnstile: 'solved' })

    expect(await result).toBe('completed')
    await login.waitForKind('chat')
  })

  it('fails with empty fields after 30 s', async () => {
    const login = await openLogin({ turnstile: 'pending' })
    await login.page.clock.install()
    const result = submitLogin(login)
    await login.sendCommand({ type: 'ping' })

    await login.page.clock.fastForward(30_000)

    expect(await result).toBe('controlUnavailable')
    expect(await getFieldValues(login)).toBe('')
  })
})

describe('forms that are never filled', () => {
  it.each(['register', 'forgot-password', 'reset-password'])('leaves %s empty', async (route) => {
    const account = await openPage({ route })
    await account.page.locator('form').waitFor()

    expect(await submitLogin(account)).toBe('controlUnavailable')
    expect(await getFieldValues(account)).toBe('')
  })

  it('leaves the enrollment form empty', async () => {
    const account = await openPage({ route: 'login/2fa/setup' })
    await account.page.locator('form').waitFor()

    const result = await account.sendCommand({ type: 'submitTotpCode', code: '123456' })

    expect(result).toBe('controlUnavailable')
    expect(await getFieldValues(account)).toBe('')
  })

  it('leaves the backup code form empty', async () => {
    const totp = await openTotpForm()
    await totp.page.getByRole('button', { name: 'Use backup code instead' }).click()

    const result = await totp.sendCommand({ type: 'submitTotpCode', code: '123456' })

    expect(result).toBe('controlUnavailable')
    expect(await getFieldValues(totp)).toBe('')
  })
})
