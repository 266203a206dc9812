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

test('captures an inviteBounced notification', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann Oak');
  const ben = await server.createMember('Ben Oak', { familyId: ann.familyId });
  await ben.api.post(`${ben.familyPath}/posts`, { text: 'Hello', audience: 'all' });
  const { page } = await openApp(ann);
  // The development mailbox refuses no address.
  await page.route(/\/notifications(\?|$)/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const bounce = {
      kind: 'inviteBounced',
      actorId: null,
      person: null,
      previewText: '',
      parameters: { email: 'margaret.oak@example.con' },
      target: { type: 'sentInvites', id: ann.familyId },
    };
    await route.fulfill({ response, json: { ...json, items: [{ ...json.items[0], ...bounce }] } });
  });
  await navigateTo(page, 'Notifications');
  await findText(page, /couldn’t be delivered/).waitFor();
  await captureScreen(page, 'notifications-invite-bounced');
});
