import { randomUUID } from 'node:crypto';
import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import {
  countUnpaidOrders,
  findVisibleOrder,
  insertOrder,
  listVisibleOrders,
  type OrderRow,
} from '../../db/repositories/keepsakes.js';
import { findVisibleMedia } from '../../db/repositories/media.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { PaymentGateway } from '../../gateways/payments.js';
import { LIMITS } from '../../limits.js';
import type { Order, OrderInput } from '../../schemas/keepsakes.js';
import { presentMedia } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { createTrackingUrl } from './carriers.js';
import { buildKeepsakeDocument, PRODUCT_BY_SOURCE } from './documents.js';
import { expireOrderJob } from './jobs.js';
import { assertHasPostalCode } from './postalCodes.js';
import { listPreviewPages } from './preview.js';
import { createPrice, quotePrice, SUBTOTAL_CENTS } from './pricing.js';

const UNPAID_LIFETIME_MS = 14 * DAY_MS;
const REFERENCE_LENGTH = 8;

export function requirePaymentGateway({ commerce }: Context): PaymentGateway {
  if (!commerce.payments)
    throw new ApiError(409, 'ORDERING_UNAVAILABLE', 'This server has no card processor settings.');
  return commerce.payments;
}

export function requireOrder({ database }: Context, viewerId: string, id: string): OrderRow {
  const order = findVisibleOrder(database, { viewerId, id });
  if (!order) throw createNotFoundError('order', id);
  return order;
}

/**
 * The discount of an unpaid order is computed from the owner's current `premiumUntil`; a paid or cancelled order
 * uses the stored one.
 */
export function presentOrder(context: Context, row: OrderRow): Order {
  const { ownerId, familyId, content, coverMediaId, carrier, subtotalCents, discountCents, ...order } = row;
  const cover = coverMediaId ? findVisibleMedia(context.database, { viewerId: ownerId, id: coverMediaId }) : undefined;
  return {
    ...order,
    ...(discountCents === null
      ? quotePrice(context, ownerId, subtotalCents)
      : createPrice(subtotalCents, discountCents)),
    reference: row.id.slice(0, REFERENCE_LENGTH).toUpperCase(),
    cover: cover ? presentMedia(context, cover) : null,
    address: JSON.parse(row.address),
    hasPrintFile: row.status === 'unpaid' ? content !== null : Boolean(row.hasPrintFile),
    trackingUrl: createTrackingUrl(carrier, row.trackingNumber),
    payBefore: new Date(Date.parse(row.createdAt) + UNPAID_LIFETIME_MS).toISOString(),
  };
}

export function getOrder(context: Context, userId: string, orderId: string): Order {
  return presentOrder(context, requireOrder(context, userId, orderId));
}

export function listOrders(context: Context, userId: string, request: PageRequest): Page<Order> {
  const rows = listVisibleOrders(context.database, { viewerId: userId, ...toPageParameters(request) });
  const page = toPage(rows, request, (row) => row.createdAt);
  return { ...page, items: page.items.map((row) => presentOrder(context, row)) };
}

/** Stores `content` and no copy of what it names, so that nothing deleted before the payment is kept or printed. */
export function createOrder(
  context: Context,
  userId: string,
  familyId: string,
  { content, address }: OrderInput,
  orderId: string = randomUUID(),
): Order {
  const { database, jobs, clock } = context;
  return database.transaction(() => {
    const document = buildKeepsakeDocument(context, userId, familyId, content);
    requirePaymentGateway(context);
    assertHasPostalCode(address);
    if (countUnpaidOrders(database, userId) >= LIMITS.unpaidOrderCount) {
      throw new ApiError(
        409,
        'TOO_MANY_UNPAID_ORDERS',
        `The account has the limit of ${LIMITS.unpaidOrderCount} unpaid orders.`,
      );
    }

    const product = PRODUCT_BY_SOURCE[content.source];
    const [firstPage] = listPreviewPages(document);
    insertOrder(database, {
      id: orderId,
      ownerId: userId,
      familyId,
      content: JSON.stringify(content),
      product,
      title: document.title,
      coverMediaId: (firstPage?.layout === 'cover' && firstPage.photo?.id) || null,
      address: JSON.stringify(address),
      subtotalCents: SUBTOTAL_CENTS[product],
      createdAt: getTimestamp(clock),
    });
    const order = getOrder(context, userId, orderId);
    announceChange(context, { type: 'keepsakeOrder', id: orderId });
    jobs.enqueue(expireOrderJob, { orderId }, { runAt: order.payBefore });
    return order;
  });
}
