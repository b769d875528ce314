// Opens links as a phone does. iOS also hands each one to expo-router; Android never does.
import { Linking, Platform } from 'react-native'

import type { FakeServices } from '../../dev/fakes/fakeServices'

import type { LaunchOptions } from './launchTestApp'

const isRouterNotified = Platform.OS === 'ios'

/** The launch options of a cold start from `url`. */
export function createLinkLaunchOptions(url: string): LaunchOptions {
  return {
    readsLaunchUrl: isRouterNotified,
    configureServices({ launcher }) {
      jest.spyOn(jest.requireActual('expo-linking'), 'getLinkingURL').mockReturnValue(url)
      launcher.openLink(url)
    },
  }
}

/** Opens `url` in the running app, whose routes must have mounted. */
export async function openSystemLink({ launcher }: FakeServices, url: string): Promise<void> {
  launcher.openLink(url)
  if (!isRouterNotified) return
  const routerListener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1]
  if (!routerListener) throw new Error('expo-router has not called Linking.addEventListener')
  await routerListener({ url })
}
