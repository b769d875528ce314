import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button, type ButtonAction } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { useContentStyle } from '@/components/ui/useContentStyle'
import { SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { MOVE_LABELS, type MoveName, type ProfileMove } from './profileMoves'

interface ReorderBarProps {
  /** The moves of the selected profile. */
  moves: ProfileMove[]
  onMove(targetIndex: number): void
}

/** Stays under the thumb while the row moves, so a long move is one tap repeated. */
export function ReorderBar({ moves, onMove }: ReorderBarProps): ReactElement {
  const colors = useColors()
  const contentStyle = useContentStyle()
  const { bottom } = useSafeAreaInsets()

  function getButtonProps(moveName: MoveName): ButtonAction & { isDisabled: boolean } {
    const move = moves.find(({ name }) => name === moveName)
    return {
      label: MOVE_LABELS[moveName],
      isDisabled: !move,
      onPress: () => move && onMove(move.targetIndex),
    }
  }

  return (
    <View style={[styles.bar, { borderTopColor: colors.hairline }]}>
      <View style={[contentStyle, styles.buttons, { paddingBottom: Math.max(bottom, SPACING.sm) }]}>
        <IconButton {...getButtonProps('moveUp')} backgroundColor={colors.fill} icon={ArrowUp} />
        <IconButton
          {...getButtonProps('moveDown')}
          backgroundColor={colors.fill}
          icon={ArrowDown}
        />
        <View style={styles.spacer} />
        <Button {...getButtonProps('makeDefault')} size="compact" variant="secondary" />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  buttons: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  spacer: { flex: 1 },
})
