const fs = require('node:fs')
const path = require('node:path')

const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx']

// Lowest first. A feature imports only the features before it, which rules out cycles.
const FEATURE_ORDER = [
  'profiles',
  'license',
  'pages',
  'login',
  'prompts',
  'speech',
  'voice',
  'car',
  'shortcuts',
  'profile-editor',
  'settings',
  'onboarding',
  'chat',
]

const unorderedFeatures = fs
  .readdirSync(path.join(__dirname, 'src/features'))
  .filter((feature) => !FEATURE_ORDER.includes(feature))
if (unorderedFeatures.length > 0) {
  throw new Error(`FEATURE_ORDER lacks: ${unorderedFeatures.join(', ')}`)
}

const importZones = [
  { target: ['./app', './src', './modules', './index.ts'], from: ['./dev', './e2e', './bench'] },
  {
    target: ['./app', './src/*.ts', './src/*.tsx', './src/!(services)/**', './src/services/*.ts'],
    from: ['./src/services/device', './modules'],
  },
  {
    target: ['./src/services', './src/components', './src/theme', './src/lib', './src/page-script'],
    from: ['./src/features', './app'],
  },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_ORDER.slice(index + 1).map((higherFeature) => `./src/features/${higherFeature}`),
  })),
]

module.exports = defineConfig(
  globalIgnores(['**/ios/**', '**/android/**', '**/.expo/', 'dist/', '**/*.generated.*']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The type checker and the test run cover these, at a fraction of the cost.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'zod', message: "Import 'zod/v3': Metro bundles all of v4, eight times the size." },
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import single icons.' },
      ],
    },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
)
