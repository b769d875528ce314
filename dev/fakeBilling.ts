import { createEmitter } from '@/lib/emitter'
import { type Billing, PRODUCT_IDS, type ProductId, type Transaction } from '@/services/billing'

export interface FakeBilling extends Billing {
  /** `failure` rejects every call. `cancel` also applies to `restore`. */
  mode: 'success' | 'cancel' | 'failure' | 'pending'
  prices: Partial<Record<ProductId, string>>
  /** What the store account owns. Null after a refund. */
  commercialTransaction: Transaction | null
  /** The name of each `Billing` method that was called, in order. */
  calls: (keyof Billing)[]
  /** Completes a purchase outside a `purchase` call, as the approval of a pending one does. */
  completePurchase(productId: ProductId): Transaction
  emitTransaction(transaction: Transaction): void
}

export function createFakeBilling(): FakeBilling {
  const transactions = createEmitter<Transaction>()
  let transactionCount = 0

  function recordCall(methodName: keyof Billing): void {
    billing.calls.push(methodName)
    if (billing.mode === 'failure') throw new Error(`billing.${methodName} failed in mode failure`)
  }

  function createTransaction(productId: ProductId): Transaction {
    transactionCount += 1
    const transaction = {
      transactionId: `${Date.now()}-${transactionCount}`,
      productId,
      purchaseDate: new Date().toISOString(),
    }
    if (productId === PRODUCT_IDS.commercial) billing.commercialTransaction = transaction
    return transaction
  }

  const billing: FakeBilling = {
    mode: 'success',
    prices: { [PRODUCT_IDS.commercial]: '$19.99', [PRODUCT_IDS.coffee]: '$2.99' },
    commercialTransaction: null,
    calls: [],
    async getPrices() {
      recordCall('getPrices')
      return billing.prices
    },
    async purchase(productId) {
      recordCall('purchase')
      if (billing.mode === 'cancel') return { status: 'cancelled' }
      if (billing.mode === 'pending') return { status: 'pending' }
      return { status: 'purchased', transaction: createTransaction(productId) }
    },
    async restore() {
      recordCall('restore')
      if (billing.mode === 'cancel') return null
      return { commercialTransaction: billing.commercialTransaction }
    },
    async getStatus() {
      recordCall('getStatus')
      return { commercialTransaction: billing.commercialTransaction }
    },
    subscribe(listener) {
      billing.calls.push('subscribe')
      return transactions.subscribe(listener)
    },
    completePurchase(productId) {
      const transaction = createTransaction(productId)
      transactions.emit(transaction)
      return transaction
    },
    emitTransaction: transactions.emit,
  }
  return billing
}
