import { setUpPageScriptFixture } from '../../dev/page-script/pageScriptFixture'

const { openChat } = setUpPageScriptFixture()

const REQUEST_SCRIPT = `fetch('api/convos').then(() => true, () => false)`

it.each(['offline', 'badGateway'] as const)('reports a server that is %s', async (availability) => {
  const chat = await openChat()
  chat.server.updateSettings({ availability })

  await chat.page.evaluate(REQUEST_SCRIPT)

  expect(await chat.waitForEvent('connectionChanged')).toMatchObject({ isConnected: false })
})

it('reports a server that has returned', async () => {
  const chat = await openChat()
  chat.server.updateSettings({ availability: 'offline' })
  await chat.page.evaluate(REQUEST_SCRIPT)
  await chat.waitForEvent('connectionChanged')

  chat.server.updateSettings({ availability: 'online' })
  await chat.page.evaluate(REQUEST_SCRIPT)

  await chat.waitForEvent('connectionChanged', { isConnected: true })
})

it('does not report one failing route of a healthy server', async () => {
  const chat = await openChat()
  await chat.page.route('**/api/convos', (route) => route.fulfill({ status: 502 }))
  const probe = chat.page.waitForResponse('**/health')

  await chat.page.evaluate(REQUEST_SCRIPT)

  await probe
  await chat.sendCommand({ type: 'ping' })
  expect(chat.getEvents('connectionChanged')).toEqual([])
})
