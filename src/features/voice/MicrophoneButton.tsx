import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SpringPressable } from '@/components/ui/SpringPressable'
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { type Point, useDrag } from './useDrag'

const BUTTON_SIZE = 56
// Clears the profile bar, the page's composer and its scroll-to-bottom button.
const DEFAULT_BOTTOM_OFFSET = 216

const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -0.5, y: 0 },
  { name: 'moveRight', label: 'Move right', x: 0.5, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -0.2 },
  { name: 'moveDown', label: 'Move down', x: 0, y: 0.2 },
]

export interface MicrophoneButtonProps {
  color: string
  isLocked: boolean
  /** Fractions of the safe area, from 0 to 1. Null is the default position. */
  position: Point | null
  onMove(position: Point): void
  onPress(): void
}

export function MicrophoneButton({
  color,
  isLocked,
  position,
  onMove,
  onPress,
}: MicrophoneButtonProps): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const window = useWindowDimensions()
  const range = {
    x: window.width - insets.left - insets.right - 2 * SPACING.sm - BUTTON_SIZE,
    y: window.height - insets.top - insets.bottom - 2 * SPACING.sm - BUTTON_SIZE,
  }
  const restingPosition = position ?? {
    x: 1 - SPACING.sm / range.x,
    y: Math.max(0.4, 1 - DEFAULT_BOTTOM_OFFSET / range.y),
  }
  const { translation, isDragging, moveBy, responderProps } = useDrag(
    restingPosition,
    range,
    onMove,
  )
  const fillColor = isLocked ? colors.fill : color

  return (
    <Animated.View
      {...responderProps}
      style={[
        styles.anchor,
        isDragging && styles.draggedAnchor,
        {
          left: insets.left + SPACING.sm,
          top: insets.top + SPACING.sm,
          transform: [...translation.getTranslateTransform(), { scale: isDragging ? 1.12 : 1 }],
        },
      ]}
    >
      <SpringPressable
        aria-label={isLocked ? 'Microphone locked' : 'Start voice chat'}
        accessibilityHint={isLocked ? 'Shows how to allow the microphone' : undefined}
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName)
          if (action) moveBy(action)
        }}
        onPress={onPress}
      >
        <GlassView
          tintColor={fillColor}
          style={[
            styles.button,
            !isLiquidGlassAvailable() && { backgroundColor: fillColor, boxShadow: SHADOW.floating },
          ]}
        >
          <Mic color={isLocked ? colors.secondary : colors.inverse} size={24} />
        </GlassView>
        {isLocked && (
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <Lock color={colors.inverse} size={12} strokeWidth={2.5} />
          </View>
        )}
      </SpringPressable>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  // The release that ends a drag must not press the button.
  draggedAnchor: { pointerEvents: 'box-only' },
  button: {
    alignItems: 'center',
    borderRadius: BUTTON_SIZE / 2,
    height: BUTTON_SIZE,
    justifyContent: 'center',
    width: BUTTON_SIZE,
  },
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    bottom: -2,
    height: 22,
    justifyContent: 'center',
    position: 'absolute',
    right: -2,
    width: 22,
  },
})
