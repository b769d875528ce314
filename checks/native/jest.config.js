module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/checks/native'],
  globalSetup: '<rootDir>/checks/native/support/globalSetup.ts',
  globalTeardown: '<rootDir>/checks/native/support/globalTeardown.ts',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // `expo export` compiles two bundles, on a cold cache in CI.
  testTimeout: 900_000,
}
