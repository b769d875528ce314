import { URL as NodeUrl } from 'node:url'

import fc from 'fast-check'
import { URL as ExpoUrl } from 'whatwg-url-minimum'

import { parseBaseUrl, parseServerUrl } from './serverUrl'
// The expected results in this file are model-labelled.
import cases from './serverUrl.cases.json'

const SERVER_URL = 'https://chat.example.com'

describe.each([
  ['Node', NodeUrl],
  ['Expo', ExpoUrl],
])('with the URL implementation of %s', (_runtime, urlImplementation) => {
  const originalUrl = globalThis.URL

  beforeAll(() => {
    Object.assign(globalThis, { URL: urlImplementation })
  })

  afterAll(() => {
    Object.assign(globalThis, { URL: originalUrl })
  })

  describe('parseServerUrl', () => {
    it.each(cases)('parses case $id', ({ input, expected }) => {
      expect(parseServerUrl(input)).toEqual(expected)
    })

    it.each([
      '\u200bhttps://chat.exam\u00adple.com\ufeff',
      '\u202ahttps://chat.example.com\u202c\u00a0',
      'ｈｔｔｐｓ：／／ｃｈａｔ．example。com',
      '<https://chat.example.com>',
      '"https://chat.example.com/"',
      '„chat.example.com“',
      '`chat.example.com`',
      '(https://chat.example.com).',
      '[Our chat](https://chat.example.com/c/new)',
      'https://chat.example.com./',
    ])('removes the paste artifacts of %j', (input) => {
      expect(parseServerUrl(input)).toEqual({ url: SERVER_URL })
    })

    it.each([
      'https//',
      'https:/',
      'https:',
      'https;//',
      'https:///',
      'https: //',
      'https:\\\\',
      '//',
    ])('accepts the scheme typed as %s', (prefix) => {
      expect(parseServerUrl(`${prefix}chat.example.com`)).toEqual({ url: SERVER_URL })
    })

    it.each([
      '/c',
      '/c/new?endpoint=agents',
      '/c/new/#latest',
      '/#/login',
      '/share/Xy_12',
      '/search?q=two words',
      '/register',
      '/forgot-password',
      '/reset-password?token=abc',
      '/verify?token=abc',
      '/login/2fa/setup',
      '/oauth/success',
      '/agents',
      '/agents/finance',
      '/d/prompts',
      '/d/prompts/66f1',
      '/prompts/new',
      '/skills/66f1/edit',
      '/projects/66f1',
      '/insights',
    ])('removes the chat route %s', (route) => {
      expect(parseServerUrl(`${SERVER_URL}/team${route}`)).toEqual({ url: `${SERVER_URL}/team` })
    })

    it('keeps a subpath that has the name of a route', () => {
      expect(parseServerUrl(`${SERVER_URL}/agents/c/new`)).toEqual({ url: `${SERVER_URL}/agents` })
    })

    it('keeps a host that has the name of a route', () => {
      expect(parseServerUrl('https://search')).toEqual({ url: 'https://search' })
    })

    it('converts an upper-case, decomposed host to punycode', () => {
      expect(parseServerUrl('BU\u0308CHER.example.org')).toEqual({
        url: 'https://xn--bcher-kva.example.org',
      })
    })

    it('defaults to https for a local host on port 443', () => {
      expect(parseServerUrl('192.168.1.20:443')).toEqual({ url: 'https://192.168.1.20' })
    })

    it('keeps the brackets of an IPv6 address without a scheme', () => {
      expect(parseServerUrl('[::1]')).toEqual({ url: 'http://[::1]' })
    })

    it.each([
      'https://',
      'https',
      '/c/new',
      '3080',
      '192.168.1',
      '192.168.1.020',
      '192.168.1.256',
      'chat..example.com',
      'chat,example.com',
      'chat.example.com:0',
      'chat.example.com:port',
      'https://https://chat.example.com',
      'https://chat.example.com/ is the address',
    ])('rejects %s as invalid', (input) => {
      expect(parseServerUrl(input)).toEqual({ error: 'invalidUrl' })
    })

    it.each(['javascript:void(0)', 'mailto:ann@example.org', 'htps://chat.example.com'])(
      'rejects the scheme of %s',
      (input) => {
        expect(parseServerUrl(input)).toEqual({ error: 'unsupportedScheme' })
      },
    )

    it('rejects credentials without a scheme', () => {
      expect(parseServerUrl('ann:secret@chat.example.com')).toEqual({ error: 'credentialsInUrl' })
    })

    it('returns a result for any input', () => {
      const inputs = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.webUrl())
      fc.assert(
        fc.property(inputs, (input) => {
          expect(() => parseServerUrl(input)).not.toThrow()
        }),
        { seed: 1, numRuns: 1000 },
      )
    })
  })

  describe('parseBaseUrl', () => {
    it('keeps a path that is a chat route', () => {
      expect(parseBaseUrl('speech.example.com/v1/agents/')).toEqual({
        url: 'https://speech.example.com/v1/agents',
      })
    })

    it('requires https for a public host', () => {
      expect(parseBaseUrl('http://speech.example.com/v1')).toEqual({ error: 'httpsRequired' })
    })
  })
})
