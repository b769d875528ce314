import { useState } from 'react'

import { checkServer, type ServerCheckResult } from '@/features/pages/serverCheck'
import { parseServerUrl } from '@/features/profiles/serverUrl'
import { useServices } from '@/services/services'

export type ServerCheckState = ServerCheckResult | { status: 'checking' }

/** The result of the last check of exactly this `urlText`, and the function that starts one. */
export function useServerCheck(urlText: string): [ServerCheckState | null, (text: string) => void] {
  const services = useServices()
  const [check, setCheck] = useState<{ text: string; state: ServerCheckState } | null>(null)

  function startCheck(text: string): void {
    const result = parseServerUrl(text)
    if ('error' in result) return
    const runningCheck = { text, state: { status: 'checking' } } as const
    setCheck(runningCheck)
    void checkServer(services, result.url).then((state) =>
      setCheck((latestCheck) => (latestCheck === runningCheck ? { text, state } : latestCheck)),
    )
  }

  return [check?.text === urlText ? check.state : null, startCheck]
}
