import { screen } from '@testing-library/react-native'

import { pressByRole, renderSettings } from '../../../../dev/renderSettings'

describe('AboutScreen', () => {
  it.each([
    /^Version 1\.0\.0$/,
    /not affiliated/,
    /responsible for it and its content/,
    /no analytics/,
    /non-commercial use/,
  ])('states %s', async (expectedText) => {
    await renderSettings('/settings/about')

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('leads to the open-source notices', async () => {
    await renderSettings('/settings/about')

    await pressByRole('button', 'Open-source notices')

    expect(screen.getByText('Geist and Geist Mono')).toBeOnTheScreen()
  })
})
