import Globe from 'lucide-react-native/icons/globe'
import Info from 'lucide-react-native/icons/info'
import KeyRound from 'lucide-react-native/icons/key-round'

import type { BannerProps } from '@/components/ui/Banner'
import type { LoginNotice } from '@/features/login/loginNotice'
import { PASSKEY_HINT } from '@/features/login/SignInSheetView'
import { getFailureMessage } from '@/features/pages/failureMessages'
import type { PageState } from '@/features/pages/pageState'
import type { Profile } from '@/features/profiles/profile'
import { isSameOrigin } from '@/lib/urls'

import { isPageBlocked } from './pageStatus'

export interface ChatActions {
  onReload(): void
  onLoadServer(): void
  onDismissFailure(): void
  onSignIn(): void
  onEditProfile(): void
  onDismissDemoNotice(): void
  onOpenSettings(): void
}

export interface ChatState {
  profile: Profile
  page: PageState
  loginNotice: LoginNotice | null
  isDemoNoticeVisible: boolean
}

/** The one banner above the page: the most urgent that applies. */
export function getChatBanner(
  { profile, page, loginNotice, isDemoNoticeVisible }: ChatState,
  actions: ChatActions,
): BannerProps | null {
  if (isPageBlocked(page)) return null

  if (page.failure) {
    const retryProps = {
      action: { label: 'Retry', onPress: actions.onReload },
      isBusy: page.isRetrying,
    }
    const failureMessage = getFailureMessage(page.failure)
    return page.failure.reason === 'unreachable'
      ? {
          ...failureMessage,
          ...retryProps,
          title: `Can’t reach ${profile.name}`,
          message: 'Showing the last page.',
        }
      : { ...failureMessage, ...retryProps, onDismiss: actions.onDismissFailure }
  }

  if (!isSameOrigin(page.url, profile.url)) {
    return {
      icon: Globe,
      tone: 'secondary',
      title: 'Signing in on another site',
      message: PASSKEY_HINT,
      action: { label: 'Back', onPress: actions.onLoadServer },
    }
  }

  if (loginNotice) {
    const { title, message, isProblem, action } = loginNotice
    const onPress = action?.type === 'signIn' ? actions.onSignIn : actions.onEditProfile
    return {
      icon: KeyRound,
      tone: isProblem ? 'warning' : 'secondary',
      title,
      message,
      action: action ? { label: action.label, onPress } : undefined,
    }
  }

  if (!profile.isDemo || !isDemoNoticeVisible) return null
  return {
    icon: Info,
    tone: 'secondary',
    title: 'This is a public demo',
    message: 'A third party runs this server, and it has its own sign-up. Share nothing private.',
    onDismiss: actions.onDismissDemoNotice,
  }
}
