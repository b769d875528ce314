import { logError } from '@/lib/logError'
import type { CommandFailureReason, PageCommand, PageEvent } from '@/page-script/protocol'
import type { Unsubscribe } from '@/services/system'

export type PageCommandErrorReason =
  | CommandFailureReason
  | 'timeout'
  /** No document was there to receive the command, or it was unloaded before it replied. */
  | 'documentUnloaded'

export class PageCommandError extends Error {
  constructor(
    commandType: PageCommand['type'],
    readonly reason: PageCommandErrorReason,
  ) {
    super(`page command ${commandType} failed with reason ${reason}`)
  }
}

// A reload, a sign-out and a lost connection are ordinary, and the screen shows them already.
const EXPECTED_REASONS: PageCommandErrorReason[] = [
  'documentUnloaded',
  'signedOut',
  'requestFailed',
]

/** The rejection handler for a command that nothing waits for. */
export function logCommandError(error: unknown): void {
  if (!(error instanceof PageCommandError && EXPECTED_REASONS.includes(error.reason)))
    logError(error)
}

export interface PageConnection {
  /** Always settles, within the command's timeout. Rejects with a `PageCommandError`. */
  sendCommand(command: PageCommand): Promise<void>
  subscribe(listener: (event: PageEvent) => void): Unsubscribe
  /** The `documentId` of the last `pageStateChanged`, or null if no document is there. */
  getDocumentId(): string | null
}

/** Whether a page can take a question. `pending` covers loading and automatic sign-in. */
export type PageAvailability = 'ready' | 'pending' | 'signedOut' | 'unreachable' | 'unsupported'

/** Keeps a profile's page alive, with or without a window, until it is released. */
export interface PageLease {
  connection: PageConnection
  getAvailability(): PageAvailability
  /** The listener is called when the availability may have changed. */
  subscribeAvailability(listener: () => void): Unsubscribe
  /** Loads the page again if it is `unreachable`; it is then `pending` at once. */
  retryLoad(): void
  release(): void
}

/** `allowsWindowless` opens a windowless web view if the profile's page is not mounted. */
export type AcquirePage = (profileId: string, options: { allowsWindowless: boolean }) => PageLease
