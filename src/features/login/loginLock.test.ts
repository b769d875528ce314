import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { launchHeadlessApp } from '../../../dev/headlessApp'

async function launchWithLogin() {
  const app = await launchHeadlessApp()
  const profile = await app.addProfile({ autoLogin: true })
  await app.savedLogins.saveLogin(profile, {
    username: 'user',
    password: 'secret',
    totpSecret: null,
  })
  return { app, profile }
}

it.each([true, false])(
  'defaults to %s when biometric enrollment is the same',
  async (hasEnrollment) => {
    const services = createFakeServices()
    services.biometrics.hasEnrollment = hasEnrollment

    const app = await launchHeadlessApp(services)

    expect(app.loginLock.store.getState().isEnabled).toBe(hasEnrollment)
  },
)

it('stays on when the enrollment is removed after a login was saved', async () => {
  const { app } = await launchWithLogin()

  app.services.biometrics.hasEnrollment = false
  app.services.system.setForeground(true)
  await flushPromises()

  expect(app.loginLock.store.getState().isEnabled).toBe(true)
})

it('stays on when the prompt to turn it off is cancelled', async () => {
  const { app } = await launchWithLogin()
  app.services.biometrics.result = 'cancelled'

  await app.loginLock.setLockEnabled(false)

  expect(app.loginLock.store.getState().isEnabled).toBe(true)
})

it('reads no secret when the prompt is cancelled', async () => {
  const { app, profile } = await launchWithLogin()
  app.services.biometrics.result = 'cancelled'

  await app.savedLogins.unlockLogin(profile, 'Test')

  expect(app.services.secretStorage.readKeys).not.toContain(`login.${profile.id}`)
})

it('removes the saved logins when it is turned off without authentication', async () => {
  const { app, profile } = await launchWithLogin()
  app.services.biometrics.hasEnrollment = false

  await app.loginLock.setLockEnabled(false)
  await flushPromises()

  expect(await app.savedLogins.unlockLogin(profile, 'Test')).toEqual({ status: 'missing' })
})
