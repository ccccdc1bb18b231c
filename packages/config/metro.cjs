const { availableParallelism } = require('node:os');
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
  // Metro would use only one core of a two-core machine.
  config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()));
  return config;
}

module.exports = { createMetroConfig };
