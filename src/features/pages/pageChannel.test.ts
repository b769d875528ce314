import { createManualScheduler } from '../../../dev/fakes/fakeScheduler'

import { createPageChannel } from './pageChannel'

const serverUrl = 'https://chat.example.com'

function createOpenChannel() {
  const scheduler = createManualScheduler()
  const channel = createPageChannel({ serverUrl, scheduler, evaluateScript: jest.fn() })
  const receiveEvent = (event) => channel.receiveMessage(serverUrl, JSON.stringify(event))
  receiveEvent({ type: 'pageStateChanged', documentId: 'first', kind: 'chat' })
  const listener = jest.fn()
  channel.subscribe(listener)
  return { channel, scheduler, receiveEvent, listener }
}

it('delivers a valid event', () => {
  const { receiveEvent, listener } = createOpenChannel()

  receiveEvent({ type: 'loggedOut' })

  expect(listener).toHaveBeenCalledWith({ type: 'loggedOut' })
})

it.each([
  ['another host', 'https://other.example.com', '{"type":"loggedOut"}'],
  ['another scheme', 'http://chat.example.com', '{"type":"loggedOut"}'],
  ['an opaque origin', 'null', '{"type":"loggedOut"}'],
  ['malformed JSON', serverUrl, '{"type":'],
  ['an unknown type', serverUrl, '{"type":"openSettings"}'],
  ['a missing field', serverUrl, '{"type":"answerDelta"}'],
  [
    'over 1 MB',
    serverUrl,
    JSON.stringify({ type: 'answerDelta', turnId: '1', text: 'a'.repeat(1e6) }),
  ],
])('ignores a message with %s', (_, senderUrl, data) => {
  const { channel, listener } = createOpenChannel()

  channel.receiveMessage(senderUrl, data)

  expect(listener).not.toHaveBeenCalled()
})

it('leaves no timer after a command completes', async () => {
  const { channel, scheduler, receiveEvent } = createOpenChannel()

  const result = channel.sendCommand({ type: 'ping' })
  receiveEvent({ type: 'commandCompleted', commandId: '1' })
  await result

  expect(scheduler.getPendingTimerCount()).toBe(0)
})

it.each([
  [
    'signedOut',
    ({ receiveEvent }) =>
      receiveEvent({ type: 'commandFailed', commandId: '1', reason: 'signedOut' }),
  ],
  ['timeout', ({ scheduler }) => scheduler.advanceTime(5_000)],
  [
    'documentUnloaded',
    ({ receiveEvent }) =>
      receiveEvent({ type: 'pageStateChanged', documentId: 'second', kind: 'loading' }),
  ],
])('rejects a command with reason %s', async (reason, causeFailure) => {
  const openChannel = createOpenChannel()

  const result = openChannel.channel.sendCommand({ type: 'ping' }).catch((error) => error.reason)
  await causeFailure(openChannel)

  expect(await result).toBe(reason)
})
