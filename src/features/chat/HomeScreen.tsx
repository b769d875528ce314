import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { ToastHost } from '@/components/ui/ToastHost'
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen'
import { findProfile } from '@/features/profiles/profile'
import { useProfiles } from '@/features/profiles/profiles'
import { TOUCH_TARGET } from '@/theme/tokens'

import { ChatScreen } from './ChatScreen'

/** The chat of the active profile, or Welcome while there is no profile. */
export function HomeScreen(): ReactElement {
  const { top } = useSafeAreaInsets()
  const activeProfile = useStore(useProfiles().store, ({ profiles, activeProfileId }) =>
    findProfile(profiles, activeProfileId),
  )
  return (
    <>
      {activeProfile ? <ChatScreen profile={activeProfile} /> : <WelcomeScreen />}
      <ToastHost top={top + TOUCH_TARGET} />
    </>
  )
}
