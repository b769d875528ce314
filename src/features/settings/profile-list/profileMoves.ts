import { getDefaultProfile, type Profile } from '@/features/profiles/profile'

export const MOVE_LABELS = { moveUp: 'Move up', moveDown: 'Move down', makeDefault: 'Make default' }

export type MoveName = keyof typeof MOVE_LABELS

export interface ProfileMove {
  name: MoveName
  targetIndex: number
}

/** The moves that would change something for the profile at `index`. */
export function listMoves(profiles: Profile[], index: number): ProfileMove[] {
  const profile = profiles[index]
  if (!profile) return []
  const moves: ProfileMove[] = []
  if (index > 0) moves.push({ name: 'moveUp', targetIndex: index - 1 })
  if (index < profiles.length - 1) moves.push({ name: 'moveDown', targetIndex: index + 1 })
  if (!profile.isDemo && profile !== getDefaultProfile(profiles))
    moves.push({ name: 'makeDefault', targetIndex: 0 })
  return moves
}
