import { findProfile } from '@/features/profiles/profile'
import type { Profiles } from '@/features/profiles/profiles'
import type { SavedPrompts } from '@/features/prompts/savedPrompts'
import type { VoiceSession } from '@/features/voice/voiceSession'
import type { CarEvent } from '@/services/car'
import type { Services } from '@/services/services'

import { type CarAction, parseActionId } from './carActions'
import { getCarScreenModel, isSignedOut } from './carScreenModel'

/** Android Auto's lowest limit. It applies until a car reports its own. */
const DEFAULT_MAX_ROW_COUNT = 6

interface CarControllerDependencies {
  services: Pick<Services, 'carDisplay'>
  profiles: Profiles
  savedPrompts: SavedPrompts
  voiceSession: VoiceSession
}

/** Keeps the car's display up to date and handles its taps. Call it once the stores have loaded. */
export function startCarController({
  services: { carDisplay },
  profiles,
  savedPrompts,
  voiceSession,
}: CarControllerDependencies): void {
  let openProfileId: string | null = null
  let maxRowCount = DEFAULT_MAX_ROW_COUNT
  let shownModelJson: string | null = null

  /** Cars limit how often a screen may be refreshed, so an unchanged model is not sent again. */
  function updateDisplay(): void {
    const model = getCarScreenModel({
      profiles: profiles.store.getState().profiles,
      cachesByProfileId: savedPrompts.store.getState().cachesByProfileId,
      voice: voiceSession.store.getState(),
      openProfileId,
      maxRowCount,
    })
    const modelJson = JSON.stringify(model)
    if (modelJson === shownModelJson) return
    shownModelJson = modelJson
    carDisplay.showModel(model)
  }

  function startSession(profileId: string, promptId: string | null): void {
    const cache = savedPrompts.store.getState().cachesByProfileId.get(profileId)
    const prompt = cache?.prompts.find(({ id }) => id === promptId)
    // The row may be older than the deletion of its profile or prompt.
    if (!findProfile(profiles.store.getState().profiles, profileId)) return
    if (promptId !== null && !prompt) return

    voiceSession.startSession({
      profileId,
      source: 'car',
      prompt: cache && prompt && { text: prompt.text, userName: cache.userName },
      isSignedOut: isSignedOut(cache),
    })
  }

  function stopCarSession(): void {
    if (voiceSession.store.getState().source === 'car') voiceSession.stopSession()
  }

  function runAction(action: CarAction | undefined): void {
    switch (action?.type) {
      case 'openProfile':
        openProfileId = action.profileId
        break
      case 'start':
        startSession(action.profileId, action.promptId)
        break
      case 'pressMainButton':
        voiceSession.pressMainButton()
        break
      case 'retry':
        voiceSession.retrySession()
        break
      case 'stop':
        stopCarSession()
        break
    }
  }

  function handleCarEvent(event: CarEvent): void {
    switch (event.type) {
      case 'connected':
        maxRowCount = event.maxRowCount
        shownModelJson = null
        break
      case 'disconnected':
        openProfileId = null
        stopCarSession()
        break
      case 'actionPressed':
        runAction(parseActionId(event.actionId))
        break
      case 'screenDismissed':
        if (event.screen === 'profileList') openProfileId = null
        else stopCarSession()
        break
    }
    updateDisplay()
  }

  profiles.store.subscribe(updateDisplay)
  savedPrompts.store.subscribe(updateDisplay)
  voiceSession.store.subscribe(updateDisplay)
  updateDisplay()
  carDisplay.subscribe(handleCarEvent)
}
