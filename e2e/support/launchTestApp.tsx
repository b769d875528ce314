import path from 'node:path'
import { runInThisContext } from 'node:vm'

import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import type { Page } from 'playwright-core'

import { AppProviders } from '@/AppProviders'
import { type App, createApp } from '@/createApp'
import type { Profile } from '@/features/profiles/profile'
import { isLoopbackHost } from '@/lib/localHosts'

import { FakeMenu } from '../../dev/fakes/FakeMenu'
import {
  createManualScheduler,
  createRealTimeScheduler,
  flushPromises,
} from '../../dev/fakes/fakeScheduler'
import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices'
import { createFakeSecretStorage, createFakeStorage } from '../../dev/fakes/fakeStorage'
import { createFakeSystem } from '../../dev/fakes/fakeSystem'

import { createChromiumWebHost } from './chromiumWebHost'
import type { ChromiumWebView } from './chromiumWebView'
import { createDataStores, type DataStores } from './dataStores'
import type { RecordedRequest } from './navigationObserver'
import { type ProfileSeed, seedProfiles } from './seedProfiles'
import { addCleanup, getBrowser } from './testLifecycle'

// The presets replace the global `fetch` with a stub for Expo's native one.
const nodeFetch: typeof fetch = runInThisContext('fetch')

const ROUTES = getMockContext(path.join(__dirname, '../../app'))

export interface LaunchOptions {
  /** False starts the app as the car does, with no React tree until `renderRoutes`. */
  rendersRoutes?: boolean
  /** False is an Android WebView with only the shared data store. */
  hasSeparateDataStores?: boolean
  /** True stops the app's clock between `advanceTime` calls, so no timeout can race the test. */
  usesManualClock?: boolean
  /** True lets expo-router read its first URL from the system. Otherwise it starts at `/`. */
  readsLaunchUrl?: boolean
  /** Sets up the fakes before the app first sees them. */
  configureServices?(services: FakeServices): void
}

export interface TestApp {
  app: App
  /** By default the clock is real, and `scheduler.advanceTime` skips ahead. */
  services: FakeServices
  dataStores: DataStores
  /** Mounted and windowless web views of this launch, including destroyed ones, oldest first. */
  webViews: ChromiumWebView[]
  /** Every request of this launch, from its web views and from `services.fetch`. */
  requests: RecordedRequest[]
  getProfile(profileName: string): Profile
  /** Waits for a live web view of the profile. Of two, this is the newer: the sign-in sheet's. */
  findWebView(profileName: string): Promise<ChromiumWebView>
  findPage(profileName: string): Promise<Page>
  /** False while the profile's page is unmounted, inactive or covered. */
  isPageVisible(profileName: string): boolean
  renderRoutes(): void
  /** Moves the app to the background, hides its pages and locks the keychain, or the reverse. */
  setScreenLocked(isLocked: boolean): Promise<void>
  /** Ends this launch and starts another on the same storage, secrets and data stores. */
  relaunch(options?: LaunchOptions): Promise<TestApp>
}

/** What a phone keeps between launches. */
interface Device extends Pick<FakeServices, 'storage' | 'secretStorage'> {
  dataStores: DataStores
}

/** Installs and starts the real app, with fake services and web views in Chromium. */
export async function launchTestApp({
  profiles = [],
  ...options
}: LaunchOptions & { profiles?: ProfileSeed[] } = {}): Promise<TestApp> {
  const dataStores = createDataStores(await getBrowser())
  addCleanup(() => dataStores.deleteAllDataStores())
  const storage = createFakeStorage()
  const seedServices = createFakeServices({ storage })
  await seedProfiles(seedServices, dataStores, profiles)
  return startApp({ storage, secretStorage: createFakeSecretStorage(), dataStores }, options)
}

async function startApp(
  device: Device,
  {
    rendersRoutes = true,
    hasSeparateDataStores = true,
    usesManualClock = false,
    readsLaunchUrl = false,
    configureServices,
  }: LaunchOptions,
): Promise<TestApp> {
  const { storage, secretStorage, dataStores } = device
  const requests: RecordedRequest[] = []
  const { webHost, WebView, webViews, setPagesHidden } = createChromiumWebHost({
    dataStores,
    hasSeparateDataStores,
    onRequest: (request) => requests.push(request),
  })
  const services = createFakeServices({
    scheduler: usesManualClock ? createManualScheduler(Date.now()) : createRealTimeScheduler(),
    system: createFakeSystem(FakeMenu),
    storage,
    secretStorage,
    webHost,
    WebView,
  })
  services.fetch.handleRequest = async (url, init) => {
    const isRefused = !isLoopbackHost(new URL(url).hostname)
    requests.push({ url, isRefused })
    if (isRefused) throw new TypeError(`tests reach loopback only, got url ${url}`)
    return nodeFetch(url, init)
  }
  configureServices?.(services)

  const app = createApp(services)
  let isRunning = true

  async function quitApp(): Promise<void> {
    if (!isRunning) return
    isRunning = false
    // An ended process runs no timers, not even those that its teardown starts.
    services.scheduler.startTimer = () => () => {}
    services.scheduler.cancelAllTimers()
    cleanup()
    await Promise.all(webViews.map((webView) => webView.destroy()))
    await flushPromises()
  }
  addCleanup(quitApp)

  const testApp: TestApp = {
    app,
    services,
    dataStores,
    webViews,
    requests,
    getProfile(profileName) {
      const profile = app.profiles.store
        .getState()
        .profiles.find(({ name }) => name === profileName)
      if (!profile) throw new Error(`no profile has name ${profileName}`)
      return profile
    },
    findWebView: (profileName) =>
      waitFor(() => {
        const { dataStoreId } = testApp.getProfile(profileName)
        const webView = webViews.findLast(
          ({ options, isDestroyed }) => options.dataStoreId === dataStoreId && !isDestroyed,
        )
        if (!webView) throw new Error(`profile ${profileName} has no live web view`)
        return webView
      }),
    findPage: async (profileName) => (await testApp.findWebView(profileName)).getPage(),
    isPageVisible: (profileName) =>
      screen.queryAllByTestId(testApp.getProfile(profileName).dataStoreId).length > 0,
    renderRoutes() {
      // `renderRouter` does the same, but turns on fake timers, which would stall Playwright.
      render(
        <AppProviders app={app}>
          <ExpoRoot context={ROUTES} location={readsLaunchUrl ? undefined : '/'} />
        </AppProviders>,
      )
    },
    async setScreenLocked(isLocked) {
      secretStorage.isDeviceLocked = isLocked
      services.system.setForeground(!isLocked)
      await setPagesHidden(isLocked)
    },
    async relaunch(options = {}) {
      await quitApp()
      return startApp(device, { hasSeparateDataStores, usesManualClock, ...options })
    },
  }

  await app.whenLoaded
  if (rendersRoutes) {
    testApp.renderRoutes()
    // Completes the first render, which loads modules and would use up a query's timeout.
    await act(() => app.whenLoaded)
  }
  return testApp
}
