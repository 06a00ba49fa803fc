module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // htmlparser2, under the Markdown preview, uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
