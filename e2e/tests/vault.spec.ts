import { readFileSync } from 'node:fs';
import { chooseFiles, expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { getInstantInDays, unlockVault } from '../support/premium';

test('a vault file stays readable after premium lapses', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const page = await openApp(ann);
  await navigateTo(page, 'Premium');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await tapButton(page, 'Subscribe for $4.99 a month');
  await tapButton(page, /^Vault/);
  await unlockVault(page, server, ann.email);
  await tapButton(page, 'Add a document');
  const file = { name: 'Our will.txt', mimeType: 'text/plain', buffer: Buffer.from('The boat goes to Ben.') };
  await chooseFiles(page, () => tapButton(page, 'Choose a file'), file);
  await tapButton(page, 'Save in the vault');
  await findText(page, 'Saved in your vault.').waitFor();

  await server.setClock(getInstantInDays(31));

  const laterPage = await openApp(ann);
  await navigateTo(laterPage, 'Vault');
  await unlockVault(laterPage, server, ann.email);
  await expect(findText(laterPage, 'Adding more needs Premium.')).toBeVisible();
  const [download] = await Promise.all([laterPage.waitForEvent('download'), tapButton(laterPage, /^Our will, /)]);
  expect(readFileSync(await download.path(), 'utf8')).toBe('The boat goes to Ben.');
});
