/** Packages with large index modules. None re-exports a mutable binding or inside an import cycle, as React Native does. */
const CONSTANT_REEXPORT_PATTERN =
  /node_modules[\\/](@firebase|@react-navigation|@shopify|@tanstack|expo-notifications|react-native-screens|react-native-svg)[\\/]/;

// docs/performance.md explains the settings that reduce the bytecode size.
module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper imports to single modules, so that unused components are not bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
  assumptions: { enumerableModuleMeta: true },
  overrides: [
    {
      test: (filePath = '') =>
        !filePath.includes('node_modules') ||
        CONSTANT_REEXPORT_PATTERN.test(filePath),
      assumptions: { constantReexports: true },
    },
  ],
};
