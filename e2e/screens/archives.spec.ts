import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures each Archive status', async ({ openApp }) => {
  const { page } = await openApp('daniel');
  const archive = { id: 'id', status: 'building', progress: 0.4, expiresAt: null, parts: [] };
  await page.route('**/api/archive', (route) =>
    route.fulfill({ json: { archive }, headers: { 'access-control-allow-origin': '*' } }),
  );
  await navigateTo(page, 'Archive');
  await findText(page, 'Packing your archive').waitFor();
  await captureScreen(page, 'archives-building');
  await tapButton(page, 'Back');
  await page.unroute('**/api/archive');
  await navigateTo(page, 'Archive');
  await tapButton(page, 'Prepare my archive');
  await findText(page, 'Ready until').waitFor();
  await captureScreen(page, 'archives-ready');
});
