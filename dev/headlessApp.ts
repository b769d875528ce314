// The real app without React, for tests and benchmarks that script its pages.
import { createContext, runInContext } from 'node:vm'

import { type App, createApp } from '@/createApp'
import type { Page } from '@/features/pages/page'
import type { Profile, ProfileFields } from '@/features/profiles/profile'
import type { CommandEnvelope, PageEvent, PageKind } from '@/page-script/protocol'

import { flushPromises } from './fakes/fakeScheduler'
import { createFakeServices, type FakeServices } from './fakes/fakeServices'
import type { FakeWebView } from './fakes/fakeWebHost'

export const SERVER_URL = 'https://chat.earshot.test'

export const PROFILE_FIELDS: ProfileFields = {
  name: 'Home',
  url: SERVER_URL,
  color: '#2563eb',
  symbol: 'house',
  zoom: 100,
  autoLogin: false,
}

/** A mounted page whose script completes every command, and sends the events that it is given. */
export interface ScriptedPage {
  page: Page
  webView: FakeWebView
  commands: CommandEnvelope['command'][]
  unmountView(): void
  sendEvent(event: PageEvent): Promise<void>
  showKind(kind: PageKind, documentId?: string): Promise<void>
}

export interface HeadlessApp extends App {
  services: FakeServices
  addProfile(fields?: Partial<ProfileFields>): Promise<Profile>
  getPage(profileId: string): Page
  mountPage(profileId: string): ScriptedPage
  getToastMessages(): string[]
  /** Starts another app on the same storage and secrets. */
  relaunch(): Promise<HeadlessApp>
}

function mountPage(page: Page, { webHost }: FakeServices): ScriptedPage {
  const webView = webHost.createWindowlessWebView(page.getWebViewOptions()) as FakeWebView
  const commands: ScriptedPage['commands'] = []
  const window = {
    runEarshotCommand({ commandId, command }: CommandEnvelope) {
      commands.push({ ...command })
      webView.postMessage({ type: 'commandCompleted', commandId })
    },
  }
  webView.isWindowless = false
  const context = createContext({ window, top: window, location: new URL(page.serverUrl) })
  webView.evaluateScript = (script) => runInContext(script, context)
  const unmountView = page.attachView(webView)
  webView.completeLoad()

  async function sendEvent(event: PageEvent): Promise<void> {
    webView.postMessage(event)
    await flushPromises()
  }

  return {
    page,
    webView,
    commands,
    unmountView,
    sendEvent,
    showKind: (kind, documentId = 'document-1') =>
      sendEvent({ type: 'pageStateChanged', kind, documentId }),
  }
}

export async function launchHeadlessApp(services = createFakeServices()): Promise<HeadlessApp> {
  const app = createApp(services)
  await app.whenLoaded
  await flushPromises()

  function getPage(profileId: string): Page {
    const page = app.pages.store
      .getState()
      .openPages.find((openPage) => openPage.profileId === profileId)
    if (!page) throw new Error(`profileId ${profileId} has no open page`)
    return page
  }

  return {
    ...app,
    services,
    addProfile: (fields) =>
      app.profiles.createProfile({ ...PROFILE_FIELDS, ...fields }, { isDemo: false }),
    getPage,
    mountPage: (profileId) => mountPage(getPage(profileId), services),
    getToastMessages: () => app.toasts.store.getState().queue.map(({ message }) => message),
    relaunch: () =>
      launchHeadlessApp(
        createFakeServices({ storage: services.storage, secretStorage: services.secretStorage }),
      ),
  }
}
