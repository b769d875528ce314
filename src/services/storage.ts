/** Plain text storage. Every method rejects when the device fails. */
export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>
  readValue(key: string): Promise<string | null>
  writeValue(key: string, value: string): Promise<void>
  removeValue(key: string): Promise<void>
}

/** When the keychain releases a secret. Secrets never leave the device, in backups either. */
export type SecretAccessibility = 'whenUnlocked' | 'afterFirstUnlock'

/** The keychain or keystore. A key has only letters, digits, `.`, `-` and `_`. */
export interface SecretStorage {
  readSecret(key: string): Promise<string | null>
  writeSecret(key: string, value: string, accessibility: SecretAccessibility): Promise<void>
  removeSecret(key: string): Promise<void>
}
