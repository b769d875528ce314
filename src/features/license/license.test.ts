import { createRecordStorage } from '@/lib/recordStorage'
import { createToasts } from '@/lib/toasts'
import { PRODUCT_IDS } from '@/services/billing'

import { flushPromises } from '../../../dev/fakes/fakeScheduler'
import { createFakeServices } from '../../../dev/fakes/fakeServices'

import { createLicense } from './license'
import { getLicenseStatusLabel, UNSETTLED_PURCHASE_TIMEOUT_MS } from './licenseRecord'

const { commercial, coffee } = PRODUCT_IDS

/** Passing the `storage` and `scheduler` of an earlier launch relaunches the app. */
async function launchLicense(services = createFakeServices()) {
  const toasts = createToasts()
  const records = createRecordStorage(services.storage, () => {})
  const license = createLicense({ services, records, toasts })
  await license.loadLicense()
  await flushPromises()
  return {
    ...services,
    license,
    getStatusLabel: () => getLicenseStatusLabel(license.store.getState()),
    getToastMessages: () => toasts.store.getState().queue.map(({ message }) => message),
    createNextServices: () =>
      createFakeServices({ storage: services.storage, scheduler: services.scheduler }),
  }
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
})

describe('launch', () => {
  it('does not contact the store on a fresh install', async () => {
    const { billing } = await launchLicense()

    expect(billing.calls).toEqual([])
  })

  it.each(['success', 'cancel', 'failure'] as const)(
    'does not contact the store after a purchase that ended in %s',
    async (mode) => {
      const { license, billing, createNextServices } = await launchLicense()
      billing.mode = mode
      await license.purchaseProduct(commercial)

      const nextLaunch = await launchLicense(createNextServices())

      expect(nextLaunch.billing.calls).toEqual([])
    },
  )

  it('shows the cached confirmation', async () => {
    const { license, createNextServices } = await launchLicense()
    await license.purchaseProduct(commercial)

    const nextLaunch = await launchLicense(createNextServices())

    expect(nextLaunch.getStatusLabel()).toBe('Commercial, confirmed')
  })

  it('settles a purchase that completed after the app ended under the store dialog', async () => {
    const { license, billing, createNextServices } = await launchLicense()
    billing.purchase = () => new Promise(() => {})
    void license.purchaseProduct(commercial)
    await flushPromises()
    const nextServices = createNextServices()
    nextServices.billing.completePurchase(commercial)

    const nextLaunch = await launchLicense(nextServices)

    expect(nextLaunch.getStatusLabel()).toBe('Commercial, confirmed')
  })

  it('does not wait for a store that never answers', async () => {
    const { license, billing, createNextServices } = await launchLicense()
    billing.mode = 'pending'
    await license.purchaseProduct(commercial)
    const nextServices = createNextServices()
    nextServices.billing.getStatus = () => new Promise(() => {})

    const nextLaunch = await launchLicense(nextServices)

    expect(nextLaunch.getStatusLabel()).toBe('Purchase pending')
  })

  it('stops contacting the store after the unsettled purchase timeout', async () => {
    const { license, billing, scheduler, createNextServices } = await launchLicense()
    billing.mode = 'pending'
    await license.purchaseProduct(commercial)
    await scheduler.advanceTime(UNSETTLED_PURCHASE_TIMEOUT_MS)

    const nextLaunch = await launchLicense(createNextServices())

    expect(nextLaunch.billing.calls).toEqual([])
  })
})

