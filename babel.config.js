// Supported browsers run modern syntax, so the web build compiles only types, JSX and worklets.
const webConfig = {
  sourceType: 'unambiguous',
  presets: ['@babel/preset-typescript'],
  plugins: [
    [
      '@babel/plugin-transform-react-jsx',
      {runtime: 'automatic', importSource: 'nativewind'},
    ],
    [
      'react-native-worklets/plugin',
      {omitNativeOnlyData: true, substituteWebPlatformChecks: true},
    ],
  ],
};

const phoneConfig = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`, which the React Native preset does not compile.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};

module.exports = api =>
  api.caller(caller => caller?.name === 'babel-loader')
    ? webConfig
    : phoneConfig;
