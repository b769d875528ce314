import path from 'node:path'

import { act, fireEvent, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'

import { AppProviders } from '@/AppProviders'
import { type App, createApp } from '@/createApp'

import { flushPromises } from './fakes/fakeScheduler'
import { createFakeServices, type FakeServices } from './fakes/fakeServices'

const APP_DIRECTORY = path.join(__dirname, '../app')

interface RenderOptions {
  /** Runs before the app first sees the fakes. */
  configureServices?(services: FakeServices): void
  /** Runs after the app has loaded and before the first render. */
  prepareApp?(app: App): Promise<unknown>
}

/** Renders the settings route at `location` in the real app, with fake services. */
export async function renderSettings(
  location: string,
  { configureServices, prepareApp }: RenderOptions = {},
): Promise<App & { services: FakeServices }> {
  const services = createFakeServices()
  configureServices?.(services)
  const app = createApp(services)
  await app.whenLoaded
  await prepareApp?.(app)
  renderRouter(APP_DIRECTORY, {
    initialUrl: location,
    wrapper: ({ children }) => <AppProviders app={app}>{children}</AppProviders>,
  })
  await act(flushPromises)
  return { ...app, services }
}

/** Presses the element and lets the promises that it starts settle. */
export async function pressByRole(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }))
  await act(flushPromises)
}
