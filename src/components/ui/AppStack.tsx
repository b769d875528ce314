import { type NativeStackNavigationOptions, Stack } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'

import { SPACING } from '@/theme/tokens'

import { ToastHost } from './ToastHost'
import { useStackOptions } from './useStackOptions'

interface ScreenLayoutProps {
  options: NativeStackNavigationOptions
  children: ReactNode
}

// A screen without a header places its own `ToastHost`, or holds a nested stack.
function renderScreenLayout({ options, children }: ScreenLayoutProps): ReactElement {
  return (
    <>
      {children}
      {options.headerShown !== false && <ToastHost top={SPACING.sm} />}
    </>
  )
}

/** A native stack with the app's header style, whose screens show toasts. */
export function AppStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack screenLayout={renderScreenLayout} screenOptions={useStackOptions()}>
      {children}
    </Stack>
  )
}
