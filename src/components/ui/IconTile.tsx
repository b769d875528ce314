import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface IconTileProps {
  size: number
  backgroundColor: string
  children: ReactNode
}

/** A decorative rounded square around an icon. */
export function IconTile({ size, backgroundColor, children }: IconTileProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor, borderRadius: size * 0.29, height: size, width: size },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderCurve: 'continuous', justifyContent: 'center' },
})
