import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { useVoiceSettings } from '@/features/speech/voiceSettings'

import { PauseView } from './PauseView'
import { useSavePreferences } from './useSavePreferences'

export function PauseScreen(): ReactElement {
  const { silenceTimeoutMs } = useStore(useVoiceSettings().store)
  const savePreferences = useSavePreferences()
  return (
    <PauseView
      silenceTimeoutMs={silenceTimeoutMs}
      onSelect={(timeoutMs) => void savePreferences({ silenceTimeoutMs: timeoutMs })}
    />
  )
}
