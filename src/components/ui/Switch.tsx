import type { ReactElement } from 'react'
import { Platform, StyleSheet, Switch as NativeSwitch } from 'react-native'

import { useColors } from '@/theme/useColors'

export interface SwitchProps {
  label: string
  value: boolean
  isDisabled?: boolean
  onValueChange(value: boolean): void
}

export function Switch({ label, value, isDisabled, onValueChange }: SwitchProps): ReactElement {
  const colors = useColors()
  // Android's thumb is wider than its track, so it has to stand out from the surface too.
  const activeColors =
    Platform.OS === 'android'
      ? { thumb: colors.primary, track: colors.tertiary }
      : { thumb: colors.inverse, track: colors.primary }
  return (
    <NativeSwitch
      accessibilityLabel={label}
      disabled={isDisabled}
      ios_backgroundColor={colors.track}
      onValueChange={onValueChange}
      style={styles.switch}
      thumbColor={value ? activeColors.thumb : '#ffffff'}
      trackColor={{ false: colors.track, true: activeColors.track }}
      value={value}
    />
  )
}

const styles = StyleSheet.create({
  // On iOS the default is `flex-start`, which overrides a row's `alignItems`.
  switch: { alignSelf: 'center' },
})
