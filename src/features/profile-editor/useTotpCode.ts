import { useEffect, useState } from 'react'

import { generateTotpCode, parseTotpSecret, TOTP_STEP_MS } from '@/features/login/totp'
import { useServices } from '@/services/services'

/** The current code for `secretText`, or null if that is not a secret. */
export function useTotpCode(secretText: string): string | null {
  const { scheduler } = useServices()
  const [timeMs, setTimeMs] = useState(() => scheduler.getTimeMs())

  useEffect(
    () =>
      scheduler.startTimer(TOTP_STEP_MS - (timeMs % TOTP_STEP_MS), () =>
        setTimeMs(scheduler.getTimeMs()),
      ),
    [scheduler, timeMs],
  )

  const secret = parseTotpSecret(secretText)
  return secret && generateTotpCode(secret, timeMs)
}
