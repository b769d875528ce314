/** LibreChat keeps each conversation's unsent text in `localStorage`, as Base64 of UTF-8. */

export function readDraft(conversationId: string | null): string {
  const binaryText = atob(localStorage.getItem(getDraftKey(conversationId)) ?? '')
  return new TextDecoder().decode(Uint8Array.from(binaryText, (byte) => byte.charCodeAt(0)))
}

export function writeDraft(conversationId: string | null, text: string): void {
  const key = getDraftKey(conversationId)
  if (text === '') return localStorage.removeItem(key)
  const bytes = new TextEncoder().encode(text)
  localStorage.setItem(key, btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')))
}

function getDraftKey(conversationId: string | null): string {
  return `textDraft_${conversationId ?? 'new'}`
}
