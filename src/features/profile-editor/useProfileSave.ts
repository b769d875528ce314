import { useRef, useState } from 'react'

import { useSavedLogins } from '@/features/login/savedLogins'
import type { Profile } from '@/features/profiles/profile'
import { useProfiles } from '@/features/profiles/profiles'
import { useToasts } from '@/lib/toasts'
import { isSameOrigin } from '@/lib/urls'
import { useServices } from '@/services/services'

import { createOriginConfirmation } from './confirmations'
import { EMPTY_LOGIN, type ValidDraft, validateDraft } from './profileDraft'
import type { ProfileFormProps } from './ProfileForm'
import type { ProfileDraftControl } from './useProfileDraft'

interface ProfileSaveControl extends Pick<ProfileFormProps, 'invalidSection' | 'isSaving'> {
  saveDraft(): void
}

export function useProfileSave(
  initialProfile: Profile | undefined,
  { draft, savedDraft, changeDraft }: ProfileDraftControl,
  onSaved: () => void,
): ProfileSaveControl {
  const { system } = useServices()
  const profiles = useProfiles()
  const savedLogins = useSavedLogins()
  const toasts = useToasts()
  const [invalidSection, setInvalidSection] = useState<ProfileSaveControl['invalidSection']>(null)
  const [isSaving, setIsSaving] = useState(false)
  const isSavingRef = useRef(false)
  // A new profile exists once its first write succeeds, even if writing its login then fails.
  const profileIdRef = useRef(initialProfile?.id)
  const confirmedUrlRef = useRef(initialProfile?.url)

  /** Resolves with false if the user cancels, or has to enter the login for the new origin first. */
  async function confirmOrigin(url: string): Promise<boolean> {
    if (!initialProfile || isSameOrigin(url, initialProfile.url) || url === confirmedUrlRef.current)
      return true
    if (!(await system.requestConfirmation(createOriginConfirmation(initialProfile, url))))
      return false
    confirmedUrlRef.current = url

    const isLoginCarriedOver =
      draft.autoLogin && draft.login?.password === savedDraft.login?.password
    if (isLoginCarriedOver) {
      changeDraft({ login: { ...EMPTY_LOGIN, username: draft.login?.username ?? '' } })
      setInvalidSection({ name: 'signIn' })
    }
    return !isLoginCarriedOver
  }

  async function writeDraft({ fields, credential }: ValidDraft): Promise<void> {
    if (!(await confirmOrigin(fields.url))) return
    const profile = profileIdRef.current
      ? await profiles.updateProfile(profileIdRef.current, fields)
      : await profiles.createProfile(fields, { isDemo: false })
    profileIdRef.current = profile.id

    const isLoginChanged = JSON.stringify(draft.login) !== JSON.stringify(savedDraft.login)
    if (credential && (isLoginChanged || !isSameOrigin(profile.url, savedDraft.url))) {
      await savedLogins.saveLogin(profile, credential)
    }
    onSaved()
  }

  function saveDraft(): void {
    if (isSavingRef.current) return
    const result = validateDraft(draft)
    if ('errors' in result) {
      setInvalidSection({ name: result.errors.name || result.errors.url ? 'server' : 'signIn' })
      return
    }
    isSavingRef.current = true
    setIsSaving(true)
    void writeDraft(result)
      .catch(toasts.reportSaveFailure)
      .finally(() => {
        isSavingRef.current = false
        setIsSaving(false)
      })
  }

  return { invalidSection, isSaving, saveDraft }
}
