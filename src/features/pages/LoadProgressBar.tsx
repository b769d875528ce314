import { type ReactElement, useEffect, useState } from 'react'
import { Animated, StyleSheet } from 'react-native'

import { SPRING } from '@/theme/tokens'

// A load that has only just started still shows some progress.
const MIN_VISIBLE_PROGRESS = 0.08

export function LoadProgressBar({
  progress,
  color,
}: {
  progress: number
  color: string
}): ReactElement {
  const [scaleX] = useState(() => new Animated.Value(0))

  useEffect(() => {
    const animation = Animated.spring(scaleX, {
      ...SPRING,
      toValue: Math.max(MIN_VISIBLE_PROGRESS, progress),
    })
    animation.start()
    return () => animation.stop()
  }, [scaleX, progress])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading the page"
      style={[styles.bar, { backgroundColor: color, transform: [{ scaleX }] }]}
    />
  )
}

const styles = StyleSheet.create({
  bar: { height: 3, left: 0, position: 'absolute', right: 0, top: 0, transformOrigin: 'left' },
})
