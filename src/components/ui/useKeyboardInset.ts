import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height that the keyboard covers, from the bottom edge of the screen; 0 while it is hidden. */
export function useKeyboardInset(): number {
  const { bottom } = useSafeAreaInsets()
  const [keyboardHeight, setKeyboardHeight] = useState(0)

  useEffect(() => {
    const timing = Platform.OS === 'ios' ? 'Will' : 'Did'
    const subscriptions = [
      Keyboard.addListener(`keyboard${timing}Show`, ({ endCoordinates }) =>
        setKeyboardHeight(endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${timing}Hide`, () => setKeyboardHeight(0)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  // Android reports the height above the navigation bar.
  return keyboardHeight > 0 && Platform.OS === 'android' ? keyboardHeight + bottom : keyboardHeight
}
