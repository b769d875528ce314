import Cloud from 'lucide-react-native/icons/cloud'
import Languages from 'lucide-react-native/icons/languages'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { Row } from '@/components/ui/Row'
import { Section } from '@/components/ui/Section'
import { SwitchRow } from '@/components/ui/SwitchRow'

import { getLanguageName } from './speech/languageNames'

export interface ListeningSectionProps {
  language: string
  silenceTimeoutMs: number
  /** Null while the phone is being asked. */
  supportsOnDevice: boolean | null
  allowsNetworkRecognition: boolean
  onAllowsNetworkRecognitionChange(isAllowed: boolean): void
  onOpenLanguage(): void
  onOpenPause(): void
}

function describeRecognition(supportsOnDevice: boolean, allowsNetwork: boolean): string {
  if (supportsOnDevice) {
    return allowsNetwork
      ? 'Your speech is recognised on this phone. It goes online only for a language that the phone can’t recognise on its own.'
      : 'Your speech is recognised on this phone.'
  }
  return allowsNetwork
    ? 'This phone can’t recognise this language on its own, so what you say goes to its speech service, such as Apple’s or Google’s.'
    : 'This phone can’t recognise this language on its own. Choose another, or turn on online recognition to use Apple’s or Google’s speech service.'
}

export function ListeningSection({
  language,
  silenceTimeoutMs,
  supportsOnDevice,
  allowsNetworkRecognition,
  onAllowsNetworkRecognitionChange,
  onOpenLanguage,
  onOpenPause,
}: ListeningSectionProps): ReactElement {
  const footer = supportsOnDevice !== null && (
    <Footnote
      text={describeRecognition(supportsOnDevice, allowsNetworkRecognition)}
      tone={supportsOnDevice || allowsNetworkRecognition ? 'tertiary' : 'warning'}
    />
  )
  return (
    <Section title="Listening" footer={footer}>
      <Row
        icon={Languages}
        indicator="disclosure"
        label="Voice language"
        value={getLanguageName(language)}
        onPress={onOpenLanguage}
      />
      <Row
        icon={Timer}
        indicator="disclosure"
        label="Pause before sending"
        value={`${silenceTimeoutMs / 1000} s`}
        onPress={onOpenPause}
      />
      <SwitchRow
        icon={Cloud}
        label="Online recognition"
        value={allowsNetworkRecognition}
        onValueChange={onAllowsNetworkRecognitionChange}
      />
    </Section>
  )
}
