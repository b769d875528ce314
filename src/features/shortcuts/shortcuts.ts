import { findProfile, getDefaultProfile, type Profile } from '@/features/profiles/profile'
import { getColorVariants } from '@/features/profiles/profileColors'
import type { Profiles } from '@/features/profiles/profiles'
import { PROFILE_SYMBOLS } from '@/features/profiles/profileSymbols'
import type { VoiceSession } from '@/features/voice/voiceSession'
import { logError } from '@/lib/logError'
import type { Toasts } from '@/lib/toasts'
import type { Launcher, LauncherProfile } from '@/services/launcher'

import { parseChatLink } from './chatLink'

interface ShortcutsDependencies {
  launcher: Launcher
  toasts: Toasts
  profiles: Profiles
  voiceSession: Pick<VoiceSession, 'startSession'>
  /** Closes the sheets that cover the chat. */
  showChat(): void
}

function listLauncherProfiles(profiles: Profile[]): LauncherProfile[] {
  const defaultProfile = getDefaultProfile(profiles)
  if (!defaultProfile) return []
  return [defaultProfile, ...profiles.filter((profile) => profile !== defaultProfile)].map(
    ({ id, name, color, symbol }) => {
      const { sfSymbol, androidDrawable } = PROFILE_SYMBOLS[symbol]
      return { id, name, color: getColorVariants(color), symbol: { sfSymbol, androidDrawable } }
    },
  )
}

/** Keeps the widgets in step with the profiles, and opens the links that they send. */
export function startShortcuts({
  launcher,
  toasts,
  profiles,
  voiceSession,
  showChat,
}: ShortcutsDependencies): void {
  let publishedJson: string | null = null

  // The system rations widget reloads, so a switch of the active profile must not cause one.
  function publishProfiles(): void {
    const launcherProfiles = listLauncherProfiles(profiles.store.getState().profiles)
    const json = JSON.stringify(launcherProfiles)
    if (json === publishedJson) return
    publishedJson = json
    launcher.publishProfiles(launcherProfiles).catch(logError)
  }

  function openLink(url: string): void {
    const link = parseChatLink(url)
    if (!link) return
    showChat()

    const allProfiles = profiles.store.getState().profiles
    if (allProfiles.length === 0) return
    const profile = link.profileId
      ? findProfile(allProfiles, link.profileId)
      : getDefaultProfile(allProfiles)
    if (!profile) {
      toasts.showToast({
        message: 'That profile no longer exists. Choose another one in the widget or shortcut.',
      })
      return
    }
    // `startSession` activates the profile itself, so that a running session reports no switch.
    if (link.startsVoice) voiceSession.startSession({ profileId: profile.id, source: 'phone' })
    else profiles.activateProfile(profile.id)
  }

  profiles.store.subscribe(publishProfiles)
  publishProfiles()
  launcher.subscribeLinks(openLink)
}
