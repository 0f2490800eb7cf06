const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

const FEATURES = [
  'attendance',
  'auth',
  'campus',
  'export',
  'holidays',
  'planner',
  'reminders',
  'scan',
  'settings',
  'timetable',
  'today',
]
const DATA_LAYERS = ['api', 'storage', 'sync']
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**']

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`)

/** Each zone names importers (`target`) and what they may not import (`from`). */
const IMPORT_ZONES = [
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './e2e', './src/testing'],
    message: 'The release must build without dev/, e2e/ and the test helpers.',
  },
  {
    target: toPaths(FEATURES),
    from: toPaths(['app', 'screens']),
    message: 'Screens and src/app import features, not the reverse.',
  },
  {
    target: toPaths([...DATA_LAYERS, 'services', 'common', 'time', 'theme', 'ui']),
    from: toPaths([...FEATURES, 'app', 'navigation', 'screens']),
    message: 'Shared code knows no feature.',
  },
  {
    target: toPaths(['services', 'common', 'time']),
    from: toPaths(DATA_LAYERS),
    message: 'api, storage and sync import these modules, not the reverse.',
  },
]

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'android', 'ios', 'server', 'src/api/generated', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      // tsc reports these, and they parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }] },
  },
  {
    files: FEATURES.map((feature) => `src/${feature}/**/*.ts`),
    ignores: ['**/use*.ts', '**/*Context.ts', ...TEST_FILES],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|react-native.*|expo.*)$',
              allowTypeImports: true,
              message: 'Pure logic imports neither React nor Expo. Hooks go in use*.ts, device calls in src/services.',
            },
          ],
        },
      ],
    },
  },
])
