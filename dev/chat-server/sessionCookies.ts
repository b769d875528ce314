import type { ServerResponse } from 'node:http'

export const REFRESH_COOKIE_NAME = 'refreshToken'

const SESSION_LIFETIME_SECONDS = 7 * 24 * 60 * 60

export function setSessionCookies(response: ServerResponse, refreshToken: string): void {
  writeCookies(response, refreshToken, SESSION_LIFETIME_SECONDS)
}

export function clearSessionCookies(response: ServerResponse): void {
  writeCookies(response, '', 0)
}

function writeCookies(response: ServerResponse, refreshToken: string, maxAgeSeconds: number): void {
  const attributes = `Path=/; SameSite=Strict; Max-Age=${maxAgeSeconds}`
  response.setHeader('Set-Cookie', [
    `${REFRESH_COOKIE_NAME}=${refreshToken}; HttpOnly; ${attributes}`,
    `session_hint=1; ${attributes}`,
  ])
}
