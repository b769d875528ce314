// Actions on the app's own screens.
import { screen, userEvent, waitFor } from '@testing-library/react-native'

import type { FakeServices } from '../../dev/fakes/fakeServices'

const SILENCE_TIMEOUT_MS = 1500

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }))
}

export async function typeText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text)
}

export async function switchProfile(profileName: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name: profileName }))
}

export async function openProfileEditor(profileName: string): Promise<void> {
  await userEvent.longPress(await screen.findByRole('tab', { name: profileName }))
}

export async function reloadFromMenu(): Promise<void> {
  await pressButton('Menu')
  await userEvent.press(await screen.findByRole('menuitem', { name: 'Reload' }))
}

/** Waits for the app to listen, says `transcript`, and skips the silence that ends it. */
export async function sayUtterance(
  { recognizer, scheduler }: FakeServices,
  transcript: string,
): Promise<void> {
  await waitFor(() => expect(recognizer.isListening).toBe(true))
  recognizer.emitTranscript(transcript)
  await scheduler.advanceTime(SILENCE_TIMEOUT_MS)
}
