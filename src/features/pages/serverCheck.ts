import { z } from 'zod/v3'

import { isGatewayError } from '@/lib/httpStatus'
import { parseJson } from '@/lib/json'
import { isSameOrigin } from '@/lib/urls'
import type { Services } from '@/services/services'

const CHECK_TIMEOUT_MS = 8_000
const CONFIG_PATH = '/api/config'

const configSchema = z.object({ appTitle: z.string(), emailLoginEnabled: z.boolean() })

export type ServerCheckResult =
  | { status: 'found' | 'notLibreChat' | 'unreachable' }
  /** LibreChat answered from another origin, where the page script would not run. */
  | { status: 'moved'; url: string }

/**
 * Asks for the server's public configuration. This is the only request that the app itself sends
 * to a chat server: without cookies, and to a route that does not ban non-browser clients.
 */
export async function checkServer(
  { fetch, scheduler }: Pick<Services, 'fetch' | 'scheduler'>,
  serverUrl: string,
): Promise<ServerCheckResult> {
  const controller = new AbortController()
  const cancelTimeout = scheduler.startTimer(CHECK_TIMEOUT_MS, () => controller.abort())
  try {
    const response = await fetch(serverUrl + CONFIG_PATH, {
      credentials: 'omit',
      signal: controller.signal,
    })
    if (isGatewayError(response.status)) return { status: 'unreachable' }
    if (!configSchema.safeParse(parseJson(await response.text())).success) {
      return { status: 'notLibreChat' }
    }
    const hasMoved = response.url.endsWith(CONFIG_PATH) && !isSameOrigin(response.url, serverUrl)
    return hasMoved
      ? { status: 'moved', url: response.url.slice(0, -CONFIG_PATH.length) }
      : { status: 'found' }
  } catch {
    return { status: 'unreachable' }
  } finally {
    cancelTimeout()
  }
}
