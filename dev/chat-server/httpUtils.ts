import { once } from 'node:events'
import type { IncomingMessage, Server, ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'

import type { ZodType } from 'zod/v3'

/** Listens on 127.0.0.1 and returns the origin. */
export async function listenOnLoopback(server: Server, port: number): Promise<string> {
  await once(server.listen(port, '127.0.0.1'), 'listening')
  const address = server.address()
  if (address === null || typeof address === 'string') {
    throw new Error(`expected a TCP address for port ${port}, got ${address}`)
  }
  return `http://127.0.0.1:${address.port}`
}

export async function closeServer(server: Server): Promise<void> {
  const closed = once(server.close(), 'close')
  server.closeAllConnections()
  await closed
}

export async function readJson<Body>(
  request: IncomingMessage,
  schema: ZodType<Body>,
): Promise<Body> {
  return schema.parse(JSON.parse(await text(request)))
}

export function readCookie(request: IncomingMessage, name: string): string | undefined {
  const cookies = request.headers.cookie?.split('; ') ?? []
  return cookies.find((cookie) => cookie.startsWith(`${name}=`))?.slice(name.length + 1)
}

export function sendText(
  response: ServerResponse,
  status: number,
  body: string,
  type = 'plain',
): void {
  response.writeHead(status, { 'Content-Type': `text/${type}; charset=utf-8` }).end(body)
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))
}

export function sendRedirect(response: ServerResponse, location: string): void {
  response.writeHead(302, { Location: location }).end()
}
