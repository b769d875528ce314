import { parseUrl } from '@/lib/urls'

const LINK_PROTOCOLS = ['earshot:', 'app:']

export interface ChatLink {
  /** Null selects the default profile. */
  profileId: string | null
  startsVoice: boolean
}

/** Reads `earshot://chat?profile=<id>&voice=1`. Any other parameter is ignored. */
export function parseChatLink(text: string): ChatLink | null {
  const url = parseUrl(text)
  if (!url || !LINK_PROTOCOLS.includes(url.protocol)) return null
  if (!/^\/*chat\/*$/i.test(url.host + url.pathname)) return null
  return {
    profileId: url.searchParams.get('profile')?.trim() || null,
    startsVoice: ['1', 'true'].includes(url.searchParams.get('voice') ?? ''),
  }
}

export function createVoiceLink(profileId: string): string {
  return `earshot://chat?profile=${encodeURIComponent(profileId)}&voice=1`
}
