import { toASCII } from 'punycode/punycode.js'

import { isLocalHost } from '@/lib/localHosts'
import { parseUrl } from '@/lib/urls'

export type ServerUrlError =
  'invalidUrl' | 'httpsRequired' | 'credentialsInUrl' | 'unsupportedScheme'

type ServerUrlResult = { url: string } | { error: ServerUrlError }

const MAX_INPUT_LENGTH = 4096

/** LibreChat's client routes, plus `auth`, the login route of Open WebUI. */
const CHAT_ROUTES = [
  'c(/[^/]+)?',
  'share/[^/]+',
  'login(/2fa(/setup)?)?',
  'register|forgot-password|reset-password|verify|auth',
  'oauth/(success|error)',
  'search|insights',
  '(d/)?prompts(/[^/]+)?',
  'skills(/[^/]+(/edit)?)?',
  '(agents|projects)(/[^/]+)?',
]
const CHAT_ROUTE_SUFFIX = new RegExp(`/(${CHAT_ROUTES.join('|')})$`)

/** Includes the mistyped separators of `https//host`, `https:/host` and `https;//host`. */
const HTTP_SCHEME = /^(https?)(?: ?[:;] ?\/+|\/\/+|:(?!\d+(?:\/|$))) ?/i
/** Without `//`, only a known name distinguishes a scheme from `host:port` or `user:password`. */
const OTHER_SCHEME = /^(?:[a-z][a-z\d+-]*:\/|(?:about|blob|data|file|javascript|mailto|tel):)/i
const DNS_NAME = /^[a-z\d_-]+(?:\.[a-z\d_-]+)*$/
const IPV4_ADDRESS = /^\d+(?:\.\d+){3}$/

/** Normalizes a typed or pasted address of any page of a chat server to the server's root URL. */
export function parseServerUrl(input: string): ServerUrlResult {
  const result = parseBaseUrl(input)
  if ('error' in result) return result
  const { origin } = new URL(result.url)
  return { url: origin + result.url.slice(origin.length).replace(CHAT_ROUTE_SUFFIX, '') }
}

/** Normalizes a typed or pasted address to origin and path, without a trailing slash. */
export function parseBaseUrl(input: string): ServerUrlResult {
  if (input.length > MAX_INPUT_LENGTH) return { error: 'invalidUrl' }

  const address = normalizeInput(input)
  const schemeMatch = HTTP_SCHEME.exec(address)
  if (!schemeMatch && OTHER_SCHEME.test(address)) return { error: 'unsupportedScheme' }

  const location = schemeMatch ? address.slice(schemeMatch[0].length) : address.replace(/^\/\//, '')
  const [, authority = '', path = ''] = /^([^/?#]*)([^?#]*)/.exec(location) ?? []
  if (/\s/.test(authority + path)) return { error: 'invalidUrl' }
  if (authority.includes('@')) return { error: 'credentialsInUrl' }

  const host = parseHost(authority)
  if (!host) return { error: 'invalidUrl' }

  const isLocal = isLocalHost(host.hostname)
  const defaultScheme = isLocal && host.port !== '443' ? 'http' : 'https'
  const scheme = schemeMatch?.[1]?.toLowerCase() ?? defaultScheme
  if (scheme === 'http' && !isLocal) return { error: 'httpsRequired' }

  const url = new URL(`${scheme}://${host.hostname}:${host.port}${path}`)
  return { url: url.origin + url.pathname.replace(/\/+/g, '/').replace(/\/$/, '') }
}

/** Removes what keyboards, mail and chat apps add to an address. */
function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/。/g, '.')
    .replace(/\\/g, '/')
    .replace(/^\s*\[[^\]]*\]\((.*)\)/, '$1')
    .replace(/^[\s<("'`„‚「\p{Pi}\p{Pf}]+/u, '')
    .replace(/[\s>)"'`」\p{Pi}\p{Pf}.,;!]+$/u, '')
}

function parseHost(authority: string): { hostname: string; port: string } | null {
  const match = /^(\[[^\]]+\]|[^:]+?)\.?(?::(\d*))?$/.exec(authority.toLowerCase())
  if (!match) return null
  const [, typedHostname = '', port = ''] = match
  if (port !== '' && Number(port) === 0) return null

  // Expo's URL does no punycode, while web views report punycode origins.
  const asciiHostname = toASCII(typedHostname)
  const url = parseUrl(`http://${asciiHostname}:${port}`)
  if (!url) return null

  const { hostname } = url
  if (hostname.startsWith('[')) return { hostname, port }
  // URL reads `3080`, `192.168.1` and `192.168.1.020` (octal) as addresses that nobody meant.
  if (IPV4_ADDRESS.test(hostname) && hostname !== asciiHostname) return null
  return DNS_NAME.test(hostname) && !/^https?$/.test(hostname) ? { hostname, port } : null
}
