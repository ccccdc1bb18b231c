const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults plus inline requires, so that a library is evaluated on first use, not at launch. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
