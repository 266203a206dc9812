const UNTRANSPILED_PACKAGES = [
  '.*react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@10play',
  'uuid',
];

/** The tests of code that reads `Platform`, and one render of every screen for the libraries that read it. */
const PLATFORM_TESTS = [
  '<rootDir>/src/services/__tests__/*.test.ts?(x)',
  '<rootDir>/src/**/__tests__/(everyScreen|settings|CalendarSubscriptionScreen).test.tsx',
];

function createProject({ platform, testMatch, fontScale }) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    globals: { FONT_SCALE: fontScale },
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
  projects: [
    createProject({ platform: 'ios', testMatch: ['<rootDir>/src/**/__tests__/*.test.ts?(x)'], fontScale: 1 }),
    // The second render of every screen also covers the large-text layouts.
    createProject({ platform: 'android', testMatch: PLATFORM_TESTS, fontScale: 2 }),
  ],
  globalSetup: '<rootDir>/test/startServer.js',
  globalTeardown: '<rootDir>/test/stopServer.js',
  testTimeout: 120_000,
  // A test that ends with a write still queued leaves its retry timer running.
  forceExit: true,
};
