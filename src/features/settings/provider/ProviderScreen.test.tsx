import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { PROVIDER_TIMEOUT_MS } from '@/features/speech/speechTimeouts'

import { flushPromises } from '../../../../dev/fakes/fakeScheduler'
import { pressByRole, renderSettings } from '../../../../dev/renderSettings'

const PROVIDER = { baseUrl: 'https://speech.test/v1', model: 'speech-1', voice: 'aria' }

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
}

async function renderFilledForm() {
  const app = await renderSettings('/settings/provider')
  fillField('Address', PROVIDER.baseUrl)
  fillField('Model', PROVIDER.model)
  fillField('Voice', PROVIDER.voice)
  fillField('API key', 'typed-key')
  return app
}

function renderSavedProvider() {
  return renderSettings('/settings/provider', {
    prepareApp: ({ voiceSettings }) =>
      voiceSettings.saveProvider({ ...PROVIDER, apiKey: 'saved-key' }),
  })
}

describe('saving', () => {
  it('stores the provider and returns to Settings without a question', async () => {
    const { services, voiceSettings } = await renderFilledForm()

    await pressByRole('button', 'Save')

    expect(voiceSettings.store.getState().provider).toEqual(PROVIDER)
    expect(screen.getByText('Key saved')).toBeOnTheScreen()
    expect(services.system.confirmationRequests).toEqual([])
  })

  it('shows the error of an invalid field', async () => {
    await renderFilledForm()
    fillField('Address', 'http://example.com')

    await pressByRole('button', 'Save')

    expect(screen.getByText(/^Use https/)).toBeOnTheScreen()
  })

  it('keeps the typed text when the save fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { services } = await renderFilledForm()
    services.secretStorage.failsWrites = true

    await pressByRole('button', 'Save')

    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen()
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('typed-key')
  })

  it('stays open when the user declines to discard changes', async () => {
    const { services } = await renderFilledForm()
    services.system.acceptsConfirmations = false

    act(() => router.back())
    await act(flushPromises)

    expect(screen.getByLabelText('Model')).toHaveDisplayValue(PROVIDER.model)
  })
})

describe('testing', () => {
  it('passes with unsaved fields', async () => {
    const { services } = await renderFilledForm()

    await pressByRole('button', 'Test')

    expect(services.speechProviderConfigs).toMatchObject([{ ...PROVIDER, apiKey: 'typed-key' }])
    expect(screen.getByText('The test passed.')).toBeOnTheScreen()
  })

  it.each([
    ['unauthorized', /refused the key/],
    ['notFound', /no speech service or model/],
    ['badRequest', /refused the model/],
    ['rateLimited', /provider’s limit/],
    ['serverError', /problem of its own/],
    ['unreachable', /Can’t reach the provider/],
    ['notAudio', /wasn’t audio/],
  ] as const)('names the cause %s', async (failureReason, expectedMessage) => {
    const { services } = await renderSavedProvider()
    Object.assign(services.speechProvider, { mode: 'fail', failureReason })

    await pressByRole('button', 'Test')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it('is busy until the provider timeout', async () => {
    const { services } = await renderSavedProvider()
    services.speechProvider.mode = 'hang'
    await pressByRole('button', 'Test')
    expect(screen.getByRole('button', { name: 'Test' })).toBeBusy()

    await act(() => services.scheduler.advanceTime(PROVIDER_TIMEOUT_MS))

    expect(screen.getByText(/took longer than 8 seconds/)).toBeOnTheScreen()
  })

  it('cancels a running test when a field changes', async () => {
    const { services } = await renderSavedProvider()
    services.speechProvider.mode = 'hang'
    await pressByRole('button', 'Test')

    fillField('Voice', 'other')
    await act(flushPromises)

    expect(services.speechProvider.requests[0]?.signal.aborted).toBe(true)
    expect(screen.getByRole('button', { name: 'Test' })).not.toBeBusy()
  })

  it('does not send the saved key to another origin', async () => {
    const { services } = await renderSavedProvider()
    fillField('Address', 'https://other.test/v1')

    await pressByRole('button', 'Test')

    expect(services.speechProviderConfigs).toEqual([])
    expect(screen.getByText(/only for speech\.test/)).toBeOnTheScreen()
  })
})

describe('removing', () => {
  it('returns to Settings with no key', async () => {
    await renderSavedProvider()

    await pressByRole('button', 'Remove provider')

    expect(screen.getByText('Add key')).toBeOnTheScreen()
  })

  it('keeps the provider when the confirmation is declined', async () => {
    const { services, voiceSettings } = await renderSavedProvider()
    services.system.acceptsConfirmations = false

    await pressByRole('button', 'Remove provider')

    expect(voiceSettings.store.getState().provider).toEqual(PROVIDER)
  })
})
