import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http'
import { URL } from 'node:url'

import { sendJson, sendText } from './httpUtils'
import { findRoute, type Routes } from './router'
import { authRoutes } from './routes/authRoutes'
import { conversationRoutes, legacyChatRoutes, resumableChatRoutes } from './routes/chatRoutes'
import { infoRoutes } from './routes/infoRoutes'
import { createOauthRoutes } from './routes/oauthRoutes'
import { createAssetRoutes, sendDocument } from './routes/pageRoutes'
import type { ServerContext } from './serverContext'

export function createRequestListener(context: ServerContext): RequestListener {
  const routes: Routes = {
    ...createAssetRoutes(),
    ...infoRoutes,
    ...authRoutes,
    ...createOauthRoutes(),
    ...conversationRoutes,
    ...(context.streamProtocol === 'legacy' ? legacyChatRoutes : resumableChatRoutes),
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', url = '/', headers } = request
    context.activity.requests.push({ method, path: url, userAgent: headers['user-agent'] ?? '' })
    response.setHeader('Cache-Control', 'no-store')

    const { availability } = context.settings
    if (availability === 'offline') return void request.socket.resetAndDestroy()
    if (availability === 'badGateway') return sendText(response, 502, 'Bad Gateway')

    const { pathname, searchParams: query } = new URL(url, 'http://127.0.0.1')
    const pathPrefix = `${context.basePath}/`
    if (!`${pathname}/`.startsWith(pathPrefix)) return sendText(response, 404, 'Not Found')

    const path = pathname.slice(pathPrefix.length)
    const route = findRoute(routes, method, path)
    const exchange = { request, response, query, parameter: route?.parameter ?? '', context }
    if (route) return route.handler(exchange)
    if (path.startsWith('api/')) return sendJson(response, 404, { message: 'Endpoint not found' })
    sendDocument(exchange)
  }

  return (request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      if (response.headersSent) response.destroy()
      else sendJson(response, 500, { message: String(error) })
    })
  }
}
