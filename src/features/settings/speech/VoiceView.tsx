import AudioLines from 'lucide-react-native/icons/audio-lines'
import Play from 'lucide-react-native/icons/play'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'

import { IconTile } from '@/components/ui/IconTile'
import { MessageView } from '@/components/ui/MessageView'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import type { Voice } from '@/services/audio'
import { useColors } from '@/theme/useColors'

import { getLanguageName } from './languageNames'
import { OptionList, type SearchProps } from './OptionList'
import type { Option } from './options'

const AUTOMATIC_OPTION: Option = {
  id: null,
  label: 'Automatic',
  description: 'The best voice that works offline',
}

const VOICE_SETTINGS_HINT =
  Platform.OS === 'android'
    ? 'your phone’s settings, under Text-to-speech output'
    : 'your phone’s settings, under Accessibility'

interface VoiceViewProps extends SearchProps {
  language: string
  /** Null while they load. */
  voices: Voice[] | null
  selectedVoiceId: string | null
  /** The voice whose sample is playing. */
  sample: { voiceId: string | null } | null
  onSelect(voiceId: string | null): void
  onOpenLanguage(): void
}

function toOption({ id, name, language, isEnhanced, requiresNetwork }: Voice): Option {
  const details = [
    getLanguageName(language),
    isEnhanced && 'Enhanced',
    requiresNetwork && 'Online voice',
  ]
  return { id, label: name, description: details.filter(Boolean).join(' · ') }
}

function SampleIcon({ isPlaying }: { isPlaying: boolean }): ReactElement {
  const colors = useColors()
  return (
    <IconTile backgroundColor={isPlaying ? colors.primary : colors.fill} size={32}>
      {isPlaying ? (
        <AudioLines color={colors.inverse} size={18} />
      ) : (
        <Play color={colors.secondary} fill={colors.secondary} size={12} />
      )}
    </IconTile>
  )
}

export function VoiceView({
  language,
  voices,
  selectedVoiceId,
  sample,
  onOpenLanguage,
  ...listProps
}: VoiceViewProps): ReactElement {
  const networkNote = voices?.some(({ requiresNetwork }) => requiresNetwork)
    ? ' An online voice sends each answer to your phone’s speech service.'
    : ''
  return (
    <>
      <ScreenHeader title="Voice" />
      {voices?.length === 0 ? (
        <MessageView
          icon={VolumeOff}
          tone="secondary"
          title="No voices installed"
          message={`This phone has no voice for ${getLanguageName(language)}. Download one in ${VOICE_SETTINGS_HINT}, or choose another language.`}
          primaryAction={{ label: 'Choose a language', onPress: onOpenLanguage }}
        />
      ) : (
        <OptionList
          {...listProps}
          footnote={`Tap a voice to hear a sample.${networkNote} Download more voices in ${VOICE_SETTINGS_HINT}.`}
          options={voices && [AUTOMATIC_OPTION, ...voices.map(toOption)]}
          renderLeading={({ id }) => <SampleIcon isPlaying={sample?.voiceId === id} />}
          searchLabel="Search voices"
          selectedId={voices?.some(({ id }) => id === selectedVoiceId) ? selectedVoiceId : null}
        />
      )}
    </>
  )
}
