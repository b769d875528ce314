import { type MenuComponentRef, MenuView } from '@expo/ui/community/menu'
import { type ReactElement, useRef } from 'react'
import { Platform, Pressable, View } from 'react-native'

import type { MenuProps } from '../system'

export function DeviceMenu({ accessibilityLabel, items, children }: MenuProps): ReactElement {
  const menuRef = useRef<MenuComponentRef>(null)
  const triggerProps = {
    accessible: true,
    role: 'button',
    'aria-label': accessibilityLabel,
    children,
  } as const

  return (
    <MenuView
      ref={menuRef}
      actions={items.map(({ title, sfSymbol }) => ({ id: title, title, image: sfSymbol }))}
      onPressAction={({ nativeEvent }) =>
        items.find(({ title }) => title === nativeEvent.event)?.onSelect()
      }
    >
      {/* The library's own Android trigger is hidden from TalkBack. iOS has no `show`. */}
      {Platform.OS === 'android' ? (
        <Pressable {...triggerProps} onPress={() => menuRef.current?.show()} />
      ) : (
        <View {...triggerProps} />
      )}
    </MenuView>
  )
}
