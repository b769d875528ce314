import { generateTotpCode, getTotpSecretError, parseTotpSecret, TOTP_STEP_MS } from './totp'

/** The ASCII key "12345678901234567890" of RFC 6238, appendix B. */
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'
const SECRET = 'JBSWY3DPEHPK3PXP'
const URI = `otpauth://totp/LibreChat:ann%40example.org?secret=${SECRET}&issuer=LibreChat`

const REJECTED_INPUTS = [
  ['123456', 'oneTimeCode'],
  ['234 567', 'oneTimeCode'],
  ['JBSWY3DPEHPK3PX0', 'invalidCharacters'],
  ['JBSWY3DP=EHPK3PXP', 'invalidCharacters'],
  ['JBSWY3DPEHPK3PXß', 'invalidCharacters'],
  ['9f86d081884c7d659a2feaa0c55ad015', 'invalidCharacters'],
  ['', 'tooShort'],
  ['JBSWY3DPEHPK3PX', 'tooShort'],
  [`${URI}&algorithm=SHA256`, 'unsupportedAlgorithm'],
  [`${URI}&digits=8`, 'unsupportedDigits'],
  [`${URI}&period=60`, 'unsupportedPeriod'],
  [`otpauth://hotp/ann?secret=${SECRET}&counter=1`, 'unsupportedUri'],
  ['otpauth://totp/ann?issuer=LibreChat', 'unsupportedUri'],
  ['otpauth-migration://offline?data=CjEKCkhlbGxv', 'unsupportedUri'],
  [`https://example.org/?secret=${SECRET}`, 'unsupportedUri'],
]

describe('parseTotpSecret', () => {
  it.each([
    SECRET,
    'jbsw y3dp ehpk 3pxp',
    'JBSW-Y3DP–EHPK-3PXP',
    `${SECRET}======`,
    `\u200b ${SECRET}\r\n`,
    URI,
    `${URI}&algorithm=SHA1&digits=6&period=30`,
    `OTPAUTH://TOTP/Ann Lee?Secret=${SECRET}%3D%3D`,
  ])('normalizes %j', (input) => {
    expect(parseTotpSecret(input)).toBe(SECRET)
  })

  it('accepts a 32-character secret', () => {
    expect(parseTotpSecret(RFC_SECRET)).toBe(RFC_SECRET)
  })

  it.each(REJECTED_INPUTS)('returns null for %j', (input) => {
    expect(parseTotpSecret(input)).toBeNull()
  })
})

describe('getTotpSecretError', () => {
  it('returns null for a valid secret', () => {
    expect(getTotpSecretError(SECRET)).toBeNull()
  })

  it.each(REJECTED_INPUTS)('reports %j as %s', (input, expectedError) => {
    expect(getTotpSecretError(input)).toBe(expectedError)
  })
})

describe('generateTotpCode', () => {
  // The last six digits of the RFC's eight-digit SHA-1 vectors.
  it.each([
    [59, '287082'],
    [1111111109, '081804'],
    [1111111111, '050471'],
    [1234567890, '005924'],
    [2000000000, '279037'],
    [20000000000, '353130'],
  ])('matches the RFC 6238 vector at %d s', (seconds, expectedCode) => {
    expect(generateTotpCode(RFC_SECRET, seconds * 1000)).toBe(expectedCode)
  })

  it('keeps the code until the end of the step', () => {
    expect(generateTotpCode(SECRET, TOTP_STEP_MS - 1)).toBe(generateTotpCode(SECRET, 0))
  })

  it('ignores the bits after the last whole byte of the secret', () => {
    expect(generateTotpCode(`${RFC_SECRET}7`, 59_000)).toBe('287082')
  })
})
