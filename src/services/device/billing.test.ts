import { waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { PRODUCT_IDS } from '../billing'

import { createBilling } from './billing'

const mockModule = {
  getPrices: jest.fn(),
  purchase: jest.fn(),
  getTransactions: jest.fn(),
  finishTransaction: jest.fn(),
  syncPurchases: jest.fn(),
  addListener: jest.fn(),
}
jest.mock('../../../modules/billing', () => ({ getBillingModule: () => mockModule }))
jest.mock('@/lib/logError')

const PURCHASE_DATE = '2026-05-04T10:00:00.000Z'
const TIP = {
  transactionId: 'tip-1',
  productId: PRODUCT_IDS.coffee,
  purchaseTimeMs: Date.parse(PURCHASE_DATE),
  isFinished: false,
}
const LICENSE = { ...TIP, transactionId: 'license-1', productId: PRODUCT_IDS.commercial }

function subscribeListener(billing = createBilling()) {
  const listener = jest.fn()
  billing.subscribe(listener)
  const [, emitTransaction] = mockModule.addListener.mock.lastCall
  return { listener, emitTransaction }
}

beforeEach(() => {
  for (const mockFunction of Object.values(mockModule)) mockFunction.mockReset()
  mockModule.getTransactions.mockResolvedValue([])
  mockModule.finishTransaction.mockResolvedValue(undefined)
  mockModule.addListener.mockReturnValue({ remove: jest.fn() })
})

it('does not contact the store at creation', () => {
  createBilling()
  for (const mockFunction of Object.values(mockModule)) expect(mockFunction).not.toHaveBeenCalled()
})

describe('purchase', () => {
  it('returns the transaction with an ISO date', async () => {
    mockModule.purchase.mockResolvedValue({ status: 'purchased', transaction: TIP })
    expect(await createBilling().purchase(PRODUCT_IDS.coffee)).toEqual({
      status: 'purchased',
      transaction: {
        transactionId: 'tip-1',
        productId: PRODUCT_IDS.coffee,
        purchaseDate: PURCHASE_DATE,
      },
    })
  })

  it.each([
    ['consumes a tip', TIP, true],
    ['acknowledges the license', LICENSE, false],
  ])('%s', async (_title, transaction, isConsumable) => {
    mockModule.purchase.mockResolvedValue({ status: 'purchased', transaction })
    await createBilling().purchase(transaction.productId)
    expect(mockModule.finishTransaction).toHaveBeenCalledWith(
      transaction.transactionId,
      isConsumable,
    )
  })

  it.each(['pending', 'cancelled'])('passes on the status %s', async (status) => {
    mockModule.purchase.mockResolvedValue({ status })
    expect(await createBilling().purchase(PRODUCT_IDS.coffee)).toEqual({ status })
  })

  it('restores a product that is already owned', async () => {
    mockModule.purchase.mockResolvedValue({ status: 'alreadyOwned' })
    mockModule.getTransactions.mockResolvedValue([TIP, { ...LICENSE, isFinished: true }])
    expect(await createBilling().purchase(PRODUCT_IDS.commercial)).toMatchObject({
      transaction: { transactionId: 'license-1' },
    })
  })

  it('is pending while the transaction cannot be finished', async () => {
    mockModule.purchase.mockResolvedValue({ status: 'purchased', transaction: LICENSE })
    mockModule.finishTransaction.mockRejectedValue(new Error('Network error'))
    expect(await createBilling().purchase(PRODUCT_IDS.commercial)).toEqual({ status: 'pending' })
  })

  it('finishes a transaction once when it also arrives as an update', async () => {
    const billing = createBilling()
    mockModule.purchase.mockResolvedValue({ status: 'purchased', transaction: TIP })
    subscribeListener(billing).emitTransaction(TIP)
    await billing.purchase(PRODUCT_IDS.coffee)
    expect(mockModule.finishTransaction).toHaveBeenCalledTimes(1)
  })
})

describe('getStatus', () => {
  it('leaves a tip unfinished for a subscriber', async () => {
    mockModule.getTransactions.mockResolvedValue([TIP])
    expect(await createBilling().getStatus()).toEqual({ commercialTransaction: null })
    expect(mockModule.finishTransaction).not.toHaveBeenCalled()
  })

  it('retries an acknowledgement that failed', async () => {
    const billing = createBilling()
    mockModule.getTransactions.mockResolvedValue([LICENSE])
    mockModule.finishTransaction.mockRejectedValueOnce(new Error('Network error'))
    await expect(billing.getStatus()).rejects.toThrow('finishTransaction failed')
    expect((await billing.getStatus()).commercialTransaction).not.toBeNull()
  })
})

describe('restore', () => {
  it('returns the owned license', async () => {
    mockModule.syncPurchases.mockResolvedValue(true)
    mockModule.getTransactions.mockResolvedValue([{ ...LICENSE, isFinished: true }])
    expect(await createBilling().restore()).toMatchObject({
      commercialTransaction: { transactionId: 'license-1' },
    })
  })

  it('returns null when the user cancels the sign-in', async () => {
    mockModule.syncPurchases.mockResolvedValue(false)
    expect(await createBilling().restore()).toBeNull()
  })
})

describe('subscribe', () => {
  it('delivers a purchase that completed while the app was closed', async () => {
    mockModule.getTransactions.mockResolvedValue([TIP])
    const { listener } = subscribeListener()
    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1))
  })

  it('delivers a purchase that completed while the app was in the background', async () => {
    const { listener } = subscribeListener()
    mockModule.getTransactions.mockResolvedValue([TIP])
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active')
    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1))
  })

  it('does not finish a transaction of an unknown product', async () => {
    mockModule.getTransactions.mockResolvedValue([{ ...LICENSE, productId: 'other' }, TIP])
    const { listener } = subscribeListener()
    await waitFor(() => expect(listener).toHaveBeenCalled())
    expect(mockModule.finishTransaction.mock.calls).toEqual([['tip-1', true]])
  })
})
