import { z } from 'zod/v3'

import type { RecordStorage } from '@/lib/recordStorage'
import { createTaskQueue } from '@/lib/taskQueue'
import type { WebHost } from '@/services/webView'

const OWNER_KEY = 'sharedDataStore'
const OWNER_FORMAT = { version: 1, schema: z.object({ ownerDataStoreId: z.string().nullable() }) }

export interface SharedDataStore {
  /** Resolves once the store holds nothing of another owner, with the owner that it replaced. */
  claimStore(dataStoreId: string | null): Promise<string | null>
}

/** The one browser store of an Android WebView without multi-profile support. */
export function createSharedDataStore(webHost: WebHost, records: RecordStorage): SharedDataStore {
  const enqueueTask = createTaskQueue()

  function writeOwner(ownerDataStoreId: string | null): Promise<void> {
    return records.writeRecord(OWNER_KEY, OWNER_FORMAT, { ownerDataStoreId })
  }

  return {
    claimStore: (dataStoreId) =>
      enqueueTask(async () => {
        const previousOwner =
          (await records.readRecord(OWNER_KEY, OWNER_FORMAT))?.ownerDataStoreId ?? null
        if (previousOwner === dataStoreId) return null
        await webHost.clearSharedDataStore()
        await writeOwner(dataStoreId)
        return previousOwner
      }),
  }
}
