import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { launchHeadlessApp } from '../../../dev/headlessApp'

import { getLoginNotice } from './loginNotice'
import { getLoginStatus } from './loginStatuses'
import { generateTotpCode } from './totp'

const CREDENTIAL = { username: 'user', password: 'password', totpSecret: 'GEZDGNBVGY3TQOJQ' }
const LAN_URL = 'http://192.168.1.20:3080'

function mountProfile(app, profile) {
  const scriptedPage = app.mountPage(profile.id)
  const { page, commands, sendEvent, showKind } = scriptedPage
  return {
    app,
    profile,
    ...scriptedPage,
    countLogins: () => commands.filter(({ type }) => type === 'submitLogin').length,
    getNotice: () =>
      getLoginNotice(
        profile,
        page.store.getState(),
        getLoginStatus(app.autoLogin.statusStore.getState(), profile.id),
      ),
    rejectLogin: (reason, retryAfterSeconds = null) =>
      sendEvent({ type: 'loginRejected', reason, retryAfterSeconds }),
    async acceptLogin(nextKind) {
      await sendEvent({ type: 'loginAccepted' })
      await showKind('loading')
      await showKind(nextKind)
    },
    async requestLogin() {
      app.autoLogin.requestLogin(page)
      await flushPromises()
    },
  }
}

async function setUpProfile(fields = {}, credential = CREDENTIAL) {
  const app = await launchHeadlessApp()
  const profile = await app.addProfile({ autoLogin: true, ...fields })
  await app.savedLogins.saveLogin(profile, credential)
  return mountProfile(app, profile)
}

async function openLoginForm(fields, credential) {
  const context = await setUpProfile(fields, credential)
  await context.showKind('login')
  return context
}

async function failTwice() {
  const context = await openLoginForm()
  await context.rejectLogin('credentials')
  await context.rejectLogin('credentials')
  return context
}

async function relaunchOnLoginForm({ app, profile }) {
  const context = mountProfile(await app.relaunch(), profile)
  await context.showKind('login')
  return context
}

describe('when it starts', () => {
  it('submits nothing before the biometric prompt is answered', async () => {
    const { app, showKind, countLogins } = await setUpProfile()
    app.services.biometrics.result = 'manual'

    await showKind('login')

    expect(countLogins()).toBe(0)
  })

  it('waits until the profile is the active one', async () => {
    const { app, profile, showKind, countLogins } = await setUpProfile()
    await app.addProfile()
    await showKind('login')
    const inactiveLoginCount = countLogins()

    app.profiles.activateProfile(profile.id)
    await flushPromises()

    expect([inactiveLoginCount, countLogins()]).toEqual([0, 1])
  })

  it('does not prompt in the background', async () => {
    const { app, showKind } = await setUpProfile()
    app.services.system.setForeground(false)

    await showKind('login')

    expect(app.services.biometrics.promptMessages).toEqual([])
  })

  it('does not prompt again after a cancel and a reload', async () => {
    const { app, showKind } = await setUpProfile()
    app.services.biometrics.result = 'cancelled'
    await showKind('login')

    await showKind('login', 'document-2')

    expect(app.services.biometrics.promptMessages).toHaveLength(1)
  })

  it('waits for a tap on a plain-http address', async () => {
    const { countLogins, getNotice } = await openLoginForm({ url: LAN_URL })

    expect([countLogins(), getNotice().action.label]).toEqual([0, 'Sign in to 192.168.1.20:3080'])
  })

  it('needs a new tap for each sign-in on a plain-http address', async () => {
    const { app, requestLogin, acceptLogin, showKind, countLogins } = await openLoginForm({
      url: LAN_URL,
    })
    await requestLogin()
    await acceptLogin('chat')
    await app.services.scheduler.advanceTime(60_000)

    await showKind('login', 'document-2')

    expect(countLogins()).toBe(1)
  })

  it('forgets a tap on a plain-http address when the user leaves the app', async () => {
    const { app, requestLogin, showKind, countLogins } = await setUpProfile({ url: LAN_URL })
    await showKind('totp')
    await requestLogin()
    app.services.system.setForeground(false)
    app.services.system.setForeground(true)

    await showKind('login', 'document-2')

    expect(countLogins()).toBe(0)
  })

  it('does not submit a login that was saved for another origin', async () => {
    const { app, profile } = await setUpProfile()
    const movedProfile = await app.profiles.updateProfile(profile.id, {
      url: 'https://other.earshot.test',
    })
    const { showKind, countLogins } = mountProfile(app, movedProfile)

    await showKind('login')

    expect(countLogins()).toBe(0)
  })

  it('says that it needs LibreChat on another page', async () => {
    const { showKind, getNotice } = await setUpProfile()

    await showKind('unsupported')

    expect(getNotice().title).toBe('Automatic sign-in needs LibreChat')
  })
})

