import { z } from 'zod/v3'

import { parseJson } from '@/lib/json'

const carActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('openProfile'), profileId: z.string() }),
  /** A null `promptId` is "New voice chat". */
  z.object({ type: z.literal('start'), profileId: z.string(), promptId: z.string().nullable() }),
  z.object({ type: z.literal('pressMainButton') }),
  z.object({ type: z.literal('retry') }),
  z.object({ type: z.literal('stop') }),
])

export type CarAction = z.infer<typeof carActionSchema>

/** An id describes its action in full, because the car caches rows from one launch to the next. */
export function formatActionId(action: CarAction): string {
  return JSON.stringify(action)
}

export function parseActionId(actionId: string): CarAction | undefined {
  return carActionSchema.safeParse(parseJson(actionId)).data
}
