import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { useLicense } from '@/features/license/license'
import { getLicenseStatusLabel } from '@/features/license/licenseRecord'
import { useLoginLock } from '@/features/login/loginLock'
import { useProfiles } from '@/features/profiles/profiles'
import { useVoiceSettings } from '@/features/speech/voiceSettings'
import { useToasts } from '@/lib/toasts'
import { getHost } from '@/lib/urls'
import { useServices } from '@/services/services'

import { SettingsForm } from './SettingsForm'
import { useSavePreferences } from './speech/useSavePreferences'
import { useSupportsOnDeviceRecognition, useVoices } from './speech/useSpeechQuery'
import { useVoiceLanguage } from './speech/useVoiceLanguage'
import { useDebouncedSave } from './useDebouncedSave'

function closeSettings(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function SettingsScreen(): ReactElement {
  const { config } = useServices()
  const toasts = useToasts()
  const loginLock = useLoginLock()
  const lock = useStore(loginLock.store)
  const profiles = useStore(useProfiles().store, (state) => state.profiles)
  const licenseStatusLabel = useStore(useLicense().store, getLicenseStatusLabel)
  const settings = useStore(useVoiceSettings().store)
  const language = useVoiceLanguage()
  const voices = useVoices()
  const supportsOnDevice = useSupportsOnDeviceRecognition()
  const savePreferences = useSavePreferences()
  const [rate, changeRate] = useDebouncedSave(settings.rate, (value) =>
    savePreferences({ rate: value }),
  )
  const [output, changeOutput] = useDebouncedSave(settings.output, (value) =>
    savePreferences({ output: value }),
  )

  return (
    <SettingsForm
      profiles={profiles}
      licenseStatusLabel={licenseStatusLabel}
      appVersion={config.appVersion}
      speechOutput={{
        output,
        voiceName: voices
          ? (voices.find(({ id }) => id === settings.voice)?.name ?? 'Automatic')
          : '',
        rate,
        providerHost: settings.provider && getHost(settings.provider.baseUrl),
        onOutputChange: changeOutput,
        onRateChange: changeRate,
        onOpenVoice: () => router.navigate('/settings/voice'),
        onOpenProvider: () => router.navigate('/settings/provider'),
      }}
      listening={{
        language,
        silenceTimeoutMs: settings.silenceTimeoutMs,
        supportsOnDevice,
        allowsNetworkRecognition: settings.allowsNetworkRecognition,
        onAllowsNetworkRecognitionChange: (allowsNetworkRecognition) =>
          void savePreferences({ allowsNetworkRecognition }),
        onOpenLanguage: () => router.navigate('/settings/language'),
        onOpenPause: () => router.navigate('/settings/pause'),
      }}
      security={{
        isLockEnabled: lock.isEnabled,
        isBiometricsEnrolled: lock.isBiometricsEnrolled,
        onLockChange: (isEnabled) =>
          void loginLock.setLockEnabled(isEnabled).catch(toasts.reportSaveFailure),
      }}
      onOpenPage={(page) => router.navigate(`/settings/${page}`)}
      onClose={closeSettings}
    />
  )
}
