import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { createTestVoiceApp, type TestVoiceApp } from '../../../dev/voice/testVoiceApp'

let app: TestVoiceApp

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation()
  app = await createTestVoiceApp()
})

beforeEach(async () => {
  await app.startSession()
  await app.dictateText('Is it far?')
})

describe('answers', () => {
  it('speaks the first sentence while the answer is streaming', async () => {
    await app.emitAnswer({ type: 'answerDelta', text: 'Yes. It is' })

    expect(app.services.systemVoice.spokenTexts).toEqual(['Yes.'])
  })

  it('speaks the remainder when the answer completes', async () => {
    await app.completeAnswer('Yes. It is far')

    expect(app.services.systemVoice.spokenTexts).toEqual(['Yes.', 'It is far'])
  })

  it('shows the question and the sentence being spoken', async () => {
    app.services.systemVoice.mode = 'manual'

    await app.completeAnswer('Yes. It is far.')

    expect(app.getState()).toMatchObject({
      status: 'speaking',
      question: 'Is it far?',
      sentence: 'Yes.',
    })
  })

  it('releases the audio and the page after the answer', async () => {
    await app.completeAnswer('Yes.')

    expect(app.getState().status).toBe('idle')
    expect(app.services.audioSession.isActive).toBe(false)
    expect(app.home.page.releaseCount).toBe(1)
  })

  it('holds one audio session through a conversation', async () => {
    await app.voiceSettings.updateSettings({ conversationMode: true })

    await app.completeAnswer('Yes.')
    await app.dictateText('How far?')

    expect(app.home.page.questions).toMatchObject([{ text: 'Is it far?' }, { text: 'How far?' }])
    expect(app.services.audioSession.activations).toHaveLength(1)
  })

  it('ignores the answer to another question', async () => {
    app.home.page.emitEvent({ type: 'answerDelta', turnId: 'other', text: 'No. It is' })
    await flushPromises()

    expect(app.services.systemVoice.spokenTexts).toEqual([])
  })

  it('pings the page until the answer completes', async () => {
    await app.services.scheduler.advanceTime(3000)
    await app.completeAnswer('Yes.')
    await app.services.scheduler.advanceTime(3000)

    expect(app.home.page.commands.filter(({ type }) => type === 'ping')).toHaveLength(3)
  })

  it('waits for a model that thinks for minutes', async () => {
    for (let count = 0; count < 12; count += 1) {
      await app.services.scheduler.advanceTime(25_000)
      await app.emitAnswer({ type: 'answerProgressed' })
    }

    expect(app.getState().status).toBe('streaming')
  })

  it('continues after a route change in the same document', async () => {
    app.home.page.emitEvent({ type: 'pageStateChanged', documentId: 'document-1', kind: 'chat' })
    await app.completeAnswer('Yes.')

    expect(app.services.systemVoice.spokenTexts).toEqual(['Yes.'])
  })
})

describe('interruptions', () => {
  beforeEach(async () => {
    app.services.systemVoice.mode = 'manual'
    await app.emitAnswer({ type: 'answerDelta', text: 'Yes. It is far. You' })
  })

  it('silences the answer and listens when the main button is pressed', async () => {
    app.session.pressMainButton()
    await flushPromises()

    expect(app.services.systemVoice.utterances).toMatchObject([{ status: 'aborted' }])
    expect(app.services.recognizer.isListening).toBe(true)
  })

  it.each(['pressMainButton', 'stopSession'] as const)(
    'stops the server’s generation on %s',
    async (method) => {
      app.session[method]()
      await flushPromises()

      const [{ turnId }] = app.home.page.questions
      expect(app.home.page.commands).toContainEqual({ type: 'stopAnswer', turnId })
    },
  )

  it('keeps the page until stopAnswer has completed', async () => {
    app.home.page.handleCommand = () => new Promise(() => {})

    app.session.stopSession()
    await flushPromises()

    expect(app.home.page.releaseCount).toBe(0)
  })

  it('ends when the notification’s Stop button is pressed', () => {
    app.services.audioSession.emitEvent('stopRequested')

    expect(app.getState().status).toBe('idle')
  })

  it('ends when the page’s own stop button is pressed', async () => {
    await app.emitAnswer({ type: 'answerCompleted', isStopped: true })

    expect(app.getState().status).toBe('idle')
  })
})

