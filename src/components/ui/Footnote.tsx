import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SPACING, TYPOGRAPHY } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Text, type Tone } from './Text'
import { useAnnouncement } from './useAnnouncement'

interface FootnoteProps {
  text: string
  tone?: Tone
  /** An icon marks a result, such as an error, which the screen reader announces. */
  icon?: LucideIcon
}

export function Footnote({ text, tone = 'tertiary', icon: Icon }: FootnoteProps): ReactElement {
  const colors = useColors()
  const { fontScale } = useWindowDimensions()
  useAnnouncement(Icon ? text : null)
  return (
    <View style={styles.footnote}>
      {Icon && (
        <View style={[styles.icon, { height: TYPOGRAPHY.caption.lineHeight * fontScale }]}>
          <Icon color={colors[tone]} size={14 * fontScale} />
        </View>
      )}
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.md },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
})
