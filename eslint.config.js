const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', 'src/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.js'], from: './dev' }] },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'The root adds 2 MB. Import icons/<name>.' },
        { name: 'libphonenumber-js', message: 'Import libphonenumber-js/min.' },
      ],
    },
  },
  {
    files: ['src/**/*.test.js', 'test/**/*.js'],
    extends: [jestPlugin.configs['flat/recommended']],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.config.js', 'dev/*.js', 'e2e/**/*.js', 'scripts/**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
]);
