import type { ProfileFields } from '@/features/profiles/profile'
import { createProfiles, type Profiles } from '@/features/profiles/profiles'
import { createSavedPrompts, type SavedPrompts } from '@/features/prompts/savedPrompts'
import {
  createVoiceSettings,
  MIN_SILENCE_TIMEOUT_MS,
  type ProviderFields,
  type VoiceSettings,
} from '@/features/speech/voiceSettings'
import { createMicrophoneAccess, type MicrophoneAccess } from '@/features/voice/microphoneAccess'
import { createVoiceSession, type VoiceSession } from '@/features/voice/voiceSession'
import type { StartRequest, VoiceState } from '@/features/voice/voiceState'
import { logError } from '@/lib/logError'
import { createRecordStorage } from '@/lib/recordStorage'
import { createToasts, type Toasts } from '@/lib/toasts'

import { type AnswerEvent, createFakePageLease, type FakePageLease } from '../fakes/fakePageLease'
import { flushPromises } from '../fakes/fakeScheduler'
import { createFakeServices, type FakeServices } from '../fakes/fakeServices'

export const TEST_PROVIDER: ProviderFields = {
  baseUrl: 'https://speech.earshot.test/v1',
  model: 'model-1',
  voice: 'voice-1',
  apiKey: 'key-1',
}

interface TestProfile {
  id: string
  page: FakePageLease
}

/** The voice features on fakes, with no React tree. Each action waits for promises to settle. */
export interface TestVoiceApp {
  services: FakeServices
  toasts: Toasts
  profiles: Profiles
  voiceSettings: VoiceSettings
  microphoneAccess: MicrophoneAccess
  savedPrompts: SavedPrompts
  session: VoiceSession
  /** The first profile, which is the active one. */
  home: TestProfile
  work: TestProfile
  acquisitions: { profileId: string; allowsWindowless: boolean }[]
  getState(): VoiceState
  /** Starts from the phone on `home`, unless `request` differs. */
  startSession(request?: Partial<StartRequest>): Promise<void>
  /** Says `text` and waits for the silence timeout. */
  dictateText(text: string): Promise<void>
  /** Sends `events` from the page of `home`, for its last question. */
  emitAnswer(...events: AnswerEvent[]): Promise<void>
  completeAnswer(text: string): Promise<void>
}

function createProfileFields(name: string): ProfileFields {
  const url = 'https://chat.earshot.test'
  return { name, url, color: '#2563eb', symbol: 'house', zoom: 100, autoLogin: false }
}

/** To relaunch, pass the `services` of an earlier app. */
export async function createTestVoiceApp(services = createFakeServices()): Promise<TestVoiceApp> {
  const toasts = createToasts()
  const records = createRecordStorage(services.storage, logError)
  const profiles = createProfiles(services, records)
  const voiceSettings = createVoiceSettings({ services, records, secrets: services.secretStorage })
  const savedPrompts = createSavedPrompts({ services, records, profiles })
  await profiles.loadProfiles()
  await voiceSettings.loadSettings()
  await savedPrompts.loadPrompts()

  async function loadTestProfile(name: string): Promise<TestProfile> {
    const { id } =
      profiles.store.getState().profiles.find((profile) => profile.name === name) ??
      (await profiles.createProfile(createProfileFields(name), { isDemo: false }))
    return { id, page: createFakePageLease() }
  }

  const home = await loadTestProfile('Home')
  const work = await loadTestProfile('Work')
  profiles.activateProfile(home.id)

  const acquisitions: TestVoiceApp['acquisitions'] = []
  const microphoneAccess = createMicrophoneAccess({ services, voiceSettings, toasts })
  const session = createVoiceSession({
    services,
    profiles,
    voiceSettings,
    microphoneAccess,
    toasts,
    acquirePage(profileId, { allowsWindowless }) {
      acquisitions.push({ profileId, allowsWindowless })
      return profileId === home.id ? home.page : work.page
    },
  })
  await flushPromises()

  function emitAnswer(...events: AnswerEvent[]): Promise<void> {
    events.forEach(home.page.emitAnswerEvent)
    return flushPromises()
  }

  return {
    services,
    toasts,
    profiles,
    voiceSettings,
    microphoneAccess,
    savedPrompts,
    session,
    home,
    work,
    acquisitions,
    getState: session.store.getState,
    startSession(request) {
      session.startSession({ profileId: home.id, source: 'phone', ...request })
      return flushPromises()
    },
    dictateText(text) {
      services.recognizer.emitTranscript(text)
      return services.scheduler.advanceTime(MIN_SILENCE_TIMEOUT_MS)
    },
    emitAnswer,
    completeAnswer: (text) =>
      emitAnswer(
        { type: 'answerStarted' },
        { type: 'answerDelta', text },
        { type: 'answerCompleted', isStopped: false },
      ),
  }
}
