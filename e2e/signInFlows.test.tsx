import { screen, waitFor } from '@testing-library/react-native'

import { passwordLogin } from '../dev/testLogins'

import { pressButton } from './support/appScreen'
import { waitForComposer, waitForLoginForm } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

async function signInAtProvider(page) {
  await page.getByLabel('Email').fill(passwordLogin.email)
  await page.getByRole('button', { name: 'Next' }).click()
  await page.getByLabel('Password').fill(passwordLogin.password)
  await page.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true })
}

describe('single sign-on', () => {
  async function openProvider() {
    const server = await startTestServer()
    const testApp = await launchTestApp({ profiles: [{ name: 'Home', url: server.url }] })
    const page = await testApp.findPage('Home')
    await page.getByText('Continue with OpenID').click()
    await page.waitForURL(`${server.identityProviderUrl}/**`)
    return { ...testApp, server, page }
  }

  it("shows the provider's host in the top strip", async () => {
    const { server } = await openProvider()

    expect(await screen.findByText(new URL(server.identityProviderUrl).host)).toBeOnTheScreen()
  })

  it('returns to the chat without leaving the web view', async () => {
    const { page, services } = await openProvider()

    await signInAtProvider(page)
    await waitForComposer(page)

    expect(services.system.openedUrls).toEqual([])
  })

  it('offers a way back to the server', async () => {
    const { page, server } = await openProvider()

    await pressButton('Back')
    await waitForLoginForm(page)

    expect(page.url()).toContain(server.url)
  })
})

describe('an authorization in a new window', () => {
  async function openSheet(menuItemName) {
    const server = await startTestServer()
    const testApp = await launchTestApp({
      profiles: [{ name: 'Home', url: server.url, sessionCookie: server.createSessionCookie() }],
    })
    const chatPage = await testApp.findPage('Home')
    await chatPage.getByLabel('More options').click()
    await chatPage.getByText(menuItemName).click()
    await waitFor(() => expect(testApp.webViews).toHaveLength(2))
    const [chatWebView, sheetWebView] = testApp.webViews
    return { server, chatWebView, sheetWebView, sheetPage: await sheetWebView.getPage() }
  }

  it("authorizes an MCP server with the profile's cookies", async () => {
    const { server, sheetPage } = await openSheet('Authorize calendar')

    await signInAtProvider(sheetPage)

    await waitFor(() => expect(server.activity.mcpAuthorizationCount).toBe(1))
  })

  it('closes the sheet when the flow returns, and keeps the chat page', async () => {
    const { chatWebView, sheetWebView, sheetPage } = await openSheet('Authorize calendar')

    await signInAtProvider(sheetPage)

    await waitFor(() => expect(sheetWebView.isDestroyed).toBe(true))
    expect(chatWebView.isDestroyed).toBe(false)
  })

  it('opens the sheet for a blank window that is navigated later', async () => {
    const { server, sheetPage } = await openSheet('Connect account')

    await sheetPage.getByLabel('Email').waitFor()

    expect(sheetPage.url()).toContain(server.identityProviderUrl)
  })

  it('closes the sheet with its close button', async () => {
    const { sheetWebView } = await openSheet('Authorize calendar')

    await pressButton('Close')

    await waitFor(() => expect(sheetWebView.isDestroyed).toBe(true))
  })
})
