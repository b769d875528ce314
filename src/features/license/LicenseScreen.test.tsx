import { screen } from '@testing-library/react-native'

import { pressByRole, renderSettings } from '../../../dev/renderSettings'

const CONFIRM_BUTTON = /^Confirm commercial use/

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
})

function renderWithUnreachableStore() {
  return renderSettings('/settings/license', {
    configureServices: ({ billing }) => {
      billing.mode = 'failure'
    },
  })
}

describe('LicenseScreen', () => {
  it('shows the prices of the store', async () => {
    await renderSettings('/settings/license')

    expect(screen.getByRole('button', { name: 'Confirm commercial use ($19.99)' })).toBeEnabled()
    expect(screen.getByRole('button', { name: /Support with coffee/ })).toHaveTextContent(/\$2\.99/)
  })

  it('replaces the purchase button with the confirmation date', async () => {
    await renderSettings('/settings/license')

    await pressByRole('button', CONFIRM_BUTTON)

    expect(screen.getByText(/^Confirmed on \d+ \w+ \d{4}\./)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: CONFIRM_BUTTON })).toBeNull()
  })

  it('says that a purchase is pending', async () => {
    const { services } = await renderSettings('/settings/license')
    services.billing.mode = 'pending'

    await pressByRole('button', CONFIRM_BUTTON)

    expect(screen.getByRole('heading', { name: 'Purchase pending' })).toBeOnTheScreen()
  })

  it('says when there is nothing to restore', async () => {
    await renderSettings('/settings/license')

    await pressByRole('button', 'Restore purchase')

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen()
  })

  it('thanks for repeated tips with their count', async () => {
    await renderSettings('/settings/license')

    await pressByRole('button', /Support with coffee/)
    await pressByRole('button', /Support with coffee/)

    expect(screen.getByText('You have bought 2 coffees. Thank you.')).toBeOnTheScreen()
  })

  it('sells nothing while the store is unavailable', async () => {
    await renderWithUnreachableStore()

    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: CONFIRM_BUTTON })).toBeDisabled()
  })

  it('connects again on Retry', async () => {
    const { services } = await renderWithUnreachableStore()
    services.billing.mode = 'success'

    await pressByRole('button', 'Retry')

    expect(screen.getByRole('button', { name: CONFIRM_BUTTON })).toBeEnabled()
  })

  it('opens a prefilled mail draft for a company license', async () => {
    const { services } = await renderSettings('/settings/license')

    await pressByRole('button', 'Request a company license')

    expect(services.system.openedUrls).toEqual([
      expect.stringMatching(
        /^mailto:licenses@earshot\.test\?subject=Earshot%20company%20license&body=Hello/,
      ),
    ])
  })

  it('shows the address when there is no mail app', async () => {
    const { services } = await renderSettings('/settings/license')
    services.system.canOpenUrls = false

    await pressByRole('button', 'Request a company license')

    expect(screen.getByRole('button', { name: 'licenses@earshot.test' })).toBeOnTheScreen()
  })
})
