import { createEmitter } from '@/lib/emitter'
import { parseJson } from '@/lib/json'

import { CommandError } from '../commandError'
import { readResponse, subscribeRequests, type ObservedRequest } from '../requestObserver'

import { toObject, toText } from './json'
import { getRoute, LOGIN_API, LOGOUT_API, REFRESH_API, resolveRoute, TOTP_API } from './routes'

declare global {
  interface Window {
    /** While `refreshPromise` is set, the page waits for its token and starts no refresh. */
    __librechatAuthRecovery?: { refreshPromise: Promise<string | null> | null }
  }
}

/** `pending` lasts until the page uses a token: it finishes its own redirects before that. */
type SessionStatus = 'pending' | 'signedIn' | 'signedOut'

const TOKEN_ROUTES = [LOGIN_API, TOTP_API, REFRESH_API]

/** Follows the page's session through its requests. The access token never leaves this module. */
export interface Session {
  getStatus(): SessionStatus
  isRefreshing(): boolean
  /** The listener is called whenever the status, the token or `isRefreshing` may have changed. */
  subscribe(listener: (hasNewToken: boolean) => void): () => void
  /** An authenticated GET. Throws a `CommandError` if no token can be obtained. */
  fetchRoute(route: string): Promise<Response>
}

export function createSession(): Session {
  const changes = createEmitter<boolean>()
  let status: SessionStatus = 'pending'
  let accessToken: string | null = null
  let pendingRefresh: Promise<void> | null = null

  function setToken(token: string | null): void {
    accessToken = token
    if (!token) status = 'signedOut'
    else if (status === 'signedOut') status = 'pending'
  }

  async function readTokenResponse(request: ObservedRequest, isRefresh: boolean): Promise<void> {
    const response = await readResponse(request)
    const token = toText(toObject(parseJson(response.text)).token)
    // Without its cookie, a refresh answers 200 with plain text.
    const isRefused = isRefresh && [200, 401, 403].includes(response.status)
    if (token || isRefused) setToken(token || null)
    if (isRefresh) pendingRefresh = null
    changes.emit(token !== '')
  }

  subscribeRequests((request) => {
    const route = getRoute(request.url)
    if (TOKEN_ROUTES.includes(route)) {
      const isRefresh = route === REFRESH_API
      const tokenRead = readTokenResponse(request, isRefresh)
      if (isRefresh) pendingRefresh = tokenRead
    } else if (route === LOGOUT_API) {
      setToken(null)
      changes.emit(false)
    } else if (status === 'pending' && request.authorization?.startsWith('Bearer ')) {
      // A script that is injected late has missed the response that issued the token.
      accessToken ??= request.authorization.slice('Bearer '.length)
      status = 'signedIn'
      changes.emit(false)
    }
  })

  /** Each refresh invalidates the previous cookie, so of two concurrent ones the second fails. */
  async function refreshToken(): Promise<void> {
    if (pendingRefresh) return pendingRefresh
    const recovery = window.__librechatAuthRecovery ?? { refreshPromise: null }
    recovery.refreshPromise = requestToken()
    await recovery.refreshPromise.finally(() => {
      recovery.refreshPromise = null
    })
  }

  async function requestToken(): Promise<string | null> {
    const response = fetch(resolveRoute(REFRESH_API), { method: 'POST' })
    // The request listener above has just set `pendingRefresh`, and it reads the token.
    const [{ status: httpStatus }] = await Promise.all([response, pendingRefresh])
    if (httpStatus !== 200 || !accessToken) return null
    window.dispatchEvent(new CustomEvent('tokenUpdated', { detail: accessToken }))
    return accessToken
  }

  function fetchWithToken(route: string): Promise<Response> {
    if (!accessToken) throw new CommandError(status === 'signedOut' ? 'signedOut' : 'requestFailed')
    const headers = { Authorization: `Bearer ${accessToken}` }
    return fetch(resolveRoute(route), { headers, cache: 'no-store' })
  }

  return {
    getStatus: () => status,
    isRefreshing: () => pendingRefresh !== null,
    subscribe: changes.subscribe,
    async fetchRoute(route) {
      await (status === 'pending' && !accessToken ? refreshToken() : pendingRefresh)
      const usedToken = accessToken
      const response = await fetchWithToken(route)
      if (response.status !== 401) return response
      if (accessToken === usedToken) await refreshToken()
      return fetchWithToken(route)
    },
  }
}
