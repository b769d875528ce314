import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppMark } from '@/components/ui/AppMark'
import { Card } from '@/components/ui/Card'
import { StatusDot } from '@/components/ui/StatusDot'
import { Text, type Tone } from '@/components/ui/Text'
import { useAnnouncement } from '@/components/ui/useAnnouncement'
import { PRODUCT_IDS } from '@/services/billing'
import { SPACING } from '@/theme/tokens'

import { getLicenseStatusLabel, isPurchasePending, type LicenseRecord } from './licenseRecord'

interface LicenseStatusCardProps {
  record: LicenseRecord
  /** The main action. */
  children: ReactNode
}

function describeStatus(record: LicenseRecord): { badge: string; tone: Tone; message: string } {
  if (record.purchaseDate !== null) {
    const date = new Date(record.purchaseDate).toLocaleDateString('en-GB', {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    })
    return {
      badge: 'Paid',
      tone: 'success',
      message: `Confirmed on ${date}. You may use Earshot for work. Thank you for supporting it.`,
    }
  }
  if (isPurchasePending(record, PRODUCT_IDS.commercial)) {
    return {
      badge: 'Waiting',
      tone: 'warning',
      message:
        'The store is waiting for an approval or a payment. This page updates when it goes through. If it was declined, you can try again.',
    }
  }
  return {
    badge: 'Free',
    tone: 'success',
    message:
      'Every feature is yours. If you use Earshot for work, confirm it once. Nothing in the app changes.',
  }
}

export function LicenseStatusCard({ record, children }: LicenseStatusCardProps): ReactElement {
  const statusLabel = getLicenseStatusLabel(record)
  const { badge, tone, message } = describeStatus(record)
  useAnnouncement(statusLabel)
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppMark size={44} />
        <View style={styles.badge}>
          <StatusDot tone={tone} />
          <Text variant="smallLabel" tone={tone}>
            {badge}
          </Text>
        </View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {statusLabel}
        </Text>
        <Text variant="secondary" tone="secondary">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  header: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  badge: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  texts: { gap: SPACING.xs },
})
