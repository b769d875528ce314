import { waitUntil } from '../../../dev/page-script/pageDriver'
import { setUpPageScriptFixture, type ServedPage } from '../../../dev/page-script/pageScriptFixture'

const { openPage, openLogin, openChat } = setUpPageScriptFixture()

function getKinds(page: ServedPage) {
  return page.getEvents('pageStateChanged').map(({ kind }) => kind)
}

/** Reloads the page as another web chat, whose `api/config` has the given response. */
async function loadOtherChat({ page, server }: ServedPage, configResponse: object) {
  const body = '<form><textarea id="prompt-textarea"></textarea></form>'
  await page.route(`${server.url}/`, (route) => route.fulfill({ contentType: 'text/html', body }))
  await page.route('**/api/config', (route) => route.fulfill(configResponse))
  await page.goto(server.url)
}

it.each([
  ['login', 'login'],
  ['login/2fa?tempToken=token', 'totp'],
  ['login/2fa/setup', 'account'],
  ['register', 'account'],
  ['forgot-password', 'account'],
  ['reset-password', 'account'],
] as const)('reports %s as %s', async (route, expectedKind) => {
  const page = await openPage({ route })

  await page.waitForKind(expectedKind)

  expect(getKinds(page)).toEqual(['loading', expectedKind])
})

it('reports the backup code form as account', async () => {
  const totp = await openPage({ route: 'login/2fa?tempToken=token' })

  await totp.page.getByRole('button', { name: 'Use backup code instead' }).click()

  await totp.waitForKind('account')
})

it('reports a login page with only SSO links as account', async () => {
  const login = await openLogin()

  await login.page.getByRole('form').evaluate((form) => form.remove())

  await login.waitForKind('account')
})

it('finds the login form of a server on a subpath', async () => {
  const login = await openPage({ basePath: '/chat' })

  await login.waitForKind('login')
})

it('gives each document its own id', async () => {
  const chat = await openChat()

  await chat.page.reload()

  await waitUntil(() => getKinds(chat).length === 4)
  const documentIds = chat.getEvents('pageStateChanged').map(({ documentId }) => documentId)
  expect(new Set(documentIds).size).toBe(2)
})

it.each([
  ['no config route', { status: 404 }],
  ['the config of another product', { json: { status: true, name: 'Open WebUI' } }],
  ['its page at every path', { contentType: 'text/html', body: '<p>Chat' }],
])('reports a web chat with %s as unsupported', async (_, configResponse) => {
  const other = await openLogin()

  await loadOtherChat(other, configResponse)

  await other.waitForKind('unsupported')
})

it('refuses a question on an unsupported page', async () => {
  const other = await openLogin()
  await loadOtherChat(other, { status: 404 })
  await other.waitForKind('unsupported')

  const result = await other.sendCommand({ type: 'submitQuestion', turnId: 'turn', text: 'Hi' })

  expect(result).toBe('unsupported')
})

it('does not report a server that is still starting as unsupported', async () => {
  const login = await openLogin()
  let configRequestCount = 0
  login.page.on('request', (request) => {
    if (request.url().endsWith('api/config')) configRequestCount += 1
  })

  await loadOtherChat(login, { status: 503 })

  await waitUntil(() => configRequestCount === 2)
  expect(getKinds(login)).not.toContain('unsupported')
})
