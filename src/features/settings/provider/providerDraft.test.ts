import { parseProviderDraft } from './providerDraft'

const SAVED_BASE_URL = 'https://speech.test/v1'
const DRAFT = { baseUrl: SAVED_BASE_URL, model: 'speech-1', voice: 'aria', apiKey: 'key' }

describe('parseProviderDraft', () => {
  it('normalizes pasted text', () => {
    const draft = {
      baseUrl: 'speech.test/v1/',
      model: ' speech-1',
      voice: 'aria ',
      apiKey: 'key\n',
    }

    expect(parseProviderDraft(draft, null).fields).toEqual(DRAFT)
  })

  it('removes the endpoint path from the address', () => {
    const draft = { ...DRAFT, baseUrl: `${SAVED_BASE_URL}/audio/speech` }

    expect(parseProviderDraft(draft, null).fields?.baseUrl).toBe(SAVED_BASE_URL)
  })

  it.each([
    ['baseUrl', ''],
    ['baseUrl', 'http://example.com'],
    ['model', ' '],
    ['voice', ''],
    ['apiKey', ''],
    ['apiKey', 'two words'],
    ['apiKey', 'sk-abc…'],
  ])('rejects %s "%s" with an error for that field', (field, text) => {
    expect(parseProviderDraft({ ...DRAFT, [field]: text }, null)).toEqual({
      fields: null,
      errors: { [field]: expect.any(String) },
    })
  })

  it('keeps the saved key for another path on the same origin', () => {
    const draft = { ...DRAFT, baseUrl: 'https://speech.test/v2', apiKey: '' }

    expect(parseProviderDraft(draft, SAVED_BASE_URL).fields?.apiKey).toBeNull()
  })

  it.each(['https://other.test/v1', 'https://speech.test:8443/v1'])(
    'requires the key again for %s',
    (baseUrl) => {
      const { errors } = parseProviderDraft({ ...DRAFT, baseUrl, apiKey: '' }, SAVED_BASE_URL)

      expect(errors.apiKey).toMatch(/only for speech\.test/)
    },
  )
})
