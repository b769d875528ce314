export const LOGIN_PAGE = 'login'
export const TOTP_PAGE = 'login/2fa'
export const NEW_CHAT_PAGE = 'c/new'
export const ACCOUNT_PAGES = /^(register|forgot-password|reset-password|verify|login\/2fa\/setup)$/
export const CONVERSATION_PAGES = /^(c(\/|$)|$)/
export const SHARE_PAGES = /^share\//

export const CONFIG_API = 'api/config'
export const LOGIN_API = 'api/auth/login'
export const TOTP_API = 'api/auth/2fa/verify-temp'
export const REFRESH_API = 'api/auth/refresh'
export const LOGOUT_API = 'api/auth/logout'
export const USER_API = 'api/user'
export const PROMPTS_API = 'api/prompts/all'
export const MESSAGES_API = 'api/messages/'
export const QUESTION_APIS = /^api\/(agents\/chat|ask|assistants\/v\d\/chat)(\/[^/]+)?$/
export const GENERATION_CONTROL_APIS = /\/(abort|steer|resume|queued-turns)$/
export const STREAM_API = /^api\/agents\/chat\/stream\/([^/]+)$/

/** A server on a subpath declares it in a `<base>` element. Before v0.8.0 there is neither. */
function getBaseUrl(): URL {
  const baseHref = document.head?.querySelector('base')?.href ?? '/'
  return new URL(baseHref.replace(/\/?$/, '/'), location.origin)
}

export function resolveRoute(route: string): URL {
  return new URL(route, getBaseUrl())
}

/** The path below the server's root. A path outside it keeps its leading slash and matches nothing. */
export function getRoute({ pathname }: Pick<URL, 'pathname'> = location): string {
  const basePath = getBaseUrl().pathname
  if (!`${pathname}/`.startsWith(basePath)) return pathname
  return pathname.slice(basePath.length).replace(/\/$/, '')
}

export function getHealthUrl(): URL {
  return resolveRoute('health')
}
