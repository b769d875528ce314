/** A block whose source is not spoken. It lasts until its content ends with `closer`. */
export type SkippedBlock = { kind: 'code' | 'artifact' | 'formula' | 'hidden'; closer: RegExp }

/** Blocks that start in the middle of a line as well, by their opening tag. */
export const HIDDEN_BLOCKS = new Map<string, SkippedBlock>([
  ['<think>', { kind: 'hidden', closer: /<\/think>$/ }],
  ['<thinking>', { kind: 'hidden', closer: /<\/thinking>$/ }],
  ['<!--', { kind: 'hidden', closer: /-->$/ }],
])

const CODE_FENCE = /^(?:(`{3,})[^`]*|(~{3,})[^~]*)$/
const DIRECTIVE_CLOSER = /\n[ \t]*:::+[ \t]*\n$/
const FORMULA_OPENER = /^(?:\$\$|\\\[)/
/** LaTeX allows no blank line, so one also ends a formula whose closing delimiter is missing. */
const FORMULA_CLOSER = /(?:\$\$|\\\]|\n\n)$/

/** Returns the block that `line` opens, where `indent` characters of markers precede `line`. */
export function parseBlockOpener(line: string, indent: number): SkippedBlock | null {
  const [, backtickFence, tildeFence] = CODE_FENCE.exec(line) ?? []
  const fence = backtickFence ?? tildeFence
  if (fence) {
    // As in CommonMark, a fence that is shorter or indented four more spaces is content.
    const closingFence = `${fence.charAt(0)}{${fence.length},}`
    return { kind: 'code', closer: new RegExp(`\n[ \t>]{0,${indent + 3}}${closingFence}[ \t]*\n$`) }
  }
  if (line.startsWith(':::artifact')) return { kind: 'artifact', closer: DIRECTIVE_CLOSER }
  if (line.startsWith(':::thinking')) return { kind: 'hidden', closer: DIRECTIVE_CLOSER }
  if (opensFormulaBlock(line)) return { kind: 'formula', closer: FORMULA_CLOSER }
  return null
}

/** False for a formula that closes on the same line, and for a price key such as `$$ = moderate`. */
function opensFormulaBlock(line: string): boolean {
  const content = line.slice(2).trim()
  const isClosed = /\$\$|\\\]/.test(content)
  return (
    FORMULA_OPENER.test(line) && !isClosed && (content === '' || /\\|^\w[^$]*[=^]/.test(content))
  )
}
