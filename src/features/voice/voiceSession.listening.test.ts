import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { createTestVoiceApp, type TestVoiceApp } from '../../../dev/voice/testVoiceApp'

let app: TestVoiceApp

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation()
  app = await createTestVoiceApp()
})

describe('listening', () => {
  beforeEach(() => app.startSession())

  it('recognizes on the device, in the phone’s language', () => {
    expect(app.services.recognizer.starts).toEqual([{ language: 'en-US', isOnDevice: true }])
  })

  it('shows final segments apart from the interim one', () => {
    app.services.recognizer.emitTranscript('Where can', { isFinal: true })
    app.services.recognizer.emitTranscript('I charge', { isFinal: true })
    app.services.recognizer.emitTranscript('on the')

    expect(app.getState()).toMatchObject({
      finalTranscript: 'Where can I charge',
      interimTranscript: 'on the',
    })
  })

  it('sends the question 1.5 s after the last transcript change', async () => {
    app.services.recognizer.emitTranscript('Is it')
    await app.services.scheduler.advanceTime(1000)
    app.services.recognizer.emitTranscript('Is it far')
    await app.services.scheduler.advanceTime(1499)
    expect(app.home.page.questions).toEqual([])

    await app.services.scheduler.advanceTime(1)

    expect(app.home.page.questions).toMatchObject([{ text: 'Is it far' }])
  })

  it('does not extend the silence timeout for a repeated result', async () => {
    app.services.recognizer.emitTranscript('Is it far')
    await app.services.scheduler.advanceTime(1000)
    app.services.recognizer.emitTranscript('Is it far', { isFinal: true })
    await app.services.scheduler.advanceTime(500)

    expect(app.home.page.questions).toMatchObject([{ text: 'Is it far' }])
  })

  it('uses the configured silence timeout', async () => {
    await app.voiceSettings.updateSettings({ silenceTimeoutMs: 4000 })
    await app.startSession()

    app.services.recognizer.emitTranscript('Is it far')
    await app.services.scheduler.advanceTime(3999)

    expect(app.getState().status).toBe('listening')
  })

  it('sends the question after 60 s of continuous speech', async () => {
    for (let second = 0; second < 60; second += 1) {
      app.services.recognizer.emitTranscript(`word ${second}`)
      await app.services.scheduler.advanceTime(1000)
    }

    expect(app.home.page.questions).toMatchObject([{ text: 'word 59' }])
  })

  it('sends at once when the main button is pressed', async () => {
    app.services.recognizer.emitTranscript('Is it far')

    app.session.pressMainButton()
    await flushPromises()

    expect(app.home.page.questions).toMatchObject([{ text: 'Is it far' }])
  })

  it('ends and releases the audio after the 10 s idle timeout', async () => {
    await app.services.scheduler.advanceTime(10_000)

    expect(app.getState().status).toBe('idle')
    expect(app.services.audioSession.isActive).toBe(false)
  })

  it('marks its start and its end with tones', async () => {
    await app.dictateText('Is it far')

    expect(app.services.audioPlayer.tones).toEqual(['listeningStarted', 'listeningEnded'])
  })

  it('reports the level without changing the store', () => {
    const levels: number[] = []
    const previousState = app.getState()
    app.session.subscribeLevel((level) => levels.push(level))

    app.services.recognizer.emitEvent({ type: 'level', level: 0.6 })

    expect(levels).toEqual([0.6])
    expect(app.getState()).toBe(previousState)
  })

  it('keeps the transcript when the recognizer ends its run early', async () => {
    app.services.recognizer.emitTranscript('Is it')
    app.services.recognizer.emitError('noSpeech')

    await app.dictateText('far')

    expect(app.home.page.questions).toMatchObject([{ text: 'Is it far' }])
  })

  it('fails if the recognizer keeps ending without a result', () => {
    for (let count = 0; count < 10; count += 1) app.services.recognizer.emitEvent({ type: 'end' })

    expect(app.getState().errorReason).toBe('recognitionFailed')
  })

  it('restarts after one recognition interruption', () => {
    app.services.recognizer.emitError('interrupted')

    expect(app.services.recognizer.isListening).toBe(true)
  })

  it('fails after a second recognition interruption', () => {
    app.services.recognizer.emitError('interrupted')
    app.services.recognizer.emitError('interrupted')

    expect(app.getState().errorReason).toBe('recognitionFailed')
  })

  it('restarts only once for route changes', async () => {
    app.services.audioSession.emitEvent('routeChanged')
    await flushPromises()
    app.services.audioSession.emitEvent('routeChanged')
    await flushPromises()

    expect(app.services.recognizer.starts).toHaveLength(2)
  })

  it('starts again after 1 s if the recognizer never sends end', async () => {
    jest.spyOn(app.services.recognizer, 'abort').mockImplementation()
    const start = jest.spyOn(app.services.recognizer, 'start').mockImplementation()
    await app.startSession()
    expect(start).not.toHaveBeenCalled()

    await app.services.scheduler.advanceTime(1000)

    expect(start).toHaveBeenCalledTimes(1)
  })
})

