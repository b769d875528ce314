import { DEFAULT_ZOOM_PERCENT, type ProfileFields } from '@/features/profiles/profile'
import { PROFILE_COLORS } from '@/features/profiles/profileColors'
import { createProfiles } from '@/features/profiles/profiles'
import { PROFILE_SYMBOL_NAMES } from '@/features/profiles/profileSymbols'
import { createRecordStorage } from '@/lib/recordStorage'
import type { Services } from '@/services/services'

import { flushPromises } from '../../dev/fakes/fakeScheduler'

import type { DataStores } from './dataStores'

export interface ProfileSeed extends Partial<ProfileFields> {
  name: string
  url: string
  isDemo?: boolean
  /** Starts the profile signed in: `chatServer.createSessionCookie()`. */
  sessionCookie?: { name: string; value: string; url: string }
}

/** Stores profiles as an earlier launch would have. The first one is the last used. */
export async function seedProfiles(
  services: Services,
  dataStores: DataStores,
  seeds: ProfileSeed[],
): Promise<void> {
  const records = createRecordStorage(services.storage, (problem) => {
    throw new Error(`seeding found a record with problem ${problem}`)
  })
  const profiles = createProfiles(services, records)

  for (const [index, { isDemo = false, sessionCookie, ...fields }] of seeds.entries()) {
    const defaultFields = {
      color: PROFILE_COLORS[index]?.light ?? PROFILE_COLORS[0].light,
      symbol: PROFILE_SYMBOL_NAMES[index] ?? PROFILE_SYMBOL_NAMES[0],
      zoom: DEFAULT_ZOOM_PERCENT,
      autoLogin: false,
    }
    const { dataStoreId } = await profiles.createProfile(
      { ...defaultFields, ...fields },
      { isDemo },
    )
    if (sessionCookie) await (await dataStores.getContext(dataStoreId)).addCookies([sessionCookie])
  }

  const [firstProfile] = profiles.store.getState().profiles
  if (firstProfile) profiles.activateProfile(firstProfile.id)
  await flushPromises()
}
