import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useStore } from 'zustand'

import { useSpeechPreview } from '@/features/speech/speechPreview'
import { useVoiceSettings } from '@/features/speech/voiceSettings'
import { logError } from '@/lib/logError'
import { useToasts } from '@/lib/toasts'

import { useLatestTask } from '../useLatestTask'

import { useSavePreferences } from './useSavePreferences'
import { useVoices } from './useSpeechQuery'
import { useVoiceLanguage } from './useVoiceLanguage'
import { VoiceView } from './VoiceView'

export function VoiceScreen(): ReactElement {
  const toasts = useToasts()
  const speechPreview = useSpeechPreview()
  const selectedVoiceId = useStore(useVoiceSettings().store, ({ voice }) => voice)
  const language = useVoiceLanguage()
  const voices = useVoices()
  const savePreferences = useSavePreferences()
  const { startTask } = useLatestTask()
  const [query, setQuery] = useState('')
  const [sample, setSample] = useState<{ voiceId: string | null } | null>(null)

  async function playSample(voiceId: string | null): Promise<void> {
    const signal = startTask()
    setSample({ voiceId })
    try {
      await speechPreview.playVoiceSample(voiceId, signal)
    } catch (error) {
      logError(error)
      toasts.showToast({ message: 'That voice couldn’t play. Try again or choose another.' })
    }
    if (!signal.aborted) setSample(null)
  }

  function chooseVoice(voiceId: string | null): void {
    void savePreferences({ voice: voiceId })
    void playSample(voiceId)
  }

  return (
    <VoiceView
      language={language}
      voices={voices}
      selectedVoiceId={selectedVoiceId}
      sample={sample}
      query={query}
      onQueryChange={setQuery}
      onSelect={chooseVoice}
      onOpenLanguage={() => router.navigate('/settings/language')}
    />
  )
}
