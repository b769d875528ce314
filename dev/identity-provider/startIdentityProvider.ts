import { randomUUID } from 'node:crypto'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'
import { URL, URLSearchParams } from 'node:url'

import { closeServer, listenOnLoopback, sendRedirect, sendText } from '../chat-server/httpUtils'
import type { TestLogin } from '../testLogins'

import { renderEmailPage, renderHelpPage, renderPasswordPage } from './pages'

export type IdentityProvider = {
  url: string
  /** Replaces the token endpoint. An authorization code is valid once. */
  redeemCode(code: string): TestLogin | undefined
  close(): Promise<void>
}

type AuthorizationRequest = { redirectUri: string; state: string; email: string }

/**
 * An OAuth provider with a two-step sign-in. As with real providers, only the first URL has a
 * `redirect_uri`; the steps after it refer to the request by id.
 */
export async function startIdentityProvider(
  port: number,
  getLogins: () => readonly TestLogin[],
): Promise<IdentityProvider> {
  const authorizationRequests = new Map<string, AuthorizationRequest>()
  const loginsByCode = new Map<string, TestLogin>()

  function startAuthorization(response: ServerResponse, query: URLSearchParams): void {
    const requestId = randomUUID()
    authorizationRequests.set(requestId, {
      redirectUri: query.get('redirect_uri') ?? '',
      state: query.get('state') ?? '',
      email: '',
    })
    sendRedirect(response, `/email?request=${requestId}`)
  }

  function checkPassword(
    response: ServerResponse,
    { redirectUri, state, email }: AuthorizationRequest,
    password: string | null,
  ): void {
    const login = getLogins().find((candidate) => candidate.email === email)
    if (!login || login.password !== password) {
      return sendText(response, 200, renderPasswordPage({ wasRejected: true }), 'html')
    }
    const code = randomUUID()
    loginsByCode.set(code, login)
    sendRedirect(response, `${redirectUri}?${new URLSearchParams({ code, state }).toString()}`)
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, search, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1')
    if (pathname === '/help') return sendText(response, 200, renderHelpPage(), 'html')
    if (pathname === '/authorize') return startAuthorization(response, searchParams)

    const authorization = authorizationRequests.get(searchParams.get('request') ?? '')
    if (!authorization) return sendText(response, 404, 'Not Found')
    const form = new URLSearchParams(await text(request))

    switch (`${request.method} ${pathname}`) {
      case 'GET /email':
        return sendText(response, 200, renderEmailPage(), 'html')
      case 'POST /email':
        authorization.email = form.get('email') ?? ''
        return sendRedirect(response, `/password${search}`)
      case 'GET /password':
        return sendText(response, 200, renderPasswordPage({ wasRejected: false }), 'html')
      case 'POST /password':
        return checkPassword(response, authorization, form.get('password'))
      default:
        return sendText(response, 404, 'Not Found')
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy())
  })

  return {
    url: await listenOnLoopback(server, port),
    redeemCode(code) {
      const login = loginsByCode.get(code)
      loginsByCode.delete(code)
      return login
    },
    close: () => closeServer(server),
  }
}
