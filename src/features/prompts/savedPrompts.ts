import { z } from 'zod/v3'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { logCommandError, type PageConnection } from '@/features/pages/pageConnection'
import { findProfile } from '@/features/profiles/profile'
import type { Profiles, ProfilesState } from '@/features/profiles/profiles'
import { logError } from '@/lib/logError'
import type { RecordStorage } from '@/lib/recordStorage'
import { createTaskQueue } from '@/lib/taskQueue'
import type { PageEvent } from '@/page-script/protocol'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/system'

const KEY_PREFIX = 'prompts/'

// Android cannot read a stored value above 2 MB, and a character takes up to three bytes.
const MAX_CACHED_CHARACTER_COUNT = 500_000

const promptCacheSchema = z.object({
  profileId: z.string(),
  /** The cache describes the account in this data store, and no other. */
  dataStoreId: z.string(),
  isSignedIn: z.boolean(),
  userName: z.string(),
  prompts: z.array(z.object({ id: z.string(), title: z.string(), text: z.string() })),
  /** Null until a read succeeds. */
  fetchedAt: z.string().datetime().nullable(),
})
const CACHE_FORMAT = { version: 1, schema: promptCacheSchema }

export type PromptCache = z.infer<typeof promptCacheSchema>

type PromptList = Pick<PromptCache, 'userName' | 'prompts' | 'fetchedAt'>

const EMPTY_LIST: PromptList = { userName: '', prompts: [], fetchedAt: null }

export interface SavedPrompts {
  /** A profile has no cache until its page has shown a login form or a chat. */
  store: StoreApi<{ cachesByProfileId: ReadonlyMap<string, PromptCache> }>
  /** Call it after the profiles have loaded. */
  loadPrompts(): Promise<void>
  /** Keeps the profile's cache up to date from a page, which must not have loaded yet. */
  watchPage(profileId: string, connection: PageConnection): Unsubscribe
  removePrompts(profileId: string): Promise<void>
}

interface SavedPromptsDependencies {
  services: Pick<Services, 'scheduler'>
  records: RecordStorage
  profiles: Profiles
}

export function createSavedPrompts({
  services: { scheduler },
  records,
  profiles,
}: SavedPromptsDependencies): SavedPrompts {
  const store: SavedPrompts['store'] = createStore(() => ({ cachesByProfileId: new Map() }))
  const enqueueTask = createTaskQueue()

  function getDataStoreId(profileId: string): string | undefined {
    return findProfile(profiles.store.getState().profiles, profileId)?.dataStoreId
  }

  /** Changes the store at once: a signed-out status must hold even if its write fails. */
  function saveCache(profileId: string, cache: PromptCache | null): Promise<void> {
    const cachesByProfileId = new Map(store.getState().cachesByProfileId)
    if (cache) cachesByProfileId.set(profileId, cache)
    else cachesByProfileId.delete(profileId)
    store.setState({ cachesByProfileId })

    const key = KEY_PREFIX + profileId
    return enqueueTask(() =>
      cache ? records.writeRecord(key, CACHE_FORMAT, cache) : records.removeRecord(key),
    )
  }

  function removeStaleCaches(state: ProfilesState): void {
    const dataStoreIds = new Map(state.profiles.map(({ id, dataStoreId }) => [id, dataStoreId]))
    for (const { profileId, dataStoreId } of store.getState().cachesByProfileId.values()) {
      // A deleted profile's cache goes through `removePrompts`.
      const currentDataStoreId = dataStoreIds.get(profileId) ?? dataStoreId
      if (currentDataStoreId !== dataStoreId) saveCache(profileId, null).catch(logError)
    }
  }

  function watchPage(profileId: string, connection: PageConnection): Unsubscribe {
    const dataStoreId = getDataStoreId(profileId)
    let isSignedIn = false
    let isReading = false
    /** Increases at each sign-out, so that a read of the previous account is discarded. */
    let signOutCount = 0

    function updateCache(list?: PromptList): void {
      if (dataStoreId === undefined || dataStoreId !== getDataStoreId(profileId)) return
      const cache = store.getState().cachesByProfileId.get(profileId)
      if (!list && cache?.isSignedIn === isSignedIn) return
      const nextCache = { ...EMPTY_LIST, ...cache, ...list, profileId, dataStoreId, isSignedIn }
      saveCache(profileId, nextCache).catch(logError)
    }

    async function refreshPrompts(): Promise<void> {
      if (isReading) return
      isReading = true
      const initialSignOutCount = signOutCount
      try {
        const list = await readPromptList(connection)
        const fetchedAt = new Date(scheduler.getTimeMs()).toISOString()
        if (signOutCount === initialSignOutCount) updateCache({ ...list, fetchedAt })
      } catch (error) {
        logCommandError(error)
      }
      isReading = false
    }

    function markSignedOut(list?: PromptList): void {
      isSignedIn = false
      signOutCount += 1
      updateCache(list)
    }

    function handlePageEvent(event: PageEvent): void {
      if (event.type === 'loggedOut') markSignedOut(EMPTY_LIST)
      if (event.type !== 'pageStateChanged') return
      if (['login', 'totp', 'account'].includes(event.kind)) markSignedOut()
      if (event.kind === 'chat') {
        isSignedIn = true
        updateCache()
        void refreshPrompts()
      }
    }

    const unsubscribePage = connection.subscribe(handlePageEvent)
    const unsubscribeProfiles = profiles.store.subscribe((next, previous) => {
      const isActivated =
        next.activeProfileId === profileId && previous.activeProfileId !== profileId
      if (isActivated && isSignedIn) void refreshPrompts()
    })
    return () => {
      unsubscribePage()
      unsubscribeProfiles()
    }
  }

  profiles.store.subscribe(removeStaleCaches)

  return {
    store,
    async loadPrompts() {
      const caches = await records.readRecords(KEY_PREFIX, CACHE_FORMAT)
      store.setState({
        cachesByProfileId: new Map(caches.map((cache) => [cache.profileId, cache])),
      })
      removeStaleCaches(profiles.store.getState())
    },
    watchPage,
    removePrompts: (profileId) => saveCache(profileId, null),
  }
}

async function readPromptList(connection: PageConnection): Promise<Omit<PromptList, 'fetchedAt'>> {
  const prompts: PromptCache['prompts'] = []
  let userName = ''
  let characterCount = 0
  const unsubscribe = connection.subscribe((event) => {
    if (event.type !== 'promptsListed') return
    userName = event.userName
    for (const prompt of event.prompts) {
      const length = JSON.stringify(prompt).length
      if (prompt.text.trim() === '' || characterCount + length > MAX_CACHED_CHARACTER_COUNT)
        continue
      characterCount += length
      prompts.push(prompt)
    }
  })
  await connection.sendCommand({ type: 'listPrompts' }).finally(unsubscribe)
  return { userName, prompts }
}
