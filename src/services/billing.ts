import type { Unsubscribe } from './system'

/** The non-consumable confirmation and the consumable tip, as registered in both stores. */
export const PRODUCT_IDS = { commercial: 'earshot.commercial', coffee: 'earshot.coffee' } as const

export type ProductId = (typeof PRODUCT_IDS)[keyof typeof PRODUCT_IDS]

/** A verified purchase. The same `transactionId` can be delivered more than once. */
export interface Transaction {
  transactionId: string
  productId: ProductId
  /** An ISO 8601 date. */
  purchaseDate: string
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: Transaction }
  | { status: 'pending' }
  | { status: 'cancelled' }

export interface BillingStatus {
  commercialTransaction: Transaction | null
}

/** Contacts the store on the first call, not before. Every promise rejects on a store failure. */
export interface Billing {
  /** The store's localized price of each product that it sells. */
  getPrices(): Promise<Partial<Record<ProductId, string>>>
  purchase(productId: ProductId): Promise<PurchaseResult>
  /** May ask the user to sign in to the store. Resolves with null if they cancel. */
  restore(): Promise<BillingStatus | null>
  getStatus(): Promise<BillingStatus>
  /** Delivers purchases that complete outside a `purchase` call, also while the app was closed. */
  subscribe(listener: (transaction: Transaction) => void): Unsubscribe
}
