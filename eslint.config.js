const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

// Each layer may import only those after it.
const LAYERS = ['screens', 'components', 'hooks', 'store', 'services', 'domain'];
const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'bench/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'coverage'] },
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: '.', from: ['./dev', './tests', './scripts', './bench'] },
          ],
        },
      ],
    },
  },
]);
