import { BRIDGE_SCRIPT } from '../../../dev/page-script/chromiumPage'
import { setUpPageScriptFixture, type ServedPage } from '../../../dev/page-script/pageScriptFixture'
import { passwordLogin } from '../../../dev/testLogins'
import { createPageScript } from '../injection'

const { openLogin, openChat } = setUpPageScriptFixture()

const savedPrompts = [{ name: 'Briefing', text: 'Brief me on {{current_date}}.' }]

function listPrompts(page: ServedPage) {
  return page.sendCommand({ type: 'listPrompts' })
}

function countRefreshes({ server }: ServedPage) {
  return server.activity.requests.filter(({ path }) => path.endsWith('auth/refresh')).length
}

it("lists the prompts with the user's name", async () => {
  const chat = await openChat({ savedPrompts })

  await listPrompts(chat)

  expect(chat.getEvents('promptsListed')).toEqual([
    {
      type: 'promptsListed',
      userName: passwordLogin.name,
      prompts: [{ id: expect.any(String), title: 'Briefing', text: savedPrompts[0].text }],
    },
  ])
})

it('lists no prompts for a user who may not use them', async () => {
  const chat = await openChat({ savedPrompts: 'forbidden' })

  await listPrompts(chat)

  expect(chat.getEvents('promptsListed')).toMatchObject([{ prompts: [] }])
})

it('sends a list above 1 MB in chunks', async () => {
  const names = Array.from({ length: 500 }, (_, index) => `Prompt ${index}`)
  const chat = await openChat({
    savedPrompts: names.map((name) => ({ name, text: '海'.repeat(2000) })),
  })

  await listPrompts(chat)

  const prompts = chat.getEvents('promptsListed').flatMap((event) => event.prompts)
  expect(prompts.map(({ title }) => title)).toEqual(names)
})

it("uses the page's token without a refresh", async () => {
  const chat = await openChat()
  const refreshCount = countRefreshes(chat)

  await listPrompts(chat)

  expect(countRefreshes(chat)).toBe(refreshCount)
})

it('hands a refreshed token to the page', async () => {
  const chat = await openChat()
  chat.server.expireAccessTokens()
  await listPrompts(chat)
  const refreshCount = countRefreshes(chat)

  await chat.sendCommand({ type: 'submitQuestion', turnId: 'turn', text: 'Hi' })

  await chat.waitForEvent('answerCompleted')
  expect(countRefreshes(chat)).toBe(refreshCount)
})

it('shares one refresh between concurrent requests', async () => {
  const chat = await openChat()
  chat.server.expireAccessTokens()
  const refreshCount = countRefreshes(chat)

  const results = await Promise.all([listPrompts(chat), listPrompts(chat)])

  expect(results).toEqual(['completed', 'completed'])
  expect(countRefreshes(chat)).toBe(refreshCount + 1)
})

it('gets a token when the script was injected late', async () => {
  const chat = await openChat({ startScripts: () => [BRIDGE_SCRIPT] })
  await chat.page.evaluate(createPageScript(chat.server.url))

  expect(await listPrompts(chat)).toBe('completed')
})

it('fails as signedOut on the login page', async () => {
  expect(await listPrompts(await openLogin())).toBe('signedOut')
})

it('fails as signedOut when the session has expired', async () => {
  const chat = await openChat()
  chat.server.expireSessions()

  expect(await listPrompts(chat)).toBe('signedOut')
})

it('fails as requestFailed when the server is down', async () => {
  const chat = await openChat()
  chat.server.updateSettings({ availability: 'badGateway' })

  expect(await listPrompts(chat)).toBe('requestFailed')
})
