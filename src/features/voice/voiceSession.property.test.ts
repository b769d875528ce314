import fc from 'fast-check'

import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import {
  createTestVoiceApp,
  TEST_PROVIDER,
  type TestVoiceApp,
} from '../../../dev/voice/testVoiceApp'

const SEED = 20_260_115
const RUN_COUNT = 300

type Action = (app: TestVoiceApp, stepIndex: number) => unknown

function listQuestions({ home, work }: TestVoiceApp) {
  return [home, work].flatMap(({ id, page }) =>
    page.questions.map((question) => ({ ...question, profileId: id, page })),
  )
}

/** Emits for every question so far, so that earlier turns and other profiles keep talking. */
function createAnswerAction(event: object): Action {
  return (app) =>
    listQuestions(app).forEach(({ page, turnId }) => page.emitEvent({ ...event, turnId }))
}

function finishPlayback({ services }: TestVoiceApp) {
  const playbacks = [...services.systemVoice.utterances, ...services.audioPlayer.playbacks]
  playbacks.find(({ status }) => status === 'playing')?.finish()
}

const emitTranscript: Action = ({ services: { recognizer } }, stepIndex) =>
  recognizer.isListening && recognizer.emitTranscript(`question ${stepIndex}`)

/** The actions of an ordinary conversation, which are drawn more often. */
const COMMON_ACTIONS: Record<string, Action> = {
  submitQuestion: async (app, stepIndex) => {
    if (app.getState().status === 'idle') await app.startSession()
    emitTranscript(app, stepIndex)
    await app.services.scheduler.advanceTime(1500)
  },
  emitDelta: (app, stepIndex) =>
    listQuestions(app).forEach(({ page, turnId }) =>
      page.emitEvent({ type: 'answerDelta', turnId, text: `Answer ${turnId} ${stepIndex}!\n\n` }),
    ),
  completeAnswer: createAnswerAction({ type: 'answerCompleted', isStopped: false }),
  finishPlayback,
}

const RARE_ACTIONS: Record<string, Action> = {
  emitTranscript,
  startOnHome: (app) => app.session.startSession({ profileId: app.home.id, source: 'phone' }),
  startOnWork: (app) => app.session.startSession({ profileId: app.work.id, source: 'phone' }),
  startFromCar: (app) => app.session.startSession({ profileId: app.work.id, source: 'car' }),
  pressMainButton: (app) => app.session.pressMainButton(),
  retry: (app) => app.session.retrySession(),
  stop: (app) => app.session.stopSession(),
  failRecognition: ({ services: { recognizer } }) =>
    recognizer.isListening && recognizer.emitError('interrupted'),
  failAnswer: createAnswerAction({ type: 'answerFailed', reason: 'modelError' }),
  expireSession: createAnswerAction({ type: 'answerFailed', reason: 'signedOut' }),
  requireApproval: createAnswerAction({ type: 'approvalRequired' }),
  resolveApproval: createAnswerAction({ type: 'approvalResolved' }),
  failProvider: (app) => (app.services.speechProvider.mode = 'fail'),
  hangProvider: (app) => (app.services.speechProvider.mode = 'hang'),
  reloadPage: ({ home: { page } }, stepIndex) => {
    page.setAvailability('pending')
    page.emitEvent({ type: 'pageStateChanged', documentId: `${stepIndex}`, kind: 'loading' })
  },
  makePageReady: (app) => app.home.page.setAvailability('ready'),
  signOut: (app) => app.home.page.setAvailability('signedOut'),
  beginCall: (app) => app.services.audioSession.emitEvent('interruptionBegan'),
  endCall: (app) => app.services.audioSession.emitEvent('interruptionEnded'),
  changeRoute: (app) => app.services.audioSession.emitEvent('routeChanged'),
  unplugHeadphones: (app) => app.services.audioSession.emitEvent('outputDisconnected'),
  switchToHome: (app) => app.profiles.activateProfile(app.home.id),
  switchToWork: (app) => app.profiles.activateProfile(app.work.id),
  advance10s: (app) => app.services.scheduler.advanceTime(10_000),
  advance60s: (app) => app.services.scheduler.advanceTime(60_000),
}

const ACTIONS = { ...COMMON_ACTIONS, ...RARE_ACTIONS }

const scenarioArbitrary = fc.record({
  conversationMode: fc.boolean(),
  usesProvider: fc.boolean(),
  steps: fc.array(
    fc.record({
      actionName: fc.oneof(
        fc.constantFrom(...Object.keys(COMMON_ACTIONS)),
        fc.constantFrom(...Object.keys(RARE_ACTIONS)),
      ),
      /** False lets the next action race this one's promises. */
      settlesPromises: fc.boolean(),
    }),
    { maxLength: 50, size: 'max' },
  ),
})

