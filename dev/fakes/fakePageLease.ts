import {
  type PageAvailability,
  PageCommandError,
  type PageCommandErrorReason,
  type PageLease,
} from '@/features/pages/pageConnection'
import { createEmitter, type Emitter } from '@/lib/emitter'
import type { PageCommand, PageEvent } from '@/page-script/protocol'

type OmitTurnId<Event> = Event extends { turnId: string } ? Omit<Event, 'turnId'> : never

export type AnswerEvent = OmitTurnId<PageEvent>

/** One profile's page. Every `acquirePage` call may return the same object. */
export interface FakePageLease extends PageLease {
  commands: PageCommand[]
  /** Each `submitQuestion` command, in order. */
  questions: { turnId: string; text: string }[]
  /** A command of a listed type rejects with that reason. */
  commandFailures: Partial<Record<PageCommand['type'], PageCommandErrorReason>>
  /** Runs before a command completes, which waits for the returned promise. */
  handleCommand(command: PageCommand): void | Promise<void>
  retryCount: number
  releaseCount: number
  getListenerCount(): number
  setAvailability(availability: PageAvailability): void
  emitEvent(event: PageEvent): void
  /** Sends `event` for the last question. */
  emitAnswerEvent(event: AnswerEvent): void
}

export function createFakePageLease(): FakePageLease {
  const events = createEmitter<PageEvent>()
  const availabilityChanges = createEmitter<void>()
  const subscriptions = new Set<() => void>()
  let availability: PageAvailability = 'ready'
  let documentId = 'document-1'

  function addListener<Event>(
    emitter: Emitter<Event>,
    listener: (event: Event) => void,
  ): () => void {
    const unsubscribe = emitter.subscribe(listener)
    subscriptions.add(unsubscribe)
    return () => {
      subscriptions.delete(unsubscribe)
      unsubscribe()
    }
  }

  const lease: FakePageLease = {
    commands: [],
    questions: [],
    commandFailures: {},
    handleCommand: () => undefined,
    retryCount: 0,
    releaseCount: 0,
    getListenerCount: () => subscriptions.size,
    setAvailability(nextAvailability) {
      availability = nextAvailability
      availabilityChanges.emit()
    },
    emitEvent(event) {
      if (event.type === 'pageStateChanged') documentId = event.documentId
      events.emit(event)
    },
    emitAnswerEvent(event) {
      const question = lease.questions.at(-1)
      if (!question) throw new Error(`no submitQuestion command precedes event ${event.type}`)
      events.emit({ ...event, turnId: question.turnId })
    },
    connection: {
      async sendCommand(command) {
        lease.commands.push(command)
        if (command.type === 'submitQuestion') lease.questions.push(command)
        await lease.handleCommand(command)
        const failureReason = lease.commandFailures[command.type]
        if (failureReason) throw new PageCommandError(command.type, failureReason)
      },
      subscribe: (listener) => addListener(events, listener),
      getDocumentId: () => documentId,
    },
    getAvailability: () => availability,
    subscribeAvailability: (listener) => addListener(availabilityChanges, listener),
    retryLoad() {
      lease.retryCount += 1
      if (availability === 'unreachable') lease.setAvailability('pending')
    },
    release() {
      lease.releaseCount += 1
    },
  }
  return lease
}
