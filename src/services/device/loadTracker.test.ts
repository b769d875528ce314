import { Platform } from 'react-native'

import type { NavigationCallback } from '../../../modules/web-host'

import { createLoadTracker } from './loadTracker'

type Callback = NavigationCallback['kind'] | Partial<NavigationCallback>

const ORIGIN = 'https://chat.test'
const PAGE_URL = `${ORIGIN}/c/new`
const PROVIDER_URL = 'https://sso.test/login'
const SUCCESSFUL_LOAD: Callback[] = ['started', 'urlChanged', 'finished']

function translateCallbacks(...callbacks: Callback[]) {
  const loadTracker = createLoadTracker()
  return callbacks.flatMap((callback) => {
    const fields = typeof callback === 'string' ? { kind: callback } : callback
    const defaults = {
      kind: 'started',
      url: PAGE_URL,
      canGoBack: false,
      code: 0,
      errorName: '',
    } as const
    return loadTracker.translateCallback({ ...defaults, ...fields }, ORIGIN)
  })
}

function getEventTypes(...callbacks: Callback[]) {
  return translateCallbacks(...callbacks).map((event) => event.type)
}

function createIosFailure(code: number, errorName = 'NSURLErrorDomain'): Callback {
  return { kind: 'provisionalFailed', code, errorName }
}

afterEach(() => jest.restoreAllMocks())

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform))

  it('reports a successful load', () => {
    expect(translateCallbacks(...SUCCESSFUL_LOAD)).toEqual([
      { type: 'loadStarted', url: PAGE_URL },
      { type: 'urlChanged', url: PAGE_URL, canGoBack: false },
      { type: 'loadFinished', url: PAGE_URL },
    ])
  })

  it('reports a History API change as a URL change only', () => {
    expect(getEventTypes(...SUCCESSFUL_LOAD, 'urlChanged', 'finished').slice(3)).toEqual([
      'urlChanged',
    ])
  })

  it('fails the load when the data store cannot be bound', () => {
    expect(translateCallbacks('dataStoreFailed')).toEqual([
      { type: 'loadFailed', url: PAGE_URL, reason: 'dataStore', isPreviousPageKept: false },
    ])
  })

  it('attributes a 400 after a client certificate request to that certificate', () => {
    const events = translateCallbacks(
      { kind: 'clientCertificateRequested', url: `${ORIGIN}:443` },
      { kind: 'httpError', code: 400 },
    )
    expect(events.at(-1)).toMatchObject({ type: 'loadFailed', reason: 'clientCertificate' })
  })

  it('reports a basic authentication challenge as HTTP 401', () => {
    expect(translateCallbacks({ kind: 'httpError', code: 401 }).at(-1)).toEqual({
      type: 'httpError',
      url: PAGE_URL,
      statusCode: 401,
    })
  })
})

describe('iOS callbacks', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'))

  it('does not finish a load that ended with an HTTP error', () => {
    const eventTypes = getEventTypes(
      'started',
      { kind: 'httpError', code: 502 },
      'urlChanged',
      'finished',
    )
    expect(eventTypes).toEqual(['loadStarted', 'httpError', 'urlChanged'])
  })

  it.each([
    [-1004, 'unreachable'],
    [-1200, 'certificate'],
    [-1202, 'certificate'],
    [-1206, 'clientCertificate'],
  ])('maps error %d to %s', (code, reason) => {
    expect(translateCallbacks('started', createIosFailure(code)).at(-1)).toMatchObject({ reason })
  })

  it('attributes a handshake error after a client certificate request to that certificate', () => {
    const events = translateCallbacks(
      'started',
      'clientCertificateRequested',
      createIosFailure(-1200),
    )
    expect(events.at(-1)).toMatchObject({ reason: 'clientCertificate' })
  })

  it('keeps the previous page after a provisional failure', () => {
    const events = translateCallbacks(...SUCCESSFUL_LOAD, 'started', createIosFailure(-1004))
    expect(events.at(-1)).toMatchObject({ isPreviousPageKept: true })
  })

  it('has no previous page to keep when the first load fails', () => {
    const events = translateCallbacks('started', createIosFailure(-1004))
    expect(events.at(-1)).toMatchObject({ isPreviousPageKept: false })
  })

  it.each([
    [-999, 'NSURLErrorDomain'],
    [102, 'WebKitErrorDomain'],
  ])('completes the progress of cancellation %d and reports no failure', (code, errorName) => {
    const eventTypes = getEventTypes('started', createIosFailure(code, errorName))
    expect(eventTypes).toEqual(['loadStarted', 'loadProgressed'])
  })
})

