import type { PrintedPage } from '../../schemas/printedPages.js';
import type { Media } from '../../schemas/media.js';

// The caller has checked that the reader may see every photo in a document.

export interface PdfCover {
  title: string;
  subtitle: string;
  photo: Media | null;
}

export type BookBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'quote'; text: string; attribution: string }
  | { type: 'photo'; photo: Media; caption?: string };

/** Flowing text, after a cover and a table of contents. */
export interface BookDocument extends PdfCover {
  type: 'book';
  chapters: { title: string; blocks: BookBlock[] }[];
}

/** Laid-out pages. Notes that do not fit their page continue on further ones. */
export interface PrintedPagesDocument {
  type: 'photoBook' | 'card' | 'calendar';
  title: string;
  pages: PrintedPage[];
}

export type PdfDocument = BookDocument | PrintedPagesDocument;
