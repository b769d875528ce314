import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { BackHandler } from 'react-native'

import type { Page } from '@/features/pages/page'
import { useVoiceSession } from '@/features/voice/voiceSession'

/** Android's Back ends a voice session, then goes back in the page, and only then leaves the app. */
export function useBackNavigation(page: Page | undefined): void {
  const session = useVoiceSession()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (!isFocused) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const { status, source } = session.store.getState()
      if (status !== 'idle' && source === 'phone') {
        session.stopSession()
        return true
      }
      if (!page?.store.getState().canGoBack) return false
      page.goBack()
      return true
    })
    return () => subscription.remove()
  }, [isFocused, page, session])
}
