import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useColors } from '@/theme/useColors'

export const EDGE_FADE_WIDTH = 32

/** Fades the right edge of its parent into the chrome, as a hint that the content scrolls. */
export function EdgeFade(): ReactElement {
  const { chrome } = useColors()
  return (
    <View style={styles.fade}>
      <Svg height="100%" width="100%">
        <Defs>
          <LinearGradient id="edgeFade" x1={0} x2={1} y1={0} y2={0}>
            <Stop offset={0} stopColor={chrome} stopOpacity={0} />
            <Stop offset={1} stopColor={chrome} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect fill="url(#edgeFade)" height="100%" width="100%" />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  fade: {
    bottom: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
    width: EDGE_FADE_WIDTH,
  },
})
