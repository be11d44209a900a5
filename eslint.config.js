const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.js', 'src/**/*.js', 'functions/shared/**/*.js'];
const TEST_FILES = ['**/*.test.js'];

/** Each layer may import only from itself and the layers after it. */
const LAYERS = [
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components', './src/hooks', './src/contexts'],
  ['./src/stores'],
  ['./src/lib'],
  ['./src/domain'],
  ['./functions/shared'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run screens → components and hooks → stores → lib → domain → functions/shared.',
}));

const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only src/lib/firebase imports firebase.',
};
const PLATFORM_IMPORTS = {
  regex: '^(@?react|@?expo|@?firebase|zustand|i18next)',
  message: 'Domain modules are pure: no React, Expo or Firebase.',
};

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_IN_HERMES = [
  ...['toSorted', 'isWellFormed', 'toWellFormed'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  { ignores: ['**/.output/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every imported package, which triples the run time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: '.',
              from: ['./dev', './tests', './bench', './scripts'],
              message: 'Shipped code imports no tooling.',
            },
            { target: './src', from: './functions', except: ['./shared'] },
          ],
        },
      ],
      'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS] }],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'window',
        'localStorage',
        'navigator',
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'Browser code belongs in dev/.',
        },
        {
          selector: "Property[key.name='fontWeight']",
          message: 'Each weight is its own font file: set fontFamily from FONTS.',
        },
        {
          selector: "Property[key.name='textTransform']",
          message: 'textTransform ignores the language: use the Label component.',
        },
      ],
    },
  },
  { files: ['src/lib/firebase/**/*.js'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/domain/**/*.js', 'functions/shared/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [PLATFORM_IMPORTS] }] },
  },
  {
    files: ['*.config.js', '{bench,dev,functions,plugins,scripts,tests}/**/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/**/*.js', ...TEST_FILES],
    ignores: ['tests/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
]);
