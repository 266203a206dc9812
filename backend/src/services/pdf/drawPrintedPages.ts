import type { PrintedPage, NotePage, PhotoPage } from '../../schemas/printedPages.js';
import { COLORS, type Canvas } from './canvas.js';
import type { PrintedPagesDocument } from './documents.js';
import { drawCover } from './drawCover.js';
import { drawMonth } from './drawMonth.js';
import { startFlow } from './flow.js';
import { listGridFrames } from './geometry.js';
import type { PdfLabels } from './labels.js';
import type { TextStyle } from './textLayout.js';

const STYLES = {
  title: { typeface: 'heading', size: 24, lineHeight: 32, color: COLORS.text },
  heading: { typeface: 'heading', size: 16, lineHeight: 25, color: COLORS.primary },
  body: { typeface: 'body', size: 13, lineHeight: 20, color: COLORS.text },
  handwriting: { typeface: 'handwriting', size: 19, lineHeight: 23, color: COLORS.text },
  attribution: { typeface: 'label', size: 9.5, lineHeight: 16, color: COLORS.muted },
  caption: { typeface: 'label', size: 9.5, lineHeight: 12, color: COLORS.text, align: 'center' },
} satisfies Record<string, TextStyle>;

const CAPTION_GAP = 4;
const CAPTION_LINE_COUNT = 2;
const NOTE_GAP = 20;
/** Kept free below a note's photo, for its text. */
const NOTE_HEIGHT = 140;

async function drawPhotoPage(canvas: Canvas, page: PhotoPage): Promise<void> {
  const { width, margin } = canvas.format;
  canvas.addPage();
  canvas.drawText(page.title, STYLES.title, { x: margin, y: margin, width: width - 2 * margin }, 1);
  for (const [index, frame] of listGridFrames(canvas.format, page.items.length).entries()) {
    const item = page.items[index];
    if (!item) continue;
    const box = await canvas.drawPhoto(item.photo, frame);
    const captionBox = { ...frame, y: box.y + box.height + CAPTION_GAP };
    canvas.drawText(item.caption.replace(/\s+/g, ' '), STYLES.caption, captionBox, CAPTION_LINE_COUNT);
  }
}

async function drawNotePage(canvas: Canvas, page: NotePage): Promise<void> {
  const flow = startFlow(canvas, COLORS.paper);
  flow.writeTexts([[page.title, STYLES.title]]);
  for (const { heading, text, attribution, isHandwritten, photo } of page.items) {
    flow.addSpace(NOTE_GAP);
    if (photo) await flow.writePhoto(photo, NOTE_HEIGHT);
    flow.writeTexts([
      [heading, STYLES.heading],
      [text, isHandwritten ? STYLES.handwriting : STYLES.body],
      [attribution, STYLES.attribution],
    ]);
  }
}

/** Merges the consecutive note pages of one section, because a PDF page holds more notes than a preview page. */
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

export async function drawPrintedPages(
  canvas: Canvas,
  document: PrintedPagesDocument,
  labels: PdfLabels,
): Promise<void> {
  for (const page of joinNotePages(document.pages)) {
    if (page.layout === 'cover') await drawCover(canvas, page);
    else if (page.layout === 'photos') await drawPhotoPage(canvas, page);
    else if (page.layout === 'notes') await drawNotePage(canvas, page);
    else await drawMonth(canvas, page, labels);
  }
}
