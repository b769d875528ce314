// Importing this module registers the hooks that every end-to-end test needs.
import { configure } from '@testing-library/react-native'
import type { Browser } from 'playwright-core'

import {
  type ChatServer,
  type ChatServerOptions,
  startChatServer,
} from '../../dev/chat-server/startChatServer'
import { launchChromium } from '../../dev/chromium'

let browser: Promise<Browser> | undefined
const cleanups: (() => Promise<void>)[] = []

configure({ asyncUtilTimeout: 20_000 })

beforeEach(() => {
  // Updates come from a real browser and real timers, so React schedules them as on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup()
})

afterAll(async () => {
  await (await browser)?.close()
})

/** Runs `cleanup` after the current test. The last one added runs first. */
export function addCleanup(cleanup: () => Promise<void>): void {
  cleanups.push(cleanup)
}

/** One Chromium for the whole test file. */
export function getBrowser(): Promise<Browser> {
  browser ??= launchChromium()
  return browser
}

/** A stand-in chat server that closes after the current test. */
export async function startTestServer(options?: ChatServerOptions): Promise<ChatServer> {
  const server = await startChatServer(options)
  addCleanup(() => server.close())
  return server
}
