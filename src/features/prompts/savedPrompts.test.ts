import type { PageKind } from '@/page-script/protocol'

import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { createTestVoiceApp, type TestVoiceApp } from '../../../dev/voice/testVoiceApp'

const BRIEFING = { id: 'briefing', title: 'Briefing', text: 'Brief me' }
const WEATHER = { id: 'weather', title: 'Weather', text: 'Is it raining?' }

let app: TestVoiceApp
let unwatchPage: () => void

function setServerPrompts(...chunks: (typeof BRIEFING)[][]) {
  const { page } = app.home
  page.handleCommand = () =>
    chunks.forEach((prompts) => page.emitEvent({ type: 'promptsListed', userName: 'Sam', prompts }))
}

function showPage(kind: PageKind) {
  app.home.page.emitEvent({ type: 'pageStateChanged', documentId: 'document-1', kind })
  return flushPromises()
}

function getCache({ savedPrompts, home } = app) {
  return savedPrompts.store.getState().cachesByProfileId.get(home.id)
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation()
  app = await createTestVoiceApp()
  unwatchPage = app.savedPrompts.watchPage(app.home.id, app.home.page.connection)
  setServerPrompts([BRIEFING])
  await showPage('chat')
})

it('caches the prompts, the user name and the status of a signed-in page', () => {
  expect(getCache()).toMatchObject({ isSignedIn: true, userName: 'Sam', prompts: [BRIEFING] })
})

it('has the cache after a relaunch', async () => {
  expect(getCache(await createTestVoiceApp(app.services))).toEqual(getCache())
})

it('leaves out a prompt that would exceed the cache limit', async () => {
  setServerPrompts([{ ...BRIEFING, text: 'a'.repeat(500_000) }, WEATHER])

  await showPage('chat')

  expect(getCache().prompts).toEqual([WEATHER])
})

it('concatenates the chunks of a list', async () => {
  setServerPrompts([BRIEFING], [WEATHER])

  await showPage('chat')

  expect(getCache().prompts).toEqual([BRIEFING, WEATHER])
})

it('leaves out a prompt without text', async () => {
  setServerPrompts([{ ...BRIEFING, text: ' ' }])

  await showPage('chat')

  expect(getCache().prompts).toEqual([])
})

it('keeps the cache when a read fails part-way', async () => {
  setServerPrompts([WEATHER])
  app.home.page.commandFailures.listPrompts = 'requestFailed'

  await showPage('chat')

  expect(getCache().prompts).toEqual([BRIEFING])
})

it('reads again when the profile becomes the active one', async () => {
  setServerPrompts([WEATHER])

  app.profiles.activateProfile(app.work.id)
  app.profiles.activateProfile(app.home.id)
  await flushPromises()

  expect(getCache().prompts).toEqual([WEATHER])
})

it('marks an expired session as signed out and keeps its prompts', async () => {
  await showPage('login')

  expect(getCache()).toMatchObject({ isSignedIn: false, prompts: [BRIEFING] })
})

it('empties the cache on logout', () => {
  app.home.page.emitEvent({ type: 'loggedOut' })

  expect(getCache()).toMatchObject({ isSignedIn: false, userName: '', prompts: [] })
})

it('discards a read that a logout overtakes', async () => {
  const read = showPage('chat')
  app.home.page.emitEvent({ type: 'loggedOut' })
  await read

  expect(getCache().prompts).toEqual([])
})

it('drops the cache when the site data is cleared', async () => {
  await app.profiles.clearSiteData(app.home.id)

  expect(getCache()).toBeUndefined()
})

it('ignores a page on the retired data store', async () => {
  await app.profiles.clearSiteData(app.home.id)

  await showPage('chat')

  expect(getCache()).toBeUndefined()
})

it('drops a stale cache at launch if its removal had failed', async () => {
  app.services.storage.failNthWrite(2)
  await app.profiles.clearSiteData(app.home.id)

  expect(getCache(await createTestVoiceApp(app.services))).toBeUndefined()
})

it('removes the record of a deleted profile', async () => {
  app.profiles.addCleanup(app.savedPrompts.removePrompts)

  await app.profiles.deleteProfile(app.home.id)

  expect(app.services.storage.values.has(`prompts/${app.home.id}`)).toBe(false)
})

it('leaves no listener on a page that it no longer watches', () => {
  unwatchPage()

  expect(app.home.page.getListenerCount()).toBe(0)
})
