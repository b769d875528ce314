import { createContext, useContext, useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

export const ReduceMotionContext = createContext(false)

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext)
}

/** Follows the system setting. Called once, to provide `ReduceMotionContext`. */
export function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabledAtLaunch) => {
      if (isEnabledAtLaunch) setIsEnabled(true)
    })
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled)
    return () => subscription.remove()
  }, [])
  return isEnabled
}
