import { z } from 'zod/v3'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { RecordStorage } from '@/lib/recordStorage'
import { createTaskQueue } from '@/lib/taskQueue'
import type { Toasts } from '@/lib/toasts'

const KEY_PREFIX = 'loginStatus/'

/** These stop auto-login across launches. */
const persistentStopSchema = z.enum(['rejected', 'sessionNotKept', 'banned', 'loggedOut'])

const STATUS_FORMAT = {
  version: 1,
  schema: z.object({
    profileId: z.string(),
    failureCount: z.number().int(),
    stopReason: persistentStopSchema.nullable(),
    pausedUntilMs: z.number().nullable(),
  }),
}

export type StopReason =
  z.infer<typeof persistentStopSchema> | 'cancelled' | 'missing' | 'unreachable' | 'codeRequired'

export interface LoginStatus {
  failureCount: number
  stopReason: StopReason | null
  /** The end of the server's rate limit. */
  pausedUntilMs: number | null
}

const INITIAL_STATUS: LoginStatus = { failureCount: 0, stopReason: null, pausedUntilMs: null }

type StatusesByProfileId = Partial<Record<string, LoginStatus>>

export interface LoginStatuses {
  store: StoreApi<StatusesByProfileId>
  loadStatuses(): Promise<void>
  /** Takes effect at once, so a failed write cannot cause another login attempt. */
  updateStatus(profileId: string, changes: Partial<LoginStatus>): void
  /** Forgets the failures and the stop reason. The server's rate limit stays. */
  resetStatus(profileId: string): void
  removeStatus(profileId: string): Promise<void>
}

export function getLoginStatus(statuses: StatusesByProfileId, profileId: string): LoginStatus {
  return statuses[profileId] ?? INITIAL_STATUS
}

export function createLoginStatuses(records: RecordStorage, toasts: Toasts): LoginStatuses {
  const store = createStore<StatusesByProfileId>(() => ({}))
  const enqueueTask = createTaskQueue()

  function updateStatus(profileId: string, changes: Partial<LoginStatus>): void {
    const status = { ...getLoginStatus(store.getState(), profileId), ...changes }
    const stopReason = persistentStopSchema.safeParse(status.stopReason).data ?? null
    enqueueTask(() =>
      records.writeRecord(KEY_PREFIX + profileId, STATUS_FORMAT, {
        ...status,
        profileId,
        stopReason,
      }),
    ).catch(toasts.reportSaveFailure)
    store.setState({ [profileId]: status })
  }

  return {
    store,
    async loadStatuses() {
      const statuses = await records.readRecords(KEY_PREFIX, STATUS_FORMAT)
      store.setState(
        Object.fromEntries(statuses.map(({ profileId, ...status }) => [profileId, status])),
      )
    },
    updateStatus,
    resetStatus(profileId) {
      const { failureCount, stopReason } = getLoginStatus(store.getState(), profileId)
      if (failureCount > 0 || stopReason)
        updateStatus(profileId, { failureCount: 0, stopReason: null })
    },
    async removeStatus(profileId) {
      await enqueueTask(() => records.removeRecord(KEY_PREFIX + profileId))
      store.setState({ [profileId]: undefined })
    },
  }
}