describe('commercial confirmation', () => {
  it('records the use type and the purchase date', async () => {
    const { license, billing } = await launchLicense()

    await license.purchaseProduct(commercial)

    expect(license.store.getState()).toMatchObject({
      useType: 'commercial',
      commercialPurchased: true,
      purchaseDate: billing.commercialTransaction?.purchaseDate,
    })
  })

  it('changes nothing on a cancel', async () => {
    const { license, billing, getToastMessages } = await launchLicense()
    const expectedRecord = license.store.getState()
    billing.mode = 'cancel'

    await license.purchaseProduct(commercial)

    expect(license.store.getState()).toEqual(expectedRecord)
    expect(getToastMessages()).toEqual([])
  })

  it('shows a toast on a store failure', async () => {
    const { license, billing, getToastMessages } = await launchLicense()
    billing.mode = 'failure'

    await license.purchaseProduct(commercial)

    expect(getToastMessages()).toEqual([expect.stringContaining('couldn’t complete the purchase')])
  })

  it('buys once on a double tap', async () => {
    const { license, billing } = await launchLicense()

    await Promise.all([license.purchaseProduct(commercial), license.purchaseProduct(commercial)])

    expect(billing.calls.filter((call) => call === 'purchase')).toHaveLength(1)
  })

  it('confirms a pending purchase when it completes', async () => {
    const { license, billing, getStatusLabel } = await launchLicense()
    billing.mode = 'pending'
    await license.purchaseProduct(commercial)

    billing.completePurchase(commercial)
    await flushPromises()

    expect(getStatusLabel()).toBe('Commercial, confirmed')
  })

  it('keeps a pending purchase when a second attempt is cancelled', async () => {
    const { license, billing, getStatusLabel } = await launchLicense()
    billing.mode = 'pending'
    await license.purchaseProduct(commercial)
    billing.mode = 'cancel'

    await license.purchaseProduct(commercial)

    expect(getStatusLabel()).toBe('Purchase pending')
  })

  it('stays settled when the transaction arrives before the pending result', async () => {
    const { license, billing } = await launchLicense()
    billing.purchase = async (productId) => {
      billing.completePurchase(productId)
      return { status: 'pending' }
    }

    await license.purchaseProduct(commercial)

    expect(license.store.getState().unsettledPurchases).toEqual([])
  })

  it('does not start a purchase that storage cannot record', async () => {
    const { license, billing, storage, getToastMessages } = await launchLicense()
    storage.failsWrites = true

    await license.purchaseProduct(commercial)

    expect(billing.calls).not.toContain('purchase')
    expect(getToastMessages()).toEqual([expect.stringContaining('Couldn’t save')])
  })

  it('recovers at the next launch a purchase whose write failed', async () => {
    const { license, billing, storage, createNextServices } = await launchLicense()
    storage.failNthWrite(2)
    await license.purchaseProduct(commercial)
    const nextServices = createNextServices()
    nextServices.billing.commercialTransaction = billing.commercialTransaction

    const nextLaunch = await launchLicense(nextServices)

    expect(nextLaunch.getStatusLabel()).toBe('Commercial, confirmed')
  })
})

describe('tips', () => {
  it('counts each tip', async () => {
    const { license } = await launchLicense()

    await license.purchaseProduct(coffee)
    await license.purchaseProduct(coffee)

    expect(license.store.getState()).toMatchObject({ tipsCount: 2, useType: 'private' })
  })

  it('counts a redelivered tip once', async () => {
    const { license, billing } = await launchLicense()
    await license.refreshLicense()

    billing.emitTransaction(billing.completePurchase(coffee))
    await flushPromises()

    expect(license.store.getState().tipsCount).toBe(1)
  })

  it('counts a pending tip that completes in a later launch', async () => {
    const { license, billing, createNextServices } = await launchLicense()
    billing.mode = 'pending'
    await license.purchaseProduct(coffee)
    const nextLaunch = await launchLicense(createNextServices())

    nextLaunch.billing.completePurchase(coffee)
    await flushPromises()

    expect(nextLaunch.license.store.getState()).toMatchObject({
      tipsCount: 1,
      unsettledPurchases: [],
    })
  })
})

describe('restorePurchase', () => {
  it('confirms a purchase that the store account owns', async () => {
    const { license, billing, getStatusLabel } = await launchLicense()
    billing.completePurchase(commercial)

    await license.restorePurchase()

    expect(getStatusLabel()).toBe('Commercial, confirmed')
  })

  it('returns to private use after a refund', async () => {
    const { license, billing, getStatusLabel } = await launchLicense()
    await license.purchaseProduct(commercial)
    billing.commercialTransaction = null

    await license.restorePurchase()

    expect(getStatusLabel()).toBe('Private use')
  })

  it.each(['cancel', 'failure'] as const)('keeps the cached confirmation on a %s', async (mode) => {
    const { license, billing, getStatusLabel } = await launchLicense()
    await license.purchaseProduct(commercial)
    billing.mode = mode

    await license.restorePurchase()

    expect(getStatusLabel()).toBe('Commercial, confirmed')
  })
})

describe('refreshLicense', () => {
  it.each([
    ['is unreachable', { mode: 'failure' }],
    ['reports no purchase', { commercialTransaction: null }],
  ])('keeps the cached confirmation when the store %s', async (_, billingChanges) => {
    const { license, billing, getStatusLabel } = await launchLicense()
    await license.purchaseProduct(commercial)
    Object.assign(billing, billingChanges)

    await license.refreshLicense()
    await flushPromises()

    expect(getStatusLabel()).toBe('Commercial, confirmed')
  })

  it('treats a store with no products as unavailable', async () => {
    const { license, billing } = await launchLicense()
    billing.prices = {}

    await license.refreshLicense()

    expect(license.billingStore.getState().connection).toBe('unavailable')
  })
})
