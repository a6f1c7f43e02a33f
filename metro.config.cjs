const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // NativeWind's default is 14, while browsers use 16.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
