import { AppState } from 'react-native'

import { logError } from '@/lib/logError'

import { getBillingModule, type StoreTransaction } from '../../../modules/billing'
import {
  type Billing,
  type BillingStatus,
  PRODUCT_IDS,
  type ProductId,
  type PurchaseResult,
  type Transaction,
} from '../billing'
import type { Unsubscribe } from '../system'

const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS)

function toTransaction(storeTransaction: StoreTransaction, productId: ProductId): Transaction {
  return {
    transactionId: storeTransaction.transactionId,
    productId,
    purchaseDate: new Date(storeTransaction.purchaseTimeMs).toISOString(),
  }
}

export function createBilling(): Billing {
  const billingModule = getBillingModule()
  // A purchase can arrive by two routes at once, and Play rejects a second attempt to consume it.
  const finishResults = new Map<string, Promise<boolean>>()

  /** Resolves with false on failure. The store then delivers the transaction again. */
  async function finishTransaction(storeTransaction: StoreTransaction): Promise<boolean> {
    const { transactionId, productId, isFinished } = storeTransaction
    const isConsumable = productId === PRODUCT_IDS.coffee
    if (isFinished) return true
    const finishResult =
      finishResults.get(transactionId) ??
      billingModule.finishTransaction(transactionId, isConsumable).then(
        () => true,
        (error: unknown) => {
          logError(error)
          finishResults.delete(transactionId)
          return false
        },
      )
    finishResults.set(transactionId, finishResult)
    return finishResult
  }

  async function findTransaction(productId: ProductId): Promise<StoreTransaction | undefined> {
    const storeTransactions = await billingModule.getTransactions()
    return storeTransactions.find((storeTransaction) => storeTransaction.productId === productId)
  }

  async function purchase(productId: ProductId): Promise<PurchaseResult> {
    const result = await billingModule.purchase(productId)
    if (result.status === 'pending' || result.status === 'cancelled') {
      return { status: result.status }
    }
    const storeTransaction =
      result.status === 'purchased' ? result.transaction : await findTransaction(productId)
    // Play refunds an unfinished purchase after three days, so it does not count as settled.
    if (!storeTransaction || !(await finishTransaction(storeTransaction))) {
      return { status: 'pending' }
    }
    return { status: 'purchased', transaction: toTransaction(storeTransaction, productId) }
  }

  async function getStatus(): Promise<BillingStatus> {
    const storeTransaction = await findTransaction(PRODUCT_IDS.commercial)
    if (!storeTransaction) return { commercialTransaction: null }
    if (!(await finishTransaction(storeTransaction))) {
      throw new Error(`finishTransaction failed for productId ${PRODUCT_IDS.commercial}`)
    }
    return { commercialTransaction: toTransaction(storeTransaction, PRODUCT_IDS.commercial) }
  }

  function subscribe(listener: (transaction: Transaction) => void): Unsubscribe {
    let isSubscribed = true

    async function deliverTransaction(storeTransaction: StoreTransaction): Promise<void> {
      const productId = ALL_PRODUCT_IDS.find((id) => id === storeTransaction.productId)
      if (!productId || !isSubscribed) return
      if (await finishTransaction(storeTransaction)) {
        listener(toTransaction(storeTransaction, productId))
      }
    }

    function deliverStoredTransactions(): void {
      billingModule
        .getTransactions()
        .then((storeTransactions) => Promise.all(storeTransactions.map(deliverTransaction)))
        .catch(logError)
    }

    const subscriptions = [
      billingModule.addListener('onTransaction', (storeTransaction) => {
        deliverTransaction(storeTransaction).catch(logError)
      }),
      // Play sends no update for a pending purchase that completes while it is disconnected.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') deliverStoredTransactions()
      }),
    ]
    deliverStoredTransactions()

    return () => {
      isSubscribed = false
      for (const subscription of subscriptions) subscription.remove()
    }
  }

  return {
    getPrices: () => billingModule.getPrices(ALL_PRODUCT_IDS),
    purchase,
    restore: async () => ((await billingModule.syncPurchases()) ? getStatus() : null),
    getStatus,
    subscribe,
  }
}
