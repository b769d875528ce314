import { setAudioModeAsync } from 'expo-audio'
import { AppRegistry, Platform } from 'react-native'

import { voiceSessionModule } from '../../../modules/voice-session'

import { preparePlayback } from './audioMode'
import { createAudioSession } from './audioSession'

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }))
jest.mock('../../../modules/voice-session', () => ({
  HEADLESS_TASK_KEY: 'task',
  voiceSessionModule: { activate: jest.fn(), deactivate: jest.fn(), addListener: jest.fn() },
}))
jest.mock('./scheduler', () => ({
  createScheduler: () => ({ startTimer: (_delayMs, onElapsed) => setImmediate(onElapsed) }),
}))

const NOTIFICATION = { channelName: 'Voice chat', title: 'Voice chat', text: '', stopLabel: 'Stop' }

beforeEach(() => jest.resetAllMocks())
afterEach(() => jest.restoreAllMocks())

it('leaves the audio untouched when it is created', () => {
  createAudioSession()

  expect(setAudioModeAsync).not.toHaveBeenCalled()
  expect(voiceSessionModule.activate).not.toHaveBeenCalled()
})

it('passes the notification to the module', async () => {
  await createAudioSession().activate(NOTIFICATION)

  expect(voiceSessionModule.activate).toHaveBeenCalledWith(NOTIFICATION)
})

it('keeps the category when playback starts during a session', async () => {
  await createAudioSession().activate(NOTIFICATION)
  setAudioModeAsync.mockClear()

  await preparePlayback()

  expect(setAudioModeAsync).not.toHaveBeenCalled()
})

it('finishes a deactivation before the next activation', async () => {
  const session = createAudioSession()
  const calls = []
  await session.activate(NOTIFICATION)
  voiceSessionModule.activate.mockImplementation(() => calls.push('activate'))
  voiceSessionModule.deactivate.mockImplementation(() => calls.push('deactivate'))

  await Promise.all([session.deactivate(), session.activate(NOTIFICATION)])

  expect(calls).toEqual(['deactivate', 'activate'])
})

it('does not deactivate a session that was never activated', async () => {
  await createAudioSession().deactivate()

  expect(voiceSessionModule.deactivate).not.toHaveBeenCalled()
})

it('deactivates after a refused activation', async () => {
  const session = createAudioSession()
  voiceSessionModule.activate.mockRejectedValue(new Error('Audio focus was refused'))
  await expect(session.activate(NOTIFICATION)).rejects.toThrow('refused')

  await session.deactivate()

  expect(voiceSessionModule.deactivate).toHaveBeenCalled()
})

it('forwards session events', () => {
  const listener = jest.fn()
  createAudioSession().subscribe(listener)

  voiceSessionModule.addListener.mock.calls[0][1]({ type: 'stopRequested' })

  expect(listener).toHaveBeenCalledWith('stopRequested')
})

it('registers the Headless JS task on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask')

  createAudioSession()

  expect(registerHeadlessTask).toHaveBeenCalledWith('task', expect.any(Function))
})
