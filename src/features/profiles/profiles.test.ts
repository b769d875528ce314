import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { launchHeadlessApp, PROFILE_FIELDS, SERVER_URL } from '../../../dev/headlessApp'

import { getDefaultProfile } from './profile'
import { getNextAppearance } from './profileAppearance'
import { PROFILE_COLORS } from './profileColors'

async function launchWithProfiles(...names) {
  const app = await launchHeadlessApp()
  const profiles = []
  for (const name of names) profiles.push(await app.addProfile({ name }))
  return [app, ...profiles]
}

function getNames(app) {
  return app.profiles.store.getState().profiles.map(({ name }) => name)
}

it('gives two profiles with the same url separate data stores', async () => {
  const [, first, second] = await launchWithProfiles('A', 'B')

  expect(first.dataStoreId).not.toBe(second.dataStoreId)
})

it('reopens on the last used profile', async () => {
  const [app, , second] = await launchWithProfiles('A', 'B', 'C')
  app.profiles.activateProfile(second.id)
  await flushPromises()

  expect((await app.relaunch()).profiles.store.getState().activeProfileId).toBe(second.id)
})

it('keeps the order across launches', async () => {
  const [app, , , third] = await launchWithProfiles('A', 'B', 'C')

  await app.profiles.moveProfile(third.id, 0)

  expect(getNames(await app.relaunch())).toEqual(['C', 'A', 'B'])
})

it('activates the most recently used profile when the active one is deleted', async () => {
  const [app, , second, third] = await launchWithProfiles('A', 'B', 'C')

  await app.profiles.deleteProfile(third.id)

  expect(app.profiles.store.getState().activeProfileId).toBe(second.id)
})

it('leaves a profile unchanged when its write fails', async () => {
  const [app, profile] = await launchWithProfiles('A')
  app.services.storage.failsWrites = true

  await expect(app.profiles.updateProfile(profile.id, { name: 'B' })).rejects.toThrow()

  expect(getNames(app)).toEqual(['A'])
})

it.each([
  ['starts a new data store for another port', `${SERVER_URL}:8443`, false],
  ['keeps the data store for another path', `${SERVER_URL}/chat`, true],
])('%s', async (_, url, isStoreKept) => {
  const [app, profile] = await launchWithProfiles('A')

  const { dataStoreId } = await app.profiles.updateProfile(profile.id, { url })

  expect(dataStoreId === profile.dataStoreId).toBe(isStoreKept)
})

describe.each(['clearSiteData', 'deleteProfile'])('%s', (methodName) => {
  it('empties the data store at once', async () => {
    const [app, profile] = await launchWithProfiles('A')

    await app.profiles[methodName](profile.id)

    expect(app.services.webHost.clearedDataStoreIds).toEqual([profile.dataStoreId])
  })

  it('deletes the data store at the next launch', async () => {
    const [app, profile] = await launchWithProfiles('A')

    await app.profiles[methodName](profile.id)

    expect((await app.relaunch()).services.webHost.deletedDataStoreIds).toEqual([
      profile.dataStoreId,
    ])
  })
})

it('keeps no record of a deleted profile after the next launch', async () => {
  const [app, profile] = await launchWithProfiles('A')
  await app.mountPage(profile.id).showKind('chat')
  await app.profiles.deleteProfile(profile.id)

  await app.relaunch()

  expect(JSON.stringify([...app.services.storage.values])).not.toContain(profile.id)
})

it.each([
  ['the first profile that is not the demo', [true, false, false], 1],
  ['the demo when there is no other', [true], 0],
])('defaults to %s', (_, demoFlags, expectedIndex) => {
  const profiles = demoFlags.map((isDemo) => ({ isDemo }))

  expect(getDefaultProfile(profiles)).toBe(profiles[expectedIndex])
})

it('offers a new profile the first unused color', () => {
  const profiles = [0, 2].map((index) => ({
    ...PROFILE_FIELDS,
    color: PROFILE_COLORS[index].light,
  }))

  expect(getNextAppearance(profiles).color).toBe(PROFILE_COLORS[1].light)
})
