import { type ReactElement, useEffect, useState } from 'react'
import { Animated, type ViewProps } from 'react-native'

import { SPRING } from '@/theme/tokens'

import { useReduceMotion } from './useReduceMotion'

interface EnterTransitionProps extends ViewProps {
  /** The vertical offset, in points, that the view springs in from. */
  offsetY: number
}

export function EnterTransition({ offsetY, style, ...props }: EnterTransitionProps): ReactElement {
  const [progress] = useState(() => new Animated.Value(0))
  const startY = useReduceMotion() ? 0 : offsetY

  useEffect(() => {
    const animation = Animated.spring(progress, { ...SPRING, toValue: 1 })
    animation.start()
    return () => animation.stop()
  }, [progress])

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [startY, 0] })
  return (
    <Animated.View {...props} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  )
}
