import { type ReactElement, useEffect, useState } from 'react'
import { Animated, Easing, StyleSheet, View } from 'react-native'

import { SPRING } from '@/theme/tokens'

import { useReduceMotion } from './useReduceMotion'
import {
  COLUMN_COUNT,
  getColumnHeight,
  LOOP_DURATIONS_MS,
  type WaveformMotion,
} from './waveformMotion'

const KEYFRAME_COUNT = 33
const KEYFRAME_PHASES = Array.from(
  { length: KEYFRAME_COUNT },
  (_, index) => index / (KEYFRAME_COUNT - 1),
)
const COLUMN_INDEXES = Array.from({ length: COLUMN_COUNT }, (_, index) => index)

interface CellWaveformProps {
  motion: WaveformMotion
  /** The number of rows on each side of the center row. */
  halfRowCount: number
  color: string
  emptyColor: string
  /** Scales the `listening` motion by a level from 0 to 1, without a render. */
  subscribeLevel?(listener: (level: number) => void): () => void
}

export function CellWaveform({
  motion,
  halfRowCount,
  color,
  emptyColor,
  subscribeLevel,
}: CellWaveformProps): ReactElement {
  const [phase] = useState(() => new Animated.Value(0))
  const [level] = useState(() => new Animated.Value(0))
  const loopDurationMs = useReduceMotion() ? undefined : LOOP_DURATIONS_MS[motion]

  useEffect(() => {
    if (loopDurationMs === undefined) return
    const loop = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: loopDurationMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    )
    loop.start()
    return () => loop.stop()
  }, [phase, loopDurationMs])

  // One spring tracks the input natively. A spring for each level would render every cell when it
  // ends. It starts again with each `listening`, because a value that no view uses stops tracking.
  useEffect(() => {
    if (motion !== 'listening' || !subscribeLevel) return
    const inputLevel = new Animated.Value(0)
    const spring = Animated.spring(level, { ...SPRING, toValue: inputLevel })
    spring.start()
    const unsubscribe = subscribeLevel((nextLevel) => inputLevel.setValue(nextLevel))
    return () => {
      unsubscribe()
      spring.stop()
    }
  }, [level, motion, subscribeLevel])

  const rowOffsets = Array.from(
    { length: 2 * halfRowCount + 1 },
    (_, index) => index - halfRowCount,
  )

  function renderColumn(columnIndex: number): ReactElement {
    const fullHeight = phase.interpolate({
      inputRange: KEYFRAME_PHASES,
      outputRange: KEYFRAME_PHASES.map(
        (keyframePhase) => getColumnHeight(motion, columnIndex, keyframePhase) * halfRowCount,
      ),
    })
    const height = motion === 'listening' ? Animated.multiply(fullHeight, level) : fullHeight

    return (
      <View key={columnIndex} style={styles.column}>
        {rowOffsets.map((rowOffset) => {
          const distance = Math.abs(rowOffset)
          const opacity = height.interpolate({
            inputRange: [distance - 0.7, distance - 0.3],
            outputRange: [0, 1 - (0.55 * distance) / halfRowCount],
            extrapolate: 'clamp',
          })
          return (
            <View key={rowOffset} style={[styles.cell, { backgroundColor: emptyColor }]}>
              <Animated.View style={[styles.cell, { backgroundColor: color, opacity }]} />
            </View>
          )
        })}
      </View>
    )
  }

  return (
    <View aria-hidden style={styles.waveform}>
      {COLUMN_INDEXES.map(renderColumn)}
    </View>
  )
}

const CELL_GAP = 4

const styles = StyleSheet.create({
  waveform: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: CELL_GAP,
    maxWidth: 420,
    width: '100%',
  },
  column: { flex: 1, gap: CELL_GAP },
  cell: { aspectRatio: 1, borderRadius: 4, width: '100%' },
})
