import { setUpPageScriptFixture, type ServedPage } from '../../dev/page-script/pageScriptFixture'

const { openChat } = setUpPageScriptFixture()

const createBlobUrl = (content: string) =>
  `URL.createObjectURL(new Blob([${content}], { type: 'text/csv;charset=utf-8' }))`

function clickLink({ page }: ServedPage, href: string, click = 'link.click()') {
  return page.evaluate(`{
    const link = Object.assign(document.createElement('a'), { href: ${href}, download: 'tides.csv' })
    ${click}
    URL.revokeObjectURL(link.href)
  }`)
}

async function receiveFile(chat: ServedPage) {
  const { fileName, mimeType } = await chat.waitForEvent('downloadRequested', { isLastChunk: true })
  const chunks = chat.getEvents('downloadRequested').map((event) => event.base64Chunk)
  return { fileName, mimeType, content: Buffer.from(chunks.join(''), 'base64').toString() }
}

it.each([
  'link.click()',
  `link.dispatchEvent(new MouseEvent('click'))`,
  `document.body.appendChild(link).appendChild(document.createElement('span')).click()`,
])('sends the blob of a link that is activated by %s', async (click) => {
  const chat = await openChat()

  await clickLink(chat, createBlobUrl(`'Flut,Ebbe 🌊'`), click)

  expect(await receiveFile(chat)).toEqual({
    fileName: 'tides.csv',
    mimeType: 'text/csv',
    content: 'Flut,Ebbe 🌊',
  })
})

it('sends the content of a data link', async () => {
  const chat = await openChat()

  await clickLink(chat, `'data:text/csv,high%2Clow'`)

  expect((await receiveFile(chat)).content).toBe('high,low')
})

it('sends an empty file', async () => {
  const chat = await openChat()

  await clickLink(chat, createBlobUrl(''))

  expect((await receiveFile(chat)).content).toBe('')
})

it('sends a large file in chunks', async () => {
  const chat = await openChat()

  await clickLink(chat, createBlobUrl(`'0123456'.repeat(300_000)`))

  expect((await receiveFile(chat)).content).toBe('0123456'.repeat(300_000))
})

it('refuses a file above 25 MB', async () => {
  const chat = await openChat()

  await clickLink(chat, createBlobUrl('new Uint8Array(25 * 1024 * 1024 + 1)'))

  expect(await chat.waitForEvent('downloadFailed')).toMatchObject({ reason: 'tooLarge' })
})

it('reports a blob that no longer exists', async () => {
  const chat = await openChat()

  await clickLink(chat, '`blob:${location.origin}/revoked`')

  expect(await chat.waitForEvent('downloadFailed')).toMatchObject({ reason: 'unreadable' })
})
