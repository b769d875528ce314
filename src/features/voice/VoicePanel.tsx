import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CellWaveform } from '@/components/ui/CellWaveform'
import { EnterTransition } from '@/components/ui/EnterTransition'
import { Text } from '@/components/ui/Text'
import { useIsLargeText } from '@/components/ui/useIsLargeText'
import { useIsShortWindow } from '@/components/ui/useIsShortWindow'
import type { WaveformMotion } from '@/components/ui/waveformMotion'
import type { Profile } from '@/features/profiles/profile'
import { ProfileChip } from '@/features/profiles/ProfileChip'
import { useProfileColor } from '@/features/profiles/useProfileColor'
import { MAX_CHROME_FONT_SCALE, RADIUS, SHADOW, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { VoiceCaption } from './VoiceCaption'
import { VoiceControls, type VoiceControlsProps } from './VoiceControls'
import type { VoiceState } from './voiceState'

export interface VoicePanelProps extends Omit<VoiceControlsProps, 'accentColor' | 'isNarrow'> {
  profile: Profile
  subscribeLevel(listener: (level: number) => void): () => void
}

function getActivity({ status, isPreparing, pauseReason }: VoiceState): {
  label: string
  motion: WaveformMotion
} {
  if (pauseReason) return { label: 'Paused', motion: 'flat' }
  if (isPreparing) return { label: 'Starting', motion: 'flat' }
  if (status === 'listening') return { label: 'Listening', motion: 'listening' }
  if (status === 'speaking') return { label: 'Speaking', motion: 'speaking' }
  return { label: status === 'sending' ? 'Sending' : 'Thinking', motion: 'waiting' }
}

/** The running conversation, over the lower part of the page. */
export function VoicePanel({
  profile,
  subscribeLevel,
  ...controlProps
}: VoicePanelProps): ReactElement {
  const { state, onMainPress, onStop } = controlProps
  const colors = useColors()
  const accentColor = useProfileColor(profile.color)
  const { bottom, left, right } = useSafeAreaInsets()
  const { height, width, fontScale } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  const isTwoColumns = useIsShortWindow() && width >= 640
  const isCompact = height < 700
  const { label, motion } = getActivity(state)

  const header = (
    <View style={styles.header}>
      <ProfileChip profile={profile} variant="tag" />
      <Text
        role="status"
        variant="smallLabel"
        tone="secondary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {state.source === 'car' ? `${label} in the car` : label}
      </Text>
    </View>
  )
  const waveform = (
    <CellWaveform
      color={motion === 'flat' ? colors.tertiary : accentColor}
      emptyColor={colors.emptyCell}
      halfRowCount={isCompact || isLargeText ? 1 : 3}
      motion={motion}
      subscribeLevel={subscribeLevel}
    />
  )
  const caption = <VoiceCaption height={isCompact ? 92 : 120} state={state} />
  const controls = (
    <VoiceControls
      {...controlProps}
      accentColor={accentColor}
      isNarrow={fontScale > 1 || width < 375}
    />
  )

  return (
    <View
      style={[
        styles.layer,
        {
          // Clears the home indicator, and still covers the profile bar above it.
          paddingBottom: Math.max(bottom - 6, SPACING.sm),
          paddingHorizontal: Math.max(left, right) + SPACING.sm,
        },
      ]}
    >
      <EnterTransition offsetY={0} style={[styles.scrim, { backgroundColor: colors.scrim }]} />
      <EnterTransition
        offsetY={48}
        role="region"
        aria-label="Voice chat"
        onAccessibilityEscape={onStop}
        onMagicTap={onMainPress}
        style={[
          styles.panel,
          bottom < SPACING.md && styles.squareScreenPanel,
          width < 360 && styles.narrowPanel,
          isTwoColumns && styles.twoColumnPanel,
          { backgroundColor: colors.surface, borderColor: colors.hairline },
        ]}
      >
        {isTwoColumns ? (
          <>
            <View style={styles.textColumn}>
              {header}
              {caption}
            </View>
            <View style={styles.controlColumn}>
              {waveform}
              {controls}
            </View>
          </>
        ) : (
          <>
            {header}
            {waveform}
            {caption}
            {controls}
          </>
        )}
      </EnterTransition>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  panel: {
    alignSelf: 'center',
    borderCurve: 'continuous',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    boxShadow: SHADOW.floating,
    gap: SPACING.md,
    maxWidth: 460,
    padding: 20,
    width: '100%',
  },
  // Without a bottom inset, a rounder corner would uncover the first profile chip.
  squareScreenPanel: { borderRadius: 24 },
  narrowPanel: { gap: 12, padding: SPACING.md },
  twoColumnPanel: { flexDirection: 'row', gap: SPACING.lg, maxWidth: '100%' },
  textColumn: { flex: 1, gap: SPACING.sm },
  controlColumn: { gap: SPACING.sm, justifyContent: 'space-between', width: 320 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    justifyContent: 'space-between',
  },
})
