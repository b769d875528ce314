import type { StartupConfig } from '../../apiTypes'
import { sendXhr, setAccessToken } from '../api'
import { createElement } from '../dom'
import { createRouteLink, getPostLoginPath, getQueryParameter, replaceRoute } from '../navigation'

import { createAuthForm, createAuthLayout, createField } from './authForm'

const TURNSTILE_POLL_INTERVAL_MS = 100

type LoginResponse = { token: string } | { tempToken: string; twoFASetupRequired?: true }

export function createLoginView(config: StartupConfig, signal: AbortSignal): HTMLElement {
  const openidUrl = `${config.serverDomain}/oauth/openid`
  if (config.openidAutoRedirect && getQueryParameter('redirect') !== 'false') {
    location.assign(openidUrl)
    return createAuthLayout('Redirecting to OpenID…')
  }

  const email = createField('Email', { id: 'email', autocomplete: 'email' })
  const password = createField('Password', {
    id: 'password',
    type: 'password',
    autocomplete: 'current-password',
  })
  const form = createAuthForm({
    ariaLabel: 'Login form',
    fields: [email, password],
    submitLabel: 'Continue',
    submitTestId: 'login-button',
    async onSubmit() {
      const credentials = { email: email.getValue(), password: password.getValue() }
      const result = await sendXhr<LoginResponse>('POST', 'api/auth/login', credentials)
      if (result.body) continueLogin(result.body)
      else form.showError(result.errorMessage)
    },
  })
  if (getQueryParameter('error')) form.showError('The sign-in failed. Please try again.')
  if (config.turnstile) addTurnstileWidget(form.submitButton, signal)

  return createAuthLayout(
    'Welcome back',
    form.element,
    createElement('div', { class: 'divider' }, 'or'),
    createElement(
      'a',
      { class: 'button', href: openidUrl, 'data-testid': 'openid' },
      'Continue with OpenID',
    ),
    createElement(
      'nav',
      {},
      createRouteLink('forgot-password', 'Forgot password?'),
      createRouteLink('register', 'Sign up'),
    ),
  )
}

function continueLogin(response: LoginResponse): void {
  if ('token' in response) {
    setAccessToken(response.token)
    replaceRoute(getPostLoginPath())
    return
  }
  const path = response.twoFASetupRequired ? 'login/2fa/setup' : 'login/2fa'
  const query = new URLSearchParams({
    tempToken: response.tempToken,
    redirect_to: `/${getPostLoginPath()}`,
  })
  replaceRoute(`${path}?${query.toString()}`)
}

function addTurnstileWidget(submitButton: HTMLButtonElement, signal: AbortSignal): void {
  const widget = createElement('div', { id: 'cf-turnstile' }, 'Checking your browser…')
  submitButton.before(widget)
  submitButton.disabled = true

  async function pollWidgetStatus(): Promise<void> {
    const { body } = await sendXhr<{ isSolved: boolean }>('GET', 'api/turnstile')
    if (body?.isSolved) {
      widget.textContent = 'Browser verified'
      submitButton.disabled = false
    } else if (!signal.aborted) {
      setTimeout(() => void pollWidgetStatus(), TURNSTILE_POLL_INTERVAL_MS)
    }
  }
  void pollWidgetStatus()
}
