import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADIUS } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import type { Tone } from './Text'

export function StatusDot({ tone }: { tone: Tone }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useColors()[tone] }]} />
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADIUS.full, height: 7, width: 7 },
})
