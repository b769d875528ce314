import { createServer } from 'node:http'

import { startIdentityProvider } from '../identity-provider/startIdentityProvider'
import { passwordLogin } from '../testLogins'

import { createManualSource, createTimedSource } from './answers/answerSources'
import { defaultSettings } from './defaultSettings'
import { closeServer, listenOnLoopback } from './httpUtils'
import { createRequestListener } from './requestListener'
import type { ServerContext } from './serverContext'
import { REFRESH_COOKIE_NAME } from './sessionCookies'
import { SessionStore } from './sessionStore'
import type { ChatServer, ChatServerOptions } from './types'

export type * from './types'

/** Starts a stand-in for LibreChat, and its identity provider, on 127.0.0.1. */
export async function startChatServer(options: ChatServerOptions = {}): Promise<ChatServer> {
  const {
    port = 0,
    identityProviderPort = 0,
    basePath = '',
    streamProtocol = 'resumable',
    onTokenWritten,
    ...initialSettings
  } = options
  const settings = { ...defaultSettings, ...initialSettings }
  const identityProvider = await startIdentityProvider(identityProviderPort, () => settings.logins)
  const context: ServerContext = {
    basePath,
    streamProtocol,
    settings,
    identityProvider,
    onTokenWritten,
    sessions: new SessionStore(),
    conversations: new Map(),
    answerQueue: [],
    activity: {
      questions: [],
      loginAttempts: [],
      totpAttempts: [],
      requests: [],
      abortCount: 0,
      documentLoadCount: 0,
      mcpAuthorizationCount: 0,
    },
  }

  const server = createServer()
  let origin: string
  try {
    server.on('request', createRequestListener(context))
    origin = await listenOnLoopback(server, port)
  } catch (error) {
    await identityProvider.close()
    throw error
  }

  return {
    url: origin + basePath,
    identityProviderUrl: identityProvider.url,
    activity: context.activity,

    updateSettings(changes) {
      Object.assign(settings, changes)
      if (settings.availability !== 'online') server.closeAllConnections()
    },

    queueAnswer(answer) {
      context.answerQueue.push(createTimedSource(answer, settings))
    },

    queueManualAnswer() {
      const { source, answer } = createManualSource()
      context.answerQueue.push(source)
      return answer
    },

    queueRawStream(...connections) {
      context.answerQueue.push({ type: 'raw', connections })
    },

    createSessionCookie(login = passwordLogin) {
      const { refreshToken } = context.sessions.createSession(login)
      return { name: REFRESH_COOKIE_NAME, value: refreshToken, url: origin }
    },

    expireAccessTokens: () => context.sessions.expireAccessTokens(),
    expireSessions: () => context.sessions.expireSessions(),

    async close() {
      for (const { generation } of context.conversations.values()) generation?.abort()
      await Promise.all([closeServer(server), identityProvider.close()])
    },
  }
}
