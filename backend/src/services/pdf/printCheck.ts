import type { PdfDocument } from './documents.js';
import { listUnprintableCharacters } from './fonts.js';

export function checkPrintability(document: PdfDocument): { unprintableCharacters: string[] } {
  // The JSON has all of the document's text, and adds only ASCII.
  return { unprintableCharacters: listUnprintableCharacters(JSON.stringify(document)) };
}
