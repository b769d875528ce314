/** One choice of an `OptionList`. A null `id` is the automatic choice. */
export interface Option {
  id: string | null
  label: string
  description?: string
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

/** The options that contain every word of `query`, whatever its case and accents. */
export function filterOptions(options: Option[], query: string): Option[] {
  const words = normalizeText(query).split(/\s+/)
  return options.filter(({ label, description = '' }) => {
    const text = normalizeText(`${label} ${description}`)
    return words.every((word) => text.includes(word))
  })
}
