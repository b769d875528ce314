import { createStore, type StoreApi } from 'zustand/vanilla'

import { findProfile, type Profile } from '@/features/profiles/profile'
import type { Profiles } from '@/features/profiles/profiles'
import { logError } from '@/lib/logError'
import type { RecordStorage } from '@/lib/recordStorage'
import { createRequiredContext } from '@/lib/requiredContext'
import { combineUnsubscribes } from '@/lib/subscriptions'
import type { Toasts } from '@/lib/toasts'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/system'

import { watchDownloads } from './downloads'
import { createLinkRouter, type LinkRouter } from './linkRouter'
import { createPage, type Page } from './page'
import type { AcquirePage } from './pageConnection'
import { getAvailability } from './pageState'
import { watchCookies, watchReachability, watchZoom } from './pageWatchers'
import { createSharedDataStore } from './sharedDataStore'
import { SIGNED_OUT_LEASE } from './signedOutLease'

const MAX_OPEN_PAGE_COUNT = 3

/** Called for every page that opens. The result is called when that page closes. */
type PageWatcher = (page: Page) => Unsubscribe

export interface Pages {
  /** The open pages, oldest first, so that React never has to move a web view. */
  store: StoreApi<{ openPages: Page[] }>
  linkRouter: LinkRouter
  addWatcher(watcher: PageWatcher): void
  /** Opens the active profile's page, and follows the profiles from then on. */
  startPages(): void
  acquirePage: AcquirePage
}

interface PagesDependencies {
  services: Services
  records: RecordStorage
  toasts: Toasts
  profiles: Profiles
}

interface OpenPage {
  page: Page
  unsubscribe: Unsubscribe
}

interface Lease {
  profileId: string
  allowsWindowless: boolean
}

export function createPages({ services, records, toasts, profiles }: PagesDependencies): Pages {
  const { system, webHost } = services
  const store = createStore<{ openPages: Page[] }>(() => ({ openPages: [] }))
  const linkRouter = createLinkRouter(system, toasts)
  const sharedDataStore = webHost.supportsSeparateDataStores()
    ? null
    : createSharedDataStore(webHost, records)
  const openPagesByProfileId = new Map<string, OpenPage>()
  const preparedPages = new WeakSet<Page>()
  const leases = new Set<Lease>()
  const watchers: PageWatcher[] = [
    (page) => watchZoom(page, profiles),
    (page) => watchCookies(page, services),
    (page) => watchReachability(page, services),
    (page) => watchDownloads(page.connection, webHost, toasts),
  ]
  let recentProfileIds: string[] = []

  /** The leased profiles, then the active one, then the recent ones, as far as there is room. */
  function selectOpenProfiles(): Profile[] {
    const { profiles: allProfiles, activeProfileId } = profiles.store.getState()
    // A profile switch ends a phone session, which must not then hold the only data store.
    const leasedProfileIds = [...leases]
      .filter(
        (lease) =>
          !sharedDataStore || lease.allowsWindowless || lease.profileId === activeProfileId,
      )
      .map(({ profileId }) => profileId)
      .reverse()
    recentProfileIds = [...new Set([activeProfileId ?? [], recentProfileIds].flat())]
      .filter((profileId) => findProfile(allProfiles, profileId))
      .slice(0, MAX_OPEN_PAGE_COUNT)

    return [...new Set([...leasedProfileIds, ...recentProfileIds])]
      .flatMap((profileId) => findProfile(allProfiles, profileId) ?? [])
      .slice(0, sharedDataStore ? 1 : MAX_OPEN_PAGE_COUNT)
  }

  async function prepareSharedDataStore(page: Page | null): Promise<void> {
    try {
      const previousOwner = await sharedDataStore?.claimStore(page?.dataStoreId ?? null)
      if (
        profiles.store.getState().profiles.some(({ dataStoreId }) => dataStoreId === previousOwner)
      ) {
        toasts.showToast({
          message:
            'Switching signed you out of the other profile. Update Android System WebView to stay signed in to both.',
        })
      }
      if (page) preparedPages.add(page)
      updateHosts()
    } catch (error) {
      logError(error)
      page?.store.setState({
        progress: null,
        failure: { reason: 'dataStore', url: page.serverUrl },
      })
    }
  }

  function openPage(profile: Profile): void {
    const page: Page = createPage(profile, {
      services,
      linkRouter,
      prepareDataStore: () => void prepareSharedDataStore(page),
      onViewDetached: updateHosts,
      onRestarted() {
        if (profile.id !== profiles.store.getState().activeProfileId) return
        toasts.showToast({ message: 'The page stopped and was reloaded.' })
      },
    })
    const unsubscribe = combineUnsubscribes(...watchers.map((watchPage) => watchPage(page)))
    openPagesByProfileId.set(profile.id, { page, unsubscribe })
    if (sharedDataStore) void prepareSharedDataStore(page)
    else preparedPages.add(page)
  }

  function updateHosts(): void {
    for (const { page } of openPagesByProfileId.values()) {
      if (!preparedPages.has(page)) continue
      const allowsWindowless = [...leases].some(
        (lease) => lease.profileId === page.profileId && lease.allowsWindowless,
      )
      const isWindowless = page.store.getState().host === 'windowless' || !page.hasRunningView()
      page.setHost(allowsWindowless && isWindowless ? 'windowless' : 'view')
    }
  }

  function updatePages(): void {
    const openProfiles = selectOpenProfiles()
    for (const [profileId, { page, unsubscribe }] of openPagesByProfileId) {
      const profile = findProfile(openProfiles, profileId)
      if (profile?.dataStoreId === page.dataStoreId && profile.url === page.serverUrl) continue
      openPagesByProfileId.delete(profileId)
      unsubscribe()
      page.dispose()
    }
    for (const profile of openProfiles) {
      if (!openPagesByProfileId.has(profile.id)) openPage(profile)
    }
    if (sharedDataStore && openProfiles.length === 0) void prepareSharedDataStore(null)

    updateHosts()
    store.setState({ openPages: [...openPagesByProfileId.values()].map(({ page }) => page) })
  }

  const acquirePage: AcquirePage = (profileId, { allowsWindowless }) => {
    // The shared store holds the open profile's login. Clearing it would sign a driver out of both.
    if (sharedDataStore && allowsWindowless && !openPagesByProfileId.has(profileId)) {
      return SIGNED_OUT_LEASE
    }

    const lease = { profileId, allowsWindowless }
    leases.add(lease)
    updatePages()
    const page = openPagesByProfileId.get(profileId)?.page
    if (!page) {
      leases.delete(lease)
      throw new Error(`profileId ${profileId} does not exist`)
    }

    return {
      connection: page.connection,
      getAvailability: () => getAvailability(page.store.getState(), page.serverUrl),
      subscribeAvailability: (listener) => page.store.subscribe(() => listener()),
      retryLoad() {
        if (getAvailability(page.store.getState(), page.serverUrl) === 'unreachable') {
          void page.reloadPage()
        }
      },
      release() {
        if (leases.delete(lease)) updatePages()
      },
    }
  }

  return {
    store,
    linkRouter,
    addWatcher(watcher) {
      watchers.push(watcher)
    },
    startPages() {
      profiles.store.subscribe(updatePages)
      updatePages()
    },
    acquirePage,
  }
}

export const [PagesContext, usePages] = createRequiredContext<Pages>('Pages')
