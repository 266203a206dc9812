import { captureScreen, findText, navigateTo, test } from '../support/screenshots';

test('captures NotificationPermissionCard', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Ann Oak'));
  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'undetermined'));
  await navigateTo(page, 'Notifications');
  await findText(page, 'All quiet').waitFor();
  await captureScreen(page, 'notifications-permission');
});
