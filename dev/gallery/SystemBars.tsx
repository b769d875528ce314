import BatteryFull from 'lucide-react-native/icons/battery-full'
import Wifi from 'lucide-react-native/icons/wifi'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '@/components/ui/Text'
import { useColors } from '@/theme/useColors'

/** Draws a status bar and a home indicator in the insets, so that content under them shows. */
export function SystemBars(): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  const { primary } = useColors()

  return (
    <View style={styles.overlay}>
      {top > 0 && (
        <View style={[styles.statusBar, { height: top }]}>
          <Text allowFontScaling={false} variant="label" style={styles.time}>
            9:41
          </Text>
          <Wifi color={primary} size={17} strokeWidth={2.5} />
          <BatteryFull color={primary} size={22} />
        </View>
      )}
      {bottom > 0 && <View style={[styles.homeIndicator, { backgroundColor: primary }]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  statusBar: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingHorizontal: 28 },
  time: { flex: 1 },
  homeIndicator: {
    alignSelf: 'center',
    borderRadius: 3,
    bottom: 8,
    height: 5,
    position: 'absolute',
    width: 134,
  },
})
