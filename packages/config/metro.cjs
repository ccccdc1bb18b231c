const { getDefaultConfig } = require('expo/metro-config');

/**
 * React Native's own transform defaults. Inline requires evaluate a library on first use instead of
 * at launch, and Babel's import transform gives smaller bytecode than Expo's.
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
