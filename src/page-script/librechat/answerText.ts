import { toObject, toText, type JsonObject } from './json'

const PART_SEPARATOR = '\n\n'

/** Turns deltas and snapshots of an answer's content into text that is passed on exactly once. */
export interface AnswerText {
  appendDelta(parts: JsonObject[]): void
  /** `parts` is all content so far. It is ignored unless it continues the text already seen. */
  applySnapshot(parts: JsonObject[]): void
  endPart(): void
}

export function createAnswerText(onText: (text: string) => void): AnswerText {
  let seenText = ''
  let isPartOpen = false

  function appendText(text: string): void {
    if (text === '') return
    seenText += text
    isPartOpen = true
    onText(text)
  }

  function endPart(): void {
    if (isPartOpen) onText(PART_SEPARATOR)
    isPartOpen = false
  }

  return {
    endPart,
    appendDelta: (parts) => appendText(parts.map(getPartText).join('')),
    // Parts are matched by text offset: after a tool approval, their indexes are inconsistent.
    applySnapshot(parts) {
      const texts = parts.map(getPartText)
      if (!texts.join('').startsWith(seenText)) return
      let offset = 0
      for (const text of texts) {
        if (offset === seenText.length) endPart()
        appendText(text.slice(seenText.length - offset))
        offset += text.length
      }
    },
  }
}

/** The assistants endpoints wrap the text in `{ value }`. */
function getPartText(part: JsonObject): string {
  return part.type === 'text' ? toText(part.text) || toText(toObject(part.text).value) : ''
}
