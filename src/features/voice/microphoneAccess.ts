import { createStore, type StoreApi } from 'zustand/vanilla'

import type { VoiceSettings } from '@/features/speech/voiceSettings'
import { runWithTimeout } from '@/lib/cancellation'
import { logError } from '@/lib/logError'
import { createRequiredContext } from '@/lib/requiredContext'
import type { Toasts } from '@/lib/toasts'
import type { MicrophonePermission, RecognitionOptions } from '@/services/audio'
import type { Services } from '@/services/services'
import type { ConfirmationRequest } from '@/services/system'

/** Android binds a system service for this query, which may never reply. */
const SUPPORT_QUERY_TIMEOUT_MS = 10_000

type AccessResult = RecognitionOptions | 'permissionDenied' | 'consentRequired'

export interface MicrophoneAccess {
  /** `denied` shows the lock. Read at creation and whenever the app returns to the foreground. */
  store: StoreApi<{ permission: MicrophonePermission }>
  /** Resolves with how to recognize speech, or with the reason why that is not allowed. */
  requestAccess(options: { allowsDialogs: boolean; signal: AbortSignal }): Promise<AccessResult>
  refreshPermission(): Promise<void>
}

interface MicrophoneAccessDependencies {
  services: Pick<Services, 'system' | 'scheduler' | 'recognizer'>
  voiceSettings: VoiceSettings
  toasts: Toasts
}

const CONSENT_REQUEST: ConfirmationRequest = {
  title: 'Use online speech recognition?',
  message:
    'Your phone can’t recognise this language on its own. If you allow it, what you say goes to ' +
    'your phone’s speech service, such as Apple’s or Google’s. You can change this in Settings.',
  confirmLabel: 'Allow',
  cancelLabel: 'Not now',
  isDestructive: false,
}

export function createMicrophoneAccess({
  services: { system, scheduler, recognizer },
  voiceSettings,
  toasts,
}: MicrophoneAccessDependencies): MicrophoneAccess {
  const store = createStore<{ permission: MicrophonePermission }>(() => ({
    permission: 'undetermined',
  }))

  function hasConsent(): boolean {
    return voiceSettings.store.getState().allowsNetworkRecognition
  }

  async function requestConsent(): Promise<boolean> {
    if (!(await system.requestConfirmation(CONSENT_REQUEST))) return false
    await voiceSettings
      .updateSettings({ allowsNetworkRecognition: true })
      .catch(toasts.reportSaveFailure)
    return true
  }

  async function refreshPermission(): Promise<void> {
    const isOnDevice =
      !hasConsent() || (await recognizer.supportsOnDevice(voiceSettings.getLanguage()))
    store.setState({ permission: await recognizer.getPermission(isOnDevice) })
  }

  system.subscribeForeground((isForeground) => {
    if (isForeground) refreshPermission().catch(logError)
  })
  // Recognition off the device needs a second permission.
  voiceSettings.store.subscribe((next, previous) => {
    const isRecognitionChanged =
      next.language !== previous.language ||
      next.allowsNetworkRecognition !== previous.allowsNetworkRecognition
    if (isRecognitionChanged) refreshPermission().catch(logError)
  })
  refreshPermission().catch(logError)

  return {
    store,
    refreshPermission,
    async requestAccess({ allowsDialogs, signal }) {
      const language = voiceSettings.getLanguage()
      const isOnDevice = await runWithTimeout(
        { scheduler, timeoutMs: SUPPORT_QUERY_TIMEOUT_MS, signal },
        () => recognizer.supportsOnDevice(language),
      )
      let permission = await recognizer.getPermission(isOnDevice)

      if (permission !== 'denied' && !isOnDevice && !hasConsent()) {
        if (!allowsDialogs || !(await requestConsent())) return 'consentRequired'
      }
      if (permission === 'undetermined' && allowsDialogs) {
        permission = await recognizer.requestPermission(isOnDevice)
      }
      store.setState({ permission })
      return permission === 'granted' ? { language, isOnDevice } : 'permissionDenied'
    },
  }
}

export const [MicrophoneAccessContext, useMicrophoneAccess] =
  createRequiredContext<MicrophoneAccess>('MicrophoneAccess')
