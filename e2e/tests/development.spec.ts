import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { resolveExpoEnvironment } from '../../scripts/resolveExpoEnvironment.cjs';

function createCli(whoamiExitCode) {
  const cliPath = test.info().outputPath('cli.cjs');
  writeFileSync(cliPath, `process.exit(process.argv[2] === 'whoami' ? ${whoamiExitCode} : 2);`);
  return cliPath;
}

test('resolveExpoEnvironment leaves EXPO_OFFLINE unset when the CLI loads a user', () => {
  expect(resolveExpoEnvironment(createCli(0), { PORT: '1' })).toEqual({ PORT: '1' });
});

test('resolveExpoEnvironment sets EXPO_OFFLINE when Expo’s CLI has no credentials', () => {
  const environment = { HOME: test.info().outputPath(), EXPO_NO_TELEMETRY: '1' };

  expect(resolveExpoEnvironment(require.resolve('expo/bin/cli'), environment).EXPO_OFFLINE).toBe('1');
});

test('the dev entry shows the error when a device service fails to start', async ({ page }) => {
  await page.addInitScript(() => (caches.open = () => Promise.reject(new Error('No file storage'))));

  await page.goto(process.env.PREVIEW_URL);

  await expect(page.getByText('No file storage')).toBeVisible();
});