describe('the code step', () => {
  it('submits the current code', async () => {
    const { app, showKind, commands } = await openLoginForm()

    await showKind('totp')

    const code = generateTotpCode(CREDENTIAL.totpSecret, app.services.scheduler.getTimeMs())
    expect(commands.at(-1)).toEqual({ type: 'submitTotpCode', code })
  })

  it('is left to the user without a secret', async () => {
    const { showKind, getNotice } = await openLoginForm({}, { ...CREDENTIAL, totpSecret: null })

    await showKind('totp')

    expect(getNotice().title).toBe('Enter your two-factor code')
  })

  it('stops after two wrong codes', async () => {
    const { showKind, rejectLogin, commands } = await openLoginForm()
    await showKind('totp')

    await rejectLogin('code')
    await rejectLogin('code')

    expect(commands.map(({ type }) => type)).toEqual([
      'submitLogin',
      'submitTotpCode',
      'submitTotpCode',
    ])
  })
})

describe('after two failures', () => {
  it('stays stopped after a relaunch', async () => {
    const { countLogins } = await relaunchOnLoginForm(await failTwice())

    expect(countLogins()).toBe(0)
  })

  it('runs again when the user retries', async () => {
    const { requestLogin, countLogins } = await failTwice()

    await requestLogin()

    expect(countLogins()).toBe(3)
  })

  it('runs again when the login is edited', async () => {
    const { app, profile, commands } = await failTwice()

    await app.savedLogins.saveLogin(profile, { ...CREDENTIAL, password: 'corrected' })
    await flushPromises()

    expect(commands.at(-1).password).toBe('corrected')
  })

  it('stays stopped when storage fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    const { app, rejectLogin, showKind, countLogins } = await openLoginForm()
    app.services.storage.failsWrites = true
    await rejectLogin('credentials')
    await rejectLogin('credentials')

    await showKind('login', 'document-2')

    expect(countLogins()).toBe(2)
  })
})

describe("the server's other answers", () => {
  it('pauses until Retry-After on a 429', async () => {
    const { app, rejectLogin, countLogins } = await openLoginForm()
    await rejectLogin('rateLimited', 120)

    await app.services.scheduler.advanceTime(119_000)
    const pausedLoginCount = countLogins()
    await app.services.scheduler.advanceTime(1_000)

    expect([pausedLoginCount, countLogins()]).toEqual([1, 2])
  })

  it.each(['rateLimited', 'banned'])('makes no attempt after %s and a relaunch', async (reason) => {
    const context = await openLoginForm()
    await context.rejectLogin(reason)

    expect((await relaunchOnLoginForm(context)).countLogins()).toBe(0)
  })

  it('does not count an unreachable server as a failure', async () => {
    const { app, profile, rejectLogin } = await openLoginForm()

    await rejectLogin('unreachable')

    expect(getLoginStatus(app.autoLogin.statusStore.getState(), profile.id).failureCount).toBe(0)
  })

  it('names the secure cookie when a login over http bounces twice', async () => {
    const { acceptLogin, getNotice } = await openLoginForm({ url: 'http://localhost:3080' })

    await acceptLogin('login')
    await acceptLogin('login')

    expect(getNotice().message).toContain('secure cookie')
  })

  it('forgets a failure once a session lasts', async () => {
    const { app, profile, rejectLogin, acceptLogin } = await openLoginForm()
    await rejectLogin('credentials')

    await acceptLogin('chat')
    await app.services.scheduler.advanceTime(10_000)

    expect(getLoginStatus(app.autoLogin.statusStore.getState(), profile.id).failureCount).toBe(0)
  })
})

describe('a deliberate logout', () => {
  async function logOut() {
    const context = await setUpProfile()
    await context.showKind('chat')
    await context.sendEvent({ type: 'loggedOut' })
    await context.showKind('login')
    return context
  }

  it('is respected after a relaunch', async () => {
    expect((await relaunchOnLoginForm(await logOut())).countLogins()).toBe(0)
  })

  it('ends when the user signs in by hand', async () => {
    const { acceptLogin, showKind, countLogins } = await logOut()
    await acceptLogin('chat')

    await showKind('login', 'document-2')

    expect(countLogins()).toBe(1)
  })
})
