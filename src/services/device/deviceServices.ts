import { fetch } from 'expo/fetch'

import type { Services } from '../services'

import { createAudioPlayer } from './audioPlayer'
import { createAudioSession } from './audioSession'
import { createBilling } from './billing'
import { createBiometrics } from './biometrics'
import { readBuildConfig } from './buildConfig'
import { createCarDisplay } from './carDisplay'
import { DeviceWebView } from './DeviceWebView'
import { createHttpSpeechProvider } from './httpSpeechProvider'
import { createLauncher } from './launcher'
import { createRecognizer } from './recognizer'
import { createScheduler } from './scheduler'
import { createSecretStorage, createStorage } from './storage'
import { createSystem } from './system'
import { createSystemVoice } from './systemVoice'
import { createWebHost } from './webHost'

export function createDeviceServices(): Services {
  return {
    config: readBuildConfig(),
    system: createSystem(),
    scheduler: createScheduler(),
    fetch,
    storage: createStorage(),
    secretStorage: createSecretStorage(),
    biometrics: createBiometrics(),
    WebView: DeviceWebView,
    webHost: createWebHost(),
    recognizer: createRecognizer(),
    systemVoice: createSystemVoice(),
    createSpeechProvider: (config) => createHttpSpeechProvider(fetch, config),
    audioPlayer: createAudioPlayer(),
    audioSession: createAudioSession(),
    carDisplay: createCarDisplay(),
    launcher: createLauncher(),
    billing: createBilling(),
  }
}
