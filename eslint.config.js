const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const i18next = require('eslint-plugin-i18next');

/** A feature may import only features in a later layer, and only through their index.ts. */
const FEATURE_LAYERS = [
  ['more', 'shell'],
  ['albums', 'map', 'search', 'backup', 'statistics', 'guides'],
  ['records'],
  ['photos', 'springChart', 'badges', 'prefectures', 'settings'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) => {
  const lowerFeatures = FEATURE_LAYERS.slice(layerIndex + 1).flat();
  return layer.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...lowerFeatures.map((name) => `./${name}/index.ts`)],
    message: 'Import only features in a lower layer, through their index.ts.',
  }));
});

const directoryZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './server', './scripts'] },
  { target: ['./src/shared', './src/lib', './src/adapters'], from: './src/features' },
  {
    target: ['./src/shared', './src/lib', './src/features'],
    from: ['./src/adapters', './src/app'],
  },
];

const INTL_MEMBERS_MISSING_IN_HERMES = [
  'PluralRules',
  'DisplayNames',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
];

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', '**/ios/', '**/android/'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...featureZones, ...directoryZones] }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', '.*[tT]itle', 'placeholder', 'message', 'detail'],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
