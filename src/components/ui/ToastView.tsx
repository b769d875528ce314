import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import type { Toast } from '@/lib/toasts'
import { MAX_CONTENT_WIDTH, RADIUS, SHADOW, SPACING, TOUCH_TARGET } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { EnterTransition } from './EnterTransition'
import { SpringPressable } from './SpringPressable'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

interface ToastViewProps {
  toast: Toast
  /** The distance from the top of the parent. */
  top: number
  onDismiss(): void
}

export function ToastView({
  toast: { message, action },
  top,
  onDismiss,
}: ToastViewProps): ReactElement {
  const colors = useColors()
  useAnnouncement(message)
  return (
    <View style={[styles.layer, { top }]}>
      <EnterTransition
        offsetY={-16}
        role="alert"
        style={[styles.toast, { backgroundColor: colors.primary }]}
      >
        <Pressable
          role="button"
          accessibilityHint="Dismisses this message"
          onPress={onDismiss}
          style={styles.message}
        >
          <Text variant="smallLabel" tone="inverse">
            {message}
          </Text>
        </Pressable>
        {action && (
          <SpringPressable
            onPress={() => {
              onDismiss()
              action.onPress()
            }}
            style={styles.action}
          >
            <Text variant="smallLabel" tone="inverse" style={styles.actionLabel}>
              {action.label}
            </Text>
          </SpringPressable>
        )}
      </EnterTransition>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    left: SPACING.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACING.md,
  },
  toast: {
    alignItems: 'center',
    borderRadius: RADIUS.md,
    boxShadow: SHADOW.floating,
    flexDirection: 'row',
    maxWidth: MAX_CONTENT_WIDTH,
    width: '100%',
  },
  message: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 14 },
  action: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
})
