const path = require('node:path');
const runtime = require('@babel/runtime/package.json');

const source = path.join(__dirname, 'src') + path.sep;

module.exports = {
  // Told the runtime's version, Babel shares its newer helpers instead of copying them into each module.
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtime.version },
    ],
  ],
  // htmlparser2 ships `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Jest runs CommonJS, which has no import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [
    // The compiler has to see components before their worklets are extracted.
    {
      test: file => Boolean(file?.startsWith(source)),
      plugins: ['babel-plugin-react-compiler'],
    },
    { plugins: ['react-native-worklets/plugin'] },
  ],
};
