import type { Page } from '@/features/pages/page'
import { findProfile, type Profile } from '@/features/profiles/profile'
import type { Profiles } from '@/features/profiles/profiles'
import { isLoopbackHost } from '@/lib/localHosts'
import { logError } from '@/lib/logError'
import { createRequiredContext } from '@/lib/requiredContext'
import { combineUnsubscribes } from '@/lib/subscriptions'
import { getHost, isSameOrigin } from '@/lib/urls'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/system'

import { type AttemptResult, attemptLogin, type LoginStep } from './loginAttempt'
import { getLoginStatus, type LoginStatus, type LoginStatuses } from './loginStatuses'
import type { SavedLogins } from './savedLogins'

const MAX_FAILURE_COUNT = 2
// The length of LibreChat's rate limit window, for a 429 without Retry-After.
const DEFAULT_PAUSE_SECONDS = 300
const MIN_PAUSE_SECONDS = 30

export interface AutoLogin {
  statusStore: LoginStatuses['store']
  watchPage(page: Page): Unsubscribe
  /** The user's tap on "Sign in": lifts a stop, and confirms a plain-http host for one sign-in. */
  requestLogin(page: Page): void
}

interface AutoLoginDependencies {
  services: Pick<Services, 'system' | 'scheduler'>
  profiles: Profiles
  savedLogins: SavedLogins
  loginStatuses: LoginStatuses
  /** Called when the second failure stops auto-login. */
  onLoginRejected(profileId: string): void
}

/** On another network, a private address without TLS belongs to someone else's machine. */
export function needsHostConfirmation(serverUrl: string): boolean {
  const { protocol, hostname } = new URL(serverUrl)
  return protocol === 'http:' && !isLoopbackHost(hostname)
}

export function createAutoLogin({
  services: { system, scheduler },
  profiles,
  savedLogins,
  loginStatuses,
  onLoginRejected,
}: AutoLoginDependencies): AutoLogin {
  const confirmedPages = new WeakSet<Page>()

  function getStatus(profileId: string): LoginStatus {
    return getLoginStatus(loginStatuses.store.getState(), profileId)
  }

  /** Returns the step to try again from, or null if the sign-in is over. */
  function recordResult(profileId: string, result: AttemptResult): LoginStep | null {
    switch (result.status) {
      case 'succeeded':
        if (getStatus(profileId).failureCount > 0)
          loginStatuses.updateStatus(profileId, { failureCount: 0 })
        return null
      case 'rateLimited': {
        const pauseSeconds = Math.max(
          MIN_PAUSE_SECONDS,
          result.retryAfterSeconds ?? DEFAULT_PAUSE_SECONDS,
        )
        loginStatuses.updateStatus(profileId, {
          pausedUntilMs: scheduler.getTimeMs() + pauseSeconds * 1000,
        })
        return null
      }
      case 'rejected':
      case 'sessionNotKept': {
        const failureCount = getStatus(profileId).failureCount + 1
        const stopReason = failureCount >= MAX_FAILURE_COUNT ? result.status : null
        loginStatuses.updateStatus(profileId, { failureCount, stopReason })
        if (stopReason) onLoginRejected(profileId)
        return stopReason ? null : result.nextStep
      }
      default:
        loginStatuses.updateStatus(profileId, { stopReason: result.status })
        return null
    }
  }

  async function runLogin(profile: Profile, page: Page, signal: AbortSignal): Promise<void> {
    const unlockResult = await savedLogins.unlockLogin(
      profile,
      `Sign in to ${getHost(profile.url)}`,
    )
    if (unlockResult.status !== 'unlocked') {
      loginStatuses.updateStatus(profile.id, { stopReason: unlockResult.status })
      return
    }

    const { credential } = unlockResult
    let firstStep: LoginStep | null = page.store.getState().kind === 'login' ? 'password' : null
    while (firstStep && !signal.aborted) {
      const result: AttemptResult = await attemptLogin({
        connection: page.connection,
        scheduler,
        credential,
        firstStep,
        signal,
      })
      firstStep = signal.aborted ? null : recordResult(profile.id, result)
    }
  }

  function canStartLogin(profile: Profile, page: Page): boolean {
    const { kind, url, host, isSigningIn } = page.store.getState()
    const { stopReason, pausedUntilMs } = getStatus(profile.id)
    const isFormVisible =
      kind === 'login' &&
      host === 'view' &&
      isSameOrigin(url, profile.url) &&
      profile.id === profiles.store.getState().activeProfileId &&
      system.isForeground()
    const isHostTrusted = !needsHostConfirmation(profile.url) || confirmedPages.has(page)
    return (
      profile.autoLogin &&
      isFormVisible &&
      isHostTrusted &&
      !isSigningIn &&
      !stopReason &&
      !pausedUntilMs
    )
  }

  function watchPage(page: Page): Unsubscribe {
    const { profileId } = page
    const controller = new AbortController()
    let cancelPauseTimer: (() => void) | null = null

    function startLoginIfDue(): void {
      const profile = findProfile(profiles.store.getState().profiles, profileId)
      if (!profile || !canStartLogin(profile, page)) return
      confirmedPages.delete(page)
      page.store.setState({ isSigningIn: true })
      void runLogin(profile, page, controller.signal)
        .catch((error: unknown) => {
          logError(error)
          loginStatuses.updateStatus(profileId, { stopReason: 'cancelled' })
        })
        .finally(() => page.store.setState({ isSigningIn: false }))
    }

    function schedulePauseEnd(): void {
      cancelPauseTimer?.()
      const { pausedUntilMs } = getStatus(profileId)
      if (pausedUntilMs === null) return
      cancelPauseTimer = scheduler.startTimer(
        Math.max(0, pausedUntilMs - scheduler.getTimeMs()),
        () => {
          loginStatuses.updateStatus(profileId, { pausedUntilMs: null })
          if (page.store.getState().kind === 'totp') page.loadServerUrl()
        },
      )
    }

    /** A sign-in by any means ends every stop but the one for a login that the server rejects. */
    function handleSignedIn(): void {
      const { stopReason } = getStatus(profileId)
      if (stopReason && stopReason !== 'rejected' && stopReason !== 'sessionNotKept') {
        loginStatuses.updateStatus(profileId, { stopReason: null })
      }
    }

    schedulePauseEnd()
    return combineUnsubscribes(
      () => controller.abort(),
      () => cancelPauseTimer?.(),
      page.store.subscribe(startLoginIfDue),
      profiles.store.subscribe(startLoginIfDue),
      system.subscribeForeground((isForeground) => {
        // The phone may be on another network when the user returns.
        if (!isForeground) confirmedPages.delete(page)
        startLoginIfDue()
      }),
      loginStatuses.store.subscribe(schedulePauseEnd),
      loginStatuses.store.subscribe(startLoginIfDue),
      page.connection.subscribe((event) => {
        if (event.type === 'pageStateChanged' && event.kind === 'chat') handleSignedIn()
        if (event.type === 'loggedOut' && !getStatus(profileId).stopReason) {
          loginStatuses.updateStatus(profileId, { stopReason: 'loggedOut' })
        }
      }),
    )
  }

  return {
    statusStore: loginStatuses.store,
    watchPage,
    requestLogin(page) {
      confirmedPages.add(page)
      if (page.store.getState().kind !== 'login') page.loadServerUrl()
      loginStatuses.updateStatus(page.profileId, { failureCount: 0, stopReason: null })
    },
  }
}

export const [AutoLoginContext, useAutoLogin] = createRequiredContext<AutoLogin>('AutoLogin')
