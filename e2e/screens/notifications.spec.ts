import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures NotificationPermissionCard', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Ann Oak'));
  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'undetermined'));
  await navigateTo(page, 'Notifications');
  await findText(page, 'All quiet').waitFor();
  await captureScreen(page, 'notifications-permission');
});

test('captures FamilySwitcher with news in another family', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann Oak', { familyName: 'The Oaks' });
  const ben = await server.createMember('Ben Elm', { familyName: 'The Elms' });
  await server.createMember('Ann Oak', { email: ann.email, familyId: ben.familyId });
  await ben.api.post(`${ben.familyPath}/posts`, { text: 'News from the Elms', audience: 'all' });
  const { page } = await openApp(ann);
  await page.getByRole('button', { name: /new in your other families/ }).waitFor();
  await captureScreen(page, 'notifications-other-family');
  await tapButton(page, /switch family/);
  await captureScreen(page, 'notifications-family-switcher');
});
