import { join } from 'node:path';
import { captureScreen, chooseFiles, findText, navigateTo, tapButton, test } from '../support/screenshots';

const ICON_PATH = join(__dirname, '../../mobile/assets/icon.png');
const headers = { 'access-control-allow-origin': '*' };

for (const [name, usedGigabytes] of [
  ['empty', 0],
  ['nearly-full', 94],
]) {
  test(`captures StorageCard with usedGigabytes ${usedGigabytes}`, async ({ server, openApp }) => {
    const { page } = await openApp(await server.createMember('Ann Oak'));
    const json = { usedGigabytes, limitGigabytes: 100 };
    await page.route('**/api/families/*/storage', (route) => route.fulfill({ json, headers }));
    await navigateTo(page, 'FamilySettings');
    await findText(page, /of 100 GB used/).scrollIntoViewIfNeeded();
    await captureScreen(page, `storage-${name}`);
  });
}

test('captures a post refused with FAMILY_STORAGE_FULL', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Ann Oak'));
  const refusal = { status: 413, json: { code: 'FAMILY_STORAGE_FULL', message: 'The limit is reached.' }, headers };
  await page.route('**/api/families/*/posts', (route) =>
    route.request().method() === 'POST' ? route.fulfill(refusal) : route.fallback(),
  );
  await tapButton(page, 'New post');
  await page.getByLabel('What’s new?').fill('A weekend at the coast');
  await chooseFiles(page, () => tapButton(page, 'Add photos'), ICON_PATH);
  await findText(page, '1 of 20').waitFor();
  await tapButton(page, 'Share with family');
  await findText(page, /storage is full/).waitFor();
  await captureScreen(page, 'storage-post-refused');
  await navigateTo(page, 'UnsentWrites');
  await captureScreen(page, 'storage-unsent');
});
