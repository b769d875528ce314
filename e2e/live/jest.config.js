const { projects } = require('../../jest.config')

// One preset only: a second would repeat every login, and LibreChat allows 7 in 5 minutes.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'e2e-ios'),
  displayName: 'live',
  rootDir: '../..',
  testMatch: ['<rootDir>/e2e/live/*.test.tsx'],
  globalSetup: '<rootDir>/e2e/live/support/globalSetup.ts',
  maxWorkers: 1,
  testTimeout: 300_000,
  verbose: true,
}
