import { createStore, type StoreApi } from 'zustand/vanilla'

import { findProfile } from '@/features/profiles/profile'
import type { Profiles, ProfilesState } from '@/features/profiles/profiles'
import { getPhrases } from '@/features/speech/phrases/phrases'
import { createEmitter } from '@/lib/emitter'
import { logError } from '@/lib/logError'
import { createRequiredContext } from '@/lib/requiredContext'
import { createTaskQueue } from '@/lib/taskQueue'
import type { Unsubscribe } from '@/services/system'

import { createRecognitionRunner } from './recognitionRunner'
import {
  createSessionRuntime,
  type SessionDependencies,
  type SessionRuntime,
} from './sessionRuntime'
import type { VoiceEffect, VoiceEvent } from './voiceEvents'
import { reduceVoiceState } from './voiceReducer'
import { IDLE_VOICE_STATE, type StartRequest, type VoiceState } from './voiceState'

/** The one voice session. The overlay, the car and links are its callers. */
export interface VoiceSession {
  store: StoreApi<VoiceState>
  /** Replaces a running session. A start from the phone also activates the profile. */
  startSession(request: StartRequest): void
  /** Does what `getMainAction` returns for the current state. */
  pressMainButton(): void
  /** After an error: sends the kept question again, or listens if there is none. */
  retrySession(): void
  /** Ends in `idle` from every state, so it also dismisses an error. */
  stopSession(): void
  /** The microphone level, from 0 to 1. It bypasses `store`, so it re-renders nothing else. */
  subscribeLevel(listener: (level: number) => void): Unsubscribe
}

export function createVoiceSession(
  dependencies: SessionDependencies & { profiles: Profiles },
): VoiceSession {
  const { services, profiles, voiceSettings, microphoneAccess } = dependencies
  const store = createStore<VoiceState>(() => IDLE_VOICE_STATE)
  const levels = createEmitter<number>()
  const runRecognition = createRecognitionRunner(services)
  const enqueueAudioTask = createTaskQueue()
  const pendingEvents: VoiceEvent[] = []
  let isDispatching = false
  let runtime: SessionRuntime | null = null

  /** An effect or a store listener may dispatch too. Its event waits for the current one. */
  function dispatch(event: VoiceEvent): void {
    pendingEvents.push(event)
    if (isDispatching) return
    isDispatching = true
    try {
      for (let next = pendingEvents.shift(); next; next = pendingEvents.shift()) applyEvent(next)
    } finally {
      isDispatching = false
    }
  }

  function applyEvent(event: VoiceEvent): void {
    const previousState = store.getState()
    const { state, effects } = reduceVoiceState(previousState, event, {
      conversationMode: voiceSettings.store.getState().conversationMode,
      phrases: getPhrases(voiceSettings.getLanguage()),
      now: new Date(services.scheduler.getTimeMs()),
    })
    store.setState(state, true)
    if (state.turnId !== previousState.turnId) runtime?.switchTurn()
    effects.forEach(runEffect)

    // The permission can be withdrawn in mid-session, which only the recognizer reports.
    if (event.type === 'turnFailed' && event.reason === 'permissionDenied') {
      microphoneAccess.refreshPermission().catch(logError)
    }
  }

  function runEffect(effect: VoiceEffect): void {
    if (effect.type === 'openSession' || effect.type === 'closeSession') {
      runtime?.closeSession()
      runtime = effect.type === 'openSession' ? createRuntime(effect.request) : null
    }
    runtime?.runEffect(effect)
  }

  function createRuntime(request: StartRequest): SessionRuntime {
    const profile = findProfile(profiles.store.getState().profiles, request.profileId)
    return createSessionRuntime({
      ...dependencies,
      request,
      profileName: profile?.name ?? '',
      store,
      runRecognition,
      enqueueAudioTask,
      dispatch,
      onLevel: levels.emit,
    })
  }

  function handleProfilesChange(next: ProfilesState, previous: ProfilesState): void {
    const { profileId } = store.getState()
    if (profileId === null) return
    const profile = findProfile(next.profiles, profileId)
    const previousProfile = findProfile(previous.profiles, profileId)

    if (!profile) {
      dispatch({ type: 'stopped' })
    } else if (profile.dataStoreId !== previousProfile?.dataStoreId) {
      dispatch({ type: 'sessionFailed', reason: 'signedOut' })
    } else if (profile.url !== previousProfile.url) {
      dispatch({ type: 'sessionFailed', reason: 'pageReloaded' })
    } else if (previous.activeProfileId === profileId && next.activeProfileId !== profileId) {
      dispatch({ type: 'profileSwitched' })
    }
  }

  profiles.store.subscribe(handleProfilesChange)

  return {
    store,
    startSession(request) {
      if (!findProfile(profiles.store.getState().profiles, request.profileId)) {
        throw new Error(`profileId ${request.profileId} does not exist`)
      }
      // Stops first, so that the running session does not announce the profile switch.
      dispatch({ type: 'stopped' })
      if (request.source === 'phone') profiles.activateProfile(request.profileId)
      dispatch({ type: 'started', request })
    },
    pressMainButton: () => dispatch({ type: 'mainButtonPressed' }),
    retrySession() {
      const { status, source, profileId } = store.getState()
      if (status === 'error' && source === 'phone' && profileId) profiles.activateProfile(profileId)
      dispatch({ type: 'retried' })
    },
    stopSession: () => dispatch({ type: 'stopped' }),
    subscribeLevel: levels.subscribe,
  }
}

export const [VoiceSessionContext, useVoiceSession] =
  createRequiredContext<VoiceSession>('VoiceSession')
