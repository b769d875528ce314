import { findProfile, getDefaultProfile, type Profile } from '@/features/profiles/profile'
import type { PromptCache } from '@/features/prompts/savedPrompts'
import type { VoiceState } from '@/features/voice/voiceState'
import type { CarList, CarOverlay, CarRow, CarScreenModel } from '@/services/car'

import { formatActionId } from './carActions'
import { getErrorOverlay, getVoiceOverlay, SIGN_IN_MESSAGE } from './carOverlay'

const NEW_CHAT_TITLE = 'New voice chat'

interface CarScreenInput {
  profiles: Profile[]
  cachesByProfileId: ReadonlyMap<string, PromptCache>
  voice: VoiceState
  /** The profile whose list the driver has opened. */
  openProfileId: string | null
  maxRowCount: number
}

export function getCarScreenModel(input: CarScreenInput): CarScreenModel {
  const openProfile = findProfile(input.profiles, input.openProfileId)
  return {
    rootList: getRootList(input),
    profileList: openProfile ? getProfileList(openProfile, input) : null,
    overlay: getOverlay(input),
  }
}

/** A profile without a cache is not known to be signed out; a session finds out from its page. */
export function isSignedOut(cache: PromptCache | undefined): boolean {
  return cache?.isSignedIn === false
}

function createStartRow(profileId: string, promptId: string | null, title: string): CarRow {
  const actionId = formatActionId({ type: 'start', profileId, promptId })
  return { actionId, title, subtitle: null, opensList: false }
}

function createProfileRow({ id, name }: Profile, cache: PromptCache | undefined): CarRow {
  // The start only shows and speaks the sign-in message.
  if (isSignedOut(cache)) return { ...createStartRow(id, null, name), subtitle: 'Signed out' }
  const actionId = formatActionId({ type: 'openProfile', profileId: id })
  return { actionId, title: name, subtitle: null, opensList: true }
}

function getRootList({ profiles, cachesByProfileId, maxRowCount }: CarScreenInput): CarList {
  const defaultProfile = getDefaultProfile(profiles)
  const rows = defaultProfile
    ? [
        {
          ...createStartRow(defaultProfile.id, null, NEW_CHAT_TITLE),
          subtitle: defaultProfile.name,
        },
        ...profiles
          .slice(0, maxRowCount - 1)
          .map((profile) => createProfileRow(profile, cachesByProfileId.get(profile.id))),
      ]
    : []
  return { title: 'Earshot', rows, emptyMessage: 'Open the app on your phone to add a server' }
}

function getProfileList(
  { id, name }: Profile,
  { cachesByProfileId, maxRowCount }: CarScreenInput,
): CarList {
  const cache = cachesByProfileId.get(id)
  const promptRows = (cache?.prompts ?? [])
    .slice(0, maxRowCount - 1)
    .map((prompt) => createStartRow(id, prompt.id, prompt.title.trim() || 'Untitled prompt'))
  const rows = isSignedOut(cache) ? [] : [createStartRow(id, null, NEW_CHAT_TITLE), ...promptRows]
  return { title: name, rows, emptyMessage: SIGN_IN_MESSAGE }
}

function getOverlay({ profiles, cachesByProfileId, voice }: CarScreenInput): CarOverlay | null {
  const profile = findProfile(profiles, voice.profileId)
  if (!profile || voice.source !== 'car') return null
  if (voice.errorReason !== null) return getErrorOverlay(voice.errorReason)
  // Skips the voice screen, which the message would replace at once.
  if (voice.isPreparing && isSignedOut(cachesByProfileId.get(profile.id))) {
    return getErrorOverlay('signedOut')
  }
  return getVoiceOverlay(voice, profile.name)
}
