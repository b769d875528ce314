import { startChatServer, type ChatServer } from '../../dev/chat-server/startChatServer'
import { waitUntil } from '../../dev/page-script/pageDriver'
import {
  launchWebKit,
  type WebKitBrowser,
  type WebKitPage,
} from '../../dev/page-script/webKitBrowser'
import { passwordLogin, totpLogin } from '../../dev/testLogins'
import { generateTotpCode } from '../features/login/totp'

const COMPOSER = `document.getElementById('prompt-textarea')`

let browser: WebKitBrowser
let server: ChatServer
let page: WebKitPage

beforeAll(async () => {
  browser = await launchWebKit()
})
afterEach(async () => {
  await page.close()
  await server.close()
})
afterAll(() => browser.close())

async function submitLogin({ email, password }, serverOptions = {}) {
  server = await startChatServer({ resumeDelaysMs: [0], ...serverOptions })
  page = await browser.openPage(server.url)
  await page.waitForKind('login')
  await page.sendCommand({ type: 'submitLogin', username: email, password })
}

async function openChat(serverOptions = {}) {
  await submitLogin(passwordLogin, serverOptions)
  await page.waitForKind('chat')
}

/** Resolves once the answer's first delta, `At`, has arrived. */
async function startAnswer() {
  const answer = server.queueManualAnswer()
  await page.sendCommand({ type: 'submitQuestion', turnId: 'turn', text: 'When does it open?' })
  answer.sendText('At')
  await page.waitForEvent('answerDelta')
  return answer
}

async function waitForAnswerText() {
  await page.waitForEvent('answerCompleted', { isStopped: false })
  return page.getAnswerText('turn')
}

describe('login', () => {
  it('signs in with a password and a TOTP code', async () => {
    await submitLogin(totpLogin)
    await page.waitForKind('totp')
    const code = generateTotpCode(totpLogin.totpSecret, Date.now())

    await page.sendCommand({ type: 'submitTotpCode', code })

    await page.waitForKind('chat')
    expect(page.getEvents('loginAccepted')).toHaveLength(1)
  })

  it('reports a wrong password', async () => {
    await submitLogin({ ...passwordLogin, password: 'wrong-password' })

    expect(await page.waitForEvent('loginRejected')).toMatchObject({ reason: 'credentials' })
  })
})

describe('a question', () => {
  it('restores the typed draft', async () => {
    await openChat()
    await page.runScript(`${COMPOSER}.focus(); document.execCommand('insertText', false, 'Draft')`)

    await startAnswer()

    expect(await page.runScript(`return ${COMPOSER}.value`)).toBe('Draft')
  })

  it('can be stopped', async () => {
    await openChat()
    await startAnswer()

    await page.sendCommand({ type: 'stopAnswer', turnId: 'turn' })

    await waitUntil(() => server.activity.abortCount === 1)
  })
})

describe('the stream', () => {
  it.each(['resumable', 'legacy'])('passes text on as it arrives (%s)', async (streamProtocol) => {
    await openChat({ streamProtocol })
    const answer = await startAnswer()

    answer.sendText(' six 🌊')
    answer.finish()

    expect(await waitForAnswerText()).toBe('At six 🌊\n\n')
  })

  it('continues with the unseen text after a resume', async () => {
    await openChat()
    const answer = await startAnswer()

    answer.dropConnection()
    answer.sendText(' six.')
    await page.waitForEvent('answerDelta', { text: ' six.' })
    answer.finish()

    expect(await waitForAnswerText()).toBe('At six.\n\n')
  })

  it('reads an answer that finished during a dropped connection', async () => {
    await openChat()
    const answer = await startAnswer()

    answer.dropConnection()
    answer.sendText(' six.')
    answer.finish()

    expect(await waitForAnswerText()).toBe('At six.\n\n')
  })
})

it('sends a blob whose URL is revoked right after the click', async () => {
  await openChat()

  await page.runScript(`const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob(['tides']))
    link.click()
    URL.revokeObjectURL(link.href)`)

  expect(await page.waitForEvent('downloadRequested')).toMatchObject({ base64Chunk: btoa('tides') })
})
