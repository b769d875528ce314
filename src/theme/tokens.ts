import type { TextStyle } from 'react-native'

const lightColors = {
  chrome: '#f5f5f5',
  surface: '#ffffff',
  fill: '#ebebeb',
  track: '#d4d4d4',
  emptyCell: '#f3f3f3',
  primary: '#262626',
  secondary: '#595959',
  tertiary: '#6b6b6b',
  /** Text and icons on `primary` or on a profile's color. */
  inverse: '#ffffff',
  hairline: 'rgba(0, 0, 0, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.16)',
  success: '#047857',
  warning: '#b45309',
  danger: '#d42222',
}

export type Colors = typeof lightColors

const darkColors: Colors = {
  chrome: '#0a0a0a',
  surface: '#171717',
  fill: '#262626',
  track: '#404040',
  emptyCell: '#212121',
  primary: '#f5f5f5',
  secondary: '#a3a3a3',
  tertiary: '#8f8f8f',
  inverse: '#0a0a0a',
  hairline: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  success: '#34d399',
  warning: '#fbbf24',
  danger: '#f87171',
}

export const COLORS = { light: lightColors, dark: darkColors }

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 } as const

export const RADIUS = { sm: 10, md: 16, lg: 36, full: 999 } as const

export const TOUCH_TARGET = 44

/** The widest that a form or a panel grows, on a tablet or in landscape. */
export const MAX_CONTENT_WIDTH = 560

/** The text scale limit of bars and headers, whose height is taken from the page. */
export const MAX_CHROME_FONT_SCALE = 1.4

export const SHADOW = {
  card: '0 0 0 1px rgba(0, 0, 0, 0.04), 0 1px 2px rgba(0, 0, 0, 0.04)',
  floating: '0 0 0 1px rgba(0, 0, 0, 0.04), 0 8px 28px rgba(0, 0, 0, 0.18)',
} as const

export const SPRING = { stiffness: 600, damping: 40, mass: 1, useNativeDriver: true } as const

export const TYPOGRAPHY = {
  display: { fontFamily: 'Geist-SemiBold', fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: 'Geist-SemiBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  transcript: { fontFamily: 'Geist-Medium', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: 'Geist-SemiBold', fontSize: 17, lineHeight: 22 },
  label: { fontFamily: 'Geist-Medium', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Geist-Regular', fontSize: 16, lineHeight: 22 },
  smallLabel: { fontFamily: 'Geist-Medium', fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: 'Geist-Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Geist-Regular', fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: 'GeistMono-Regular', fontSize: 15, lineHeight: 22 },
  smallMono: { fontFamily: 'GeistMono-Regular', fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>

/** `color`, a six-digit hex value, at 14 % opacity. */
export function getTint(color: string): string {
  return `${color}24`
}
