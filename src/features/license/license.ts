import { createStore, type StoreApi } from 'zustand/vanilla'

import { logError } from '@/lib/logError'
import { createPersistedStore } from '@/lib/persistedStore'
import type { RecordStorage } from '@/lib/recordStorage'
import { createRequiredContext } from '@/lib/requiredContext'
import type { Toasts } from '@/lib/toasts'
import { PRODUCT_IDS, type ProductId, type Transaction } from '@/services/billing'
import type { Services } from '@/services/services'

import {
  applyTransaction,
  cancelPurchase,
  DEFAULT_LICENSE_RECORD,
  deferPurchase,
  LICENSE_FORMAT,
  type LicenseRecord,
  removeExpiredPurchases,
  revokeCommercialUse,
  startPurchase,
} from './licenseRecord'

export interface BillingState {
  connection: 'connecting' | 'connected' | 'unavailable'
  prices: Partial<Record<ProductId, string>>
  /** The product that is being bought, or the restore that is running. */
  activeOperation: ProductId | 'restore' | null
  /** The result to show, until the next operation or refresh. */
  outcome: 'restored' | 'nothingToRestore' | 'tipped' | null
}

/** No promise rejects: a failure becomes a toast or a `BillingState`. */
export interface License {
  store: StoreApi<LicenseRecord>
  billingStore: StoreApi<BillingState>
  /** Contacts the app store only while a started purchase is unsettled. */
  loadLicense(): Promise<void>
  /** Reads the prices and the status from the app store. */
  refreshLicense(): Promise<void>
  purchaseProduct(productId: ProductId): Promise<void>
  restorePurchase(): Promise<void>
}

interface LicenseDependencies {
  services: Pick<Services, 'billing' | 'scheduler'>
  records: RecordStorage
  toasts: Toasts
}

const PURCHASE_FAILURE_MESSAGE =
  'The store couldn’t complete the purchase. Check your connection and try again.'
const RESTORE_FAILURE_MESSAGE =
  'The store couldn’t look up your purchase. Check your connection and try again.'

export function createLicense({
  services: { billing, scheduler },
  records,
  toasts,
}: LicenseDependencies): License {
  const { store, loadState, updateState } = createPersistedStore(
    records,
    'license',
    LICENSE_FORMAT,
    DEFAULT_LICENSE_RECORD,
  )
  const billingStore = createStore<BillingState>(() => ({
    connection: 'connecting',
    prices: {},
    activeOperation: null,
    outcome: null,
  }))
  let isSubscribed = false

  /** Resolves with false if the write failed. */
  async function updateRecord(update: (record: LicenseRecord) => LicenseRecord): Promise<boolean> {
    try {
      await updateState(update)
      return true
    } catch (error) {
      toasts.reportSaveFailure(error)
      return false
    }
  }

  function saveTransaction(transaction: Transaction): Promise<boolean> {
    return updateRecord((record) => applyTransaction(record, transaction))
  }

  function subscribeTransactions(): void {
    if (isSubscribed) return
    isSubscribed = true
    billing.subscribe((transaction) => void saveTransaction(transaction))
  }

  /** Only adds a purchase: an offline or signed-out store can report that nothing is owned. */
  async function refreshStatus(): Promise<void> {
    subscribeTransactions()
    const { commercialTransaction } = await billing.getStatus()
    if (commercialTransaction) await saveTransaction(commercialTransaction)
  }

  async function runOperation(
    operation: ProductId | 'restore',
    failureMessage: string,
    task: () => Promise<BillingState['outcome']>,
  ): Promise<void> {
    if (billingStore.getState().activeOperation !== null) return
    billingStore.setState({ activeOperation: operation, outcome: null })
    try {
      subscribeTransactions()
      billingStore.setState({ outcome: await task() })
    } catch (error) {
      logError(error)
      toasts.showToast({ message: failureMessage })
    } finally {
      billingStore.setState({ activeOperation: null })
    }
  }

  async function runPurchase(productId: ProductId): Promise<BillingState['outcome']> {
    // Written first, so that the next launch settles it if the app ends under the store's dialog.
    const startedAtMs = scheduler.getTimeMs()
    if (!(await updateRecord((record) => startPurchase(record, productId, startedAtMs))))
      return null

    const result = await billing.purchase(productId).catch(async (error: unknown) => {
      await updateRecord((record) => cancelPurchase(record, productId))
      throw error
    })
    switch (result.status) {
      case 'purchased':
        await saveTransaction(result.transaction)
        return productId === PRODUCT_IDS.coffee ? 'tipped' : null
      case 'pending':
        await updateRecord((record) => deferPurchase(record, productId))
        return null
      case 'cancelled':
        await updateRecord((record) => cancelPurchase(record, productId))
        return null
    }
  }

  async function runRestore(): Promise<BillingState['outcome']> {
    const status = await billing.restore()
    if (!status) return null
    if (status.commercialTransaction) {
      return (await saveTransaction(status.commercialTransaction)) ? 'restored' : null
    }
    await updateRecord(revokeCommercialUse)
    return 'nothingToRestore'
  }

  return {
    store,
    billingStore,
    async loadLicense() {
      await loadState()
      store.setState((record) => removeExpiredPurchases(record, scheduler.getTimeMs()))
      // Not awaited: launch must not wait for the store.
      if (store.getState().unsettledPurchases.length > 0) refreshStatus().catch(logError)
    },
    async refreshLicense() {
      billingStore.setState({ connection: 'connecting', outcome: null })
      refreshStatus().catch(logError)
      try {
        const prices = await billing.getPrices()
        const hasProducts = Object.keys(prices).length > 0
        billingStore.setState({ connection: hasProducts ? 'connected' : 'unavailable', prices })
      } catch (error) {
        logError(error)
        billingStore.setState({ connection: 'unavailable', prices: {} })
      }
    },
    purchaseProduct: (productId) =>
      runOperation(productId, PURCHASE_FAILURE_MESSAGE, () => runPurchase(productId)),
    restorePurchase: () => runOperation('restore', RESTORE_FAILURE_MESSAGE, runRestore),
  }
}

export const [LicenseContext, useLicense] = createRequiredContext<License>('License')
