import { createHmac } from 'node:crypto'

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567'
const STEP_MS = 30_000

/**
 * RFC 6238 with SHA-1 and six digits; the previous and the next step pass too. It shares no code
 * or library with the app's generator, so that it can detect a defect there.
 */
export function verifyTotpCode(secret: string, code: string, timestampMs: number): boolean {
  const key = decodeBase32(secret)
  const step = Math.floor(timestampMs / STEP_MS)
  return [step - 1, step, step + 1].some((counter) => computeHotpCode(key, counter) === code)
}

function computeHotpCode(key: Buffer, counter: number): string {
  const message = Buffer.alloc(8)
  message.writeBigInt64BE(BigInt(counter))
  const digest = createHmac('sha1', key).update(message).digest()
  const offset = digest.readUInt8(digest.length - 1) & 0x0f
  const truncatedValue = digest.readUInt32BE(offset) & 0x7fffffff
  return String(truncatedValue % 1_000_000).padStart(6, '0')
}

function decodeBase32(encoded: string): Buffer {
  const bits = [...encoded]
    .map((character) => BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, '0'))
    .join('')
  return Buffer.from((bits.match(/.{8}/g) ?? []).map((byte) => parseInt(byte, 2)))
}
