import { createPremiumFamily, postPhoto } from '../premium/support.js';

export const ADDRESS = {
  name: 'Ann Hartley',
  street: '12 Linden Lane',
  city: 'Toronto',
  postalCode: 'M5V 2T6',
  country: 'Canada',
};

/** An unpaid photo book, ordered by Ann, who has premium, unless `buyerName` names another member. */
export async function createUnpaidOrder(buyerName = 'ann') {
  const family = await createPremiumFamily();
  const { app, familyPath } = family;
  const buyer = family[buyerName];
  const { mediaId } = await postPhoto(app, buyer);
  const content = { source: 'photos', title: 'Our summer', mediaIds: [mediaId] };
  const { body: order } = await buyer.post(`${familyPath}/orders`, { content, address: ADDRESS });
  const orderPath = `/api/orders/${order.id}`;
  const { payments } = app.commerce;

  return {
    ...family,
    content,
    order,
    orderPath,
    payments,
    getOrder: async () => (await buyer.get(orderPath)).body,
    /** Resolves to the checkout's id. */
    startCheckout: async () => (await buyer.post(`${orderPath}/checkout`)).body.checkoutUrl.split('/').at(-1),
    sendWebhook(checkoutId, changes = {}) {
      const { url, payload, headers } = payments.createWebhookRequest(checkoutId);
      return app.anonymous.post(url, { ...payload, ...changes }, headers);
    },
  };
}

export async function createPaidOrder() {
  const shop = await createUnpaidOrder();
  const checkoutId = await shop.startCheckout();
  await shop.sendWebhook(checkoutId);
  return { ...shop, checkoutId };
}
