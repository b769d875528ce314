import { DEFAULT_ZOOM_PERCENT, findProfile } from '@/features/profiles/profile'
import type { Profiles } from '@/features/profiles/profiles'
import { logError } from '@/lib/logError'
import { combineUnsubscribes } from '@/lib/subscriptions'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/system'

import type { Page } from './page'
import { logCommandError } from './pageConnection'

/** Applies the profile's zoom to every new document, and again when it changes. */
export function watchZoom({ profileId, connection }: Page, profiles: Profiles): Unsubscribe {
  let documentId: string | null = null
  let appliedZoom = DEFAULT_ZOOM_PERCENT

  function applyZoom(): void {
    const zoom = findProfile(profiles.store.getState().profiles, profileId)?.zoom
    if (documentId === null || zoom === undefined || zoom === appliedZoom) return
    appliedZoom = zoom
    connection.sendCommand({ type: 'setZoom', zoomPercent: zoom }).catch(logCommandError)
  }

  return combineUnsubscribes(
    profiles.store.subscribe(applyZoom),
    connection.subscribe((event) => {
      if (event.type !== 'pageStateChanged' || event.documentId === documentId) return
      documentId = event.documentId
      appliedZoom = DEFAULT_ZOOM_PERCENT
      applyZoom()
    }),
  )
}

/** Android keeps new cookies in memory for a while, and a lost refresh cookie ends the session. */
export function watchCookies(
  { dataStoreId, connection }: Page,
  { system, webHost }: Pick<Services, 'system' | 'webHost'>,
): Unsubscribe {
  function flushCookies(): void {
    webHost.flushCookies(dataStoreId).catch(logError)
  }

  return combineUnsubscribes(
    system.subscribeForeground((isForeground) => {
      if (!isForeground) flushCookies()
    }),
    connection.subscribe((event) => {
      const isSignedIn = event.type === 'pageStateChanged' && event.kind === 'chat'
      if (isSignedIn || event.type === 'loggedOut') flushCookies()
    }),
  )
}

/** Tries an unreachable server again on return to the app, unless a last page would be lost. */
export function watchReachability(page: Page, { system }: Pick<Services, 'system'>): Unsubscribe {
  return system.subscribeForeground((isForeground) => {
    const { failure, hasContent } = page.store.getState()
    if (isForeground && failure?.reason === 'unreachable' && !hasContent) void page.reloadPage()
  })
}
