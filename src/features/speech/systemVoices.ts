import type { Voice } from '@/services/audio'

import { getLanguageCode } from './languages'

/** The voices that speak `language`, best first: offline, then the same region, then enhanced. */
export function listVoicesForLanguage(voices: Voice[], language: string): Voice[] {
  const isSameRegion = (voice: Voice): boolean =>
    voice.language.toLowerCase() === language.toLowerCase()
  return voices
    .filter((voice) => getLanguageCode(voice.language) === getLanguageCode(language))
    .sort(
      (a, b) =>
        Number(a.requiresNetwork) - Number(b.requiresNetwork) ||
        Number(isSameRegion(b)) - Number(isSameRegion(a)) ||
        Number(b.isEnhanced) - Number(a.isEnhanced),
    )
}

/** The chosen voice if it is installed and speaks `language`; otherwise the best offline one. */
export function selectVoice(
  voices: Voice[],
  language: string,
  chosenVoiceId: string | null,
): Voice | undefined {
  const candidates = listVoicesForLanguage(voices, language)
  return (
    candidates.find(({ id }) => id === chosenVoiceId) ??
    candidates.find(({ requiresNetwork }) => !requiresNetwork)
  )
}
