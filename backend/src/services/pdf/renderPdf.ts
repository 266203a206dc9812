import type { Context } from '../../context.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import type { PdfOutput } from './canvas.js';
import type { PdfDocument } from './documents.js';
import { PAGE_FORMATS } from './geometry.js';
import { createPdfLabels, type PdfLabels } from './labels.js';
import { listPhotoIds } from './photoPlacements.js';

/** @public The worker pool calls it by name. */
export async function drawDocument(input: {
  document: PdfDocument;
  labels: PdfLabels;
  output: PdfOutput;
  photoPaths: Record<string, string>;
}): Promise<Uint8Array> {
  // Imported dynamically, so that the main thread never loads pdfkit.
  const [{ createCanvas }, { drawPrintedPages }, { drawBook }] = await Promise.all([
    import('./canvas.js'),
    import('./drawPrintedPages.js'),
    import('./drawBook.js'),
  ]);
  const { document, labels, output, photoPaths } = input;
  const canvas = createCanvas({ title: document.title, format: PAGE_FORMATS[document.type], output, photoPaths });
  await (document.type === 'book' ? drawBook(canvas, document, labels) : drawPrintedPages(canvas, document, labels));
  return canvas.finish();
}

const drawDocumentTask = defineWorkerTask(import.meta.url, drawDocument);

/**
 * Labels follow the locale of `readerId`. The `output` "print" adds bleed, pads the page count for binding and embeds
 * the "full" photo variants.
 */
export async function renderPdf(
  context: Context,
  readerId: string,
  document: PdfDocument,
  output: PdfOutput = 'screen',
): Promise<Buffer> {
  const variant = output === 'print' ? 'full' : 'display';
  const photoPaths = Object.fromEntries(
    listPhotoIds(document).map((id) => [id, context.mediaStorage.getPath(id, variant)]),
  );
  const labels = createPdfLabels(getUserTranslator(context.database, readerId), document);
  const bytes = await context.workers.run(drawDocumentTask, { document, labels, output, photoPaths });
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
