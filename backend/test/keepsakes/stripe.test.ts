import Stripe from 'stripe';
import { describe, expect, it } from 'vitest';
import { createStripeGateway } from '../../src/gateways/stripe.js';
import { startMockServer } from '../premium/support.js';
import { createUnpaidOrder } from './support.js';

const WEBHOOK_SECRET = 'whsec_test';
const RECEIPT_URL = 'https://pay.stripe.test/receipts/1';

/** An order on a server whose real Stripe adapter calls a mock. `stripe` is the mock's state. */
async function createStripeOrder(clientOptions = {}) {
  const stripe = { session: { id: 'cs_1', url: 'https://checkout.stripe.test/cs_1' }, failure: null, isSilent: false };
  const { port, requests } = await startMockServer(({ url, body }) => {
    if (stripe.isSilent) return new Promise(() => undefined);
    if (stripe.failure)
      return { status: 400, json: { error: { type: 'invalid_request_error', code: stripe.failure } } };
    if (url === '/v1/refunds') return { json: { id: 're_1' } };
    if (url === '/v1/checkout/sessions') {
      const form = new URLSearchParams(body);
      Object.assign(stripe.session, {
        status: 'open',
        payment_status: 'unpaid',
        client_reference_id: form.get('client_reference_id'),
        amount_total: Number(form.get('line_items[0][price_data][unit_amount]')),
        currency: form.get('line_items[0][price_data][currency]'),
      });
    }
    return { json: stripe.session };
  });
  const shop = await createUnpaidOrder();
  const gateway = createStripeGateway('sk_test_1', WEBHOOK_SECRET, {
    host: '127.0.0.1',
    port,
    protocol: 'http',
    ...clientOptions,
  });
  shop.app.context.commerce.payments = gateway;

  function sendEvent(type, secret = WEBHOOK_SECRET) {
    const payload = JSON.stringify({ id: 'evt_1', type, data: { object: stripe.session } }, null, 2);
    const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret });
    return shop.app.anonymous.post('/webhooks/payments', payload, {
      'content-type': 'application/json; charset=utf-8',
      'stripe-signature': signature,
    });
  }

  function completeSession() {
    const payment_intent = { id: 'pi_1', latest_charge: { id: 'ch_1', receipt_url: RECEIPT_URL } };
    Object.assign(stripe.session, { status: 'complete', payment_status: 'paid', payment_intent });
  }

  return { ...shop, stripe, gateway, requests, sendEvent, completeSession };
}

describe('the Stripe adapter', () => {
  it('creates a session for the discounted total, keyed by the attempt', async () => {
    const { startCheckout, stripe, requests } = await createStripeOrder();

    await startCheckout();

    expect(stripe.session).toMatchObject({ amount_total: 4500, currency: 'usd' });
    expect(requests[0].headers['idempotency-key']).toBe(`checkout:${stripe.session.client_reference_id}`);
  });

  it('marks the order paid, with the charge’s receipt, on a signed event', async () => {
    const { startCheckout, completeSession, sendEvent, getOrder } = await createStripeOrder();
    await startCheckout();
    completeSession();

    await sendEvent('checkout.session.completed');

    expect(await getOrder()).toMatchObject({ status: 'paid', receiptUrl: RECEIPT_URL });
  });

  it('rejects an event that was signed with another secret', async () => {
    const { startCheckout, completeSession, sendEvent, getOrder } = await createStripeOrder();
    await startCheckout();
    completeSession();

    expect((await sendEvent('checkout.session.completed', 'whsec_other')).status).toBe(400);
    expect((await getOrder()).status).toBe('unpaid');
  });

  it.each(['checkout.session.completed', 'payment_intent.payment_failed'])(
    'stays unpaid after %s without a charge',
    async (type) => {
      const { startCheckout, sendEvent, getOrder } = await createStripeOrder();
      await startCheckout();

      expect((await sendEvent(type)).status).toBe(200);
      expect((await getOrder()).status).toBe('unpaid');
    },
  );

  it('stays paid after a late expiry event', async () => {
    const { startCheckout, completeSession, sendEvent, getOrder } = await createStripeOrder();
    await startCheckout();
    completeSession();
    await sendEvent('checkout.session.completed');

    await sendEvent('checkout.session.expired');

    expect((await getOrder()).status).toBe('paid');
  });

  it('expires the session of a cancelled order', async () => {
    const { ann, orderPath, startCheckout, requests } = await createStripeOrder();
    await startCheckout();

    await ann.post(`${orderPath}/cancel`);

    expect(requests.at(-1).url).toBe('/v1/checkout/sessions/cs_1/expire');
  });

  it('refunds the charge of a cancelled order', async () => {
    const { ann, orderPath, startCheckout, completeSession, sendEvent, requests } = await createStripeOrder();
    await startCheckout();
    completeSession();
    await ann.post(`${orderPath}/cancel`);

    await sendEvent('checkout.session.completed');

    expect(requests.at(-1)).toMatchObject({ url: '/v1/refunds', body: 'charge=ch_1' });
  });

  it('treats an earlier refund as success', async () => {
    const { gateway, stripe } = await createStripeOrder();
    stripe.failure = 'charge_already_refunded';

    await expect(gateway.refundCharge('ch_1')).resolves.toBeUndefined();
  });

  it('leaves the order unpaid when a Stripe timeout returns PAYMENT_UNAVAILABLE', async () => {
    const { app, ann, orderPath, stripe, getOrder } = await createStripeOrder({ timeout: 50 });
    app.server.log.level = 'silent';
    stripe.isSilent = true;

    const { body } = await ann.post(`${orderPath}/checkout`);

    expect([body.code, (await getOrder()).status]).toEqual(['PAYMENT_UNAVAILABLE', 'unpaid']);
  });

  it('uses a new idempotency key after a failure', async () => {
    const { app, ann, orderPath, stripe, requests } = await createStripeOrder();
    app.server.log.level = 'silent';
    stripe.failure = 'rate_limit';
    await ann.post(`${orderPath}/checkout`);
    stripe.failure = null;

    await ann.post(`${orderPath}/checkout`);

    expect(new Set(requests.map(({ headers }) => headers['idempotency-key'])).size).toBe(2);
  });
});
