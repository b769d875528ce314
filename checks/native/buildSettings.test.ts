import { version } from '../../package.json'

import { type BuildSettings, RELEASE_SETTINGS, runExpo } from './support/commands'

async function readConfig(settings: BuildSettings) {
  return JSON.parse(await runExpo(['config', '--json'], { settings }))
}

it('embeds the version, the license address and the default demo address', async () => {
  expect(await readConfig(RELEASE_SETTINGS)).toMatchObject({
    version,
    extra: { licenseEmail: 'licenses@example.com', demoUrl: 'https://chat.librechat.ai' },
  })
})

it('takes the demo address from EARSHOT_DEMO_URL', async () => {
  const config = await readConfig({ ...RELEASE_SETTINGS, EARSHOT_DEMO_URL: 'https://demo.test' })

  expect(config.extra.demoUrl).toBe('https://demo.test')
})

it('gives both platforms the number in EARSHOT_BUILD_NUMBER', async () => {
  const config = await readConfig({ ...RELEASE_SETTINGS, EARSHOT_BUILD_NUMBER: '42' })

  expect(config).toMatchObject({ ios: { buildNumber: '42' }, android: { versionCode: 42 } })
})

it('gives the development build its own bundle id', async () => {
  expect(await readConfig({ EARSHOT_VARIANT: 'development' })).toMatchObject({
    ios: { bundleIdentifier: 'app.earshot.client.dev' },
    android: { package: 'app.earshot.client.dev' },
  })
})

it('leaves car support out of a release build with EARSHOT_CAR=0', async () => {
  const config = await readConfig({ ...RELEASE_SETTINGS, EARSHOT_CAR: '0' })

  expect(config.plugins).not.toContain('./plugins/withCar')
})

it('adds car support to a development build with EARSHOT_CAR=1', async () => {
  const config = await readConfig({ EARSHOT_VARIANT: 'development', EARSHOT_CAR: '1' })

  expect(config.plugins).toContain('./plugins/withCar')
})

it('rejects a release config without EARSHOT_LICENSE_EMAIL', async () => {
  await expect(readConfig({})).rejects.toThrow('EARSHOT_LICENSE_EMAIL must be')
})

it.each([
  ['EARSHOT_LICENSE_EMAIL', 'licenses'],
  ['EARSHOT_DEMO_URL', 'http://demo.test'],
  ['EARSHOT_CAR', 'false'],
  ['EARSHOT_VARIANT', 'dev'],
  ['EARSHOT_BUILD_NUMBER', '1.5'],
])('rejects %s=%s', async (name, value) => {
  await expect(readConfig({ ...RELEASE_SETTINGS, [name]: value })).rejects.toThrow(`${name} must`)
})
