import { getVocabulary } from './vocabulary'

/** When a sentence continues after a terminator and a space, depending on the next word. */
export type Continuation =
  | 'never'
  | 'always'
  | 'ifLowerCase'
  | 'ifLowerCaseOrNumber'
  | 'ifLowerCaseOrDate'
  | 'unlessSentenceStarter'

/** Languages that write an ordinal number with a period. */
const ORDINAL_LANGUAGES = new Set('cs da de et fi hr hu is lv nb nn no pl sk sl sr tr'.split(' '))

/** A single letter, or short groups of letters with periods between them: T, U.S, Ph.D. */
const INITIALS = /^(?:[\p{Lu}\p{Ll}]|\p{L}{1,2}(?:\.-?\p{L}{1,2})+)$/u
/** All that precedes the period in "**2. Mix**", "B. London" or "IV. Results". */
const ITEM_LABEL = /^[*_]*(?:\d{1,2}(?:\.\d)?|[A-Za-z]|[IVX]+)$/
const ROMAN_NUMERAL = /^[IVX]{2,}$/
const GERMAN_STREET_NAME = /^\p{Lu}.*str$|Str$/u
const MAX_CONTEXT_LENGTH = 40

/** Classifies the period that follows `prefix`, the sentence so far. */
export function classifyPeriod(prefix: string, languageCode: string): Continuation {
  if (ITEM_LABEL.test(prefix)) return 'always'

  const vocabulary = getVocabulary(languageCode)
  const words = prefix.slice(-MAX_CONTEXT_LENGTH).split(/[\s(["“„«*_–—/]+/)
  const word = words.at(-1) ?? ''
  const previousWord = words.at(-2) ?? ''

  if (/^\d{1,3}(?:\.\d\d?)?$/.test(word)) {
    if (!ORDINAL_LANGUAGES.has(languageCode)) return 'never'
    const isOrdinal = !word.includes('.') && vocabulary.determiners.has(previousWord.toLowerCase())
    return isOrdinal ? 'always' : 'ifLowerCaseOrDate'
  }

  if (ORDINAL_LANGUAGES.has(languageCode) && ROMAN_NUMERAL.test(word)) return 'ifLowerCaseOrDate'
  if (GERMAN_STREET_NAME.test(word)) return 'ifLowerCaseOrNumber'

  // "z. B." is listed as "z.B".
  const spellings = previousWord.endsWith('.') ? [word, previousWord + word] : [word]
  if (spellings.some((spelling) => vocabulary.leadingAbbreviations.has(spelling))) return 'always'
  if (/^[ap]\.m$/i.test(word)) return 'ifLowerCaseOrDate'
  if (vocabulary.trailingAbbreviations.has(word)) return 'ifLowerCaseOrNumber'
  if (vocabulary.letterLabels.has(previousWord.toLowerCase()) && word.length === 1) return 'never'
  const mayPrecedeName = INITIALS.test(word) || vocabulary.attributiveAbbreviations.has(word)
  return mayPrecedeName ? 'unlessSentenceStarter' : 'never'
}

/** Applies `continuation` to `nextText`, the characters after the terminator so far. */
export function isContinuation(
  continuation: Continuation,
  nextText: string,
  languageCode: string,
): boolean | 'undecided' {
  if (continuation === 'never') return false
  if (continuation === 'always') return true

  const text = nextText.replace(/^[\s*_"“„«[]+/, '')
  if (text === '') return 'undecided'
  if (/^[\p{Ll}=&–—-]/u.test(text)) return true
  if (continuation === 'ifLowerCase') return false
  if (/^[\d$€£(]/.test(text)) return true
  if (continuation === 'ifLowerCaseOrNumber') return false

  const [, word = '', nextCharacter = ''] = /^(\p{L}*)(.?)/u.exec(text) ?? []
  if (nextCharacter === '') return 'undecided'
  const { dateWords, sentenceStarters } = getVocabulary(languageCode)
  if (continuation === 'ifLowerCaseOrDate') return dateWords.has(word)
  const isInitial = word.length === 1 && nextCharacter === '.'
  return isInitial || !sentenceStarters.has(word)
}
