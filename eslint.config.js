const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement it.';
const DOM_MESSAGE = 'DOM globals do not exist on the device.';

/** Returns a config that bans imports from `directories` in `files`. */
function restrictImports(files, directories, packages = []) {
  const group = [
    ...[...directories, 'dev', 'test'].map(name => `**/${name}/**`),
    ...packages,
  ];
  const message = 'Imports point from screens to components, stores and text.';
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
  };
}

module.exports = [
  {ignores: ['build/', 'ios/', '.drive/', 'dev/samples/', 'test-results/']},
  ...reactNativeConfig,
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: {globals: globals.es2021},
    rules: {'no-undef': 'error', 'no-unused-vars': 'error'},
  },
  {
    files: ['dev/**', 'test/**', 'bench/**', '*.config.*'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'crypto', 'structuredClone'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['window', 'document', 'navigator', 'localStorage'].map(name => ({
          name,
          message: DOM_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        {object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE},
        {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'RegExp', property: 'escape', message: HERMES_MESSAGE},
        {object: 'Uint8Array', property: 'fromBase64', message: HERMES_MESSAGE},
        {property: 'toSorted', message: HERMES_MESSAGE},
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[regex.flags=/v/]',
          message: 'Hermes does not implement the regex flag v.',
        },
      ],
    },
  },
  restrictImports(['src/**'], ['api']),
  restrictImports(['src/components/**'], ['api', 'screens']),
  restrictImports(['src/stores/**'], ['api', 'screens', 'components']),
  restrictImports(
    ['src/text/**'],
    ['api', 'screens', 'components', 'stores'],
    ['react', 'react-native', 'mobx'],
  ),
];
