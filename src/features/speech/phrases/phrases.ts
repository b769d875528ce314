import { getLanguageCode } from '../languages'

import { en, type Phrases } from './en'

const PHRASES_BY_LANGUAGE = new Map<string, Phrases>(Object.entries({ en }))

/** What the app itself says in the BCP-47 `language`, or else in English. */
export function getPhrases(language: string): Phrases {
  return PHRASES_BY_LANGUAGE.get(getLanguageCode(language)) ?? en
}
