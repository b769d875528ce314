import { createFakeSecretStorage, createFakeStorage } from '../../dev/fakes/fakeStorage'

import { createSecretVault } from './secretVault'

async function installWithSecret() {
  const secretStorage = createFakeSecretStorage()
  const storage = createFakeStorage()
  await createSecretVault(secretStorage, storage).writeSecret('login.a', 'secret', 'whenUnlocked')
  return { secretStorage, storage }
}

it('keeps a secret across launches', async () => {
  const { secretStorage, storage } = await installWithSecret()

  expect(await createSecretVault(secretStorage, storage).readSecret('login.a')).toBe('secret')
})

it('removes the secrets of an earlier install', async () => {
  const { secretStorage } = await installWithSecret()

  await createSecretVault(secretStorage, createFakeStorage()).listSecretKeys()

  expect(secretStorage.values.size).toBe(0)
})

it('keeps the secrets when the install marker cannot be read', async () => {
  const { secretStorage, storage } = await installWithSecret()
  storage.failsReads = true

  await expect(createSecretVault(secretStorage, storage).listSecretKeys()).rejects.toThrow()

  expect(secretStorage.values.get('login.a')).toBe('secret')
})

it('writes no secret while the install marker cannot be written', async () => {
  const secretStorage = createFakeSecretStorage()
  const storage = createFakeStorage()
  storage.failsWrites = true

  await expect(
    createSecretVault(secretStorage, storage).writeSecret('login.a', 'secret', 'whenUnlocked'),
  ).rejects.toThrow()

  expect(secretStorage.values.size).toBe(0)
})
