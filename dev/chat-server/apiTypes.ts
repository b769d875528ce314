/** The JSON shapes that the stand-in's server and page share. */

export type StreamProtocol = 'resumable' | 'legacy'

/** Embedded in the document, because LibreChat's `api/config` has no such fields. */
export type PageOptions = { streamProtocol: StreamProtocol; resumeDelaysMs: readonly number[] }

export type StartupConfig = {
  appTitle: string
  serverDomain: string
  emailLoginEnabled: boolean
  registrationEnabled: boolean
  openidLoginEnabled: boolean
  openidAutoRedirect: boolean
  turnstile?: { siteKey: string }
}

export type ContentPart =
  | { type: 'text'; text: string }
  | { type: 'think'; think: string }
  | { type: 'tool_call'; tool_call: { id: string; name: string } }
  | { type: 'error'; error: string }

export type Message = {
  messageId: string
  parentMessageId: string
  conversationId: string
  sender: string
  isCreatedByUser: boolean
  /** Empty in an answer that has `content`. */
  text: string
  content?: ContentPart[]
  unfinished?: boolean
}

export type ConversationSummary = { conversationId: string; title: string }

export type PendingSteer = { steerId: string; text: string }

export type QuestionBody = {
  text: string
  conversationId: string | null
  files: { filename: string }[]
}
