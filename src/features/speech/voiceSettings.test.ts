import {
  createTestVoiceApp,
  TEST_PROVIDER,
  type TestVoiceApp,
} from '../../../dev/voice/testVoiceApp'

const OTHER_PROVIDER = { ...TEST_PROVIDER, baseUrl: 'https://other.earshot.test', apiKey: 'key-2' }

let app: TestVoiceApp

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation()
  app = await createTestVoiceApp()
})

async function readSavedConfig({ voiceSettings }: TestVoiceApp) {
  const { provider } = voiceSettings.store.getState()
  return provider && voiceSettings.readProviderConfig({ ...provider, apiKey: null })
}

it('keeps a change across a relaunch', async () => {
  await app.voiceSettings.updateSettings({ rate: 1.5, micX: 0.2, micY: 0.8 })

  const { voiceSettings } = await createTestVoiceApp(app.services)

  expect(voiceSettings.store.getState()).toMatchObject({ rate: 1.5, micX: 0.2, micY: 0.8 })
})

it('follows the phone’s language until one is chosen', async () => {
  app.services.system.language = 'de-DE'
  expect(app.voiceSettings.getLanguage()).toBe('de-DE')

  await app.voiceSettings.updateSettings({ language: 'fr-FR' })

  expect(app.voiceSettings.getLanguage()).toBe('fr-FR')
})

describe('with a saved provider', () => {
  beforeEach(() => app.voiceSettings.saveProvider(TEST_PROVIDER))

  it('uses it as the output', () => {
    expect(app.voiceSettings.store.getState().output).toBe('remote')
  })

  it('keeps the key out of plain storage', () => {
    expect([...app.services.storage.values.values()].join()).not.toContain('key-1')
  })

  it('reads the key while the phone is locked', async () => {
    app.services.secretStorage.isDeviceLocked = true

    expect(await readSavedConfig(app)).toEqual({ ...TEST_PROVIDER, speed: 1 })
  })

  it('keeps the key when only the path changes', async () => {
    const baseUrl = 'https://speech.earshot.test/v2'

    await app.voiceSettings.saveProvider({ ...TEST_PROVIDER, baseUrl, apiKey: null })

    expect(await readSavedConfig(app)).toMatchObject({ baseUrl, apiKey: 'key-1' })
  })

  it('does not release the key for another origin', async () => {
    const fields = { ...OTHER_PROVIDER, apiKey: null }

    expect(await app.voiceSettings.readProviderConfig(fields)).toBeNull()
  })

  it('refuses to save another origin without a new key', async () => {
    await expect(
      app.voiceSettings.saveProvider({ ...OTHER_PROVIDER, apiKey: null }),
    ).rejects.toThrow('apiKey is required')
  })

  it('removes the key and returns to the system voice', async () => {
    await app.voiceSettings.removeProvider()

    expect(app.services.secretStorage.values.size).toBe(0)
    expect(app.voiceSettings.store.getState()).toMatchObject({ output: 'system', provider: null })
  })

  it.each([
    ['storage', 1, TEST_PROVIDER],
    ['secretStorage', 1, TEST_PROVIDER],
    ['storage', 2, TEST_PROVIDER],
    ['secretStorage', 2, OTHER_PROVIDER],
    ['storage', 3, OTHER_PROVIDER],
  ] as const)(
    'has exactly one working key after %s write %i of a replacement fails',
    async (storageName, writeNumber, expectedProvider) => {
      app.services[storageName].failNthWrite(writeNumber)
      await Promise.allSettled([app.voiceSettings.saveProvider(OTHER_PROVIDER)])

      const relaunchedApp = await createTestVoiceApp(app.services)

      expect(await readSavedConfig(relaunchedApp)).toMatchObject(expectedProvider)
      expect(app.services.secretStorage.values.size).toBe(1)
    },
  )

  it('finishes a failed key removal at the next launch', async () => {
    app.services.secretStorage.failNthWrite(1)
    await app.voiceSettings.removeProvider()

    await createTestVoiceApp(app.services)

    expect(app.services.secretStorage.values.size).toBe(0)
  })
})
