import { captureScreen, findText, interceptRequests, navigateTo, tapButton, test } from '../support/screenshots';

const SIMPLE_SCREENS = {
  You: 'you',
  Settings: 'settings',
  Appearance: 'appearance',
  NotificationSettings: 'notifications',
  Privacy: 'privacy',
  FamilySettings: 'family',
  ChangeEmail: 'email',
  ChangePassword: 'password',
  Devices: 'devices',
  About: 'about',
  UnsentWrites: 'unsent-empty',
  DeleteAccount: 'delete-account',
};

test('settings', async ({ openApp }) => {
  const { page } = await openApp('emma');
  for (const [route, name] of Object.entries(SIMPLE_SCREENS)) {
    await navigateTo(page, route);
    await captureScreen(page, `settings-${name}`);
  }
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'settings-confirm-identity');
});

test('signing out with an unsent write', async ({ server, openApp }) => {
  const { page, member } = await openApp(await server.createMember('Ann Oak', { timeZone: 'America/Toronto' }));
  await page.context().setOffline(true);
  await navigateTo(page, 'Report', { type: 'person', id: member.personId });
  await page.getByLabel('What’s wrong?').fill('This profile keeps sending unkind messages.');
  await captureScreen(page, 'settings-report');
  await tapButton(page, 'Send report');
  await navigateTo(page, 'UnsentWrites');
  await captureScreen(page, 'settings-unsent');
  await navigateTo(page, 'Settings');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('reports', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann Oak');
  const ben = await server.createMember('Ben Oak', { familyId: ann.familyId });
  const post = await ben.api.post(`${ben.familyPath}/posts`, {
    text: 'Here is everyone’s home address, for the raffle.',
    audience: 'all',
  });
  await ann.api.post('/api/reports', { resource: { type: 'post', id: post.id }, reason: 'Shares private details' });
  const { page } = await openApp(ann);
  await navigateTo(page, 'Reports');
  await findText(page, 'Shares private details').waitFor();
  await captureScreen(page, 'settings-reports');
  await tapButton(page, 'Keep it');
  await findText(page, 'Nothing to review').waitFor();
  await captureScreen(page, 'settings-reports-empty');
});

test('archive', async ({ openApp }) => {
  const { page } = await openApp('daniel');
  await navigateTo(page, 'Archive');
  await captureScreen(page, 'archives-start');
  await tapButton(page, 'Prepare my archive');
  await findText(page, 'Ready until').waitFor();
  await captureScreen(page, 'archives-ready');
  const archive = { id: 'id', status: 'building', progress: 0.4, expiresAt: null, parts: [] };
  await page.route('**/api/archive', (route) =>
    route.fulfill({ json: { archive }, headers: { 'access-control-allow-origin': '*' } }),
  );
  await findText(page, 'Packing your archive').waitFor();
  await captureScreen(page, 'archives-building');
});

test('notifications', async ({ server, openApp }) => {
  const { page } = await openApp('emma');
  await tapButton(page, /^Notifications/);
  await captureScreen(page, 'notifications-list');

  const { page: newPage } = await openApp(await server.createMember('Ann Oak'));
  await newPage.evaluate(() => localStorage.setItem('dev.notificationPermission', 'undetermined'));
  await navigateTo(newPage, 'Notifications');
  await findText(newPage, 'All quiet').waitFor();
  await captureScreen(newPage, 'notifications-empty');
});

for (const state of ['loading', 'error'] as const) {
  test(`notifications, ${state}`, async ({ openApp }) => {
    const { page } = await openApp('emma');
    await interceptRequests(page, '**/api/notifications?*', state);
    await navigateTo(page, 'Notifications');
    await captureScreen(page, `notifications-${state}`);
  });
}

for (const [name, minimumBuild] of [
  ['optional', 1],
  ['required', 2],
]) {
  test(`update, ${name}`, async ({ openApp }) => {
    const { page } = await openApp('emma');
    const release = { minimumBuild, latestBuild: 2, storeUrl: 'https://store.example' };
    const json = { ios: release, android: release, supportEmail: 'support@linden.example' };
    await page.route('**/api/app-info', (route) =>
      route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } }),
    );
    await page.reload();
    await page.getByRole('button', { name: 'Update' }).waitFor();
    await captureScreen(page, `settings-update-${name}`);
  });
}
