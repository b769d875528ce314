import type { PageKind } from '@/page-script/protocol'

import type { FakeCarDisplay } from '../../../dev/fakes/fakeCarDisplay'
import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { createTestVoiceApp, type TestVoiceApp } from '../../../dev/voice/testVoiceApp'

import { startCarController } from './carController'

const SIGN_IN_MESSAGE = 'Open the app on your phone to sign in'

let app: TestVoiceApp
let car: FakeCarDisplay

async function openOnPhone(kind: PageKind, promptTexts: string[] = []) {
  const { id, page } = app.home
  const prompts = promptTexts.map((text, index) => ({ id: `${index}`, title: text, text }))
  const unwatchPage = app.savedPrompts.watchPage(id, page.connection)
  page.emitEvent({ type: 'pageStateChanged', documentId: 'document-1', kind })
  page.emitEvent({ type: 'promptsListed', userName: 'Sam', prompts })
  await flushPromises()
  unwatchPage()
}

async function pressActions(...titles: string[]) {
  for (const title of titles) {
    car.pressAction(title)
    await flushPromises()
  }
}

function listRowTitles(listName: 'rootList' | 'profileList') {
  return car.getModel()[listName].rows.map(({ title }) => title)
}

beforeEach(async () => {
  app = await createTestVoiceApp()
  car = app.services.carDisplay
  startCarController({ ...app, voiceSession: app.session })
  car.connect()
})

describe('lists', () => {
  it('starts the root list with a new chat on the default profile', () => {
    expect(car.getModel().rootList.rows).toMatchObject([
      { title: 'New voice chat', subtitle: 'Home' },
      { title: 'Home', opensList: true },
      { title: 'Work', opensList: true },
    ])
  })

  it('asks for a server when there are no profiles', async () => {
    await app.profiles.deleteProfile(app.home.id)
    await app.profiles.deleteProfile(app.work.id)

    expect(car.getModel().rootList).toMatchObject({
      rows: [],
      emptyMessage: 'Open the app on your phone to add a server',
    })
  })

  it('lists a profile’s prompts after the new chat', async () => {
    await openOnPhone('chat', ['Brief me'])

    await pressActions('Home')

    expect(listRowTitles('profileList')).toEqual(['New voice chat', 'Brief me'])
  })

  it('lists only the new chat when there are no prompts', async () => {
    await pressActions('Home')

    expect(listRowTitles('profileList')).toEqual(['New voice chat'])
  })

  it('respects the car’s row limit', async () => {
    const promptTexts = Array.from({ length: 500 }, (_, index) => `Prompt ${index}`)
    await openOnPhone('chat', promptTexts)
    car.connect(2)

    await pressActions('Home')

    expect(listRowTitles('rootList')).toEqual(['New voice chat', 'Home'])
    expect(listRowTitles('profileList')).toEqual(['New voice chat', 'Prompt 0'])
  })

  it('closes the profile list when the driver goes back', async () => {
    await pressActions('Home')

    car.emitEvent({ type: 'screenDismissed', screen: 'profileList' })

    expect(car.getModel().profileList).toBeNull()
  })

  it('ignores a cached row of a deleted profile', async () => {
    const [{ actionId }] = car.getModel().rootList.rows
    await app.profiles.deleteProfile(app.home.id)

    car.emitEvent({ type: 'actionPressed', actionId })

    expect(app.getState().status).toBe('idle')
  })
})

