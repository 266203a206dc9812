import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findOrder, findOrderPayment, updateOrder, type OrderRow } from '../../db/repositories/keepsakes.js';
import type { Order } from '../../schemas/keepsakes.js';
import { announceChange } from '../writes/announceChange.js';
import { announceOrderUpdateJob, deletePrintFileJob } from './jobs.js';
import { getOrder, requireOrder } from './orders.js';
import { abandonOpenPayment, assertUnpaid, refundPayment } from './payments.js';
import { quotePrice } from './pricing.js';

function markCancelled(context: Context, order: OrderRow): void {
  announceChange(context, { type: 'keepsakeOrder', id: order.id });
  updateOrder(context.database, {
    ...order,
    status: 'cancelled',
    discountCents: order.discountCents ?? quotePrice(context, order.ownerId, order.subtotalCents).discountCents,
    hasPrintFile: 0,
    cancelledAt: getTimestamp(context.clock),
  });
  abandonOpenPayment(context, order.id);
  context.jobs.enqueue(deletePrintFileJob, { orderId: order.id });
}

export function cancelOrder(context: Context, userId: string, orderId: string): Order {
  return context.database.transaction(() => {
    const order = requireOrder(context, userId, orderId);
    if (order.status !== 'cancelled') {
      assertUnpaid(order);
      markCancelled(context, order);
    }
    return getOrder(context, userId, orderId);
  });
}

export function expireUnpaidOrder(context: Context, orderId: string): void {
  const order = findOrder(context.database, orderId);
  if (order?.status !== 'unpaid') return;
  markCancelled(context, order);
  context.jobs.enqueue(announceOrderUpdateJob, { orderId, update: 'expired' });
}

/** Cancels an order that cannot be fulfilled, and refunds it if it was paid. */
export function withdrawOrder(context: Context, order: OrderRow): void {
  context.database.transaction(() => {
    markCancelled(context, order);
    context.jobs.enqueue(announceOrderUpdateJob, { orderId: order.id, update: 'withdrawn' });
    const payment = findOrderPayment(context.database, order.id, 'accepted');
    if (payment?.chargeId) refundPayment(context, payment, payment.chargeId);
  });
}
