import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'

import { createHttpSpeechProvider } from '@/services/device/httpSpeechProvider'

import { closeServer, listenOnLoopback } from '../../dev/chat-server/httpUtils'
import type { FakeServices } from '../../dev/fakes/fakeServices'

import { addCleanup } from './testLifecycle'

export const VALID_API_KEY = 'valid-api-key'

/**
 * Starts a speech provider that closes after the current test, and resolves with its base URL.
 * The bytes of a clip are its sentence, so a test can read what was played.
 */
export async function startSpeechServer(): Promise<string> {
  const server = createServer(async (request, response) => {
    const { input } = (await json(request)) as { input: string }
    if (request.url !== '/v1/audio/speech') response.writeHead(404).end()
    else if (request.headers.authorization !== `Bearer ${VALID_API_KEY}`)
      response.writeHead(401).end()
    else response.writeHead(200, { 'Content-Type': 'audio/mpeg' }).end(input)
  })
  const origin = await listenOnLoopback(server, 0)
  addCleanup(() => closeServer(server))
  return `${origin}/v1`
}

/** Replaces the fake provider with the phone's own, which sends HTTP requests. */
export function installHttpSpeechProvider(services: FakeServices): void {
  services.createSpeechProvider = (config) => createHttpSpeechProvider(services.fetch, config)
}

export function getPlayedSentences({ audioPlayer }: FakeServices): string[] {
  return audioPlayer.playbacks.map(({ clip }) => Buffer.from(clip.bytes).toString())
}
