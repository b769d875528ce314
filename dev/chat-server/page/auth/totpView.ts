import { sendXhr, setAccessToken } from '../api'
import { createButton, createElement } from '../dom'
import { getPostLoginPath, getQueryParameter, replaceRoute } from '../navigation'
import { isLegacyPage } from '../pageOptions'
import { showToast } from '../toast'

import { createAuthForm, createAuthLayout, createField, createTotpField } from './authForm'

export function createTotpView(usesBackupCode = false): HTMLElement {
  const field = usesBackupCode
    ? createField('Backup code', { autocomplete: 'one-time-code' })
    : createTotpField()
  const form = createAuthForm({
    fields: [field],
    submitLabel: 'Verify',
    submitTestId: 'login-button',
    onSubmit: () => verifyCode({ [usesBackupCode ? 'backupCode' : 'token']: field.getValue() }),
  })
  const toggle = createButton(
    { class: 'link' },
    () => view.replaceWith(createTotpView(!usesBackupCode)),
    usesBackupCode ? 'Use 2FA code instead' : 'Use backup code instead',
  )
  const view = createAuthLayout(
    'Verify your identity',
    form.element,
    createElement('nav', {}, toggle),
  )
  return view
}

async function verifyCode(codeFields: Record<string, string>): Promise<void> {
  const { body, errorMessage } = await sendXhr<{ token: string }>(
    'POST',
    'api/auth/2fa/verify-temp',
    { tempToken: getQueryParameter('tempToken') ?? '', ...codeFields },
  )
  if (!body) return showToast(errorMessage)
  if (isLegacyPage) return location.assign(document.baseURI)
  setAccessToken(body.token)
  replaceRoute(getPostLoginPath())
}
