import { MAX_SILENCE_TIMEOUT_MS, MIN_SILENCE_TIMEOUT_MS } from '@/features/speech/voiceSettings'

const STEP_MS = 500

export const SILENCE_TIMEOUTS_MS = Array.from(
  { length: (MAX_SILENCE_TIMEOUT_MS - MIN_SILENCE_TIMEOUT_MS) / STEP_MS + 1 },
  (_, stepIndex) => MIN_SILENCE_TIMEOUT_MS + stepIndex * STEP_MS,
)
