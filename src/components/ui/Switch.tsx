import type { ReactElement } from 'react'
import { Switch as NativeSwitch } from 'react-native'

import { useColors } from '@/theme/useColors'

export interface SwitchProps {
  label: string
  value: boolean
  isDisabled?: boolean
  onValueChange(value: boolean): void
}

export function Switch({ label, value, isDisabled, onValueChange }: SwitchProps): ReactElement {
  const colors = useColors()
  return (
    <NativeSwitch
      aria-label={label}
      disabled={isDisabled}
      ios_backgroundColor={colors.track}
      onValueChange={onValueChange}
      thumbColor={value ? colors.inverse : '#ffffff'}
      trackColor={{ false: colors.track, true: colors.primary }}
      value={value}
    />
  )
}
