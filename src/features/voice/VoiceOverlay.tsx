import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { useAnnouncement } from '@/components/ui/useAnnouncement'
import { findProfile, type Profile } from '@/features/profiles/profile'
import { useProfiles } from '@/features/profiles/profiles'
import { useProfileColor } from '@/features/profiles/useProfileColor'
import { useVoiceSettings, type VoicePreferences } from '@/features/speech/voiceSettings'
import { useToasts } from '@/lib/toasts'
import { useServices } from '@/services/services'

import { useMicrophoneAccess } from './microphoneAccess'
import { MicrophoneButton } from './MicrophoneButton'
import { VoicePanel } from './VoicePanel'
import { useVoiceSession } from './voiceSession'

interface VoiceOverlayProps {
  activeProfile: Profile
  isMicrophoneHidden: boolean
}

/** The floating microphone while the session is idle, and the panel while it runs. */
export function VoiceOverlay({
  activeProfile,
  isMicrophoneHidden,
}: VoiceOverlayProps): ReactElement | null {
  const { system } = useServices()
  const toasts = useToasts()
  const session = useVoiceSession()
  const voiceSettings = useVoiceSettings()
  const state = useStore(session.store)
  const { micX, micY, conversationMode } = useStore(voiceSettings.store)
  const isLocked = useStore(
    useMicrophoneAccess().store,
    ({ permission }) => permission === 'denied',
  )
  const sessionProfile = useStore(useProfiles().store, ({ profiles }) =>
    findProfile(profiles, state.profileId),
  )
  const color = useProfileColor(activeProfile.color)

  // An announcement while listening would be recognized as speech; a tone marks that state.
  useAnnouncement(state.pauseReason ? 'Paused' : state.status === 'sending' ? 'Sending' : null)

  function updateSettings(changes: Partial<VoicePreferences>): void {
    voiceSettings.updateSettings(changes).catch(toasts.reportSaveFailure)
  }

  if (state.status === 'idle') {
    if (isMicrophoneHidden) return null
    return (
      <MicrophoneButton
        color={color}
        isLocked={isLocked}
        position={micX === null || micY === null ? null : { x: micX, y: micY }}
        onMove={({ x, y }) => updateSettings({ micX: x, micY: y })}
        onPress={() => {
          system.playHaptic('impact')
          session.startSession({ profileId: activeProfile.id, source: 'phone' })
        }}
      />
    )
  }

  if (!sessionProfile || state.status === 'error' || state.isApprovalRequired) return null
  return (
    <VoicePanel
      isConversationMode={conversationMode}
      profile={sessionProfile}
      state={state}
      subscribeLevel={session.subscribeLevel}
      onConversationModeChange={(isEnabled) => updateSettings({ conversationMode: isEnabled })}
      onMainPress={() => {
        system.playHaptic('impact')
        session.pressMainButton()
      }}
      onStop={session.stopSession}
    />
  )
}
