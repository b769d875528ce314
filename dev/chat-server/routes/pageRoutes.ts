import { join } from 'node:path'

import { buildSync } from 'esbuild'

import type { PageOptions } from '../apiTypes'
import { sendText } from '../httpUtils'
import type { Exchange, Routes } from '../router'

export function createAssetRoutes(): Routes {
  const script = bundlePageFile('main.ts')
  const stylesheet = bundlePageFile('styles/main.css')
  return {
    'GET assets/main.js': ({ response }) => sendText(response, 200, script, 'javascript'),
    'GET assets/main.css': ({ response }) => sendText(response, 200, stylesheet, 'css'),
  }
}

/** As in LibreChat, every unknown path outside `api/` answers with the single-page app. */
export function sendDocument({ response, context }: Exchange): void {
  context.activity.documentLoadCount += 1
  const pageOptions: PageOptions = {
    streamProtocol: context.streamProtocol,
    resumeDelaysMs: context.settings.resumeDelaysMs,
  }
  const html = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <base href="${context.basePath}/" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#171717" />
    <title>Home Chat</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="assets/main.css" />
    <script id="page-options" type="application/json">${JSON.stringify(pageOptions)}</script>
    <script defer src="assets/main.js"></script>
  </head>
  <body><div id="root"></div></body>
</html>`
  sendText(response, 200, html, 'html')
}

function bundlePageFile(relativePath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, '../page', relativePath)],
    bundle: true,
    write: false,
    target: ['es2022', 'safari17'],
    loader: { '.ttf': 'dataurl' },
  })
  return outputFiles.map((file) => file.text).join('')
}
