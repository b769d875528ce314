import type { IdentityProvider } from '../identity-provider/startIdentityProvider'

import type { AnswerSource } from './answers/answerSources'
import type { Generation } from './answers/generation'
import type { Message, StreamProtocol } from './apiTypes'
import type { SessionStore } from './sessionStore'
import type { ChatServerActivity, ChatServerOptions, ChatServerSettings } from './types'

export type Conversation = {
  conversationId: string
  email: string
  messages: Message[]
  /** The running answer, if any. */
  generation: Generation | null
}

/** The state that all routes share. */
export type ServerContext = {
  basePath: string
  streamProtocol: StreamProtocol
  settings: ChatServerSettings
  activity: ChatServerActivity
  sessions: SessionStore
  conversations: Map<string, Conversation>
  answerQueue: AnswerSource[]
  identityProvider: IdentityProvider
  onTokenWritten: ChatServerOptions['onTokenWritten']
}
