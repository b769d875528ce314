const FALLBACK_FILE_NAME = 'download'

/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_STEM_LENGTH = 60

/** Path separators, characters that FAT volumes reject, and control and bidirectional characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\u202a-\u202e\u2066-\u2069]/gu

/** Makes a name that a page chose into one visible path component, and keeps its extension. */
export function toSafeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_CHARACTERS, '_').trim()
  const extension = /\.[a-z0-9]{1,10}$/i.exec(safeName)?.[0] ?? ''
  const stem = safeName.slice(0, safeName.length - extension.length).replace(/^[.\s]+/, '')
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('') || FALLBACK_FILE_NAME) + extension
}
