import { z } from 'zod/v3'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { logError } from '@/lib/logError'
import type { RecordStorage } from '@/lib/recordStorage'
import { createRequiredContext } from '@/lib/requiredContext'
import { createTaskQueue } from '@/lib/taskQueue'
import { isSameOrigin } from '@/lib/urls'
import type { Services } from '@/services/services'

import { findProfile, type Profile, type ProfileFields, profileSchema } from './profile'

const KEY_PREFIX = 'profile/'

// One write replaces a profile and notes what it leaves behind, so a failure orphans nothing.
const profileRecordSchema = z.object({
  id: z.string(),
  /** Null from the deletion until everything that the profile owned has been removed. */
  profile: profileSchema.nullable(),
  /** A store that this process has used cannot be deleted before the next launch. */
  retiredDataStoreIds: z.array(z.string().uuid()),
})
const PROFILE_FORMAT = { version: 1, schema: profileRecordSchema }

type ProfileRecord = z.infer<typeof profileRecordSchema>

export interface ProfilesState {
  /** In the user's order. */
  profiles: Profile[]
  activeProfileId: string | null
}

/** Removes what another feature keeps for a profile. Runs again at launch until it resolves. */
type ProfileCleanup = (profileId: string) => Promise<void>

export interface Profiles {
  store: StoreApi<ProfilesState>
  addCleanup(cleanup: ProfileCleanup): void
  loadProfiles(): Promise<void>
  /** Finishes the deletions of earlier launches. */
  removeRetiredData(): Promise<void>
  /** The new profile becomes the active one. */
  createProfile(fields: ProfileFields, options: { isDemo: boolean }): Promise<Profile>
  /** A change of origin starts a new data store. */
  updateProfile(profileId: string, fields: Partial<ProfileFields>): Promise<Profile>
  activateProfile(profileId: string): void
  moveProfile(profileId: string, targetIndex: number): Promise<void>
  clearSiteData(profileId: string): Promise<void>
  deleteProfile(profileId: string): Promise<void>
}

export function getMostRecentProfiles(profiles: Profile[]): Profile[] {
  return [...profiles].sort((a, b) => Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt))
}

