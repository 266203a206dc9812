import { chooseFiles, expect, findText, SAMPLE_PHOTO_PATH, tapButton, test } from '../support/fixtures';

test('a relative sees a posted photo', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  const annPage = await openApp(ann);

  await tapButton(annPage, 'New post');
  await annPage.getByLabel('What’s new?').fill('Our new leaf');
  await chooseFiles(annPage, () => tapButton(annPage, 'Add photos'), SAMPLE_PHOTO_PATH);
  await annPage.locator('img[src^="blob:"]').waitFor();
  await tapButton(annPage, 'Share with family');
  await findText(annPage, 'Just now').waitFor();

  const benPage = await openApp(ben);
  await expect(benPage.locator('img[src*="/files/"]')).toBeVisible();
});
