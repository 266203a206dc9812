import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures the user’s own wish lists', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'WishLists');
  await findText(page, 'Little things').waitFor();
  await tapButton(page, /^Little things/);
  await tapButton(page, /^A proper picnic basket/);
  await captureScreen(page, 'wishLists-item');
  await tapButton(page, 'Say thanks');
  await captureScreen(page, 'wishLists-thanks');
  await tapButton(page, 'Close');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'wishLists-list-form');
});

test('captures a relative’s wish list', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'WishLists');
  await tapButton(page, /^Tom Whitfield/);
  await captureScreen(page, 'wishLists-person-empty');
  await tapButton(page, 'Back');
  await tapButton(page, /^Walter Hartley/);
  await findText(page, 'Frame the old regatta photo').waitFor();
  await captureScreen(page, 'wishLists-person');
  await tapButton(page, /^Walter’s birthday/);
  await findText(page, 'Already taken').waitFor();
  await captureScreen(page, 'wishLists-relative');
});

test('captures the empty state of WishLists', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Ann'));
  await navigateTo(page, 'WishLists');
  await findText(page, 'No wish list yet').waitFor();
  await captureScreen(page, 'wishLists-empty');
});
