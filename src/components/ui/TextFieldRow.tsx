import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Footnote } from './Footnote'
import { rowStyles } from './Row'
import { Text } from './Text'
import { useIsLargeText } from './useIsLargeText'

interface TextFieldRowProps extends Omit<TextInputProps, 'style'> {
  label: string
  errorMessage?: string
  isMonospaced?: boolean
  trailing?: ReactNode
}

/** Capitalization and autocorrection are off unless the props turn them on. */
export function TextFieldRow({
  label,
  errorMessage,
  isMonospaced = false,
  trailing,
  ...inputProps
}: TextFieldRowProps): ReactElement {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  // iOS misplaces the text of a single-line input that has a line height.
  const { fontFamily, fontSize } = isMonospaced ? TYPOGRAPHY.mono : TYPOGRAPHY.body

  return (
    <View>
      <View style={[rowStyles.row, styles.row, isLargeText && styles.stackedRow]}>
        <Text
          aria-hidden
          variant="secondary"
          tone={errorMessage ? 'danger' : 'secondary'}
          style={!isLargeText && styles.label}
        >
          {label}
        </Text>
        <View style={[styles.field, !isLargeText && styles.inlineField]}>
          <TextInput
            aria-label={label}
            autoCapitalize="none"
            autoCorrect={false}
            placeholderTextColor={colors.tertiary}
            {...inputProps}
            style={[
              styles.input,
              {
                color: inputProps.readOnly ? colors.tertiary : colors.primary,
                fontFamily,
                fontSize,
              },
            ]}
          />
          {trailing}
        </View>
      </View>
      {errorMessage && (
        <View style={styles.error}>
          <Footnote icon={CircleAlert} text={errorMessage} tone="danger" />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  stackedRow: { alignItems: 'stretch', flexDirection: 'column', gap: 0, paddingTop: SPACING.sm },
  label: { minWidth: 80 },
  field: { alignItems: 'center', flexDirection: 'row' },
  inlineField: { flex: 1 },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    paddingLeft: 0,
    paddingRight: 12,
  },
  error: { paddingBottom: 12 },
})
