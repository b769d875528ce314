import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens'

/** The content container of a scrolling screen under a header: centered, inside the safe area. */
export function useContentStyle(): ViewStyle {
  const { bottom, left, right } = useSafeAreaInsets()
  const sideInset = Math.max(left, right)
  return {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH + 2 * sideInset,
    paddingBottom: bottom + SPACING.lg,
    paddingHorizontal: sideInset + SPACING.md,
    paddingTop: SPACING.sm,
    width: '100%',
  }
}
