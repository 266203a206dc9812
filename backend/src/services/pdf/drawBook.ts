import { COLORS, type Canvas } from './canvas.js';
import type { BookBlock, BookDocument } from './documents.js';
import { drawCover } from './drawCover.js';
import { startFlow, type Flow } from './flow.js';
import type { PdfLabels } from './labels.js';
import type { TextStyle } from './textLayout.js';

const STYLES = {
  overline: { typeface: 'label', size: 9, lineHeight: 20, color: COLORS.muted, align: 'center' },
  title: { typeface: 'heading', size: 24, lineHeight: 31, color: COLORS.text, align: 'center' },
  heading: { typeface: 'heading', size: 13.5, lineHeight: 19, color: COLORS.text },
  body: { typeface: 'body', size: 11.5, lineHeight: 18, color: COLORS.text },
  quote: { typeface: 'italic', size: 11.5, lineHeight: 18, color: COLORS.text },
  note: { typeface: 'label', size: 9, lineHeight: 15, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

const BLOCK_GAP = 10;
const SPACE_FOR_HEADING_AND_TEXT = 190;
const SPACE_FOR_HEADING_AND_PHOTO = 340;
const CONTENTS_TOP = 170;
const CONTENTS_ROW_HEIGHT = 28;
const CONTENTS_ROWS_PER_PAGE = 14;
const PAGE_NUMBER_WIDTH = 36;

async function writeBlock(flow: Flow, block: BookBlock, nextBlock: BookBlock | undefined): Promise<void> {
  switch (block.type) {
    case 'heading':
      flow.addSpace(BLOCK_GAP);
      flow.reserveSpace(nextBlock?.type === 'photo' ? SPACE_FOR_HEADING_AND_PHOTO : SPACE_FOR_HEADING_AND_TEXT);
      return flow.writeTexts([[block.text, STYLES.heading]]);
    case 'paragraph':
      return flow.writeTexts([[block.text, STYLES.body]]);
    case 'quote':
      return flow.writeTexts(
        [
          [block.text, STYLES.quote],
          [block.attribution, STYLES.note],
        ],
        true,
      );
    case 'photo':
      await flow.writePhoto(block.photo, 2 * STYLES.note.lineHeight);
      return flow.writeTexts([[block.caption ?? '', { ...STYLES.note, align: 'center' }]]);
  }
}

/** Fills the pages that were left blank after the cover. */
function drawContents(canvas: Canvas, heading: string, entries: { title: string; pageNumber: number }[]): void {
  const { width, margin } = canvas.format;
  const box = { x: margin, width: width - 2 * margin };
  entries.forEach(({ title, pageNumber }, index) => {
    canvas.pdf.switchToPage(1 + Math.floor(index / CONTENTS_ROWS_PER_PAGE));
    if (index === 0) canvas.drawText(heading, STYLES.title, { ...box, y: 2 * margin }, 1);
    const y = CONTENTS_TOP + (index % CONTENTS_ROWS_PER_PAGE) * CONTENTS_ROW_HEIGHT;
    canvas.drawText(title, { ...STYLES.body, align: 'left' }, { ...box, y, width: box.width - PAGE_NUMBER_WIDTH }, 1);
    canvas.drawText(String(pageNumber), { ...STYLES.body, align: 'right' }, { ...box, y }, 1);
    canvas.fillBox({ ...box, y: y + CONTENTS_ROW_HEIGHT - 5, height: 0.5 }, COLORS.rule);
  });
}

function drawPageNumbers(canvas: Canvas, firstPageIndex: number): void {
  const { width, height, margin } = canvas.format;
  for (let index = firstPageIndex; index < canvas.getPageCount(); index += 1) {
    canvas.pdf.switchToPage(index);
    canvas.drawText(String(index + 1), STYLES.overline, { x: 0, y: height - margin + BLOCK_GAP, width }, 1);
  }
}

export async function drawBook(canvas: Canvas, book: BookDocument, labels: PdfLabels): Promise<void> {
  await drawCover(canvas, book);
  const contentsPageCount = Math.ceil(book.chapters.length / CONTENTS_ROWS_PER_PAGE);
  for (let index = 0; index < contentsPageCount; index += 1) canvas.addPage();

  const contents = [];
  for (const [index, { title, blocks }] of book.chapters.entries()) {
    const flow = startFlow(canvas);
    contents.push({ title, pageNumber: canvas.getPageCount() });
    canvas.pdf.outline.addItem(title);
    flow.addSpace(3 * BLOCK_GAP);
    flow.writeTexts([
      [labels.chapters[index]!, STYLES.overline],
      [title, STYLES.title],
    ]);
    flow.addSpace(2 * BLOCK_GAP);
    for (const [blockIndex, block] of blocks.entries()) {
      await writeBlock(flow, block, blocks[blockIndex + 1]);
      flow.addSpace(block.type === 'heading' ? BLOCK_GAP / 2 : BLOCK_GAP);
    }
  }
  drawContents(canvas, labels.contents, contents);
  drawPageNumbers(canvas, 1 + contentsPageCount);
}
