import { type ReactElement, type ReactNode, useEffect, useState } from 'react'

import { LicenseContext } from '@/features/license/license'
import { AutoLoginContext } from '@/features/login/autoLogin'
import { LoginLockContext } from '@/features/login/loginLock'
import { SavedLoginsContext } from '@/features/login/savedLogins'
import { DemoContext } from '@/features/onboarding/demo'
import { PagesContext } from '@/features/pages/pages'
import { ProfilesContext } from '@/features/profiles/profiles'
import { SpeechPreviewContext } from '@/features/speech/speechPreview'
import { VoiceSettingsContext } from '@/features/speech/voiceSettings'
import { MicrophoneAccessContext } from '@/features/voice/microphoneAccess'
import { VoiceSessionContext } from '@/features/voice/voiceSession'
import { ToastsContext } from '@/lib/toasts'
import { ServicesContext } from '@/services/services'

import type { App } from './createApp'
import { RouteRequestsContext } from './routeRequests'

interface AppProvidersProps {
  app: App
  children: ReactNode
}

/** Provides each part of `app` through its own context, once the stored data has loaded. */
export function AppProviders({ app, children }: AppProvidersProps): ReactElement | null {
  const [isLoaded, setIsLoaded] = useState(false)
  useEffect(() => {
    void app.whenLoaded.then(() => setIsLoaded(true))
  }, [app])
  if (!isLoaded) return null

  return (
    <ServicesContext value={app.services}>
      <ToastsContext value={app.toasts}>
        <RouteRequestsContext value={app.routeRequests}>
          <ProfilesContext value={app.profiles}>
            <PagesContext value={app.pages}>
              <LoginLockContext value={app.loginLock}>
                <SavedLoginsContext value={app.savedLogins}>
                  <AutoLoginContext value={app.autoLogin}>
                    <VoiceSettingsContext value={app.voiceSettings}>
                      <SpeechPreviewContext value={app.speechPreview}>
                        <MicrophoneAccessContext value={app.microphoneAccess}>
                          <VoiceSessionContext value={app.voiceSession}>
                            <LicenseContext value={app.license}>
                              <DemoContext value={app.demo}>{children}</DemoContext>
                            </LicenseContext>
                          </VoiceSessionContext>
                        </MicrophoneAccessContext>
                      </SpeechPreviewContext>
                    </VoiceSettingsContext>
                  </AutoLoginContext>
                </SavedLoginsContext>
              </LoginLockContext>
            </PagesContext>
          </ProfilesContext>
        </RouteRequestsContext>
      </ToastsContext>
    </ServicesContext>
  )
}
