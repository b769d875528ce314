const MAX_SOURCE_LENGTH = 150
const MAX_READING_LENGTH = 60

/** Speech engines pronounce these symbols in their own language. */
const SYMBOLS_BY_COMMAND = new Map(
  Object.entries({
    times: '×',
    cdot: '×',
    div: '÷',
    pm: '±',
    approx: '≈',
    neq: '≠',
    ne: '≠',
    le: '≤',
    leq: '≤',
    ge: '≥',
    geq: '≥',
    infty: '∞',
    to: '→',
    rightarrow: '→',
    sqrt: '√',
    ldots: '…',
    dots: '…',
    cdots: '…',
    alpha: 'α',
    beta: 'β',
    gamma: 'γ',
    delta: 'δ',
    Delta: 'Δ',
    epsilon: 'ε',
    theta: 'θ',
    lambda: 'λ',
    mu: 'μ',
    pi: 'π',
    rho: 'ρ',
    sigma: 'σ',
    phi: 'φ',
    omega: 'ω',
    Omega: 'Ω',
    sin: 'sin',
    cos: 'cos',
    tan: 'tan',
    log: 'log',
    ln: 'ln',
    left: '',
    right: '',
    quad: ' ',
  }),
)

/** Returns a short, flat LaTeX formula as plain text, or null if it is too complex to follow. */
export function convertFormula(latex: string): string | null {
  if (latex.length > MAX_SOURCE_LENGTH) return null

  const reading = latex
    .replace(/\{([,.])\}/g, '$1')
    .replace(/\\(?:text|textbf|mathrm|mathbf)\{([^{}]*)\}/g, '$1')
    .replace(/\^\{?\\circ\}?/g, '°')
    .replace(/\\([a-z]+)/gi, (command, name: string) => SYMBOLS_BY_COMMAND.get(name) ?? command)
    .replace(/\^(?:2(?!\d)|\{2\})/g, '²')
    .replace(/\^(?:3(?!\d)|\{3\})/g, '³')
    .replace(/_(?:(\w)|\{(\w+)\})/g, ' $1$2 ')
    .replace(/√\{([\p{L}\p{N}.]+)\}/gu, '√$1')
    .replace(/\\[dt]?frac\{([\p{L}\p{N}.,]+)\}\{([\p{L}\p{N}.,]+)\}/gu, ' $1/$2 ')
    .replace(/\\boxed\{([^{}]*)\}/g, '$1')
    .replace(/\\[,;:! ]/g, ' ')
    .replace(/\\([%$])/g, '$1')
    // Engines read a hyphen as a pause or not at all.
    .replace(/-/g, '−')
    .replace(/\*/g, '×')
    .replace(/\s+/g, ' ')
    .trim()
  return reading.length <= MAX_READING_LENGTH && !/[\\{}^_&|]/.test(reading) ? reading : null
}