describe('Android callbacks', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))

  it('starts the load before an HTTP error that precedes its commit', () => {
    const eventTypes = getEventTypes({ kind: 'httpError', code: 502 }, ...SUCCESSFUL_LOAD)
    expect(eventTypes).toEqual(['loadStarted', 'httpError', 'urlChanged'])
  })

  it('reports an HTTP error without a body once', () => {
    const eventTypes = getEventTypes(
      { kind: 'httpError', code: 502 },
      'started',
      { kind: 'failed', code: -1, errorName: 'net::ERR_HTTP_RESPONSE_CODE_FAILURE' },
      'finished',
      'started',
      'finished',
      'urlChanged',
    )
    expect(eventTypes).toEqual(['loadStarted', 'httpError', 'urlChanged'])
  })

  it('finishes a reload that follows an HTTP error', () => {
    const eventTypes = getEventTypes(
      { kind: 'httpError', code: 502 },
      ...SUCCESSFUL_LOAD,
      ...SUCCESSFUL_LOAD,
    )
    expect(eventTypes.at(-1)).toBe('loadFinished')
  })

  it('does not finish a load that failed', () => {
    const eventTypes = getEventTypes(
      'started',
      { kind: 'failed', code: -6 },
      'finished',
      'urlChanged',
    )
    expect(eventTypes).toEqual(['loadStarted', 'loadFailed', 'urlChanged'])
  })

  it.each([
    ['net::ERR_CONNECTION_REFUSED', -6, 'unreachable'],
    ['net::ERR_SSL_PROTOCOL_ERROR', -11, 'certificate'],
    ['net::ERR_BAD_SSL_CLIENT_AUTH_CERT', -11, 'clientCertificate'],
  ])('maps %s (%d) to %s, with the previous page replaced', (errorName, code, reason) => {
    const events = translateCallbacks(...SUCCESSFUL_LOAD, 'started', {
      kind: 'failed',
      code,
      errorName,
    })
    expect(events.at(-1)).toMatchObject({ reason, isPreviousPageKept: false })
  })

  it('fails once for a rejected certificate of the trusted origin', () => {
    expect(translateCallbacks('certificateRejected', 'finished')).toEqual([
      { type: 'loadStarted', url: PAGE_URL },
      { type: 'loadFailed', url: PAGE_URL, reason: 'certificate', isPreviousPageKept: false },
    ])
  })

  it('fails for a rejected certificate of a top-frame redirect target', () => {
    const events = translateCallbacks(
      { kind: 'certificateRejected', url: PROVIDER_URL },
      { kind: 'finished', url: PROVIDER_URL },
    )
    expect(events.at(-1)).toMatchObject({ url: PROVIDER_URL, reason: 'certificate' })
  })

  it('ignores a rejected certificate of a third-party subresource', () => {
    const eventTypes = getEventTypes(
      'started',
      'urlChanged',
      { kind: 'certificateRejected', url: PROVIDER_URL },
      'finished',
    )
    expect(eventTypes).toEqual(['loadStarted', 'urlChanged', 'loadFinished'])
  })

  it('reports nothing for a cancelled navigation', () => {
    expect(getEventTypes({ kind: 'finished', url: PROVIDER_URL })).toEqual([])
  })
})
