import { type CharacterSink, writeText } from './characterSink'

/** LibreChat's marker is a private-use character or its escape, as six literal characters. */
const CITATION = /^(?:[\ue200-\ue206]|\\ue20[0-6])(?:turn\d+[a-z]+\d*)?|^【[\d:]+†[^】]*】/
const PARTIAL_CITATIONS = [
  /^\\(?:u(?:e(?:20?)?)?)?$/,
  /^(?:[\ue200-\ue206]|\\ue20[0-6])(?:t|tu|tur|turn\d*[a-z]*\d*)?$/,
  /^【(?:[\d:]+(?:†[^】\n]*)?)?$/,
]
const CITATION_START = /[\\【\ue200-\ue206]/
const MAX_CITATION_LENGTH = 100

const EMOJI = /[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}✓✗✘☐]/u
const EMOJI_COMPONENT = /\p{Emoji_Modifier}|\p{Variation_Selector}|\u20e3/u
/** U+200C is not listed because it separates word parts in Persian. */
const INVISIBLE_CHARACTER = /(?![\t\n\u200c])[\p{Cc}\p{Cf}\p{Co}\p{Cs}]/u

/** Removes citation markers, emoji and invisible characters, including carriage returns. */
export function createSilentTextFilter(output: CharacterSink): CharacterSink {
  let heldText = ''

  function writeCharacter(character: string): void {
    if (heldText !== '') {
      if (isPartialCitation(heldText + character)) {
        heldText += character
        return
      }
      const text = heldText + character
      heldText = ''
      if (CITATION.exec(text)?.[0] === text) return
      writeText(output, text.slice(0, -character.length).replace(CITATION, ''))
    }

    if (CITATION_START.test(character)) heldText = character
    else if (EMOJI.test(character)) output.writeCharacter(' ')
    else if (!EMOJI_COMPONENT.test(character) && !INVISIBLE_CHARACTER.test(character)) {
      output.writeCharacter(character)
    }
  }

  return {
    writeCharacter,
    endText() {
      writeText(output, heldText.replace(CITATION, ''))
      output.endText()
    },
  }
}

function isPartialCitation(text: string): boolean {
  return (
    text.length <= MAX_CITATION_LENGTH && PARTIAL_CITATIONS.some((pattern) => pattern.test(text))
  )
}
