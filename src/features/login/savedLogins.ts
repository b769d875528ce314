import { z } from 'zod/v3'

import type { Profile } from '@/features/profiles/profile'
import type { Profiles } from '@/features/profiles/profiles'
import { parseJson } from '@/lib/json'
import { logError } from '@/lib/logError'
import { createRequiredContext } from '@/lib/requiredContext'
import type { SecretVault } from '@/lib/secretVault'
import { isSameOrigin } from '@/lib/urls'

import type { LoginLock } from './loginLock'
import type { LoginStatuses } from './loginStatuses'

const KEY_PREFIX = 'login.'
const FORMAT_VERSION = 1

const credentialSchema = z.object({
  username: z.string(),
  password: z.string(),
  totpSecret: z.string().nullable(),
})

const itemSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  origin: z.string(),
  credential: credentialSchema,
})

export type Credential = z.infer<typeof credentialSchema>

export type UnlockResult =
  | { status: 'unlocked'; credential: Credential }
  /** `missing` also covers a login that was saved for another origin. */
  | { status: 'missing' | 'cancelled' }

export interface SavedLogins {
  /** Authenticates first if the lock is on. Rejects if the keychain fails. */
  unlockLogin(profile: Profile, promptMessage: string): Promise<UnlockResult>
  /** Binds `credential` to the profile's origin, and lets a stopped auto-login run again. */
  saveLogin(profile: Profile, credential: Credential): Promise<void>
  removeLogin(profileId: string): Promise<void>
  /** Removes the login of each profile whose auto-login is off, now and whenever that happens. */
  watchProfiles(): void
}

interface SavedLoginsDependencies {
  secrets: SecretVault
  profiles: Profiles
  loginLock: LoginLock
  loginStatuses: LoginStatuses
}

export function createSavedLogins({
  secrets,
  profiles,
  loginLock,
  loginStatuses,
}: SavedLoginsDependencies): SavedLogins {
  async function removeLogin(profileId: string): Promise<void> {
    await secrets.removeSecret(KEY_PREFIX + profileId)
    await loginStatuses.removeStatus(profileId)
  }

  async function removeDisabledLogins(): Promise<void> {
    const keys = new Set(await secrets.listSecretKeys())
    for (const { id, autoLogin } of profiles.store.getState().profiles) {
      if (!autoLogin && keys.has(KEY_PREFIX + id)) await removeLogin(id)
    }
  }

  function countAutoLogins(profileList: Profile[]): number {
    return profileList.filter(({ autoLogin }) => autoLogin).length
  }

  return {
    async unlockLogin(profile, promptMessage) {
      if (!(await loginLock.requestUnlock(promptMessage))) return { status: 'cancelled' }
      const text = await secrets.readSecret(KEY_PREFIX + profile.id)
      const item = itemSchema.safeParse(parseJson(text ?? '')).data
      if (!item || !isSameOrigin(item.origin, profile.url)) return { status: 'missing' }
      return { status: 'unlocked', credential: item.credential }
    },
    async saveLogin(profile, credential) {
      await loginLock.persistDefault()
      const item = { version: FORMAT_VERSION, origin: new URL(profile.url).origin, credential }
      await secrets.writeSecret(KEY_PREFIX + profile.id, JSON.stringify(item), 'whenUnlocked')
      loginStatuses.resetStatus(profile.id)
    },
    removeLogin,
    watchProfiles() {
      removeDisabledLogins().catch(logError)
      profiles.store.subscribe((state, previousState) => {
        if (countAutoLogins(state.profiles) < countAutoLogins(previousState.profiles)) {
          removeDisabledLogins().catch(logError)
        }
      })
    },
  }
}

export const [SavedLoginsContext, useSavedLogins] =
  createRequiredContext<SavedLogins>('SavedLogins')
