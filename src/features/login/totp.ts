import { hmac } from '@noble/hashes/hmac.js'
import { sha1 } from '@noble/hashes/legacy.js'
import { base32nopad } from '@scure/base'

export const TOTP_STEP_MS = 30_000

const CODE_LENGTH = 6
/** 80 bits, the shortest secret that servers issue. */
const MIN_SECRET_LENGTH = 16

export type TotpSecretError =
  | 'oneTimeCode'
  | 'invalidCharacters'
  | 'tooShort'
  | 'unsupportedAlgorithm'
  | 'unsupportedDigits'
  | 'unsupportedPeriod'
  | 'unsupportedUri'

type ParseResult = { secret: string } | { error: TotpSecretError }

/** Returns the upper-case, unpadded Base32 secret of a pasted key or `otpauth://` URI. */
export function parseTotpSecret(input: string): string | null {
  const result = parseInput(input)
  return 'secret' in result ? result.secret : null
}

/** Returns the reason why `parseTotpSecret` rejects `input`, or null if it accepts it. */
export function getTotpSecretError(input: string): TotpSecretError | null {
  const result = parseInput(input)
  return 'error' in result ? result.error : null
}

/** Computes the RFC 6238 code (SHA-1, 6 digits, 30 s) for a result of `parseTotpSecret`. */
export function generateTotpCode(secret: string, timestampMs: number): string {
  const counter = new Uint8Array(8)
  new DataView(counter.buffer).setBigUint64(0, BigInt(Math.floor(timestampMs / TOTP_STEP_MS)))

  const digest = hmac(sha1, decodeSecret(secret), counter)
  const digestView = new DataView(digest.buffer, digest.byteOffset, digest.byteLength)
  const offset = digestView.getUint8(digest.length - 1) & 0x0f
  const truncatedDigest = digestView.getUint32(offset) & 0x7fffffff
  return String(truncatedDigest % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, '0')
}

/**
 * Authenticators ignore the bits after the last whole byte, but the decoder rejects them unless
 * they are zero. So this pads to whole 8-character groups with `A` (zero) and drops the excess.
 */
function decodeSecret(secret: string): Uint8Array {
  const paddedSecret = secret.padEnd(Math.ceil(secret.length / 8) * 8, 'A')
  return base32nopad.decode(paddedSecret).slice(0, Math.floor((secret.length * 5) / 8))
}

function parseInput(input: string): ParseResult {
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
  return /^[a-z-]+:\/\//i.test(text) ? parseUri(text) : parseBase32(text)
}

function parseUri(uri: string): ParseResult {
  const query = /^otpauth:\/\/totp(?:\/[^?]*)?\?([^#]*)/i.exec(uri)?.[1]
  const parameters = new URLSearchParams(query?.toLowerCase() ?? '')
  const secret = parameters.get('secret')
  if (!secret) return { error: 'unsupportedUri' }

  if (!/^sha-?1$/.test(parameters.get('algorithm') ?? 'sha1')) {
    return { error: 'unsupportedAlgorithm' }
  }
  if (Number(parameters.get('digits') ?? CODE_LENGTH) !== CODE_LENGTH) {
    return { error: 'unsupportedDigits' }
  }
  const period = parameters.get('period')
  if (period !== null && Number(period) * 1000 !== TOTP_STEP_MS) {
    return { error: 'unsupportedPeriod' }
  }
  return parseBase32(secret)
}

function parseBase32(text: string): ParseResult {
  const secret = text.replace(/[\s\p{Pd}]/gu, '').replace(/=+$/, '')
  if (/^\d{6,8}$/.test(secret)) return { error: 'oneTimeCode' }
  if (/[^A-Za-z2-7]/.test(secret)) return { error: 'invalidCharacters' }
  if (secret.length < MIN_SECRET_LENGTH) return { error: 'tooShort' }
  return { secret: secret.toUpperCase() }
}
