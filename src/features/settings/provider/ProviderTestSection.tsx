import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { Row } from '@/components/ui/Row'
import { Section } from '@/components/ui/Section'
import type { ProviderTestResult } from '@/features/speech/speechPreview'
import { PROVIDER_TIMEOUT_MS } from '@/features/speech/speechTimeouts'

type TestFailure = Exclude<ProviderTestResult, 'succeeded' | 'cancelled'>

export type ProviderTestStatus = 'idle' | 'running' | 'succeeded' | TestFailure

const FAILURE_MESSAGES: Record<TestFailure, string> = {
  keyMissing: 'The saved key couldn’t be read. Enter it again.',
  unauthorized: 'The provider refused the key. Check that it is complete and still valid.',
  notFound:
    'The provider found no speech service or model here. Check the model and the address, which often ends in /v1.',
  badRequest:
    'The provider refused the model, the voice or the speed. Check the names in its documentation.',
  rateLimited:
    'You have reached the provider’s limit. Wait a moment, or check your account’s credit.',
  serverError: 'The provider had a problem of its own. Try again later.',
  unreachable: 'Can’t reach the provider. Check the address and your connection.',
  notAudio: 'The reply wasn’t audio that this phone can play. Check the address and the model.',
  timeout: `The provider took longer than ${PROVIDER_TIMEOUT_MS / 1000} seconds. Try again, or choose a faster model.`,
}

function TestFootnote({ status }: { status: ProviderTestStatus }): ReactElement {
  switch (status) {
    case 'idle':
      return <Footnote text="Plays one sentence with the details above." />
    case 'running':
      return <Footnote text="Testing. You should hear a sentence in a moment." />
    case 'succeeded':
      return <Footnote icon={CircleCheck} text="The test passed." tone="success" />
    default:
      return <Footnote icon={CircleAlert} text={FAILURE_MESSAGES[status]} tone="danger" />
  }
}

interface ProviderTestSectionProps {
  status: ProviderTestStatus
  onTest(): void
}

export function ProviderTestSection({ status, onTest }: ProviderTestSectionProps): ReactElement {
  return (
    <Section footer={<TestFootnote status={status} />}>
      <Row icon={Play} isBusy={status === 'running'} label="Test" onPress={onTest} />
    </Section>
  )
}
