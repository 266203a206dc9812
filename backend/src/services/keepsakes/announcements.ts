import type { Context } from '../../context.js';
import { findOrder } from '../../db/repositories/keepsakes.js';
import type { Order } from '../../schemas/keepsakes.js';
import { requireUser } from '../accounts/accounts.js';
import { createTargetUrl, enqueueMail } from '../mail/sendMail.js';
import { notifyUsers } from '../notifications/notify.js';
import type { OrderUpdate } from './jobs.js';
import { presentOrder } from './orders.js';
import { formatCents, PRODUCTS } from './pricing.js';

/** `kind` names the notification's title in the app. */
const ANNOUNCEMENTS: Record<OrderUpdate, { kind: string; subject: string; describe(order: Order): string }> = {
  paid: {
    kind: 'orderPaid',
    subject: 'Your receipt from Linden',
    describe: ({ subtotalCents, discountCents, totalCents }) =>
      `Subtotal ${formatCents(subtotalCents)}, discount ${formatCents(discountCents)}, paid ${formatCents(totalCents)}.`,
  },
  shipped: {
    kind: 'orderShipped',
    subject: 'Your keepsake is on its way',
    describe: ({ trackingNumber }) => `The tracking number is ${trackingNumber}.`,
  },
  delivered: { kind: 'orderDelivered', subject: 'Your keepsake was delivered', describe: () => 'We hope you love it.' },
  expired: {
    kind: 'orderExpired',
    subject: 'Your unpaid order was cancelled',
    describe: () => 'It wasn’t paid within 14 days. You were not charged, and you can order it again.',
  },
  withdrawn: {
    kind: 'orderWithdrawn',
    subject: 'We had to cancel your order',
    describe: () => 'We’re sorry: we couldn’t print it. Anything you paid will be refunded.',
  },
  refunded: {
    kind: 'orderRefunded',
    subject: 'We’re refunding a payment',
    describe: () => 'A payment that this order didn’t need is going back to your card.',
  },
};

export function announceOrderUpdate(context: Context, orderId: string, update: OrderUpdate): void {
  const row = findOrder(context.database, orderId);
  if (!row) return;
  const order = presentOrder(context, row);
  const { kind, subject, describe } = ANNOUNCEMENTS[update];
  const target = { type: 'order', id: orderId } as const;
  notifyUsers(context, {
    kind,
    group: 'account',
    familyId: null,
    recipientIds: [row.ownerId],
    source: { type: 'keepsakeOrder', id: orderId },
    target,
  });
  enqueueMail(context, requireUser(context, row.ownerId).email, {
    subject,
    heading: subject,
    paragraphs: [`Order ${order.reference}: ${PRODUCTS[order.product].name}, “${order.title}”.`, describe(order)],
    action: { label: 'See your order', url: createTargetUrl(context, target) },
  });
  context.database.afterCommit(() => context.realtime.emitToUsers([row.ownerId], 'order:changed', { orderId }));
}
