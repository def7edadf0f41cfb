const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of an Expo project in `projectDirectory` that bundles this app. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // NativeWind copies this path into Metro's cache key. As a package specifier it is the same in
  // every checkout, so they share one cache.
  config.transformerPath = config.transformerPath.split('node_modules/').at(-1);
  return withNativeWind(config, {
    input: join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
