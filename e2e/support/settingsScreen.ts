// Actions on the Settings sheet.
import { screen, userEvent } from '@testing-library/react-native'

import { pressButton } from './appScreen'

export async function openSettings(): Promise<void> {
  await pressButton('Menu')
  await userEvent.press(await screen.findByRole('menuitem', { name: 'Settings' }))
}

/** Presses the option and waits until it has been saved. */
export async function selectOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }))
  await screen.findByRole('radio', { name, checked: true })
}
