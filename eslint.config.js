const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/*.capture.ts'];

// Each layer may import only the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'sync', 'api', 'platform'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

// These type-check, and work in Node and Chromium, but throw on a phone.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];
const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // An iterator helper, such as `map.values().filter(…)`.
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
];

module.exports = defineConfig(
  { ignores: ['server', 'output', 'ios', 'android', '**/dist', '**/.expo', 'src/api/generated'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks imported names.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          // The domain package is a link into this repository, which the resolver calls internal.
          pathGroups: [{ pattern: '@offcuff/domain', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(assets|test)?/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './server'] },
            { target: './domain', from: '.', except: ['./domain'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
);
