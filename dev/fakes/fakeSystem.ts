import { createEmitter } from '@/lib/emitter'
import type { ConfirmationRequest, System } from '@/services/system'

export interface FakeSystem extends System {
  language: string
  /** False makes `openUrl` reject, as when no mail app is installed. */
  canOpenUrls: boolean
  /** The user's answer to every confirmation. */
  acceptsConfirmations: boolean
  openedUrls: string[]
  appSettingsOpenCount: number
  sharedTexts: string[]
  haptics: ('selection' | 'impact')[]
  confirmationRequests: ConfirmationRequest[]
  setForeground(isForeground: boolean): void
}

/** The default `Menu` only shows its trigger, so that it loads in Node. `FakeMenu` also opens. */
export function createFakeSystem(Menu: System['Menu'] = ({ children }) => children): FakeSystem {
  const foregroundChanges = createEmitter<boolean>()
  let isForeground = true

  const system: FakeSystem = {
    language: 'en-US',
    canOpenUrls: true,
    acceptsConfirmations: true,
    openedUrls: [],
    appSettingsOpenCount: 0,
    sharedTexts: [],
    haptics: [],
    confirmationRequests: [],
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground
      foregroundChanges.emit(isForeground)
    },
    createId: () => crypto.randomUUID().replaceAll('-', '').slice(0, 21),
    createUuid: () => crypto.randomUUID(),
    getLanguage: () => system.language,
    isForeground: () => isForeground,
    subscribeForeground: foregroundChanges.subscribe,
    async openUrl(url) {
      if (!system.canOpenUrls) throw new Error(`no app handles url ${url}`)
      system.openedUrls.push(url)
    },
    async openAppSettings() {
      system.appSettingsOpenCount += 1
    },
    async shareText(text) {
      system.sharedTexts.push(text)
    },
    playHaptic(kind) {
      system.haptics.push(kind)
    },
    async requestConfirmation(request) {
      system.confirmationRequests.push(request)
      return system.acceptsConfirmations
    },
    Menu,
  }
  return system
}
