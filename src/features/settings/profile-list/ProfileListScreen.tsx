import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useStore } from 'zustand'

import { useLicense } from '@/features/license/license'
import { getLicenseStatusLabel } from '@/features/license/licenseRecord'
import type { Profile } from '@/features/profiles/profile'
import { useProfiles } from '@/features/profiles/profiles'
import { useToasts } from '@/lib/toasts'
import { useServices } from '@/services/services'

import { ProfileListView, type ReorderState } from './ProfileListView'

export function ProfileListScreen(): ReactElement {
  const { system } = useServices()
  const toasts = useToasts()
  const profiles = useProfiles()
  const profileList = useStore(profiles.store, (state) => state.profiles)
  const licenseStatusLabel = useStore(useLicense().store, getLicenseStatusLabel)
  const [reorderState, setReorderState] = useState<ReorderState | null>(null)

  async function moveProfile({ id, name }: Profile, targetIndex: number): Promise<void> {
    system.playHaptic('selection')
    await profiles.moveProfile(id, targetIndex)
    AccessibilityInfo.announceForAccessibility(
      `${name} is now ${targetIndex + 1} of ${profileList.length}`,
    )
  }

  return (
    <ProfileListView
      profiles={profileList}
      licenseStatusLabel={licenseStatusLabel}
      reorderState={reorderState}
      onReorderStateChange={setReorderState}
      onMove={(profile, targetIndex) =>
        void moveProfile(profile, targetIndex).catch(toasts.reportSaveFailure)
      }
      onEdit={(id) => router.push({ pathname: '/profile', params: { id } })}
      onAdd={() => router.push('/profile')}
      onOpenLicense={() => router.navigate('/settings/license')}
    />
  )
}
