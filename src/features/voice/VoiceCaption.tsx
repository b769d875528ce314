import { type ReactElement, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { MAX_CHROME_FONT_SCALE, SPACING, TYPOGRAPHY } from '@/theme/tokens'

import { getCaptionLayout } from './captionLayout'
import type { PauseReason, VoiceState } from './voiceState'

const PAUSE_HINTS: Record<PauseReason, string> = {
  interruption: 'Paused for a call or an alarm. It carries on when that ends.',
  outputDisconnected: 'Your headphones disconnected. Resume to carry on aloud.',
}

interface Caption {
  context: string
  text: string
  /** A provisional word, or a hint, after `text`. */
  mutedText: string
}

function getCaption(state: VoiceState): Caption {
  const { status, pauseReason, finalTranscript, interimTranscript, question, sentence } = state
  if (pauseReason) return { context: question, text: '', mutedText: PAUSE_HINTS[pauseReason] }
  if (state.isPreparing && !question) return { context: '', text: '', mutedText: 'One moment…' }
  if (status !== 'listening') {
    return sentence
      ? { context: question, text: sentence, mutedText: '' }
      : { context: '', text: question, mutedText: '' }
  }
  if (!finalTranscript && !interimTranscript)
    return { context: '', text: '', mutedText: 'Ask anything…' }
  // A whole utterance can be interim, and muting all of it would look like the hint.
  const transcript = `${finalTranscript} ${interimTranscript}`.trim()
  const lastSpaceIndex = transcript.lastIndexOf(' ')
  const splitIndex = interimTranscript && lastSpaceIndex > 0 ? lastSpaceIndex : transcript.length
  return {
    context: '',
    text: transcript.slice(0, splitIndex),
    mutedText: transcript.slice(splitIndex),
  }
}

interface VoiceCaptionProps {
  state: VoiceState
  /** In points, at a font scale of 1. */
  height: number
}

/** The transcript or the current sentence. Its height is fixed, so the panel never jumps. */
export function VoiceCaption({ state, height }: VoiceCaptionProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  const window = useWindowDimensions()
  const [width, setWidth] = useState(window.width)
  const fontScale = Math.min(window.fontScale, MAX_CHROME_FONT_SCALE)
  const { context, text, mutedText } = getCaption(state)
  const isListening = state.status === 'listening'
  const { variant, lineCount, isQuestionVisible } = getCaptionLayout(
    text.length + mutedText.length,
    context !== '',
    { width: width / fontScale, height },
  )

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.caption, { height: height * fontScale }]}
    >
      {isQuestionVisible && (
        <Text
          variant="secondary"
          tone="secondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          numberOfLines={1}
        >
          {context}
        </Text>
      )}
      {/* A transcript scrolls to its last words; a sentence ends in an ellipsis. */}
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        scrollEnabled={isListening}
        style={{ maxHeight: lineCount * TYPOGRAPHY[variant].lineHeight * fontScale }}
      >
        <Text
          variant={variant}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          numberOfLines={isListening ? undefined : lineCount}
        >
          {text}
          <Text variant={variant} tone="tertiary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {mutedText}
          </Text>
        </Text>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  caption: { gap: SPACING.xs },
})
