import { type NativeStackHeaderItem, Stack } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'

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
        headerLeft: closeButton && (() => closeButton),
        headerRight: action && (() => action),
        unstable_headerLeftItems: closeButton && (() => createHeaderItems(closeButton)),
        unstable_headerRightItems: action && (() => createHeaderItems(action)),
      }}
    />
  )
}
