import { expect } from '@playwright/test';

/** Opens the app in a phone-sized browser context of its own, signed in as `member` if given. `onPage` runs before it loads. */
export async function openApp(browser, server, member?, { onPage, ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write', 'camera', 'microphone'],
    ...contextOptions,
  });
  await context.addInitScript((serverUrl) => localStorage.setItem('dev.serverUrl', serverUrl), server.url);
  const page = await context.newPage();
  await onPage?.(page);
  await page.goto(process.env.PREVIEW_URL, { timeout: 170_000 });
  await page.waitForFunction(() => globalThis.linden?.navigationRef.isReady(), null, { timeout: 120_000 });
  if (member) {
    await page.evaluate((token) => globalThis.linden.runtime.signIn(token), member.token);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }
  return page;
}

/** Opens a screen directly. A tab is `navigateTo(page, 'Tabs', { screen: 'Tree' })`. */
export function navigateTo(page, name, params?) {
  return page.evaluate(
    ([routeName, routeParams]) => globalThis.linden.navigationRef.navigate(routeName, routeParams),
    [name, params],
  );
}

export function tapButton(page, name) {
  return page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();
}

/** Matches visible `text` only, because screens lower in the stack remain in the DOM. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Answers the file picker that `openPicker` opens. `files` are paths or `{ name, mimeType, buffer }`. */
export async function chooseFiles(page, openPicker, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}
