import { Slider } from '@expo/ui/community/slider'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TOUCH_TARGET } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { rowStyles } from './Row'
import { Text } from './Text'

interface SliderRowProps {
  label: string
  icon?: LucideIcon
  value: number
  valueText: string
  range: { minimum: number; maximum: number; step: number }
  color?: string
  onValueChange(value: number): void
}

export function SliderRow({
  label,
  icon: Icon,
  value,
  valueText,
  range: { minimum, maximum, step },
  color,
  onValueChange,
}: SliderRowProps): ReactElement {
  const colors = useColors()

  function changeValue(rawValue: number): void {
    const clampedValue = Math.min(maximum, Math.max(minimum, rawValue))
    const steppedValue = Number((Math.round(clampedValue / step) * step).toFixed(2))
    if (steppedValue !== value) onValueChange(steppedValue)
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      aria-label={label}
      aria-valuetext={valueText}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
      }
      style={[rowStyles.row, styles.row]}
    >
      {Icon && <Icon color={colors.secondary} size={20} />}
      <Text>{label}</Text>
      <View style={styles.control}>
        <Slider
          maximumTrackTintColor={colors.fill}
          maximumValue={maximum}
          minimumTrackTintColor={color ?? colors.primary}
          minimumValue={minimum}
          onValueChange={changeValue}
          style={styles.slider}
          thumbTintColor={color ?? colors.primary}
          value={value}
        />
        <Text variant="smallMono" tone="secondary" style={styles.value}>
          {valueText}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: 4, rowGap: 0 },
  control: { alignItems: 'center', flexBasis: 160, flexDirection: 'row', flexGrow: 1, gap: 12 },
  slider: { flex: 1, height: TOUCH_TARGET, minWidth: 0 },
  value: { minWidth: 36, textAlign: 'right' },
})
