import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import {
  createTestVoiceApp,
  TEST_PROVIDER,
  type TestVoiceApp,
} from '../../../dev/voice/testVoiceApp'

import { createSpeaker, type Speaker } from './speaker'
import { createSpeechQueue, type SpeechQueue, type SpeechQueueEvent } from './speechQueue'

const SENTENCES = ['One.', 'Two.', 'Three.', 'Four.', 'Five.']

let app: TestVoiceApp
let controller: AbortController
let speaker: Speaker
let queue: SpeechQueue
let events: SpeechQueueEvent[]

function createQueue() {
  return createSpeechQueue({
    speaker,
    usesProvider: speaker.hasProvider,
    signal: controller.signal,
    onEvent: (event) => events.push(event),
  })
}

function openSession() {
  speaker = createSpeaker(app, controller.signal)
  queue = createQueue()
  return flushPromises()
}

function enqueueSentences(count: number) {
  queue.enqueueUtterances(SENTENCES.slice(0, count))
  return flushPromises()
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation()
  app = await createTestVoiceApp()
  controller = new AbortController()
  events = []
})

describe('with the system voice', () => {
  beforeEach(async () => {
    app.services.systemVoice.mode = 'manual'
    await openSession()
  })

  it('calls the voice synchronously for the first sentence', () => {
    queue.enqueueUtterances(['One.'])

    expect(app.services.systemVoice.utterances).toMatchObject([
      { text: 'One.', options: { language: 'en-US', voiceId: 'ava', rate: 1 } },
    ])
  })

  it('starts a sentence only when the previous one has finished', async () => {
    await enqueueSentences(3)

    app.services.systemVoice.finishUtterance()
    await flushPromises()

    expect(app.services.systemVoice.spokenTexts).toEqual(['One.', 'Two.'])
  })

  it('holds sentences that arrive during a pause', async () => {
    queue.pauseSpeech()
    await enqueueSentences(1)
    expect(app.services.systemVoice.spokenTexts).toEqual([])

    queue.resumeSpeech()

    expect(app.services.systemVoice.spokenTexts).toEqual(['One.'])
  })

  it('moves on when the voice never calls back', async () => {
    await enqueueSentences(2)

    await app.services.scheduler.advanceTime(7000)

    expect(app.services.systemVoice.spokenTexts).toEqual(['One.', 'Two.'])
  })

  it('fails when the voice misses two callbacks in a row', async () => {
    await enqueueSentences(3)

    await app.services.scheduler.advanceTime(60_000)

    expect(events.at(-1)).toEqual({ type: 'speechFailed' })
  })

  it('uses the engine’s default voice if the voice list never arrives', async () => {
    app.services.systemVoice.listVoices = () => new Promise(() => {})
    await openSession()
    await enqueueSentences(1)

    await app.services.scheduler.advanceTime(3000)

    expect(app.services.systemVoice.utterances).toMatchObject([{ options: { voiceId: null } }])
  })
})

describe('with a provider', () => {
  beforeEach(async () => {
    await app.voiceSettings.saveProvider(TEST_PROVIDER)
    await openSession()
  })

  it('fetches the next two sentences while one plays', async () => {
    app.services.audioPlayer.mode = 'manual'

    await enqueueSentences(5)

    const requestedTexts = app.services.speechProvider.requests.map(({ sentence }) => sentence)
    expect(requestedTexts).toEqual(['One.', 'Two.', 'Three.'])
  })

  it('plays clips in order when responses arrive out of order', async () => {
    app.services.speechProvider.mode = 'hang'
    await enqueueSentences(2)
    const [first, second] = app.services.speechProvider.requests

    second.respond()
    await flushPromises()
    first.respond()
    await flushPromises()

    const [firstPlayback, secondPlayback] = app.services.audioPlayer.playbacks
    expect(firstPlayback.clip).toBe(first.clip)
    expect(secondPlayback.clip).toBe(second.clip)
  })

  it('falls back to the system voice after 8 s', async () => {
    app.services.speechProvider.mode = 'hang'
    await enqueueSentences(1)
    await app.services.scheduler.advanceTime(7999)
    expect(app.services.systemVoice.spokenTexts).toEqual([])

    await app.services.scheduler.advanceTime(1)

    expect(app.services.systemVoice.spokenTexts).toEqual(['One.'])
  })

  it('falls back when a clip cannot be played', async () => {
    app.services.audioPlayer.mode = 'fail'

    await enqueueSentences(1)

    expect(app.services.systemVoice.spokenTexts).toEqual(['One.'])
  })

  it('falls back when the key cannot be read', async () => {
    app.services.secretStorage.failsReads = true
    await openSession()

    await enqueueSentences(1)

    expect(app.services.systemVoice.spokenTexts).toEqual(['One.'])
  })

  it('returns to the provider after failures that are not consecutive', async () => {
    app.services.speechProvider.mode = 'hang'
    await enqueueSentences(4)

    for (const [index, request] of app.services.speechProvider.requests.entries()) {
      if (index % 2 === 0) request.fail('serverError')
      else request.respond()
      await flushPromises()
    }

    expect(app.services.systemVoice.spokenTexts).toEqual(['One.', 'Three.'])
  })

  it('keeps the system voice for the rest of the answer after two failures in a row', async () => {
    app.services.speechProvider.mode = 'fail'
    await enqueueSentences(2)
    app.services.speechProvider.mode = 'tone'

    queue.enqueueUtterances(['Three.'])
    await flushPromises()

    expect(app.services.systemVoice.spokenTexts).toEqual(['One.', 'Two.', 'Three.'])
  })

  it('tries the provider again for the next answer', async () => {
    app.services.speechProvider.mode = 'fail'
    await enqueueSentences(2)
    app.services.speechProvider.mode = 'tone'

    queue = createQueue()
    await enqueueSentences(1)

    expect(app.services.audioPlayer.playbacks).toHaveLength(1)
  })

  it('shows one toast per voice session', async () => {
    const showToast = jest.spyOn(app.toasts, 'showToast')
    app.services.speechProvider.mode = 'fail'

    await enqueueSentences(2)
    queue = createQueue()
    await enqueueSentences(2)

    expect(showToast).toHaveBeenCalledTimes(1)
  })

  it('repeats the interrupted clip without fetching it again', async () => {
    app.services.audioPlayer.mode = 'manual'
    await enqueueSentences(1)

    queue.pauseSpeech()
    queue.resumeSpeech()
    await flushPromises()

    expect(app.services.audioPlayer.playbacks).toHaveLength(2)
    expect(app.services.speechProvider.requests).toHaveLength(1)
  })

  it('cancels its requests on abort, without a fallback', async () => {
    app.services.speechProvider.mode = 'hang'
    await enqueueSentences(2)

    controller.abort()
    await flushPromises()

    const { requests } = app.services.speechProvider
    expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, true])
    expect(app.services.systemVoice.spokenTexts).toEqual([])
    expect(app.toasts.store.getState().queue).toEqual([])
  })
})
