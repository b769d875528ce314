import { AppRegistry, Platform } from 'react-native'

import { HEADLESS_TASK_KEY, voiceSessionModule } from '../../../modules/voice-session'
import type { AudioSession } from '../audio'

import { enqueueSessionChange } from './audioMode'
import { createScheduler } from './scheduler'

/** Lets the last tone and the recognizer finish: iOS cannot release a session that is in use. */
const RELEASE_DELAY_MS = 350

export function createAudioSession(): AudioSession {
  const scheduler = createScheduler()
  let isActive = false

  if (Platform.OS === 'android') {
    // React Native runs timers while a task is pending. The module finishes it with the session.
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}))
  }

  return {
    activate: (notification) =>
      enqueueSessionChange(async () => {
        // Set first, because a failed activation may still hold the category or the service.
        isActive = true
        await voiceSessionModule.activate(notification)
      }),
    deactivate: () =>
      enqueueSessionChange(async () => {
        if (!isActive) return
        isActive = false
        await new Promise<void>((resolve) => scheduler.startTimer(RELEASE_DELAY_MS, resolve))
        await voiceSessionModule.deactivate()
      }),
    subscribe(listener) {
      const subscription = voiceSessionModule.addListener('onSessionEvent', ({ type }) =>
        listener(type),
      )
      return () => subscription.remove()
    },
  }
}
