import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { pressButton } from './support/appScreen'
import { waitForComposer } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

async function launchWithServer(availability = 'online') {
  const server = await startTestServer({ availability })
  const testApp = await launchTestApp({
    profiles: [{ name: 'Home', url: server.url, sessionCookie: server.createSessionCookie() }],
  })
  return { ...testApp, server, page: await testApp.findPage('Home') }
}

async function openChat() {
  const testApp = await launchWithServer()
  await waitForComposer(testApp.page)
  await screen.findByLabelText(/Connected/)
  return testApp
}

describe.each(['offline', 'badGateway'])('a server that is %s', (availability) => {
  it('opens after Retry once it is back', async () => {
    const { server, page, isPageVisible } = await launchWithServer(availability)
    await screen.findByRole('heading', { name: /Can’t reach/ })
    server.updateSettings({ availability: 'online' })

    await pressButton('Retry')
    await waitForComposer(page)

    await waitFor(() => expect(isPageVisible('Home')).toBe(true))
  })

  it('keeps the last page under a banner after Reload', async () => {
    const { server, page } = await openChat()
    server.updateSettings({ availability })

    await pressButton('Menu')
    await userEvent.press(await screen.findByRole('menuitem', { name: 'Reload' }))

    await screen.findByText('Can’t reach Home')
    expect(await page.getByTestId('text-input').isVisible()).toBe(true)
  })
})

it('hides the microphone while a failure replaces the page', async () => {
  await launchWithServer('offline')

  await screen.findByRole('heading', { name: /Can’t reach/ })

  expect(screen.queryByRole('button', { name: 'Start voice chat' })).not.toBeOnTheScreen()
})

it('shows the banner when the connection is lost while the page is open', async () => {
  const { server, page } = await openChat()
  server.updateSettings({ availability: 'offline' })

  await page.getByTestId('text-input').fill('Hello')
  await page.getByTestId('send-button').click()

  expect(await screen.findByText('Can’t reach Home')).toBeOnTheScreen()
})

it('hides the page behind the block page after a certificate error', async () => {
  const { findWebView, server, isPageVisible } = await openChat()
  const { options } = await findWebView('Home')

  options.onEvent({
    type: 'loadFailed',
    url: server.url,
    reason: 'certificate',
    isPreviousPageKept: true,
  })

  await screen.findByRole('heading', { name: 'This connection isn’t secure' })
  expect(isPageVisible('Home')).toBe(false)
})

it('recovers by itself after the page process is killed', async () => {
  const { findWebView, findPage, webViews } = await openChat()
  const webView = await findWebView('Home')

  webView.terminateProcess()

  await waitFor(() => expect(webViews).toHaveLength(2))
  await waitForComposer(await findPage('Home'))
  expect(await screen.findByLabelText(/Connected/)).toBeOnTheScreen()
})
