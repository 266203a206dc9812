import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Autoload imports the route files, so it has to run inside Vitest's TypeScript transform.
    server: { deps: { inline: ['@fastify/autoload'] } },
  },
});
