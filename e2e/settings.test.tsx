import { screen, waitFor } from '@testing-library/react-native'

import { pressButton, sayUtterance, typeText } from './support/appScreen'
import { waitForComposer } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { openSettings, selectOption } from './support/settingsScreen'
import { startTestServer } from './support/testLifecycle'

async function launchInSettings(profileNames = ['Home']) {
  const server = await startTestServer()
  const testApp = await launchTestApp({
    profiles: profileNames.map((name) => ({
      name,
      url: server.url,
      sessionCookie: server.createSessionCookie(),
    })),
  })
  // A relaunch during the page's token refresh would lose the rotated session cookie.
  await waitForComposer(await testApp.findPage('Home'))
  await openSettings()
  return { ...testApp, server }
}

async function addProvider() {
  await pressButton(/^Outside provider/)
  await typeText('Address', 'speech.test/v1')
  await typeText('Model', 'speech-1')
  await typeText('Voice', 'aria')
  await typeText('API key', 'test-api-key')
  await pressButton('Save')
  await screen.findByText('Key saved')
}

describe('voice settings', () => {
  it('listens in the chosen language after a relaunch', async () => {
    const { relaunch } = await launchInSettings()
    await pressButton(/^Voice language/)
    await selectOption(/German/)

    const { services } = await relaunch()
    await pressButton('Start voice chat')

    await waitFor(() => expect(services.recognizer.starts).toMatchObject([{ language: 'de-DE' }]))
  })

  it('speaks an answer with the chosen voice after a relaunch', async () => {
    const { server, relaunch } = await launchInSettings()
    await pressButton(/Automatic/)
    await selectOption(/Daniel/)

    const { services } = await relaunch()
    const answer = server.queueManualAnswer()
    await pressButton('Start voice chat')
    await sayUtterance(services, 'How do tides work?')
    answer.sendText('The moon pulls on the sea. Twice')

    await waitFor(() =>
      expect(services.systemVoice.utterances).toMatchObject([
        { text: 'The moon pulls on the sea.', options: { voiceId: 'daniel' } },
      ]),
    )
  })
})

describe('an outside provider', () => {
  it('speaks the next answer once it has been added', async () => {
    const { server, services } = await launchInSettings()
    await addProvider()
    await pressButton('Close')

    const answer = server.queueManualAnswer()
    await pressButton('Start voice chat')
    await sayUtterance(services, 'How do tides work?')
    answer.sendText('The moon pulls on the sea. Twice')

    await waitFor(() =>
      expect(services.speechProvider.requests).toMatchObject([
        { sentence: 'The moon pulls on the sea.' },
      ]),
    )
  })

  it('has its key in secret storage only', async () => {
    const { services } = await launchInSettings()

    await addProvider()

    expect([...services.secretStorage.values.values()].join()).toContain('test-api-key')
    expect([...services.storage.values.values()].join()).not.toContain('test-api-key')
  })
})

describe('the profile list', () => {
  it('keeps a new order in the profile bar after a relaunch', async () => {
    const { relaunch } = await launchInSettings(['Home', 'Work'])
    await pressButton('2 profiles')
    await pressButton('Reorder')
    await selectOption(/^Work/)
    await pressButton('Make default')
    await screen.findByRole('radio', { name: /^Work.*Default$/ })

    await relaunch()

    const [firstChip] = await screen.findAllByRole('tab')
    expect(firstChip).toHaveAccessibleName('Work')
  })

  it('shows a name that was changed in the editor', async () => {
    await launchInSettings()
    await pressButton('1 profile')
    await pressButton(/^Home/)

    await typeText('Name', 'Cabin')
    await pressButton('Save')

    expect(await screen.findByRole('button', { name: /^Cabin.*Default$/ })).toBeOnTheScreen()
  })
})
