import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { logError } from '@/lib/logError'
import { useServices } from '@/services/services'

import { VoiceNotice } from './VoiceNotice'
import { useVoiceSession } from './voiceSession'

/** Shows the session's error or its wait for a tool approval, if it has one. */
export function VoiceNoticeSlot(): ReactElement | null {
  const { system } = useServices()
  const session = useVoiceSession()
  const { errorReason, isApprovalRequired, question } = useStore(session.store)
  if (!errorReason && !isApprovalRequired) return null

  return (
    <VoiceNotice
      errorReason={errorReason}
      question={question}
      onOpenAppSettings={() => {
        session.stopSession()
        system.openAppSettings().catch(logError)
      }}
      onRetry={session.retrySession}
      onStop={session.stopSession}
    />
  )
}
