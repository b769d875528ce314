// Actions on the chat page. The selectors hold for LibreChat and for the stand-in server.
import type { Page } from 'playwright-core'

import { passwordLogin } from '../../dev/testLogins'

export async function waitForLoginForm(page: Page): Promise<void> {
  await page.getByRole('form', { name: 'Login form' }).waitFor()
}

export async function waitForComposer(page: Page): Promise<void> {
  await page.getByTestId('text-input').waitFor()
}

/** Types a login that has no second factor, and waits for the chat. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string } = passwordLogin,
): Promise<void> {
  await page.locator('input[name=email]').fill(email)
  await page.locator('input[name=password]').fill(password)
  await page.getByTestId('login-button').click()
  await waitForComposer(page)
}

/** The scale at which the page is displayed: 1.5 for a zoom of 150 %. */
export function getPageScale(page: Page): Promise<number> {
  return page.evaluate('visualViewport.scale')
}
