import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { RADIUS, SHADOW } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, { backgroundColor: useColors().surface }, style]} />
}

const styles = StyleSheet.create({
  card: {
    borderCurve: 'continuous',
    borderRadius: RADIUS.md,
    boxShadow: SHADOW.card,
    overflow: 'hidden',
  },
})
