import { z } from 'zod/v3'

import { PRODUCT_IDS, type ProductId, type Transaction } from '@/services/billing'

/** A store never reports a declined approval or an abandoned payment, so the wait must end. */
export const UNSETTLED_PURCHASE_TIMEOUT_MS = 30 * 24 * 60 * 60 * 1000

const unsettledPurchaseSchema = z.object({
  productId: z.nativeEnum(PRODUCT_IDS),
  startedAtMs: z.number(),
  /** False while the store's dialog is open; true once the store has deferred the purchase. */
  isPending: z.boolean(),
})

const licenseRecordSchema = z.object({
  useType: z.enum(['private', 'commercial']),
  commercialPurchased: z.boolean(),
  purchaseDate: z.string().datetime().nullable(),
  tipsCount: z.number().int().nonnegative(),
  /** A store can deliver one tip several times. */
  tipTransactionIds: z.array(z.string()),
  /** At most one for each product. */
  unsettledPurchases: z.array(unsettledPurchaseSchema),
})

export type LicenseRecord = z.infer<typeof licenseRecordSchema>

export const LICENSE_FORMAT = { version: 1, schema: licenseRecordSchema }

export const DEFAULT_LICENSE_RECORD: LicenseRecord = {
  useType: 'private',
  commercialPurchased: false,
  purchaseDate: null,
  tipsCount: 0,
  tipTransactionIds: [],
  unsettledPurchases: [],
}

export function isPurchasePending(record: LicenseRecord, productId: ProductId): boolean {
  return record.unsettledPurchases.some(
    (purchase) => purchase.productId === productId && purchase.isPending,
  )
}

export function getLicenseStatusLabel(record: LicenseRecord): string {
  if (record.commercialPurchased) return 'Commercial, confirmed'
  return isPurchasePending(record, PRODUCT_IDS.commercial) ? 'Purchase pending' : 'Private use'
}

function settlePurchase(record: LicenseRecord, productId: ProductId): LicenseRecord {
  const unsettledPurchases = record.unsettledPurchases.filter(
    (purchase) => purchase.productId !== productId,
  )
  return { ...record, unsettledPurchases }
}

export function startPurchase(
  record: LicenseRecord,
  productId: ProductId,
  startedAtMs: number,
): LicenseRecord {
  if (isPurchasePending(record, productId)) return record
  const { unsettledPurchases } = settlePurchase(record, productId)
  const purchase = { productId, startedAtMs, isPending: false }
  return { ...record, unsettledPurchases: [...unsettledPurchases, purchase] }
}

/** Changes nothing if the transaction has already arrived. */
export function deferPurchase(record: LicenseRecord, productId: ProductId): LicenseRecord {
  const unsettledPurchases = record.unsettledPurchases.map((purchase) =>
    purchase.productId === productId ? { ...purchase, isPending: true } : purchase,
  )
  return { ...record, unsettledPurchases }
}

/** Keeps an earlier pending purchase of the same product, which can still complete. */
export function cancelPurchase(record: LicenseRecord, productId: ProductId): LicenseRecord {
  return isPurchasePending(record, productId) ? record : settlePurchase(record, productId)
}

export function removeExpiredPurchases(record: LicenseRecord, timeMs: number): LicenseRecord {
  const unsettledPurchases = record.unsettledPurchases.filter(
    ({ startedAtMs }) => timeMs - startedAtMs < UNSETTLED_PURCHASE_TIMEOUT_MS,
  )
  return { ...record, unsettledPurchases }
}

export function applyTransaction(
  record: LicenseRecord,
  { transactionId, productId, purchaseDate }: Transaction,
): LicenseRecord {
  if (productId === PRODUCT_IDS.commercial) {
    const settledRecord = settlePurchase(record, productId)
    return { ...settledRecord, useType: 'commercial', commercialPurchased: true, purchaseDate }
  }
  if (record.tipTransactionIds.includes(transactionId)) return record
  return {
    ...settlePurchase(record, productId),
    tipsCount: record.tipsCount + 1,
    tipTransactionIds: [...record.tipTransactionIds, transactionId],
  }
}

export function revokeCommercialUse(record: LicenseRecord): LicenseRecord {
  return { ...record, useType: 'private', commercialPurchased: false, purchaseDate: null }
}
