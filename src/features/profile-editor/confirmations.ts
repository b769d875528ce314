import type { Profile } from '@/features/profiles/profile'
import { getHost } from '@/lib/urls'
import type { ConfirmationRequest } from '@/services/system'

function createConfirmation(
  title: string,
  message: string,
  confirmLabel: string,
): ConfirmationRequest {
  return { title, message, confirmLabel, cancelLabel: 'Cancel', isDestructive: true }
}

export function createDeleteConfirmation({ name }: Profile): ConfirmationRequest {
  return createConfirmation(
    `Delete “${name}”?`,
    'This removes its sign-in, saved login and site data from this phone. Your chats stay on the server.',
    'Delete',
  )
}

export function createClearConfirmation({ name }: Profile): ConfirmationRequest {
  return createConfirmation(
    `Clear site data for “${name}”?`,
    'This signs you out and removes the page’s drafts and settings from this phone. Your chats stay on the server.',
    'Clear',
  )
}

export function createOriginConfirmation({ autoLogin }: Profile, url: string): ConfirmationRequest {
  const loginText = autoLogin
    ? ' Your saved login isn’t carried over, so you’ll need to enter it again.'
    : ''
  return createConfirmation(
    `Change the server to ${getHost(url)}?`,
    `This signs the profile out and clears its site data.${loginText}`,
    'Change',
  )
}
