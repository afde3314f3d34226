const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SHIPPED = ['./index.ts', './src', './domain', './functions', './operator'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'bench/*.ts'];

/** Each entry lists the directories that `target` must not import from. */
const IMPORT_ZONES = [
  { target: SHIPPED, from: ['./dev', './test', './bench', './scripts'] },
  { target: './domain', from: ['./src', './functions', './operator'] },
  { target: './src', from: ['./functions', './operator'] },
  { target: './functions', from: ['./src', './operator'] },
  { target: './operator', from: './src' },
  { target: './src/modules', from: './src/presentation' },
  { target: './src/shared', from: ['./src/presentation', './src/modules', './src/infrastructure'] },
  { target: './src/infrastructure', from: ['./src/presentation', './src/modules', './src/shared'] },
  {
    target: './src/config',
    from: ['./src/presentation', './src/modules', './src/infrastructure', './src/shared'],
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.dev', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // The compiler checks namespace members, and far faster.
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', '@firebase/*'] }],
    },
  },
  {
    files: ['src/modules/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@react-navigation/*'] }] },
  },
  { files: ['src/**', 'domain/**', 'functions/**'], rules: { 'no-console': 'error' } },
]);
