const path = require('node:path');

const source = path.join(__dirname, 'src') + path.sep;

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // htmlparser2 ships `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    // The compiler has to see components before their worklets are extracted.
    {
      test: file => Boolean(file?.startsWith(source)),
      plugins: ['babel-plugin-react-compiler'],
    },
    { plugins: ['react-native-worklets/plugin'] },
  ],
};
