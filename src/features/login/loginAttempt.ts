import { PageCommandError, type PageConnection } from '@/features/pages/pageConnection'
import type { PageCommand, PageEvent } from '@/page-script/protocol'
import type { Scheduler } from '@/services/system'

import type { Credential } from './savedLogins'
import { generateTotpCode } from './totp'

// Covers the page script's wait for a Turnstile check and the server's answer.
const RESPONSE_TIMEOUT_MS = 60_000

/** A login form that returns within this time means that the session cookie was not kept. */
const SESSION_CHECK_DURATION_MS = 10_000

export type LoginStep = 'password' | 'code'

export type AttemptResult =
  | { status: 'succeeded' | 'codeRequired' | 'banned' | 'unreachable' | 'cancelled' }
  | { status: 'rejected' | 'sessionNotKept'; nextStep: LoginStep }
  | { status: 'rateLimited'; retryAfterSeconds: number | null }

interface AttemptOptions {
  connection: PageConnection
  scheduler: Scheduler
  credential: Credential
  firstStep: LoginStep
  signal: AbortSignal
}

function getRejectionResult(event: Extract<PageEvent, { type: 'loginRejected' }>): AttemptResult {
  switch (event.reason) {
    case 'credentials':
      return { status: 'rejected', nextStep: 'password' }
    case 'code':
      return { status: 'rejected', nextStep: 'code' }
    case 'rateLimited':
      return { status: 'rateLimited', retryAfterSeconds: event.retryAfterSeconds }
    default:
      return { status: event.reason }
  }
}

/** Submits the password and then the code, each at most once, and reports how the server reacts. */
export function attemptLogin({
  connection,
  scheduler,
  credential,
  firstStep,
  signal,
}: AttemptOptions): Promise<AttemptResult> {
  return new Promise((resolve) => {
    let stage: LoginStep | 'accepted' | 'signedIn' = firstStep
    let cancelTimer = scheduler.startTimer(RESPONSE_TIMEOUT_MS, () =>
      finishAttempt({ status: 'unreachable' }),
    )
    const unsubscribe = connection.subscribe(handleEvent)
    signal.addEventListener('abort', cancelAttempt)

    function finishAttempt(result: AttemptResult): void {
      cancelTimer()
      unsubscribe()
      signal.removeEventListener('abort', cancelAttempt)
      resolve(result)
    }

    function cancelAttempt(): void {
      finishAttempt({ status: 'cancelled' })
    }

    function sendCommand(command: PageCommand): void {
      connection.sendCommand(command).catch((error: unknown) => {
        const isFormUnusable =
          error instanceof PageCommandError && error.reason === 'controlUnavailable'
        finishAttempt({ status: isFormUnusable ? 'cancelled' : 'unreachable' })
      })
    }

    function submitCode(): void {
      stage = 'code'
      if (credential.totpSecret === null) return finishAttempt({ status: 'codeRequired' })
      sendCommand({
        type: 'submitTotpCode',
        code: generateTotpCode(credential.totpSecret, scheduler.getTimeMs()),
      })
    }

    function startSessionCheck(): void {
      stage = 'accepted'
      cancelTimer()
      cancelTimer = scheduler.startTimer(SESSION_CHECK_DURATION_MS, () =>
        finishAttempt({ status: stage === 'signedIn' ? 'succeeded' : 'unreachable' }),
      )
    }

    function handleEvent(event: PageEvent): void {
      if (event.type === 'loginRejected') finishAttempt(getRejectionResult(event))
      if (event.type === 'loginAccepted') startSessionCheck()
      if (event.type === 'loggedOut') finishAttempt({ status: 'succeeded' })
      if (event.type !== 'pageStateChanged') return

      const isAccepted = stage === 'accepted' || stage === 'signedIn'
      if (event.kind === 'totp' && stage === 'password') submitCode()
      if (event.kind === 'chat' && isAccepted) stage = 'signedIn'
      if (event.kind === 'account') cancelAttempt()
      if (event.kind === 'login') {
        finishAttempt(
          isAccepted ? { status: 'sessionNotKept', nextStep: 'password' } : { status: 'cancelled' },
        )
      }
    }

    if (firstStep === 'code') submitCode()
    else
      sendCommand({
        type: 'submitLogin',
        username: credential.username,
        password: credential.password,
      })
  })
}
