import { z } from 'zod/v3'

import type { KeyValueStorage } from '@/services/storage'

import { parseJson } from './json'
import { logError } from './logError'

export interface RecordFormat<Data> {
  version: number
  schema: z.ZodType<Data, z.ZodTypeDef, unknown>
}

export type RecordProblem = 'corrupt' | 'newerVersion' | 'readFailed'

/** Versioned, validated JSON records. Reads never reject; writes reject when they fail. */
export interface RecordStorage {
  /** Resolves with null if the record is absent or unreadable. */
  readRecord<Data>(key: string, format: RecordFormat<Data>): Promise<Data | null>
  /** The readable records whose key starts with `keyPrefix`. */
  readRecords<Data>(keyPrefix: string, format: RecordFormat<Data>): Promise<Data[]>
  writeRecord<Data>(key: string, format: RecordFormat<Data>, data: Data): Promise<void>
  removeRecord(key: string): Promise<void>
}

const RECOVERY_KEY_PREFIX = 'recovery/'

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() })

export function createRecordStorage(
  storage: KeyValueStorage,
  reportProblem: (problem: RecordProblem) => void,
): RecordStorage {
  // Records whose content is unknown or belongs to a later release. A write would destroy it.
  const protectedKeys = new Set<string>()

  /** Returns false if an earlier launch has already preserved this `text`. */
  async function preserveRecord(key: string, text: string): Promise<boolean> {
    for (let copyIndex = 0; ; copyIndex += 1) {
      const recoveryKey = `${RECOVERY_KEY_PREFIX}${key}/${copyIndex}`
      const preservedText = await storage.readValue(recoveryKey)
      if (preservedText === text) return false
      if (preservedText === null) {
        await storage.writeValue(recoveryKey, text)
        return true
      }
    }
  }

  async function readRecord<Data>(key: string, format: RecordFormat<Data>): Promise<Data | null> {
    try {
      const text = await storage.readValue(key)
      if (text === null) return null

      const envelope = envelopeSchema.safeParse(parseJson(text)).data
      if (envelope?.version === format.version) {
        const result = format.schema.safeParse(envelope.data)
        if (result.success) return result.data
      }

      const isNewlyPreserved = await preserveRecord(key, text)
      if (envelope && envelope.version > format.version) {
        protectedKeys.add(key)
        reportProblem('newerVersion')
      } else if (isNewlyPreserved) {
        reportProblem('corrupt')
      }
    } catch (error) {
      logError(error)
      protectedKeys.add(key)
      reportProblem('readFailed')
    }
    return null
  }

  async function listKeys(): Promise<readonly string[]> {
    try {
      return await storage.listKeys()
    } catch (error) {
      logError(error)
      reportProblem('readFailed')
      return []
    }
  }

  return {
    readRecord,
    async readRecords(keyPrefix, format) {
      const keys = (await listKeys()).filter((key) => key.startsWith(keyPrefix))
      const records = await Promise.all(keys.map((key) => readRecord(key, format)))
      return records.filter((record) => record !== null)
    },
    async writeRecord(key, format, data) {
      if (protectedKeys.has(key)) throw new Error(`record ${key} is unreadable and write-protected`)
      await storage.writeValue(key, JSON.stringify({ version: format.version, data }))
    },
    removeRecord: (key) => storage.removeValue(key),
  }
}
