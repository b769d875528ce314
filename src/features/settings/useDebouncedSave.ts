import { useRef, useState } from 'react'

import { useServices } from '@/services/services'

export const SAVE_DELAY_MS = 400

/**
 * A slider's value, which follows the drag at once and is saved when the drag pauses. The timer
 * outlives the screen, so closing it loses nothing. `saveValue` must not reject.
 */
export function useDebouncedSave(
  savedValue: number,
  saveValue: (value: number) => Promise<void>,
): [number, (value: number) => void] {
  const { scheduler } = useServices()
  const [draftValue, setDraftValue] = useState<number | null>(null)
  const cancelTimerRef = useRef<(() => void) | null>(null)

  async function saveDraft(value: number): Promise<void> {
    await saveValue(value)
    setDraftValue((latestValue) => (latestValue === value ? null : latestValue))
  }

  function changeValue(value: number): void {
    setDraftValue(value)
    cancelTimerRef.current?.()
    cancelTimerRef.current = scheduler.startTimer(SAVE_DELAY_MS, () => void saveDraft(value))
  }

  return [draftValue ?? savedValue, changeValue]
}
