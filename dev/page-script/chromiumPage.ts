import type { BrowserContext, BrowserContextOptions, Page } from 'playwright-core'

import { createPageScript } from '@/page-script/injection'

import { createPageDriver, type PageDriver } from './pageDriver'

export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
}

export const BRIDGE_SCRIPT = 'window.ReactNativeWebView = { postMessage: sendToTest }'

export const THROTTLED_TIMERS_SCRIPT = `for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = window[name]
  window[name] = (task, delayMs = 0, ...rest) => startTimer(task, Math.max(delayMs, 1000), ...rest)
}`

/** A locked phone: no animation frames, and no timer shorter than one second. */
export const HIDDEN_PAGE_SCRIPT = `{
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
  Object.defineProperty(document, 'hidden', { value: true })
  window.requestAnimationFrame = () => 0
  ${THROTTLED_TIMERS_SCRIPT}
}`

export interface ChromiumPage extends PageDriver {
  page: Page
}

export interface ChromiumPageOptions {
  /** Default: the server's root. */
  url?: string
  /** Returns the scripts that run at the start of every document. Default: bridge, page script. */
  startScripts?(pageScript: string): string[]
  isHidden?: boolean
}

export async function openChromiumPage(
  context: BrowserContext,
  serverUrl: string,
  {
    url = serverUrl,
    startScripts = (pageScript) => [BRIDGE_SCRIPT, pageScript],
    isHidden = false,
  }: ChromiumPageOptions = {},
): Promise<ChromiumPage> {
  const page = await context.newPage()
  const driver = createPageDriver(new URL(serverUrl).origin, (script) => page.evaluate(script))
  await page.exposeFunction('sendToTest', driver.receiveMessage)
  if (isHidden) await page.addInitScript(HIDDEN_PAGE_SCRIPT)
  await page.addInitScript(startScripts(createPageScript(serverUrl)).join(';\n'))
  await page.goto(url, { waitUntil: 'commit' })
  return { ...driver, page }
}
