import { type ReactElement, useRef } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { MAX_CHROME_FONT_SCALE, SPACING, TYPOGRAPHY } from '@/theme/tokens'

import type { PauseReason, VoiceState } from './voiceState'

const PAUSE_HINTS: Record<PauseReason, string> = {
  interruption: 'Paused for a call or an alarm. It carries on when that ends.',
  outputDisconnected: 'Your headphones disconnected. Resume to carry on aloud.',
}

interface Caption {
  context: string
  text: string
  /** Provisional words, or a hint, after `text`. */
  mutedText: string
}

function getCaption(state: VoiceState): Caption {
  const { status, pauseReason, finalTranscript, interimTranscript, question, sentence } = state
  if (pauseReason) return { context: question, text: '', mutedText: PAUSE_HINTS[pauseReason] }
  if (status !== 'listening') {
    return sentence
      ? { context: question, text: sentence, mutedText: '' }
      : { context: '', text: question, mutedText: '' }
  }
  if (!finalTranscript && !interimTranscript)
    return { context: '', text: '', mutedText: 'Ask anything…' }
  return {
    context: '',
    text: finalTranscript && `${finalTranscript} `,
    mutedText: interimTranscript,
  }
}

interface VoiceCaptionProps {
  state: VoiceState
  lineCount: number
}

/** The transcript or the current sentence. Its height is fixed, so the buttons never move. */
export function VoiceCaption({ state, lineCount }: VoiceCaptionProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE)
  const { context, text, mutedText } = getCaption(state)
  const textHeight = lineCount * TYPOGRAPHY.transcript.lineHeight + TYPOGRAPHY.secondary.lineHeight

  return (
    <View style={{ gap: SPACING.xs, height: textHeight * fontScale + SPACING.xs }}>
      {context !== '' && (
        <Text
          variant="secondary"
          tone="secondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          numberOfLines={1}
        >
          {context}
        </Text>
      )}
      <ScrollView
        ref={scrollViewRef}
        key={state.sentence}
        onContentSizeChange={() => {
          if (state.status === 'listening') scrollViewRef.current?.scrollToEnd()
        }}
      >
        <Text variant="transcript" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {text}
          <Text variant="transcript" tone="tertiary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {mutedText}
          </Text>
        </Text>
      </ScrollView>
    </View>
  )
}
