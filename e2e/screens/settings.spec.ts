import { captureScreen, navigateTo, tapButton, test } from '../support/screenshots';

test('captures ConfirmIdentitySheet', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'DeleteAccount');
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'settings-confirm-identity');
});

test('captures sign-out with a queued write', async ({ server, openApp }) => {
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

for (const [name, minimumBuild] of [
  ['optional', 1],
  ['required', 2],
]) {
  test(`captures the ${name} update prompt`, async ({ openApp }) => {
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
