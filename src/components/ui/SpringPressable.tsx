import { type ReactElement, type ReactNode, useState } from 'react'
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

import { SPRING } from '@/theme/tokens'

import { useReduceMotion } from './useReduceMotion'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A button that shrinks while it is pressed, or dims under Reduce Motion. */
export function SpringPressable({ style, disabled, ...props }: SpringPressableProps): ReactElement {
  const [pressProgress] = useState(() => new Animated.Value(0))
  const isMotionReduced = useReduceMotion()
  const interpolate = (pressedValue: number): Animated.AnimatedInterpolation<number> =>
    pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] })

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => Animated.spring(pressProgress, { ...SPRING, toValue: 1 }).start()}
      onPressOut={() => Animated.spring(pressProgress, { ...SPRING, toValue: 0 }).start()}
      style={[
        style,
        isMotionReduced
          ? { opacity: interpolate(0.6) }
          : { transform: [{ scale: interpolate(0.96) }] },
        disabled && { opacity: 0.45 },
      ]}
    />
  )
}
