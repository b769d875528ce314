import { router, Stack } from 'expo-router'
import { type ReactElement, useEffect } from 'react'

import { AppStack } from '@/components/ui/AppStack'

import { AppShell } from './AppShell'
import { useRouteRequests } from './routeRequests'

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
        <Stack.Screen name="profile" options={{ presentation: 'modal' }} />
        <Stack.Screen name="sign-in" options={{ presentation: 'modal' }} />
        <Stack.Screen name="settings" options={{ presentation: 'modal', headerShown: false }} />
      </AppStack>
    </AppShell>
  )
}
