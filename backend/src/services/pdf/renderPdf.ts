import type { Context } from '../../context.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import type { PdfOutput } from './canvas.js';
import type { PdfDocument } from './documents.js';
import { PAGE_FORMATS } from './geometry.js';
import { listPhotoIds } from './photoPlacements.js';

/** @public The worker pool calls it by name. */
export async function drawDocument(input: {
  document: PdfDocument;
  output: PdfOutput;
  photoPaths: Record<string, string>;
}): Promise<Uint8Array> {
  // Only worker threads pay for loading pdfkit.
  const [{ createCanvas }, { drawPrintedPages }, { drawBook }] = await Promise.all([
    import('./canvas.js'),
    import('./drawPrintedPages.js'),
    import('./drawBook.js'),
  ]);
  const { document, output, photoPaths } = input;
  const canvas = createCanvas({ title: document.title, format: PAGE_FORMATS[document.type], output, photoPaths });
  await (document.type === 'book' ? drawBook(canvas, document) : drawPrintedPages(canvas, document));
  return canvas.finish();
}

const drawDocumentTask = defineWorkerTask(import.meta.url, drawDocument);

/** "print" adds bleed and pads the page count for binding, and takes the photos at full resolution. */
export async function renderPdf(
  context: Context,
  document: PdfDocument,
  output: PdfOutput = 'screen',
): Promise<Buffer> {
  const variant = output === 'print' ? 'full' : 'display';
  const photoPaths = Object.fromEntries(
    listPhotoIds(document).map((id) => [id, context.mediaStorage.getPath(id, variant)]),
  );
  const bytes = await context.workers.run(drawDocumentTask, { document, output, photoPaths });
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
