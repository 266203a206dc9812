import { waitForQueries } from '../support/capture';

const TOAST_SELECTOR = '[aria-live=polite]:not([role=heading], :has([role=alertdialog]))';
const ZOOMABLE_SELECTOR = '[style*="scale("]:has([role=button])';
const EFFECT_TIMEOUT_MS = 3000;
const ERROR_SCREEN_TEXT = /^(Something went wrong|That didn’t load)$/;

/** These may have no effect here. Each has a test of its own. */
const INERT_CONTROL_NAMES = [
  // The browser has one fake camera.
  'Switch camera',
  // The chart opens centred, and the crawl does not drag.
  'Centre on me',
];

/** A toast leaves by itself, so it stays out of the accessibility tree and only its arrival counts. */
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

/** Taps `element`, and resolves to what the tap did and what went wrong. */
export async function observeTap({ page, activity }, element) {
  // Scrolling can load rows, which must not pass for the tap's effect.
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
