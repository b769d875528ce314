import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import type { KeyValueStorage, SecretStorage } from '../storage'

export function createStorage(): KeyValueStorage {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    readValue: (key) => AsyncStorage.getItem(key),
    writeValue: (key, value) => AsyncStorage.setItem(key, value),
    removeValue: (key) => AsyncStorage.removeItem(key),
  }
}

// iOS keeps an item's first accessibility when it is overwritten, so a key must always use the same.
export function createSecretStorage(): SecretStorage {
  return {
    readSecret: (key) => SecureStore.getItemAsync(key),
    writeSecret: (key, value, accessibility) =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible:
          accessibility === 'whenUnlocked'
            ? SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY
            : SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    removeSecret: (key) => SecureStore.deleteItemAsync(key),
  }
}
