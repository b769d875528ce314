import { configure } from '@testing-library/react-native'
import type { Cookie, Page } from 'playwright-core'

import { waitForComposer } from '../../support/chatPage'
import { type LaunchOptions, launchTestApp, type TestApp } from '../../support/launchTestApp'
import { addCleanup } from '../../support/testLifecycle'

import { typeLogin } from './librechatPage'
import { readLiveSettings } from './liveSettings'

// A real model can take this long for an answer.
const WAIT_TIMEOUT_MS = 90_000

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS })

/** The tests of a file share one login. Each page load rotates the cookie, so it is passed on. */
let sessionCookies: Cookie[] = []

/** Launches with the profiles Home and Work on the live server, and Home signed in. */
export async function launchLiveApp(options?: LaunchOptions): Promise<TestApp & { page: Page }> {
  const { url } = readLiveSettings()
  const testApp = await launchTestApp({
    ...options,
    profiles: [
      { name: 'Home', url },
      { name: 'Work', url },
    ],
    rendersRoutes: false,
  })
  const context = await testApp.dataStores.getContext(testApp.getProfile('Home').dataStoreId)
  context.setDefaultTimeout(WAIT_TIMEOUT_MS)
  await context.addCookies(sessionCookies)
  addCleanup(async () => {
    sessionCookies = await context.cookies()
  })

  testApp.renderRoutes()
  const page = await testApp.findPage('Home')
  if (!sessionCookies.some(({ name }) => name === 'refreshToken')) await typeLogin(page)
  await waitForComposer(page)
  return { ...testApp, page }
}
