import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { createTestVoiceApp, type TestVoiceApp } from '../../../dev/voice/testVoiceApp'

let app: TestVoiceApp

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation()
  app = await createTestVoiceApp()
})

async function submitQuestion() {
  await app.startSession()
  await app.dictateText('Is it far?')
}

async function signInAgain() {
  app.home.page.setAvailability('pending')
  app.home.page.emitEvent({ type: 'pageStateChanged', documentId: 'document-2', kind: 'login' })
  app.home.page.setAvailability('ready')
  await flushPromises()
}

describe('the page', () => {
  it('listens while the page loads, and sends when it is ready', async () => {
    app.home.page.setAvailability('pending')
    await submitQuestion()
    expect(app.home.page.questions).toEqual([])

    app.home.page.setAvailability('ready')
    await flushPromises()

    expect(app.home.page.questions).toMatchObject([{ text: 'Is it far?' }])
  })

  it('fails when the page is not ready within 30 s', async () => {
    app.home.page.setAvailability('pending')
    await submitQuestion()

    await app.services.scheduler.advanceTime(30_000)

    expect(app.getState()).toMatchObject({ errorReason: 'pageTimeout', question: 'Is it far?' })
  })

  it('loads an unreachable page again at the start', async () => {
    app.home.page.setAvailability('unreachable')

    await app.startSession()

    expect(app.home.page.getAvailability()).toBe('pending')
  })

  it.each(['signedOut', 'unsupported'] as const)(
    'does not listen when the page is known to be %s',
    async (availability) => {
      app.home.page.setAvailability(availability)

      await app.startSession()

      expect(app.getState().errorReason).toBe(availability)
      expect(app.services.recognizer.starts).toEqual([])
    },
  )

  it('stops listening when the page turns out to be signed out', async () => {
    await app.startSession()

    app.home.page.setAvailability('signedOut')

    expect(app.getState().errorReason).toBe('signedOut')
  })

  it('lets the user finish a question that began before the sign-out', async () => {
    await app.startSession()
    app.services.recognizer.emitTranscript('Is it')

    app.home.page.setAvailability('signedOut')
    await app.dictateText('Is it far?')

    expect(app.getState()).toMatchObject({ errorReason: 'signedOut', question: 'Is it far?' })
  })

  it('reports a staged attachment', async () => {
    app.home.page.commandFailures.submitQuestion = 'attachmentStaged'

    await submitQuestion()

    expect(app.getState().errorReason).toBe('attachmentStaged')
  })
})

describe('a failed answer', () => {
  beforeEach(submitQuestion)

  it.each([
    'modelError',
    'requestError',
    'termsNotAccepted',
    'rateLimited',
    'unreachable',
  ] as const)('keeps the question after %s', async (reason) => {
    await app.emitAnswer({ type: 'answerFailed', reason })

    expect(app.getState()).toMatchObject({ errorReason: reason, question: 'Is it far?' })
  })

  it('speaks the partial text and then the error', async () => {
    await app.emitAnswer(
      { type: 'answerDelta', text: 'Yes. It is' },
      { type: 'answerFailed', reason: 'modelError' },
    )

    expect(app.services.systemVoice.spokenTexts).toEqual([
      'Yes.',
      'It is',
      'Something went wrong with the answer. Please try again.',
    ])
  })

  it('releases the audio once the error has been spoken', async () => {
    app.services.systemVoice.mode = 'manual'
    await app.emitAnswer({ type: 'answerFailed', reason: 'modelError' })
    expect(app.services.audioSession.isActive).toBe(true)

    app.services.systemVoice.finishUtterance()
    await flushPromises()

    expect(app.services.audioSession.isActive).toBe(false)
  })

  it('sends the same question on retry, without listening', async () => {
    await app.emitAnswer({ type: 'answerFailed', reason: 'modelError' })

    app.session.retrySession()
    await flushPromises()

    expect(app.home.page.questions).toMatchObject([{ text: 'Is it far?' }, { text: 'Is it far?' }])
    expect(app.services.recognizer.starts).toHaveLength(1)
  })

  it('fails after 60 s without bytes', async () => {
    await app.services.scheduler.advanceTime(60_000)

    expect(app.getState().errorReason).toBe('streamTimeout')
  })

  it('fails without sending again when a new document loads', async () => {
    await app.emitAnswer({ type: 'answerStarted' })

    app.home.page.emitEvent({ type: 'pageStateChanged', documentId: 'document-2', kind: 'chat' })
    await flushPromises()

    expect(app.getState().errorReason).toBe('pageReloaded')
    expect(app.home.page.questions).toHaveLength(1)
  })

  it('fails when the system voice does', async () => {
    app.services.systemVoice.mode = 'fail'

    await app.completeAnswer('Yes.')

    expect(app.getState().errorReason).toBe('speechFailed')
  })
})

