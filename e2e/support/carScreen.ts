// Launches from the car, and reads its display.
import { waitFor } from '@testing-library/react-native'

import type { FakeServices } from '../../dev/fakes/fakeServices'

import type { LaunchOptions, TestApp } from './launchTestApp'

/** The car starts the app with no React tree, while the phone stays locked. */
export const CAR_LAUNCH_OPTIONS = {
  rendersRoutes: false,
  configureServices({ system, secretStorage, carDisplay }) {
    system.setForeground(false)
    secretStorage.isDeviceLocked = true
    carDisplay.connect()
  },
} satisfies LaunchOptions

/** The rows of the topmost list. */
export function getCarRowTitles({ carDisplay }: FakeServices): string[] {
  const { rootList, profileList } = carDisplay.getModel()
  return (profileList ?? rootList).rows.map(({ title }) => title)
}

/** Waits until the page on the phone has listed the profile's prompts and they are stored. */
export async function waitForStoredPrompts(
  { services, getProfile }: TestApp,
  profileName: string,
  expectedText = '"fetchedAt":"',
): Promise<void> {
  const key = `prompts/${getProfile(profileName).id}`
  await waitFor(() => expect(services.storage.values.get(key)).toContain(expectedText))
}

export async function waitForCarOverlay(
  { carDisplay }: FakeServices,
  expectedFields: { title?: string; message?: string; state?: string },
): Promise<void> {
  await waitFor(() => expect(carDisplay.getModel().overlay).toMatchObject(expectedFields))
}
