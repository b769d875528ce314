import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Mic from 'lucide-react-native/icons/mic'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Switch } from '@/components/ui/Switch'
import { Text } from '@/components/ui/Text'
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { getMainAction, type VoiceState } from './voiceState'

const MAIN_BUTTONS = {
  send: { icon: ArrowUp, label: 'Send now' },
  interrupt: { icon: Mic, label: 'Interrupt and speak' },
  resume: { icon: Play, label: 'Resume' },
}

export interface VoiceControlsProps {
  state: VoiceState
  accentColor: string
  /** Smaller buttons and a switch without its capsule, so that one row still holds them. */
  isNarrow: boolean
  isConversationMode: boolean
  onConversationModeChange(isEnabled: boolean): void
  onMainPress(): void
  onStop(): void
}

export function VoiceControls({
  state,
  accentColor,
  isNarrow,
  isConversationMode,
  onConversationModeChange,
  onMainPress,
  onStop,
}: VoiceControlsProps): ReactElement {
  const colors = useColors()
  const buttonSize = isNarrow ? 48 : 56
  const isInCar = state.source === 'car'

  return (
    <View style={styles.controls}>
      <View
        style={[styles.toggle, !isNarrow && [styles.capsule, { backgroundColor: colors.fill }]]}
      >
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
          {...MAIN_BUTTONS[getMainAction(state) ?? 'interrupt']}
          backgroundColor={accentColor}
          color={colors.inverse}
          onPress={onMainPress}
          size={buttonSize}
        />
        <IconButton
          backgroundColor={colors.fill}
          icon={Square}
          isFilled
          label="Stop"
          onPress={onStop}
          size={buttonSize}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, justifyContent: 'flex-end' },
  toggle: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: SPACING.sm },
  capsule: {
    borderRadius: RADIUS.full,
    justifyContent: 'space-between',
    minHeight: 56,
    paddingLeft: 18,
    paddingRight: 12,
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
})