export function createProfiles(
  { system, scheduler, webHost }: Pick<Services, 'system' | 'scheduler' | 'webHost'>,
  records: RecordStorage,
): Profiles {
  const store = createStore<ProfilesState>(() => ({ profiles: [], activeProfileId: null }))
  const recordsById = new Map<string, ProfileRecord>()
  const cleanups: ProfileCleanup[] = []
  const enqueueTask = createTaskQueue()
  let lastUsedAtMs = 0

  /** Strictly increasing, so the order of use survives a clock that is set back. */
  function createUsageTimestamp(): string {
    lastUsedAtMs = Math.max(scheduler.getTimeMs(), lastUsedAtMs + 1)
    return new Date(lastUsedAtMs).toISOString()
  }

  function publishProfiles(preferredProfileId = store.getState().activeProfileId): void {
    const profiles = [...recordsById.values()]
      .flatMap(({ profile }) => profile ?? [])
      .sort((a, b) => a.order - b.order)
    const activeProfile =
      findProfile(profiles, preferredProfileId) ?? getMostRecentProfiles(profiles)[0]
    store.setState({ profiles, activeProfileId: activeProfile?.id ?? null })
  }

  function getProfile(profileId: string): Profile {
    const profile = recordsById.get(profileId)?.profile
    if (!profile) throw new Error(`profileId ${profileId} does not exist`)
    return profile
  }

  async function writeRecord(record: ProfileRecord): Promise<void> {
    await records.writeRecord(KEY_PREFIX + record.id, PROFILE_FORMAT, record)
    recordsById.set(record.id, record)
  }

  /** Writes `profile`, or a deletion if it is null, and retires the store that it replaces. */
  async function writeProfile(profileId: string, profile: Profile | null): Promise<void> {
    const previousRecord = recordsById.get(profileId)
    const previousStoreId = previousRecord?.profile?.dataStoreId
    const isStoreRetired = previousStoreId !== undefined && previousStoreId !== profile?.dataStoreId
    const retiredDataStoreIds = [...(previousRecord?.retiredDataStoreIds ?? [])]
    if (isStoreRetired) retiredDataStoreIds.push(previousStoreId)

    await writeRecord({ id: profileId, profile, retiredDataStoreIds })
    if (isStoreRetired) webHost.clearDataStore(previousStoreId).catch(logError)
  }

  function changeProfile(
    profileId: string,
    getChanges: (profile: Profile) => Partial<Profile>,
  ): Promise<Profile> {
    return enqueueTask(async () => {
      const profile = getProfile(profileId)
      await writeProfile(profileId, { ...profile, ...getChanges(profile) })
      publishProfiles()
      return getProfile(profileId)
    })
  }

  async function runCleanups(profileId: string): Promise<void> {
    await Promise.all(cleanups.map((cleanup) => cleanup(profileId)))
  }

  async function removeRetiredRecordData(record: ProfileRecord): Promise<void> {
    const { id, profile, retiredDataStoreIds: deletedStoreIds } = record
    await Promise.all(deletedStoreIds.map((dataStoreId) => webHost.deleteDataStore(dataStoreId)))
    if (!profile) {
      await runCleanups(id)
      await records.removeRecord(KEY_PREFIX + id)
      return
    }
    await enqueueTask(() => {
      const currentRecord = recordsById.get(id) ?? record
      const retiredDataStoreIds = currentRecord.retiredDataStoreIds.slice(deletedStoreIds.length)
      return writeRecord({ ...currentRecord, retiredDataStoreIds })
    })
  }

  return {
    store,
    addCleanup(cleanup) {
      cleanups.push(cleanup)
    },
    async loadProfiles() {
      for (const record of await records.readRecords(KEY_PREFIX, PROFILE_FORMAT)) {
        recordsById.set(record.id, record)
        if (record.profile) {
          lastUsedAtMs = Math.max(lastUsedAtMs, Date.parse(record.profile.lastUsedAt))
        }
      }
      publishProfiles()
    },
    async removeRetiredData() {
      await Promise.all(
        [...recordsById.values()]
          .filter(({ retiredDataStoreIds }) => retiredDataStoreIds.length > 0)
          .map((record) => removeRetiredRecordData(record).catch(logError)),
      )
    },
    createProfile: (fields, { isDemo }) =>
      enqueueTask(async () => {
        const profile: Profile = {
          ...fields,
          id: system.createId(),
          order: (store.getState().profiles.at(-1)?.order ?? -1) + 1,
          isDemo,
          lastUsedAt: createUsageTimestamp(),
          dataStoreId: system.createUuid(),
        }
        await writeProfile(profile.id, profile)
        publishProfiles(profile.id)
        return profile
      }),
    updateProfile: (profileId, fields) =>
      changeProfile(profileId, ({ url }) =>
        isSameOrigin(url, fields.url ?? url)
          ? fields
          : { ...fields, dataStoreId: system.createUuid() },
      ),
    activateProfile(profileId) {
      if (profileId === store.getState().activeProfileId) return
      store.setState({ activeProfileId: profileId })
      changeProfile(profileId, () => ({ lastUsedAt: createUsageTimestamp() })).catch(logError)
    },
    moveProfile: (profileId, targetIndex) =>
      enqueueTask(async () => {
        const reorderedProfiles = store.getState().profiles.filter(({ id }) => id !== profileId)
        reorderedProfiles.splice(targetIndex, 0, getProfile(profileId))
        try {
          for (const [order, profile] of reorderedProfiles.entries()) {
            if (profile.order !== order) await writeProfile(profile.id, { ...profile, order })
          }
        } finally {
          publishProfiles()
        }
      }),
    async clearSiteData(profileId) {
      await changeProfile(profileId, () => ({ dataStoreId: system.createUuid() }))
    },
    async deleteProfile(profileId) {
      await enqueueTask(async () => {
        await writeProfile(profileId, null)
        publishProfiles()
      })
      await runCleanups(profileId).catch(logError)
    },
  }
}

export const [ProfilesContext, useProfiles] = createRequiredContext<Profiles>('Profiles')
