export type WaveformMotion = 'still' | 'flat' | 'listening' | 'waiting' | 'speaking'

// Column heights of the still illustration, in quarters.
const STILL_HEIGHTS = [0, 0, 1, 0, 1, 2, 3, 1, 2, 4, 3, 2, 1, 3, 2, 1, 0, 1, 0]

export const COLUMN_COUNT = STILL_HEIGHTS.length

export const LOOP_DURATIONS_MS: Partial<Record<WaveformMotion, number>> = {
  listening: 2400,
  waiting: 1600,
  speaking: 2800,
}

/**
 * The height of a column, from 0 (the center row only) to 1, at a `phase` from 0 to 1. Every
 * motion has the same heights at both ends of the phase, so its loop has no jump.
 */
export function getColumnHeight(
  motion: WaveformMotion,
  columnIndex: number,
  phase: number,
): number {
  const position = columnIndex / (COLUMN_COUNT - 1)
  const envelope = Math.sin(Math.PI * position)
  const angle = 2 * Math.PI * phase

  switch (motion) {
    case 'flat':
      return 0
    case 'still':
      return (STILL_HEIGHTS[columnIndex] ?? 0) / 4
    case 'listening':
      return envelope * (0.7 + 0.45 * Math.sin(3 * angle + columnIndex * 2.4))
    case 'waiting': {
      const pulsePosition = 0.5 + 0.42 * Math.sin(angle)
      return 0.7 * Math.max(0, 1 - Math.abs(position - pulsePosition) * 6)
    }
    case 'speaking': {
      const wave = Math.abs(Math.sin(2 * angle - position * 7))
      return envelope ** 0.6 * wave * (0.85 + 0.25 * Math.cos(3 * angle))
    }
  }
}
