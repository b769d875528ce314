import {
  createServer,
  type IncomingMessage,
  type OutgoingHttpHeaders,
  request as sendRequest,
  type ServerResponse,
} from 'node:http'
import path from 'node:path'
import { pipeline } from 'node:stream'
import { text } from 'node:stream/consumers'

import { buildSync } from 'esbuild'

import { PREVIEW_ORIGIN, PREVIEW_PROXY_PORT } from '../addresses'
import { listenOnLoopback, sendText } from '../chat-server/httpUtils'

import { createProxyUrl, parseProxyHost } from './proxyUrls'

const BRIDGE_PATH = '/earshot-frame-bridge.js'

/** Serves loopback chat servers to the preview's iframes, with `frameBridge.ts` in each document. */
export async function startPreviewProxy(): Promise<void> {
  const bridgeSource = buildSync({
    entryPoints: [path.join(__dirname, 'frameBridge.ts')],
    bundle: true,
    write: false,
  }).outputFiles[0]?.text

  const server = createServer((request, response) => {
    if (request.url === BRIDGE_PATH) sendText(response, 200, bridgeSource ?? '', 'javascript')
    else forwardRequest(request, response)
  })
  await listenOnLoopback(server, PREVIEW_PROXY_PORT)
}

function forwardRequest(request: IncomingMessage, response: ServerResponse): void {
  const target = parseProxyHost(request.headers.host ?? '')
  if (!target) return sendText(response, 404, 'Not Found')
  const targetUrl = new URL(`http://127.0.0.1:${target.port}`)
  const isDocument = request.headers['sec-fetch-dest'] === 'iframe'

  // The bridge runs whatever its parent sends, so only the preview may be its parent.
  response.setHeader('Content-Security-Policy', `frame-ancestors ${PREVIEW_ORIGIN}`)
  response.setHeader('Access-Control-Allow-Origin', PREVIEW_ORIGIN)

  function reportFailure(): void {
    if (isDocument && !response.headersSent) sendText(response, 502, addBridge('', 0), 'html')
    else response.destroy()
  }

  const upstreamRequest = sendRequest(targetUrl, {
    method: request.method,
    path: request.url,
    headers: {
      ...request.headers,
      host: targetUrl.host,
      'accept-encoding': 'identity',
      ...(request.headers.origin && { origin: targetUrl.origin }),
    },
  })
  upstreamRequest.on('error', reportFailure)
  upstreamRequest.on('response', (upstream) => {
    const { statusCode = 502 } = upstream
    const headers = rewriteHeaders(upstream, targetUrl, target.dataStoreId)
    if (!isDocument) {
      response.writeHead(statusCode, headers).flushHeaders()
      pipeline(upstream, response, () => upstream.destroy())
      return
    }
    text(upstream).then((html) => {
      response.writeHead(statusCode, { ...headers, 'content-type': 'text/html; charset=utf-8' })
      response.end(addBridge(html, statusCode))
    }, reportFailure)
  })
  request.pipe(upstreamRequest)
}

function rewriteHeaders(
  upstream: IncomingMessage,
  targetUrl: URL,
  dataStoreId: string,
): OutgoingHttpHeaders {
  const headers = { ...upstream.headers }
  for (const name of ['content-length', 'content-security-policy', 'etag', 'x-frame-options']) {
    delete headers[name]
  }
  if (headers.location) {
    const redirectUrl = new URL(headers.location, targetUrl)
    headers.location = createProxyUrl(redirectUrl.href, dataStoreId) ?? 'about:blank'
  }
  return headers
}

/** `statusCode` 0 stands for a failed connection. */
function addBridge(html: string, statusCode: number): string {
  const scriptTag = `<script src="${BRIDGE_PATH}" data-status-code="${statusCode}"></script>`
  return html.replace(/<head[^>]*>|$/i, (headTag) => headTag + scriptTag)
}
