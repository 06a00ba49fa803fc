const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@native-html',
  '@jsamr',
  '@exodus/bytes',
  'lucide-react-native',
  'standard-navigation',
  'mobx',
  'entities',
  'stringify-entities',
  'character-entities',
  'unicode-name',
  'unicode-segmenter',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testTimeout: 60000,
};
