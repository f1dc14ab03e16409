const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// Directories of src/, from the top layer down. A layer imports only from itself and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['stores'],
  ['services'],
  ['config', 'i18n', 'types', 'utils'],
].map((names) => names.map((name) => `src/${name}`));

const APP_PATHS = ['src', 'App.tsx', 'index.ts'];
const APP_FILES = ['src/**', 'App.tsx', 'index.ts'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run down the layers of src/, never up.',
  })),
  { target: 'src/screens', from: ['src/stores', 'src/services'], message: 'Screens reach data only through hooks.' },
  { target: APP_PATHS, from: 'functions', message: 'Code shared with the server belongs in domain/.' },
  { target: 'functions', from: APP_PATHS, message: 'Code shared with the app belongs in domain/.' },
  { target: 'domain', from: [...APP_PATHS, 'functions'], message: 'domain/ imports neither the app nor the server.' },
  {
    target: [...APP_PATHS, 'domain', 'functions'],
    from: ['dev', 'test', 'bench'],
    message: 'Production code imports nothing from dev/, test/ or bench/.',
  },
];

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toReversed' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.cache', '.data', 'test-results', '**/*.scratch.*']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // TypeScript checks these, and each rule parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro loads static assets through `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf)$'] }],
    },
  },
  {
    files: [...APP_FILES, 'domain/**'],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]:not([arguments.0.value=/^utf-?8$/i])',
          message: 'On phones, TextDecoder decodes UTF-8 only.',
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass development behaviour in from dev/.' }],
    },
  },
  {
    files: ['src/navigation/**'],
    // React Navigation's `getComponent` loads a screen synchronously on first use.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:|@?(react|expo|firebase))', message: 'domain/ imports no platform code.' }] },
      ],
    },
  },
  {
    files: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Playwright requires a destructuring pattern even for a fixture with no dependencies.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // A wrong assertion fails the test, which is the intended result.
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
]);
