import { URL as ExpoUrl } from 'whatwg-url-minimum'

import { createVoiceLink, parseChatLink } from './chatLink'

describe.each([
  ['Node', URL],
  ['Expo', ExpoUrl],
])("with %s's URL class", (_, UrlClass) => {
  const NodeUrl = URL
  beforeEach(() => (globalThis.URL = UrlClass))
  afterEach(() => (globalThis.URL = NodeUrl))

  it.each([
    ['app://chat?profile=abc&voice=1', 'abc', true],
    ['earshot://chat?voice=1&profile=abc', 'abc', true],
    ['EARSHOT://Chat/?profile=abc&voice=true', 'abc', true],
    ['earshot:///chat?profile=abc', 'abc', false],
    [' earshot://chat?profile=&voice=0\n', null, false],
    ['earshot://chat?voice=1&prompt=Hello&url=https://example.com', null, true],
    [createVoiceLink('a&b=c'), 'a&b=c', true],
  ])('parses %j', (url, profileId, startsVoice) => {
    expect(parseChatLink(url)).toEqual({ profileId, startsVoice })
  })

  it.each(['earshot://settings', 'earshot://chat/other', 'https://chat?voice=1', 'chat'])(
    'ignores %j',
    (url) => {
      expect(parseChatLink(url)).toBeNull()
    },
  )
})
