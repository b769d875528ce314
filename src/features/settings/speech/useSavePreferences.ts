import { useVoiceSettings, type VoicePreferences } from '@/features/speech/voiceSettings'
import { useToasts } from '@/lib/toasts'

/** The returned function never rejects: a failed write becomes a toast. */
export function useSavePreferences(): (changes: Partial<VoicePreferences>) => Promise<void> {
  const voiceSettings = useVoiceSettings()
  const toasts = useToasts()
  return (changes) => voiceSettings.updateSettings(changes).catch(toasts.reportSaveFailure)
}
