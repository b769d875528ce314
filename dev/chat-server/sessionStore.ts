import { randomUUID } from 'node:crypto'

import type { TestLogin } from '../testLogins'

export type Session = { login: TestLogin; accessToken: string; refreshToken: string }

export class SessionStore {
  private readonly accessTokens = new Map<string, TestLogin>()
  private readonly refreshTokens = new Map<string, TestLogin>()
  private readonly tempTokens = new Map<string, TestLogin>()

  createSession(login: TestLogin): Session {
    const session = { login, accessToken: randomUUID(), refreshToken: randomUUID() }
    this.accessTokens.set(session.accessToken, login)
    this.refreshTokens.set(session.refreshToken, login)
    return session
  }

  /** `refreshToken` is invalid from here on, so the second of two racing refreshes fails. */
  rotateSession(refreshToken: string): Session | null {
    const login = this.refreshTokens.get(refreshToken)
    this.refreshTokens.delete(refreshToken)
    return login ? this.createSession(login) : null
  }

  deleteSession(refreshToken: string): void {
    this.refreshTokens.delete(refreshToken)
  }

  findLogin(accessToken: string): TestLogin | undefined {
    return this.accessTokens.get(accessToken)
  }

  /** A temp token links the TOTP step to the password step before it. */
  createTempToken(login: TestLogin): string {
    const tempToken = randomUUID()
    this.tempTokens.set(tempToken, login)
    return tempToken
  }

  findPendingLogin(tempToken: string): TestLogin | undefined {
    return this.tempTokens.get(tempToken)
  }

  expireAccessTokens(): void {
    this.accessTokens.clear()
  }

  expireSessions(): void {
    this.accessTokens.clear()
    this.refreshTokens.clear()
  }
}
