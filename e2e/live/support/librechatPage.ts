// Actions on a real LibreChat page, in English and in its phone layout.
import type { Page } from 'playwright-core'

import { generateTotpCode } from '@/features/login/totp'

import { readLiveSettings } from './liveSettings'

export async function typeLogin(page: Page): Promise<void> {
  const { email, password, totpSecret } = readLiveSettings()
  await page.locator('#email').fill(email)
  await page.locator('#password').fill(password)
  const [response] = await Promise.all([
    page.waitForResponse('**/api/auth/login'),
    page.getByTestId('login-button').click(),
  ])
  if (!response.ok()) {
    throw new Error(
      `api/auth/login answered ${response.status()}. 404 is a wrong email or password; 429 is the limit of 7 logins in 5 minutes.`,
    )
  }
  if (totpSecret === null) return

  const codeField = page.locator('input[data-input-otp]')
  await codeField.waitFor()
  await codeField.fill(generateTotpCode(totpSecret, Date.now()))
  await page.getByTestId('login-button').click()
}

export async function logOut(page: Page): Promise<void> {
  await page.getByTestId('header-open-sidebar-button').click()
  await page.getByTestId('nav-user').click()
  await page.getByRole('menuitem', { name: 'Log out' }).click()
}

/** Resolves when the answer has ended. */
export async function typeQuestion(page: Page, question: string): Promise<void> {
  await page.getByTestId('text-input').fill(question)
  await page.getByTestId('send-button').click()
  await page.locator('.agent-turn').waitFor()
  await page.getByTestId('send-button').waitFor()
}

export async function exportConversation(page: Page): Promise<void> {
  await page.getByTestId('header-overflow-menu').click()
  await page.getByRole('menuitem', { name: 'Export' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Export', exact: true }).click()
}

/** Runs inside the page, because LibreChat bans an account for a request from a non-browser. */
function requestApi<Result>(page: Page, path: string, body?: object): Promise<Result> {
  const init = body ? { method: 'POST', body: JSON.stringify(body) } : {}
  return page.evaluate(`(async () => {
    const { token } = await (await fetch('api/auth/refresh', { method: 'POST' })).json()
    const headers = { Authorization: 'Bearer ' + token, 'Content-Type': 'application/json' }
    return (await fetch(${JSON.stringify(path)}, { ...${JSON.stringify(init)}, headers })).json()
  })()`)
}

export async function listPromptNames(page: Page): Promise<string[]> {
  const prompts = await requestApi<{ name: string }[]>(page, 'api/prompts/all')
  return prompts.map(({ name }) => name)
}

export async function createPrompt(page: Page, name: string, text: string): Promise<void> {
  await requestApi(page, 'api/prompts', { group: { name }, prompt: { type: 'text', prompt: text } })
}
