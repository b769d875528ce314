import { AppState } from 'react-native'

import { shortcutsModule } from '../../../modules/shortcuts'
import type { Launcher } from '../launcher'

export function createLauncher(): Launcher {
  return {
    publishProfiles: (profiles) => shortcutsModule.publishProfiles(JSON.stringify(profiles)),

    subscribeLinks(listener) {
      // A link arrives before the app is visible, and neither OS opens the microphone until it is.
      function deliverQueuedLinks(): void {
        if (AppState.currentState !== 'active') return
        for (const url of shortcutsModule.takeLinks()) listener(url)
      }

      const linkSubscription = shortcutsModule.addListener('onLinkQueued', deliverQueuedLinks)
      const appStateSubscription = AppState.addEventListener('change', deliverQueuedLinks)
      deliverQueuedLinks()
      return () => {
        linkSubscription.remove()
        appStateSubscription.remove()
      }
    },
  }
}
