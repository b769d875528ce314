import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().hairline }]} />
}

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: SPACING.md },
})
