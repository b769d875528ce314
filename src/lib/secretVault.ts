import { z } from 'zod/v3'

import type { KeyValueStorage, SecretStorage } from '@/services/storage'

import { parseJson } from './json'
import { createTaskQueue } from './taskQueue'

const INSTALL_MARKER_KEY = 'installMarker'
const INDEX_KEY = 'index'

const indexSchema = z.array(z.string())

export interface SecretVault extends SecretStorage {
  listSecretKeys(): Promise<string[]>
}

/**
 * Secret storage that knows its keys. The iOS keychain outlives an uninstall and cannot be listed,
 * so an index inside it names the secrets that a new install must remove.
 */
export function createSecretVault(
  secretStorage: SecretStorage,
  storage: KeyValueStorage,
): SecretVault {
  const enqueueTask = createTaskQueue()
  let isInstallChecked = false

  async function readIndex(): Promise<string[]> {
    const text = await secretStorage.readSecret(INDEX_KEY)
    return indexSchema.safeParse(parseJson(text ?? '[]')).data ?? []
  }

  function writeIndex(keys: string[]): Promise<void> {
    return secretStorage.writeSecret(INDEX_KEY, JSON.stringify(keys), 'afterFirstUnlock')
  }

  async function removePreviousInstallSecrets(): Promise<void> {
    if ((await storage.readValue(INSTALL_MARKER_KEY)) !== null) return
    for (const key of await readIndex()) await secretStorage.removeSecret(key)
    await secretStorage.removeSecret(INDEX_KEY)
    await storage.writeValue(INSTALL_MARKER_KEY, '1')
  }

  /** No secret is read or written before the install marker exists. */
  function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      if (!isInstallChecked) await removePreviousInstallSecrets()
      isInstallChecked = true
      return task()
    })
  }

  return {
    listSecretKeys: () => runTask(readIndex),
    readSecret: (key) => runTask(() => secretStorage.readSecret(key)),
    writeSecret: (key, value, accessibility) =>
      runTask(async () => {
        const keys = await readIndex()
        if (!keys.includes(key)) await writeIndex([...keys, key])
        await secretStorage.writeSecret(key, value, accessibility)
      }),
    removeSecret: (key) =>
      runTask(async () => {
        await secretStorage.removeSecret(key)
        const keys = await readIndex()
        if (keys.includes(key)) await writeIndex(keys.filter((indexedKey) => indexedKey !== key))
      }),
  }
}
