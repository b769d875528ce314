/** Recognizers add capitals and punctuation, so "Stop." has to equal "stop". */
function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[\p{P}\s]/gu, '')
}

/** The entry of `candidates` that is the whole of `transcript`. */
export function findSpokenMatch(transcript: string, candidates: string[]): string | undefined {
  const normalizedTranscript = normalizeText(transcript)
  return candidates.find((candidate) => normalizeText(candidate) === normalizedTranscript)
}

export function joinTranscripts(...segments: string[]): string {
  return segments.filter((segment) => segment !== '').join(' ')
}
