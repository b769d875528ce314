import { randomUUID } from 'node:crypto'
import { URLSearchParams } from 'node:url'

import { readCookie, sendJson, sendRedirect } from '../httpUtils'
import { getPublicUrl, requireLogin, type Exchange, type Routes } from '../router'
import { setSessionCookies } from '../sessionCookies'

const CSRF_COOKIE_NAME = 'oauth_csrf'

/** Single sign-on and MCP authorization, both through the loopback identity provider. */
export function createOauthRoutes(): Routes {
  const completedFlowIds = new Set<string>()

  return {
    'GET oauth/openid': (exchange) => {
      const location = buildAuthorizationUrl(exchange, 'oauth/openid/callback', randomUUID())
      sendRedirect(exchange.response, location)
    },

    'GET oauth/openid/callback': ({ response, query, context }) => {
      const login = context.identityProvider.redeemCode(query.get('code') ?? '')
      if (!login) {
        return sendRedirect(response, `${context.basePath}/login?redirect=false&error=auth_failed`)
      }
      setSessionCookies(response, context.sessions.createSession(login).refreshToken)
      sendRedirect(response, `${context.basePath}/`)
    },

    'POST api/mcp/:serverName/reinitialize': requireLogin((exchange) => {
      const { response, parameter: serverName } = exchange
      const flowId = randomUUID()
      const callbackPath = `api/mcp/${serverName}/oauth/callback`
      const oauthUrl = buildAuthorizationUrl(exchange, callbackPath, flowId)
      response.setHeader(
        'Set-Cookie',
        `${CSRF_COOKIE_NAME}=${flowId}; Path=/; HttpOnly; SameSite=Lax`,
      )
      sendJson(response, 200, { oauthRequired: true, oauthUrl, flowId })
    }),

    'GET api/mcp/:serverName/oauth/callback': (exchange) => {
      const { request, response, query, parameter: serverName, context } = exchange
      const flowId = query.get('state') ?? ''
      // This is what fails when the pop-up runs in another cookie store.
      if (readCookie(request, CSRF_COOKIE_NAME) !== flowId) {
        return sendRedirect(
          response,
          `${context.basePath}/oauth/error?error=csrf_validation_failed`,
        )
      }
      if (!context.identityProvider.redeemCode(query.get('code') ?? '')) {
        return sendRedirect(response, `${context.basePath}/oauth/error?error=callback_failed`)
      }
      completedFlowIds.add(flowId)
      context.activity.mcpAuthorizationCount += 1
      sendRedirect(response, `${context.basePath}/oauth/success?serverName=${serverName}`)
    },

    'GET api/mcp/oauth/status/:flowId': requireLogin(({ response, parameter: flowId }) => {
      const completed = completedFlowIds.has(flowId)
      sendJson(response, 200, { status: completed ? 'COMPLETED' : 'PENDING', completed })
    }),
  }
}

function buildAuthorizationUrl(exchange: Exchange, callbackPath: string, state: string): string {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'home-chat',
    redirect_uri: `${getPublicUrl(exchange)}/${callbackPath}`,
    state,
  })
  return `${exchange.context.identityProvider.url}/authorize?${query.toString()}`
}
