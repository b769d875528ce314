import { type ReactElement, useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { logError } from '@/lib/logError'
import { useServices } from '@/services/services'

import { createCompanyLicenseUrl } from './companyLicenseRequest'
import { useLicense } from './license'
import { LicenseView } from './LicenseView'

export function LicenseScreen(): ReactElement {
  const { config, system } = useServices()
  const license = useLicense()
  const record = useStore(license.store)
  const billing = useStore(license.billingStore)
  const [isMailAppMissing, setIsMailAppMissing] = useState(false)

  useEffect(() => {
    void license.refreshLicense()
  }, [license])

  function requestCompanyLicense(): void {
    system.openUrl(createCompanyLicenseUrl(config)).catch(() => setIsMailAppMissing(true))
  }

  return (
    <LicenseView
      record={record}
      billing={billing}
      fallbackEmail={isMailAppMissing ? config.licenseEmail : null}
      onPurchase={(productId) => void license.purchaseProduct(productId)}
      onRestore={() => void license.restorePurchase()}
      onRetry={() => void license.refreshLicense()}
      onRequestCompanyLicense={requestCompanyLicense}
      onShareEmail={() => void system.shareText(config.licenseEmail).catch(logError)}
    />
  )
}
