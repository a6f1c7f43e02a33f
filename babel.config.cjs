module.exports = {
  // nativewind/babel also adds Reanimated's worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`, which React Native's preset doesn't transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
