const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

module.exports = defineConfig([
  globalIgnores([
    'backend/',
    '**/generated/',
    '**/dist/',
    '**/.expo/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message: 'The package index bundles every icon font. Use the Icon component.',
            },
          ],
          patterns: [{ group: ['**/dev/**'], message: 'Release code must not import from dev/.' }],
        },
      ],
    },
  },
  {
    // jest.mock factories are hoisted above imports, so they load modules with require.
    files: ['jest.setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
