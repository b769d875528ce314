import { setUpPageScriptFixture } from '../../dev/page-script/pageScriptFixture'

const { openChat } = setUpPageScriptFixture()

it.each([
  `popup.location.href = 'oauth/start'`,
  `popup.location = 'oauth/start'`,
  `popup.location.assign('oauth/start')`,
  `popup.location.replace('oauth/start')`,
])('reports a blank window that is navigated by %s', async (navigation) => {
  const chat = await openChat()

  await chat.page.evaluate(`{ const popup = window.open('', '_blank'); ${navigation} }`)

  const { url } = await chat.waitForEvent('popupRequested')
  expect(url).toBe(`${chat.server.url}/oauth/start`)
})

it('leaves a window with a URL to the web view', async () => {
  const chat = await openChat()
  const popup = chat.page.waitForEvent('popup')

  await chat.page.evaluate(`void window.open('health')`)

  expect((await popup).url()).toBe(`${chat.server.url}/health`)
})
