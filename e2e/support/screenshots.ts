import { test as baseTest, expect } from '@playwright/test';
import { openApp } from './app';
import { hideTestLogins, recordConsoleProblems } from './pageSetup';
import { startServer } from './server';

export { expect } from '@playwright/test';
export { chooseFiles, findText, navigateTo, tapButton } from './app';
export { captureScreen } from './capture';

/** The tests of one worker share a server with the demo family. `openApp` fails on console errors and warnings. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startServer({ DEMO_SEED_ENABLED: 'true' });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  /** Takes a demo member's first name in lower case, a member from `server.createMember`, or nothing. */
  openApp: async ({ browser, server }, provide) => {
    const problems = [];
    async function preparePage(page) {
      await hideTestLogins(page);
      recordConsoleProblems(page, problems, ['error', 'warning']);
    }
    await provide(async (who, contextOptions) => {
      const member = typeof who === 'string' ? await server.signInByEmail(`${who}@example.com`) : who;
      const options = {
        timezoneId: 'America/Toronto',
        // In a development bundle, Reanimated warns about this setting as it loads.
        reducedMotion: process.env.IS_PREVIEW_EXPORTED ? 'reduce' : 'no-preference',
        onPage: preparePage,
        ...contextOptions,
      };
      const page = await openApp(browser, server, member, options);
      // With `retry` false, a failed query renders its error state immediately.
      await page.evaluate(() => globalThis.linden.runtime.queryClient.setQueryDefaults([], { retry: false }));
      return { page, member };
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
