const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];

/** Each layer may import only from the layers that follow it. */
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `src/${layer} cannot import from a higher layer.`,
}));

module.exports = defineConfig([
  globalIgnores(['server', 'dist', '.expo', 'android', 'ios', 'src/types/api.ts']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    settings: { 'import/resolver': { typescript: true } },
    // The type checker covers these rules, which parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'id-length': ['error', { exceptions: ['_', 'x', 'y'], properties: 'never' }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [{ target: ['./src', './index.ts'], from: ['./dev', './server'] }, ...layerZones],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: the root adds 261 KB.' },
        { name: '@expo/vector-icons', message: 'Use the Icon component: the root adds 4 MB.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm or Sheet.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo*'], paths: ['date-fns'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain functions take the current time as a parameter.',
        },
      ],
    },
  },
]);
