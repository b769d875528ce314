import { setUpPageScriptFixture, type ServedPage } from '../../../dev/page-script/pageScriptFixture'

const { openChat } = setUpPageScriptFixture()

function submitQuestion(chat: ServedPage) {
  return chat.sendCommand({ type: 'submitQuestion', turnId: 'turn', text: 'When does it open?' })
}

/** Resolves once the answer's first delta, `At`, has arrived. */
async function startAnswer(options = {}) {
  const chat = await openChat({ resumeDelaysMs: [0], ...options })
  const answer = chat.server.queueManualAnswer()
  await submitQuestion(chat)
  answer.sendText('At')
  await chat.waitForEvent('answerDelta')
  return { chat, answer }
}

async function waitForAnswerText(chat: ServedPage) {
  await chat.waitForEvent('answerCompleted', { isStopped: false })
  return chat.getAnswerText('turn')
}

async function waitForFailureReason(chat: ServedPage) {
  return (await chat.waitForEvent('answerFailed')).reason
}

it.each([{}, { isHidden: true }, { streamProtocol: 'legacy' }, { basePath: '/chat' }])(
  'passes text on while the answer streams (%j)',
  async (options) => {
    const { chat, answer } = await startAnswer(options)

    answer.sendText(' six.')
    answer.finish()

    expect(await waitForAnswerText(chat)).toBe('At six.\n\n')
  },
)

it('reports keepalives as progress', async () => {
  const { chat } = await startAnswer({ keepaliveIntervalMs: 100 })

  await chat.waitForEvent('answerProgressed', { turnId: 'turn' })
})

it('continues after the user has approved a tool', async () => {
  const { chat, answer } = await startAnswer()
  const approval = answer.requestToolApproval('set_lamp')
  await chat.waitForEvent('approvalRequired')

  await chat.page.getByRole('button', { name: 'Approve' }).click()

  await approval
  await chat.waitForEvent('approvalResolved')
})

it.each(['resumable', 'legacy'])("reports the page's stop button (%s)", async (streamProtocol) => {
  const { chat } = await startAnswer({ streamProtocol })

  await chat.page.getByRole('button', { name: 'Stop generating' }).click()

  expect(await chat.waitForEvent('answerCompleted')).toMatchObject({ isStopped: true })
})

it('ends the answer when the user opens another conversation', async () => {
  const { chat } = await startAnswer()

  await chat.page.getByRole('button', { name: 'New chat' }).click()

  expect(await chat.waitForEvent('answerCompleted')).toMatchObject({ isStopped: true })
})

it('fails the answer when the document unloads', async () => {
  const { chat } = await startAnswer()

  // Playwright drops the messages of a document that really unloads.
  await chat.page.evaluate(`dispatchEvent(new PageTransitionEvent('pagehide'))`)

  expect(await waitForFailureReason(chat)).toBe('pageReloaded')
})

it("follows a retry that the page sends before the 401's body can be read", async () => {
  const chat = await openChat()
  await chat.page.getByRole('heading', { name: /Alex/ }).waitFor()
  chat.server.queueAnswer({ text: 'At six.' })
  chat.server.expireAccessTokens()
  // A cloned 401 ends only with the page's next fetch.
  await chat.page.evaluate(`{
    const { clone } = Response.prototype
    const observedFetch = fetch
    let endBody
    Response.prototype.clone = function () {
      if (this.status !== 401) return clone.call(this)
      return { text: () => new Promise((resolve) => (endBody = resolve)) }
    }
    window.fetch = (...args) => {
      endBody?.('')
      return observedFetch(...args)
    }
  }`)

  await submitQuestion(chat)

  expect(await waitForAnswerText(chat)).toBe('At six.\n\n')
})

describe('a dropped connection', () => {
  it('continues with the unseen text after the resume', async () => {
    const { chat, answer } = await startAnswer()

    answer.dropConnection()
    answer.sendText(' six')
    await chat.waitForEvent('answerDelta', { text: ' six' })
    answer.sendText('.')
    answer.finish()

    expect(await waitForAnswerText(chat)).toBe('At six.\n\n')
  })

  it('reads an answer that finished meanwhile from the message list', async () => {
    const { chat, answer } = await startAnswer()

    answer.dropConnection()
    answer.sendText(' six.')
    answer.finish()

    expect(await waitForAnswerText(chat)).toBe('At six.\n\n')
  })

  it('fails as unreachable on a server that cannot resume', async () => {
    const { chat, answer } = await startAnswer({ streamProtocol: 'legacy' })

    answer.dropConnection()

    expect(await waitForFailureReason(chat)).toBe('unreachable')
  })
})

describe.each(['resumable', 'legacy'] as const)('a refused question (%s)', (streamProtocol) => {
  it.each([
    [{ termsAccepted: false }, 'termsNotAccepted'],
    [{ availability: 'badGateway' }, 'unreachable'],
    [{ availability: 'offline' }, 'unreachable'],
  ] as const)('fails on a server with %j as %s', async (settings, expectedReason) => {
    const chat = await openChat({ streamProtocol })
    chat.server.updateSettings(settings)

    await submitQuestion(chat)

    expect(await waitForFailureReason(chat)).toBe(expectedReason)
  })

  it('fails as rateLimited on a 429', async () => {
    const chat = await openChat({ streamProtocol })
    await chat.page.route('**/custom', (route) => route.fulfill({ status: 429, json: {} }))

    await submitQuestion(chat)

    expect(await waitForFailureReason(chat)).toBe('rateLimited')
  })

  it("follows the page's retry after an expired access token", async () => {
    const chat = await openChat({ streamProtocol })
    chat.server.queueAnswer({ text: 'At six.' })
    chat.server.expireAccessTokens()

    await submitQuestion(chat)

    expect(await waitForAnswerText(chat)).toBe('At six.\n\n')
  })

  it('fails as signedOut before the login page loads', async () => {
    const chat = await openChat({ streamProtocol })
    chat.server.expireSessions()

    await submitQuestion(chat)

    await chat.waitForKind('login')
    expect(chat.events.slice(-3)).toMatchObject([
      { type: 'answerFailed', reason: 'signedOut' },
      { kind: 'loading' },
      { kind: 'login' },
    ])
  })
})
