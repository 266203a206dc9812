import { randomUUID } from 'node:crypto';
import { getTimestamp, HOUR_MS, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  findOrder,
  findOrderPayment,
  findPayment,
  updateOrder,
  upsertPayment,
  type OrderRow,
  type PaymentRow,
} from '../../db/repositories/keepsakes.js';
import { ApiError } from '../../errors.js';
import { CURRENCY, type Charge } from '../../gateways/payments.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import { buildOrderDocument } from './documents.js';
import { announceOrderUpdateJob, expireCheckoutJob, preparePrintFileJob, refundChargeJob } from './jobs.js';
import { requireOrder, requirePaymentGateway } from './orders.js';
import { assertHasPostalCode } from './postalCodes.js';
import { quotePrice } from './pricing.js';

const CHECKOUT_LIFETIME_MS = HOUR_MS;
/** Stripe rejects a checkout that expires within 30 minutes, so a payment older than this is not reused. */
const CHECKOUT_REUSE_MS = 25 * MINUTE_MS;

export function assertUnpaid({ id, status }: OrderRow): void {
  if (status !== 'unpaid') throw new ApiError(409, 'ORDER_NOT_UNPAID', `Order "${id}" is ${status}.`);
}

export function abandonOpenPayment({ database, jobs }: Context, orderId: string): void {
  const payment = findOrderPayment(database, orderId, 'open');
  if (!payment) return;
  upsertPayment(database, { ...payment, state: 'abandoned' });
  if (payment.checkoutId) jobs.enqueue(expireCheckoutJob, { checkoutId: payment.checkoutId });
}

export function refundPayment({ database, jobs }: Context, payment: PaymentRow, chargeId: string): void {
  upsertPayment(database, { ...payment, state: 'refunded', chargeId });
  jobs.enqueue(refundChargeJob, { chargeId });
  if (payment.orderId) jobs.enqueue(announceOrderUpdateJob, { orderId: payment.orderId, update: 'refunded' });
}

/** Reuses the open payment of `order`, so that a repeated request gets the same checkout. */
function openPayment(context: Context, order: OrderRow): PaymentRow {
  const { database, clock } = context;
  const { discountCents, totalCents } = quotePrice(context, order.ownerId, order.subtotalCents);
  const current = findOrderPayment(database, order.id, 'open');
  if (current?.totalCents === totalCents && current.createdAt > getTimestamp(clock, -CHECKOUT_REUSE_MS)) return current;

  abandonOpenPayment(context, order.id);
  const payment: PaymentRow = {
    id: randomUUID(),
    orderId: order.id,
    state: 'open',
    discountCents,
    totalCents,
    checkoutId: null,
    checkoutUrl: null,
    chargeId: null,
    createdAt: getTimestamp(clock),
  };
  upsertPayment(database, payment);
  return payment;
}

/** Resolves to the address of the processor's checkout page. Only its webhook marks the order paid. */
export async function startCheckout(context: Context, userId: string, orderId: string): Promise<string> {
  const { database } = context;
  const order = requireOrder(context, userId, orderId);
  assertUnpaid(order);
  assertHasPostalCode(JSON.parse(order.address));
  // Throws if the content can no longer be printed.
  buildOrderDocument(context, order);
  const gateway = requirePaymentGateway(context);
  const payment = database.transaction(() => openPayment(context, order));
  if (payment.checkoutUrl) return payment.checkoutUrl;

  const t = getUserTranslator(database, userId);
  const checkout = await gateway
    .createCheckout({
      paymentId: payment.id,
      description: `Linden: ${t(`keepsakes.products.${order.product}`)}`,
      totalCents: payment.totalCents,
      expiresAt: new Date(Date.parse(payment.createdAt) + CHECKOUT_LIFETIME_MS),
      returnUrl: `${context.config.publicUrl}/checkout-return/${orderId}`,
    })
    .catch((error: unknown) => {
      // The gateway would replay the failure for the same `payment.id`.
      database.transaction(() => abandonOpenPayment(context, orderId));
      context.logger.error({ err: error }, 'Creating a checkout failed.');
      throw new ApiError(502, 'PAYMENT_UNAVAILABLE', 'The card processor did not create a checkout.');
    });

  database.transaction(() => {
    const latest = findPayment(database, payment.id) ?? payment;
    upsertPayment(database, { ...latest, checkoutId: checkout.id, checkoutUrl: checkout.url });
    if (latest.state === 'abandoned') context.jobs.enqueue(expireCheckoutJob, { checkoutId: checkout.id });
  });
  assertUnpaid(requireOrder(context, userId, orderId));
  return checkout.url;
}

/**
 * The first `charge` that matches the payment marks the order paid. Any other is refunded; a repeated one is ignored.
 */
function recordCharge(context: Context, charge: Charge): void {
  const { database } = context;
  const payment = findPayment(database, charge.paymentId);
  if (!payment || payment.chargeId !== null) return;
  const order = payment.orderId === null ? undefined : findOrder(database, payment.orderId);
  const isExpectedAmount = charge.totalCents === payment.totalCents && charge.currency === CURRENCY;
  if (order?.status !== 'unpaid' || !isExpectedAmount) return refundPayment(context, payment, charge.id);

  upsertPayment(database, { ...payment, state: 'accepted', chargeId: charge.id });
  abandonOpenPayment(context, order.id);
  updateOrder(database, {
    ...order,
    status: 'paid',
    discountCents: payment.discountCents,
    receiptUrl: charge.receiptUrl,
    paidAt: getTimestamp(context.clock),
  });
  context.jobs.enqueue(announceOrderUpdateJob, { orderId: order.id, update: 'paid' });
  context.jobs.enqueue(preparePrintFileJob, { orderId: order.id });
}

export async function receivePaymentWebhook(context: Context, body: Buffer, signature: string): Promise<void> {
  const charge = await requirePaymentGateway(context).parseWebhook(body, signature);
  if (charge) context.database.transaction(() => recordCharge(context, charge));
}
