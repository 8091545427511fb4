const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const MISSING_IN_HERMES = 'Hermes does not implement it, and Jest does not notice.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      // TypeScript checks the same, and this rule misses re-exported enums.
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,assets,dev,tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'hint',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'text',
              'title',
            ],
          },
        },
      ],
      'no-restricted-imports': ['error', { patterns: ['@dev/*', '@tests/*', '**/dev/*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'ListFormat', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_IN_HERMES },
        { property: 'toSorted', message: MISSING_IN_HERMES },
      ],
    },
  },
]);
