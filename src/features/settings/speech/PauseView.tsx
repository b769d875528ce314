import type { ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { FormScrollView } from '@/components/ui/FormScrollView'
import { Row } from '@/components/ui/Row'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Section } from '@/components/ui/Section'
import { MAX_SILENCE_TIMEOUT_MS, MIN_SILENCE_TIMEOUT_MS } from '@/features/speech/voiceSettings'

const TIMEOUTS_MS = [MIN_SILENCE_TIMEOUT_MS, 2000, 2500, 3000, MAX_SILENCE_TIMEOUT_MS]

interface PauseViewProps {
  silenceTimeoutMs: number
  onSelect(silenceTimeoutMs: number): void
}

export function PauseView({ silenceTimeoutMs, onSelect }: PauseViewProps): ReactElement {
  return (
    <FormScrollView>
      <ScreenHeader title="Pause before sending" />
      <Section
        footer={
          <Footnote text="Your question is sent once you have been quiet for this long. Choose a longer pause if Earshot cuts you off while you think." />
        }
      >
        {TIMEOUTS_MS.map((timeoutMs) => (
          <Row
            key={timeoutMs}
            label={`${timeoutMs / 1000} seconds`}
            isSelected={timeoutMs === silenceTimeoutMs}
            onPress={() => onSelect(timeoutMs)}
          />
        ))}
      </Section>
    </FormScrollView>
  )
}
