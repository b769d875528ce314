import { type NativeStackNavigationOptions, router, Stack } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { Platform } from 'react-native'

import { AppStack } from '@/components/ui/AppStack'

import { AppShell } from './AppShell'
import { useRouteRequests } from './routeRequests'

// Android's opaque modal detaches the screen below, and Chromium freezes a detached page.
const SHEET_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'android'
    ? { presentation: 'transparentModal', animation: 'slide_from_bottom' }
    : { presentation: 'modal' }

export function RootLayout(): ReactElement {
  const routeRequests = useRouteRequests()

  useEffect(
    () =>
      routeRequests.subscribe((request) => {
        if (request.type === 'editProfile')
          router.navigate({ pathname: '/profile', params: { id: request.profileId } })
        else if (router.canDismiss()) router.dismissTo('/')
      }),
    [routeRequests],
  )

  return (
    <AppShell>
      <AppStack>
        {/* A second home screen would mount every page a second time. */}
        <Stack.Screen name="index" dangerouslySingular options={{ headerShown: false }} />
        <Stack.Screen name="profile" options={SHEET_OPTIONS} />
        <Stack.Screen name="sign-in" options={SHEET_OPTIONS} />
        <Stack.Screen name="settings" options={{ ...SHEET_OPTIONS, headerShown: false }} />
      </AppStack>
    </AppShell>
  )
}
