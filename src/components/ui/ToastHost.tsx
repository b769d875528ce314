import { useIsFocused } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { useStore } from 'zustand'

import { useToasts } from '@/lib/toasts'
import { useServices } from '@/services/services'

import { ToastView } from './ToastView'

const DISPLAY_DURATION_MS = 5_000
const ACTION_DISPLAY_DURATION_MS = 10_000

/**
 * Shows the current toast on the focused screen. Every screen has a host, because a native sheet
 * covers anything that the root view draws.
 */
export function ToastHost({ top }: { top: number }): ReactElement | null {
  const { store, dismissToast } = useToasts()
  const { scheduler } = useServices()
  const isFocused = useIsFocused()
  const toast = useStore(store, ({ queue }) => (isFocused ? queue[0] : undefined))

  useEffect(() => {
    if (!toast) return
    const durationMs = toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS
    return scheduler.startTimer(durationMs, () => dismissToast(toast))
  }, [toast, scheduler, dismissToast])

  if (!toast) return null
  return (
    <ToastView key={toast.message} toast={toast} top={top} onDismiss={() => dismissToast(toast)} />
  )
}
