import type { PrintedPage, PhotoPage } from '../../schemas/printedPages.js';
import { COLORS, type Canvas } from './canvas.js';
import type { PrintedPagesDocument } from './documents.js';
import { drawCover } from './drawCover.js';
import { drawMonth } from './drawMonth.js';
import { listGridFrames } from './geometry.js';
import type { PdfLabels } from './labels.js';
import { drawNotePage, PAGE_TITLE_STYLE, paginateNotes } from './notePages.js';
import type { TextStyle } from './textLayout.js';

const CAPTION_STYLE: TextStyle = { typeface: 'label', size: 9.5, lineHeight: 12, color: COLORS.text, align: 'center' };

const CAPTION_GAP = 4;
const CAPTION_LINE_COUNT = 2;

async function drawPhotoPage(canvas: Canvas, page: PhotoPage): Promise<void> {
  const { width, margin } = canvas.format;
  canvas.addPage();
  canvas.drawText(page.title, PAGE_TITLE_STYLE, { x: margin, y: margin, width: width - 2 * margin }, 1);
  for (const [index, frame] of listGridFrames(canvas.format, page.items.length).entries()) {
    const item = page.items[index];
    if (!item) continue;
    const box = await canvas.drawPhoto(item.photo, frame);
    const captionBox = { ...frame, y: box.y + box.height + CAPTION_GAP };
    canvas.drawText(item.caption.replace(/\s+/g, ' '), CAPTION_STYLE, captionBox, CAPTION_LINE_COUNT);
  }
}

/** Merges the consecutive note pages of one section, so that `paginateNotes` fills each page. */
function joinNotePages(pages: PrintedPage[]): PrintedPage[] {
  const joinedPages: PrintedPage[] = [];
  for (const page of pages) {
    const previous = joinedPages.at(-1);
    if (page.layout === 'notes' && previous?.layout === 'notes' && previous.title === page.title) {
      joinedPages.splice(-1, 1, { ...previous, items: [...previous.items, ...page.items] });
    } else {
      joinedPages.push(page);
    }
  }
  return joinedPages;
}

/** The pages as they are printed. A back cover completes an odd count where binding needs an even one. */
export function paginateDocument(canvas: Canvas, document: PrintedPagesDocument, labels: PdfLabels): PrintedPage[] {
  const pages = joinNotePages(document.pages).flatMap<PrintedPage>((page) =>
    page.layout === 'notes' ? paginateNotes(canvas, page) : page,
  );
  const backCover: PrintedPage = { layout: 'cover', title: '', subtitle: labels.backCover, photo: null };
  return pages.length % canvas.format.pageMultiple === 0 ? pages : [...pages, backCover];
}

export async function drawPrintedPages(
  canvas: Canvas,
  document: PrintedPagesDocument,
  labels: PdfLabels,
): Promise<void> {
  for (const page of paginateDocument(canvas, document, labels)) {
    if (page.layout === 'cover') await drawCover(canvas, page);
    else if (page.layout === 'photos') await drawPhotoPage(canvas, page);
    else if (page.layout === 'notes') await drawNotePage(canvas, page);
    else await drawMonth(canvas, page, labels);
  }
}
