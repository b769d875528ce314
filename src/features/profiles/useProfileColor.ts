import { useAppearance } from '@/theme/useColors'

import { getColorVariants } from './profileColors'

/** The variant of a profile's stored `color` for the current appearance. */
export function useProfileColor(color: string): string {
  return getColorVariants(color)[useAppearance()]
}
