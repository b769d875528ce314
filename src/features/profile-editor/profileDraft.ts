import type { Credential } from '@/features/login/savedLogins'
import { getTotpSecretError, parseTotpSecret, type TotpSecretError } from '@/features/login/totp'
import {
  countCharacters,
  DEFAULT_ZOOM_PERCENT,
  MAX_NAME_LENGTH,
  type Profile,
  type ProfileFields,
} from '@/features/profiles/profile'
import { getNextAppearance } from '@/features/profiles/profileAppearance'
import { parseServerUrl } from '@/features/profiles/serverUrl'
import { SERVER_URL_ERROR_MESSAGES } from '@/features/profiles/serverUrlMessages'

// Keeps the keychain item near the 2 kB that every platform accepts.
const MAX_LOGIN_FIELD_LENGTH = 256

const TOTP_ERROR_MESSAGES: Record<TotpSecretError, string> = {
  oneTimeCode:
    'That’s a one-time code. Enter the secret shown under the QR code when you set up 2FA.',
  invalidCharacters: 'A secret has only the letters A–Z and the digits 2–7.',
  tooShort: 'That’s too short. A secret has at least 16 characters.',
  unsupportedAlgorithm: 'That link uses another algorithm. LibreChat’s codes use SHA-1.',
  unsupportedDigits: 'That link is for codes of another length. LibreChat’s have six digits.',
  unsupportedPeriod: 'That link uses another period. LibreChat’s codes change every 30 seconds.',
  unsupportedUri: 'That link has no time-based secret. Use one that starts with otpauth://totp.',
}

export interface LoginDraft {
  username: string
  password: string
  totpSecret: string
}

/** The editor's fields, exactly as typed. */
export interface ProfileDraft extends ProfileFields {
  /** Null while the saved login has not been unlocked. Saving then leaves it unchanged. */
  login: LoginDraft | null
}

export type DraftErrors = Partial<Record<'name' | 'url' | keyof LoginDraft, string>>

export interface ValidDraft {
  fields: ProfileFields
  /** Null if there is no login to write. */
  credential: Credential | null
}

export const EMPTY_LOGIN: LoginDraft = { username: '', password: '', totpSecret: '' }

export function createDraft(profile: Profile | undefined, allProfiles: Profile[]): ProfileDraft {
  if (!profile) {
    const defaults = { name: '', url: '', zoom: DEFAULT_ZOOM_PERCENT, autoLogin: false }
    return { ...defaults, ...getNextAppearance(allProfiles), login: EMPTY_LOGIN }
  }
  const { name, url, color, symbol, zoom, autoLogin } = profile
  return { name, url, color, symbol, zoom, autoLogin, login: autoLogin ? null : EMPTY_LOGIN }
}

/** The name that the profile will have: the typed one, or else the host. Empty if neither. */
export function getProfileName(draft: Pick<ProfileDraft, 'name' | 'url'>): string {
  const typedName = draft.name.replace(/\s+/g, ' ').trim()
  if (typedName) return typedName
  const result = parseServerUrl(draft.url)
  return 'url' in result ? new URL(result.url).hostname.slice(0, MAX_NAME_LENGTH) : ''
}

function getLoginFieldError(value: string, fieldName: string): string | undefined {
  if (value === '') return `Enter your ${fieldName}, or turn automatic sign-in off.`
  if (value.length > MAX_LOGIN_FIELD_LENGTH)
    return `Use at most ${MAX_LOGIN_FIELD_LENGTH} characters.`
  return undefined
}

function getLoginErrors({ username, password, totpSecret }: LoginDraft): DraftErrors {
  const totpError = totpSecret.trim() === '' ? null : getTotpSecretError(totpSecret)
  return {
    username: getLoginFieldError(username.trim(), 'email or username'),
    password: getLoginFieldError(password, 'password'),
    totpSecret: totpError ? TOTP_ERROR_MESSAGES[totpError] : undefined,
  }
}

export function validateDraft(draft: ProfileDraft): ValidDraft | { errors: DraftErrors } {
  const { color, symbol, zoom, autoLogin } = draft
  const login = autoLogin ? draft.login : null
  const urlResult = parseServerUrl(draft.url)
  const name = getProfileName(draft)
  const nameLength = countCharacters(name)

  const errors: DraftErrors = login ? getLoginErrors(login) : {}
  if ('error' in urlResult) errors.url = SERVER_URL_ERROR_MESSAGES[urlResult.error]
  if (nameLength > MAX_NAME_LENGTH) {
    errors.name = `Use at most ${MAX_NAME_LENGTH} characters. This name has ${nameLength}.`
  }
  if ('error' in urlResult || Object.values(errors).some(Boolean)) return { errors }

  return {
    fields: { name, url: urlResult.url, color, symbol, zoom, autoLogin },
    credential: login && {
      username: login.username.trim(),
      password: login.password,
      totpSecret: parseTotpSecret(login.totpSecret),
    },
  }
}
