import { CHAT_SERVER_PORT } from '../addresses'
import { FakeMenu } from '../fakes/FakeMenu'
import { createRealTimeScheduler } from '../fakes/fakeScheduler'
import { createFakeServices, type FakeServices } from '../fakes/fakeServices'
import { createFakeSystem } from '../fakes/fakeSystem'

import { IframeWebView } from './IframeWebView'
import { createProxyUrl, restoreUrl } from './proxyUrls'

const SPEECH_MS_PER_CHARACTER = 50

/** The fakes, with the changes that a person at a browser needs. */
export function createPreviewServices(): FakeServices {
  const services = createFakeServices({
    scheduler: createRealTimeScheduler(),
    system: createFakeSystem(FakeMenu),
    WebView: IframeWebView,
  })
  const { config, system, systemVoice } = services

  config.demoUrl = `http://127.0.0.1:${CHAT_SERVER_PORT}`
  system.requestConfirmation = async ({ title, message }) => confirm(`${title}\n\n${message}`)
  services.fetch.handleRequest = async (url, init) => {
    const proxyUrl = createProxyUrl(url, 'fetch')
    if (!proxyUrl) throw new TypeError(`the preview reaches loopback only, got url ${url}`)
    const response = await fetch(proxyUrl, init)
    const responseUrl = restoreUrl(response.url, new URL(url).hostname)
    return Object.defineProperty(response, 'url', { value: responseUrl })
  }

  const { speak } = systemVoice
  systemVoice.mode = 'manual'
  systemVoice.speak = (text, options, signal) => {
    const whenSpoken = speak(text, options, signal)
    const utterance = systemVoice.utterances.at(-1)
    setTimeout(() => utterance?.finish(), (text.length * SPEECH_MS_PER_CHARACTER) / options.rate)
    return whenSpoken
  }

  keepAcrossReloads('storage', services.storage.values)
  keepAcrossReloads('secrets', services.secretStorage.values)
  return services
}

/** Uses session storage, so that a reload is a relaunch and a new tab is a fresh install. */
function keepAcrossReloads(storageKey: string, values: Map<string, string>): void {
  const entries: [string, string][] = JSON.parse(sessionStorage.getItem(storageKey) ?? '[]')
  for (const [key, value] of entries) values.set(key, value)
  addEventListener('pagehide', () =>
    sessionStorage.setItem(storageKey, JSON.stringify([...values])),
  )
}
