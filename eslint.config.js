const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.data/',
    '**/.expo/',
    '.tools/',
    'server/',
    'android/',
    'ios/',
    'assets/map/generated/',
    'src/lib/api/schema.generated.ts',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, many times faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src/lib', from: ['./src/app', './src/components', './src/device'] },
            { target: './src/components', from: ['./src/app', './src/device'] },
            { target: './src/app', from: './src/device' },
            { target: './src/device', from: ['./src/app', './src/components'] },
            { target: './planner', from: ['./src/app', './src/components', './src/device'] },
            { target: ['./src', './index.ts', './planner/src'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?expo|@?react-native)',
              message: 'The planner imports src/lib. Declare a service instead.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright's fixtures receive a callback that is not React's `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
