import { readFileSync } from 'node:fs';
import { chooseFiles, expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { buyPremium, postPhoto, unlockVault } from '../support/premium';

const DAY_MS = 86_400_000;
const getInstantInDays = (dayCount) => new Date(Date.now() + dayCount * DAY_MS).toISOString();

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

test('a sealed time capsule opens for its recipient on its date', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  await buyPremium(server, ann);
  const annPage = await openApp(ann);
  await navigateTo(annPage, 'TimeCapsules');
  await tapButton(annPage, 'New time capsule');
  await annPage.getByLabel('Title').fill('For next year');
  await tapButton(annPage, /^Who is it for/);
  await annPage.getByRole('checkbox', { name: /^Ben/ }).click();
  await tapButton(annPage, 'Done');
  await tapButton(annPage, 'Continue');
  await tapButton(annPage, 'Write');
  await annPage.getByLabel('Your letter').fill('I knew you could do it.');
  await tapButton(annPage, 'Put it in the capsule');
  await tapButton(annPage, 'Seal the capsule');
  await tapButton(annPage, 'Seal it');
  await findText(annPage, 'Nobody can look inside until then.').waitFor();

  await server.setClock(getInstantInDays(368));

  const benPage = await openApp(ben);
  await navigateTo(benPage, 'Notifications');
  await tapButton(benPage, /A time capsule from Ann is ready to open/);
  await tapButton(benPage, 'Open the capsule');
  await expect(findText(benPage, 'I knew you could do it.')).toBeVisible();
});

test('a photo that is left out goes from the yearbook', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  await buyPremium(server, ann);
  await postPhoto(server, ann, 'Keep this one');
  await postPhoto(server, ann, 'Eyes closed');
  const page = await openApp(ann);
  await navigateTo(page, 'Yearbooks');
  await tapButton(page, /\d{4} yearbook/);
  await tapButton(page, 'Next page');

  await tapButton(page, 'Eyes closed');
  await tapButton(page, /^Leave this out/);

  await expect(page.getByTestId('pager').getByText('Eyes closed')).toHaveCount(0);
  await expect(page.getByTestId('pager').getByText('Keep this one')).toBeVisible();
});

test('Family TV moves to the next photo by itself', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  await buyPremium(server, ann);
  await postPhoto(server, ann, 'The older photo');
  await postPhoto(server, ann, 'The newer photo');
  const page = await openApp(ann);
  await navigateTo(page, 'FamilyTv');
  await page.getByRole('radio', { name: 'Fast' }).click();

  await tapButton(page, 'Start the show');

  await expect(findText(page, 'The newer photo')).toBeVisible();
  await expect(findText(page, 'The older photo')).toBeVisible({ timeout: 20_000 });
});
