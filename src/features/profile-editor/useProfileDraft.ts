import { useEffect, useState } from 'react'

import { useLoginLock } from '@/features/login/loginLock'
import { type UnlockResult, useSavedLogins } from '@/features/login/savedLogins'
import type { Profile } from '@/features/profiles/profile'
import { useProfiles } from '@/features/profiles/profiles'
import { logError } from '@/lib/logError'
import { useToasts } from '@/lib/toasts'

import { createDraft, EMPTY_LOGIN, type ProfileDraft } from './profileDraft'

const UNLOCK_PROMPT = 'Show your saved login'

interface Drafts {
  /** The fields as they are stored. */
  savedDraft: ProfileDraft
  draft: ProfileDraft
}

export interface ProfileDraftControl extends Drafts {
  isDirty: boolean
  changeDraft(changes: Partial<ProfileDraft>): void
  unlockLogin(): void
}

function applyUnlockResult(drafts: Drafts, result: UnlockResult): Drafts {
  if (result.status === 'cancelled' || drafts.draft.login) return drafts
  const login =
    result.status === 'unlocked'
      ? { ...result.credential, totpSecret: result.credential.totpSecret ?? '' }
      : EMPTY_LOGIN
  return { savedDraft: { ...drafts.savedDraft, login }, draft: { ...drafts.draft, login } }
}

/** The typed fields. The saved login is read at once if the lock is off, and otherwise on request. */
export function useProfileDraft(initialProfile: Profile | undefined): ProfileDraftControl {
  const profiles = useProfiles()
  const savedLogins = useSavedLogins()
  const loginLock = useLoginLock()
  const toasts = useToasts()
  const [drafts, setDrafts] = useState<Drafts>(() => {
    const draft = createDraft(initialProfile, profiles.store.getState().profiles)
    return { savedDraft: draft, draft }
  })

  useEffect(() => {
    if (!initialProfile?.autoLogin || loginLock.store.getState().isEnabled) return
    savedLogins
      .unlockLogin(initialProfile, UNLOCK_PROMPT)
      .then((result) => setDrafts((current) => applyUnlockResult(current, result)), logError)
  }, [initialProfile, loginLock, savedLogins])

  return {
    ...drafts,
    isDirty: JSON.stringify(drafts.draft) !== JSON.stringify(drafts.savedDraft),
    changeDraft: (changes) =>
      setDrafts((current) => ({ ...current, draft: { ...current.draft, ...changes } })),
    unlockLogin() {
      if (!initialProfile) return
      savedLogins.unlockLogin(initialProfile, UNLOCK_PROMPT).then(
        (result) => {
          setDrafts((current) => applyUnlockResult(current, result))
          if (result.status === 'cancelled' && !loginLock.store.getState().isBiometricsEnrolled) {
            toasts.showToast({
              message:
                'Set up a face or fingerprint on this phone, or turn the lock off in Settings.',
            })
          }
        },
        (error: unknown) => {
          logError(error)
          toasts.showToast({ message: 'Couldn’t read the saved login. Try again.' })
        },
      )
    },
  }
}
