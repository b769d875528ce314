import { router, useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { useDiscardGuard } from '@/components/ui/useDiscardGuard'
import { findProfile, type Profile } from '@/features/profiles/profile'
import { useProfiles } from '@/features/profiles/profiles'
import { createVoiceLink } from '@/features/shortcuts/chatLink'
import { logError } from '@/lib/logError'
import { useToasts } from '@/lib/toasts'
import { useServices } from '@/services/services'

import { createClearConfirmation, createDeleteConfirmation } from './confirmations'
import type { ManagementSectionsProps } from './ManagementSections'
import { type DraftErrors, validateDraft } from './profileDraft'
import { ProfileForm } from './ProfileForm'
import { useProfileDraft } from './useProfileDraft'
import { useProfileSave } from './useProfileSave'
import { useServerCheck } from './useServerCheck'
import { useTotpCode } from './useTotpCode'

export function ProfileEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>()
  const { system } = useServices()
  const profiles = useProfiles()
  const toasts = useToasts()
  const [profile] = useState(() => findProfile(profiles.store.getState().profiles, id ?? null))
  const draftControl = useProfileDraft(profile)
  const { draft } = draftControl
  const closeEditor = useDiscardGuard(draftControl.isDirty)
  const { invalidSection, isSaving, saveDraft } = useProfileSave(profile, draftControl, closeEditor)
  const [serverCheck, startServerCheck] = useServerCheck(draft.url)
  const [committedUrl, setCommittedUrl] = useState('')
  const totpCode = useTotpCode(draft.login?.totpSecret ?? '')

  /** Errors appear after a refused save; the address's also when the user leaves that field. */
  function getVisibleErrors(): DraftErrors {
    const result = validateDraft(draft)
    if (!('errors' in result)) return {}
    if (invalidSection) return result.errors
    const isUrlCommitted = draft.url !== '' && draft.url === committedUrl
    return { name: result.errors.name, url: isUrlCommitted ? result.errors.url : undefined }
  }

  async function clearSiteData(savedProfile: Profile): Promise<void> {
    if (!(await system.requestConfirmation(createClearConfirmation(savedProfile)))) return
    await profiles.clearSiteData(savedProfile.id)
    toasts.showToast({ message: 'Site data cleared.' })
  }

  async function deleteProfile(savedProfile: Profile): Promise<void> {
    if (!(await system.requestConfirmation(createDeleteConfirmation(savedProfile)))) return
    await profiles.deleteProfile(savedProfile.id)
    closeEditor()
  }

  function getManagementProps(savedProfile: Profile): ManagementSectionsProps {
    const voiceLink = createVoiceLink(savedProfile.id)
    return {
      voiceLink,
      onShareLink: () => void system.shareText(voiceLink).catch(logError),
      onClearSiteData: () => void clearSiteData(savedProfile).catch(toasts.reportSaveFailure),
      onDelete: () => void deleteProfile(savedProfile).catch(toasts.reportSaveFailure),
    }
  }

  const savedMode = profile?.isDemo ? 'demo' : 'edit'
  return (
    <ProfileForm
      draft={draft}
      errors={getVisibleErrors()}
      invalidSection={invalidSection}
      isSaving={isSaving}
      management={profile ? getManagementProps(profile) : null}
      mode={profile ? savedMode : 'new'}
      serverCheck={serverCheck}
      totpCode={totpCode}
      onChange={draftControl.changeDraft}
      onClose={() => router.back()}
      onSave={saveDraft}
      onUnlockLogin={draftControl.unlockLogin}
      onUrlCommitted={(url) => {
        setCommittedUrl(url)
        startServerCheck(url)
      }}
    />
  )
}
