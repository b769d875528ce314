import type { ReactElement, ReactNode, Ref } from 'react'
import { Platform, ScrollView, StyleSheet } from 'react-native'

import { SPACING } from '@/theme/tokens'

import { useContentStyle } from './useContentStyle'
import { useKeyboardInset } from './useKeyboardInset'

interface FormScrollViewProps {
  ref?: Ref<ScrollView>
  children: ReactNode
}

/** A column of `Section`s that keeps the focused field above the keyboard. */
export function FormScrollView({ ref, children }: FormScrollViewProps): ReactElement {
  const contentStyle = useContentStyle()
  const keyboardInset = useKeyboardInset()
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[contentStyle, styles.content]}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      // An edge-to-edge Android window is not resized for the keyboard.
      style={Platform.OS === 'android' && { marginBottom: keyboardInset }}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
})
