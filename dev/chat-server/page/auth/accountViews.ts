/** Forms that resemble the login and TOTP forms, and that auto-login must never fill. */

import { sendXhr } from '../api'
import { createElement } from '../dom'
import { createRouteLink } from '../navigation'

import {
  createAuthForm,
  createAuthLayout,
  createField,
  createTotpField,
  type Field,
} from './authForm'

type AccountViewOptions = { title: string; ariaLabel?: string; apiPath: string; fields: Field[] }

export function createRegistrationView(): HTMLElement {
  return createAccountView({
    title: 'Create your account',
    ariaLabel: 'Registration form',
    apiPath: 'api/auth/register',
    fields: [
      createField('Full name', { id: 'name' }),
      createField('Email', { id: 'email', type: 'email' }),
      createField('Password', { id: 'password', type: 'password' }),
      createField('Confirm password', { id: 'confirm_password', type: 'password' }),
    ],
  })
}

export function createForgotPasswordView(): HTMLElement {
  return createAccountView({
    title: 'Reset your password',
    ariaLabel: 'Password reset form',
    apiPath: 'api/auth/requestPasswordReset',
    fields: [createField('Email', { id: 'email', type: 'email' })],
  })
}

export function createResetPasswordView(): HTMLElement {
  return createAccountView({
    title: 'Choose a new password',
    ariaLabel: 'Password reset form',
    apiPath: 'api/auth/resetPassword',
    fields: [
      createField('Password', {
        id: 'password',
        type: 'password',
        autocomplete: 'current-password',
      }),
      createField('Confirm password', { id: 'confirm_password', type: 'password' }),
    ],
  })
}

export function createEnrollmentView(): HTMLElement {
  return createAccountView({
    title: 'Set up two-factor sign-in',
    apiPath: 'api/auth/2fa/setup/confirm',
    fields: [createTotpField()],
  })
}

function createAccountView({ title, ariaLabel, apiPath, fields }: AccountViewOptions): HTMLElement {
  const form = createAuthForm({
    ariaLabel,
    fields,
    submitLabel: 'Continue',
    async onSubmit() {
      form.showError((await sendXhr('POST', apiPath)).errorMessage)
    },
  })
  const links = createElement('nav', {}, createRouteLink('login', 'Back to login'))
  return createAuthLayout(title, form.element, links)
}
