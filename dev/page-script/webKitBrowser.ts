import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'

import { createPageScript } from '@/page-script/injection'

import { createPageDriver, waitUntil, type PageDriver } from './pageDriver'

const BRIDGE_SCRIPT = `window.messages = []
window.ReactNativeWebView = { postMessage: (message) => messages.push(message) }`

export interface WebKitPage extends PageDriver {
  /** Runs `body` as a function and resolves with what it returns. */
  runScript(body: string): Promise<unknown>
  close(): Promise<void>
}

export interface WebKitBrowser {
  /**
   * Opens the server in a new session. WebDriver has no document-start scripts, so the page script
   * is injected after the load, and into this document only.
   */
  openPage(serverUrl: string): Promise<WebKitPage>
  close(): Promise<void>
}

/** Starts WebKitGTK's WebDriver server, which needs an X display. */
export async function launchWebKit(): Promise<WebKitBrowser> {
  const port = await findFreePort()
  const driverProcess = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' })
  await once(driverProcess, 'spawn').catch((cause: unknown) => {
    throw new Error('WebKitWebDriver is not on PATH. Install webkit2gtk-driver.', { cause })
  })

  async function sendRequest(method: string, path: string, body?: object): Promise<unknown> {
    const url = `http://127.0.0.1:${port}/${path}`
    const response = await fetch(url, { method, body: JSON.stringify(body) })
    const { value } = (await response.json()) as { value: unknown }
    if (!response.ok) throw new Error(`WebDriver ${method} ${path}: ${JSON.stringify(value)}`)
    return value
  }

  async function openPage(serverUrl: string): Promise<WebKitPage> {
    const session = await sendRequest('POST', 'session', { capabilities: {} })
    const sessionPath = `session/${(session as { sessionId: string }).sessionId}`
    const runScript = (script: string): Promise<unknown> =>
      sendRequest('POST', `${sessionPath}/execute/sync`, { script, args: [] })
    const driver = createPageDriver(new URL(serverUrl).origin, runScript)

    await sendRequest('POST', `${sessionPath}/url`, { url: serverUrl })
    await runScript(`${BRIDGE_SCRIPT};${createPageScript(serverUrl)}`)

    let isOpen = true
    async function forwardMessages(): Promise<void> {
      while (isOpen) {
        const messages = await runScript('return window.messages?.splice(0) ?? []')
        for (const message of messages as string[]) driver.receiveMessage(message)
      }
    }
    const forwarding = forwardMessages()

    async function close(): Promise<void> {
      isOpen = false
      await forwarding.finally(() => sendRequest('DELETE', sessionPath))
    }
    return { ...driver, runScript, close }
  }

  await waitUntil(() => sendRequest('GET', 'status').catch(() => null))
  return {
    openPage,
    async close() {
      driverProcess.kill()
      await once(driverProcess, 'exit')
    },
  }
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}
