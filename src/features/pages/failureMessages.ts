import DatabaseZap from 'lucide-react-native/icons/database-zap'
import KeyRound from 'lucide-react-native/icons/key-round'
import MonitorX from 'lucide-react-native/icons/monitor-x'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import type { Message } from '@/components/ui/MessageView'
import { getHost } from '@/lib/urls'

import type { LoadFailure } from './loadState'

function getHttpErrorMessage(host: string, statusCode: number): Message {
  if (statusCode === 401) {
    return {
      icon: KeyRound,
      tone: 'warning',
      title: `${host} asks for a sign-in`,
      message:
        'If there’s no form below, it uses HTTP basic auth, which Earshot doesn’t support. Use a login page or a VPN instead.',
    }
  }
  return {
    icon: TriangleAlert,
    tone: 'warning',
    title: `The server answered with error ${statusCode}`,
    message:
      statusCode >= 500
        ? 'Try again in a moment.'
        : 'Check the profile’s address and your access to it.',
  }
}

export function getFailureMessage(failure: LoadFailure): Message {
  const host = getHost(failure.url)
  switch (failure.reason) {
    case 'httpError':
      return getHttpErrorMessage(host, failure.statusCode)
    case 'unreachable':
      return {
        icon: WifiOff,
        tone: 'warning',
        title: `Can’t reach ${host}`,
        message: 'Check your connection or VPN, and that the server is running.',
      }
    case 'certificate':
      return {
        icon: ShieldAlert,
        tone: 'danger',
        title: 'This connection isn’t secure',
        message: `The certificate for ${host} can’t be trusted, so nothing was sent. Renew it, or install your own certificate authority on this phone.`,
      }
    case 'insecureRedirect':
      return {
        icon: ShieldAlert,
        tone: 'danger',
        title: 'An unencrypted page was blocked',
        message: `The server sent you to ${host} over plain http. Set it up to use https there.`,
      }
    case 'clientCertificate':
      return {
        icon: KeyRound,
        tone: 'warning',
        title: 'This server needs a client certificate',
        message: `Earshot can’t present one to ${host}. Use an address behind a VPN or a login page instead.`,
      }
    case 'webViewRefused':
      return {
        icon: KeyRound,
        tone: 'warning',
        title: 'Google doesn’t allow this sign-in',
        message:
          'Google blocks its sign-in inside apps like this one. Go back and use a password or another provider.',
      }
    case 'dataStore':
      return {
        icon: DatabaseZap,
        tone: 'danger',
        title: 'This profile’s storage didn’t open',
        message: 'Nothing was loaded, so your profiles stay apart. Try again, or restart Earshot.',
      }
    case 'crashed':
      return {
        icon: MonitorX,
        tone: 'warning',
        title: 'The page keeps stopping',
        message: 'Your phone may be low on memory. Close other apps, then try again.',
      }
  }
}
