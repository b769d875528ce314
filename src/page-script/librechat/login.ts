import { parseJson } from '@/lib/json'

import { postEvent } from '../bridge'
import { CommandError } from '../commandError'
import { createDeferred } from '../deferred'
import { setFieldValue, waitForDom, withTimeout } from '../dom'
import type { PageEvent } from '../protocol'
import { readResponse, subscribeRequests, type ObservedRequest } from '../requestObserver'

import { findLoginForm, findTotpForm, type FillableForm } from './elements'
import { toObject } from './json'
import { getRoute, LOGIN_API, LOGOUT_API, TOTP_API } from './routes'

const TURNSTILE_TIMEOUT_MS = 30_000
const VALIDATION_TIMEOUT_MS = 2000

type RejectionReason = Extract<PageEvent, { type: 'loginRejected' }>['reason']

interface LoginStep {
  findForm(): FillableForm | null
  route: string
  wrongValueReason: RejectionReason
}

const PASSWORD_STEP: LoginStep = {
  findForm: findLoginForm,
  route: LOGIN_API,
  wrongValueReason: 'credentials',
}
const TOTP_STEP: LoginStep = {
  findForm: findTotpForm,
  route: TOTP_API,
  wrongValueReason: 'code',
}

export function submitLogin(username: string, password: string): Promise<void> {
  return submitForm(PASSWORD_STEP, [username, password])
}

export function submitTotpCode(code: string): Promise<void> {
  return submitForm(TOTP_STEP, [code])
}

async function submitForm(step: LoginStep, values: string[]): Promise<void> {
  // Turnstile disables the button. Nothing is filled in until the form can be submitted.
  await waitForDom(() => !step.findForm()?.button.disabled, TURNSTILE_TIMEOUT_MS)
  const form = step.findForm()
  if (!form || form.button.disabled) throw new CommandError('controlUnavailable')

  form.fields.forEach((field, index) => setFieldValue(field, values[index] ?? ''))
  void reportValidationFailure(step)
  form.button.click()
}

/** The page sends no request for a malformed address or a short password. */
async function reportValidationFailure(step: LoginStep): Promise<void> {
  const requestSent = createDeferred<true>()
  const unsubscribe = subscribeRequests((request) => {
    if (getRoute(request.url) === step.route) requestSent.resolve(true)
  })
  if (await withTimeout(requestSent.promise, VALIDATION_TIMEOUT_MS).finally(unsubscribe)) return
  postEvent({ type: 'loginRejected', reason: step.wrongValueReason, retryAfterSeconds: null })
}

/** Reads outcomes from the network, because the page's own messages are translated. */
export function reportLoginOutcomes(): void {
  async function reportOutcome(request: ObservedRequest, step: LoginStep): Promise<void> {
    const { status, outcome, retryAfter, text } = await readResponse(request)
    if (outcome === 'aborted') return
    if (status === 200 && outcome === 'completed') {
      // Without a token, the page continues to the TOTP or enrollment form.
      if (toObject(parseJson(text)).token) postEvent({ type: 'loginAccepted' })
      return
    }
    postEvent({
      type: 'loginRejected',
      reason: outcome === 'failed' ? 'unreachable' : getRejectionReason(status, step),
      retryAfterSeconds: /^\d+$/.test(retryAfter ?? '') ? Number(retryAfter) : null,
    })
  }

  subscribeRequests((request) => {
    const route = getRoute(request.url)
    // The page leaves the chat whether or not this request succeeds.
    if (route === LOGOUT_API) postEvent({ type: 'loggedOut' })
    const step = [PASSWORD_STEP, TOTP_STEP].find((candidate) => candidate.route === route)
    if (step) void reportOutcome(request, step)
  })
}

function getRejectionReason(status: number, step: LoginStep): RejectionReason {
  if (status === 429) return 'rateLimited'
  if (status === 403) return 'banned'
  return status >= 500 ? 'unreachable' : step.wrongValueReason
}
