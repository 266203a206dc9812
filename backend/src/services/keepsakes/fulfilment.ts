import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findOrder, updateOrder, type OrderRow } from '../../db/repositories/keepsakes.js';
import { ApiError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import type { Address } from '../../schemas/keepsakes.js';
import { withdrawOrder } from './cancellation.js';
import { CARRIERS } from './carriers.js';
import { announceOrderUpdateJob } from './jobs.js';
import { requirePrintFilePath } from './printFiles.js';

// Loads `orderId` for an operator command, without an ownership check. Throws unless its status is in `statuses`.

function requireOrderWithStatus({ database }: Context, orderId: string, statuses: OrderRow['status'][]): OrderRow {
  const order = findOrder(database, orderId);
  if (!order) throw createNotFoundError('order', orderId);
  if (!statuses.includes(order.status)) {
    throw new ApiError(
      409,
      'WRONG_ORDER_STATUS',
      `Order "${orderId}" is ${order.status}; expected ${statuses.join(' or ')}.`,
    );
  }
  return order;
}

function formatAddress({ name, street, unit, city, region, postalCode, country }: Address): string {
  const locality = [city, region, postalCode].filter(Boolean).join(' ');
  return [name, street, unit, locality, country].filter(Boolean).join('\n');
}

/** Resolves to the paths of the print file and the address label. */
export async function exportOrder(context: Context, orderId: string, outputDirectory: string): Promise<string[]> {
  const order = requireOrderWithStatus(context, orderId, ['paid', 'shipped', 'delivered']);
  const pdfPath = join(outputDirectory, `${orderId}-${order.product}.pdf`);
  const addressPath = join(outputDirectory, `${orderId}-address.txt`);
  await mkdir(outputDirectory, { recursive: true });
  await copyFile(requirePrintFilePath(context, order), pdfPath);
  await writeFile(addressPath, `${formatAddress(JSON.parse(order.address))}\n`);
  return [pdfPath, addressPath];
}

/** A repeated call overwrites `carrier` and `trackingNumber`. */
export function markOrderShipped(context: Context, orderId: string, carrier: string, trackingNumber: string): void {
  if (!CARRIERS.includes(carrier))
    throw createInvalidInputError(`carrier "${carrier}" is not one of ${CARRIERS.join(', ')}.`);
  context.database.transaction(() => {
    const order = requireOrderWithStatus(context, orderId, ['paid', 'shipped']);
    const shippedAt = order.shippedAt ?? getTimestamp(context.clock);
    updateOrder(context.database, { ...order, status: 'shipped', carrier, trackingNumber, shippedAt });
    context.jobs.enqueue(announceOrderUpdateJob, { orderId, update: 'shipped' });
  });
}

export function markOrderDelivered(context: Context, orderId: string): void {
  context.database.transaction(() => {
    const order = requireOrderWithStatus(context, orderId, ['shipped']);
    updateOrder(context.database, { ...order, status: 'delivered', deliveredAt: getTimestamp(context.clock) });
    context.jobs.enqueue(announceOrderUpdateJob, { orderId, update: 'delivered' });
  });
}

export function refundOrder(context: Context, orderId: string): void {
  context.database.transaction(() => withdrawOrder(context, requireOrderWithStatus(context, orderId, ['paid'])));
}
