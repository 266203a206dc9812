import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../../src/services/accountDeletion/accountDeletion.js';
import { markOrderShipped } from '../../src/services/keepsakes/fulfilment.js';
import { calculateDiscountCents } from '../../src/services/keepsakes/pricing.js';
import { grantPremium } from '../../src/services/premium/entitlements.js';
import { AFTER_PREMIUM_END, PREMIUM_END } from '../premium/support.js';
import { createPaidOrder, createUnpaidOrder } from './support.js';

describe('the premium discount', () => {
  it('is a tenth, rounded down to a whole cent', () => {
    fc.assert(
      fc.property(fc.nat(100_000_000), (subtotalCents) => {
        expect(BigInt(calculateDiscountCents(subtotalCents))).toBe(BigInt(subtotalCents) / 10n);
      }),
    );
  });

  it('is 499 cents for a subtotal of 4,999', async () => {
    const { getOrder } = await createPaidOrder();

    expect(await getOrder()).toMatchObject({
      status: 'paid',
      subtotalCents: 4999,
      discountCents: 499,
      totalCents: 4500,
    });
  });

  it('does not apply without premium', async () => {
    const { startCheckout, payments } = await createUnpaidOrder('ben');

    expect(payments.checkouts.get(await startCheckout()).totalCents).toBe(4999);
  });

  it('applies to a buyer who gets premium between ordering and paying', async () => {
    const { app, ben, startCheckout, payments } = await createUnpaidOrder('ben');
    const fullPriceCheckoutId = await startCheckout();

    grantPremium(app.context, ben.userId, PREMIUM_END);

    expect(payments.checkouts.get(await startCheckout()).totalCents).toBe(4500);
    expect(payments.checkouts.get(fullPriceCheckoutId).isExpired).toBe(true);
  });

  it('stays on a paid order after premium lapses', async () => {
    const { app, getOrder } = await createPaidOrder();

    await app.setTime(AFTER_PREMIUM_END);

    expect(await getOrder()).toMatchObject({ status: 'paid', totalCents: 4500 });
  });
});

describe('paying', () => {
  it('creates one checkout for two requests', async () => {
    const { startCheckout, payments } = await createUnpaidOrder();

    await Promise.all([startCheckout(), startCheckout()]);

    expect(payments.checkouts.size).toBe(1);
  });

  it('mails one receipt for a repeated webhook', async () => {
    const { app, checkoutId, sendWebhook } = await createPaidOrder();

    await sendWebhook(checkoutId);

    expect(app.mail.sent.filter(({ subject }) => subject.includes('receipt'))).toHaveLength(1);
  });

  it('does not change a shipped order on a late webhook', async () => {
    const { app, order, checkoutId, sendWebhook, getOrder, payments } = await createPaidOrder();
    markOrderShipped(app.context, order.id, 'ups', '1Z999');

    await sendWebhook(checkoutId);

    expect((await getOrder()).status).toBe('shipped');
    expect(payments.refundedChargeIds.size).toBe(0);
  });

  it('refunds the second of two paid checkouts', async () => {
    const { app, startCheckout, sendWebhook, getOrder, payments } = await createUnpaidOrder();
    const firstId = await startCheckout();
    await app.setTime('2027-06-01T12:40:00.000Z');
    const secondId = await startCheckout();

    await sendWebhook(secondId);
    await sendWebhook(firstId);

    expect((await getOrder()).status).toBe('paid');
    expect([...payments.refundedChargeIds]).toEqual([`charge-${firstId}`]);
  });

  it('refunds a payment that arrives for a cancelled order', async () => {
    const { ann, orderPath, startCheckout, sendWebhook, getOrder, payments } = await createUnpaidOrder();
    const checkoutId = await startCheckout();
    await ann.post(`${orderPath}/cancel`);

    await sendWebhook(checkoutId);

    expect((await getOrder()).status).toBe('cancelled');
    expect(payments.refundedChargeIds.size).toBe(1);
  });

  it.each([{ totalCents: 100 }, { currency: 'eur' }])('refunds a charge with %j and stays unpaid', async (changes) => {
    const { startCheckout, sendWebhook, getOrder, payments } = await createUnpaidOrder();

    await sendWebhook(await startCheckout(), changes);

    expect((await getOrder()).status).toBe('unpaid');
    expect(payments.refundedChargeIds.size).toBe(1);
  });

  it.each(['checkout', 'cancel'])('refuses %s for a paid order', async (action) => {
    const { ann, orderPath } = await createPaidOrder();

    expect((await ann.post(`${orderPath}/${action}`)).body.code).toBe('ORDER_NOT_UNPAID');
  });

  it.each([
    ['2027-06-15T11:59:59.000Z', 'unpaid'],
    ['2027-06-15T12:00:00.000Z', 'cancelled'],
  ])('at %s an order from 1 June is %s', async (instant, status) => {
    const { app, getOrder } = await createUnpaidOrder();

    await app.setTime(instant);

    expect((await getOrder()).status).toBe(status);
  });

  it('refunds an unshipped order when its account is deleted', async () => {
    const { app, ben, startCheckout, sendWebhook, payments } = await createUnpaidOrder('ben');
    await sendWebhook(await startCheckout());

    deleteAccount(app.context, ben.userId);
    await app.context.jobs.runDueJobs();

    expect(payments.refundedChargeIds.size).toBe(1);
  });
});
