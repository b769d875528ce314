import { z } from 'zod/v3'
import type { StoreApi } from 'zustand/vanilla'

import { parseJson } from '@/lib/json'
import { logError } from '@/lib/logError'
import { createPersistedStore } from '@/lib/persistedStore'
import type { RecordStorage } from '@/lib/recordStorage'
import { createRequiredContext } from '@/lib/requiredContext'
import { createTaskQueue } from '@/lib/taskQueue'
import { getOrigin, isSameOrigin } from '@/lib/urls'
import type { SpeechProviderConfig } from '@/services/audio'
import type { Services } from '@/services/services'
import type { SecretStorage } from '@/services/storage'

export const MIN_RATE = 0.5
export const MAX_RATE = 2
export const MIN_SILENCE_TIMEOUT_MS = 1500
export const MAX_SILENCE_TIMEOUT_MS = 4000

const voiceSettingsSchema = z.object({
  output: z.enum(['system', 'remote']),
  /** The id of a system voice. Null selects one automatically. */
  voice: z.string().nullable(),
  rate: z.number().min(MIN_RATE).max(MAX_RATE),
  /** A BCP-47 tag. Null follows the phone's language. */
  language: z.string().nullable(),
  conversationMode: z.boolean(),
  /** Fractions of the draggable area. Null is the default position. */
  micX: z.number().min(0).max(1).nullable(),
  micY: z.number().min(0).max(1).nullable(),
  /** The silence that ends a question. */
  silenceTimeoutMs: z.number().min(MIN_SILENCE_TIMEOUT_MS).max(MAX_SILENCE_TIMEOUT_MS),
  /** The consent to the platform's service, for a language without on-device recognition. */
  allowsNetworkRecognition: z.boolean(),
  provider: z
    .object({ baseUrl: z.string().url(), model: z.string(), voice: z.string() })
    .nullable(),
  /** The secret storage key of the provider's API key. Null exactly when `provider` is. */
  remoteKeyRef: z.string().nullable(),
  /** Secrets that a replacement or a failed save left behind, until they have been removed. */
  unusedKeyRefs: z.array(z.string()),
})

const KEY_FORMAT_VERSION = 1

const storedKeySchema = z.object({
  version: z.literal(KEY_FORMAT_VERSION),
  origin: z.string(),
  apiKey: z.string(),
})

type VoiceSettingsState = z.infer<typeof voiceSettingsSchema>

export type VoicePreferences = Omit<
  VoiceSettingsState,
  'provider' | 'remoteKeyRef' | 'unusedKeyRefs'
>

export interface ProviderFields {
  /** As `parseBaseUrl` returns it. */
  baseUrl: string
  model: string
  voice: string
  /** Null keeps the saved key, which requires `hasKeyForUrl(baseUrl)`. */
  apiKey: string | null
}

/** Every write rejects when storage fails, and then changes nothing. */
export interface VoiceSettings {
  store: StoreApi<VoiceSettingsState>
  loadSettings(): Promise<void>
  updateSettings(changes: Partial<VoicePreferences>): Promise<void>
  /** The chosen language, or else the phone's. */
  getLanguage(): string
  /** Whether a key is saved for the origin of `baseUrl`. */
  hasKeyForUrl(baseUrl: string): boolean
  /** The first provider also becomes the speech output. */
  saveProvider(fields: ProviderFields): Promise<void>
  removeProvider(): Promise<void>
  /** Resolves with null if `fields.apiKey` is null and no key is saved for that origin. */
  readProviderConfig(fields: ProviderFields): Promise<SpeechProviderConfig | null>
}

interface VoiceSettingsDependencies {
  services: Pick<Services, 'system'>
  records: RecordStorage
  secrets: SecretStorage
}

const DEFAULT_SETTINGS: VoiceSettingsState = {
  output: 'system',
  voice: null,
  rate: 1,
  language: null,
  conversationMode: false,
  micX: null,
  micY: null,
  silenceTimeoutMs: MIN_SILENCE_TIMEOUT_MS,
  allowsNetworkRecognition: false,
  provider: null,
  remoteKeyRef: null,
  unusedKeyRefs: [],
}

