import type { Browser, Page } from 'playwright-core'

import { METRO_URL } from '../addresses'

import type { Variant } from './variants'

/** Covers the first bundle on an empty Metro cache. */
const LOAD_TIMEOUT_MS = 300_000
const ENTER_ANIMATION_DURATION_MS = 1000

export interface Screenshot {
  fileName: string
  stateName: string
  png: Buffer
}

/** Renders the fixtures whose `<file>-<state>` name matches `filter`. Rejects on a page error. */
export async function captureFixtures(
  browser: Browser,
  { viewport, insets, colorScheme, fontScale }: Variant,
  filter: RegExp,
): Promise<Screenshot[]> {
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2 })
  page.setDefaultTimeout(LOAD_TIMEOUT_MS)
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await page.clock.install()

  const screenshots: Screenshot[] = []
  let currentName = 'gallery'

  async function captureAll(): Promise<void> {
    await page.goto(`${METRO_URL}/gallery/?fontScale=${fontScale}`)
    const list = page.getByTestId('fixture-list')
    await list.waitFor()

    for (const name of await list.getByRole('link').allTextContents()) {
      const [fileName = '', stateName = ''] = name.split('/')
      if (!filter.test(`${fileName}-${stateName}`)) continue
      currentName = name
      await list.getByRole('link', { name, exact: true }).dispatchEvent('click')
      await page.getByTestId('fixture').waitFor()
      await page.clock.runFor(ENTER_ANIMATION_DURATION_MS)
      screenshots.push({ fileName, stateName, png: await page.screenshot() })
      await page.goBack()
    }
  }

  const errorMessage = await Promise.race([captureAll(), waitForPageError(page)])
  await page.close()
  if (errorMessage !== undefined) throw new Error(`${currentName} failed: ${errorMessage}`)
  return screenshots
}

function waitForPageError(page: Page): Promise<string> {
  return new Promise((resolve) => {
    page.on('pageerror', (error) => resolve(error.stack ?? error.message))
    page.on('response', (response) => {
      // Metro describes a bundling error in the body, which Chromium discards for a script.
      if (response.status() >= 400) resolve(fetch(response.url()).then((retry) => retry.text()))
    })
  })
}
