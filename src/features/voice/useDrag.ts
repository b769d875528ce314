import { useEffect, useRef, useState } from 'react'
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native'

// A touch that moves less than this many points is a tap.
const DRAG_THRESHOLD = 8

export interface Point {
  x: number
  y: number
}

interface Drag {
  /** In points, from the top left corner of the range. */
  translation: Animated.ValueXY
  isDragging: boolean
  /** Moves by a fraction of the range, without a gesture. */
  moveBy(offset: Point): void
  responderProps: GestureResponderHandlers
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value))
}

/** Drags a view within `range`, in points. `position` and `onMove` use fractions of that range. */
export function useDrag(position: Point, range: Point, onMove: (position: Point) => void): Drag {
  const restingX = position.x * range.x
  const restingY = position.y * range.y
  const [translation] = useState(() => new Animated.ValueXY({ x: restingX, y: restingY }))
  const [isDragging, setIsDragging] = useState(false)
  const touchStartRef = useRef({ x: 0, y: 0 })

  useEffect(
    () => translation.setValue({ x: restingX, y: restingY }),
    [translation, restingX, restingY],
  )

  function getTouchOffset({ nativeEvent }: GestureResponderEvent): Point {
    return {
      x: nativeEvent.pageX - touchStartRef.current.x,
      y: nativeEvent.pageY - touchStartRef.current.y,
    }
  }

  function getMovedPosition(offset: Point): Point {
    return { x: clampFraction(position.x + offset.x), y: clampFraction(position.y + offset.y) }
  }

  function getDraggedPosition(event: GestureResponderEvent): Point {
    const { x, y } = getTouchOffset(event)
    return getMovedPosition({ x: x / range.x, y: y / range.y })
  }

  function finishDrag(event: GestureResponderEvent): void {
    setIsDragging(false)
    onMove(getDraggedPosition(event))
  }

  return {
    translation,
    isDragging,
    moveBy: (offset) => onMove(getMovedPosition(offset)),
    responderProps: {
      onStartShouldSetResponderCapture({ nativeEvent }) {
        touchStartRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY }
        return false
      },
      onMoveShouldSetResponderCapture(event) {
        const { x, y } = getTouchOffset(event)
        return Math.hypot(x, y) > DRAG_THRESHOLD
      },
      onResponderGrant: () => setIsDragging(true),
      onResponderMove(event) {
        const { x, y } = getDraggedPosition(event)
        translation.setValue({ x: x * range.x, y: y * range.y })
      },
      onResponderTerminationRequest: () => false,
      onResponderRelease: finishDrag,
      onResponderTerminate: finishDrag,
    },
  }
}
