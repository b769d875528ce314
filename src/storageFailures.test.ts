import { flushPromises } from '../dev/fakes/fakeScheduler'
import { launchHeadlessApp } from '../dev/headlessApp'

const OLD_LOGIN = { username: 'user', password: 'old password', totpSecret: null }
const NEW_LOGIN = { ...OLD_LOGIN, password: 'new password' }

async function launchWithLogins() {
  const app = await launchHeadlessApp()
  const otherProfile = await app.addProfile({ name: 'Work', autoLogin: true })
  const profile = await app.addProfile({ name: 'Home', autoLogin: true })
  await app.savedLogins.saveLogin(otherProfile, OLD_LOGIN)
  await app.savedLogins.saveLogin(profile, OLD_LOGIN)
  return { app, profile }
}

/** Each profile's name and password, the number of logins in the keychain, and the lock. */
async function describeStoredData(app) {
  const entries = []
  for (const profile of app.profiles.store.getState().profiles) {
    const { credential } = await app.savedLogins.unlockLogin(profile, 'Test')
    entries.push(`${profile.name}: ${credential?.password ?? 'none'}`)
  }
  const loginCount = [...app.services.secretStorage.values.keys()].filter((key) =>
    key.startsWith('login.'),
  ).length
  const lock = app.loginLock.store.getState().isEnabled ? 'locked' : 'unlocked'
  return `${entries.sort().join(', ')}; ${loginCount} stored; ${lock}`
}

const UNCHANGED = 'Home: old password, Work: old password; 2 stored; locked'

const OPERATIONS = {
  'adding a profile with a login': {
    async run(app) {
      await app.savedLogins.saveLogin(
        await app.addProfile({ name: 'Lab', autoLogin: true }),
        NEW_LOGIN,
      )
    },
    expectedStates: [
      UNCHANGED,
      'Home: old password, Lab: none, Work: old password; 2 stored; locked',
      'Home: old password, Lab: new password, Work: old password; 3 stored; locked',
    ],
  },
  'replacing a login': {
    run: (app, profile) => app.savedLogins.saveLogin(profile, NEW_LOGIN),
    expectedStates: [UNCHANGED, 'Home: new password, Work: old password; 2 stored; locked'],
  },
  'turning auto-login off': {
    run: (app, profile) => app.profiles.updateProfile(profile.id, { autoLogin: false }),
    expectedStates: [UNCHANGED, 'Home: none, Work: old password; 1 stored; locked'],
  },
  'deleting a profile': {
    run: (app, profile) => app.profiles.deleteProfile(profile.id),
    expectedStates: [UNCHANGED, 'Work: old password; 1 stored; locked'],
  },
  'reordering profiles': {
    run: (app, profile) => app.profiles.moveProfile(profile.id, 0),
    expectedStates: [UNCHANGED],
  },
  'turning the lock off': {
    run: (app) => app.loginLock.setLockEnabled(false),
    expectedStates: [UNCHANGED, 'Home: old password, Work: old password; 2 stored; unlocked'],
  },
}

/** Runs `operation` once for each of its writes, failing that write, and once with no failure. */
async function collectStatesAfterFailures(operation) {
  const states = new Set()
  for (const storageName of ['storage', 'secretStorage']) {
    for (let writeNumber = 1, hasFailed = true; hasFailed; writeNumber += 1) {
      const { app, profile } = await launchWithLogins()
      const storage = app.services[storageName]
      const failingWriteCount = storage.writeCount + writeNumber
      storage.failNthWrite(writeNumber)

      await Promise.allSettled([operation(app, profile)])
      await flushPromises()

      hasFailed = storage.writeCount >= failingWriteCount
      // The failure may still be armed, and then hits this launch instead.
      await app.relaunch()
      states.add(await describeStoredData(await app.relaunch()))
    }
  }
  return states
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation())

it.each(Object.entries(OPERATIONS))(
  'loses nothing and orphans no secret when a write fails while %s',
  async (_, { run, expectedStates }) => {
    expect(await collectStatesAfterFailures(run)).toEqual(new Set(expectedStates))
  },
)

it('keeps the login of a profile whose record is corrupt', async () => {
  const { app, profile } = await launchWithLogins()
  app.services.storage.values.set(`profile/${profile.id}`, '{')

  expect(await describeStoredData(await app.relaunch())).toBe(
    'Work: old password; 2 stored; locked',
  )
})

it('reports a corrupt profile record', async () => {
  const { app, profile } = await launchWithLogins()
  app.services.storage.values.set(`profile/${profile.id}`, '{')

  expect((await app.relaunch()).getToastMessages()).toEqual([expect.stringContaining('damaged')])
})

it('writes no secret to plain storage', async () => {
  const { app } = await launchWithLogins()

  expect([...app.services.storage.values.values()].join()).not.toContain(OLD_LOGIN.password)
})
