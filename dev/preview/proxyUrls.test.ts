import { createProxyUrl, restoreUrl } from './proxyUrls'

describe('createProxyUrl', () => {
  it('gives each data store its own origin', () => {
    expect(createProxyUrl('http://127.0.0.1:3090/c/new?a=1', 'store-a')).toBe(
      'http://store-a-3090.earshot.localhost:3092/c/new?a=1',
    )
  })

  it.each(['http://192.168.1.20:3080', 'https://chat.earshot.test', 'https://localhost'])(
    'returns null for %s',
    (url) => {
      expect(createProxyUrl(url, 'store-a')).toBeNull()
    },
  )
})

describe('restoreUrl', () => {
  it("returns the server's own URL", () => {
    expect(restoreUrl('http://store-a-3090.earshot.localhost:3092/login', '127.0.0.1')).toBe(
      'http://127.0.0.1:3090/login',
    )
  })
})
