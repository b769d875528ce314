import { MenuView } from '@expo/ui/community/menu'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { MenuProps } from '../system'

export function DeviceMenu({ accessibilityLabel, items, children }: MenuProps): ReactElement {
  return (
    <MenuView
      actions={items.map(({ title, sfSymbol }) => ({ id: title, title, image: sfSymbol }))}
      onPressAction={({ nativeEvent }) =>
        items.find(({ title }) => title === nativeEvent.event)?.onSelect()
      }
    >
      <View accessible role="button" aria-label={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  )
}
