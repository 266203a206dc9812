import { listCards } from '../../../src/services/cards/cards.js';
import { markOrderShipped } from '../../../src/services/keepsakes/fulfilment.js';
import { createOrder } from '../../../src/services/keepsakes/orders.js';
import { receivePaymentWebhook, startCheckout } from '../../../src/services/keepsakes/payments.js';
import { listFamilyPhotos } from '../../../src/services/yearbooks/familyPhotos.js';
import type { FakePaymentGateway } from '../../../test/fakes/fakePaymentGateway.js';
import type { DemoSeed } from '../demo.js';

const DAY_HOURS = 24;
const ADDRESS = {
  name: 'Emma Hartley',
  street: '14 Maple Crescent',
  unit: '',
  city: 'Guelph',
  region: 'Ontario',
  postalCode: 'N1H 4E9',
  country: 'Canada',
};

const seedKeepsakes: DemoSeed = async ({ context, familyId, members, runInPast }) => {
  const { userId, personId } = members.emma;
  const payments = context.commerce.payments as FakePaymentGateway;
  const mediaIds = listFamilyPhotos(context, userId, familyId, { limit: 1 }).items.map(({ id }) => id);
  const content = { source: 'photos', title: 'The Hartleys at play', mediaIds } as const;

  for (const { id: cardId } of listCards(context, userId, familyId, { personId, limit: 1 }).items) {
    const unpaidOrder = { content: { source: 'card', cardId }, address: ADDRESS } as const;
    await runInPast(7 * DAY_HOURS, () => createOrder(context, userId, familyId, unpaidOrder));
  }

  const orderId = await runInPast(6 * DAY_HOURS, async () => {
    const { id } = createOrder(context, userId, familyId, { content, address: ADDRESS });
    const checkoutId = (await startCheckout(context, userId, id)).split('/').at(-1) ?? '';
    const { payload, headers } = payments.createWebhookRequest(checkoutId);
    await receivePaymentWebhook(context, Buffer.from(JSON.stringify(payload)), headers['stripe-signature'] ?? '');
    return id;
  });
  await runInPast(2 * DAY_HOURS, () => markOrderShipped(context, orderId, 'canada-post', '7023 2104 5566 8012'));
};

export default seedKeepsakes;
