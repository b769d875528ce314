import { waitFor } from '@testing-library/react-native'
import type { Page } from 'playwright-core'

import { en } from '@/features/speech/phrases/en'

import { pressButton, reloadFromMenu, sayUtterance } from '../support/appScreen'
import { CAR_LAUNCH_OPTIONS, getCarRowTitles, waitForStoredPrompts } from '../support/carScreen'
import type { TestApp } from '../support/launchTestApp'
import { startConversation, waitForListening } from '../support/voiceChat'

import { createPrompt, listPromptNames, typeQuestion } from './support/librechatPage'
import { launchLiveApp } from './support/liveApp'

const MAX_CAR_ROW_COUNT = 500
const LONG_QUESTION = 'Tell me a long story about the sea, in sixty sentences.'
const SHORT_QUESTIONS = [
  'Give me a short fact about whales.',
  'Now a short fact about ships.',
] as const

/** Says `question`, and waits until a sentence of its answer is spoken, not an error message. */
async function askUntilSpoken({ app, services }: TestApp, question: string) {
  const { spokenTexts } = services.systemVoice
  const previousCount = spokenTexts.length
  await sayUtterance(services, question)
  await waitFor(() => expect(spokenTexts.length).toBeGreaterThan(previousCount))
  expect(app.voiceSession.store.getState().errorReason).toBeNull()
  expect(spokenTexts).not.toContain(en.emptyAnswer)
}

/** Presses the button, and resolves with the status of the request that stops the generation. */
async function abortAnswer(page: Page, buttonName: string) {
  const [response] = await Promise.all([
    page.waitForResponse('**/api/agents/chat/abort'),
    pressButton(buttonName),
  ])
  return response.status()
}

async function waitForListedQuestions(page: Page, questions: readonly string[]) {
  const expectedTexts = questions.map((question) => expect.stringContaining(question))
  await waitFor(async () =>
    expect(await page.locator('.user-turn').allTextContents()).toEqual(expectedTexts),
  )
}

describe('a spoken question', () => {
  it.each([
    ['visible', false],
    ['hidden', true],
  ])('has a sentence spoken before the stream ends, on a %s page', async (_name, isLocked) => {
    const testApp = await launchLiveApp({ usesManualClock: true })
    await pressButton('Start voice chat')
    await testApp.setScreenLocked(isLocked)

    const [streamRequest] = await Promise.all([
      testApp.page.waitForRequest(/api\/agents\/chat\/stream\//),
      askUntilSpoken(testApp, LONG_QUESTION),
    ])

    // Playwright reports -1 until the response has ended.
    expect(streamRequest.timing().responseEnd).toBe(-1)
    expect(await abortAnswer(testApp.page, 'Stop')).toBe(200)
  })

  it('is answered if it is asked while a conversation is still loading', async () => {
    const testApp = await launchLiveApp({ usesManualClock: true })
    const { page } = testApp
    await typeQuestion(page, SHORT_QUESTIONS[0])

    await reloadFromMenu()
    await pressButton('Start voice chat')
    await askUntilSpoken(testApp, SHORT_QUESTIONS[1])

    await waitForListedQuestions(page, SHORT_QUESTIONS)
  })
})

describe('a conversation on a hidden page', () => {
  it('takes three turns in one chat, and the second is interrupted', async () => {
    const testApp = await launchLiveApp({ usesManualClock: true })
    const { services, page } = testApp
    const webView = await testApp.findWebView('Home')
    await webView.setHidden(true)
    await startConversation()

    await askUntilSpoken(testApp, SHORT_QUESTIONS[0])
    await waitForListening(services)
    await askUntilSpoken(testApp, LONG_QUESTION)
    expect(await abortAnswer(page, 'Interrupt and speak')).toBe(200)
    await askUntilSpoken(testApp, SHORT_QUESTIONS[1])
    await waitForListening(services)

    await webView.setHidden(false)
    await waitForListedQuestions(page, [SHORT_QUESTIONS[0], LONG_QUESTION, SHORT_QUESTIONS[1]])
  })
})

describe('the car', () => {
  it("lists the account's saved prompts at a cold start", async () => {
    const phoneLaunch = await launchLiveApp()
    const { page } = phoneLaunch
    await waitForStoredPrompts(phoneLaunch, 'Home')
    if ((await listPromptNames(page)).length === 0) {
      await createPrompt(page, 'Earshot live test', SHORT_QUESTIONS[0])
      await page.reload()
      await waitForStoredPrompts(phoneLaunch, 'Home', 'Earshot live test')
    }
    const promptNames = await listPromptNames(page)

    const { services } = await phoneLaunch.relaunch(CAR_LAUNCH_OPTIONS)
    services.carDisplay.connect(MAX_CAR_ROW_COUNT)
    services.carDisplay.pressAction('Home')

    expect(getCarRowTitles(services)).toEqual(['New voice chat', ...promptNames])
  })

  it('holds a conversation of two turns in the windowless view', async () => {
    const { relaunch } = await launchLiveApp({ usesManualClock: true })
    const testApp = await relaunch(CAR_LAUNCH_OPTIONS)

    testApp.services.carDisplay.pressAction('New voice chat')
    for (const question of SHORT_QUESTIONS) {
      await askUntilSpoken(testApp, question)
      await waitForListening(testApp.services)
    }

    expect(testApp.webViews).toMatchObject([{ isWindowless: true }])
  })
})
