import { join } from 'node:path';
import { test as baseTest } from '@playwright/test';
import { openApp } from './app';
import { startServer } from './server';

export { expect } from '@playwright/test';
export { chooseFiles, findText, navigateTo, tapButton } from './app';

export const SAMPLE_PHOTO_PATH = join(__dirname, '../../mobile/assets/icon.png');

/** Each test has its own empty server, so it can call `server.setClock`. */
export const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },
  openApp: async ({ browser, server }, provide) => {
    await provide((member, contextOptions) => openApp(browser, server, member, contextOptions));
    await Promise.all(browser.contexts().map((context) => context.close()));
  },
});