describe('tool approvals', () => {
  beforeEach(() => app.emitAnswer({ type: 'approvalRequired' }))

  it('says that an approval is needed, then continues with the answer', async () => {
    await app.services.scheduler.advanceTime(119_000)
    await app.emitAnswer({ type: 'approvalResolved' })
    await app.completeAnswer('Done.')

    expect(app.services.systemVoice.spokenTexts).toEqual([
      'A tool needs your approval in the chat.',
      'Done.',
    ])
  })

  it('fails after 2 minutes, whatever keepalives arrive', async () => {
    await app.services.scheduler.advanceTime(100_000)
    await app.emitAnswer({ type: 'answerProgressed' })
    await app.services.scheduler.advanceTime(20_000)

    expect(app.getState().errorReason).toBe('approvalTimeout')
  })
})

describe('pauses', () => {
  beforeEach(async () => {
    app.services.systemVoice.mode = 'manual'
    await app.emitAnswer({ type: 'answerDelta', text: 'Yes. It is far. You' })
  })

  it('resumes at the interrupted sentence after a call', async () => {
    app.services.audioSession.emitEvent('interruptionBegan')
    app.services.audioSession.emitEvent('interruptionEnded')
    await flushPromises()

    expect(app.services.systemVoice.utterances).toMatchObject([
      { text: 'Yes.', status: 'aborted' },
      { text: 'Yes.', status: 'playing' },
    ])
  })

  it('does not time the stream out during a call', async () => {
    app.services.audioSession.emitEvent('interruptionBegan')
    await app.services.scheduler.advanceTime(300_000)

    expect(app.getState()).toMatchObject({ pauseReason: 'interruption', turnResult: null })
  })

  it('stays paused if a second call begins while the audio is reclaimed', async () => {
    app.services.audioSession.emitEvent('interruptionBegan')
    app.services.audioSession.emitEvent('interruptionEnded')
    app.services.audioSession.emitEvent('interruptionBegan')
    await flushPromises()

    expect(app.getState().pauseReason).toBe('interruption')
  })

  it('stays paused while the audio cannot be reclaimed', async () => {
    app.services.audioSession.emitEvent('interruptionBegan')
    app.services.audioSession.failsActivation = true

    app.session.pressMainButton()
    await flushPromises()

    expect(app.getState().pauseReason).toBe('interruption')
  })

  it('pauses for unplugged headphones until the main button is pressed', async () => {
    app.services.audioSession.emitEvent('outputDisconnected')
    expect(app.services.systemVoice.utterances).toMatchObject([{ status: 'aborted' }])

    app.session.pressMainButton()
    await flushPromises()

    expect(app.services.systemVoice.spokenTexts).toEqual(['Yes.', 'Yes.'])
  })

  it('releases the audio 2 minutes after the headphones were unplugged', async () => {
    app.services.audioSession.emitEvent('outputDisconnected')

    await app.services.scheduler.advanceTime(120_000)

    expect(app.getState().errorReason).toBe('pauseTimeout')
    expect(app.services.audioSession.isActive).toBe(false)
  })

  it('keeps the words that were dictated before a call', async () => {
    app.session.pressMainButton()
    await flushPromises()
    app.services.recognizer.emitTranscript('And how')
    app.services.audioSession.emitEvent('interruptionBegan')
    await app.services.scheduler.advanceTime(30_000)
    app.services.audioSession.emitEvent('interruptionEnded')
    await flushPromises()

    await app.dictateText('long?')

    expect(app.home.page.questions[1].text).toBe('And how long?')
  })
})
