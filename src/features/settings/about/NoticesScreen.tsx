import type { ReactElement } from 'react'

import { useToasts } from '@/lib/toasts'
import { useServices } from '@/services/services'

import { NoticesView } from './NoticesView'

export function NoticesScreen(): ReactElement {
  const { system } = useServices()
  const toasts = useToasts()

  function openUrl(url: string): void {
    system
      .openUrl(url)
      .catch(() => toasts.showToast({ message: `No browser opened. You can read it at ${url}` }))
  }

  return <NoticesView onOpenUrl={openUrl} />
}
