const UNTRANSPILED_PACKAGES = [
  '.*react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@10play',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/__tests__/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // The tests reach a real server, which needs the Node builds of the two network clients.
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^socket.io-client$': '<rootDir>/test/nodeSocketClient.js',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/startServer.js',
  globalTeardown: '<rootDir>/test/stopServer.js',
  testTimeout: 120_000,
  // A test that ends with a write still queued leaves its retry timer running.
  forceExit: true,
};
