/** Returns null when `text` is not an absolute URL. */
export function parseUrl(text: string): URL | null {
  try {
    return new URL(text)
  } catch {
    return null
  }
}

/** False unless both are valid URLs with the same scheme, host and port. */
export function isSameOrigin(firstUrl: string, secondUrl: string): boolean {
  const origin = parseUrl(firstUrl)?.origin
  return origin !== undefined && origin !== 'null' && origin === parseUrl(secondUrl)?.origin
}

/** The host with its port, for display. */
export function getHost(url: string): string {
  return parseUrl(url)?.host ?? url
}
