import { parseChatLink } from '@/features/shortcuts/chatLink'

/** Chat links are opened outside the router, which must stay on, or start at, the home screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string
  initial: boolean
}): string | null {
  if (!parseChatLink(path)) return path
  return initial ? '/' : null
}
