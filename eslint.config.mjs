import importPlugin from 'eslint-plugin-import';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

import { HERMES_RULES, LAYOUT_SELECTORS } from './scripts/lint/hermesRules.mjs';
import { IMPORT_ZONES } from './scripts/lint/importZones.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const HERMES_FILES = ['index.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];

export default defineConfig(
  { ignores: ['**/.expo', 'android', 'ios', 'build', 'assets', 'dev/public'] },
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Metro has no other synchronous way to evaluate only the active language's catalog.
    files: ['**/*.{js,cjs}', 'src/i18n/languages.ts', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { typescript: true },
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: HERMES_FILES,
    ignores: [...TEST_FILES, 'src/engine/!(client|protocol)/**'],
    rules: HERMES_RULES,
  },
  {
    files: ['src/{app,features,ui}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [lingui.configs['flat/recommended']],
    rules: { 'no-restricted-syntax': ['error', ...LAYOUT_SELECTORS] },
  },
);
