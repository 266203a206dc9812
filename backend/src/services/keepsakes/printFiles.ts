import { writeFile } from 'node:fs/promises';
import type { Context } from '../../context.js';
import { findOrder, updateOrder, type OrderRow } from '../../db/repositories/keepsakes.js';
import { findMedia } from '../../db/repositories/media.js';
import { ApiError } from '../../errors.js';
import { writeDirectory } from '../media/files.js';
import type { PdfDocument } from '../pdf/documents.js';
import { listPhotoIds } from '../pdf/photoPlacements.js';
import { renderPdf } from '../pdf/renderPdf.js';
import { withdrawOrder } from './cancellation.js';

const PRINT_FILE_NAME = 'print.pdf';

export function requirePrintFilePath({ mediaStorage }: Context, order: OrderRow): string {
  if (!order.hasPrintFile) throw new ApiError(409, 'PRINT_FILE_NOT_READY', `Order "${order.id}" has no print file.`);
  return mediaStorage.getPath(order.id, PRINT_FILE_NAME);
}

export async function renderPrintFile(context: Context, orderId: string, document: PdfDocument): Promise<void> {
  const { database, mediaStorage } = context;
  const order = findOrder(database, orderId);
  if (!order || order.status === 'cancelled' || order.hasPrintFile) return;
  if (listPhotoIds(document).some((mediaId) => !findMedia(database, mediaId))) return withdrawOrder(context, order);

  const pdf = await renderPdf(context, order.ownerId, document, 'print');
  await writeDirectory(mediaStorage, orderId, () => writeFile(mediaStorage.getPath(orderId, PRINT_FILE_NAME), pdf));

  // The order may have been paid, cancelled or deleted during the rendering.
  const latest = findOrder(database, orderId);
  if (latest && latest.status !== 'cancelled') updateOrder(database, { ...latest, hasPrintFile: 1 });
  else await mediaStorage.remove(orderId);
}
