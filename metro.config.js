const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = {
  ...getDefaultConfig(__dirname),
  // All checkouts on a machine share Metro's cache, and a compiled import() holds an absolute path.
  cacheVersion: __dirname,
};

// NativeWind's default rem is 14 px; 16 px gives phones the same sizes as the browser.
module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
