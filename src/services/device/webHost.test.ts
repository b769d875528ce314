import { createWebHost } from './webHost'

const mockModule = {
  createWindowlessWebView: jest.fn(),
  destroyWindowlessWebView: jest.fn(),
  resolveNavigation: jest.fn(),
  evaluateScript: jest.fn(),
  loadUrl: jest.fn(),
  shareFile: jest.fn(),
  addListener: jest.fn(),
}
jest.mock('../../../modules/web-host', () => ({ getWebHostModule: () => mockModule }))
jest.mock('@/lib/logError')

const ORIGIN = 'https://chat.test'
const listeners = new Set<(event: object) => void>()

function createWebView() {
  const options = {
    dataStoreId: 'store-a',
    initialUrl: ORIGIN,
    trustedOrigin: ORIGIN,
    script: 'pageScript()',
    shouldLoadUrl: jest.fn(() => false),
    onEvent: jest.fn(),
  }
  const webView = createWebHost().createWindowlessWebView(options)
  const [webViewId] = mockModule.createWindowlessWebView.mock.lastCall
  const emitEvent = (event: object) =>
    listeners.forEach((listener) => listener({ webViewId, ...event }))
  return { ...options, webView, webViewId, emitEvent }
}

beforeEach(() => {
  listeners.clear()
  for (const mockFunction of Object.values(mockModule))
    mockFunction.mockReset().mockResolvedValue(undefined)
  mockModule.addListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
})

describe('windowless web view', () => {
  it('loads initialUrl with the data store and the script', () => {
    const { webViewId } = createWebView()
    expect(mockModule.createWindowlessWebView).toHaveBeenCalledWith(
      webViewId,
      'store-a',
      'pageScript()',
    )
    expect(mockModule.loadUrl).toHaveBeenCalledWith(webViewId, ORIGIN)
  })

  it('has an id that no React tag can have', () => {
    expect(createWebView().webViewId).toBeLessThan(0)
  })

  it('answers a navigation request with the result of shouldLoadUrl', () => {
    const { webViewId, emitEvent } = createWebView()
    emitEvent({
      kind: 'navigationRequested',
      requestId: 7,
      url: 'http://other.test',
      isTopFrame: true,
    })
    expect(mockModule.resolveNavigation).toHaveBeenCalledWith(webViewId, 7, false)
  })

  it('translates navigation callbacks to load events', () => {
    const { emitEvent, onEvent } = createWebView()
    for (const kind of ['started', 'urlChanged', 'finished']) emitEvent({ kind, url: ORIGIN })
    expect(onEvent).toHaveBeenLastCalledWith({ type: 'loadFinished', url: ORIGIN })
  })

  it('delivers a message only to the web view that sent it', () => {
    const [sender, otherWebView] = [createWebView(), createWebView()]
    sender.emitEvent({ kind: 'messageReceived', senderUrl: ORIGIN, data: '{}' })
    expect(sender.onEvent).toHaveBeenCalledWith({
      type: 'messageReceived',
      senderUrl: ORIGIN,
      data: '{}',
    })
    expect(otherWebView.onEvent).not.toHaveBeenCalled()
  })

  it('fails the load when the data store cannot be bound', async () => {
    mockModule.createWindowlessWebView.mockRejectedValue(new Error('Invalid dataStoreId'))
    const { onEvent } = createWebView()
    const event = await new Promise((resolve) => onEvent.mockImplementation(resolve))
    expect(event).toMatchObject({ type: 'loadFailed', reason: 'dataStore' })
  })

  it('delivers no event after destroy', () => {
    const { webView, emitEvent, onEvent } = createWebView()
    webView.destroy()
    emitEvent({ kind: 'processTerminated' })
    expect(onEvent).not.toHaveBeenCalled()
  })
})

describe('shareFile', () => {
  it('passes a safe file name', async () => {
    await createWebHost().shareFile({
      fileName: 'a/b.md',
      mimeType: 'text/markdown',
      base64Content: 'AA==',
    })
    expect(mockModule.shareFile).toHaveBeenCalledWith('a_b.md', 'text/markdown', 'AA==')
  })

  it('shares an untyped blob as binary data', async () => {
    await createWebHost().shareFile({ fileName: 'a.bin', mimeType: '', base64Content: 'AA==' })
    expect(mockModule.shareFile).toHaveBeenCalledWith('a.bin', 'application/octet-stream', 'AA==')
  })
})
