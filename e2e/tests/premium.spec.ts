import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { buyPremium, postPhoto } from '../support/premium';

test('Slideshow advances to the next photo automatically', async ({ server, openApp }) => {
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
