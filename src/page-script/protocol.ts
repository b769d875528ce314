// The contract between the app and the page script. The page script imports only its types.
import { z } from 'zod/v3'

export type PageCommand =
  | { type: 'setZoom'; zoomPercent: number }
  /** Completes once the form is submitted; `loginAccepted` or `loginRejected` follows. */
  | { type: 'submitLogin'; username: string; password: string }
  | { type: 'submitTotpCode'; code: string }
  /**
   * Stops a running answer, submits `text` and restores the typed draft. Answer events follow
   * with `turnId`, possibly before the command completes. Other answers cause no events.
   */
  | { type: 'submitQuestion'; turnId: string; text: string }
  /** Stops the server's generation for that turn, if it is running. No more events follow. */
  | { type: 'stopAnswer'; turnId: string }
  | { type: 'startNewChat' }
  /** Sends `promptsListed` events, then completes. */
  | { type: 'listPrompts' }
  | { type: 'ping' }

export interface CommandEnvelope {
  commandId: string
  /** The command is ignored in any other document. */
  documentId: string
  command: PageCommand
}

const pageKindSchema = z.enum([
  /** The page has not rendered enough to tell, or is between two routes. */
  'loading',
  'login',
  'totp',
  /** Signed out, on a form that is never filled: registration, reset, backup code, enrolment. */
  'account',
  /** Signed in. `submitQuestion` opens a chat first if the route has no composer. */
  'chat',
  /** Not a LibreChat page. */
  'unsupported',
])

const commandFailureReasonSchema = z.enum([
  'unsupported',
  'signedOut',
  'attachmentStaged',
  /** The form or button that the command needs is absent, or stayed disabled. */
  'controlUnavailable',
  'requestFailed',
])

const turnId = z.string()

export const pageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('commandCompleted'), commandId: z.string() }),
  z.object({
    type: z.literal('commandFailed'),
    commandId: z.string(),
    reason: commandFailureReasonSchema,
  }),
  /** The first event of every document, and sent again on every change of `kind`. */
  z.object({ type: z.literal('pageStateChanged'), documentId: z.string(), kind: pageKindSchema }),
  /** The page's own requests began to fail (network error or 502-504), or succeed again. */
  z.object({ type: z.literal('connectionChanged'), isConnected: z.boolean() }),
  /** A blank `window.open` handle was navigated to `url`. */
  z.object({ type: z.literal('popupRequested'), url: z.string() }),
  /** The server opened a session. Like `loginRejected`, also sent for a typed login. */
  z.object({ type: z.literal('loginAccepted') }),
  z.object({
    type: z.literal('loginRejected'),
    reason: z.enum(['credentials', 'code', 'rateLimited', 'banned', 'unreachable']),
    retryAfterSeconds: z.number().nonnegative().nullable(),
  }),
  /** The user chose to sign out. Precedes the `pageStateChanged` to `login`. */
  z.object({ type: z.literal('loggedOut') }),
  z.object({ type: z.literal('answerStarted'), turnId }),
  /** Unseen Markdown. A blank line ends each content part, such as the text before a tool call. */
  z.object({ type: z.literal('answerDelta'), turnId, text: z.string() }),
  /** Bytes without answer text arrived: reasoning, a tool, a keepalive. At most one per second. */
  z.object({ type: z.literal('answerProgressed'), turnId }),
  z.object({ type: z.literal('approvalRequired'), turnId }),
  z.object({ type: z.literal('approvalResolved'), turnId }),
  /** `isStopped` is true if the user pressed the page's own stop button. */
  z.object({ type: z.literal('answerCompleted'), turnId, isStopped: z.boolean() }),
  z.object({
    type: z.literal('answerFailed'),
    turnId,
    reason: z.enum([
      'modelError',
      'requestError',
      'pageReloaded',
      'signedOut',
      'termsNotAccepted',
      'rateLimited',
      'unreachable',
    ]),
  }),
  /** One chunk of the list. The chunks of one `listPrompts` command are concatenated. */
  z.object({
    type: z.literal('promptsListed'),
    userName: z.string(),
    prompts: z.array(z.object({ id: z.string(), title: z.string(), text: z.string() })),
  }),
  /** One chunk of a file. The chunks' concatenation is the Base64 text of the whole file. */
  z.object({
    type: z.literal('downloadRequested'),
    downloadId: z.string(),
    fileName: z.string(),
    mimeType: z.string(),
    base64Chunk: z.string(),
    isLastChunk: z.boolean(),
  }),
  z.object({ type: z.literal('downloadFailed'), reason: z.enum(['tooLarge', 'unreadable']) }),
])

export type PageEvent = z.infer<typeof pageEventSchema>
export type PageKind = z.infer<typeof pageKindSchema>
export type CommandFailureReason = z.infer<typeof commandFailureReasonSchema>
