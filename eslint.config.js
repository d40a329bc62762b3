import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

const NOT_IN_HERMES = 'Hermes lacks it, at least on one platform.';

const banImports = (files, group, message) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
});

export default [
  {
    ignores: [
      'backend/web/',
      'client/{android,ios,build}/',
      'e2e/output/',
      'data/',
      'demo-data/',
    ],
  },
  js.configs.recommended,
  // Its other parts are for Flow and TypeScript.
  {
    ...reactNative.find(config => config.plugins?.react),
    files: ['client/**/*.js'],
  },
  {
    files: ['client/**/*.js'],
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
  },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['client/src/**', 'common/**'],
    languageOptions: {globals: globals.nodeBuiltin},
  },
  {files: ['**/*.cjs'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.test.js', '**/test/**', 'e2e/**'],
    languageOptions: {globals: globals.jest},
  },
  {
    files: ['**/*.web.js', 'e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: {globals: globals.browser},
    rules: {'no-shadow': ['error', {builtinGlobals: false}]},
  },
  {
    files: ['client/src/**', 'common/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        {name: 'TextDecoder', message: NOT_IN_HERMES},
        {name: 'Buffer', message: NOT_IN_HERMES},
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {property: 'formatToParts'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {object: 'Intl', property: 'PluralRules'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Intl', property: 'ListFormat'},
        ].map(entry => ({...entry, message: NOT_IN_HERMES})),
      ],
    },
  },
  banImports(
    ['common/**'],
    ['**/backend/**', '**/client/**', 'node:*'],
    'Both sides load common/.',
  ),
  banImports(['client/src/**'], ['**/backend/**'], 'The app calls the API.'),
  ...[
    ['controllers', ['routes']],
    ['services', ['routes', 'controllers', 'middleware', 'scripts']],
    ['models', ['routes', 'controllers', 'middleware', 'scripts', 'services']],
  ].map(([layer, above]) =>
    banImports(
      [`backend/src/${layer}/**`],
      above.map(folder => `**/${folder}/**`),
      'Imports run one way: route, controller, service, model.',
    ),
  ),
];
