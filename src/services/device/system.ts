import { getRandomBytes, randomUUID } from 'expo-crypto'
import { impactAsync, selectionAsync } from 'expo-haptics'
import { openSettings, openURL } from 'expo-linking'
import { Alert, AppState, Platform, Settings, Share } from 'react-native'

import { logError } from '@/lib/logError'

import type { ConfirmationRequest, System } from '../system'

import { DeviceMenu } from './DeviceMenu'

// 32 characters divide 256 evenly, so each byte selects one without bias.
const ID_ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789'
const ID_LENGTH = 12

function createId(): string {
  return Array.from(getRandomBytes(ID_LENGTH), (byte) =>
    ID_ALPHABET.charAt(byte % ID_ALPHABET.length),
  ).join('')
}

function getLanguage(): string {
  // On iOS, `Intl` reports the app's own language, which is English on every phone.
  if (Platform.OS === 'ios') return (Settings.get('AppleLanguages') as [string])[0]
  // Regional preferences add an extension, as in `en-US-u-fw-mon`, that speech engines reject.
  return new Intl.DateTimeFormat().resolvedOptions().locale.replace(/-u-.*/, '')
}

// iOS is `inactive` under its own prompts, such as Face ID, while the app is still on screen.
function isForeground(): boolean {
  return AppState.currentState !== 'background'
}

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: request.confirmLabel,
          style: request.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    )
  })
}

export function createSystem(): System {
  return {
    createId,
    createUuid: randomUUID,
    getLanguage,
    isForeground,
    subscribeForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active')
      })
      return () => subscription.remove()
    },
    async openUrl(url) {
      await openURL(url)
    },
    openAppSettings: openSettings,
    async shareText(message) {
      await Share.share({ message })
    },
    playHaptic(kind) {
      const feedback = kind === 'selection' ? selectionAsync() : impactAsync()
      feedback.catch(logError)
    },
    requestConfirmation,
    Menu: DeviceMenu,
  }
}
