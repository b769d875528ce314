import { BRIDGE_SCRIPT } from '../../dev/page-script/chromiumPage'
import { setUpPageScriptFixture } from '../../dev/page-script/pageScriptFixture'

import { createCommandScript, createPageScript } from './injection'

const { openChat } = setUpPageScriptFixture()

it('works when it is injected after the page has loaded', async () => {
  const chat = await openChat({ startScripts: () => [BRIDGE_SCRIPT] })
  await chat.page.evaluate(createPageScript(chat.server.url))
  chat.server.queueAnswer({ text: 'At six.' })

  await chat.sendCommand({ type: 'submitQuestion', turnId: 'turn', text: 'When?' })

  await chat.waitForEvent('answerCompleted')
  expect(chat.getAnswerText('turn')).toBe('At six.\n\n')
})

it('has no effect when it is injected again', async () => {
  const chat = await openChat()

  await chat.page.evaluate(createPageScript(chat.server.url))

  await chat.sendCommand({ type: 'ping' })
  expect(chat.getEvents('pageStateChanged').map(({ kind }) => kind)).toEqual(['loading', 'chat'])
})

it('holds events until the bridge appears', async () => {
  const chat = await openChat({ startScripts: (pageScript) => [pageScript] })

  await chat.page.evaluate(`${BRIDGE_SCRIPT}; true`)

  await chat.waitForKind('chat')
  expect(chat.events[0]).toMatchObject({ type: 'pageStateChanged', kind: 'loading' })
})

it('does not start on another origin', async () => {
  const chat = await openChat({ startScripts: () => [createPageScript('http://127.0.0.1:1')] })

  expect(await chat.page.evaluate('typeof runEarshotCommand')).toBe('undefined')
})

it('does not start in a frame', async () => {
  const chat = await openChat()

  await chat.page.evaluate(`document.body.innerHTML = '<iframe src="register"></iframe>'`)

  const frameForm = chat.page.frameLocator('iframe').getByRole('form')
  expect(await frameForm.evaluate('typeof runEarshotCommand')).toBe('undefined')
})

it('ignores a command for another document', async () => {
  const chat = await openChat()
  const envelope = { commandId: 'stale', documentId: 'other', command: { type: 'ping' } } as const

  await chat.page.evaluate(createCommandScript(new URL(chat.server.url).origin, envelope))

  await chat.sendCommand({ type: 'ping' })
  expect(chat.getEvents('commandCompleted')).toHaveLength(1)
})
