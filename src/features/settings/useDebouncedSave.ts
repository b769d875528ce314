import { useRef, useState } from 'react'

import { useServices } from '@/services/services'

export const SAVE_DELAY_MS = 400

/**
 * A native control's value, which follows the input at once, is saved when the input pauses, and
 * returns to `savedValue` if the save failed. The timer outlives the screen, so closing it loses
 * nothing. `saveValue` must not reject.
 */
export function useDebouncedSave<Value extends number | string>(
  savedValue: Value,
  saveValue: (value: Value) => Promise<void>,
): [Value, (value: Value) => void] {
  const { scheduler } = useServices()
  const [draftValue, setDraftValue] = useState<Value | null>(null)
  const cancelTimerRef = useRef<(() => void) | null>(null)

  async function saveDraft(value: Value): Promise<void> {
    await saveValue(value)
    setDraftValue((latestValue) => (latestValue === value ? null : latestValue))
  }

  function changeValue(value: Value): void {
    setDraftValue(value)
    cancelTimerRef.current?.()
    cancelTimerRef.current = scheduler.startTimer(SAVE_DELAY_MS, () => void saveDraft(value))
  }

  return [draftValue ?? savedValue, changeValue]
}
