import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Mic from 'lucide-react-native/icons/mic'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CellWaveform } from '@/components/ui/CellWaveform'
import { EnterTransition } from '@/components/ui/EnterTransition'
import { IconButton } from '@/components/ui/IconButton'
import { Switch } from '@/components/ui/Switch'
import { Text } from '@/components/ui/Text'
import { useIsLargeText } from '@/components/ui/useIsLargeText'
import type { WaveformMotion } from '@/components/ui/waveformMotion'
import type { Profile } from '@/features/profiles/profile'
import { ProfileChip } from '@/features/profiles/ProfileChip'
import { useProfileColor } from '@/features/profiles/useProfileColor'
import { MAX_CHROME_FONT_SCALE, RADIUS, SHADOW, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { VoiceCaption } from './VoiceCaption'
import { getMainAction, type VoiceState } from './voiceState'

const CONTROL_SIZE = 56

const MAIN_BUTTONS = {
  send: { icon: ArrowUp, label: 'Send now' },
  interrupt: { icon: Mic, label: 'Interrupt and speak' },
  resume: { icon: Play, label: 'Resume' },
}

export interface VoicePanelProps {
  state: VoiceState
  profile: Profile
  isConversationMode: boolean
  subscribeLevel(listener: (level: number) => void): () => void
  onConversationModeChange(isEnabled: boolean): void
  onMainPress(): void
  onStop(): void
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
  state,
  profile,
  isConversationMode,
  subscribeLevel,
  onConversationModeChange,
  onMainPress,
  onStop,
}: VoicePanelProps): ReactElement {
  const colors = useColors()
  const accentColor = useProfileColor(profile.color)
  const { bottom } = useSafeAreaInsets()
  const { height, width } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  const isCompact = height < 700 || isLargeText
  const { label, motion } = getActivity(state)
  const mainButton = MAIN_BUTTONS[getMainAction(state) ?? 'interrupt']
  const isInCar = state.source === 'car'

  return (
    <View style={styles.layer}>
      <EnterTransition offsetY={0} style={styles.scrim} />
      <EnterTransition
        offsetY={48}
        role="region"
        aria-label="Voice chat"
        style={[
          styles.panel,
          {
            backgroundColor: colors.surface,
            borderColor: colors.hairline,
            paddingBottom: Math.max(bottom - SPACING.sm, 20),
          },
        ]}
      >
        <View style={styles.header}>
          <ProfileChip profile={profile} variant="tag" />
          <Text
            role="status"
            variant="smallLabel"
            tone="secondary"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {isInCar ? `${label} in the car` : label}
          </Text>
        </View>
        {height >= 500 && (
          <CellWaveform
            color={motion === 'flat' ? colors.tertiary : accentColor}
            emptyColor={colors.emptyCell}
            halfRowCount={isCompact ? 1 : 3}
            motion={motion}
            subscribeLevel={subscribeLevel}
          />
        )}
        <VoiceCaption lineCount={height < 700 ? 2 : 3} state={state} />
        <View style={[styles.controls, (isLargeText || width < 360) && styles.stackedControls]}>
          <View style={[styles.toggle, { backgroundColor: colors.fill }]}>
            <Text aria-hidden variant="smallLabel" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              Conversation
            </Text>
            <Switch
              label="Conversation mode"
              isDisabled={isInCar}
              onValueChange={onConversationModeChange}
              value={isInCar || isConversationMode}
            />
          </View>
          <View style={styles.buttons}>
            <IconButton
              {...mainButton}
              backgroundColor={accentColor}
              color={colors.inverse}
              onPress={onMainPress}
              size={CONTROL_SIZE}
            />
            <IconButton
              backgroundColor={colors.fill}
              icon={Square}
              isFilled
              label="Stop"
              onPress={onStop}
              size={CONTROL_SIZE}
            />
          </View>
        </View>
      </EnterTransition>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: 'rgba(0, 0, 0, 0.16)',
    pointerEvents: 'none',
  },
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
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    justifyContent: 'space-between',
  },
  controls: { flexDirection: 'row', gap: 10 },
  stackedControls: { flexDirection: 'column' },
  toggle: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    flexGrow: 1,
    height: CONTROL_SIZE,
    justifyContent: 'space-between',
    paddingLeft: 18,
    paddingRight: 12,
  },
  buttons: { flexDirection: 'row', gap: 10, justifyContent: 'center' },
})
