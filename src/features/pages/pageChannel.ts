import { createEmitter } from '@/lib/emitter'
import { parseJson } from '@/lib/json'
import { isSameOrigin } from '@/lib/urls'
import { createCommandScript } from '@/page-script/injection'
import { type PageCommand, type PageEvent, pageEventSchema } from '@/page-script/protocol'
import type { Scheduler } from '@/services/system'

import {
  PageCommandError,
  type PageCommandErrorReason,
  type PageConnection,
} from './pageConnection'

const MAX_MESSAGE_LENGTH = 1_000_000

const COMMAND_TIMEOUTS_MS: Record<PageCommand['type'], number> = {
  setZoom: 5_000,
  ping: 5_000,
  stopAnswer: 15_000,
  startNewChat: 15_000,
  submitTotpCode: 15_000,
  submitQuestion: 30_000,
  listPrompts: 30_000,
  // The page script waits up to 30 s for a Turnstile check to enable the button.
  submitLogin: 35_000,
}

export interface PageChannel extends PageConnection {
  /** Ignores a message that is from another origin, too long or malformed. */
  receiveMessage(senderUrl: string, data: string): void
  /** Rejects the pending commands, and later ones until a new document reports itself. */
  forgetDocument(): void
}

interface PageChannelOptions {
  serverUrl: string
  scheduler: Scheduler
  evaluateScript(script: string): void
}

export function createPageChannel({
  serverUrl,
  scheduler,
  evaluateScript,
}: PageChannelOptions): PageChannel {
  const { origin } = new URL(serverUrl)
  const events = createEmitter<PageEvent>()
  const settlersByCommandId = new Map<string, (reason: PageCommandErrorReason | null) => void>()
  let documentId: string | null = null
  let commandCount = 0

  function setDocument(nextDocumentId: string | null): void {
    if (nextDocumentId === documentId) return
    documentId = nextDocumentId
    for (const settleCommand of [...settlersByCommandId.values()]) settleCommand('documentUnloaded')
  }

  function sendCommand(command: PageCommand): Promise<void> {
    return new Promise((resolve, reject) => {
      if (documentId === null) throw new PageCommandError(command.type, 'documentUnloaded')

      commandCount += 1
      const commandId = String(commandCount)
      const cancelTimeout = scheduler.startTimer(COMMAND_TIMEOUTS_MS[command.type], () =>
        settleCommand('timeout'),
      )
      function settleCommand(reason: PageCommandErrorReason | null): void {
        settlersByCommandId.delete(commandId)
        cancelTimeout()
        if (reason) reject(new PageCommandError(command.type, reason))
        else resolve()
      }

      settlersByCommandId.set(commandId, settleCommand)
      evaluateScript(createCommandScript(origin, { commandId, documentId, command }))
    })
  }

  function receiveMessage(senderUrl: string, data: string): void {
    if (data.length > MAX_MESSAGE_LENGTH || !isSameOrigin(senderUrl, origin)) return
    const event = pageEventSchema.safeParse(parseJson(data)).data
    if (!event) return

    if (event.type === 'commandCompleted') settlersByCommandId.get(event.commandId)?.(null)
    if (event.type === 'commandFailed') settlersByCommandId.get(event.commandId)?.(event.reason)
    if (event.type === 'pageStateChanged') setDocument(event.documentId)
    events.emit(event)
  }

  return {
    sendCommand,
    receiveMessage,
    subscribe: events.subscribe,
    getDocumentId: () => documentId,
    forgetDocument: () => setDocument(null),
  }
}
