import { createStore, type StoreApi } from 'zustand/vanilla'

import { logError } from './logError'
import { createRequiredContext } from './requiredContext'

export interface Toast {
  message: string
  action?: { label: string; onPress(): void }
}

export interface Toasts {
  /** The first toast is the visible one. */
  store: StoreApi<{ queue: Toast[] }>
  showToast(toast: Toast): void
  dismissToast(toast: Toast): void
  /** The rejection handler for a write to storage: `promise.catch(toasts.reportSaveFailure)`. */
  reportSaveFailure(error: unknown): void
}

export function createToasts(): Toasts {
  const store = createStore<{ queue: Toast[] }>(() => ({ queue: [] }))

  function showToast(toast: Toast): void {
    const { queue } = store.getState()
    if (queue.some(({ message }) => message === toast.message)) return
    store.setState({ queue: [...queue, toast] })
  }

  return {
    store,
    showToast,
    dismissToast(toast) {
      store.setState(({ queue }) => ({ queue: queue.filter((queued) => queued !== toast) }))
    },
    reportSaveFailure(error) {
      logError(error)
      showToast({
        message: 'Couldn’t save that change. Check your phone’s free space and try again.',
      })
    },
  }
}

export const [ToastsContext, useToasts] = createRequiredContext<Toasts>('Toasts')
