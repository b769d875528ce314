import type { PageState } from '@/features/pages/pageState'
import type { Profile } from '@/features/profiles/profile'
import { getHost } from '@/lib/urls'

import { needsHostConfirmation } from './autoLogin'
import type { LoginStatus, StopReason } from './loginStatuses'

export interface LoginNotice {
  title: string
  message: string
  isProblem: boolean
  action: { type: 'signIn' | 'editProfile'; label: string } | null
}

const EDIT_ACTION = { type: 'editProfile', label: 'Edit' } as const
const RETRY_ACTION = { type: 'signIn', label: 'Retry' } as const
const SIGN_IN_ACTION = { type: 'signIn', label: 'Sign in' } as const

const STOP_NOTICES: Record<StopReason, LoginNotice> = {
  rejected: {
    title: 'Automatic sign-in stopped',
    message: 'The server refused your saved login twice. Edit the profile to correct it.',
    isProblem: true,
    action: RETRY_ACTION,
  },
  sessionNotKept: {
    title: 'The sign-in didn’t last',
    message:
      'The server accepted your login, then asked again. Check its cookie and proxy settings.',
    isProblem: true,
    action: RETRY_ACTION,
  },
  banned: {
    title: 'The server has blocked this account',
    message:
      'Automatic sign-in has stopped. Wait for the ban to end, or ask the server’s operator.',
    isProblem: true,
    action: RETRY_ACTION,
  },
  unreachable: {
    title: 'Couldn’t sign you in',
    message: 'The server didn’t answer. Your saved login is unchanged.',
    isProblem: true,
    action: RETRY_ACTION,
  },
  missing: {
    title: 'No saved login for this server',
    message: 'Enter it in the profile, or sign in below.',
    isProblem: true,
    action: EDIT_ACTION,
  },
  loggedOut: {
    title: 'You signed out',
    message: 'Earshot won’t sign you in until you ask.',
    isProblem: false,
    action: SIGN_IN_ACTION,
  },
  cancelled: {
    title: 'Saved login not used',
    message: 'Use it now, or sign in below.',
    isProblem: false,
    action: SIGN_IN_ACTION,
  },
  codeRequired: {
    title: 'Enter your two-factor code',
    message: 'Save the 2FA secret in the profile to skip this step.',
    isProblem: false,
    action: EDIT_ACTION,
  },
}

const INSECURE_COOKIE_MESSAGE =
  'Over plain http, the server’s secure cookie is the likely cause. Use https, or set SESSION_COOKIE_SECURE=false.'

function getStopNotice(
  stopReason: StopReason,
  { url }: Profile,
  kind: PageState['kind'],
): LoginNotice {
  if (stopReason === 'sessionNotKept' && url.startsWith('http:')) {
    return { ...STOP_NOTICES.sessionNotKept, message: INSECURE_COOKIE_MESSAGE }
  }
  return STOP_NOTICES[stopReason === 'codeRequired' && kind === 'login' ? 'cancelled' : stopReason]
}

/** Why auto-login is not signing in on this page, or null if it is, or has nothing to do. */
export function getLoginNotice(
  profile: Profile,
  { kind, isSigningIn }: Pick<PageState, 'kind' | 'isSigningIn'>,
  { stopReason, pausedUntilMs }: LoginStatus,
): LoginNotice | null {
  if (!profile.autoLogin || isSigningIn) return null
  if (kind === 'unsupported') {
    return {
      title: 'Automatic sign-in needs LibreChat',
      message: 'This page is something else. You can turn it off in the profile.',
      isProblem: false,
      action: EDIT_ACTION,
    }
  }
  if (kind !== 'login' && kind !== 'totp') return null

  if (pausedUntilMs !== null) {
    const time = new Date(pausedUntilMs).toLocaleTimeString([], {
      hour: 'numeric',
      minute: '2-digit',
    })
    return {
      title: 'Too many sign-in attempts',
      message: `The server asked for a break. Automatic sign-in resumes at ${time}.`,
      isProblem: true,
      action: null,
    }
  }

  const needsConfirmation = needsHostConfirmation(profile.url)
  const hostAction = { type: 'signIn', label: `Sign in to ${getHost(profile.url)}` } as const
  if (stopReason) {
    const notice = getStopNotice(stopReason, profile, kind)
    return needsConfirmation && notice.action?.type === 'signIn'
      ? { ...notice, action: hostAction }
      : notice
  }
  if (!needsConfirmation || kind !== 'login') return null
  return {
    title: 'Are you on your own network?',
    message: 'On another Wi-Fi, this address is someone else’s machine.',
    isProblem: false,
    action: hostAction,
  }
}
