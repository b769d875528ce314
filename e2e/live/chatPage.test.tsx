import { waitFor } from '@testing-library/react-native'

import { switchProfile } from '../support/appScreen'
import { getPageScale, waitForComposer, waitForLoginForm } from '../support/chatPage'

import { exportConversation, typeQuestion } from './support/librechatPage'
import { launchLiveApp } from './support/liveApp'

describe('the chat page', () => {
  it('signs in, and is still signed in after a relaunch', async () => {
    const { relaunch } = await launchLiveApp()

    const { findPage } = await relaunch()

    await waitForComposer(await findPage('Home'))
  })

  it('shows the login form on a second profile of the same server', async () => {
    const { findPage } = await launchLiveApp()

    await switchProfile('Work')

    await waitForLoginForm(await findPage('Work'))
  })

  it('renders at a saved zoom of 150 % after a relaunch', async () => {
    const { app, getProfile, relaunch } = await launchLiveApp()
    await app.profiles.updateProfile(getProfile('Home').id, { zoom: 150 })

    const page = await (await relaunch()).findPage('Home')
    await waitForComposer(page)

    await waitFor(async () => expect(await getPageScale(page)).toBeCloseTo(1.5))
  })

  it('hands a conversation export to the share sheet', async () => {
    const { services, page } = await launchLiveApp()
    await typeQuestion(page, 'Give me a short fact about the sea.')

    await exportConversation(page)

    await waitFor(() =>
      expect(services.webHost.sharedFiles).toMatchObject([
        { fileName: expect.stringMatching(/.\.\w+$/), base64Content: expect.stringMatching(/./) },
      ]),
    )
  })
})
