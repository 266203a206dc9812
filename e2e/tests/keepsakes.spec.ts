import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { ADDRESS, buyPremium, postPhoto } from '../support/premium';

async function openUnpaidOrder(server, openApp) {
  const ann = await server.createMember('Ann');
  await buyPremium(server, ann);
  const content = { source: 'photos', title: 'Our summer', mediaIds: [await postPhoto(server, ann, 'At the lake')] };
  const order = await ann.api.post(`${ann.familyPath}/orders`, { content, address: ADDRESS });
  const page = await openApp(ann);
  await navigateTo(page, 'Order', { orderId: order.id });
  return { page, getOrder: () => ann.api.get(`/api/orders/${order.id}`) };
}

async function openCheckout(page) {
  const [checkoutPage] = await Promise.all([page.context().waitForEvent('page'), tapButton(page, 'Pay $45.00')]);
  return checkoutPage;
}

test('acceptance 11: a premium user’s receipt shows 4,999 cents less a 499 discount', async ({ server, openApp }) => {
  const { page, getOrder } = await openUnpaidOrder(server, openApp);

  await tapButton(await openCheckout(page), 'Pay with a good card');

  await expect(findText(page, /^Receipt for order/)).toBeVisible();
  expect(await getOrder()).toMatchObject({ status: 'paid', subtotalCents: 4999, discountCents: 499, totalCents: 4500 });
  await tapButton(page, 'Receipt');
  await expect(page.getByRole('dialog', { name: 'Receipt' })).toContainText(/\$49\.99.*−\$4\.99.*\$45\.00/);
});

test('an order labels its unreached steps as pending', async ({ server, openApp }) => {
  const { page } = await openUnpaidOrder(server, openApp);

  await expect(findText(page, 'Not delivered yet')).toBeVisible();
  await expect(page.getByText('Delivered', { exact: true })).toHaveCount(0);
});

test('a declined card leaves the order unpaid', async ({ server, openApp }) => {
  const { page, getOrder } = await openUnpaidOrder(server, openApp);
  const checkoutPage = await openCheckout(page);

  await tapButton(checkoutPage, 'Pay with a declined card');

  await expect(findText(checkoutPage, 'The card was declined.')).toBeVisible();
  expect((await getOrder()).status).toBe('unpaid');
});

test('a member orders a photo book from the shop', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  await postPhoto(server, ann, 'At the lake');
  const page = await openApp(ann);
  await navigateTo(page, 'Shop');

  await tapButton(page, 'Photo book, $49.99');
  await page.getByRole('checkbox', { name: 'At the lake' }).click();
  await tapButton(page, 'Preview with 1 photo');
  await tapButton(page, 'Order for $49.99');
  await page.getByLabel('Street address').fill(ADDRESS.street);
  await page.getByLabel('Town or city').fill(ADDRESS.city);
  await page.getByLabel('Country').pressSequentially(ADDRESS.country);
  await tapButton(page, 'Place the order');
  await findText(page, 'The address needs a postal code').waitFor();
  await page.getByLabel('Postal code').pressSequentially('M5V 2T6');
  await tapButton(page, 'Place the order');

  await expect(page.getByRole('button', { name: 'Pay $49.99' })).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Photo book, $49.99');
  await expect(page.getByRole('button', { name: 'Choose photos first' })).toBeVisible();
});

test('a photo book’s selection drops the photo of a deleted post', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  for (const text of ['At the lake', 'In the snow']) await postPhoto(server, ann, text);
  const page = await openApp(ann);
  await navigateTo(page, 'NewOrder', { product: 'photoBook' });
  for (const name of ['At the lake', 'In the snow']) await page.getByRole('checkbox', { name }).click();
  await ann.api.delete(`/api/posts/${(await ann.api.get(`${ann.familyPath}/posts`)).items[0].id}`);

  await tapButton(page, 'Preview with 2 photos');

  await expect(findText(page, 'One photo you chose is no longer shared')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Preview with 1 photo' })).toBeVisible();
});
