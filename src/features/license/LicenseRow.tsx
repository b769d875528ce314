import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { ReactElement } from 'react'

import { Row } from '@/components/ui/Row'

interface LicenseRowProps {
  statusLabel: string
  onPress(): void
}

export function LicenseRow({ statusLabel, onPress }: LicenseRowProps): ReactElement {
  return (
    <Row
      icon={BadgeCheck}
      indicator="disclosure"
      label="License"
      value={statusLabel}
      onPress={onPress}
    />
  )
}
