const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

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

const HAS_LETTER = String.raw`/\p{L}/u`;
const TEXT_LITERAL = `:matches(Literal[value=${HAS_LETTER}], TemplateLiteral:has(> TemplateElement[value.raw=${HAS_LETTER}]))`;
const TEXT_ATTRIBUTE = 'JSXAttribute[name.name=/(label|hint|title|placeholder|message|detail)$/i]';
const TEXT_POSITIONS = [
  TEXT_ATTRIBUTE,
  `:matches(${TEXT_ATTRIBUTE}, JSXElement, JSXFragment) > JSXExpressionContainer`,
  'Property[key.name=/(label|title|message)$/i]',
];
const LITERAL_TEXT_SELECTORS = [
  `JSXText[value=${HAS_LETTER}]`,
  ...TEXT_POSITIONS.flatMap((position) => [
    `${position} > ${TEXT_LITERAL}`,
    `${position} > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
  ]),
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
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use navigate: a double tap would push twice.',
        },
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Move user-facing text to the locale files.',
        })),
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
