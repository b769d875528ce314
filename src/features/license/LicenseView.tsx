import Building from 'lucide-react-native/icons/building'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Coffee from 'lucide-react-native/icons/coffee'
import Heart from 'lucide-react-native/icons/heart'
import Info from 'lucide-react-native/icons/info'
import Mail from 'lucide-react-native/icons/mail'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Footnote } from '@/components/ui/Footnote'
import { FormScrollView } from '@/components/ui/FormScrollView'
import { Row } from '@/components/ui/Row'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Section } from '@/components/ui/Section'
import { PRODUCT_IDS, type ProductId } from '@/services/billing'

import type { BillingState } from './license'
import { isPurchasePending, type LicenseRecord } from './licenseRecord'
import { LicenseStatusCard } from './LicenseStatusCard'

interface LicenseViewProps {
  record: LicenseRecord
  billing: BillingState
  /** The address to show once no mail app has opened the draft; otherwise null. */
  fallbackEmail: string | null
  onPurchase(productId: ProductId): void
  onRestore(): void
  onRetry(): void
  onRequestCompanyLicense(): void
  onShareEmail(): void
}

function RestoreFootnote({ outcome }: Pick<BillingState, 'outcome'>): ReactElement | null {
  if (outcome === 'restored')
    return <Footnote icon={CircleCheck} text="Your purchase is restored." tone="success" />
  if (outcome !== 'nothingToRestore') return null
  return (
    <Footnote
      icon={Info}
      text="Nothing to restore. If you have paid before, sign in to the store with that account and try again."
      tone="secondary"
    />
  )
}

function TipFootnote({
  record,
  outcome,
}: { record: LicenseRecord } & Pick<BillingState, 'outcome'>): ReactElement {
  if (isPurchasePending(record, PRODUCT_IDS.coffee)) {
    return (
      <Footnote
        icon={Clock}
        text="Your tip is pending. It will count once the store completes it."
        tone="warning"
      />
    )
  }
  if (record.tipsCount === 0) return <Footnote text="A voluntary tip. It unlocks nothing." />
  const coffees = record.tipsCount === 1 ? 'a coffee' : `${record.tipsCount} coffees`
  const text = `You have bought ${coffees}. Thank you.`
  return outcome === 'tipped' ? (
    <Footnote icon={Heart} text={text} tone="success" />
  ) : (
    <Footnote text={text} />
  )
}

export function LicenseView({
  record,
  billing: { connection, prices, activeOperation, outcome },
  fallbackEmail,
  onPurchase,
  onRestore,
  onRetry,
  onRequestCompanyLicense,
  onShareEmail,
}: LicenseViewProps): ReactElement {
  const commercialPrice = prices[PRODUCT_IDS.commercial]
  const isBlocked = (operation: ProductId | 'restore'): boolean =>
    activeOperation !== null && activeOperation !== operation
  // Nothing is sold without its price on screen.
  const canPurchase = (productId: ProductId): boolean =>
    prices[productId] !== undefined && !isBlocked(productId)

  return (
    <FormScrollView>
      <ScreenHeader title="License" />
      {connection === 'unavailable' && (
        <Banner
          icon={CloudOff}
          tone="warning"
          title="Can’t reach the store"
          message="Check your connection and your store account."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      <LicenseStatusCard record={record}>
        {!record.commercialPurchased && (
          <Button
            label={
              commercialPrice
                ? `Confirm commercial use (${commercialPrice})`
                : 'Confirm commercial use'
            }
            variant={isPurchasePending(record, PRODUCT_IDS.commercial) ? 'secondary' : 'primary'}
            isBusy={
              activeOperation === PRODUCT_IDS.commercial ||
              (connection === 'connecting' && !commercialPrice)
            }
            isDisabled={!canPurchase(PRODUCT_IDS.commercial)}
            onPress={() => onPurchase(PRODUCT_IDS.commercial)}
          />
        )}
      </LicenseStatusCard>
      <Section footer={<RestoreFootnote outcome={outcome} />}>
        <Row
          icon={RotateCcw}
          label="Restore purchase"
          isBusy={activeOperation === 'restore'}
          isDisabled={isBlocked('restore')}
          onPress={onRestore}
        />
        <Row
          icon={Building}
          indicator="external"
          label="Request a company license"
          onPress={onRequestCompanyLicense}
        />
      </Section>
      {fallbackEmail !== null && (
        <Section
          footer={
            <Footnote
              icon={Info}
              text="No mail app opened. Write to this address instead, or tap it to copy or share it."
              tone="secondary"
            />
          }
        >
          <Row icon={Mail} label={fallbackEmail} onPress={onShareEmail} />
        </Section>
      )}
      <Section title="Say thanks" footer={<TipFootnote outcome={outcome} record={record} />}>
        <Row
          icon={Coffee}
          label="Support with coffee"
          value={prices[PRODUCT_IDS.coffee]}
          isBusy={activeOperation === PRODUCT_IDS.coffee}
          isDisabled={!canPurchase(PRODUCT_IDS.coffee)}
          onPress={() => onPurchase(PRODUCT_IDS.coffee)}
        />
      </Section>
    </FormScrollView>
  )
}
