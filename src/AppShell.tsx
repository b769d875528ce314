import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, type ReactNode, useEffect } from 'react'

import { ReduceMotionContext, useSystemReduceMotion } from '@/components/ui/useReduceMotion'
import { useAppearance, useColors } from '@/theme/useColors'

const FONTS = {
  'Geist-Regular': require('../assets/fonts/Geist-Regular.ttf'),
  'Geist-Medium': require('../assets/fonts/Geist-Medium.ttf'),
  'Geist-SemiBold': require('../assets/fonts/Geist-SemiBold.ttf'),
  'GeistMono-Regular': require('../assets/fonts/GeistMono-Regular.ttf'),
}

/** Fonts, theme and motion preference. The splash screen stays until it renders its children. */
export function AppShell({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const isMotionReduced = useSystemReduceMotion()
  const colors = useColors()
  const baseTheme = useAppearance() === 'dark' ? DarkTheme : DefaultTheme
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])
  if (!isReady) return null

  const navigationColors = {
    ...baseTheme.colors,
    background: colors.chrome,
    border: colors.hairline,
    card: colors.chrome,
    primary: colors.primary,
    text: colors.primary,
  }

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <ReduceMotionContext value={isMotionReduced}>
        <StatusBar style="auto" />
        {children}
      </ReduceMotionContext>
    </ThemeProvider>
  )
}
