import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { useToasts } from '@/lib/toasts'

import { useDemo } from './demo'
import { WelcomeView } from './WelcomeView'

export function WelcomeScreen(): ReactElement {
  const demo = useDemo()
  const toasts = useToasts()
  return (
    <WelcomeView
      onAddServer={() => router.navigate('/profile')}
      onTryDemo={() => void demo.openDemo().catch(toasts.reportSaveFailure)}
    />
  )
}
