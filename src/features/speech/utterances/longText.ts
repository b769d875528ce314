/**
 * About 20 seconds of speech. The engines accept 4,000 characters, but a speech provider has to
 * return the audio within its timeout, and a resumed conversation repeats the whole utterance.
 */
export const MAX_UTTERANCE_LENGTH = 300

const MIN_PART_LENGTH = 60

/** In order of preference. Each matches up to the last separator of its kind. */
const UP_TO_LAST_SEPARATOR = [/^.*(?:[,;:،؛]\s|\s[–-]\s|[—，、；：])/s, /^.*\s/s]

/** Returns the index after the last clause of `text`, else after its last word, else its end. */
export function findSplitIndex(text: string): number {
  for (const pattern of UP_TO_LAST_SEPARATOR) {
    const index = pattern.exec(text)?.[0].length ?? 0
    if (index >= MIN_PART_LENGTH) return index
  }
  return /[\ud800-\udbff]$/.test(text) ? text.length - 1 : text.length
}

/** Splits `text` into non-empty parts of at most `MAX_UTTERANCE_LENGTH`. */
export function splitLongText(text: string): string[] {
  const parts: string[] = []
  let remainder = text
  while (remainder.length > MAX_UTTERANCE_LENGTH) {
    const splitIndex = findSplitIndex(remainder.slice(0, MAX_UTTERANCE_LENGTH))
    parts.push(remainder.slice(0, splitIndex).trim())
    remainder = remainder.slice(splitIndex).trim()
  }
  return remainder === '' ? parts : [...parts, remainder]
}
