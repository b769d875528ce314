import { type NativeStackNavigationOptions, Stack, useNavigation } from 'expo-router'
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react'

import { AppShell } from '@/AppShell'
import { useStackOptions } from '@/components/ui/useStackOptions'
import { createToasts, ToastsContext } from '@/lib/toasts'
import { ServicesContext } from '@/services/services'

import { FakeMenu } from '../../fakes/FakeMenu'
import { createRealTimeScheduler } from '../../fakes/fakeScheduler'
import { createFakeServices } from '../../fakes/fakeServices'
import { createFakeSystem } from '../../fakes/fakeSystem'
import { SystemBars } from '../SystemBars'

const services = createFakeServices({
  scheduler: createRealTimeScheduler(),
  system: createFakeSystem(FakeMenu),
})
const toasts = createToasts()

interface ScreenLayoutProps {
  options: NativeStackNavigationOptions
  children: ReactNode
}

/** A fixture has a header only if it sets a title. */
function HeaderVisibility({ isShown }: { isShown: boolean }): null {
  const navigation = useNavigation()
  useLayoutEffect(() => navigation.setOptions({ headerShown: isShown }), [navigation, isShown])
  return null
}

function renderScreenLayout({ options, children }: ScreenLayoutProps): ReactElement {
  return (
    <>
      <HeaderVisibility isShown={options.title !== undefined} />
      {children}
    </>
  )
}

export default function GalleryLayout(): ReactElement {
  const stackOptions = useStackOptions()
  return (
    <ServicesContext value={services}>
      <ToastsContext value={toasts}>
        <AppShell>
          <Stack screenLayout={renderScreenLayout} screenOptions={stackOptions} />
          <SystemBars />
        </AppShell>
      </ToastsContext>
    </ServicesContext>
  )
}
