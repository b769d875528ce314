const INLINE_TAG =
  /^<\/?(?:a|b|code|del|em|i|ins|kbd|mark|s|small|span|strong|sub|sup|u)(?:\s[^>]*=[^>]*)?>$/i
const SEPARATING_TAG =
  /^<(?:!--|\/?(?:blockquote|br|center|details|div|h[1-6]|hr|img|li|ol|p|pre|summary|table|tbody|td|th|thead|think|tr|ul)[\s/>])/i

/** The named entities that chat answers use. marked decodes the numeric ones. */
const CHARACTERS_BY_ENTITY = new Map(
  Object.entries({
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
    nbsp: ' ',
    ensp: ' ',
    emsp: ' ',
    thinsp: ' ',
    shy: '',
    ndash: '–',
    mdash: '—',
    hellip: '…',
    lsquo: '‘',
    rsquo: '’',
    ldquo: '“',
    rdquo: '”',
    laquo: '«',
    raquo: '»',
    bull: '•',
    middot: '·',
    rarr: '→',
    copy: '©',
    reg: '®',
    trade: '™',
    sect: '§',
    euro: '€',
    pound: '£',
    yen: '¥',
    cent: '¢',
    deg: '°',
    micro: 'µ',
    times: '×',
    divide: '÷',
    minus: '−',
    plusmn: '±',
    le: '≤',
    ge: '≥',
    ne: '≠',
    sup2: '²',
    sup3: '³',
    frac12: '½',
    frac14: '¼',
    frac34: '¾',
    szlig: 'ß',
  }),
)

/** An entity such as `&eacute;` names a letter and a combining mark. */
const COMBINING_MARKS = new Map(
  Object.entries({
    grave: '\u0300',
    acute: '\u0301',
    circ: '\u0302',
    tilde: '\u0303',
    uml: '\u0308',
    ring: '\u030a',
    cedil: '\u0327',
  }),
)

export function decodeEntities(text: string): string {
  return text.replace(/&([a-z][a-z\d]+);/gi, (entity, name: string) => {
    const mark = COMBINING_MARKS.get(name.slice(1))
    if (mark) return (name.charAt(0) + mark).normalize()
    return CHARACTERS_BY_ENTITY.get(name) ?? entity
  })
}

/** Removes a formatting tag. Anything else in angle brackets, such as `List<String>`, is text. */
export function convertHtmlTag(tag: string): string {
  if (INLINE_TAG.test(tag)) return ''
  return SEPARATING_TAG.test(tag) ? ' ' : tag
}
