import type { NavigationCallback } from '../../../modules/web-host'
import type { LoadFailureReason } from '../webView'

type LoadError = Pick<NavigationCallback, 'code' | 'errorName'>

const CANCELLATION_ERRORS = [
  'NSURLErrorDomain -999', // Superseded or stopped.
  'WebKitErrorDomain 101', // A scheme that WebKit cannot display.
  'WebKitErrorDomain 102', // Refused by the navigation policy, or turned into a download.
  'WebKitErrorDomain 204', // Handed to the media player.
]

const SERVER_CERTIFICATE_ERRORS = [
  'NSURLErrorDomain -1201', // Expired.
  'NSURLErrorDomain -1202', // Untrusted.
  'NSURLErrorDomain -1203', // Unknown root.
  'NSURLErrorDomain -1204', // Not yet valid.
]

const CLIENT_CERTIFICATE_ERRORS = ['NSURLErrorDomain -1205', 'NSURLErrorDomain -1206']

const IOS_HANDSHAKE_ERROR = 'NSURLErrorDomain -1200'

/** `WebViewClient.ERROR_FAILED_SSL_HANDSHAKE` */
const ANDROID_HANDSHAKE_ERROR_CODE = -11

function formatError({ errorName, code }: LoadError): string {
  return `${errorName} ${code}`
}

export function isCancellation(error: LoadError): boolean {
  return CANCELLATION_ERRORS.includes(formatError(error))
}

export function getFailureReason(
  error: LoadError,
  wasClientCertificateRequested: boolean,
): LoadFailureReason {
  const errorId = formatError(error)
  if (CLIENT_CERTIFICATE_ERRORS.includes(errorId) || error.errorName.includes('SSL_CLIENT_AUTH')) {
    return 'clientCertificate'
  }
  if (SERVER_CERTIFICATE_ERRORS.includes(errorId) || error.errorName.startsWith('net::ERR_CERT_')) {
    return 'certificate'
  }
  const isHandshakeError =
    errorId === IOS_HANDSHAKE_ERROR ||
    (error.errorName.startsWith('net::') && error.code === ANDROID_HANDSHAKE_ERROR_CODE)
  if (!isHandshakeError) return 'unreachable'
  return wasClientCertificateRequested ? 'clientCertificate' : 'certificate'
}
