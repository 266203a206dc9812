import { splitIntoChunks } from '../../collections.js';
import type { PrintedPage, NotePage, PhotoPage } from '../../schemas/printedPages.js';

export type PhotoItem = PhotoPage['items'][number];
export type NoteItem = NotePage['items'][number];

export function createPhotoPages(title: string, items: PhotoItem[], itemsPerPage: number): PrintedPage[] {
  return splitIntoChunks(items, itemsPerPage).map((chunk) => ({ layout: 'photos', title, items: chunk }));
}

export function createNotePages(title: string, items: NoteItem[], itemsPerPage: number): PrintedPage[] {
  return splitIntoChunks(items, itemsPerPage).map((chunk) => ({ layout: 'notes', title, items: chunk }));
}

export function createNote(id: string, content: Partial<NoteItem>): NoteItem {
  return { id, heading: '', text: '', attribution: '', isHandwritten: false, photo: null, ...content };
}

/** Cuts text to at most `maxLength` code points, at the end of a word if it has one. */
export function createExcerpt(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .replace(/\s+\S*$/, '')}…`;
}