describe('a conversation', () => {
  beforeEach(() => pressActions('New voice chat'))

  it('may use a windowless page', () => {
    expect(app.acquisitions).toEqual([{ profileId: app.home.id, allowsWindowless: true }])
  })

  it('starts a new chat for the first question only', async () => {
    await app.dictateText('Is it far?')
    await app.completeAnswer('Yes.')
    await app.dictateText('How far?')

    expect(app.home.page.commands.map(({ type }) => type)).toEqual([
      'startNewChat',
      'submitQuestion',
      'submitQuestion',
    ])
  })

  it('shows each state of a turn', async () => {
    const firstModelIndex = car.models.length - 1

    await app.dictateText('Is it far?')
    await app.completeAnswer('Yes.')

    const states = car.models.slice(firstModelIndex).map(({ overlay }) => overlay.state)
    expect(states).toEqual(['listening', 'thinking', 'speaking', 'listening'])
  })

  it('supplies the buttons of a later state with the first overlay', async () => {
    const { stateButtons } = car.getModel().overlay

    await app.dictateText('Is it far?')

    expect(car.getModel().overlay.buttons).toEqual(stateButtons.thinking)
  })

  it('shows neither the question nor the answer', async () => {
    await app.dictateText('Is Zermatt far?')
    await app.completeAnswer('Zermatt is near.')

    expect(JSON.stringify(car.models)).not.toContain('Zermatt')
  })

  it('resumes a paused conversation with its button', async () => {
    app.services.audioSession.emitEvent('interruptionBegan')

    await pressActions('Resume')

    expect(car.getModel().overlay).toMatchObject({ state: 'listening' })
  })

  it.each([
    ['Stop is pressed', () => car.pressAction('Stop')],
    [
      'its screen is dismissed',
      () => car.emitEvent({ type: 'screenDismissed', screen: 'overlay' }),
    ],
    ['the car disconnects', () => car.disconnect()],
  ])('ends when %s', (_cause, endConversation) => {
    endConversation()

    expect(app.getState().status).toBe('idle')
    expect(car.getModel().overlay).toBeNull()
  })
})

it('leaves a session on the phone running when the car disconnects', async () => {
  await app.startSession()

  car.disconnect()

  expect(app.getState().status).toBe('listening')
})

it('asks aloud for a saved prompt’s variable, then sends the prompt', async () => {
  await openOnPhone('chat', ['Guide {{current_user}} to {{city}}'])

  await pressActions('Home', 'Guide {{current_user}} to {{city}}')
  await app.dictateText('Bern')

  expect(app.services.systemVoice.spokenTexts).toEqual(['What should I use for city?'])
  expect(app.home.page.questions).toMatchObject([{ text: 'Guide Sam to Bern' }])
})

describe('errors', () => {
  it('shows and speaks the sign-in message for a signed-out profile', async () => {
    await openOnPhone('login')

    await pressActions('Home')

    expect(car.getModel().overlay).toMatchObject({ message: SIGN_IN_MESSAGE })
    expect(app.services.systemVoice.spokenTexts).toEqual([`${SIGN_IN_MESSAGE}.`])
  })

  it('shows and speaks the sign-in message when the session turns out to have expired', async () => {
    app.home.page.setAvailability('pending')
    await pressActions('New voice chat')

    app.home.page.setAvailability('signedOut')

    expect(car.getModel().overlay).toMatchObject({ message: SIGN_IN_MESSAGE })
    expect(app.services.systemVoice.spokenTexts).toEqual([`${SIGN_IN_MESSAGE}.`])
  })

  it('points to the phone instead of prompting for the microphone', async () => {
    app.services.recognizer.permission = 'undetermined'

    await pressActions('New voice chat')

    expect(car.getModel().overlay.message).toBe(
      'Open the app on your phone to allow the microphone',
    )
    expect(app.services.recognizer.permissionRequestCount).toBe(0)
  })

  it('points to the phone instead of asking for recognition consent', async () => {
    await app.voiceSettings.updateSettings({ language: 'fr-FR' })

    await pressActions('New voice chat')

    expect(app.getState().errorReason).toBe('consentRequired')
    expect(app.services.system.confirmationRequests).toEqual([])
  })

  it('offers a retry when the server is unreachable', async () => {
    await pressActions('New voice chat')
    await app.dictateText('Is it far?')
    await app.emitAnswer({ type: 'answerFailed', reason: 'unreachable' })
    expect(car.getModel().overlay.title).toBe('Can’t reach your server')

    await pressActions('Try again')

    expect(app.home.page.questions).toHaveLength(2)
  })

  it('ends with a spoken reason when a tool needs approval', async () => {
    await pressActions('New voice chat')
    await app.dictateText('Book a table')

    await app.emitAnswer({ type: 'approvalRequired' })

    expect(app.services.systemVoice.spokenTexts).toEqual([
      'A tool needs your approval, which you can’t give while driving.',
    ])
    expect(app.services.audioSession.isActive).toBe(false)
  })
})
