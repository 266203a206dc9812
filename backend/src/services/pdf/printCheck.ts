import type { Context } from '../../context.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import type { PdfDocument } from './documents.js';
import { listUnprintableCharacters } from './fonts.js';

/** @public The worker pool calls it by name. */
export function listDocumentUnprintableCharacters(document: PdfDocument): string[] {
  // The JSON has all of the document's text, and adds only ASCII.
  return listUnprintableCharacters(JSON.stringify(document));
}

const printCheckTask = defineWorkerTask(import.meta.url, listDocumentUnprintableCharacters);

export async function checkPrintability(
  { workers }: Context,
  document: PdfDocument,
): Promise<{ unprintableCharacters: string[] }> {
  return { unprintableCharacters: await workers.run(printCheckTask, document) };
}
