import { type NativeStackHeaderItem, Stack } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { IconButton } from './IconButton'

interface ScreenHeaderProps {
  title: string
  /** Replaces the back button with a close button, on the first screen of a sheet. */
  onClose?(): void
  action?: ReactElement
}

// Our buttons bring their own background, so iOS 26 must not add its glass capsule.
function createHeaderItems(element: ReactElement): NativeStackHeaderItem[] {
  return [{ type: 'custom', element, hidesSharedBackground: true }]
}

/** Configures the native header of the screen that renders it. */
export function ScreenHeader({ title, onClose, action }: ScreenHeaderProps): ReactElement {
  const colors = useColors()
  const closeButton = onClose && (
    <IconButton backgroundColor={colors.fill} icon={X} label="Close" onPress={onClose} />
  )

  return (
    <Stack.Screen
      options={{
        title,
        headerLeft: closeButton && (() => <View style={styles.item}>{closeButton}</View>),
        headerRight: action && (() => <View style={styles.item}>{action}</View>),
        unstable_headerLeftItems: closeButton && (() => createHeaderItems(closeButton)),
        unstable_headerRightItems: action && (() => createHeaderItems(action)),
      }}
    />
  )
}

const styles = StyleSheet.create({
  // The native headers inset their items themselves.
  item: { marginHorizontal: Platform.select({ native: 0, default: SPACING.md }) },
})
