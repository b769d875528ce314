import { useWindowDimensions } from 'react-native'

/** True from the text size at which a label and its value no longer fit on one line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.4
}
