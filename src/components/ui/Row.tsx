import type { LucideIcon } from 'lucide-react-native'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Text } from './Text'
import { useIsLargeText } from './useIsLargeText'

const INDICATOR_ICONS = { disclosure: ChevronRight, external: ArrowUpRight }

interface RowProps {
  label: string
  description?: string
  value?: string
  icon?: LucideIcon
  /** Replaces `icon`. */
  leading?: ReactNode
  trailing?: ReactNode
  indicator?: keyof typeof INDICATOR_ICONS
  /** Makes the row one option of a choice. */
  isSelected?: boolean
  isDestructive?: boolean
  isBusy?: boolean
  isDisabled?: boolean
  onPress?(): void
}

export function Row({
  label,
  description,
  value,
  icon: Icon,
  leading,
  trailing,
  indicator,
  isSelected,
  isDestructive = false,
  isBusy = false,
  isDisabled = false,
  onPress,
}: RowProps): ReactElement {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const IndicatorIcon = indicator && INDICATOR_ICONS[indicator]

  const content = (
    <>
      {leading ??
        (Icon && <Icon color={isDestructive ? colors.danger : colors.secondary} size={20} />)}
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <View style={[styles.labels, !value && styles.onlyLabels]}>
          <Text tone={isDestructive ? 'danger' : 'primary'}>{label}</Text>
          {Boolean(description) && (
            <Text variant="caption" tone="tertiary">
              {description}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text
            variant="secondary"
            tone="secondary"
            numberOfLines={isLargeText ? undefined : 2}
            style={!isLargeText && styles.inlineValue}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {isBusy && <ActivityIndicator color={colors.secondary} />}
      {isSelected && <Check color={colors.primary} size={20} />}
      {IndicatorIcon && <IndicatorIcon color={colors.tertiary} size={18} />}
    </>
  )

  if (!onPress) return <View style={[rowStyles.row, isDisabled && styles.disabled]}>{content}</View>
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        rowStyles.row,
        pressed && { backgroundColor: colors.fill },
        isDisabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  )
}

/** The geometry that every row of a `Section` shares. */
export const rowStyles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
})

const styles = StyleSheet.create({
  texts: { flex: 1 },
  inlineTexts: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  labels: { flexShrink: 1, gap: 2 },
  onlyLabels: { flexGrow: 1 },
  inlineValue: { flex: 1, minWidth: 56, textAlign: 'right' },
  disabled: { opacity: 0.45 },
})
