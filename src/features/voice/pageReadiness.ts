import type { PageLease } from '@/features/pages/pageConnection'
import { addCleanup, createChildController } from '@/lib/cancellation'
import type { Scheduler } from '@/services/system'

import type { VoiceErrorReason } from './voiceErrors'

const PAGE_READY_TIMEOUT_MS = 30_000

/** The reason why the page cannot take a question, if waiting would not change it. */
export function getUnusablePageReason(lease: PageLease): VoiceErrorReason | null {
  const availability = lease.getAvailability()
  return availability === 'signedOut' || availability === 'unsupported' ? availability : null
}

interface PageWaitOptions {
  lease: PageLease
  scheduler: Scheduler
  /** The page then still reports `ready` until it navigates to its login form. */
  isSessionExpired: boolean
  signal: AbortSignal
}

export function waitForPage({
  lease,
  scheduler,
  isSessionExpired,
  signal,
}: PageWaitOptions): Promise<'ready' | 'cancelled' | VoiceErrorReason> {
  const controller = createChildController(signal)
  let isAvailabilityStale = isSessionExpired

  return new Promise<'ready' | 'cancelled' | VoiceErrorReason>((resolve) => {
    function checkAvailability(): void {
      const availability = lease.getAvailability()
      if (availability !== 'ready') isAvailabilityStale = false
      if (availability !== 'pending' && !isAvailabilityStale) resolve(availability)
    }

    const timeoutReason = isSessionExpired ? 'signedOut' : 'pageTimeout'
    const cancelTimer = scheduler.startTimer(PAGE_READY_TIMEOUT_MS, () => resolve(timeoutReason))
    const unsubscribe = lease.subscribeAvailability(checkAvailability)
    addCleanup(controller.signal, () => {
      cancelTimer()
      unsubscribe()
      resolve('cancelled')
    })
    checkAvailability()
  }).finally(() => controller.abort())
}
