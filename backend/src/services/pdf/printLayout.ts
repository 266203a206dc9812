import type { Context } from '../../context.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import type { PrintedPage } from '../../schemas/printedPages.js';
import type { PdfDocument } from './documents.js';
import { PAGE_FORMATS } from './geometry.js';
import { createPdfLabels, type PdfLabels } from './labels.js';

interface PrintLayout {
  /** The printed pages. Null for a book, whose text flows. */
  pages: PrintedPage[] | null;
  printedPageCount: number;
}

/** @public The worker pool calls it by name. */
export async function layOutDocument({
  document,
  labels,
}: {
  document: PdfDocument;
  labels: PdfLabels;
}): Promise<PrintLayout> {
  // Imported dynamically, so that the main thread never loads pdfkit.
  const [{ createCanvas }, { paginateDocument }, { drawBook }] = await Promise.all([
    import('./canvas.js'),
    import('./drawPrintedPages.js'),
    import('./drawBook.js'),
  ]);
  const format = PAGE_FORMATS[document.type];
  const canvas = createCanvas({ title: document.title, format, output: 'print', photoPaths: null });
  if (document.type !== 'book') {
    const pages = paginateDocument(canvas, document, labels);
    return { pages, printedPageCount: pages.length };
  }
  await drawBook(canvas, document, labels);
  return {
    pages: null,
    printedPageCount: Math.ceil(canvas.getPageCount() / format.pageMultiple) * format.pageMultiple,
  };
}

const layOutDocumentTask = defineWorkerTask(import.meta.url, layOutDocument);

/** Measures `document` with the fonts and the page format that `renderPdf` uses. */
export function computePrintLayout(context: Context, readerId: string, document: PdfDocument): Promise<PrintLayout> {
  const labels = createPdfLabels(getUserTranslator(context.database, readerId), document);
  return context.workers.run(layOutDocumentTask, { document, labels });
}
