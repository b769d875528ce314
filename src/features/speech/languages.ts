/** The primary subtag of a BCP-47 tag: `de` for `de-AT`. Android also writes `de_AT`. */
export function getLanguageCode(language: string): string {
  return language.toLowerCase().replace(/[-_].*/, '')
}
