import type { ReactElement } from 'react'

import { AppStack } from '@/components/ui/AppStack'

export const unstable_settings = { anchor: 'index' }

export default function SettingsLayout(): ReactElement {
  return <AppStack />
}
