import { z } from 'zod/v3'

import type { TestLogin } from '../../testLogins'
import { readCookie, readJson, sendJson, sendText } from '../httpUtils'
import { requireLogin, type Exchange, type Routes } from '../router'
import { clearSessionCookies, REFRESH_COOKIE_NAME, setSessionCookies } from '../sessionCookies'
import type { AuthFailure } from '../types'
import { verifyTotpCode } from '../verifyTotpCode'

const loginSchema = z.object({ email: z.string(), password: z.string() })

const totpSchema = z.object({
  tempToken: z.string(),
  token: z.string().optional(),
  backupCode: z.string().optional(),
})

const FAILURE_RESPONSES = {
  rateLimited: { status: 429, message: 'Too many attempts. Try again in a few minutes.' },
  banned: { status: 403, message: 'Your account has been temporarily banned.' },
  serverError: { status: 500, message: 'Something went wrong.' },
} satisfies Record<AuthFailure, { status: number; message: string }>

export const authRoutes: Routes = {
  'POST api/auth/login': async (exchange) => {
    const body = await readJson(exchange.request, loginSchema)
    answerLogin(exchange, body)
    exchange.context.activity.loginAttempts.push({ ...body, status: exchange.response.statusCode })
  },

  'POST api/auth/2fa/verify-temp': async (exchange) => {
    const body = await readJson(exchange.request, totpSchema)
    answerTotp(exchange, body)
    exchange.context.activity.totpAttempts.push({
      code: body.token ?? body.backupCode ?? '',
      isBackupCode: body.backupCode !== undefined,
      status: exchange.response.statusCode,
    })
  },

  'POST api/auth/refresh': ({ request, response, context }) => {
    const refreshToken = readCookie(request, REFRESH_COOKIE_NAME)
    // LibreChat answers a missing cookie with 200 and plain text.
    if (!refreshToken) return sendText(response, 200, 'Refresh token not provided')
    const session = context.sessions.rotateSession(refreshToken)
    if (!session) return sendText(response, 401, 'Refresh token expired or not found')
    setSessionCookies(response, session.refreshToken)
    sendJson(response, 200, { token: session.accessToken, user: toUser(session.login) })
  },

  'POST api/auth/logout': requireLogin(({ request, response, context }) => {
    context.sessions.deleteSession(readCookie(request, REFRESH_COOKIE_NAME) ?? '')
    clearSessionCookies(response)
    sendJson(response, 200, { message: 'Logout successful' })
  }),

  'GET api/user': requireLogin(({ response }, login) => sendJson(response, 200, toUser(login))),

  'POST api/auth/register': refuseAccountChange,
  'POST api/auth/requestPasswordReset': refuseAccountChange,
  'POST api/auth/resetPassword': refuseAccountChange,
  'POST api/auth/2fa/setup/confirm': refuseAccountChange,
}

function answerLogin(exchange: Exchange, { email, password }: z.infer<typeof loginSchema>): void {
  const { response, context } = exchange
  const { settings, sessions } = context
  if (settings.loginFailure) return sendFailure(exchange, settings.loginFailure)

  const login = settings.logins.find((candidate) => candidate.email === email)
  if (!login || login.password !== password) {
    return sendJson(response, 404, { message: 'The email or password is incorrect.' })
  }
  if (login.totpSecret) {
    const tempToken = sessions.createTempToken(login)
    return sendJson(response, 200, { twoFAPending: true, tempToken })
  }
  if (settings.requiresTotpEnrollment) {
    const tempToken = sessions.createTempToken(login)
    return sendJson(response, 200, { twoFASetupRequired: true, tempToken })
  }
  sendNewSession(exchange, login)
}

function answerTotp(
  exchange: Exchange,
  { tempToken, token = '' }: z.infer<typeof totpSchema>,
): void {
  const { settings, sessions } = exchange.context
  if (settings.totpFailure) return sendFailure(exchange, settings.totpFailure)

  const login = sessions.findPendingLogin(tempToken)
  if (!login?.totpSecret || !verifyTotpCode(login.totpSecret, token, Date.now())) {
    return sendJson(exchange.response, 401, { message: 'Invalid 2FA code or backup code' })
  }
  sendNewSession(exchange, login)
}

function sendNewSession({ response, context }: Exchange, login: TestLogin): void {
  // Without its cookie, LibreChat works until the access token expires. Here that is immediate.
  if (!context.settings.keepsSessionCookie) {
    return sendJson(response, 200, { token: 'expired-access-token', user: toUser(login) })
  }
  const session = context.sessions.createSession(login)
  setSessionCookies(response, session.refreshToken)
  sendJson(response, 200, { token: session.accessToken, user: toUser(login) })
}

function sendFailure({ response, context }: Exchange, failure: AuthFailure): void {
  const { status, message } = FAILURE_RESPONSES[failure]
  if (failure === 'rateLimited') {
    response.setHeader('Retry-After', context.settings.retryAfterSeconds)
  }
  sendJson(response, status, { message })
}

function refuseAccountChange({ response }: Exchange): void {
  sendJson(response, 403, { message: 'The accounts on this test server cannot be changed.' })
}

function toUser({ name, email, totpSecret }: TestLogin): object {
  return { id: email, name, email, username: email.split('@')[0], twoFactorEnabled: !!totpSecret }
}
