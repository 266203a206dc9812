import { expect, navigateTo, tapButton, test } from '../support/fixtures';
import { buyPremium, postPhoto } from '../support/premium';

test('an excluded photo is removed from the yearbook', async ({ server, openApp }) => {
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
