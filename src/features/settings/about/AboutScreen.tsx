import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { useServices } from '@/services/services'

import { AboutView } from './AboutView'

export function AboutScreen(): ReactElement {
  const { config } = useServices()
  return (
    <AboutView
      appVersion={config.appVersion}
      onOpenNotices={() => router.navigate('/settings/notices')}
    />
  )
}
