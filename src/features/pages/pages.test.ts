import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { launchHeadlessApp } from '../../../dev/headlessApp'

async function launchWithProfiles(profileCount, services) {
  const app = await launchHeadlessApp(services)
  const ids = []
  for (let index = 0; index < profileCount; index += 1) ids.push((await app.addProfile()).id)
  await flushPromises()
  return { app, ids }
}

function getOpenIds(app) {
  return app.pages.store.getState().openPages.map(({ profileId }) => profileId)
}

it('opens only the active profile at launch', async () => {
  const { app, ids } = await launchWithProfiles(3)

  expect(getOpenIds(await app.relaunch())).toEqual([ids[2]])
})

it('closes the least recently used page when a fourth opens', async () => {
  const { app, ids } = await launchWithProfiles(4)
  app.profiles.activateProfile(ids[1])

  app.profiles.activateProfile(ids[0])

  expect(getOpenIds(app)).toEqual([ids[1], ids[3], ids[0]])
})

it('keeps a leased page open in place of a more recent one', async () => {
  const { app, ids } = await launchWithProfiles(4)

  app.pages.acquirePage(ids[0], { allowsWindowless: true })

  expect(getOpenIds(app)).toEqual([ids[2], ids[3], ids[0]])
})

it('uses the mounted web view for a car session', async () => {
  const { app, ids } = await launchWithProfiles(1)
  const { page } = app.mountPage(ids[0])

  app.pages.acquirePage(ids[0], { allowsWindowless: true })

  expect(page.store.getState().host).toBe('view')
})

it('moves a car session to a windowless web view when the window closes', async () => {
  const { app, ids } = await launchWithProfiles(1)
  const { page, unmountView } = app.mountPage(ids[0])
  app.pages.acquirePage(ids[0], { allowsWindowless: true })

  unmountView()

  expect(page.store.getState().host).toBe('windowless')
})

it('uses a windowless web view for a car session while the mounted one has not started', async () => {
  const { app, ids } = await launchWithProfiles(1)
  const page = app.getPage(ids[0])
  page.attachView({ evaluateScript: jest.fn(), loadUrl: jest.fn(), goBack: jest.fn() })

  app.pages.acquirePage(ids[0], { allowsWindowless: true })

  expect(page.store.getState().host).toBe('windowless')
})

it('destroys the windowless web view when its lease is released', async () => {
  const { app, ids } = await launchWithProfiles(1)

  app.pages.acquirePage(ids[0], { allowsWindowless: true }).release()

  expect(app.services.webHost.webViews).toMatchObject([{ isWindowless: true, isDestroyed: true }])
})

describe('without separate data stores', () => {
  function launchWithSharedStore(profileCount) {
    const services = createFakeServices()
    services.webHost.hasSeparateDataStores = false
    return launchWithProfiles(profileCount, services)
  }

  it('opens one page at a time', async () => {
    const { app, ids } = await launchWithSharedStore(2)

    expect(getOpenIds(app)).toEqual([ids[1]])
  })

  it('mounts no page while the store cannot be cleared', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    const { app, ids } = await launchWithSharedStore(2)
    app.services.webHost.failsDataStoreChanges = true

    app.profiles.activateProfile(ids[0])
    await flushPromises()

    expect(app.getPage(ids[0]).store.getState()).toMatchObject({
      host: 'none',
      failure: { reason: 'dataStore' },
    })
  })

  it('mounts the page after a retry clears the store', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    const { app, ids } = await launchWithSharedStore(2)
    app.services.webHost.failsDataStoreChanges = true
    app.profiles.activateProfile(ids[0])
    await flushPromises()
    app.services.webHost.failsDataStoreChanges = false

    await app.getPage(ids[0]).reloadPage()
    await flushPromises()

    expect(app.getPage(ids[0]).store.getState().host).toBe('view')
  })

  it("keeps the active profile's login when a car session starts on another profile", async () => {
    const { app, ids } = await launchWithSharedStore(2)
    app.services.webHost.sharedDataStoreClearCount = 0

    app.voiceSession.startSession({ profileId: ids[0], source: 'car' })
    await flushPromises()

    expect(app.services.webHost.sharedDataStoreClearCount).toBe(0)
  })

  it('reports another profile as signed out to a car session', async () => {
    const { app, ids } = await launchWithSharedStore(2)

    app.voiceSession.startSession({ profileId: ids[0], source: 'car' })
    await flushPromises()

    expect(app.voiceSession.store.getState().errorReason).toBe('signedOut')
  })

  it('opens the new active profile while a phone session still holds its page', async () => {
    const { app, ids } = await launchWithSharedStore(2)
    app.pages.acquirePage(ids[1], { allowsWindowless: false })

    app.profiles.activateProfile(ids[0])

    expect(getOpenIds(app)).toEqual([ids[0]])
  })

  it('clears the store when the last profile is deleted', async () => {
    const { app, ids } = await launchWithSharedStore(1)
    app.services.webHost.sharedDataStoreClearCount = 0

    await app.profiles.deleteProfile(ids[0])
    await flushPromises()

    expect(app.services.webHost.sharedDataStoreClearCount).toBe(1)
  })
})
