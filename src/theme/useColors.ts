import { useColorScheme } from 'react-native'

import { COLORS, type Colors } from './tokens'

export function useAppearance(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light'
}

export function useColors(): Colors {
  return COLORS[useAppearance()]
}
