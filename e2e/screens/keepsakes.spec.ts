import { ADDRESS, postPhoto } from '../support/premium';
import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures Shop', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'Shop');
  await findText(page, 'Wall calendar').waitFor();

  await tapButton(page, /^Wall calendar/);
  await captureScreen(page, 'keepsakes-choose-month');
  await page
    .getByRole('button', { name: /^January/ })
    .first()
    .click();
  await tapButton(page, 'Next page');
  await captureScreen(page, 'keepsakes-preview-calendar');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await tapButton(page, /^Printed card/);
  await captureScreen(page, 'keepsakes-choose-card');
  await tapButton(page, /^Emma Hartley/);
  await tapButton(page, 'Next page');
  await captureScreen(page, 'keepsakes-preview-card');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await tapButton(page, /^Biography book/);
  await captureScreen(page, 'keepsakes-choose-biography');
  await tapButton(page, /^Rose Whitfield/);
  await tapButton(page, 'Next page');
  await captureScreen(page, 'keepsakes-preview-biography');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await tapButton(page, /^Photo book/);
  for (const index of [0, 1, 3]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen(page, 'keepsakes-choose-photos');
});

test('captures an Order with status shipped', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'Orders');
  await findText(page, 'The Hartleys at play').waitFor();
  await tapButton(page, /^The Hartleys at play/);
  await findText(page, 'Track').waitFor();
  await tapButton(page, 'Receipt');
  await captureScreen(page, 'keepsakes-receipt');
});

test('captures the ordering flow', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann Lindqvist');
  const { page } = await openApp(ann);
  const content = { source: 'photos', title: 'Our summer', mediaIds: [await postPhoto(server, ann, 'Our leaf')] };
  const order = await ann.api.post(`${ann.familyPath}/orders`, { content, address: ADDRESS });
  await navigateTo(page, 'Order', { orderId: order.id });
  await findText(page, 'Not paid yet').waitFor();
  await captureScreen(page, 'keepsakes-order-unpaid');
  await tapButton(page, 'Cancel the order');
  await tapButton(page, 'Cancel the order');
  await findText(page, 'Cancelled').waitFor();
  await captureScreen(page, 'keepsakes-order-cancelled');
});
