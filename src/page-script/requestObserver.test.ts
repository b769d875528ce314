import { setUpPageScriptFixture } from '../../dev/page-script/pageScriptFixture'

const { openLogin } = setUpPageScriptFixture()

it('leaves the body of an observed fetch to the page', async () => {
  const { page } = await openLogin()

  const text = await page.evaluate(
    `fetch(new Request('api/auth/refresh', { method: 'POST' })).then((response) => response.text())`,
  )

  expect(text).toBe('Refresh token not provided')
})

it('leaves the rejection of a fetch to the page', async () => {
  const { page } = await openLogin()

  const errorName = await page.evaluate(`fetch('http://[').catch((error) => error.name)`)

  expect(errorName).toBe('TypeError')
})

it('raises no error for an observed XHR whose response is not text', async () => {
  const { page } = await openLogin()

  await page.evaluate(`new Promise((resolve) => {
    const xhr = new XMLHttpRequest()
    xhr.open('POST', 'api/auth/refresh')
    xhr.responseType = 'arraybuffer'
    xhr.onloadend = resolve
    xhr.send()
  })`)

  expect(await page.pageErrors()).toEqual([])
})

it('keeps a synchronous XHR synchronous', async () => {
  const { page } = await openLogin()

  const text = await page.evaluate(`{
    const xhr = new XMLHttpRequest()
    xhr.open('GET', 'health', false)
    xhr.send()
    xhr.responseText
  }`)

  expect(text).toBe('OK')
})
