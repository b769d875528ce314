/** Inline Markdown that has to reach the speech text conversion in one piece. */

export const CODE_SPAN = /(?<!`)(?:```.+?```|``.+?``|`[^`]+`)/

/**
 * A single `$` follows Pandoc's rule, as in LibreChat, so that "$5 and $10" are prices. A search
 * for the closing delimiter ends at the next opening one, or a run of them would be quadratic.
 */
export const FORMULA_SPAN =
  /\$\$[^$]+\$\$|\\\((?:[^\\]|\\[^(])+?\\\)|\\\[(?:[^\\]|\\[^[])+?\\\]|(?<![\\$\w])\$(?!\s)(?:\\.|[^\\$`])+(?<!\s)\$(?![\w$])/

const LINK_SPAN = /\[[^[\]]*\]\((?:[^()]|\([^()]*\))*\)/

const CLOSED_SPAN = new RegExp(
  [CODE_SPAN, FORMULA_SPAN, LINK_SPAN].map((pattern) => pattern.source).join('|'),
  'g',
)

/** The length limits bound the delay that an opening delimiter causes if it is never closed. */
const OPEN_SPANS = [
  /(?<!\w)`[^`]{0,200}$/,
  // Link text, but not an interval such as [0, 1).
  /\[(?![-\d.]+[,;])[^[\]]{0,150}$/,
  // Link destination and title.
  /\]\((?:[^()]|\([^()]*\))*$/,
  /(?:\\[([]|\$\$(?=\S*[\\=^!]| \\))[^$]*$/,
  // A formula after a single dollar sign, but not a price or a shell variable.
  /(?<![\w$])\$(?:\\|[a-zA-Z](?![a-zA-Z]))[^$]{0,80}$/,
]

/** Overwrites each complete span with as many letters, which hides its punctuation. */
export function maskClosedSpans(markdown: string): string {
  return markdown.replace(CLOSED_SPAN, (span) => 'x'.repeat(span.length))
}

export function endsInOpenSpan(markdown: string): boolean {
  const maskedText = maskClosedSpans(markdown)
  return OPEN_SPANS.some((pattern) => pattern.test(maskedText))
}
