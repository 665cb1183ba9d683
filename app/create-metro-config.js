const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The image decoders and symbol fonts of pdf.js.
  config.resolver.assetExts.push('wasm', 'pfb');
  return config;
};
