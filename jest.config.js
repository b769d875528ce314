// Published only as ES modules, or as untranspiled React Native source.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@noble',
  '@scure',
  'marked',
]

const commonOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The package's React Native export is an .mjs file, which the presets do not transform.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/(src|dev|plugins|scripts)/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/device/', '\\.webkit\\.test\\.ts$'],
    },
    {
      ...commonOptions,
      displayName: 'components',
      preset: 'jest-expo/ios',
      testMatch: [
        '<rootDir>/(src|dev)/**/*.test.tsx',
        '<rootDir>/src/services/device/**/*.test.ts',
      ],
    },
    ...['ios', 'android'].map((platform) => ({
      ...commonOptions,
      displayName: `e2e-${platform}`,
      preset: `jest-expo/${platform}`,
      setupFiles: platform === 'android' ? ['<rootDir>/e2e/support/setUpAndroid.ts'] : [],
      testMatch: ['<rootDir>/e2e/*.test.tsx'],
    })),
  ],
}
