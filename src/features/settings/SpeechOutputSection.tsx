import { SegmentedControl } from '@expo/ui/community/segmented-control'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Gauge from 'lucide-react-native/icons/gauge'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { Footnote } from '@/components/ui/Footnote'
import { Row } from '@/components/ui/Row'
import { Section } from '@/components/ui/Section'
import { SliderRow } from '@/components/ui/SliderRow'
import { MAX_RATE, MIN_RATE, type VoicePreferences } from '@/features/speech/voiceSettings'
import { SPACING } from '@/theme/tokens'
import { useAppearance, useColors } from '@/theme/useColors'

type Output = VoicePreferences['output']

const OUTPUT_LABELS = { system: 'System voice', remote: 'Outside provider' }
const RATE_RANGE = { minimum: MIN_RATE, maximum: MAX_RATE, step: 0.1 }

export interface SpeechOutputSectionProps {
  output: Output
  voiceName: string
  rate: number
  /** Null while no provider and key are saved. */
  providerHost: string | null
  onOutputChange(output: Output): void
  onRateChange(rate: number): void
  onOpenVoice(): void
  onOpenProvider(): void
}

function describeOutput(output: Output, providerHost: string | null): string {
  if (providerHost === null) return 'Add your own key to use an outside provider.'
  return output === 'remote'
    ? `Answers go to ${providerHost} to be spoken. If it fails, the system voice takes over.`
    : 'Nothing goes to your provider while the system voice is selected.'
}

export function SpeechOutputSection({
  output,
  voiceName,
  rate,
  providerHost,
  onOutputChange,
  onRateChange,
  onOpenVoice,
  onOpenProvider,
}: SpeechOutputSectionProps): ReactElement {
  const appearance = useAppearance()
  const colors = useColors()
  return (
    <Section
      title="Speech output"
      footer={<Footnote text={describeOutput(output, providerHost)} />}
    >
      <View style={styles.controlRow}>
        <SegmentedControl
          appearance={appearance}
          enabled={providerHost !== null}
          onValueChange={(label) =>
            onOutputChange(label === OUTPUT_LABELS.remote ? 'remote' : 'system')
          }
          selectedIndex={output === 'remote' ? 1 : 0}
          // Replaces Android's wallpaper color; an accent always means a profile.
          tintColor={Platform.select({ android: colors.fill })}
          values={[OUTPUT_LABELS.system, OUTPUT_LABELS.remote]}
        />
      </View>
      <Row
        icon={AudioLines}
        indicator="disclosure"
        label={output === 'remote' ? 'Fallback voice' : 'Voice'}
        value={voiceName}
        onPress={onOpenVoice}
      />
      <SliderRow
        icon={Gauge}
        label="Speed"
        range={RATE_RANGE}
        value={rate}
        valueText={`${rate.toFixed(1)}×`}
        onValueChange={onRateChange}
      />
      <Row
        icon={KeyRound}
        indicator="disclosure"
        label="Outside provider"
        value={providerHost === null ? 'Add key' : 'Key saved'}
        onPress={onOpenProvider}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  controlRow: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
})
