import { getLanguageName, sortLanguages } from './languageNames'

describe('getLanguageName', () => {
  it.each([
    ['en-GB', 'English (UK)'],
    ['de', 'German'],
    ['de_at', 'German (Austria)'],
    ['es-419', 'Spanish (Latin America)'],
    ['zh-Hant-TW', 'Chinese (Taiwan)'],
    ['cmn-Hans-CN', 'Chinese (China)'],
    ['fr-NC', 'French (NC)'],
    ['tlh-XX', 'tlh-XX'],
  ])('names %s as %s', (language, expectedName) => {
    expect(getLanguageName(language)).toBe(expectedName)
  })
})

describe('sortLanguages', () => {
  it('sorts by name rather than by tag', () => {
    expect(sortLanguages(['de-DE', 'es-ES', 'nl-NL'])).toEqual(['nl-NL', 'de-DE', 'es-ES'])
  })

  it('keeps the last of two tags with the same name', () => {
    expect(sortLanguages(['hi-IN-translit', 'hi-IN'])).toEqual(['hi-IN'])
  })
})
