import { BRIDGE_SCRIPT } from '../../dev/page-script/chromiumPage'
import { waitUntil } from '../../dev/page-script/pageDriver'
import { setUpPageScriptFixture, type ServedPage } from '../../dev/page-script/pageScriptFixture'

const { openChat } = setUpPageScriptFixture()

const VIEWPORT_META = 'meta[name="viewport"]'

async function waitForLayoutWidth({ page }: ServedPage, expectedWidth: number) {
  await waitUntil(async () => (await page.evaluate('visualViewport.width')) === expectedWidth)
}

async function openPageWithoutMeta() {
  const chat = await openChat()
  await chat.page.route('**/plain', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<!doctype html><p>Text' }),
  )
  await chat.page.goto(`${chat.server.url}/plain`)
  await chat.waitForEvent('pageStateChanged', { kind: 'chat' })
  await chat.waitForKind('loading')
  return chat
}

it.each([
  [50, 780],
  [150, 260],
  [200, 195],
])('lays the page out for %d %% at a width of %d', async (zoomPercent, expectedWidth) => {
  const chat = await openChat()

  await chat.sendCommand({ type: 'setZoom', zoomPercent })

  await waitForLayoutWidth(chat, expectedWidth)
  expect(await chat.page.evaluate('document.documentElement.clientWidth')).toBe(expectedWidth)
})

it('keeps the zoom after a rotation', async () => {
  const chat = await openChat()
  await chat.sendCommand({ type: 'setZoom', zoomPercent: 200 })

  await chat.page.setViewportSize({ width: 844, height: 390 })

  await waitForLayoutWidth(chat, 422)
})

it("restores the page's own viewport at 100 %", async () => {
  const chat = await openChat()
  const meta = chat.page.locator(VIEWPORT_META)
  const originalContent = await meta.getAttribute('content')
  await chat.sendCommand({ type: 'setZoom', zoomPercent: 150 })

  await chat.sendCommand({ type: 'setZoom', zoomPercent: 100 })

  expect(await meta.getAttribute('content')).toBe(originalContent)
})

it('applies a zoom that was set before the head was parsed', async () => {
  const setZoomOnFirstEvent = `ReactNativeWebView.postMessage = (message) => {
    ${BRIDGE_SCRIPT}
    const { documentId } = JSON.parse(message)
    const command = { type: 'setZoom', zoomPercent: 150 }
    queueMicrotask(() => runEarshotCommand({ commandId: 'zoom', documentId, command }))
  }`

  const chat = await openChat({
    startScripts: (pageScript) => [BRIDGE_SCRIPT, setZoomOnFirstEvent, pageScript],
  })

  await waitForLayoutWidth(chat, 260)
})

it('applies the zoom again when the page rewrites its viewport', async () => {
  const chat = await openChat()
  await chat.sendCommand({ type: 'setZoom', zoomPercent: 150 })

  await chat.page.evaluate(`document.querySelector('${VIEWPORT_META}').content = 'width=500'`)

  expect(await chat.page.locator(VIEWPORT_META).getAttribute('content')).toContain('scale=1.5')
})

it('zooms a page that has no viewport meta', async () => {
  const chat = await openPageWithoutMeta()

  await chat.sendCommand({ type: 'setZoom', zoomPercent: 150 })

  await waitForLayoutWidth(chat, 260)
})

it('restores the default layout of a page that has no viewport meta', async () => {
  const chat = await openPageWithoutMeta()
  await chat.sendCommand({ type: 'setZoom', zoomPercent: 150 })

  await chat.sendCommand({ type: 'setZoom', zoomPercent: 100 })

  await waitUntil(() => chat.page.evaluate('document.documentElement.clientWidth === 980'))
})
