import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { applyFontScale } from './fontScale';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const IDLE_MS = 120;
const ANIMATION_TIMEOUT_MS = 1500;

const VARIANTS = {
  classic: { theme: 'classic', viewport: PHONE_VIEWPORT, fontScale: 1 },
  warm: { theme: 'warm', viewport: PHONE_VIEWPORT, fontScale: 1 },
  narrow: { theme: 'classic', viewport: { width: 320, height: 568 }, fontScale: 1 },
  'large-text': { theme: 'classic', viewport: PHONE_VIEWPORT, fontScale: 2 },
};
const THEME_VARIANTS = ['classic', 'warm'];
const enabledVariants = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/** Waits until the DOM has no mutations, or `ANIMATION_TIMEOUT_MS` has passed, and its images have loaded. */
export async function waitForLayout(page) {
  await page.evaluate(
    ([idleMs, timeoutMs]) =>
      new Promise((resolve) => {
        let changedAt = performance.now();
        const timeoutAt = changedAt + timeoutMs;
        const observer = new MutationObserver(() => (changedAt = performance.now()));
        observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
        let idleFrameCount = 0;
        requestAnimationFrame(function checkFrame() {
          const now = performance.now();
          // Counts frames as well as `idleMs`, because under CPU load one frame can take longer than `idleMs`.
          idleFrameCount = now - changedAt < idleMs ? 0 : idleFrameCount + 1;
          if (idleFrameCount < 3 && now < timeoutAt) return void requestAnimationFrame(checkFrame);
          observer.disconnect();
          resolve(undefined);
        });
      }),
    [IDLE_MS, ANIMATION_TIMEOUT_MS],
  );
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      return image.complete || !(bottom > 0 && top < innerHeight && right > 0 && left < innerWidth);
    }),
  );
}

export async function waitForQueries(page) {
  do {
    await page.waitForFunction(() => !globalThis.linden?.runtime.queryClient.isFetching());
    await waitForLayout(page);
  } while (await page.evaluate(() => globalThis.linden?.runtime.queryClient.isFetching()));
}

function applyTheme(theme) {
  const session = globalThis.linden?.runtime.session;
  const account = session?.getState().account;
  if (account && account.theme !== theme) session.setState({ account: { ...account, theme } });
}

async function applyVariant(page, { theme, viewport, fontScale }) {
  await page.setViewportSize(viewport);
  await page.evaluate(applyTheme, theme);
  await page.evaluate(applyFontScale, fontScale);
  await waitForLayout(page);
}

async function expectAccessible(page, name, variantName) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // `scrollable-region-focusable` does not apply to a phone, which scrolls by touch.
  const { violations } = await axe.disableRules(['scrollable-region-focusable']).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, `Accessibility violations on ${variantName}/${name}`).toEqual([]);
}

/** Runs in the page. react-native-web gives a `Text` the `dir` attribute, and a `View` none. */
function listTextOutsideText() {
  return [...document.querySelectorAll('div[class*="css-"]:not([dir])')]
    .filter((view) => [...view.childNodes].some((child) => child.nodeType === Node.TEXT_NODE))
    .map((view) => view.outerHTML.slice(0, 200));
}

/** `theme` is an account setting, so signed-out screens and server pages have no "warm" variant. */
async function captureVariants(page, name, variantNames) {
  const viewport = page.viewportSize();
  const isLandscape = viewport.width > viewport.height;
  const isSignedIn = await page.evaluate(() => Boolean(globalThis.linden?.runtime.session.getState().account));
  // React Native throws for a string outside `Text`, which react-native-web renders.
  expect.soft(await page.evaluate(listTextOutsideText), `Text outside <Text> on ${name}`).toEqual([]);
  let appliedVariant = 'classic';
  for (const variantName of variantNames) {
    if (!enabledVariants.includes(variantName) || (variantName === 'warm' && !isSignedIn)) continue;
    if (variantName !== appliedVariant) {
      await applyVariant(page, { ...VARIANTS[variantName], ...(isLandscape && { viewport }) });
      appliedVariant = variantName;
    }
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, variantName, `${name}.png`), animations: 'disabled' });
    if (THEME_VARIANTS.includes(variantName)) await expectAccessible(page, name, variantName);
  }
  if (appliedVariant !== 'classic') await applyVariant(page, { ...VARIANTS.classic, viewport });
}

/** Saves the loaded page as screenshots/<variant>/<name>.png, and fails on a serious accessibility violation. */
export async function captureScreen(page, name) {
  await waitForQueries(page);
  await captureVariants(page, name, Object.keys(VARIANTS));
}

/** Like `captureScreen`, in the two themes only and without waiting for the server. */
export function captureThemes(page, name) {
  return captureVariants(page, name, THEME_VARIANTS);
}
