import Trash from 'lucide-react-native/icons/trash'
import type { ComponentProps, ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { Footnote } from '@/components/ui/Footnote'
import { FormScrollView } from '@/components/ui/FormScrollView'
import { Row } from '@/components/ui/Row'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { SecretFieldRow } from '@/components/ui/SecretFieldRow'
import { Section } from '@/components/ui/Section'
import { TextFieldRow } from '@/components/ui/TextFieldRow'

import { canKeepSavedKey, type ProviderDraft, type ProviderErrors } from './providerDraft'
import { ProviderTestSection, type ProviderTestStatus } from './ProviderTestSection'

interface ProviderFormProps {
  draft: ProviderDraft
  errors: ProviderErrors
  /** Null while no provider is saved. */
  savedBaseUrl: string | null
  testStatus: ProviderTestStatus
  isSaving: boolean
  onChange(changes: Partial<ProviderDraft>): void
  onTest(): void
  onSave(): void
  onRemove(): void
}

export function ProviderForm({
  draft,
  errors,
  savedBaseUrl,
  testStatus,
  isSaving,
  onChange,
  onTest,
  onSave,
  onRemove,
}: ProviderFormProps): ReactElement {
  const getFieldProps = (
    field: keyof ProviderDraft,
  ): Partial<ComponentProps<typeof TextFieldRow>> => ({
    errorMessage: errors[field],
    isMonospaced: true,
    value: draft[field],
    onChangeText: (text) => onChange({ [field]: text }),
  })

  return (
    <FormScrollView>
      <ScreenHeader
        title="Outside provider"
        action={<Button isBusy={isSaving} label="Save" size="compact" onPress={onSave} />}
      />
      <Section
        footer={
          <Footnote text="Use any hosted or self-hosted service with an /audio/speech endpoint. It receives the text of every spoken answer." />
        }
      >
        <TextFieldRow
          {...getFieldProps('baseUrl')}
          inputMode="url"
          label="Address"
          placeholder="example.com/v1"
        />
        <TextFieldRow {...getFieldProps('model')} label="Model" placeholder="Model name" />
        <TextFieldRow {...getFieldProps('voice')} label="Voice" placeholder="Voice name" />
      </Section>
      <Section
        footer={
          <Footnote text="Your key is kept in this phone’s secure storage and goes only to the address above." />
        }
      >
        <SecretFieldRow
          {...getFieldProps('apiKey')}
          autoComplete="off"
          label="API key"
          placeholder={canKeepSavedKey(draft, savedBaseUrl) ? 'Saved' : 'Required'}
        />
      </Section>
      <ProviderTestSection status={testStatus} onTest={onTest} />
      {savedBaseUrl !== null && (
        <Section>
          <Row icon={Trash} isDestructive label="Remove provider" onPress={onRemove} />
        </Section>
      )}
    </FormScrollView>
  )
}
