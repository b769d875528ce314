import { type CharacterSink, writeText } from './characterSink'
import { endsInOpenSpan, maskClosedSpans } from './inlineSpans'
import { findSplitIndex, MAX_UTTERANCE_LENGTH } from './longText'
import { findSentenceEnd, TERMINATOR } from './sentenceEnd'
import { shortenUrls } from './urls'

/** Room for long URLs and formulas, which are much shorter when spoken. */
const MAX_MARKDOWN_LENGTH = 2000
const LENGTH_CHECK_INTERVAL = 50

/** Cuts lines of inline Markdown into sentences, and over-long sentences into clauses. */
export function createSentenceSplitter(
  languageCode: string,
  onSentence: (markdown: string) => void,
): CharacterSink {
  let text = ''
  /** The index in `text` of a terminator that may end the sentence, depending on what follows. */
  let terminatorIndex: number | null = null
  let nextCheckLength = MAX_UTTERANCE_LENGTH
  const splitter = { writeCharacter, endText: endLine }

  function writeCharacter(character: string): void {
    if (character === '\n') return endLine()
    if (character === ' ' && (text === '' || text.endsWith(' '))) return

    text += character
    if (terminatorIndex === null && TERMINATOR.test(character)) terminatorIndex = text.length - 1
    if (terminatorIndex !== null) checkTerminator(terminatorIndex)
    if (text.length >= nextCheckLength) checkLength()
  }

  function checkTerminator(index: number): void {
    const sentenceEnd = findSentenceEnd(text.slice(0, index), text.slice(index), languageCode)
    if (sentenceEnd === 'undecided') return
    if (sentenceEnd !== 'none' && !endsInOpenSpan(text.slice(0, index))) {
      return emitSentence(index + sentenceEnd.length)
    }
    // The text that was read ahead can end with the next terminator, as in "J. R."
    terminatorIndex = TERMINATOR.test(text.slice(-1)) ? text.length - 1 : null
  }

  function checkLength(): void {
    const isOverLong = shortenUrls(text).length >= MAX_UTTERANCE_LENGTH && !endsInOpenSpan(text)
    if (isOverLong || text.length >= MAX_MARKDOWN_LENGTH) {
      emitSentence(findSplitIndex(maskClosedSpans(text)))
    } else {
      nextCheckLength += LENGTH_CHECK_INTERVAL
    }
  }

  function endLine(): void {
    // The space completes a word that a pending decision depends on.
    if (terminatorIndex !== null) writeCharacter(' ')
    if (text !== '') emitSentence(text.length)
  }

  function emitSentence(endIndex: number): void {
    const remainder = text.slice(endIndex)
    onSentence(text.slice(0, endIndex))
    text = ''
    terminatorIndex = null
    nextCheckLength = MAX_UTTERANCE_LENGTH
    writeText(splitter, remainder)
  }

  return splitter
}
