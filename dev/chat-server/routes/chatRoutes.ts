import { randomUUID } from 'node:crypto'

import { z } from 'zod/v3'

import type { TestLogin } from '../../testLogins'
import { createTimedSource } from '../answers/answerSources'
import { findCannedAnswer } from '../answers/cannedAnswers'
import { Generation } from '../answers/generation'
import type { QuestionBody } from '../apiTypes'
import { readJson, sendJson } from '../httpUtils'
import { requireLogin, type Exchange, type Routes } from '../router'
import type { Conversation, ServerContext } from '../serverContext'

const ROOT_MESSAGE_ID = '00000000-0000-0000-0000-000000000000'

const questionSchema = z.object({
  text: z.string(),
  conversationId: z.string().nullable(),
  files: z.array(z.object({ filename: z.string() })),
}) satisfies z.ZodType<QuestionBody>

const conversationIdSchema = z.object({ conversationId: z.string() })

const steerSchema = conversationIdSchema.extend({ text: z.string() })

export const conversationRoutes: Routes = {
  'GET api/convos': requireLogin(({ response, context }, login) => {
    const conversations = [...context.conversations.values()]
      .filter(({ email }) => email === login.email)
      .map(({ conversationId, messages }) => ({ conversationId, title: messages[0]?.text }))
    sendJson(response, 200, { conversations: conversations.reverse() })
  }),

  'GET api/messages/:conversationId': requireLogin(({ response, parameter, context }, login) =>
    sendJson(response, 200, findConversation(context, login, parameter)?.messages ?? []),
  ),
}

/** LibreChat v0.8.2 and later: a POST starts the answer, and a GET streams it. */
export const resumableChatRoutes: Routes = {
  'POST api/agents/chat/abort': requireLogin(abortGeneration),

  'POST api/agents/chat/steer': requireLogin(async ({ request, response, context }, login) => {
    const { conversationId, text } = await readJson(request, steerSchema)
    const generation = findConversation(context, login, conversationId)?.generation
    if (!generation) return sendJson(response, 404, { code: 'NO_ACTIVE_RUN' })
    const question = { text, conversationId, email: login.email, attachmentNames: [] }
    context.activity.questions.push({ ...question, wasSteered: true })
    const steerId = generation.queueSteer(text)
    sendJson(response, 202, { status: 'queued', steerId, conversationId })
  }),

  'POST api/agents/chat/resume': requireLogin(async ({ request, response, context }, login) => {
    const { conversationId } = await readJson(request, conversationIdSchema)
    findConversation(context, login, conversationId)?.generation?.approveTool()
    sendJson(response, 200, { streamId: conversationId, conversationId, status: 'resuming' })
  }),

  'POST api/agents/chat/:endpoint': requireLogin(async (exchange, login) => {
    const generation = await createGeneration(exchange, login)
    if (!generation) return
    const { conversationId } = generation.question
    sendJson(exchange.response, 200, {
      streamId: conversationId,
      conversationId,
      generationCreatedAt: generation.createdAt,
      status: 'started',
    })
  }),

  'GET api/agents/chat/stream/:streamId': requireLogin(
    ({ response, parameter, context }, login) => {
      const generation = findConversation(context, login, parameter)?.generation
      if (!generation) return sendJson(response, 404, { error: 'Stream not found' })
      generation.attachStream(response)
    },
  ),

  'GET api/agents/chat/status/:conversationId': requireLogin(
    ({ response, parameter, context }, login) => {
      const generation = findConversation(context, login, parameter)?.generation
      sendJson(response, 200, { active: !!generation, createdAt: generation?.createdAt })
    },
  ),
}

/** LibreChat before v0.8.2: the response to the POST is the stream. */
export const legacyChatRoutes: Routes = {
  'POST api/ask/:endpoint/abort': requireLogin(abortGeneration),

  'POST api/ask/:endpoint': requireLogin(async (exchange, login) => {
    const generation = await createGeneration(exchange, login)
    generation?.attachStream(exchange.response)
  }),
}

async function abortGeneration(
  { request, response, context }: Exchange,
  login: TestLogin,
): Promise<void> {
  const { conversationId } = await readJson(request, conversationIdSchema)
  context.activity.abortCount += 1
  findConversation(context, login, conversationId)?.generation?.abort()
  sendJson(response, 200, { success: true, aborted: conversationId })
}

/** Returns null after it has sent a refusal. */
async function createGeneration(
  { request, response, context }: Exchange,
  login: TestLogin,
): Promise<Generation | null> {
  const { text, files, conversationId: requestedId } = await readJson(request, questionSchema)
  if (!context.settings.termsAccepted) {
    sendJson(response, 403, { code: 'terms_not_accepted', message: 'Accept the terms first.' })
    return null
  }

  const conversation =
    findConversation(context, login, requestedId ?? '') ?? createConversation(context, login)
  const { conversationId, messages } = conversation
  context.activity.questions.push({
    text,
    conversationId,
    email: login.email,
    attachmentNames: files.map((file) => file.filename),
    wasSteered: false,
  })

  conversation.generation?.abort()
  const question = {
    messageId: randomUUID(),
    parentMessageId: messages.at(-1)?.messageId ?? ROOT_MESSAGE_ID,
    conversationId,
    sender: 'User',
    isCreatedByUser: true,
    text,
  }
  messages.push(question)
  const source =
    context.answerQueue.shift() ??
    createTimedSource(findCannedAnswer(text, context.identityProvider.url), context.settings)
  conversation.generation = new Generation(context, question, source, (answer) => {
    messages.push(answer)
    conversation.generation = null
  })
  return conversation.generation
}

function findConversation(
  context: ServerContext,
  login: TestLogin,
  conversationId: string,
): Conversation | undefined {
  const conversation = context.conversations.get(conversationId)
  return conversation?.email === login.email ? conversation : undefined
}

function createConversation(context: ServerContext, { email }: TestLogin): Conversation {
  const conversation = { conversationId: randomUUID(), email, messages: [], generation: null }
  context.conversations.set(conversation.conversationId, conversation)
  return conversation
}
