import { type CharacterSink, writeText } from './characterSink'
import { convertFormula } from './formulas'
import type { Placeholders } from './placeholders'
import { HIDDEN_BLOCKS, parseBlockOpener, type SkippedBlock } from './skippedBlocks'

type State =
  /** At the start of a line, where `text` may still become a marker. */
  | { name: 'linePrefix'; text: string }
  /** In a line that can be classified only when it is complete. */
  | { name: 'heldLine'; text: string }
  | { name: 'prose'; followsSentence: boolean }
  /** `tail` is the end of the block's content, enough to recognize the closer. */
  | { name: 'skippedBlock'; block: SkippedBlock; tail: string }

const MAX_TAIL_LENGTH = 200

const INDENT_OR_QUOTE_MARKER = /^[ \t>]$/
const BULLET_OR_HEADING_MARKER = /^(?:[-*+•]|#{1,6}|\[[ xX]\])[ \t]$/
const LIST_NUMBER = /^(\d{1,3})[.)][ \t]$/
const HELD_LINE_START = /^(?:```|~~~|:::|\$\$|\\\[|\|)$/
const PARTIAL_MARKER = /^(?:[-*+•$\\]|#{1,6}|\d{1,3}[.)]?|``?|~~?|::?|\[[ xX]?\]?)$/

/**
 * Passes on the prose of a Markdown text without its line markers, and a placeholder line for
 * each code block, table, artifact and formula block.
 */
export function createBlockParser(
  placeholders: Placeholders,
  output: CharacterSink,
): CharacterSink {
  let state: State = { name: 'linePrefix', text: '' }
  let indent = 0
  let hasLineMarker = false
  let highestListNumber = 0
  let isInTable = false

  function writeCharacter(character: string): void {
    switch (state.name) {
      case 'linePrefix':
        return readLinePrefix(state.text + character)
      case 'heldLine':
        if (character === '\n') return readHeldLine(state.text)
        state.text += character
        return
      case 'prose':
        return readProse(character, state.followsSentence)
      case 'skippedBlock':
        state.tail = (state.tail + character).slice(-MAX_TAIL_LENGTH)
        if (state.block.closer.test(state.tail)) closeBlock(state.block, state.tail)
    }
  }

  function startLine(): void {
    state = { name: 'linePrefix', text: '' }
    indent = 0
    hasLineMarker = false
  }

  function readLinePrefix(text: string): void {
    const hiddenBlock = HIDDEN_BLOCKS.get(text)
    if (hiddenBlock) {
      output.writeCharacter('\n')
      state = { name: 'skippedBlock', block: hiddenBlock, tail: '' }
    } else if (consumeMarker(text)) {
      indent += text.length
      state = { name: 'linePrefix', text: '' }
    } else if (HELD_LINE_START.test(text)) {
      state = { name: 'heldLine', text }
    } else if (isPartialMarker(text)) {
      state = { name: 'linePrefix', text }
    } else {
      startProse(text)
    }
  }

  /** Records `text` and returns true if it is a complete line marker. */
  function consumeMarker(text: string): boolean {
    if (INDENT_OR_QUOTE_MARKER.test(text)) return true
    if (BULLET_OR_HEADING_MARKER.test(text)) {
      hasLineMarker = true
      return true
    }
    // A number after a bullet ("- 1. Mai") or out of sequence ("42. That is all.") is content.
    const listNumber = Number(LIST_NUMBER.exec(text)?.[1])
    const isListMarker = !hasLineMarker && listNumber <= highestListNumber + 1
    if (isListMarker) {
      hasLineMarker = true
      highestListNumber = Math.max(highestListNumber, listNumber)
    }
    return isListMarker
  }

  function readHeldLine(line: string): void {
    if (isTableRow(line, isInTable)) {
      if (!isInTable) writeLine(placeholders.table)
      isInTable = true
      return startLine()
    }

    isInTable = false
    const block = parseBlockOpener(line, indent)
    if (block) openBlock(block, line)
    else if (line.startsWith(':::')) startLine()
    else startProse(`${line}\n`)
  }

  function openBlock(block: SkippedBlock, line: string): void {
    if (block.kind === 'code' || block.kind === 'artifact') writeLine(placeholders[block.kind])
    // A formula can begin on the line of its two-character opening delimiter.
    const tail = block.kind === 'formula' ? `${line.slice(2)}\n` : '\n'
    state = { name: 'skippedBlock', block, tail }
  }

  function closeBlock(block: SkippedBlock, tail: string): void {
    if (block.kind === 'formula') {
      writeLine(convertFormula(tail.replace(block.closer, '')) ?? placeholders.formula)
    }
    startLine()
  }

  function startProse(text: string): void {
    isInTable = false
    writeText(output, text)
    if (text.endsWith('\n')) startLine()
    else state = { name: 'prose', followsSentence: false }
  }

  function readProse(character: string, followsSentence: boolean): void {
    // Only between sentences can a tag open a hidden block. "The <think> tag" hides nothing.
    if (character === '<' && followsSentence) return readLinePrefix(character)

    output.writeCharacter(character)
    if (character === '\n') startLine()
    else if (character !== ' ') {
      state = { name: 'prose', followsSentence: /[.!?。！？]/.test(character) }
    }
  }

  function writeLine(text: string): void {
    writeText(output, `${text}\n`)
  }

  return {
    writeCharacter,
    endText() {
      writeCharacter('\n')
      if (state.name === 'skippedBlock') closeBlock(state.block, state.tail)
      output.endText()
    },
  }
}

function isPartialMarker(text: string): boolean {
  return PARTIAL_MARKER.test(text) || [...HIDDEN_BLOCKS.keys()].some((tag) => tag.startsWith(text))
}

/** A first row must end with a pipe too, so that "|x| is positive" stays prose. */
function isTableRow(line: string, isInTable: boolean): boolean {
  return line.startsWith('|') && (isInTable || line.trimEnd().endsWith('|'))
}
