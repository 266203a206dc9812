import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { Context } from '../../context.js';
import { findOrder, updateOrder, type OrderRow } from '../../db/repositories/keepsakes.js';
import { findMedia } from '../../db/repositories/media.js';
import { ApiError } from '../../errors.js';
import { writeDirectory } from '../media/files.js';
import type { PdfDocument } from '../pdf/documents.js';
import { listPhotoIds } from '../pdf/photoPlacements.js';
import { renderPdf } from '../pdf/renderPdf.js';
import { announceChange } from '../writes/announceChange.js';
import { withdrawOrder } from './cancellation.js';
import { buildOrderDocument } from './documents.js';
import { renderPrintFileJob } from './jobs.js';

const PRINT_FILE_NAME = 'print.pdf';

function createNotReadyError({ id }: OrderRow): ApiError {
  return new ApiError(409, 'PRINT_FILE_NOT_READY', `Order "${id}" has no print file.`);
}

export function requirePrintFilePath({ mediaStorage }: Context, order: OrderRow): string {
  if (!order.hasPrintFile) throw createNotReadyError(order);
  return mediaStorage.getPath(order.id, PRINT_FILE_NAME);
}

/** An unpaid order's file is rendered from its present content, and is not stored. */
export async function readPrintFile(context: Context, order: OrderRow): Promise<Readable | Buffer> {
  if (order.status !== 'unpaid') return createReadStream(requirePrintFilePath(context, order));
  const document = buildOrderDocument(context, order);
  if (!document) throw createNotReadyError(order);
  return renderPdf(context, order.ownerId, document, 'print');
}

/** Fixes the content of a paid order. If it went during the checkout, the order is withdrawn and refunded. */
export function preparePrintFile(context: Context, orderId: string): void {
  const order = findOrder(context.database, orderId);
  if (!order || order.status === 'cancelled') return;
  try {
    const document = buildOrderDocument(context, order);
    if (document) context.jobs.enqueue(renderPrintFileJob, { orderId, document });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    withdrawOrder(context, order);
  }
}

export async function renderPrintFile(context: Context, orderId: string, document: PdfDocument): Promise<void> {
  const { database, mediaStorage } = context;
  const order = findOrder(database, orderId);
  if (!order || order.status === 'cancelled' || order.hasPrintFile) return;
  if (listPhotoIds(document).some((mediaId) => !findMedia(database, mediaId))) return withdrawOrder(context, order);

  const pdf = await renderPdf(context, order.ownerId, document, 'print');
  await writeDirectory(mediaStorage, orderId, () => writeFile(mediaStorage.getPath(orderId, PRINT_FILE_NAME), pdf));

  // The order may have been shipped, cancelled or deleted during the rendering.
  const latest = findOrder(database, orderId);
  if (!latest || latest.status === 'cancelled') return mediaStorage.remove(orderId);
  updateOrder(database, { ...latest, hasPrintFile: 1 });
  announceChange(context, { type: 'keepsakeOrder', id: orderId });
}
