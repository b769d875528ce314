import { z } from 'zod/v3'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Profiles } from '@/features/profiles/profiles'
import { logError } from '@/lib/logError'
import { createPersistedStore } from '@/lib/persistedStore'
import type { RecordStorage } from '@/lib/recordStorage'
import { createRequiredContext } from '@/lib/requiredContext'
import type { Services } from '@/services/services'

// Null until the user chooses or saves a login; the lock is then on if biometrics are enrolled.
const LOCK_FORMAT = { version: 1, schema: z.object({ isEnabled: z.boolean().nullable() }) }

interface LoginLockState {
  isEnabled: boolean
  isBiometricsEnrolled: boolean
}

export interface LoginLock {
  store: StoreApi<LoginLockState>
  loadLock(): Promise<void>
  /** Resolves with true if the lock is off or the user authenticates. */
  requestUnlock(promptMessage: string): Promise<boolean>
  /** Stores a lock that is on by default, so that removing the enrolment cannot turn it off. */
  persistDefault(): Promise<void>
  /** Changes nothing if the user does not authenticate. Rejects if a write fails. */
  setLockEnabled(isEnabled: boolean): Promise<void>
}

interface LoginLockDependencies {
  services: Pick<Services, 'biometrics' | 'system'>
  records: RecordStorage
  profiles: Profiles
}

export function createLoginLock({
  services: { biometrics, system },
  records,
  profiles,
}: LoginLockDependencies): LoginLock {
  const setting = createPersistedStore(records, 'loginLock', LOCK_FORMAT, { isEnabled: null })
  const store = createStore<LoginLockState>(() => ({
    isEnabled: true,
    isBiometricsEnrolled: false,
  }))

  async function refreshState(): Promise<void> {
    const isBiometricsEnrolled = await biometrics.isEnrolled()
    store.setState({
      isBiometricsEnrolled,
      isEnabled: setting.store.getState().isEnabled ?? isBiometricsEnrolled,
    })
  }

  async function writeSetting(isEnabled: boolean): Promise<void> {
    await setting.updateState({ isEnabled })
    store.setState({ isEnabled })
  }

  /** The way out when the phone has lost its screen lock: nothing stays behind the lock. */
  async function disableWithoutAuthentication(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: 'Remove saved logins?',
      message: 'This phone can’t confirm it’s you. Turning the lock off removes every saved login.',
      confirmLabel: 'Remove',
      cancelLabel: 'Cancel',
      isDestructive: true,
    })
    if (!isConfirmed) return
    for (const profile of profiles.store.getState().profiles) {
      if (profile.autoLogin) await profiles.updateProfile(profile.id, { autoLogin: false })
    }
    await writeSetting(false)
  }

  return {
    store,
    async loadLock() {
      await setting.loadState()
      await refreshState().catch(logError)
      system.subscribeForeground((isForeground) => {
        if (isForeground) refreshState().catch(logError)
      })
    },
    async requestUnlock(promptMessage) {
      return (
        !store.getState().isEnabled ||
        (await biometrics.authenticate(promptMessage)) === 'succeeded'
      )
    },
    async persistDefault() {
      if (setting.store.getState().isEnabled === null && store.getState().isEnabled)
        await writeSetting(true)
    },
    async setLockEnabled(isEnabled) {
      if (isEnabled) return writeSetting(true)
      const result = await biometrics.authenticate('Turn off the lock for saved logins')
      if (result === 'succeeded') await writeSetting(false)
      if (result === 'unavailable') await disableWithoutAuthentication()
    },
  }
}

export const [LoginLockContext, useLoginLock] = createRequiredContext<LoginLock>('LoginLock')
