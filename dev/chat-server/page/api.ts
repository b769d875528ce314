import { buildLoginPath } from './navigation'

/** `status` is 0 after a network error; `body` is null unless the status is 2xx with JSON. */
export type ApiResult<Body> = { status: number; body: Body | null; errorMessage: string }

let accessToken: string | null = null
let pendingRefresh: Promise<boolean> | null = null

export function hasAccessToken(): boolean {
  return accessToken !== null
}

export function setAccessToken(token: string | null): void {
  accessToken = token
}

export function openXhr(method: string, path: string): XMLHttpRequest {
  const xhr = new XMLHttpRequest()
  xhr.open(method, toAbsolutePath(path))
  if (accessToken) xhr.setRequestHeader('Authorization', `Bearer ${accessToken}`)
  return xhr
}

/** One XHR, without session recovery. */
export function sendXhr<Body>(
  method: string,
  path: string,
  body?: object,
): Promise<ApiResult<Body>> {
  return new Promise((resolve) => {
    const xhr = openXhr(method, path)
    xhr.addEventListener('loadend', () => resolve(parseResult(xhr.status, xhr.responseText)))
    if (body instanceof FormData || !body) return xhr.send(body)
    xhr.setRequestHeader('Content-Type', 'application/json')
    xhr.send(JSON.stringify(body))
  })
}

/** LibreChat uses XHR for everything but the requests that control a generation. */
export function requestWithXhr<Body>(
  method: string,
  path: string,
  body?: object,
): Promise<ApiResult<Body>> {
  return retryAfterUnauthorized(() => sendXhr<Body>(method, path, body))
}

export function postWithFetch<Body>(path: string, body: object): Promise<ApiResult<Body>> {
  return retryAfterUnauthorized(async () => {
    try {
      const response = await fetch(toAbsolutePath(path), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
        body: JSON.stringify(body),
      })
      return parseResult<Body>(response.status, await response.text())
    } catch {
      return parseResult<Body>(0, '')
    }
  })
}

/** Concurrent callers share one request, because each refresh invalidates the previous cookie. */
export function refreshAccessToken(): Promise<boolean> {
  pendingRefresh ??= sendXhr<{ token: string }>('POST', 'api/auth/refresh').then(({ body }) => {
    pendingRefresh = null
    if (body) setAccessToken(body.token)
    return body !== null
  })
  return pendingRefresh
}

/** Handles a 401. When the refresh fails too, it starts a full load of the login page. */
export async function recoverSession(): Promise<boolean> {
  const isRecovered = await refreshAccessToken()
  if (isRecovered) window.dispatchEvent(new CustomEvent('tokenUpdated', { detail: accessToken }))
  else location.assign(buildLoginPath())
  return isRecovered
}

async function retryAfterUnauthorized<Body>(
  sendRequest: () => Promise<ApiResult<Body>>,
): Promise<ApiResult<Body>> {
  const result = await sendRequest()
  return result.status === 401 && (await recoverSession()) ? sendRequest() : result
}

function parseResult<Body>(status: number, text: string): ApiResult<Body> {
  const json: unknown = /^[[{]/.test(text) ? JSON.parse(text) : null
  if (status >= 200 && status < 300) return { status, body: json as Body | null, errorMessage: '' }
  const message = (json as { message?: string } | null)?.message
  return { status, body: null, errorMessage: message ?? 'The server could not be reached.' }
}

function toAbsolutePath(path: string): string {
  return new URL(document.baseURI).pathname + path
}
