import { useWindowDimensions } from 'react-native'

/** True on a phone in landscape, where content is laid out in rows to save height. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions()
  return width > height && height < 600
}
