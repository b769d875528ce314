import ScanFace from 'lucide-react-native/icons/scan-face'
import type { ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { Section } from '@/components/ui/Section'
import { SwitchRow } from '@/components/ui/SwitchRow'

export interface SecuritySectionProps {
  isLockEnabled: boolean
  isBiometricsEnrolled: boolean
  onLockChange(isEnabled: boolean): void
}

function describeLock(isLockEnabled: boolean, isBiometricsEnrolled: boolean): string {
  if (isBiometricsEnrolled)
    return 'Asks for your face or fingerprint before a saved login is used or shown.'
  return isLockEnabled
    ? 'This phone no longer has a face or fingerprint set up. Add one in your phone’s settings, or turn the lock off.'
    : 'To use the lock, set up face or fingerprint unlock in your phone’s settings.'
}

export function SecuritySection({
  isLockEnabled,
  isBiometricsEnrolled,
  onLockChange,
}: SecuritySectionProps): ReactElement {
  return (
    <Section
      title="Security"
      footer={<Footnote text={describeLock(isLockEnabled, isBiometricsEnrolled)} />}
    >
      <SwitchRow
        icon={ScanFace}
        isDisabled={!isBiometricsEnrolled && !isLockEnabled}
        label="Lock saved logins"
        value={isLockEnabled}
        onValueChange={onLockChange}
      />
    </Section>
  )
}
