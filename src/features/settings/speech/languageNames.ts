import { getLanguageCode } from '@/features/speech/languages'

import names from './languageNames.json'

// Names from the Unicode CLDR, because Hermes has no Intl.DisplayNames.
// A language has its English name first, then its own name where that differs.
const LANGUAGE_NAMES: Record<string, string[]> = names.languages
const REGION_NAMES: Record<string, string> = names.regions

/** Codes that Android's speech services still use. */
const LANGUAGE_ALIASES: Record<string, string> = { cmn: 'zh', in: 'id', iw: 'he' }

function findLanguageNames(language: string): string[] {
  const languageCode = getLanguageCode(language)
  return LANGUAGE_NAMES[LANGUAGE_ALIASES[languageCode] ?? languageCode] ?? []
}

/** `English (UK)` for `en-GB`. A language that is not in the table is shown as its tag. */
export function getLanguageName(language: string): string {
  const [englishName] = findLanguageNames(language)
  if (!englishName) return language
  const regionCode = /[-_]([a-z]{2}|\d{3})(?:[-_]|$)/i.exec(language)?.[1]?.toUpperCase()
  return regionCode ? `${englishName} (${REGION_NAMES[regionCode] ?? regionCode})` : englishName
}

/** `Deutsch` for `de-AT`; undefined where it equals the English name. */
export function getNativeLanguageName(language: string): string | undefined {
  return findLanguageNames(language)[1]
}

/** Sorts by name. Of several tags with the same name, only the last is kept. */
export function sortLanguages(languages: string[]): string[] {
  const languagesByName = new Map(languages.map((tag) => [getLanguageName(tag), tag]))
  return [...languagesByName].sort(([a], [b]) => a.localeCompare(b)).map(([, tag]) => tag)
}
