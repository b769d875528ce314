import type { TestLogin } from '../testLogins'

/** Server behavior that a test can set at start or change later with `updateSettings`. */
export type ChatServerSettings = {
  /** Accepted accounts. Default: `testLogins`. */
  logins: readonly TestLogin[]
  /** `offline` resets every connection; `badGateway` answers 502. Both end open streams. */
  availability: 'online' | 'offline' | 'badGateway'
  /** Forces the response of `api/auth/login`: 429, 403 or 500. */
  loginFailure: AuthFailure | null
  /** Forces the response of `api/auth/2fa/verify-temp`. */
  totpFailure: AuthFailure | null
  /** The `Retry-After` header of a 429. */
  retryAfterSeconds: number
  /**
   * False: a login succeeds but sets no cookie, like a `Secure` cookie over plain http. The chat
   * appears, and its first request causes a full load of `login`.
   */
  keepsSessionCookie: boolean
  /** `pending` disables the login button. An open login page notices the change to `solved`. */
  turnstile: 'off' | 'pending' | 'solved'
  /** True: a login without a TOTP secret continues at `login/2fa/setup`. */
  requiresTotpEnrollment: boolean
  /** True: `login` navigates to the identity provider, unless `redirect=false`. */
  openidAutoRedirect: boolean
  /** False: the page shows the terms dialog and a question gets 403 `terms_not_accepted`. */
  termsAccepted: boolean
  /** The result of `api/prompts/all`; `forbidden` answers 403. */
  savedPrompts: readonly SavedPrompt[] | 'forbidden'
  /** The token interval of answers that do not set their own. Default: 30. */
  tokenIntervalMs: number
  /** Default: 25 000. */
  keepaliveIntervalMs: number
  /** The page's delay before each attempt to resume a dropped stream, read at document load. */
  resumeDelaysMs: readonly number[]
}

export type AuthFailure = 'rateLimited' | 'banned' | 'serverError'

export type SavedPrompt = { name: string; text: string }

export type ChatServerOptions = Partial<ChatServerSettings> & {
  /** Default: 0, a free port. */
  port?: number
  /** Default: 0, a free port. */
  identityProviderPort?: number
  /** A path prefix such as `/chat`. Default: none. */
  basePath?: string
  /** `legacy` is LibreChat before v0.8.2: the response to `POST api/ask/*` is the stream. */
  streamProtocol?: 'resumable' | 'legacy'
  /** Called as each text token is written. `timestampMs` is epoch time with a fraction. */
  onTokenWritten?: (token: { text: string; timestampMs: number }) => void
}

export type TimedAnswer = { text: string; reasoning?: string; tokenIntervalMs?: number }

/** An answer that a test drives. Calls made before the question arrives are applied on arrival. */
export type ManualAnswer = {
  /** Resolves with the question's text once the page has opened the answer's stream. */
  waitForQuestion(): Promise<string>
  /** Sends `text` as one delta. */
  sendText(text: string): void
  sendReasoning(text: string): void
  /** Sends `on_pending_action`; resolves when the user has approved the tool in the page. */
  requestToolApproval(toolName: string): Promise<void>
  /** Resets the stream's connection. Later text arrives in the `sync` frame of the resume. */
  dropConnection(): void
  /** Sends `final`. After `dropConnection` and before the resume, the stream answers 404. */
  finish(): void
  /** Sends a `final` whose content ends with an error part. */
  failWithModelError(message: string): void
}

export type ReceivedQuestion = {
  text: string
  conversationId: string
  email: string
  attachmentNames: string[]
  /** Submitted during an answer. The page sends it again afterwards, as an ordinary question. */
  wasSteered: boolean
}

export type LoginAttempt = { email: string; password: string; status: number }

export type TotpAttempt = { code: string; isBackupCode: boolean; status: number }

/** `path` includes the base path and the query string. */
export type LoggedRequest = { method: string; path: string; userAgent: string }

/** What the server has received since it started. */
export type ChatServerActivity = {
  questions: ReceivedQuestion[]
  loginAttempts: LoginAttempt[]
  totpAttempts: TotpAttempt[]
  requests: LoggedRequest[]
  abortCount: number
  documentLoadCount: number
  mcpAuthorizationCount: number
}

export type ChatServer = {
  /** `http://127.0.0.1:<port><basePath>`, without a trailing slash. */
  url: string
  identityProviderUrl: string
  /** Live: it is updated as requests arrive. */
  activity: Readonly<ChatServerActivity>
  updateSettings(settings: Partial<ChatServerSettings>): void

  /** The three `queue` methods share one FIFO queue. When it is empty, answers are canned. */
  queueAnswer(answer: TimedAnswer): void
  queueManualAnswer(): ManualAnswer
  /**
   * Replays raw server-sent events, one string for each connection. Every connection but the last
   * is reset after its text, so that the page resumes.
   */
  queueRawStream(...connections: string[]): void

  /** A signed-in session without the login form, in the shape of Playwright's `addCookies`. */
  createSessionCookie(login?: TestLogin): { name: string; value: string; url: string }
  /** Invalidates access tokens only: the page's next request gets 401, refreshes and retries. */
  expireAccessTokens(): void
  /** Invalidates refresh cookies too: the page's next request causes a full load of `login`. */
  expireSessions(): void
  close(): Promise<void>
}