export function createVoiceSettings({
  services: { system },
  records,
  secrets,
}: VoiceSettingsDependencies): VoiceSettings {
  const format = { version: 1, schema: voiceSettingsSchema }
  const { store, loadState, updateState } = createPersistedStore(
    records,
    'voiceSettings',
    format,
    DEFAULT_SETTINGS,
  )
  const enqueueKeyTask = createTaskQueue()

  function hasKeyForUrl(baseUrl: string): boolean {
    const { provider } = store.getState()
    return provider !== null && isSameOrigin(provider.baseUrl, baseUrl)
  }

  async function readApiKey(baseUrl: string): Promise<string | null> {
    const { remoteKeyRef } = store.getState()
    const text = remoteKeyRef === null ? null : await secrets.readSecret(remoteKeyRef)
    const storedKey = storedKeySchema.safeParse(parseJson(text ?? '')).data
    return storedKey?.origin === getOrigin(baseUrl) ? storedKey.apiKey : null
  }

  /** Lists the secret as unused first, so no failure can orphan it. Returns its reference. */
  async function writeApiKey(baseUrl: string, apiKey: string): Promise<string> {
    const keyRef = `speech-key.${system.createId()}`
    await updateState(({ unusedKeyRefs }) => ({ unusedKeyRefs: [...unusedKeyRefs, keyRef] }))
    const text = JSON.stringify({ version: KEY_FORMAT_VERSION, origin: getOrigin(baseUrl), apiKey })
    // A conversation reads the key while the screen is locked.
    await secrets.writeSecret(keyRef, text, 'afterFirstUnlock')
    return keyRef
  }

  function replaceProvider(
    changes: Pick<VoiceSettingsState, 'provider' | 'remoteKeyRef' | 'output'>,
  ): Promise<void> {
    return updateState(({ unusedKeyRefs, remoteKeyRef }) => ({
      ...changes,
      unusedKeyRefs: [...unusedKeyRefs, remoteKeyRef].filter(
        (keyRef): keyRef is string => keyRef !== null && keyRef !== changes.remoteKeyRef,
      ),
    }))
  }

  async function removeUnusedKeys(): Promise<void> {
    const { unusedKeyRefs } = store.getState()
    if (unusedKeyRefs.length === 0) return
    await Promise.all(unusedKeyRefs.map((keyRef) => secrets.removeSecret(keyRef)))
    await updateState({ unusedKeyRefs: [] })
  }

  /** Runs `task`, then removes unused keys. A failed removal is repeated at the next launch. */
  function runKeyTask(task: () => Promise<void>): Promise<void> {
    return enqueueKeyTask(() => task().finally(() => removeUnusedKeys().catch(logError)))
  }

  return {
    store,
    loadSettings: () => runKeyTask(loadState),
    updateSettings: updateState,
    getLanguage: () => store.getState().language ?? system.getLanguage(),
    hasKeyForUrl,
    saveProvider: ({ apiKey, ...provider }) =>
      runKeyTask(async () => {
        if (apiKey === null && !hasKeyForUrl(provider.baseUrl)) {
          throw new Error(`apiKey is required for origin ${getOrigin(provider.baseUrl)}`)
        }
        const { remoteKeyRef, output } = store.getState()
        await replaceProvider({
          provider,
          remoteKeyRef:
            apiKey === null ? remoteKeyRef : await writeApiKey(provider.baseUrl, apiKey),
          output: remoteKeyRef === null ? 'remote' : output,
        })
      }),
    removeProvider: () =>
      runKeyTask(() => replaceProvider({ provider: null, remoteKeyRef: null, output: 'system' })),
    async readProviderConfig(fields) {
      const apiKey = fields.apiKey ?? (await readApiKey(fields.baseUrl))
      return apiKey === null ? null : { ...fields, apiKey, speed: store.getState().rate }
    },
  }
}

export const [VoiceSettingsContext, useVoiceSettings] =
  createRequiredContext<VoiceSettings>('VoiceSettings')
