import { screen, userEvent, waitFor } from '@testing-library/react-native'

import type { FakeServices } from '../dev/fakes/fakeServices'

import { openProfileEditor, pressButton, switchProfile, typeText } from './support/appScreen'
import { openSettings, selectOption } from './support/settingsScreen'
import { launchSignedIn } from './support/voiceChat'

function launchWithTwoProfiles() {
  return launchSignedIn({ profileNames: ['Home', 'Work'] })
}

async function waitForWidgetProfiles({ launcher }: FakeServices, expectedProfiles: object[]) {
  await waitFor(() => expect(launcher.publications.at(-1)).toMatchObject(expectedProfiles))
}

describe('the widgets', () => {
  it("receive only a profile's id, name, color and symbol", async () => {
    const { services } = await launchSignedIn()

    const widgetProfile = services.launcher.publications.at(-1)?.[0] ?? {}

    expect(Object.keys(widgetProfile)).toEqual(['id', 'name', 'color', 'symbol'])
  })

  it('follow a new name and color', async () => {
    const { services } = await launchWithTwoProfiles()
    await openProfileEditor('Work')

    await typeText('Name', 'Office')
    await userEvent.press(screen.getByRole('radio', { name: 'Teal' }))
    await pressButton('Save')

    await waitForWidgetProfiles(services, [
      { name: 'Home' },
      { name: 'Office', color: { light: '#0e7490', dark: '#22d3ee' } },
    ])
  })

  it('follow a new order', async () => {
    const { services } = await launchWithTwoProfiles()
    await openSettings()
    await pressButton('2 profiles')
    await pressButton('Reorder')

    await selectOption(/^Work/)
    await pressButton('Make default')

    await waitForWidgetProfiles(services, [{ name: 'Work' }, { name: 'Home' }])
  })

  it('follow each deletion, down to the empty state', async () => {
    const { services } = await launchWithTwoProfiles()

    await openProfileEditor('Home')
    await pressButton(/^Delete/)
    await waitForWidgetProfiles(services, [{ name: 'Work' }])
    await openProfileEditor('Work')
    await pressButton(/^Delete/)

    await waitForWidgetProfiles(services, [])
  })

  it('are not reloaded by a profile switch', async () => {
    const { services } = await launchWithTwoProfiles()

    await switchProfile('Work')
    await screen.findByRole('tab', { name: 'Work', selected: true })

    expect(services.launcher.publications).toHaveLength(1)
  })
})
