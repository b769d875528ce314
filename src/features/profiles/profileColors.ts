interface ProfileColor {
  label: string
  light: string
  dark: string
}

/** A profile stores the `light` value. New profiles take the colors in this order. */
export const PROFILE_COLORS = [
  { label: 'Blue', light: '#2563eb', dark: '#60a5fa' },
  { label: 'Violet', light: '#7c3aed', dark: '#a78bfa' },
  { label: 'Green', light: '#047857', dark: '#34d399' },
  { label: 'Orange', light: '#c2410c', dark: '#fb923c' },
  { label: 'Pink', light: '#be1a86', dark: '#f472d0' },
  { label: 'Teal', light: '#0e7490', dark: '#22d3ee' },
  { label: 'Olive', light: '#6b7005', dark: '#d4dc3f' },
  { label: 'Slate', light: '#475569', dark: '#b4c0d0' },
] as const satisfies ProfileColor[]

export function getColorVariants(color: string): { light: string; dark: string } {
  const dark = PROFILE_COLORS.find(({ light }) => light === color)?.dark ?? color
  return { light: color, dark }
}
