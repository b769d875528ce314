import type { ReactElement } from 'react'
import { Platform } from 'react-native'

import { ShortcutsView } from './ShortcutsView'

export function ShortcutsScreen(): ReactElement {
  return <ShortcutsView platform={Platform.OS === 'android' ? 'android' : 'ios'} />
}
