import { type ReactElement, useState } from 'react'
import { useStore } from 'zustand'

import { useVoiceSettings } from '@/features/speech/voiceSettings'
import { useServices } from '@/services/services'

import { LanguageView } from './LanguageView'
import { useSavePreferences } from './useSavePreferences'
import { useLanguages } from './useSpeechQuery'

export function LanguageScreen(): ReactElement {
  const { system } = useServices()
  const selectedLanguage = useStore(useVoiceSettings().store, ({ language }) => language)
  const languages = useLanguages()
  const savePreferences = useSavePreferences()
  const [query, setQuery] = useState('')
  return (
    <LanguageView
      languages={languages}
      phoneLanguage={system.getLanguage()}
      selectedLanguage={selectedLanguage}
      query={query}
      onQueryChange={setQuery}
      onSelect={(language) => void savePreferences({ language })}
    />
  )
}
