/** A development build looks for Metro on this port. */
export const METRO_PORT = 8081
export const CHAT_SERVER_PORT = 3090
export const IDENTITY_PROVIDER_PORT = 3091
export const PREVIEW_PROXY_PORT = 3092

export const METRO_URL = `http://localhost:${METRO_PORT}`

/**
 * Browsers resolve every name under `localhost` to loopback. The preview's iframes use subdomains
 * of this one, which makes them same-site, so that their cookies and storage are not blocked.
 */
export const PREVIEW_HOSTNAME = 'earshot.localhost'
export const PREVIEW_ORIGIN = `http://${PREVIEW_HOSTNAME}:${METRO_PORT}`