/** Returns the live set of subscriptions that are made from now on. */
function trackSubscriptions(...sources: { subscribe(listener: unknown): () => void }[]) {
  const subscriptions = new Set<() => void>()
  for (const source of sources) {
    const { subscribe } = source
    source.subscribe = (listener) => {
      const unsubscribe = subscribe(listener)
      subscriptions.add(unsubscribe)
      return () => {
        subscriptions.delete(unsubscribe)
        unsubscribe()
      }
    }
  }
  return subscriptions
}

/** Runs random scenarios. `checkStep` runs after each action, and `checkEnd` after a final stop. */
function assertScenarios(checks: {
  checkStep?(app: TestVoiceApp): void
  checkEnd?(app: TestVoiceApp, run: { actionNames: string[]; subscriptions: Set<unknown> }): void
}) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const app = await createTestVoiceApp()
    const subscriptions = trackSubscriptions(app.services.recognizer, app.services.audioSession)
    app.services.systemVoice.mode = 'manual'
    app.services.audioPlayer.mode = 'manual'
    await app.voiceSettings.updateSettings({ conversationMode: scenario.conversationMode })
    if (scenario.usesProvider) await app.voiceSettings.saveProvider(TEST_PROVIDER)

    for (const [stepIndex, { actionName, settlesPromises }] of scenario.steps.entries()) {
      const result = ACTIONS[actionName](app, stepIndex)
      if (result instanceof Promise) await result
      if (settlesPromises) await flushPromises()
      checks.checkStep?.(app)
    }

    app.session.stopSession()
    await flushPromises()
    const actionNames = scenario.steps.map(({ actionName }) => actionName)
    checks.checkEnd?.(app, { actionNames, subscriptions })
  })
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT })
}

function listPlayingTexts({ services }: TestVoiceApp) {
  const clipTexts = services.audioPlayer.playbacks.map(({ clip, status }) => ({
    text: services.speechProvider.requests.find((request) => request.clip === clip).sentence,
    status,
  }))
  return [...services.systemVoice.utterances, ...clipTexts]
    .filter(({ status }) => status === 'playing')
    .map(({ text }) => text)
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation()
})

it('never listens while speaking, and never speaks two utterances at once', () =>
  assertScenarios({
    checkStep(app) {
      const activityCount =
        listPlayingTexts(app).length + Number(app.services.recognizer.isListening)
      expect(activityCount).toBeLessThanOrEqual(1)
    },
  }))

it('neither listens nor speaks while paused', () =>
  assertScenarios({
    checkStep(app) {
      if (app.getState().pauseReason === null) return
      expect(listPlayingTexts(app)).toEqual([])
      expect(app.services.recognizer.isListening).toBe(false)
    },
  }))

it('speaks only the answer to the current question on the current profile', () =>
  assertScenarios({
    checkStep(app) {
      const { profileId, question } = app.getState()
      const lastQuestion = listQuestions(app).findLast((entry) => entry.profileId === profileId)
      for (const text of listPlayingTexts(app).filter((text) => text.startsWith('Answer'))) {
        expect(text).toContain(lastQuestion.turnId)
        expect(lastQuestion.text).toBe(question)
      }
    },
  }))

it('submits a question again only after a retry or an expired session', () =>
  assertScenarios({
    checkEnd(app, { actionNames }) {
      const texts = listQuestions(app).map(({ text }) => text)
      const repeatCount = texts.length - new Set(texts).size
      const causes = actionNames.filter((name) => name === 'retry' || name === 'expireSession')
      expect(repeatCount).toBeLessThanOrEqual(causes.length)
    },
  }))

it('ends in idle with the audio and every page released', () =>
  assertScenarios({
    checkEnd(app) {
      expect(app.getState().status).toBe('idle')
      expect(app.services.audioSession.isActive).toBe(false)
      expect(app.services.recognizer.isListening).toBe(false)
      expect(listPlayingTexts(app)).toEqual([])
      expect(app.home.page.releaseCount + app.work.page.releaseCount).toBe(app.acquisitions.length)
    },
  }))

it('leaves no timer and no listener', () =>
  assertScenarios({
    checkEnd(app, { subscriptions }) {
      expect(app.services.scheduler.getPendingTimerCount()).toBe(0)
      expect(app.home.page.getListenerCount() + app.work.page.getListenerCount()).toBe(0)
      expect(subscriptions.size).toBe(0)
    },
  }))
