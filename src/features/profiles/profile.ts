import { z } from 'zod/v3'

import { PROFILE_SYMBOL_NAMES } from './profileSymbols'

export const MAX_NAME_LENGTH = 40
export const MIN_ZOOM_PERCENT = 50
export const MAX_ZOOM_PERCENT = 200
export const DEFAULT_ZOOM_PERCENT = 100

/** Counts code points, so that an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return [...text].length
}

export const profileSchema = z.object({
  id: z.string().min(1),
  name: z.string().refine((name) => name !== '' && countCharacters(name) <= MAX_NAME_LENGTH),
  /** As `parseServerUrl` returns it: no trailing slash. */
  url: z.string().url(),
  color: z.string().regex(/^#[0-9a-f]{6}$/),
  symbol: z.enum(PROFILE_SYMBOL_NAMES),
  zoom: z.number().int().min(MIN_ZOOM_PERCENT).max(MAX_ZOOM_PERCENT),
  order: z.number().int(),
  isDemo: z.boolean(),
  autoLogin: z.boolean(),
  lastUsedAt: z.string().datetime(),
  dataStoreId: z.string().uuid(),
})

export type Profile = z.infer<typeof profileSchema>

/** The fields that the user edits. */
export type ProfileFields = Pick<
  Profile,
  'name' | 'url' | 'color' | 'symbol' | 'zoom' | 'autoLogin'
>

/** The first profile that is not the demo; the demo only when there is no other. */
export function getDefaultProfile(profiles: Profile[]): Profile | undefined {
  return profiles.find(({ isDemo }) => !isDemo) ?? profiles[0]
}

export function findProfile(profiles: Profile[], profileId: string | null): Profile | undefined {
  return profiles.find(({ id }) => id === profileId)
}
