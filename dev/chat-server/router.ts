import type { IncomingMessage, ServerResponse } from 'node:http'
import type { URLSearchParams } from 'node:url'

import type { TestLogin } from '../testLogins'

import { sendText } from './httpUtils'
import type { ServerContext } from './serverContext'

export type Exchange = {
  request: IncomingMessage
  response: ServerResponse
  query: URLSearchParams
  /** The path segment that matched the route's `:parameter`. */
  parameter: string
  context: ServerContext
}

export type RouteHandler = (exchange: Exchange) => void | Promise<void>

/** Keys have the form `GET api/messages/:conversationId`. The first match wins. */
export type Routes = Record<string, RouteHandler>

type RouteMatch = { handler: RouteHandler; parameter: string }

export function findRoute(routes: Routes, method: string, path: string): RouteMatch | null {
  for (const [route, handler] of Object.entries(routes)) {
    const pattern = new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`)
    const match = pattern.exec(`${method} ${path}`)
    if (match) return { handler, parameter: match[1] ?? '' }
  }
  return null
}

/** Answers 401 unless the request has a valid bearer token. Cookies alone do not pass. */
export function requireLogin(
  handler: (exchange: Exchange, login: TestLogin) => void | Promise<void>,
): RouteHandler {
  return (exchange) => {
    const accessToken = exchange.request.headers.authorization?.replace('Bearer ', '') ?? ''
    const login = exchange.context.sessions.findLogin(accessToken)
    return login ? handler(exchange, login) : sendText(exchange.response, 401, 'Unauthorized')
  }
}

/** The server's URL as the browser sees it, which differs behind a proxy. */
export function getPublicUrl({ request, context }: Exchange): string {
  const host = request.headers['x-forwarded-host'] ?? request.headers.host
  return `http://${String(host)}${context.basePath}`
}
