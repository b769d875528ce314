const { projects, testTimeout } = require('../../jest.config')

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'webkit',
  rootDir: '../..',
  testTimeout,
  testMatch: ['<rootDir>/src/**/*.webkit.test.ts'],
  testPathIgnorePatterns: [],
}
