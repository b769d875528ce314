import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactElement } from 'react'

import { logError } from '@/lib/logError'
import type { Services } from '@/services/services'

import { AppProviders } from './AppProviders'
import { createApp } from './createApp'

const routes = require.context('../app')

/** Starts the controllers at once. The screens mount only when the system opens a window. */
export function registerApp(services: Services): void {
  preventAutoHideAsync().catch(logError)
  const app = createApp(services)

  function AppRoot(): ReactElement {
    return (
      <AppProviders app={app}>
        <ExpoRoot context={routes} />
      </AppProviders>
    )
  }

  registerRootComponent(AppRoot)
}
