import { SegmentedControl } from '@expo/ui/community/segmented-control'
import { act, fireEvent, screen } from '@testing-library/react-native'

import type { App } from '@/createApp'

import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { pressByRole, renderSettings } from '../../../dev/renderSettings'

import { SAVE_DELAY_MS } from './useDebouncedSave'

function saveProvider({ voiceSettings }: App) {
  return voiceSettings.saveProvider({
    baseUrl: 'https://speech.test/v1',
    model: 'm',
    voice: 'v',
    apiKey: 'key',
  })
}

// The control's segments are native views, which have no role or label in a test.
const getOutputControl = () => screen.UNSAFE_getByType(SegmentedControl)
const getSpeedSlider = () => screen.getByRole('adjustable', { name: 'Speed' })

function incrementSpeed() {
  fireEvent(getSpeedSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
}

async function setSwitch(name: string, value: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value)
  await act(flushPromises)
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
})

describe('SettingsScreen', () => {
  it('shows the license status without contacting the store', async () => {
    const { services } = await renderSettings('/settings')

    expect(screen.getByRole('button', { name: /^License/ })).toHaveTextContent(/Private use/)
    expect(services.billing.calls).toEqual([])
  })

  it('closes to the home screen', async () => {
    await renderSettings('/settings')

    await pressByRole('button', 'Close')

    expect(screen.getByRole('button', { name: 'Try demo' })).toBeOnTheScreen()
  })
})

describe('speech output', () => {
  it('disables the outside provider without a key and says why', async () => {
    await renderSettings('/settings')

    expect(getOutputControl().props.enabled).toBe(false)
    expect(screen.getByText('Add your own key to use an outside provider.')).toBeOnTheScreen()
  })

  it('saves a change of output', async () => {
    const { services, voiceSettings } = await renderSettings('/settings', {
      prepareApp: saveProvider,
    })

    fireEvent(getOutputControl(), 'valueChange', 'System voice')
    await act(() => services.scheduler.advanceTime(SAVE_DELAY_MS))

    expect(voiceSettings.store.getState().output).toBe('system')
  })

  it('follows the speed slider before anything is saved', async () => {
    await renderSettings('/settings')

    incrementSpeed()
    incrementSpeed()

    expect(getSpeedSlider()).toHaveAccessibilityValue({ text: '1.2×' })
  })

  it('writes storage once for several slider events', async () => {
    const { services, voiceSettings } = await renderSettings('/settings')
    const initialWriteCount = services.storage.writeCount

    incrementSpeed()
    incrementSpeed()
    await act(() => services.scheduler.advanceTime(SAVE_DELAY_MS))

    expect(services.storage.writeCount).toBe(initialWriteCount + 1)
    expect(voiceSettings.store.getState().rate).toBe(1.2)
  })

  it('saves a speed that was set just before the screen closed', async () => {
    const { services, voiceSettings } = await renderSettings('/settings')

    incrementSpeed()
    screen.unmount()
    await services.scheduler.advanceTime(SAVE_DELAY_MS)

    expect(voiceSettings.store.getState().rate).toBe(1.1)
  })

  it('reports a failed save and shows the saved speed', async () => {
    const { services } = await renderSettings('/settings')
    services.storage.failsWrites = true

    incrementSpeed()
    await act(() => services.scheduler.advanceTime(SAVE_DELAY_MS))

    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen()
    expect(getSpeedSlider()).toHaveAccessibilityValue({ text: '1.0×' })
  })
})

describe('listening', () => {
  it('says that speech is recognised on the device', async () => {
    await renderSettings('/settings')

    expect(screen.getByText('Your speech is recognised on this phone.')).toBeOnTheScreen()
  })

  it('says where speech goes once online recognition is allowed', async () => {
    await renderSettings('/settings', {
      prepareApp: ({ voiceSettings }) => voiceSettings.updateSettings({ language: 'ja-JP' }),
    })

    await setSwitch('Online recognition', true)

    expect(screen.getByText(/so what you say goes to its speech service/)).toBeOnTheScreen()
  })

  it('saves the pause before sending', async () => {
    const { voiceSettings } = await renderSettings('/settings')

    await pressByRole('button', /^Pause before sending/)
    await pressByRole('radio', '4 seconds')

    expect(voiceSettings.store.getState().silenceTimeoutMs).toBe(4000)
  })
})

describe('login lock', () => {
  it('stays on when authentication is cancelled', async () => {
    const { services } = await renderSettings('/settings')
    services.biometrics.result = 'cancelled'

    await setSwitch('Lock saved logins', false)

    expect(screen.getByRole('switch', { name: 'Lock saved logins' })).toBeChecked()
  })

  it('cannot be switched on without biometrics', async () => {
    await renderSettings('/settings', {
      configureServices: ({ biometrics }) => {
        biometrics.hasEnrollment = false
      },
    })

    expect(screen.getByRole('switch', { name: 'Lock saved logins' })).toHaveProp('disabled', true)
  })

  it('can be switched off after biometrics were removed', async () => {
    await renderSettings('/settings', {
      configureServices: ({ biometrics }) => {
        biometrics.hasEnrollment = false
      },
      prepareApp: ({ loginLock }) => loginLock.setLockEnabled(true),
    })
    expect(screen.getByRole('switch', { name: 'Lock saved logins' })).toHaveProp('disabled', false)

    await setSwitch('Lock saved logins', false)

    expect(screen.getByRole('switch', { name: 'Lock saved logins' })).not.toBeChecked()
  })
})
