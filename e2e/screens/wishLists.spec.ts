import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('own wish lists', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'WishLists');
  await findText(page, 'Little things').waitFor();
  await captureScreen(page, 'wishLists-overview');
  await tapButton(page, /^Little things/);
  await captureScreen(page, 'wishLists-own');
  await tapButton(page, /^A proper picnic basket/);
  await captureScreen(page, 'wishLists-item');
  await tapButton(page, 'Say thanks');
  await captureScreen(page, 'wishLists-thanks');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add a wish');
  await captureScreen(page, 'wishLists-item-form');
  await tapButton(page, 'Back');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'wishLists-list-form');
});

test('a relative’s wish list', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'WishLists');
  await tapButton(page, /^Walter Hartley/);
  await tapButton(page, /^Walter’s birthday/);
  await findText(page, 'Already taken').waitFor();
  await captureScreen(page, 'wishLists-relative');
  await tapButton(page, 'Suggest a gift');
  await captureScreen(page, 'wishLists-idea-form');
  await navigateTo(page, 'Giving');
  await findText(page, 'Still to give').waitFor();
  await captureScreen(page, 'wishLists-giving');
});

test('offline with nothing saved', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await page.context().setOffline(true);
  await navigateTo(page, 'Giving');
  await captureScreen(page, 'wishLists-offline');
});

test('no wish lists', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Ann'));
  await navigateTo(page, 'WishLists');
  await findText(page, 'No wish list yet').waitFor();
  await captureScreen(page, 'wishLists-empty');
});
