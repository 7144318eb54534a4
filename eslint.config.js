import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '*/testing/**'];

/** Imports run one way: mobile and server import domain, and only tests and tools import dev. */
function restrictImports(workspace, forbiddenWorkspaces, forbiddenPackages = []) {
  const names = [...forbiddenWorkspaces, 'dev', 'e2e', 'bench'].join('|');
  const patterns = [{ regex: `^(@wakala/|(\\.\\./)+)(${names})(/|$)` }];
  return {
    files: [`${workspace}/**/*.js`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: forbiddenPackages }] },
  };
}

export default [
  { ignores: ['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/', 'e2e/output/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import/first': 'error',
      'no-duplicate-imports': 'error',
    },
  },
  {
    files: ['{server,dev,e2e,bench}/**', 'mobile/*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**/*.js', 'dev/preview/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: globals['shared-node-browser'],
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['dev/preview/**', 'e2e/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/testing/**'],
    languageOptions: { globals: { ...globals.jest, testServer: 'readonly' } },
  },
  restrictImports('domain', ['mobile', 'server']),
  restrictImports('server', ['mobile']),
  restrictImports('mobile', ['server'], ['react-dom', 'react-native-web']),
];
