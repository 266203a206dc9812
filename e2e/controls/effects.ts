import { waitForQueries } from '../support/capture';

const TOAST_SELECTOR = '[aria-live=polite]:not([role=heading], :has([role=alertdialog]))';
const ZOOMABLE_SELECTOR = '[style*="scale("]:has([role=button])';
const EFFECT_TIMEOUT_MS = 3000;
const ERROR_SCREEN_TEXT = /^(Something went wrong|That didn’t load)$/;

/** Controls that may have no observable effect in the crawl. Each has a separate test. */
const INERT_CONTROL_NAMES = [
  // Chromium provides a single fake camera.
  'Switch camera',
  // The chart opens centred, and the crawl does not drag.
  'Centre on me',
];

/** Sets toasts aside from the accessibility tree, so that a toast's timeout is not recorded as a tap's effect. */
export function hideToasts(page) {
  return page.addStyleTag({ content: `${TOAST_SELECTOR} { visibility: hidden }` });
}

/** Runs in the page. */
function hasNoPendingWrite() {
  const { queryClient, writeQueue } = globalThis.linden.runtime;
  const isQueueIdle = writeQueue.store.getState().writes.every(({ errorCode }) => errorCode);
  return isQueueIdle && !queryClient.isMutating() && !document.querySelector('[aria-busy=true]');
}

export async function waitForIdle(page) {
  do {
    await page.waitForFunction(hasNoPendingWrite);
    await waitForQueries(page);
  } while (!(await page.evaluate(hasNoPendingWrite)));
}

async function readScreen(page) {
  const [route, tree, [toast], zoom] = await Promise.all([
    page.evaluate(() => globalThis.linden.navigationRef.getCurrentRoute()?.key),
    page.locator('body').ariaSnapshot(),
    page.locator(TOAST_SELECTOR).allTextContents(),
    page.locator(ZOOMABLE_SELECTOR).evaluateAll((elements) => elements.map(({ style }) => style.transform).join()),
  ]);
  return { route, tree, toast, zoom };
}

function listChanges(before, after) {
  return Object.keys(after).filter((part) => after[part] !== undefined && after[part] !== before[part]);
}

/** Taps `element`, and resolves to the tap's effects and problems. */
export async function observeTap({ page, activity }, element) {
  // `scrollIntoViewIfNeeded` can load rows, so it runs before the baseline is read.
  await element.scrollIntoViewIfNeeded();
  await waitForIdle(page);
  const before = await readScreen(page);
  const isInert = INERT_CONTROL_NAMES.includes(await element.getAttribute('aria-label'));
  activity.effects = [];

  await element.click();
  const timeoutAt = Date.now() + EFFECT_TIMEOUT_MS;
  let effects;
  do {
    await waitForIdle(page);
    const changes = listChanges(before, await readScreen(page));
    effects = [...activity.effects, ...changes];
  } while (effects.length === 0 && Date.now() < timeoutAt);

  const problems = activity.problems.splice(0);
  if (effects.length === 0 && !isInert) problems.push('no effect');
  if (await page.getByText(ERROR_SCREEN_TEXT).filter({ visible: true }).count()) problems.push('error screen');
  return { effects, problems };
}
