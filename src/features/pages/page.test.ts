import { launchHeadlessApp, SERVER_URL } from '../../../dev/headlessApp'

import { getAvailability } from './pageState'

async function openChat(fields) {
  const app = await launchHeadlessApp()
  const profile = await app.addProfile(fields)
  const scriptedPage = app.mountPage(profile.id)
  await scriptedPage.showKind('chat')
  return { app, profile, getState: scriptedPage.page.store.getState, ...scriptedPage }
}

describe('availability', () => {
  it.each([
    ['ready', { type: 'loadProgressed', progress: 1 }],
    ['unreachable', { type: 'httpError', url: SERVER_URL, statusCode: 503 }],
    ['unreachable', { type: 'loadFailed', url: SERVER_URL, reason: 'certificate' }],
    ['signedOut', { type: 'httpError', url: SERVER_URL, statusCode: 401 }],
    ['signedOut', { type: 'loadFinished', url: 'https://auth.example.org/' }],
  ])('is %s after %j', async (expectedAvailability, event) => {
    const { webView, getState } = await openChat()

    webView.emitEvent(event)

    expect(getAvailability(getState(), SERVER_URL)).toBe(expectedAvailability)
  })

  it('is pending once a question meets an expired session', async () => {
    const { sendEvent, getState } = await openChat()

    await sendEvent({ type: 'answerFailed', turnId: '1', reason: 'signedOut' })

    expect(getAvailability(getState(), SERVER_URL)).toBe('pending')
  })

  it('is ready when the connection returns to a document that a failed load kept', async () => {
    const { page, webView, sendEvent, getState } = await openChat()
    page.loadServerUrl()
    webView.emitEvent({
      type: 'loadFailed',
      url: SERVER_URL,
      reason: 'unreachable',
      isPreviousPageKept: true,
    })

    await sendEvent({ type: 'connectionChanged', isConnected: true })

    expect(getAvailability(getState(), SERVER_URL)).toBe('ready')
  })

  it('is pending once the window that held the document has closed', async () => {
    const { unmountView, getState } = await openChat()

    unmountView()

    expect(getAvailability(getState(), SERVER_URL)).toBe('pending')
  })
})

it("recognizes Google's refusal of web views", async () => {
  const { webView, getState } = await openChat()
  const url =
    'https://accounts.google.com/signin/oauth/error?authError=ChRkaXNhbGxvd2VkX3VzZXJhZ2VudBJ'

  webView.emitEvent({ type: 'loadFinished', url })

  expect(getState().failure.reason).toBe('webViewRefused')
})

it('reports a redirect to public http', async () => {
  const { webView, getState } = await openChat()

  webView.options.shouldLoadUrl({
    url: 'http://auth.example.org/',
    isTopFrame: true,
    isLinkActivation: false,
  })

  expect(getState().failure.reason).toBe('insecureRedirect')
})

it('keeps the block page when a retry meets the same certificate', async () => {
  const { page, webView, getState } = await openChat()
  const certificateFailure = {
    type: 'loadFailed',
    url: SERVER_URL,
    reason: 'certificate',
    isPreviousPageKept: true,
  }
  webView.emitEvent(certificateFailure)
  webView.loadUrl = () => webView.emitEvent(certificateFailure)

  await page.reloadPage()

  expect(getState().failure.reason).toBe('certificate')
})

it('keeps a lost connection that a cached document reports before it has loaded', async () => {
  const { webView, sendEvent, showKind, getState } = await openChat()
  webView.emitEvent({ type: 'loadStarted', url: SERVER_URL })
  await showKind('loading', 'document-2')
  await sendEvent({ type: 'connectionChanged', isConnected: false })

  webView.emitEvent({ type: 'loadFinished', url: SERVER_URL })

  expect(getState().failure?.reason).toBe('unreachable')
})

it('forgets a lost connection that the previous document reported', async () => {
  const { webView, sendEvent, showKind, getState } = await openChat()
  webView.emitEvent({ type: 'loadStarted', url: SERVER_URL })
  await sendEvent({ type: 'connectionChanged', isConnected: false })
  await showKind('loading', 'document-2')

  webView.emitEvent({ type: 'loadFinished', url: SERVER_URL })

  expect(getState().failure).toBeNull()
})

it('clears the failure when the connection returns', async () => {
  const { sendEvent, getState } = await openChat()
  await sendEvent({ type: 'connectionChanged', isConnected: false })

  await sendEvent({ type: 'connectionChanged', isConnected: true })

  expect(getState().failure).toBeNull()
})

it('loads a page without content again on return to the app', async () => {
  const { app, webView } = await openChat()
  webView.emitEvent({ type: 'httpError', url: SERVER_URL, statusCode: 502 })

  app.services.system.setForeground(true)

  expect(webView.loadedUrls).toEqual([SERVER_URL])
})

it('stops restarting a page whose process ends twice within 10 s', async () => {
  const { app, profile, webView, getState } = await openChat()
  webView.emitEvent({ type: 'processTerminated' })

  app.mountPage(profile.id).webView.emitEvent({ type: 'processTerminated' })

  expect(getState().failure.reason).toBe('crashed')
})

it('ignores the events of a web view that has been replaced', async () => {
  const { webView, showKind, getState } = await openChat()
  webView.emitEvent({ type: 'processTerminated' })

  await showKind('login')

  expect(getState().kind).toBe('loading')
})

it('sends the zoom once for each document', async () => {
  const { showKind, commands } = await openChat({ zoom: 150 })

  await showKind('login')
  await showKind('login', 'document-2')

  expect(commands.filter(({ type }) => type === 'setZoom')).toHaveLength(2)
})

it('flushes the cookies when the app goes to the background', async () => {
  const { app, profile } = await openChat()
  app.services.webHost.flushedDataStoreIds.length = 0

  app.services.system.setForeground(false)

  expect(app.services.webHost.flushedDataStoreIds).toEqual([profile.dataStoreId])
})

describe('a download', () => {
  const chunk = {
    type: 'downloadRequested',
    downloadId: '1',
    fileName: 'chat.json',
    mimeType: 'application/json',
  }

  it('is shared as one file', async () => {
    const { app, sendEvent } = await openChat()

    await sendEvent({ ...chunk, base64Chunk: 'AAAA', isLastChunk: false })
    await sendEvent({ ...chunk, base64Chunk: 'BBBB', isLastChunk: true })

    expect(app.services.webHost.sharedFiles).toEqual([
      { fileName: 'chat.json', mimeType: 'application/json', base64Content: 'AAAABBBB' },
    ])
  })

  it('is refused above 25 MB', async () => {
    const { app, sendEvent } = await openChat()

    for (let index = 1; index <= 40; index += 1) {
      await sendEvent({ ...chunk, base64Chunk: 'A'.repeat(900_000), isLastChunk: index === 40 })
    }

    expect(app.getToastMessages()).toEqual([expect.stringContaining('over 25 MB')])
  })
})
