import { AppState, type AppStateStatus } from 'react-native'

import { createEmitter } from '@/lib/emitter'

import { shortcutsModule } from '../../../modules/shortcuts'

import { createLauncher } from './launcher'

jest.mock('../../../modules/shortcuts', () => ({
  shortcutsModule: { publishProfiles: jest.fn(), takeLinks: jest.fn(), addListener: jest.fn() },
}))

const LINK = 'earshot://chat?voice=1'

function createDevice(initialState: AppStateStatus) {
  const queuedLinks: string[] = []
  const linkEvents = createEmitter<void>()
  const stateEvents = createEmitter<AppStateStatus>()
  AppState.currentState = initialState
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_name, listener) => ({ remove: stateEvents.subscribe(listener) }))
  jest.mocked(shortcutsModule.takeLinks).mockImplementation(() => queuedLinks.splice(0))
  jest
    .mocked(shortcutsModule.addListener)
    .mockImplementation((_name, listener) => ({ remove: linkEvents.subscribe(listener) }))

  return {
    openLink(url: string) {
      queuedLinks.push(url)
      linkEvents.emit()
    },
    setAppState(state: AppStateStatus) {
      AppState.currentState = state
      stateEvents.emit(state)
    },
  }
}

it('delivers a link that arrived before the subscription', () => {
  const listener = jest.fn()
  createDevice('active').openLink(LINK)

  createLauncher().subscribeLinks(listener)

  expect(listener.mock.calls).toEqual([[LINK]])
})

it('delivers each of two identical links', () => {
  const device = createDevice('active')
  const listener = jest.fn()
  createLauncher().subscribeLinks(listener)

  device.openLink(LINK)
  device.openLink(LINK)

  expect(listener.mock.calls).toEqual([[LINK], [LINK]])
})

it('holds a link until the app is active', () => {
  const device = createDevice('background')
  const listener = jest.fn()
  createLauncher().subscribeLinks(listener)
  device.openLink(LINK)
  expect(listener).not.toHaveBeenCalled()

  device.setAppState('active')

  expect(listener.mock.calls).toEqual([[LINK]])
})

it('does not deliver a link again when the app returns to the foreground', () => {
  const device = createDevice('active')
  const listener = jest.fn()
  createLauncher().subscribeLinks(listener)
  device.openLink(LINK)

  device.setAppState('background')
  device.setAppState('active')

  expect(listener).toHaveBeenCalledTimes(1)
})

it('delivers nothing after unsubscribing', () => {
  const device = createDevice('active')
  const listener = jest.fn()
  const unsubscribe = createLauncher().subscribeLinks(listener)

  unsubscribe()
  device.openLink(LINK)
  device.setAppState('active')

  expect(listener).not.toHaveBeenCalled()
})

it('publishes profiles as a JSON array', async () => {
  const profile = {
    id: 'home',
    name: 'Home',
    color: { light: '#2563eb', dark: '#60a5fa' },
    symbol: { sfSymbol: 'house', androidDrawable: 'symbol_house' },
  }

  await createLauncher().publishProfiles([profile])

  expect(shortcutsModule.publishProfiles).toHaveBeenCalledWith(JSON.stringify([profile]))
})
