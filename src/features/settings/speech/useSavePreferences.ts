import { useVoiceSettings, type VoicePreferences } from '@/features/speech/voiceSettings'
import { useMicrophoneAccess } from '@/features/voice/microphoneAccess'
import { logError } from '@/lib/logError'
import { useToasts } from '@/lib/toasts'

/** The returned function never rejects: a failed write becomes a toast. */
export function useSavePreferences(): (changes: Partial<VoicePreferences>) => Promise<void> {
  const voiceSettings = useVoiceSettings()
  const microphoneAccess = useMicrophoneAccess()
  const toasts = useToasts()

  return async (changes) => {
    await voiceSettings.updateSettings(changes).catch(toasts.reportSaveFailure)
    // These two decide whether recognition leaves the device, which needs another permission.
    if ('language' in changes || 'allowsNetworkRecognition' in changes) {
      microphoneAccess.refreshPermission().catch(logError)
    }
  }
}
