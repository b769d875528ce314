import type { Browser, BrowserContext } from 'playwright-core'

import {
  startChatServer,
  type ChatServer,
  type ChatServerOptions,
} from '../chat-server/startChatServer'
import { launchChromium } from '../chromium'

import {
  openChromiumPage,
  PHONE_CONTEXT_OPTIONS,
  type ChromiumPage,
  type ChromiumPageOptions,
} from './chromiumPage'

type FixtureOptions = ChatServerOptions & Omit<ChromiumPageOptions, 'url'> & { route?: string }

export type ServedPage = ChromiumPage & { server: ChatServer }

export interface PageScriptFixture {
  /** Starts to load `route` without a session. */
  openPage(options?: FixtureOptions): Promise<ServedPage>
  /** Resolves once the login form is displayed. */
  openLogin(options?: FixtureOptions): Promise<ServedPage>
  /** Resolves once the composer is displayed. */
  openChat(options?: FixtureOptions): Promise<ServedPage>
}

/** Registers the Jest hooks that give each test its own stand-in server and browser context. */
export function setUpPageScriptFixture(): PageScriptFixture {
  let browser: Browser
  let context: BrowserContext
  const servers: ChatServer[] = []

  beforeAll(async () => {
    browser = await launchChromium()
  })
  beforeEach(async () => {
    context = await browser.newContext(PHONE_CONTEXT_OPTIONS)
  })
  afterEach(async () => {
    await context.close()
    await Promise.all(servers.splice(0).map((server) => server.close()))
  })
  afterAll(() => browser.close())

  async function openPage(options: FixtureOptions = {}, hasSession = false): Promise<ServedPage> {
    const { route = '', startScripts, isHidden, ...serverOptions } = options
    const server = await startChatServer({ tokenIntervalMs: 0, ...serverOptions })
    servers.push(server)
    if (hasSession) await context.addCookies([server.createSessionCookie()])
    const url = `${server.url}/${route}`
    const page = await openChromiumPage(context, server.url, { url, startScripts, isHidden })
    return { ...page, server }
  }

  return {
    openPage,
    async openLogin(options) {
      const page = await openPage(options)
      await page.page.getByRole('form', { name: 'Login form' }).waitFor()
      return page
    },
    async openChat(options) {
      const page = await openPage(options, true)
      await page.page.locator('#prompt-textarea').waitFor({ state: 'attached' })
      return page
    },
  }
}
