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

const SOURCE_PATTERN = '\\.[jt]sx?$'

/** A phone build runs the React Compiler, and the presets do not. */
function createPhoneOptions(platform) {
  const preset = `jest-expo/${platform}`
  const [transformer, { caller }] = require(`${preset}/jest-preset`).transform[SOURCE_PATTERN]
  return {
    ...commonOptions,
    preset,
    transform: {
      [SOURCE_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
  }
}

module.exports = {
  // The first test of a file also compiles the routes when the transform cache is cold.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/(src|dev|plugins|scripts)/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/device/', '\\.webkit\\.test\\.ts$'],
    },
    {
      ...createPhoneOptions('ios'),
      displayName: 'components',
      testMatch: [
        '<rootDir>/(src|dev)/**/*.test.tsx',
        '<rootDir>/src/services/device/**/*.test.ts',
      ],
    },
    ...['ios', 'android'].map((platform) => ({
      ...createPhoneOptions(platform),
      displayName: `e2e-${platform}`,
      setupFiles: platform === 'android' ? ['<rootDir>/e2e/support/setUpAndroid.ts'] : [],
      testMatch: ['<rootDir>/e2e/*.test.tsx'],
    })),
  ],
}
