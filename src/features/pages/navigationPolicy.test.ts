import { decideNavigation, decideWindow } from './navigationPolicy'

const serverUrl = 'https://chat.example.com/app'
const providerUrl = 'https://auth.example.org/authorize'
const loginUrl = `${providerUrl}?redirect_uri=${encodeURIComponent(`${serverUrl}/callback`)}`

describe('decideNavigation', () => {
  it.each([
    ['link', `${serverUrl}/c/new`, 'load'],
    ['link', 'https://news.example.org/', 'openInSystem'],
    ['link', 'https://chat.example.com:8443/', 'openInSystem'],
    ['link', 'https://chat.example.com.example.org/', 'openInSystem'],
    ['link', loginUrl, 'load'],
    ['link', `${providerUrl}?redirect_uri=https://other.example.org/`, 'openInSystem'],
    ['link', 'http://news.example.org/', 'openInSystem'],
    ['link', 'mailto:admin@example.com', 'openInSystem'],
    ['link', 'tel:+15555550100', 'openInSystem'],
    ['link', 'earshot://chat?voice=1', 'block'],
    ['link', 'app://chat?voice=1', 'block'],
    ['link', 'intent://chat#Intent;scheme=earshot;end', 'block'],
    ['link', 'javascript:void(0)', 'block'],
    ['link', 'file:///etc/hosts', 'block'],
    ['link', 'not a url', 'block'],
    ['redirect', providerUrl, 'load'],
    ['redirect', 'http://192.168.1.5:9091/', 'load'],
    ['redirect', 'http://auth.example.org/', 'blockInsecure'],
    ['redirect', 'about:blank', 'load'],
    ['redirect', 'data:text/html,page', 'block'],
    ['frame', 'https://challenges.example.org/', 'load'],
    ['frame', 'about:srcdoc', 'load'],
    ['frame', 'http://ads.example.org/', 'block'],
    ['frame', 'mailto:admin@example.com', 'block'],
    ['frame', 'earshot://chat?voice=1', 'block'],
  ])('routes a %s to %s on the server as %s', (cause, url, expectedDecision) => {
    const request = { url, isTopFrame: cause !== 'frame', isLinkActivation: cause === 'link' }

    expect(decideNavigation(request, { serverUrl, currentUrl: serverUrl })).toBe(expectedDecision)
  })

  it('keeps a link between two identity providers in the web view', () => {
    const request = { url: 'https://sso.example.net/', isTopFrame: true, isLinkActivation: true }

    expect(decideNavigation(request, { serverUrl, currentUrl: providerUrl })).toBe('load')
  })
})

describe('decideWindow', () => {
  it.each([
    [`${serverUrl}/api/mcp/calendar/oauth/initiate`, 'openSignInSheet'],
    [loginUrl, 'openSignInSheet'],
    [loginUrl.replace('https://auth', 'http://auth'), 'openInSystem'],
    [providerUrl, 'openInSystem'],
    ['mailto:admin@example.com', 'openInSystem'],
    [`earshot://chat?redirect_uri=${serverUrl}`, 'block'],
    ['blob:https://chat.example.com/7b1f0c52', 'block'],
    ['about:blank', 'block'],
  ])('routes %s as %s', (url, expectedDecision) => {
    expect(decideWindow(url, serverUrl)).toBe(expectedDecision)
  })
})
