import { isDeepStrictEqual } from 'node:util'

import { createCommandScript } from '@/page-script/injection'
import {
  pageEventSchema,
  type CommandFailureReason,
  type PageCommand,
  type PageEvent,
  type PageKind,
} from '@/page-script/protocol'

const MAX_MESSAGE_BYTES = 1_000_000
const WAIT_TIMEOUT_MS = 40_000
const POLL_INTERVAL_MS = 10

type EventOfType<Type> = Extract<PageEvent, { type: Type }>

/** The app's side of the page protocol, for tests of the page script in any browser. */
export interface PageDriver {
  events: PageEvent[]
  /** Throws if the message is too large or breaks the protocol. */
  receiveMessage(message: string): void
  getEvents<Type extends PageEvent['type']>(type: Type): EventOfType<Type>[]
  /** Resolves with the first event of `type` that has all of `fields`, which may be a past one. */
  waitForEvent<Type extends PageEvent['type']>(
    type: Type,
    fields?: Partial<EventOfType<Type>>,
  ): Promise<EventOfType<Type>>
  waitForKind(kind: PageKind): Promise<void>
  sendCommand(command: PageCommand): Promise<'completed' | CommandFailureReason>
  getAnswerText(turnId: string): string
}

export function createPageDriver(
  origin: string,
  evaluateScript: (script: string) => Promise<unknown>,
): PageDriver {
  const events: PageEvent[] = []
  let commandCount = 0

  function getEvents<Type extends PageEvent['type']>(type: Type): EventOfType<Type>[] {
    return events.filter((event): event is EventOfType<Type> => event.type === type)
  }

  return {
    events,
    getEvents,

    receiveMessage(message) {
      const messageBytes = Buffer.byteLength(message)
      if (messageBytes >= MAX_MESSAGE_BYTES) {
        throw new RangeError(
          `message must be under ${MAX_MESSAGE_BYTES} bytes, got ${messageBytes}`,
        )
      }
      events.push(pageEventSchema.parse(JSON.parse(message)))
    },

    waitForEvent: (type, fields = {}) =>
      waitUntil(() =>
        getEvents(type).find((event) => isDeepStrictEqual(event, { ...event, ...fields })),
      ),

    async waitForKind(kind) {
      await waitUntil(() => getEvents('pageStateChanged').at(-1)?.kind === kind)
    },

    async sendCommand(command) {
      commandCount += 1
      const commandId = `command-${commandCount}`
      const { documentId } = await waitUntil(() => getEvents('pageStateChanged').at(-1))
      await evaluateScript(createCommandScript(origin, { commandId, documentId, command }))
      const reply = await waitUntil(() =>
        events.find((event) => 'commandId' in event && event.commandId === commandId),
      )
      return reply.type === 'commandFailed' ? reply.reason : 'completed'
    },

    getAnswerText: (turnId) =>
      getEvents('answerDelta')
        .filter((event) => event.turnId === turnId)
        .map((event) => event.text)
        .join(''),
  }
}

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  // Created before the first await, so that its stack names the caller.
  const timeoutError = new Error(`condition was still false after ${WAIT_TIMEOUT_MS} ms`)
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS
  while (Date.now() < deadlineMs) {
    const value = await getValue()
    if (value) return value
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
  }
  throw timeoutError
}
