import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { createMembers, fillField } from '../support/planning';

test('acceptance 7: a claim is visible to other givers only', async ({ server, openApp }) => {
  const [ben, cleo, dan] = await createMembers(server, ['Ben', 'Cleo', 'Dan']);
  const benPage = await openApp(ben);
  await navigateTo(benPage, 'WishLists');
  await tapButton(benPage, 'Start a list');
  await fillField(benPage, 'Name of the list', 'Garden things');
  await tapButton(benPage, 'Create the list');
  await tapButton(benPage, 'Add a wish');
  await fillField(benPage, 'What is it?', 'Tulip bulbs');
  await tapButton(benPage, 'Add to the list');
  await benPage.getByRole('button', { name: 'Tulip bulbs' }).waitFor();
  const [{ id: wishListId }] = (await ben.api.get(`${ben.familyPath}/wish-lists`)).items;
  const listBeforeClaim = await ben.api.get(`/api/wish-lists/${wishListId}`);
  const [cleoPage, danPage] = [await openApp(cleo), await openApp(dan)];
  for (const page of [cleoPage, danPage]) {
    await navigateTo(page, 'WishList', { wishListId });
    await page.getByRole('button', { name: 'Claim Tulip bulbs' }).waitFor();
  }

  await tapButton(cleoPage, 'Claim Tulip bulbs');
  await findText(cleoPage, 'Yours').waitFor();

  await expect(findText(danPage, /^Already taken$/)).toBeVisible();
  expect(await ben.api.get(`/api/wish-lists/${wishListId}`)).toEqual(listBeforeClaim);
  const reopenedPage = await openApp(ben);
  await navigateTo(reopenedPage, 'WishList', { wishListId });
  await findText(reopenedPage, 'Tulip bulbs').waitFor();
  await expect(reopenedPage.getByText(/^(Already taken|Yours|Claim)$/)).toHaveCount(0);
});
