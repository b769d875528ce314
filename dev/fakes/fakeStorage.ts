import type { KeyValueStorage, SecretAccessibility, SecretStorage } from '@/services/storage'

/** Storage outlives the app: to relaunch, hand the same fake to a second app. */
interface StorageControls {
  values: Map<string, string>
  failsReads: boolean
  /** A removal counts as a write. */
  failsWrites: boolean
  /** Attempts, including those that failed. */
  writeCount: number
  /** Fails one write; `writeNumber` 1 is the next one. */
  failNthWrite(writeNumber: number): void
}

export interface FakeStorage extends KeyValueStorage, StorageControls {}

export interface FakeSecretStorage extends SecretStorage, StorageControls {
  accessibilityByKey: Map<string, SecretAccessibility>
  readKeys: string[]
  /** While true, reading a `whenUnlocked` secret rejects. */
  isDeviceLocked: boolean
}

export function createFakeStorage(): FakeStorage {
  const failingWriteCounts = new Set<number>()

  function checkRead(): void {
    if (storage.failsReads) throw new Error('storage read failed because failsReads is true')
  }

  function checkWrite(key: string): void {
    storage.writeCount += 1
    if (storage.failsWrites || failingWriteCounts.has(storage.writeCount)) {
      throw new Error(`storage write ${storage.writeCount} failed for key ${key}`)
    }
  }

  const storage: FakeStorage = {
    values: new Map(),
    failsReads: false,
    failsWrites: false,
    writeCount: 0,
    failNthWrite(writeNumber) {
      failingWriteCounts.add(storage.writeCount + writeNumber)
    },
    async listKeys() {
      checkRead()
      return [...storage.values.keys()]
    },
    async readValue(key) {
      checkRead()
      return storage.values.get(key) ?? null
    },
    async writeValue(key, value) {
      checkWrite(key)
      storage.values.set(key, value)
    },
    async removeValue(key) {
      checkWrite(key)
      storage.values.delete(key)
    },
  }
  return storage
}

export function createFakeSecretStorage(): FakeSecretStorage {
  const storage = createFakeStorage()

  // Extends `storage` in place, because its methods read the failure flags from that object.
  const secretStorage: FakeSecretStorage = Object.assign(storage, {
    accessibilityByKey: new Map<string, SecretAccessibility>(),
    readKeys: [],
    isDeviceLocked: false,
    async readSecret(key: string) {
      checkSecretKey(key)
      secretStorage.readKeys.push(key)
      const accessibility = secretStorage.accessibilityByKey.get(key)
      if (secretStorage.isDeviceLocked && accessibility === 'whenUnlocked') {
        throw new Error(`secret ${key} is unreadable while the device is locked`)
      }
      return storage.readValue(key)
    },
    async writeSecret(key: string, value: string, accessibility: SecretAccessibility) {
      checkSecretKey(key)
      await storage.writeValue(key, value)
      secretStorage.accessibilityByKey.set(key, accessibility)
    },
    async removeSecret(key: string) {
      checkSecretKey(key)
      await storage.removeValue(key)
      secretStorage.accessibilityByKey.delete(key)
    },
  })
  return secretStorage
}

function checkSecretKey(key: string): void {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`secret key ${key} has an unsupported character`)
}
