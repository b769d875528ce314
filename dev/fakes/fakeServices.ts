import type { SpeechProviderConfig } from '@/services/audio'
import type { Services } from '@/services/services'

import { createFakeBilling, type FakeBilling } from '../fakeBilling'
import { createFakeSpeechProvider, type FakeSpeechProvider } from '../fakeSpeechProvider'

import { createFakeAudioPlayer, type FakeAudioPlayer } from './fakeAudioPlayer'
import { createFakeAudioSession, type FakeAudioSession } from './fakeAudioSession'
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics'
import { createFakeCarDisplay, type FakeCarDisplay } from './fakeCarDisplay'
import { createFakeFetch, type FakeFetch } from './fakeFetch'
import { createFakeLauncher, type FakeLauncher } from './fakeLauncher'
import { createFakeRecognizer, type FakeRecognizer } from './fakeRecognizer'
import { createManualScheduler, type FakeScheduler } from './fakeScheduler'
import {
  createFakeSecretStorage,
  createFakeStorage,
  type FakeSecretStorage,
  type FakeStorage,
} from './fakeStorage'
import { createFakeSystem, type FakeSystem } from './fakeSystem'
import { createFakeSystemVoice, type FakeSystemVoice } from './fakeSystemVoice'
import { createFakeWebHost, type FakeWebHost } from './fakeWebHost'

export interface FakeServices extends Services {
  system: FakeSystem
  scheduler: FakeScheduler
  fetch: FakeFetch
  storage: FakeStorage
  secretStorage: FakeSecretStorage
  biometrics: FakeBiometrics
  webHost: FakeWebHost
  recognizer: FakeRecognizer
  systemVoice: FakeSystemVoice
  audioPlayer: FakeAudioPlayer
  audioSession: FakeAudioSession
  carDisplay: FakeCarDisplay
  launcher: FakeLauncher
  billing: FakeBilling
  /** What every `createSpeechProvider` call returns. */
  speechProvider: FakeSpeechProvider
  speechProviderConfigs: SpeechProviderConfig[]
}

/** Every service as a fake, on a manual clock. Nothing here imports React Native. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const { webHost = createFakeWebHost() } = overrides

  const services: FakeServices = {
    config: {
      appVersion: '1.0.0',
      demoUrl: 'https://demo.earshot.test',
      licenseEmail: 'licenses@earshot.test',
    },
    system: createFakeSystem(),
    scheduler: createManualScheduler(),
    fetch: createFakeFetch(),
    storage: createFakeStorage(),
    secretStorage: createFakeSecretStorage(),
    biometrics: createFakeBiometrics(),
    WebView: webHost.WebView,
    webHost,
    recognizer: createFakeRecognizer(),
    systemVoice: createFakeSystemVoice(),
    speechProvider: createFakeSpeechProvider(),
    speechProviderConfigs: [],
    createSpeechProvider(config) {
      services.speechProviderConfigs.push(config)
      return services.speechProvider
    },
    audioPlayer: createFakeAudioPlayer(),
    audioSession: createFakeAudioSession(),
    carDisplay: createFakeCarDisplay(),
    launcher: createFakeLauncher(),
    billing: createFakeBilling(),
    ...overrides,
  }
  return services
}
