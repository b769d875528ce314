import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'

import '../phoneControls.css'

import { emulateFontScale } from './emulateFontScale'

function Gallery(): ReactElement {
  return <ExpoRoot context={require.context('./routes')} />
}

emulateFontScale(Number(new URLSearchParams(location.search).get('fontScale') ?? 1))
registerRootComponent(Gallery)
