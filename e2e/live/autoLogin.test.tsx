import { screen } from '@testing-library/react-native'

import { reloadFromMenu } from '../support/appScreen'
import { waitForComposer, waitForLoginForm } from '../support/chatPage'
import { launchTestApp, type TestApp } from '../support/launchTestApp'

import { logOut } from './support/librechatPage'
import { launchLiveApp } from './support/liveApp'
import { readLiveSettings } from './support/liveSettings'

const { url, email, password, totpSecret } = readLiveSettings()

async function saveLogin({ app, getProfile }: TestApp, savedPassword: string) {
  const profile = getProfile('Home')
  await app.savedLogins.saveLogin(profile, { username: email, password: savedPassword, totpSecret })
  await app.profiles.updateProfile(profile.id, { autoLogin: true })
}

function countRequests({ requests }: TestApp, path: string) {
  return requests.filter((request) => request.url === `${url}/${path}`).length
}

describe('auto-login', () => {
  it('signs in after an expired session, with one biometric prompt and no typing', async () => {
    const firstLaunch = await launchLiveApp()
    await saveLogin(firstLaunch, password)
    // The browser does the same when the refresh cookie expires.
    await firstLaunch.page.context().clearCookies()

    const testApp = await firstLaunch.relaunch()
    await waitForComposer(await testApp.findPage('Home'))

    expect(testApp.services.biometrics.promptMessages).toHaveLength(1)
    expect(countRequests(testApp, 'api/auth/login')).toBe(1)
    expect(countRequests(testApp, 'api/auth/2fa/verify-temp')).toBe(totpSecret ? 1 : 0)
  })

  it('stays signed out after a logout, also after a relaunch', async () => {
    const firstLaunch = await launchLiveApp()
    await saveLogin(firstLaunch, password)

    await logOut(firstLaunch.page)
    await screen.findByText('You signed out')
    const testApp = await firstLaunch.relaunch()

    await waitForLoginForm(await testApp.findPage('Home'))
    await screen.findByText('You signed out')
    expect(firstLaunch.services.biometrics.promptMessages).toEqual([])
    expect(countRequests(testApp, 'api/auth/login')).toBe(0)
  })

  it('makes exactly two attempts with a wrong password, and none after a reload', async () => {
    const testApp = await launchTestApp({ profiles: [{ name: 'Home', url }] })
    await saveLogin(testApp, `wrong-${password}`)
    await screen.findByText('Automatic sign-in stopped')
    const page = await testApp.findPage('Home')

    const whenReloaded = page.waitForEvent('load')
    await reloadFromMenu()
    await whenReloaded
    await waitForLoginForm(page)

    await screen.findByText('Automatic sign-in stopped')
    expect(countRequests(testApp, 'api/auth/login')).toBe(2)
  })
})
