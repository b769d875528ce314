/** Returns null when `text` is not an absolute URL. */
export function parseUrl(text: string): URL | null {
  try {
    return new URL(text)
  } catch {
    return null
  }
}

/** Null if `url` is invalid or has an opaque origin, as `about:blank` does. */
export function getOrigin(url: string): string | null {
  const origin = parseUrl(url)?.origin
  return origin === undefined || origin === 'null' ? null : origin
}

/** False unless both are valid URLs with the same scheme, host and port. */
export function isSameOrigin(firstUrl: string, secondUrl: string): boolean {
  const origin = getOrigin(firstUrl)
  return origin !== null && origin === getOrigin(secondUrl)
}

/** The host with its port, for display. */
export function getHost(url: string): string {
  return parseUrl(url)?.host ?? url
}
