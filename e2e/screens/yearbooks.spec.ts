import { captureThemes, waitForLayout } from '../support/capture';
import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures the pages of a Yearbook', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'Yearbooks');
  await page
    .getByRole('button', { name: /yearbook$/ })
    .first()
    .waitFor();
  await page
    .getByRole('button', { name: /yearbook$/ })
    .first()
    .click();
  await findText(page, /^Page 1 of/).waitFor();
  await tapButton(page, 'Next page');
  await captureScreen(page, 'yearbooks-photos');
  await tapButton(page, 'More options');
  await tapButton(page, 'Change the cover');
  await captureScreen(page, 'yearbooks-cover-picker');
  await tapButton(page, 'Close');
  while (await page.getByRole('button', { name: 'Next page' }).isEnabled()) await tapButton(page, 'Next page');
  // `captureScreen` resizes the viewport, after which Chromium resets the pager's scroll offset.
  await waitForLayout(page);
  await captureThemes(page, 'yearbooks-notes');
});
