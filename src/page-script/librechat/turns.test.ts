import { waitUntil } from '../../../dev/page-script/pageDriver'
import { setUpPageScriptFixture, type ServedPage } from '../../../dev/page-script/pageScriptFixture'

const { openLogin, openChat } = setUpPageScriptFixture()

const DRAFT = 'A typed draft'

function submitQuestion(chat: ServedPage, turnId = 'turn', text = 'When does it open?') {
  return chat.sendCommand({ type: 'submitQuestion', turnId, text })
}

function getComposer({ page }: ServedPage) {
  return page.locator('#prompt-textarea')
}

async function startTypedAnswer(chat: ServedPage) {
  const answer = chat.server.queueManualAnswer()
  await getComposer(chat).fill('A typed question')
  await getComposer(chat).press('Enter')
  await answer.waitForQuestion()
  return answer
}

async function startSpokenAnswer(chat: ServedPage, turnId = 'turn') {
  const answer = chat.server.queueManualAnswer()
  await submitQuestion(chat, turnId)
  await chat.waitForEvent('answerStarted', { turnId })
  return answer
}

function waitForGenerationEnd({ page }: ServedPage) {
  return page.getByTestId('send-button').waitFor()
}

describe('submitQuestion', () => {
  it('sends the text unchanged', async () => {
    const chat = await openChat()
    const text = '/say "hi" \\ </script>\nand 🌊'

    await submitQuestion(chat, 'turn', text)

    await chat.waitForEvent('answerCompleted')
    expect(chat.server.activity.questions).toMatchObject([{ text }])
  })

  it('submits again if the page ignores a submit, and sends the question once', async () => {
    const chat = await openChat()
    await chat.page.evaluate(`addEventListener('submit', (event) => {
      event.preventDefault()
      event.stopPropagation()
    }, { capture: true, once: true })`)

    await submitQuestion(chat)

    await chat.waitForEvent('answerCompleted')
    expect(chat.server.activity.questions).toHaveLength(1)
  })

  it('refuses on the login page', async () => {
    expect(await submitQuestion(await openLogin())).toBe('signedOut')
  })

  it('refuses while an attachment is staged', async () => {
    const chat = await openChat()
    const file = { name: 'map.png', mimeType: 'image/png', buffer: Buffer.from('image') }
    await chat.page.locator('input[type="file"]').setInputFiles(file)

    expect(await submitQuestion(chat)).toBe('attachmentStaged')
  })

  it.each(['resumable', 'legacy'] as const)(
    'stops a running typed answer first (%s)',
    async (streamProtocol) => {
      const chat = await openChat({ streamProtocol })
      await startTypedAnswer(chat)
      chat.server.queueAnswer({ text: 'At six.' })

      await submitQuestion(chat)

      await chat.waitForEvent('answerCompleted', { isStopped: false })
      expect(chat.server.activity).toMatchObject({
        abortCount: 1,
        questions: [{ wasSteered: false }, { wasSteered: false }],
      })
    },
  )

  it('sends no more events for the turn that it replaces', async () => {
    const chat = await openChat()
    await startSpokenAnswer(chat, 'first')

    await submitQuestion(chat, 'second')

    await chat.waitForEvent('answerCompleted', { turnId: 'second' })
    expect(chat.events.filter(({ turnId }) => turnId === 'first')).toHaveLength(1)
  })

  it('does not observe the answer to a later typed question', async () => {
    const chat = await openChat()
    await submitQuestion(chat)
    await chat.waitForEvent('answerCompleted')
    await waitForGenerationEnd(chat)
    const eventCount = chat.events.length

    const typedAnswer = await startTypedAnswer(chat)
    typedAnswer.sendText('Typed answer.')
    typedAnswer.finish()

    await chat.page.getByText('Typed answer.').waitFor()
    expect(chat.events).toHaveLength(eventCount)
  })
})

