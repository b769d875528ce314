import { postEvent } from './bridge'
import { withTimeout } from './dom'
import { isUnreachableStatus, subscribeRequests } from './requestObserver'

const PROBE_TIMEOUT_MS = 8000
const RECONNECT_PROBE_INTERVAL_MS = 5000

/**
 * One request proves little: a tool server's route can answer 502, and a service worker answers
 * while offline. So a request that contradicts the known state only starts a probe, which decides.
 */
export function monitorConnection(getProbeUrl: () => URL): void {
  let isConnected = true
  let isProbing = false
  let reconnectTimer: number | undefined

  async function probeServer(): Promise<void> {
    if (isProbing) return
    isProbing = true
    window.clearTimeout(reconnectTimer)
    const response = await withTimeout(
      fetch(getProbeUrl(), { cache: 'no-store' }).catch(() => null),
      PROBE_TIMEOUT_MS,
    )
    isProbing = false

    const wasConnected = isConnected
    isConnected = !isUnreachableStatus(response?.status ?? 0)
    if (isConnected !== wasConnected) postEvent({ type: 'connectionChanged', isConnected })
    if (!isConnected) reconnectTimer = window.setTimeout(probeServer, RECONNECT_PROBE_INTERVAL_MS)
  }

  subscribeRequests(async (request) => {
    const { status, outcome } = await request.response
    if (outcome === 'aborted') return
    const hasSucceeded = outcome === 'completed' && !isUnreachableStatus(status)
    if (hasSucceeded !== isConnected) await probeServer()
  })
  window.addEventListener('online', probeServer)
  window.addEventListener('offline', probeServer)
}
