const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Checkouts share one cache, and the cached output of a DOM component contains its absolute path.
  config.cacheVersion = projectRoot;
  // The image decoders and symbol fonts of pdf.js.
  config.resolver.assetExts.push('wasm', 'pfb');
  config.transformer.babelTransformerPath =
    require.resolve('./metro-transformer');
  // React Native's CommonJS transform. Expo's emits a getter per export and helpers per module, which enlarge the bytecode.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
};
