import { switchProfile } from './support/appScreen'
import { signIn, waitForComposer, waitForLoginForm } from './support/chatPage'
import { launchTestApp, type LaunchOptions } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

async function launchAndSignInOnHome(options?: LaunchOptions) {
  const { url } = await startTestServer()
  const testApp = await launchTestApp({
    ...options,
    profiles: [
      { name: 'Home', url },
      { name: 'Work', url },
    ],
  })
  await signIn(await testApp.findPage('Home'))
  return testApp
}

describe('two profiles on the same server', () => {
  it('shows the login page on the second after a sign-in on the first', async () => {
    const { findPage } = await launchAndSignInOnHome()

    await switchProfile('Work')

    await waitForLoginForm(await findPage('Work'))
  })

  it('keeps them apart on a phone that has only one data store', async () => {
    const { findPage } = await launchAndSignInOnHome({ hasSeparateDataStores: false })

    await switchProfile('Work')

    await waitForLoginForm(await findPage('Work'))
  })

  it('keeps the first one signed in after a relaunch', async () => {
    const { relaunch } = await launchAndSignInOnHome()

    const { findPage } = await relaunch()

    await waitForComposer(await findPage('Home'))
  })
})
