import { isLocalHost } from '@/lib/localHosts'
import { isSameOrigin, parseUrl } from '@/lib/urls'
import type { NavigationRequest } from '@/services/webView'

const SYSTEM_PROTOCOLS = ['mailto:', 'tel:', 'sms:']
const FRAME_CONTENT_PROTOCOLS = ['about:', 'blob:', 'data:']

export interface NavigationContext {
  serverUrl: string
  /** The URL of the document that the web view shows. */
  currentUrl: string
}

type NavigationDecision = 'load' | 'openInSystem' | 'blockInsecure' | 'block'
type WindowDecision = 'openSignInSheet' | 'openInSystem' | 'block'

function isWebUrl(url: URL): boolean {
  return url.protocol === 'https:' || url.protocol === 'http:'
}

function isLoadable(url: URL): boolean {
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLocalHost(url.hostname))
}

function isLoginFlow(url: URL, serverUrl: string): boolean {
  const redirectUri = url.searchParams.get('redirect_uri') ?? ''
  return isSameOrigin(url.href, serverUrl) || isSameOrigin(redirectUri, serverUrl)
}

/** Routes a navigation inside a web view. Any other scheme, the app's own included, is blocked. */
export function decideNavigation(
  request: NavigationRequest,
  { serverUrl, currentUrl }: NavigationContext,
): NavigationDecision {
  const url = parseUrl(request.url)
  if (!url) return 'block'

  if (!request.isTopFrame) {
    return isLoadable(url) || FRAME_CONTENT_PROTOCOLS.includes(url.protocol) ? 'load' : 'block'
  }
  if (url.href === 'about:blank') return 'load'
  if (SYSTEM_PROTOCOLS.includes(url.protocol)) return 'openInSystem'
  if (!isWebUrl(url)) return 'block'
  if (!isLoadable(url)) return request.isLinkActivation ? 'openInSystem' : 'blockInsecure'

  // A redirect starts a login elsewhere, and every step on that other site belongs to it.
  const isOutsideLink =
    request.isLinkActivation && isSameOrigin(currentUrl, serverUrl) && !isLoginFlow(url, serverUrl)
  return isOutsideLink ? 'openInSystem' : 'load'
}

/** Routes a `target="_blank"` link or a `window.open` call. */
export function decideWindow(windowUrl: string, serverUrl: string): WindowDecision {
  const url = parseUrl(windowUrl)
  if (!url) return 'block'
  if (isLoadable(url) && isLoginFlow(url, serverUrl)) return 'openSignInSheet'
  return isWebUrl(url) || SYSTEM_PROTOCOLS.includes(url.protocol) ? 'openInSystem' : 'block'
}
