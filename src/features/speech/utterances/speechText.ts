import { Lexer, type MarkedToken, type Token } from 'marked'

import { convertFormula } from './formulas'
import { convertHtmlTag, decodeEntities } from './htmlText'
import { CODE_SPAN, FORMULA_SPAN } from './inlineSpans'
import { getPlaceholders, type Placeholders } from './placeholders'
import { shortenUrls } from './urls'

/** As in `2 * 3`, `a*b`, `2**8` and `5~10`, where Markdown could see emphasis. */
const OPERATOR =
  /(?<=[\w)%] )\*(?= [\w($])|(?<=[\w)])\*(?=[\w(])|(?<=\d ?)\*\*(?= ?\d)|(?<!~)~(?!~)/
const CODE_FORMULA_OR_OPERATOR = new RegExp(
  `(${CODE_SPAN.source})|(${FORMULA_SPAN.source})|${OPERATOR.source}`,
  'g',
)

/** Emphasis that spans several sentences leaves one delimiter without its partner in each. */
const UNPAIRED_DELIMITER = /[*`]|~~|(?<![\p{L}\p{N}_])_+|_+(?![\p{L}\p{N}_])/gu
const FOOTNOTE_REFERENCE = /\[(?:\^\w+|[1-9]\d?)\]:?/g
const ALERT_LABEL = /^\[!([A-Z]+)\]/
/** A leading separator, the closing hashes of a heading, or the backslash of a hard line break. */
const LINE_EDGE_MARKUP = /^[ ,]+| #+ ?$|\\ ?$/g
/** Engines name these symbols ("vertical bar") where a reader would pause. */
const VISUAL_SEPARATOR = /(?:^| )(?:[|•·]|[-=]>)(?: |$)| ?[→⇒⟶] ?/g

/** Converts one sentence of inline Markdown to plain text, or to '' if it has nothing to say. */
export function convertToSpeechText(markdown: string, languageCode: string): string {
  const placeholders = getPlaceholders(languageCode)
  const source = replaceMath(shortenUrls(markdown), placeholders)
  const text = convertTokens(Lexer.lexInline(source), placeholders)
    .replace(/\s+/g, ' ')
    .replace(LINE_EDGE_MARKUP, '')
    .trim()
  if (!/[\p{L}\p{N}]/u.test(text)) return ''
  // Outside French, a space before the final mark is what remains of an emoji.
  return languageCode === 'fr' ? text : text.replace(/(?<=\p{L}) ([!?]+)$/u, '$1')
}

/** Runs before marked, which knows no math and would read parts of it as Markdown. */
function replaceMath(markdown: string, placeholders: Placeholders): string {
  return markdown.replace(CODE_FORMULA_OR_OPERATOR, (match, code?: string, formula?: string) => {
    if (code) return code
    if (!formula) return match.replace(/./g, '\\$&')
    const delimiterLength = /^\$[^$]/.test(formula) ? 1 : 2
    return convertFormula(formula.slice(delimiterLength, -delimiterLength)) ?? placeholders.formula
  })
}

function convertTokens(tokens: Token[], placeholders: Placeholders): string {
  // Without extensions, the lexer returns only its built-in token types.
  return (tokens as MarkedToken[]).map((token) => convertToken(token, placeholders)).join('')
}

function convertToken(token: MarkedToken, placeholders: Placeholders): string {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
    case 'link':
      return convertTokens(token.tokens, placeholders)
    case 'image': {
      const description = convertTokens(token.tokens, placeholders)
      return description === '' ? placeholders.image : `${placeholders.image}: ${description}`
    }
    case 'codespan':
    case 'escape':
      return token.text
    case 'html':
      return convertHtmlTag(token.text)
    case 'text':
      return convertPlainText(token.text)
    default:
      return ' '
  }
}

function convertPlainText(text: string): string {
  return (
    decodeEntities(text.replace(UNPAIRED_DELIMITER, ''))
      .replace(FOOTNOTE_REFERENCE, '')
      .replace(ALERT_LABEL, '$1')
      .replace(VISUAL_SEPARATOR, ', ')
      // A removed emoji or citation can leave a space before punctuation.
      .replace(/ +([.,])(?= |$)/g, '$1')
  )
}
