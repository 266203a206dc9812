import { defineConfig } from 'vitest/config';

/** `vi.mock` needs a module graph of its own. Every other test file reuses the server that its worker has loaded. */
const MODULE_MOCKING_TESTS = ['test/operations/fullDisk.test.ts'];

export default defineConfig({
  test: {
    globalSetup: ['../scripts/buildTestServer.cjs'],
    setupFiles: ['test/support/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    // Autoload imports the route files, so it has to run inside Vitest's TypeScript transform.
    server: { deps: { inline: ['@fastify/autoload'], external: [/\.cjs$/] } },
    projects: [
      {
        extends: true,
        test: { name: 'shared', include: ['test/**/*.test.ts'], exclude: MODULE_MOCKING_TESTS, isolate: false },
      },
      { extends: true, test: { name: 'isolated', include: MODULE_MOCKING_TESTS } },
    ],
  },
});