describe('an expired session', () => {
  beforeEach(submitQuestion)

  it('sends the question again once the page has signed in', async () => {
    await app.emitAnswer({ type: 'answerFailed', reason: 'signedOut' })
    expect(app.home.page.questions).toHaveLength(1)

    await signInAgain()

    expect(app.home.page.questions).toHaveLength(2)
  })

  it('fails when the second attempt is refused too', async () => {
    await app.emitAnswer({ type: 'answerFailed', reason: 'signedOut' })
    await signInAgain()

    await app.emitAnswer({ type: 'answerFailed', reason: 'signedOut' })

    expect(app.getState().errorReason).toBe('signedOut')
  })

  it('fails when the page stays signed out', async () => {
    await app.emitAnswer({ type: 'answerFailed', reason: 'signedOut' })

    app.home.page.setAvailability('signedOut')
    await flushPromises()

    expect(app.getState().errorReason).toBe('signedOut')
  })

  it('does not repeat a question that the server has taken', async () => {
    await app.emitAnswer({ type: 'answerStarted' }, { type: 'answerFailed', reason: 'signedOut' })

    await signInAgain()

    expect(app.home.page.questions).toHaveLength(1)
  })
})

describe('profile changes', () => {
  it('fails on a switch in mid-answer', async () => {
    await submitQuestion()

    app.profiles.activateProfile(app.work.id)

    expect(app.getState()).toMatchObject({ errorReason: 'profileSwitched', question: 'Is it far?' })
  })

  it('retries on the profile that the question was for', async () => {
    await submitQuestion()
    app.profiles.activateProfile(app.work.id)

    app.session.retrySession()
    await flushPromises()

    expect(app.profiles.store.getState().activeProfileId).toBe(app.home.id)
    expect(app.home.page.questions).toHaveLength(2)
  })

  it('does not end a car session on a switch', async () => {
    await app.startSession({ source: 'car' })

    app.profiles.activateProfile(app.work.id)

    expect(app.getState().status).toBe('listening')
  })

  it('replaces the session silently when one starts on another profile', async () => {
    await submitQuestion()

    await app.startSession({ profileId: app.work.id })

    expect(app.getState()).toMatchObject({ status: 'listening', profileId: app.work.id })
    expect(app.services.systemVoice.spokenTexts).toEqual([])
    expect(app.services.audioSession.isActive).toBe(true)
  })

  it("ends the answer when the path of the profile's address changes", async () => {
    await submitQuestion()

    await app.profiles.updateProfile(app.home.id, { url: 'https://chat.earshot.test/chat' })

    expect(app.getState().errorReason).toBe('pageReloaded')
  })

  it('ends when the profile is deleted', async () => {
    await submitQuestion()

    await app.profiles.deleteProfile(app.home.id)

    expect(app.getState().status).toBe('idle')
  })

  it('fails as signed out when the site data is cleared', async () => {
    await submitQuestion()

    await app.profiles.clearSiteData(app.home.id)

    expect(app.getState().errorReason).toBe('signedOut')
  })
})
