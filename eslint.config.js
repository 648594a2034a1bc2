const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  // The server has its own configuration.
  globalIgnores([
    'server/',
    'src/api/generated/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'no-console': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['test/**', 'extension/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['extension/**'], languageOptions: { globals: { ...globals.browser, ...globals.webextensions } } },
  {
    files: ['scripts/**', 'e2e/**', 'extension/test/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
]);
