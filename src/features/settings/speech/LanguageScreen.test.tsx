import { fireEvent, screen } from '@testing-library/react-native'

import { pressByRole, renderSettings } from '../../../../dev/renderSettings'

function searchLanguages(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search languages'), query)
}

describe('LanguageScreen', () => {
  it('selects the language of the phone by default', async () => {
    await renderSettings('/settings/language')

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Same as the phone/)
  })

  it('saves the chosen language', async () => {
    const { voiceSettings } = await renderSettings('/settings/language')

    await pressByRole('radio', /German/)

    expect(voiceSettings.getLanguage()).toBe('de-DE')
  })

  it('finds a language by its own name, without accents', async () => {
    await renderSettings('/settings/language')

    searchLanguages('francais ')

    expect(screen.getByRole('radio')).toHaveTextContent(/French \(France\)/)
  })

  it('says when nothing matches the search', async () => {
    await renderSettings('/settings/language')

    searchLanguages('Klingon')

    expect(screen.getByText(/^Nothing matches “Klingon”/)).toBeOnTheScreen()
  })

  it('lists the languages of the voices when the recognizer lists none', async () => {
    await renderSettings('/settings/language', {
      configureServices: ({ recognizer }) => {
        recognizer.languages = []
      },
    })

    expect(screen.getByRole('radio', { name: /German \(Germany\)/ })).toBeOnTheScreen()
  })
})
