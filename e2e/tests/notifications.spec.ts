import { expect, findText, tapButton, test } from '../support/fixtures';

test('acceptance 12: tapping a card notification opens the card', async ({ server, openApp }) => {
  await server.setClock('2031-06-01T12:00:00Z');
  const ann = await server.createMember('Ann');
  await server.createMember('Ben', { familyId: ann.familyId, birthDate: '1990-06-20' });
  const page = await openApp(ann);
  await server.setClock('2031-06-13T00:00:00Z');

  await tapButton(page, 'Notifications, 1 new');
  await tapButton(page, /^Ben’s card is open/);

  await expect(findText(page, 'Ben turns 41')).toBeVisible();
});

test('another family’s notification is counted on the switcher and listed in that family', async ({
  server,
  openApp,
}) => {
  const ann = await server.createMember('Ann', { familyName: 'The Oaks' });
  const ben = await server.createMember('Ben', { familyName: 'The Elms' });
  await server.createMember('Ann', { email: ann.email, familyId: ben.familyId });
  await ben.api.post(`${ben.familyPath}/posts`, { text: 'News from the Elms', audience: 'all' });
  const page = await openApp(ann);

  await tapButton(page, 'The Oaks, switch family. 1 new in your other families');
  await page.getByRole('radio', { name: /^The Elms/ }).click();
  await tapButton(page, 'Notifications, 1 new');

  await expect(page.getByRole('button', { name: /^Ben shared a post/ })).toBeVisible();
});
