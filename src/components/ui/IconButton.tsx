import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { RADIUS, TOUCH_TARGET } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import type { ButtonAction } from './Button'
import { SpringPressable } from './SpringPressable'

interface IconButtonProps extends ButtonAction {
  icon: LucideIcon
  size?: number
  color?: string
  backgroundColor?: string
  isFilled?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  size = TOUCH_TARGET,
  color,
  backgroundColor,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors()
  const iconColor = color ?? colors.primary
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor, height: size, width: size }]}
    >
      <Icon
        color={iconColor}
        fill={isFilled ? iconColor : 'none'}
        size={Math.round(size * (isFilled ? 0.34 : 0.44))}
      />
    </SpringPressable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.full, justifyContent: 'center' },
})