describe('permission and consent', () => {
  it('asks for an undetermined permission, then listens', async () => {
    app.services.recognizer.permission = 'undetermined'

    await app.startSession()

    expect(app.services.recognizer.isListening).toBe(true)
  })

  it('fails without claiming the audio when permission is denied', async () => {
    app.services.recognizer.permission = 'denied'

    await app.startSession()

    expect(app.getState().errorReason).toBe('permissionDenied')
    expect(app.services.audioSession.activations).toEqual([])
  })

  it('reports a denied permission before a signed-out page', async () => {
    app.services.recognizer.permission = 'denied'
    app.home.page.setAvailability('signedOut')

    await app.startSession()

    expect(app.getState().errorReason).toBe('permissionDenied')
  })

  it('clears the lock when the app returns with permission', async () => {
    app.services.recognizer.permission = 'denied'
    await app.startSession()
    expect(app.microphoneAccess.store.getState().permission).toBe('denied')

    app.services.recognizer.permission = 'granted'
    app.services.system.setForeground(true)
    await flushPromises()

    expect(app.microphoneAccess.store.getState().permission).toBe('granted')
  })

  it('shows the lock when permission is withdrawn while listening', async () => {
    await app.startSession()

    app.services.recognizer.permission = 'denied'
    app.services.recognizer.emitError('permissionDenied')
    await flushPromises()

    expect(app.microphoneAccess.store.getState().permission).toBe('denied')
  })

  it('shows the lock when only off-device recognition is denied and becomes needed', async () => {
    app.services.recognizer.getPermission = async (isOnDevice) =>
      isOnDevice ? 'granted' : 'denied'

    await app.voiceSettings.updateSettings({ language: 'fr-FR', allowsNetworkRecognition: true })
    await flushPromises()

    expect(app.microphoneAccess.store.getState().permission).toBe('denied')
  })

  it('asks once before recognizing off the device', async () => {
    await app.voiceSettings.updateSettings({ language: 'fr-FR' })

    await app.startSession()
    await app.startSession()

    expect(app.services.system.confirmationRequests).toHaveLength(1)
    expect(app.services.recognizer.starts[1]).toEqual({ language: 'fr-FR', isOnDevice: false })
  })

  it('recognizes nothing if the consent is declined', async () => {
    await app.voiceSettings.updateSettings({ language: 'fr-FR' })
    app.services.system.acceptsConfirmations = false

    await app.startSession()

    expect(app.getState().errorReason).toBe('consentRequired')
    expect(app.services.recognizer.starts).toEqual([])
  })

  it('fails after 10 s if the on-device support query never settles', async () => {
    app.services.recognizer.supportsOnDevice = () => new Promise(() => {})
    await app.startSession()

    await app.services.scheduler.advanceTime(10_000)

    expect(app.getState().errorReason).toBe('recognitionFailed')
  })

  it('fails when the audio session cannot be activated', async () => {
    app.services.audioSession.failsActivation = true

    await app.startSession()

    expect(app.getState().errorReason).toBe('audioUnavailable')
  })
})
