import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { SpringPressable } from './SpringPressable'
import { Text } from './Text'

export interface ButtonAction {
  label: string
  onPress(): void
}

interface ButtonProps extends ButtonAction {
  variant?: 'primary' | 'secondary'
  size?: 'large' | 'compact'
  icon?: LucideIcon
  isBusy?: boolean
  isDisabled?: boolean
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const colors = useColors()
  const tone = variant === 'primary' ? 'inverse' : 'primary'
  const backgroundColor = variant === 'primary' ? colors.primary : colors.fill

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        Icon && <Icon color={colors[tone]} size={18} />
      )}
      <Text
        variant={size === 'large' ? 'label' : 'smallLabel'}
        tone={tone}
        maxFontSizeMultiplier={size === 'compact' ? MAX_CHROME_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  large: { borderRadius: RADIUS.md, minHeight: 52, minWidth: 140, paddingVertical: SPACING.sm },
  compact: { borderRadius: RADIUS.full, minHeight: TOUCH_TARGET, minWidth: 72 },
  label: { flexShrink: 1, textAlign: 'center' },
})
