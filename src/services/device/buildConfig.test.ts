import { readBuildConfig } from './buildConfig'

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { demoUrl: 'https://demo.test', licenseEmail: 'licenses@example.com', router: {} },
  },
}))

it('reads the version and the build-time settings from the embedded app config', () => {
  expect(readBuildConfig()).toEqual({
    appVersion: '1.2.3',
    demoUrl: 'https://demo.test',
    licenseEmail: 'licenses@example.com',
  })
})
