export interface Variant {
  viewport: { width: number; height: number }
  insets: { top?: number; bottom?: number; left?: number; right?: number }
  colorScheme: 'light' | 'dark'
  fontScale: number
}

const phone: Variant = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  fontScale: 1,
}

export const VARIANTS: Record<string, Variant> = {
  light: phone,
  dark: { ...phone, colorScheme: 'dark' },
  small: { ...phone, viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  tablet: { ...phone, viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  landscape: {
    ...phone,
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  'large-text': { ...phone, fontScale: 2 },
}
