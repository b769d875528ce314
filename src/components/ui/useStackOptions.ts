import type { NativeStackNavigationOptions } from 'expo-router'

import { TYPOGRAPHY } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors()
  const { fontFamily, fontSize } = TYPOGRAPHY.title
  return {
    contentStyle: { backgroundColor: colors.chrome },
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.chrome },
    headerTintColor: colors.primary,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily, fontSize, fontWeight: 'normal' },
  }
}
