export type PromptVariable = { name: string; choices: string[] }

type PromptContext = { values: Record<string, string>; userName: string; now: Date }

const PLACEHOLDER = /\{\{([^{}\n]*)\}\}/g

/** LibreChat writes the weekday in English in every locale. */
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']

const SPECIAL_VARIABLES = new Map<string, (context: PromptContext) => string>([
  ['current_date', ({ now }) => `${formatDate(now)} (${getWeekday(now)})`],
  [
    'current_datetime',
    ({ now }) =>
      `${formatDate(now)} ${formatTime(now)} ${formatUtcOffset(now)} (${getWeekday(now)})`,
  ],
  ['iso_datetime', ({ now }) => now.toISOString()],
  ['current_user', ({ userName }) => userName],
])

/** Lists the distinct variables that need a value from the user, in order of appearance. */
export function listPromptVariables(text: string): PromptVariable[] {
  const choicesByName = new Map<string, string[]>()
  for (const [, content = ''] of text.matchAll(PLACEHOLDER)) {
    const { name, choices } = parseVariable(content)
    if (name === '' || SPECIAL_VARIABLES.has(content.trim().toLowerCase())) continue
    choicesByName.set(name, [...new Set([...(choicesByName.get(name) ?? []), ...choices])])
  }
  return Array.from(choicesByName, ([name, choices]) => ({ name, choices }))
}

/**
 * Replaces the placeholders in one pass, so a value is never read as a placeholder. As in
 * LibreChat, a placeholder with a missing or empty value stays in the text.
 */
export function fillPromptVariables(text: string, context: PromptContext): string {
  const values = new Map(Object.entries(context.values))
  return text.replace(PLACEHOLDER, (placeholder, content: string) => {
    const formatSpecialValue = SPECIAL_VARIABLES.get(content.trim().toLowerCase())
    const value = formatSpecialValue?.(context) ?? values.get(parseVariable(content).name)
    return value === undefined || value === '' ? placeholder : value
  })
}

/** A colon introduces choices only if a `|` follows; otherwise it is part of the name. */
function parseVariable(content: string): PromptVariable {
  const colonIndex = content.indexOf(':')
  if (colonIndex === -1 || !content.includes('|', colonIndex)) {
    return { name: content.trim(), choices: [] }
  }
  const choices = content.slice(colonIndex + 1).split('|')
  return {
    name: content.slice(0, colonIndex).trim(),
    choices: choices.map((choice) => choice.trim()).filter((choice) => choice !== ''),
  }
}

function formatDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-')
}

function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes(), date.getSeconds()].map(padNumber).join(':')
}

function formatUtcOffset(date: Date): string {
  const sign = date.getTimezoneOffset() > 0 ? '-' : '+'
  const minutes = Math.abs(date.getTimezoneOffset())
  return `${sign}${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`
}

function getWeekday(date: Date): string {
  return WEEKDAYS[date.getDay()] ?? ''
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0')
}
