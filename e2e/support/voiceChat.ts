// The steps that the tests of voice conversations share.
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { ChatServer, ChatServerOptions } from '../../dev/chat-server/startChatServer'
import type { FakeServices } from '../../dev/fakes/fakeServices'

import { pressButton, sayUtterance } from './appScreen'
import { type LaunchOptions, launchTestApp, type TestApp } from './launchTestApp'
import { startTestServer } from './testLifecycle'

export interface SignedInOptions extends LaunchOptions {
  /** The first is the default profile and the active one. */
  profileNames?: string[]
  serverOptions?: ChatServerOptions
}

/** Launches on a manual clock, with every profile signed in to one new server. */
export async function launchSignedIn({
  profileNames = ['Home'],
  serverOptions,
  ...launchOptions
}: SignedInOptions = {}): Promise<TestApp & { server: ChatServer }> {
  const server = await startTestServer(serverOptions)
  const testApp = await launchTestApp({
    usesManualClock: true,
    ...launchOptions,
    profiles: profileNames.map((name) => ({
      name,
      url: server.url,
      sessionCookie: server.createSessionCookie(),
    })),
  })
  return { ...testApp, server }
}

/** Taps the microphone and says `question`. */
export async function askByVoice(services: FakeServices, question: string): Promise<void> {
  await pressButton('Start voice chat')
  await sayUtterance(services, question)
}

/** Taps the microphone and turns on the overlay's conversation mode. */
export async function startConversation(): Promise<void> {
  await pressButton('Start voice chat')
  // Testing Library finds no role on Android's switch.
  fireEvent(await screen.findByLabelText('Conversation mode'), 'valueChange', true)
}

export async function waitForListening({ recognizer }: FakeServices): Promise<void> {
  await waitFor(() => expect(recognizer.isListening).toBe(true))
}

/** Waits until the system voice has spoken exactly `expectedTexts` since the launch. */
export async function waitForSpokenTexts(
  { systemVoice }: FakeServices,
  expectedTexts: string[],
): Promise<void> {
  await waitFor(() => expect(systemVoice.spokenTexts).toEqual(expectedTexts))
}

export function getQuestionTexts(server: ChatServer): string[] {
  return server.activity.questions.map(({ text }) => text)
}
