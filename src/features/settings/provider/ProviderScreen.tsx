import { type ReactElement, useState } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'

import { useDiscardGuard } from '@/components/ui/useDiscardGuard'
import { useSpeechPreview } from '@/features/speech/speechPreview'
import { useVoiceSettings } from '@/features/speech/voiceSettings'
import { useToasts } from '@/lib/toasts'
import { useServices } from '@/services/services'
import type { ConfirmationRequest } from '@/services/system'

import { useLatestTask } from '../useLatestTask'

import { parseProviderDraft, type ProviderDraft } from './providerDraft'
import { ProviderForm } from './ProviderForm'
import type { ProviderTestStatus } from './ProviderTestSection'

const EMPTY_DRAFT: ProviderDraft = { baseUrl: '', model: '', voice: '', apiKey: '' }

const REMOVAL_REQUEST: ConfirmationRequest = {
  title: 'Remove this provider?',
  message: 'Its address and your key are deleted from this phone, and the system voice takes over.',
  confirmLabel: 'Remove',
  cancelLabel: 'Cancel',
  isDestructive: true,
}

export function ProviderScreen(): ReactElement {
  const { system } = useServices()
  const toasts = useToasts()
  const speechPreview = useSpeechPreview()
  const voiceSettings = useVoiceSettings()
  const provider = useStore(voiceSettings.store, (settings) => settings.provider)
  const [initialDraft] = useState({ ...EMPTY_DRAFT, ...provider })
  const [draft, setDraft] = useState(initialDraft)
  const [showsErrors, setShowsErrors] = useState(false)
  const [isSaving, setIsSaving] = useState(false)
  const [testStatus, setTestStatus] = useState<ProviderTestStatus>('idle')
  const { startTask, abortTask } = useLatestTask()
  const closeScreen = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft))

  const savedBaseUrl = provider?.baseUrl ?? null
  const { fields, errors } = parseProviderDraft(draft, savedBaseUrl)

  function changeDraft(changes: Partial<ProviderDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }))
    abortTask()
    setTestStatus('idle')
  }

  /** Hides the keyboard, which would cover the lower errors and the test result. */
  function revealErrors(): void {
    Keyboard.dismiss()
    setShowsErrors(!fields)
  }

  async function testProvider(): Promise<void> {
    revealErrors()
    if (!fields) return
    setTestStatus('running')
    const result = await speechPreview.testProvider(fields, startTask())
    if (result !== 'cancelled') setTestStatus(result)
  }

  async function saveProvider(): Promise<void> {
    revealErrors()
    if (!fields) return
    setIsSaving(true)
    try {
      await voiceSettings.saveProvider(fields)
      closeScreen()
    } catch (error) {
      toasts.reportSaveFailure(error)
      setIsSaving(false)
    }
  }

  async function removeProvider(): Promise<void> {
    if (!(await system.requestConfirmation(REMOVAL_REQUEST))) return
    await voiceSettings.removeProvider().then(closeScreen, toasts.reportSaveFailure)
  }

  return (
    <ProviderForm
      draft={draft}
      errors={showsErrors ? errors : {}}
      savedBaseUrl={savedBaseUrl}
      testStatus={testStatus}
      isSaving={isSaving}
      onChange={changeDraft}
      onTest={() => void testProvider()}
      onSave={() => void saveProvider()}
      onRemove={() => void removeProvider()}
    />
  )
}
