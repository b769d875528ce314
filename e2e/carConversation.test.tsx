import { screen, waitFor } from '@testing-library/react-native'

import { pressButton, sayUtterance } from './support/appScreen'
import { CAR_LAUNCH_OPTIONS, waitForCarOverlay, waitForStoredPrompts } from './support/carScreen'
import { waitForComposer } from './support/chatPage'
import type { TestApp } from './support/launchTestApp'
import { getQuestionTexts, launchSignedIn, waitForSpokenTexts } from './support/voiceChat'

const FIRST_SENTENCE = 'Take the coast road.'

function listLiveWebViews({ webViews }: TestApp) {
  return webViews.filter(({ isDestroyed }) => !isDestroyed)
}

async function launchFromCarInMidAnswer() {
  const testApp = await launchSignedIn(CAR_LAUNCH_OPTIONS)
  const { services, server } = testApp
  const answer = server.queueManualAnswer()
  answer.sendText(`${FIRST_SENTENCE} It`)
  services.carDisplay.pressAction('New voice chat')
  await sayUtterance(services, 'Which way is faster?')
  await waitForSpokenTexts(services, [FIRST_SENTENCE])
  return { ...testApp, answer }
}

async function openPhone(testApp: TestApp) {
  await testApp.setScreenLocked(false)
  testApp.renderRoutes()
}

describe('a cold start from the car', () => {
  it("asks aloud for a saved prompt's variable, and speaks the answer", async () => {
    const phoneLaunch = await launchSignedIn()
    await waitForStoredPrompts(phoneLaunch, 'Home')
    const { server } = phoneLaunch
    server.queueAnswer({ text: FIRST_SENTENCE, tokenIntervalMs: 0 })
    const { services, webViews } = await phoneLaunch.relaunch(CAR_LAUNCH_OPTIONS)

    services.carDisplay.pressAction('Home')
    services.carDisplay.pressAction('Fastest route')
    await sayUtterance(services, 'the harbor')

    await waitForSpokenTexts(services, ['What should I use for destination?', FIRST_SENTENCE])
    expect(getQuestionTexts(server)).toEqual(['What is the fastest route to the harbor?'])
    expect(webViews).toMatchObject([{ isWindowless: true }])
  })

  it('listens for a follow-up question, and never displays a word of the chat', async () => {
    const { services, answer } = await launchFromCarInMidAnswer()

    answer.finish()

    await waitForCarOverlay(services, { state: 'listening' })
    expect(JSON.stringify(services.carDisplay.models)).not.toMatch(/faster|coast road/)
  })

  it('stops the generation and releases the audio and the page on disconnection', async () => {
    const testApp = await launchFromCarInMidAnswer()

    testApp.services.carDisplay.disconnect()

    await waitFor(() => expect(listLiveWebViews(testApp)).toEqual([]))
    await waitFor(() => expect(testApp.server.activity.abortCount).toBe(1))
    expect(testApp.services.audioSession.isActive).toBe(false)
  })
})

describe('a start from the car while the page is open on the phone', () => {
  it('uses that page, and begins a new chat each time', async () => {
    const { services, server, webViews, findPage, setScreenLocked } = await launchSignedIn()
    await waitForComposer(await findPage('Home'))
    await setScreenLocked(true)
    services.carDisplay.connect()

    for (const text of [FIRST_SENTENCE, 'At noon.']) {
      server.queueAnswer({ text, tokenIntervalMs: 0 })
      services.carDisplay.pressAction('New voice chat')
      await sayUtterance(services, 'What now?')
      await waitFor(() => expect(services.systemVoice.spokenTexts).toContain(text))
      services.carDisplay.pressAction('Stop')
    }

    const [firstQuestion, secondQuestion] = server.activity.questions
    expect(secondQuestion?.conversationId).not.toBe(firstQuestion?.conversationId)
    expect(webViews).toMatchObject([{ isWindowless: false }])
  })
})

describe("a start from the car after the phone's window has closed", () => {
  it('speaks the answer through a windowless view', async () => {
    const { services, server, findPage } = await launchSignedIn()
    await waitForComposer(await findPage('Home'))
    server.queueAnswer({ text: FIRST_SENTENCE, tokenIntervalMs: 0 })
    screen.unmount()

    services.carDisplay.connect()
    services.carDisplay.pressAction('New voice chat')
    await sayUtterance(services, 'Which way is faster?')

    await waitForSpokenTexts(services, [FIRST_SENTENCE])
  })
})

describe('opening the phone in mid-conversation', () => {
  it('shows the same session, which continues in the windowless view', async () => {
    const testApp = await launchFromCarInMidAnswer()

    await openPhone(testApp)
    await screen.findByText('Talking in the car')
    testApp.answer.sendText(' saves twelve minutes. Leave')

    expect(await screen.findByText('It saves twelve minutes.')).toBeOnTheScreen()
    expect(testApp.webViews).toMatchObject([{ isWindowless: true, isDestroyed: false }])
  })

  it('mounts the page on that conversation when the session ends', async () => {
    const testApp = await launchFromCarInMidAnswer()
    await openPhone(testApp)

    await pressButton('Stop')

    await waitFor(() => expect(listLiveWebViews(testApp)).toMatchObject([{ isWindowless: false }]))
    await (await testApp.findPage('Home')).getByText('Which way is faster?').waitFor()
    expect(testApp.services.carDisplay.getModel().overlay).toBeNull()
  })
})
