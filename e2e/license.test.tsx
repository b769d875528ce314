import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { PRODUCT_IDS } from '@/services/billing'

import { pressButton } from './support/appScreen'
import { waitForComposer } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { openSettings } from './support/settingsScreen'
import { startTestServer } from './support/testLifecycle'

const CONFIRM_BUTTON = 'Confirm commercial use ($19.99)'

async function launchSignedIn() {
  const server = await startTestServer()
  const testApp = await launchTestApp({
    profiles: [{ name: 'Home', url: server.url, sessionCookie: server.createSessionCookie() }],
  })
  await waitForComposer(await testApp.findPage('Home'))
  await screen.findByLabelText(/, Connected$/)
  return testApp
}

async function confirmCommercialUse() {
  await pressButton(/^License/)
  await pressButton(CONFIRM_BUTTON)
  await screen.findByRole('heading', { name: 'Commercial, confirmed' })
}

/** The texts and the controls of the visible screen. */
function describeScreen() {
  return [
    ...screen.queryAllByText(/./).map(({ props }) => props.children),
    ...screen
      .getAllByRole(/button|tab|switch/)
      .map(({ props }) => [props.accessibilityLabel, props.accessibilityState?.disabled]),
  ]
}

describe('the commercial purchase', () => {
  it('changes the status from private to commercial, confirmed', async () => {
    await launchSignedIn()
    await openSettings()
    await pressButton(/^License/)
    await screen.findByRole('heading', { name: 'Private use' })

    await pressButton(CONFIRM_BUTTON)

    expect(await screen.findByRole('heading', { name: 'Commercial, confirmed' })).toBeOnTheScreen()
  })

  it('changes nothing on the chat screen', async () => {
    await launchSignedIn()
    const expectedScreen = describeScreen()

    await openSettings()
    await confirmCommercialUse()
    router.back()
    await pressButton('Close')

    await screen.findByRole('tab', { name: 'Home' })
    expect(describeScreen()).toEqual(expectedScreen)
  })

  it('changes only the status label in Settings', async () => {
    await launchSignedIn()
    await openSettings()
    await screen.findByText('Your speech is recognised on this phone.')
    const expectedScreen = describeScreen().map((item) =>
      item === 'Private use' ? 'Commercial, confirmed' : item,
    )

    await confirmCommercialUse()
    router.back()

    await screen.findByRole('button', { name: 'Close' })
    expect(describeScreen()).toEqual(expectedScreen)
  })

  it('shows in the profile list after a relaunch, without contacting the store', async () => {
    const { relaunch } = await launchSignedIn()
    await openSettings()
    await confirmCommercialUse()

    const { services } = await relaunch()
    await openSettings()
    await pressButton('1 profile')

    await screen.findByRole('button', { name: /^Home/ })
    expect(screen.getByText('Commercial, confirmed')).toBeOnTheScreen()
    expect(services.billing.calls).toEqual([])
  })

  it('is picked up at launch when it was approved while the app was closed', async () => {
    const { services, relaunch } = await launchSignedIn()
    services.billing.mode = 'pending'
    await openSettings()
    await pressButton(/^License/)
    await pressButton(CONFIRM_BUTTON)
    await screen.findByRole('heading', { name: 'Purchase pending' })

    await relaunch({
      configureServices: ({ billing }) => billing.completePurchase(PRODUCT_IDS.commercial),
    })
    await openSettings()

    expect(await screen.findByText('Commercial, confirmed')).toBeOnTheScreen()
  })
})
