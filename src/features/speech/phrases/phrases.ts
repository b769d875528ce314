import { getLanguageCode } from '../languages'

import { de } from './de'
import { en, type Phrases } from './en'
import { es } from './es'
import { fr } from './fr'
import { it } from './it'
import { ja } from './ja'
import { ko } from './ko'
import { nl } from './nl'
import { pl } from './pl'
import { pt } from './pt'
import { ru } from './ru'
import { zh } from './zh'

const PHRASES_BY_LANGUAGE = new Map<string, Phrases>(
  Object.entries({ de, en, es, fr, it, ja, ko, nl, pl, pt, ru, zh }),
)

/** What the app itself says in the BCP-47 `language`, or else in English. */
export function getPhrases(language: string): Phrases {
  return PHRASES_BY_LANGUAGE.get(getLanguageCode(language)) ?? en
}
