import { useEffect, useRef } from 'react'

interface LatestTask {
  /** Aborts the running task and returns the signal for the next. */
  startTask(): AbortSignal
  abortTask(): void
}

/** Lets a screen run one task at a time, and aborts it when the screen closes. */
export function useLatestTask(): LatestTask {
  const controllerRef = useRef<AbortController | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  return {
    startTask() {
      controllerRef.current?.abort()
      controllerRef.current = new AbortController()
      return controllerRef.current.signal
    },
    abortTask: () => controllerRef.current?.abort(),
  }
}
