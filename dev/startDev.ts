// Usage: npm run dev [-- --lan]
// `--lan` also serves the stand-in chat server on the local network, for a physical phone.
import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { networkInterfaces } from 'node:os'
import { pipeline } from 'node:stream'
import { parseArgs } from 'node:util'

import { CHAT_SERVER_PORT, IDENTITY_PROVIDER_PORT, METRO_URL } from './addresses'
import { startChatServer } from './chat-server/startChatServer'
import { isMetroRunning, startMetro } from './metro'
import { startPreviewProxy } from './preview/startPreviewProxy'
import { testLogins } from './testLogins'

/** Forwards `port` from this computer's first IPv4 network address, and returns that address. */
async function forwardFromLan(port: number): Promise<string> {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address')

  const server = createServer((socket) => {
    pipeline(socket, connect(port, '127.0.0.1'), socket, () => socket.destroy())
  })
  await once(server.listen(port, lanAddress), 'listening')
  return lanAddress
}

function printInstructions(chatServerUrl: string, lanAddress: string | undefined): void {
  const loginLines = testLogins.map(({ email, password, totpSecret }) =>
    [email, password, totpSecret && `TOTP secret ${totpSecret}`].filter(Boolean).join('  '),
  )
  const phoneLine = lanAddress
    ? `reaches the chat server at http://${lanAddress}:${CHAT_SERVER_PORT}`
    : 'restart with `npm run dev -- --lan`'

  console.log(`
Earshot is running. Press Ctrl-C to stop it.

  Browser preview    ${METRO_URL}
  Screen gallery     ${METRO_URL}/gallery/
  Development build  \`npm run ios\` or \`npm run android\`, in a second terminal
  Physical phone     ${phoneLine}

  Chat server        ${chatServerUrl} ("Try demo" opens it)
  Test logins        ${loginLines.join('\n                     ')}
`)
}

async function startDev(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } })
  if (await isMetroRunning()) throw new Error(`Another Metro server is running at ${METRO_URL}`)

  const chatServer = await startChatServer({
    port: CHAT_SERVER_PORT,
    identityProviderPort: IDENTITY_PROVIDER_PORT,
  })
  await startPreviewProxy()
  const lanAddress = values.lan ? await forwardFromLan(CHAT_SERVER_PORT) : undefined

  // The servers end with this process, and its exit handler stops Metro.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit())
  const metro = await startMetro({
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_LAN_ADDRESS: lanAddress },
  })
  metro.on('exit', (exitCode) => process.exit(exitCode))
  printInstructions(chatServer.url, lanAddress)
}

startDev().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
})
