import type { Context } from '../../context.js';
import type { PrintedPage } from '../../schemas/printedPages.js';
import type { KeepsakeContent, KeepsakePreview } from '../../schemas/keepsakes.js';
import type { BookBlock, PdfDocument } from '../pdf/documents.js';
import { listLowResolutionPhotoIds, listPhotoIds } from '../pdf/photoPlacements.js';
import { checkPrintability } from '../pdf/printCheck.js';
import { computePrintLayout } from '../pdf/printLayout.js';
import { createNote, type NoteItem } from '../yearbooks/printedPages.js';
import { buildKeepsakeDocument, PRODUCT_BY_SOURCE } from './documents.js';
import { quotePrice, SUBTOTAL_CENTS } from './pricing.js';

function createBlockNote(block: BookBlock, index: number): NoteItem {
  const id = String(index);
  if (block.type === 'heading') return createNote(id, { heading: block.text });
  if (block.type === 'photo') return createNote(id, { photo: block.photo, attribution: block.caption ?? '' });
  return createNote(id, { text: block.text, attribution: block.type === 'quote' ? block.attribution : '' });
}

/** The first page is the cover. A book's chapter is one long page. */
export function listPreviewPages(document: PdfDocument): PrintedPage[] {
  if (document.type !== 'book') return document.pages;
  const { title, subtitle, photo, chapters } = document;
  return [
    { layout: 'cover', title, subtitle, photo },
    ...chapters.map((chapter): PrintedPage => ({
      layout: 'notes',
      title: chapter.title,
      items: chapter.blocks.map(createBlockNote),
    })),
  ];
}

export async function previewKeepsake(
  context: Context,
  userId: string,
  familyId: string,
  content: KeepsakeContent,
): Promise<KeepsakePreview> {
  const document = buildKeepsakeDocument(context, userId, familyId, content);
  const product = PRODUCT_BY_SOURCE[content.source];
  const [{ pages, printedPageCount }, printCheck] = await Promise.all([
    computePrintLayout(context, userId, document),
    checkPrintability(context, document),
  ]);
  const photoIds = new Set(listPhotoIds(document));
  return {
    ...quotePrice(context, userId, SUBTOTAL_CENTS[product]),
    product,
    title: document.title,
    pages: pages ?? listPreviewPages(document),
    printedPageCount,
    unavailablePhotoIds: content.source === 'photos' ? content.mediaIds.filter((id) => !photoIds.has(id)) : [],
    lowResolutionPhotoIds: listLowResolutionPhotoIds(document),
    ...printCheck,
  };
}
