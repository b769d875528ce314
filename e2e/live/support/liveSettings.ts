// Jest's global setup loads this file without the `@/` alias.
import { parseTotpSecret } from '../../../src/features/login/totp'
import { isLoopbackHost } from '../../../src/lib/localHosts'

const REQUIRED_VARIABLES = ['LIBRECHAT_URL', 'LIBRECHAT_EMAIL', 'LIBRECHAT_PASSWORD']

const USAGE = `Start LibreChat on this machine, then run:
  LIBRECHAT_URL=http://127.0.0.1:3080 LIBRECHAT_EMAIL=... LIBRECHAT_PASSWORD=... npm run test:live
Add LIBRECHAT_TOTP_SECRET if the account has two-factor authentication.`

interface LiveSettings {
  /** Without a trailing slash. */
  url: string
  email: string
  password: string
  totpSecret: string | null
}

/** Reads the server and the account from the environment. Throws if they are unusable. */
export function readLiveSettings(): LiveSettings {
  const url = process.env.LIBRECHAT_URL
  const email = process.env.LIBRECHAT_EMAIL
  const password = process.env.LIBRECHAT_PASSWORD
  const totpText = process.env.LIBRECHAT_TOTP_SECRET
  if (!url || !email || !password) {
    const missingNames = REQUIRED_VARIABLES.filter((name) => !process.env[name])
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}.\n${USAGE}`)
  }
  if (!URL.canParse(url) || !isLoopbackHost(new URL(url).hostname)) {
    throw new Error(`LIBRECHAT_URL must be a loopback URL, got ${url}.\n${USAGE}`)
  }
  const totpSecret = totpText ? parseTotpSecret(totpText) : null
  if (totpText && !totpSecret) {
    throw new Error('LIBRECHAT_TOTP_SECRET must be a Base32 secret or an otpauth:// URI.')
  }
  return { url: url.replace(/\/+$/, ''), email, password, totpSecret }
}
