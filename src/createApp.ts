import { startCarController } from '@/features/car/carController'
import { createLicense, type License } from '@/features/license/license'
import { type AutoLogin, createAutoLogin } from '@/features/login/autoLogin'
import { createLoginLock, type LoginLock } from '@/features/login/loginLock'
import { createLoginStatuses } from '@/features/login/loginStatuses'
import { createSavedLogins, type SavedLogins } from '@/features/login/savedLogins'
import { createDemo, type Demo } from '@/features/onboarding/demo'
import { createPages, type Pages } from '@/features/pages/pages'
import { createProfiles, type Profiles } from '@/features/profiles/profiles'
import { createSavedPrompts } from '@/features/prompts/savedPrompts'
import { startShortcuts } from '@/features/shortcuts/shortcuts'
import { createSpeechPreview, type SpeechPreview } from '@/features/speech/speechPreview'
import { createVoiceSettings, type VoiceSettings } from '@/features/speech/voiceSettings'
import { createMicrophoneAccess, type MicrophoneAccess } from '@/features/voice/microphoneAccess'
import { createVoiceSession, type VoiceSession } from '@/features/voice/voiceSession'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { logError } from '@/lib/logError'
import { createRecordStorage, type RecordProblem } from '@/lib/recordStorage'
import { createSecretVault } from '@/lib/secretVault'
import { createToasts, type Toasts } from '@/lib/toasts'
import type { Services } from '@/services/services'

import type { RouteRequest } from './routeRequests'

const RECORD_PROBLEM_MESSAGES: Record<RecordProblem, string> = {
  corrupt: 'Some saved data was damaged and has been set aside. Check your profiles and settings.',
  newerVersion: 'Some saved data is from a newer Earshot. Update the app to use it again.',
  readFailed: 'Some saved data couldn’t be read. It’s unchanged; restart Earshot to try again.',
}

/** Every store and controller. None needs React, so a car can start a conversation without it. */
export interface App {
  services: Services
  toasts: Toasts
  routeRequests: Emitter<RouteRequest>
  profiles: Profiles
  pages: Pages
  loginLock: LoginLock
  savedLogins: SavedLogins
  autoLogin: AutoLogin
  voiceSettings: VoiceSettings
  speechPreview: SpeechPreview
  microphoneAccess: MicrophoneAccess
  voiceSession: VoiceSession
  license: License
  demo: Demo
  /** Resolves once the stored data has been read and the controllers are running. */
  whenLoaded: Promise<void>
}

export function createApp(services: Services): App {
  const toasts = createToasts()
  const routeRequests = createEmitter<RouteRequest>()
  const secrets = createSecretVault(services.secretStorage, services.storage)
  const records = createRecordStorage(services.storage, (problem) =>
    toasts.showToast({ message: RECORD_PROBLEM_MESSAGES[problem] }),
  )

  const profiles = createProfiles(services, records)
  const pages = createPages({ services, records, toasts, profiles })
  const savedPrompts = createSavedPrompts({ services, records, profiles })
  const license = createLicense({ services, records, toasts })

  const loginLock = createLoginLock({ services, records, profiles })
  const loginStatuses = createLoginStatuses(records, toasts)
  const savedLogins = createSavedLogins({ secrets, profiles, loginLock, loginStatuses })
  const autoLogin = createAutoLogin({
    services,
    profiles,
    savedLogins,
    loginStatuses,
    onLoginRejected: (profileId) =>
      toasts.showToast({
        message: 'Check saved login',
        action: {
          label: 'Edit',
          onPress: () => routeRequests.emit({ type: 'editProfile', profileId }),
        },
      }),
  })

  const voiceSettings = createVoiceSettings({ services, records, secrets })
  const microphoneAccess = createMicrophoneAccess({ services, voiceSettings, toasts })
  const voiceSession = createVoiceSession({
    services,
    profiles,
    voiceSettings,
    microphoneAccess,
    toasts,
    acquirePage: pages.acquirePage,
  })

  profiles.addCleanup(savedLogins.removeLogin)
  profiles.addCleanup(savedPrompts.removePrompts)
  pages.addWatcher(autoLogin.watchPage)
  pages.addWatcher((page) => savedPrompts.watchPage(page.profileId, page.connection))

  async function startApp(): Promise<void> {
    await Promise.all([
      profiles.loadProfiles().then(savedPrompts.loadPrompts),
      loginLock.loadLock(),
      loginStatuses.loadStatuses(),
      voiceSettings.loadSettings(),
      license.loadLicense(),
    ])
    pages.startPages()
    savedLogins.watchProfiles()
    void profiles.removeRetiredData()
    startCarController({ services, profiles, savedPrompts, voiceSession })
    startShortcuts({
      launcher: services.launcher,
      toasts,
      profiles,
      voiceSession,
      showChat: () => routeRequests.emit({ type: 'showChat' }),
    })
  }

  return {
    services,
    toasts,
    routeRequests,
    profiles,
    pages,
    loginLock,
    savedLogins,
    autoLogin,
    voiceSettings,
    speechPreview: createSpeechPreview({ services, voiceSettings }),
    microphoneAccess,
    voiceSession,
    license,
    demo: createDemo(profiles, services.config.demoUrl),
    // A rejection would leave the splash screen up.
    whenLoaded: startApp().catch(logError),
  }
}
