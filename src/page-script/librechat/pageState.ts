import { createEmitter } from '@/lib/emitter'
import { parseJson } from '@/lib/json'

import { postEvent } from '../bridge'
import { CommandError } from '../commandError'
import { observeDom } from '../dom'
import type { PageKind } from '../protocol'

import {
  findComposer,
  findLoginForm,
  findTotpForm,
  hasBackupCodeField,
  hasSsoLink,
} from './elements'
import { toObject } from './json'
import {
  ACCOUNT_PAGES,
  CONFIG_API,
  CONVERSATION_PAGES,
  getRoute,
  LOGIN_PAGE,
  resolveRoute,
  SHARE_PAGES,
  TOTP_PAGE,
} from './routes'
import type { Session } from './session'

const IDENTIFY_RETRY_DELAY_MS = 3000

export interface PageState {
  getDocumentId(): string
  getKind(): PageKind
  subscribe(listener: (kind: PageKind) => void): () => void
  /** Throws a `CommandError` unless the page is a chat or may still become one. */
  assertSignedIn(): void
}

export function isSignedOutKind(kind: PageKind): boolean {
  return kind === 'login' || kind === 'totp' || kind === 'account'
}

/** Reports the kind of the page, starting with the first event of the document. */
export function createPageState(session: Session): PageState {
  const changes = createEmitter<PageKind>()
  let documentId = ''
  let kind: PageKind = 'loading'
  let isLibreChat: boolean | null = null
  /** The button of a form that is still displayed although its login has succeeded. */
  let completedFormButton: HTMLButtonElement | undefined

  function detectKind(): PageKind {
    if (findComposer()) return 'chat'

    const loginForm = findLoginForm()
    const form = loginForm ?? findTotpForm()
    if (form) {
      // A signed-in page that loads at the login route shows the form until its refresh returns.
      const isSessionUnknown = session.isRefreshing() && session.getStatus() === 'pending'
      if (isSessionUnknown || form.button === completedFormButton) return 'loading'
      return loginForm ? 'login' : 'totp'
    }

    if (isLibreChat === null) return 'loading'
    return isLibreChat ? detectKindFromRoute(session) : 'unsupported'
  }

  function updateKind(): void {
    const detectedKind = detectKind()
    if (detectedKind === kind) return
    kind = detectedKind
    changes.emit(kind)
    postEvent({ type: 'pageStateChanged', documentId, kind })
  }

  function announceDocument(): void {
    // `crypto.randomUUID` is undefined over plain http.
    documentId = Math.random().toString(36).slice(2)
    kind = detectKind()
    postEvent({ type: 'pageStateChanged', documentId, kind })
  }

  async function identifyServer(): Promise<void> {
    isLibreChat = await fetchIsLibreChat().catch(() => null)
    if (isLibreChat === null) window.setTimeout(identifyServer, IDENTIFY_RETRY_DELAY_MS)
    updateKind()
  }

  announceDocument()
  observeDom(updateKind)
  session.subscribe((hasNewToken) => {
    if (hasNewToken) completedFormButton = (findLoginForm() ?? findTotpForm())?.button
    // The listener that reports the login's outcome goes first.
    queueMicrotask(updateKind)
  })
  // To the app, a page that returns from the back-forward cache is a new document.
  window.addEventListener('pageshow', (event) => event.persisted && announceDocument())
  if (document.readyState !== 'loading') void identifyServer()
  else document.addEventListener('readystatechange', identifyServer, { once: true })

  return {
    getDocumentId: () => documentId,
    getKind: () => kind,
    subscribe: changes.subscribe,
    assertSignedIn() {
      if (kind === 'unsupported') throw new CommandError('unsupported')
      if (isSignedOutKind(kind)) throw new CommandError('signedOut')
    },
  }
}

/** For a LibreChat page that shows neither the composer nor a form that may be filled. */
function detectKindFromRoute(session: Session): PageKind {
  const route = getRoute()
  if (ACCOUNT_PAGES.test(route)) return 'account'
  if (route === TOTP_PAGE) return hasBackupCodeField() ? 'account' : 'loading'
  // A server without email login shows only the links to its identity providers.
  if (route === LOGIN_PAGE) return hasSsoLink() ? 'account' : 'loading'
  if (CONVERSATION_PAGES.test(route)) return 'loading'
  if (session.getStatus() === 'signedIn') return 'chat'
  return SHARE_PAGES.test(route) ? 'account' : 'loading'
}

/** Decides by the server's answer and never by elapsed time. Null means that it gave none. */
async function fetchIsLibreChat(): Promise<boolean | null> {
  const response = await fetch(resolveRoute(CONFIG_API), { redirect: 'manual' })
  if (response.status >= 500 || response.status === 429) return null
  const config = toObject(parseJson(await response.text()))
  return 'appTitle' in config && 'emailLoginEnabled' in config
}
