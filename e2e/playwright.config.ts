import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
  console.error('Chromium was not found: install it, or set CHROMIUM_PATH to a Chromium or Chrome binary.');
  process.exit(1);
}

export default defineConfig({
  globalSetup: ['../scripts/buildTestServer.cjs', './support/servePreview.ts'],
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: '50%',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath,
      args: ['--disable-quic', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: './tests', fullyParallel: true },
    { name: 'screenshots', testDir: './screens', fullyParallel: true },
    { name: 'controls', testDir: './controls', testMatch: 'taps.spec.ts', fullyParallel: true, teardown: 'coverage' },
    { name: 'coverage', testDir: './controls', testMatch: 'coverage.spec.ts' },
  ],
});
