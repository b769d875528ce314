import { screen, waitFor, within } from '@testing-library/react-native'

import { ProfileSymbolIcon } from '@/features/profiles/ProfileSymbolIcon'

import { switchProfile } from './support/appScreen'
import { waitForLoginForm } from './support/chatPage'
import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

const PROFILES = [
  { name: 'Home', color: '#2563eb', symbol: 'house' },
  { name: 'Work', color: '#7c3aed', symbol: 'briefcase' },
  { name: 'Lab', color: '#047857', symbol: 'flask' },
] as const

const PROFILE_NAMES = PROFILES.map(({ name }) => name)

async function launchWithThreeProfiles() {
  const server = await startTestServer()
  const testApp = await launchTestApp({
    profiles: PROFILES.map((profile) => ({ ...profile, url: server.url })),
  })
  return { ...testApp, server }
}

describe('the profile bar', () => {
  it("shows only the tapped profile's page", async () => {
    const { isPageVisible } = await launchWithThreeProfiles()

    for (const name of ['Work', 'Lab', 'Home']) {
      await switchProfile(name)

      await waitFor(() => expect(PROFILE_NAMES.filter(isPageVisible)).toEqual([name]))
    }
  })

  it("highlights the tapped chip with its profile's color and symbol", async () => {
    await launchWithThreeProfiles()

    for (const { name, color, symbol } of [...PROFILES].reverse()) {
      await switchProfile(name)

      const selectedTab = screen.getByRole('tab', { selected: true })
      const icon = within(selectedTab).UNSAFE_getByType(ProfileSymbolIcon)
      expect(selectedTab).toHaveAccessibleName(name)
      expect(icon.props.symbol).toBe(symbol)
      expect(icon.parent).toHaveStyle({ backgroundColor: color })
    }
  })

  it('switches between three open pages without loading one again', async () => {
    const { findPage, isPageVisible, server } = await launchWithThreeProfiles()
    for (const name of PROFILE_NAMES) {
      await switchProfile(name)
      await waitForLoginForm(await findPage(name))
    }

    for (const name of PROFILE_NAMES) {
      await switchProfile(name)

      expect(isPageVisible(name)).toBe(true)
    }
    expect(server.activity.documentLoadCount).toBe(PROFILES.length)
  })
})
