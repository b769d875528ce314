import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { openProfileEditor, pressButton } from './support/appScreen'
import { getPageScale, waitForLoginForm } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

const ZOOM_STEP_PERCENT = 5

async function launchAndSaveZoom(zoomPercent: number) {
  const server = await startTestServer()
  const testApp = await launchTestApp({ profiles: [{ name: 'Home', url: server.url }] })
  await waitForLoginForm(await testApp.findPage('Home'))
  await openProfileEditor('Home')

  const slider = await screen.findByRole('adjustable', { name: 'Zoom' })
  for (let percent = 100; percent < zoomPercent; percent += ZOOM_STEP_PERCENT) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
  }
  await pressButton('Save')
  await screen.findByRole('tab', { name: 'Home' })
  return testApp
}

describe('a zoom of 150 %', () => {
  it('applies to the open page when it is saved', async () => {
    const { findPage } = await launchAndSaveZoom(150)

    const page = await findPage('Home')

    await waitFor(async () => expect(await getPageScale(page)).toBeCloseTo(1.5))
  })

  it('applies again after a relaunch', async () => {
    const { relaunch } = await launchAndSaveZoom(150)

    const page = await (await relaunch()).findPage('Home')

    await waitFor(async () => expect(await getPageScale(page)).toBeCloseTo(1.5))
  })

  it('applies again after a reload', async () => {
    const { findPage } = await launchAndSaveZoom(150)
    const page = await findPage('Home')
    const whenReloaded = page.waitForEvent('load')

    await pressButton('Menu')
    await userEvent.press(screen.getByRole('menuitem', { name: 'Reload' }))
    await whenReloaded

    await waitFor(async () => expect(await getPageScale(page)).toBeCloseTo(1.5))
  })
})
