import { router } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { createStore, useStore } from 'zustand'

import { useKeyboardInset } from '@/components/ui/useKeyboardInset'
import { useAutoLogin } from '@/features/login/autoLogin'
import { getLoginNotice } from '@/features/login/loginNotice'
import { getLoginStatus } from '@/features/login/loginStatuses'
import { useDemo } from '@/features/onboarding/demo'
import { usePages } from '@/features/pages/pages'
import { createPageState, type PageState } from '@/features/pages/pageState'
import type { Profile } from '@/features/profiles/profile'
import { useProfiles } from '@/features/profiles/profiles'
import { VoiceNoticeSlot } from '@/features/voice/VoiceNoticeSlot'
import { VoiceOverlay } from '@/features/voice/VoiceOverlay'
import { useServices } from '@/services/services'

import { ChatView } from './ChatView'
import { PageStack } from './PageStack'
import { isPageBlocked } from './pageStatus'
import { ProfileBar } from './ProfileBar'
import { useBackNavigation } from './useBackNavigation'

// The active profile has no page while a car session holds the phone's only data store.
const waitingPageStore = createStore<PageState>(() => ({
  ...createPageState(''),
  host: 'windowless',
  progress: null,
}))

function openEditor(profileId: string): void {
  router.navigate({ pathname: '/profile', params: { id: profileId } })
}

export function ChatScreen({ profile }: { profile: Profile }): ReactElement {
  const { system } = useServices()
  const profiles = useProfiles()
  const pages = usePages()
  const autoLogin = useAutoLogin()
  const demo = useDemo()
  const keyboardInset = useKeyboardInset()
  const allProfiles = useStore(profiles.store, (state) => state.profiles)
  const page = useStore(pages.store, ({ openPages }) =>
    openPages.find(({ profileId }) => profileId === profile.id),
  )
  const pageState = useStore(page?.store ?? waitingPageStore)
  const loginStatus = useStore(autoLogin.statusStore, (statuses) =>
    getLoginStatus(statuses, profile.id),
  )
  const isDemoNoticeVisible = useStore(demo.store, (state) => state.isNoticeVisible)
  const hasSignInWindow = useStore(
    pages.linkRouter.store,
    ({ signInWindow }) => signInWindow !== null,
  )

  useBackNavigation(page)
  useEffect(() => {
    if (hasSignInWindow) router.navigate('/sign-in')
  }, [hasSignInWindow])

  return (
    <ChatView
      state={{
        profile,
        page: page ? pageState : { ...pageState, url: profile.url },
        loginNotice: getLoginNotice(profile, pageState, loginStatus),
        isDemoNoticeVisible,
      }}
      actions={{
        onReload: () => void page?.reloadPage(),
        onLoadServer: () => page?.loadServerUrl(),
        onDismissFailure: () => page?.dismissFailure(),
        onSignIn: () => page && autoLogin.requestLogin(page),
        onEditProfile: () => openEditor(profile.id),
        onDismissDemoNotice: demo.dismissNotice,
        onOpenSettings: () => router.navigate('/settings'),
      }}
      keyboardInset={keyboardInset}
      webViews={<PageStack />}
      footer={
        <>
          <VoiceNoticeSlot />
          <ProfileBar
            activeProfileId={profile.id}
            profiles={allProfiles}
            onAdd={() => router.navigate('/profile')}
            onEdit={openEditor}
            onSelect={(profileId) => {
              system.playHaptic('selection')
              profiles.activateProfile(profileId)
            }}
          />
        </>
      }
      overlay={
        <VoiceOverlay
          activeProfile={profile}
          isMicrophoneHidden={keyboardInset > 0 || isPageBlocked(pageState)}
        />
      }
    />
  )
}
