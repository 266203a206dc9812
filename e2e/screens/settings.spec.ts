import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('confirming identity', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'DeleteAccount');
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
});

test('archive', async ({ openApp }) => {
  const { page } = await openApp('daniel');
  await navigateTo(page, 'Archive');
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

test('asking to notify', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Ann Oak'));
  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'undetermined'));
  await navigateTo(page, 'Notifications');
  await findText(page, 'All quiet').waitFor();
  await captureScreen(page, 'notifications-permission');
});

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
