import type { Context } from '../../context.js';
import { findOrder } from '../../db/repositories/keepsakes.js';
import { formatMoney } from '../../i18n/formats.js';
import { requireUser } from '../accounts/accounts.js';
import { createTargetUrl, enqueueMail } from '../mail/sendMail.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import type { OrderUpdate } from './jobs.js';
import { presentOrder } from './orders.js';

const NOTIFICATION_KINDS = {
  paid: 'orderPaid',
  shipped: 'orderShipped',
  delivered: 'orderDelivered',
  expired: 'orderExpired',
  withdrawn: 'orderWithdrawn',
  refunded: 'orderRefunded',
} as const satisfies Record<OrderUpdate, string>;

export function announceOrderUpdate(context: Context, orderId: string, update: OrderUpdate): void {
  const row = findOrder(context.database, orderId);
  if (!row) return;
  const order = presentOrder(context, row);
  const target = { type: 'order', id: orderId } as const;
  notifyUsers(context, {
    kind: NOTIFICATION_KINDS[update],
    group: 'account',
    familyId: null,
    recipientIds: [row.ownerId],
    source: { type: 'keepsakeOrder', id: orderId },
    target,
  });
  enqueueMail(context, requireUser(context, row.ownerId), (t) => ({
    subject: t(`mail.order.${update}.subject`),
    heading: t(`mail.order.${update}.subject`),
    paragraphs: [
      t('mail.order.summary', {
        reference: order.reference,
        product: t(`keepsakes.products.${order.product}`),
        title: order.title,
      }),
      t(`mail.order.${update}.body`, {
        subtotal: formatMoney(t, order.subtotalCents),
        discount: formatMoney(t, order.discountCents),
        total: formatMoney(t, order.totalCents),
        trackingNumber: order.trackingNumber ?? '',
      }),
    ],
    action: { label: t('mail.order.action'), url: createTargetUrl(context, target) },
  }));
  announceChange(context, { type: 'keepsakeOrder', id: orderId });
}
