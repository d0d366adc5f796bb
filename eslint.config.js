const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A layer may import the layers below it, never those above. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store', 'api'],
  ['storage', 'services'],
  ['lib', 'types', 'theme', 'i18n'],
];

const SOURCE_IMPORT_RESTRICTIONS = [
  { regex: '^\\..*/(dev|test|e2e|bench)/', message: 'Production code must not import tooling.' },
  {
    regex: '^(@expo/vector-icons|date-fns)$',
    message: 'Import a subpath to keep the bundle small.',
  },
];

const PURE_IMPORT_RESTRICTION = {
  regex: '^(@?react|@?expo)',
  message: 'src/lib must run in plain Node.',
};

function restrictLayerImports(directory, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    ...SOURCE_IMPORT_RESTRICTIONS,
    ...upperLayers.map((layer) => ({
      regex: `^(@/|(\\.\\./)+)${layer}(/|$)`,
      message: `src/${directory} must not import src/${layer}.`,
    })),
    ...(directory === 'lib' ? [PURE_IMPORT_RESTRICTION] : []),
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: SOURCE_IMPORT_RESTRICTIONS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => restrictLayerImports(directory, layerIndex)),
  ),
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
          message: 'Use a colour token from src/theme.',
        },
      ],
    },
  },
]);
