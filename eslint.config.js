import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

// A layer may import only from the layers after it.
const layers = [
  ['./dev'],
  ['./app'],
  ['./src/Components', './src/hooks'],
  ['./src/stores'],
  ['./src/services'],
  ['./src/presentation'],
  ['./content', './src/theme'],
  ['./src/engine'],
];
const zones = layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));

export default defineConfig([
  { ignores: ['dist', 'out', 'android', 'ios', '.expo', 'src/generated'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/engine/**', 'src/presentation/**', 'content/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@/|@content/)' }] }] },
  },
  {
    files: ['dev/**', 'scripts/**', 'plugins/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.{js,jsx}', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
