import type { Tone } from '@/components/ui/Text'
import type { PageState } from '@/features/pages/pageState'
import { isSameOrigin } from '@/lib/urls'

export interface PageStatus {
  tone: Tone
  label: string
  /** Most statuses are only a dot, and a label for the screen reader. */
  isLabelVisible: boolean
}

export function getPageStatus(state: PageState, serverUrl: string): PageStatus {
  const { failure, isSigningIn, kind, progress, isRetrying, url } = state
  if (progress !== null || isRetrying)
    return { tone: 'tertiary', label: 'Loading', isLabelVisible: false }
  if (failure?.reason === 'certificate')
    return { tone: 'danger', label: 'Not secure', isLabelVisible: false }
  if (failure) return { tone: 'warning', label: 'Not available', isLabelVisible: false }
  if (!isSameOrigin(url, serverUrl))
    return { tone: 'warning', label: 'Sign-in provider', isLabelVisible: false }
  if (isSigningIn && kind !== 'chat')
    return { tone: 'tertiary', label: 'Signing in…', isLabelVisible: true }
  return { tone: 'success', label: 'Connected', isLabelVisible: false }
}

/** A failure that replaces the page. Any other one is a banner above it. */
export function isPageBlocked({ failure, hasContent }: PageState): boolean {
  return failure !== null && (!hasContent || failure.reason === 'certificate')
}
