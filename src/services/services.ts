import { createRequiredContext } from '@/lib/requiredContext'

import type {
  AudioPlayer,
  AudioSession,
  SpeechProvider,
  SpeechProviderConfig,
  SpeechRecognizer,
  SystemVoice,
} from './audio'
import type { Billing } from './billing'
import type { CarDisplay } from './car'
import type { Launcher } from './launcher'
import type { KeyValueStorage, SecretStorage } from './storage'
import type { Biometrics, BuildConfig, Scheduler, System } from './system'
import type { WebHost, WebViewComponent } from './webView'

/** Everything that touches the device or the network. An entry file supplies it. */
export interface Services {
  config: BuildConfig
  system: System
  scheduler: Scheduler
  fetch(url: string, init: RequestInit): Promise<Response>
  storage: KeyValueStorage
  secretStorage: SecretStorage
  biometrics: Biometrics
  WebView: WebViewComponent
  webHost: WebHost
  recognizer: SpeechRecognizer
  systemVoice: SystemVoice
  createSpeechProvider(config: SpeechProviderConfig): SpeechProvider
  audioPlayer: AudioPlayer
  audioSession: AudioSession
  carDisplay: CarDisplay
  launcher: Launcher
  billing: Billing
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('Services')
