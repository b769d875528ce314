export const PROVIDER_TIMEOUT_MS = 8000

const PLAYBACK_START_TIMEOUT_MS = 5000
/** At normal speed. Digits and Chinese characters are the slowest, at about a syllable each. */
const MAX_CHARACTER_DURATION_MS = 300

/** The time after which an engine or a player is assumed never to report the end of `text`. */
export function getPlaybackTimeoutMs(text: string, rate: number): number {
  // A provider may ignore a rate above 1.
  return PLAYBACK_START_TIMEOUT_MS + (text.length * MAX_CHARACTER_DURATION_MS) / Math.min(rate, 1)
}
