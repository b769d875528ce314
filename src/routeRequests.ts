import type { Emitter } from '@/lib/emitter'
import { createRequiredContext } from '@/lib/requiredContext'

/** How a controller, which cannot know whether a navigator is mounted, asks for a screen. */
export type RouteRequest = { type: 'showChat' } | { type: 'editProfile'; profileId: string }

export const [RouteRequestsContext, useRouteRequests] =
  createRequiredContext<Emitter<RouteRequest>>('RouteRequests')
