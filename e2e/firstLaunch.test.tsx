import { screen } from '@testing-library/react-native'

import { pressButton, typeText } from './support/appScreen'
import { waitForLoginForm } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

describe('a fresh install', () => {
  it('shows Welcome and has no profiles', async () => {
    const { app } = await launchTestApp()

    expect(await screen.findByRole('button', { name: 'Try demo' })).toBeOnTheScreen()
    expect(app.profiles.store.getState().profiles).toEqual([])
  })

  it('makes no network request', async () => {
    const { services, requests, webViews } = await launchTestApp()
    await screen.findByRole('button', { name: 'Try demo' })

    await services.scheduler.advanceTime(60_000)

    expect(requests).toEqual([])
    expect(webViews).toEqual([])
    expect(services.billing.calls).toEqual([])
  })
})

describe('adding a server', () => {
  it("opens the server's login page", async () => {
    const server = await startTestServer()
    const { findPage } = await launchTestApp()
    await pressButton('Add server')

    await typeText('Name', 'Home')
    await typeText('Address', server.url)
    await pressButton('Save')

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen()
    await waitForLoginForm(await findPage('Home'))
  })

  it('blocks saving a public http address and asks for https', async () => {
    const { app, requests } = await launchTestApp()
    await pressButton('Add server')

    await typeText('Address', 'http://example.com')
    await pressButton('Save')

    expect(await screen.findByText(/https/)).toBeOnTheScreen()
    expect(app.profiles.store.getState().profiles).toEqual([])
    expect(requests).toEqual([])
  })
})
