const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'standard-navigation',
];

function createProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/src/${pattern}.test.ts?(x)`),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // Node's builds: lucide's other one is .mjs, and axios's needs XMLHttpRequest.
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^axios$': require.resolve('axios'),
    },
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 180_000,
  maxWorkers: 2,
  // Stores, models and fault handling have no platform code, so they run on one preset.
  projects: [createProject('android', ['**/*']), createProject('ios', ['services/*', 'shell/app'])],
};
