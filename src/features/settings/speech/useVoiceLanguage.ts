import { useStore } from 'zustand'

import { useVoiceSettings } from '@/features/speech/voiceSettings'

/** The chosen voice language, or else the phone's, as a BCP-47 tag. */
export function useVoiceLanguage(): string {
  const voiceSettings = useVoiceSettings()
  return useStore(voiceSettings.store, () => voiceSettings.getLanguage())
}
