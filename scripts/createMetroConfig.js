const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the phone app and the preview share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
  config.resolver.sourceExts.push('po');
  config.resolver.assetExts.push('txt', 'wasm');
  return config;
}

module.exports = { createMetroConfig };