describe('the typed draft', () => {
  it.each(['resumable', 'legacy'] as const)(
    'returns while the answer streams (%s)',
    async (streamProtocol) => {
      const chat = await openChat({ streamProtocol })
      await getComposer(chat).fill(DRAFT)

      await startSpokenAnswer(chat)

      expect(await getComposer(chat).inputValue()).toBe(DRAFT)
    },
  )

  it('returns after a refused question', async () => {
    const chat = await openChat()
    await getComposer(chat).fill(DRAFT)
    chat.server.updateSettings({ termsAccepted: false })

    await submitQuestion(chat)

    await chat.waitForEvent('answerFailed')
    expect(await getComposer(chat).inputValue()).toBe(DRAFT)
  })

  it('returns after two questions in quick succession', async () => {
    const chat = await openChat()
    await getComposer(chat).fill(DRAFT)
    chat.server.queueManualAnswer()

    await submitQuestion(chat, 'first')
    await submitQuestion(chat, 'second')

    await chat.waitForEvent('answerCompleted', { turnId: 'second' })
    expect(await getComposer(chat).inputValue()).toBe(DRAFT)
  })

  it('does not return once the user has deleted it', async () => {
    const chat = await openChat()
    await getComposer(chat).fill(DRAFT)
    const answer = await startSpokenAnswer(chat)

    await getComposer(chat).clear()
    answer.finish()

    await waitForGenerationEnd(chat)
    expect(await getComposer(chat).inputValue()).toBe('')
  })
})

describe('stopAnswer', () => {
  it.each(['resumable', 'legacy'] as const)(
    'stops the generation without another event (%s)',
    async (streamProtocol) => {
      const chat = await openChat({ streamProtocol })
      await startSpokenAnswer(chat)

      await chat.sendCommand({ type: 'stopAnswer', turnId: 'turn' })

      await waitUntil(() => chat.server.activity.abortCount === 1)
      await waitForGenerationEnd(chat)
      expect(chat.getEvents('answerCompleted')).toEqual([])
    },
  )

  it('stops a generation whose stream opens later', async () => {
    const chat = await openChat()
    chat.server.queueManualAnswer()
    const heldRequest = new Promise((resolve) => chat.page.route('**/chat/custom', resolve))
    await chat.sendCommand({ type: 'ping' })
    await submitQuestion(chat)
    await chat.sendCommand({ type: 'stopAnswer', turnId: 'turn' })

    await (await heldRequest).continue()

    await waitForGenerationEnd(chat)
    expect(chat.server.activity.abortCount).toBe(1)
  })

  it('ignores the id of another turn', async () => {
    const chat = await openChat()
    const answer = await startSpokenAnswer(chat)

    await chat.sendCommand({ type: 'stopAnswer', turnId: 'earlier' })

    answer.finish()
    expect(await chat.waitForEvent('answerCompleted')).toMatchObject({ isStopped: false })
  })
})

describe('startNewChat', () => {
  async function openConversation(options = {}) {
    const chat = await openChat(options)
    await submitQuestion(chat, 'first')
    await chat.waitForEvent('answerCompleted')
    return chat
  }

  it.each([{}, { isHidden: true }, { streamProtocol: 'legacy' }])(
    'sends the next question to a new conversation (%j)',
    async (options) => {
      const chat = await openConversation(options)

      await chat.sendCommand({ type: 'startNewChat' })

      await submitQuestion(chat, 'second')
      await chat.waitForEvent('answerCompleted', { turnId: 'second' })
      const [first, second] = chat.server.activity.questions
      expect(second.conversationId).not.toBe(first.conversationId)
    },
  )

  it('leaves the composer unfocused', async () => {
    const chat = await openConversation()

    await chat.sendCommand({ type: 'startNewChat' })

    expect(await chat.page.evaluate('document.activeElement.tagName')).toBe('BODY')
  })

  it('completes in a chat that is already new', async () => {
    const chat = await openChat()

    expect(await chat.sendCommand({ type: 'startNewChat' })).toBe('completed')
  })
})
