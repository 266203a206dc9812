import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { openApp } from './app';
import { startServer } from './server';

export { expect } from '@playwright/test';
export { chooseFiles, findText, navigateTo, tapButton } from './app';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SETTLE_MS = 500;

const VARIANTS = {
  classic: { theme: 'classic', viewport: PHONE_VIEWPORT, fontScale: 1 },
  warm: { theme: 'warm', viewport: PHONE_VIEWPORT, fontScale: 1 },
  narrow: { theme: 'classic', viewport: { width: 320, height: 568 }, fontScale: 1 },
  'large-text': { theme: 'classic', viewport: PHONE_VIEWPORT, fontScale: 1.5 },
};
const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

function applyTheme(theme) {
  const session = globalThis.linden?.runtime.session;
  if (session?.getState().account) session.setState({ account: { ...session.getState().account, theme } });
}

/**
 * The browser has no system text size, so this scales every text node but the icon font's. It is harsher than a phone:
 * `maxFontSizeMultiplier` has no effect, and layouts that read `fontScale` still see 1.
 */
function applyFontScale(fontScale) {
  document.querySelectorAll('[data-original-style]').forEach((element) => {
    [element.style.fontSize, element.style.lineHeight] = JSON.parse(element.dataset.originalStyle);
    delete element.dataset.originalStyle;
  });
  if (fontScale === 1) return;
  const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')].filter(
    (element) => !element.closest('[aria-hidden], [role="tab"]'),
  );
  for (const [element, { fontSize, lineHeight }] of elements.map((item) => [
    item,
    { fontSize: getComputedStyle(item).fontSize, lineHeight: getComputedStyle(item).lineHeight },
  ])) {
    element.dataset.originalStyle = JSON.stringify([element.style.fontSize, element.style.lineHeight]);
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

async function applyVariant(page, { theme, viewport, fontScale }) {
  await page.setViewportSize(viewport);
  await page.evaluate(applyTheme, theme);
  await page.evaluate(applyFontScale, fontScale);
  await page.waitForTimeout(SETTLE_MS);
}

/** Saves the page as screenshots/<variant>/<name>.png, and fails on a serious accessibility violation. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility() || image.loading === 'lazy'),
  );
  const viewport = page.viewportSize();
  const isLandscape = viewport.width > viewport.height;
  for (const variantName of variantNames) {
    await applyVariant(page, { ...VARIANTS[variantName], ...(isLandscape && { viewport }) });
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
  }
  if (variantNames.join() !== 'classic') await applyVariant(page, { ...VARIANTS.classic, viewport });

  // A phone scrolls by touch, so a scroll view needs no keyboard focus there.
  const { violations } = await new AxeBuilder({ page }).disableRules(['scrollable-region-focusable']).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, `Accessibility violations on ${name}`).toEqual([]);
}

/** Makes the matching API requests hang, for a loading state, or fail, for an error state. */
export function interceptRequests(page, urlPattern, state: 'loading' | 'error') {
  const failure = {
    status: 400,
    headers: { 'access-control-allow-origin': '*' },
    json: { code: 'UNEXPECTED', message: 'Intercepted.' },
  };
  return page.route(urlPattern, (route) => (state === 'error' ? route.fulfill(failure) : undefined));
}

// Chromium logs every refused request, and the error and offline states refuse them on purpose.
const REFUSED_REQUEST_MESSAGE = /Failed to load resource|WebSocket/;
// Paper, the bottom sheet and Reanimated log these about the browser itself; a phone never does.
const BROWSER_ONLY_MESSAGE =
  /`useNativeDriver` is not supported|could not find scrollable ref|Reduced motion setting is enabled/;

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
    await provide(async (who, contextOptions) => {
      const member = typeof who === 'string' ? await server.signInByEmail(`${who}@example.com`) : who;
      const page = await openApp(browser, server, member, {
        timezoneId: 'America/Toronto',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) &&
          ![REFUSED_REQUEST_MESSAGE, BROWSER_ONLY_MESSAGE].some((pattern) => pattern.test(message.text()));
        if (isProblem) problems.push(message.text());
      });
      return { page, member };
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
