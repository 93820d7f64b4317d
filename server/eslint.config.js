import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TOOLING = {
  regex: '/(dev|test|scripts|evaluation|benchmarks)/',
  message: 'src/ must not import development tooling.',
};
const HTTP_AND_SQL = {
  regex: '^(express|socket\\.io|drizzle-orm|pg)($|/)|/(features|http|db|workers)/',
  message: 'Analysis and provider modules use no HTTP, SQL, worker or feature code.',
};
const OTHER_FEATURE_INTERNALS = {
  regex: '^(\\.\\./)+[\\w-]+/(tables|routes)$',
  message: "A feature uses another feature's service, never its tables or routes.",
};
const SQL = {
  regex: '^(drizzle-orm|pg)($|/)|^\\./tables$',
  message: 'Routes call services, not the database.',
};
const OWN_ROUTES = { regex: '^\\./routes$', message: 'Services must not import routes.' };

// The HTML importer and Vitest's types load TypeScript's DOM library, so these type-check in Node.
const BROWSER_GLOBALS = [
  'window',
  'document',
  'location',
  'origin',
  'name',
  'event',
  'status',
  'length',
  'self',
  'parent',
  'top',
  'open',
  'close',
  'stop',
  'history',
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/{language,speech,providers}/**'], [HTTP_AND_SQL]),
  restrictImports(['src/features/**'], [OTHER_FEATURE_INTERNALS, OWN_ROUTES]),
  restrictImports(['src/features/*/routes.ts'], [OTHER_FEATURE_INTERNALS, SQL]),
  // Foreign keys must reference the other table's column.
  restrictImports(['src/features/*/tables.ts'], []),
);
