import { parseBaseUrl } from '@/features/profiles/serverUrl'
import { SERVER_URL_ERROR_MESSAGES } from '@/features/profiles/serverUrlMessages'
import type { ProviderFields } from '@/features/speech/voiceSettings'
import { getHost, isSameOrigin } from '@/lib/urls'

/** The form's text as typed. An empty `apiKey` keeps the saved key. */
export type ProviderDraft = Record<keyof ProviderFields, string>

export type ProviderErrors = Partial<ProviderDraft>

const URL_ERROR_MESSAGES = {
  ...SERVER_URL_ERROR_MESSAGES,
  invalidUrl: 'Enter an address such as speech.example.com/v1.',
}

/** Providers document the full endpoint, which the app appends itself. */
const ENDPOINT_SUFFIX = /\/audio\/speech$/

/** What an HTTP header can carry as one token. */
const API_KEY_PATTERN = /^[\x21-\x7e]+$/

/** True while the typed address has the origin that the key was saved for. */
export function canKeepSavedKey(draft: ProviderDraft, savedBaseUrl: string | null): boolean {
  const address = parseBaseUrl(draft.baseUrl)
  return 'url' in address && savedBaseUrl !== null && isSameOrigin(address.url, savedBaseUrl)
}

function getApiKeyError(draft: ProviderDraft, savedBaseUrl: string | null): string | undefined {
  const apiKey = draft.apiKey.trim()
  if (apiKey !== '') {
    return API_KEY_PATTERN.test(apiKey)
      ? undefined
      : 'A key has no spaces or special letters. Copy it again from your provider.'
  }
  if (savedBaseUrl === null) return 'Enter the key from your provider.'
  if (canKeepSavedKey(draft, savedBaseUrl)) return undefined
  return `Your saved key is only for ${getHost(savedBaseUrl)}. Enter the key for this address.`
}

/** `fields` is null exactly when `errors` has a message. */
export function parseProviderDraft(
  draft: ProviderDraft,
  savedBaseUrl: string | null,
): { fields: ProviderFields | null; errors: ProviderErrors } {
  const address = parseBaseUrl(draft.baseUrl)
  const model = draft.model.trim()
  const voice = draft.voice.trim()
  const errors: ProviderErrors = {
    baseUrl: 'error' in address ? URL_ERROR_MESSAGES[address.error] : undefined,
    model: model === '' ? 'Enter the name of a speech model.' : undefined,
    voice: voice === '' ? 'Enter the name of a voice.' : undefined,
    apiKey: getApiKeyError(draft, savedBaseUrl),
  }
  if ('error' in address || Object.values(errors).some(Boolean)) return { fields: null, errors }

  const baseUrl = address.url.replace(ENDPOINT_SUFFIX, '')
  return { fields: { baseUrl, model, voice, apiKey: draft.apiKey.trim() || null }, errors }
}
