import { classifyPeriod, type Continuation, isContinuation } from './periodRules'

/** `length` counts the terminator and the closing punctuation that belongs to the sentence. */
type SentenceEnd = { length: number } | 'none' | 'undecided'

export const TERMINATOR = /[.!?…。！？｡।॥؟۔։።]/

/** These are not used inside words or numbers, so no space has to follow them. */
const UNAMBIGUOUS_TERMINATOR = /^[。！？｡।॥؟۔։።]/
const FULL_STOP = /^[。｡।॥۔։።]$/
const CJK_LETTER = /^[\u3040-\u30ff\u3400-\u9fff]/

const CLOSING_PUNCTUATION = /["'“”‘’«»›)）」』】》]/
/** Emphasis delimiters, closing HTML tags, footnote references and the spaced French `»`. */
const TRAILING_MARKUP = /[*_~]|<\/\w+>|\[\^?\d+\]|\s»(?=[\s,.])/
const PARTIAL_TRAILING_MARKUP = /^(?:<(?:\/\w*)?|\[\^?\d*|\s»)$/
const ENDING = new RegExp(
  `^(?:${TERMINATOR.source}|${CLOSING_PUNCTUATION.source}|${TRAILING_MARKUP.source})+`,
)
/** In CJK text an opening quote follows the terminator directly, and starts the next sentence. */
const UNSPACED_ENDING = /^[.!?…。！？｡।॥؟۔։።”’»)）」』】》*_]+/
const OPEN_QUOTE = /[“‘「『（(【《][^”’」』）)】》]*$/

const MAX_LOOKAHEAD_LENGTH = 40

/**
 * Decides whether a sentence ends at the terminator that `suffix` starts with. `prefix` is the
 * sentence so far. The result is `undecided` only if more characters can change it.
 */
export function findSentenceEnd(prefix: string, suffix: string, languageCode: string): SentenceEnd {
  if (suffix.length > MAX_LOOKAHEAD_LENGTH) return 'none'
  if (UNAMBIGUOUS_TERMINATOR.test(suffix)) return findUnspacedEnd(prefix, suffix)

  const ending = ENDING.exec(suffix)?.[0] ?? ''
  const nextText = suffix.slice(ending.length)
  if (nextText === '' || PARTIAL_TRAILING_MARKUP.test(nextText)) return 'undecided'
  if (/^[!?]/.test(ending) && CJK_LETTER.test(nextText)) return findUnspacedEnd(prefix, suffix)
  if (!/^\s/.test(nextText)) return 'none'

  const isSpacedQuoteOpen = /«\s[^»]*$/.test(prefix + ending)
  if (isSpacedQuoteOpen && nextText.trim() === '') return 'undecided'

  const continues = isContinuation(
    getContinuation(prefix, ending, languageCode),
    nextText,
    languageCode,
  )
  if (continues === 'undecided') return 'undecided'
  return continues ? 'none' : { length: ending.length }
}

function findUnspacedEnd(prefix: string, suffix: string): SentenceEnd {
  if (FULL_STOP.test(suffix) && !OPEN_QUOTE.test(prefix)) return { length: 1 }

  const ending = UNSPACED_ENDING.exec(suffix)?.[0] ?? ''
  const nextText = suffix.slice(ending.length)
  if (nextText === '') return 'undecided'
  // A comma or a Japanese particle ties a quotation to its sentence: 「行こう。」と言った。
  const isEmbedded = CLOSING_PUNCTUATION.test(ending) && /^[とっのをがは的，、,]/.test(nextText)
  return isEmbedded ? 'none' : { length: ending.length }
}

function getContinuation(prefix: string, ending: string, languageCode: string): Continuation {
  const isEllipsis = /^(?:\.\.|…)/.test(ending)
  const isFactorial = ending === '!' && /\d$/.test(prefix)
  if (isEllipsis || isFactorial) return 'ifLowerCase'
  if (ending.startsWith('.')) return classifyPeriod(prefix, languageCode)
  // “Are we there yet?” she asked.
  return CLOSING_PUNCTUATION.test(ending) ? 'ifLowerCase' : 'never'
}
