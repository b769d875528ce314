import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'

import { useServices } from '@/services/services'

/**
 * Asks before a screen with unsaved changes closes, by any means. Returns the function that closes
 * it without asking, for after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { system } = useServices()
  const navigation = useNavigation()
  const isClosingRef = useRef(false)

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    const shouldClose =
      isClosingRef.current ||
      (await system.requestConfirmation({
        title: 'Discard your changes?',
        message: 'They haven’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }))
    if (shouldClose) navigation.dispatch(action)
  })

  return () => {
    isClosingRef.current = true
    navigation.goBack()
  }
}
