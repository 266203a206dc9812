import type { NotePage } from '../../schemas/printedPages.js';
import { COLORS, type Canvas } from './canvas.js';
import { getInlineFrame, getPhotoBox } from './geometry.js';
import { layOutText, type TextStyle } from './textLayout.js';

type Note = NotePage['items'][number];

export const PAGE_TITLE_STYLE: TextStyle = { typeface: 'heading', size: 24, lineHeight: 32, color: COLORS.text };

const STYLES = {
  heading: { typeface: 'heading', size: 16, lineHeight: 25, color: COLORS.primary },
  body: { typeface: 'body', size: 12, lineHeight: 18, color: COLORS.text },
  handwriting: { typeface: 'handwriting', size: 19, lineHeight: 23, color: COLORS.text },
  attribution: { typeface: 'label', size: 9.5, lineHeight: 16, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

const NOTE_GAP = 20;
const SPACE_BELOW_PHOTO = 8;
/** The fewest lines that either part of a split note has. */
const MIN_LINE_COUNT = 3;

function getTextStyle({ isHandwritten }: Note): TextStyle {
  return isHandwritten ? STYLES.handwriting : STYLES.body;
}

function listLines({ pdf, format }: Canvas, text: string, style: TextStyle): string[] {
  return layOutText(pdf, text, style, format.width - 2 * format.margin).map((line) => line.text);
}

function measureText(canvas: Canvas, text: string, style: TextStyle): number {
  return listLines(canvas, text, style).length * style.lineHeight;
}

/** The height of the parts of `note` above its text. */
function measureLead(canvas: Canvas, { photo, heading }: Note): number {
  const photoHeight = photo ? getPhotoBox(photo, getInlineFrame(canvas.format)).height + SPACE_BELOW_PHOTO : 0;
  return photoHeight + measureText(canvas, heading, STYLES.heading);
}

/** Distributes `items` over pages that they fit. Only a note that is taller than a page is split. */
export function paginateNotes(canvas: Canvas, { title, items }: NotePage): NotePage[] {
  const pageHeight = canvas.format.height - 2 * canvas.format.margin;
  const pages: NotePage[] = [{ layout: 'notes', title, items: [] }];
  let freeHeight = pageHeight - (title === '' ? 0 : measureText(canvas, title, PAGE_TITLE_STYLE) + NOTE_GAP);

  function startPage(): void {
    pages.push({ layout: 'notes', title: '', items: [] });
    freeHeight = pageHeight;
  }

  function addNote(note: Note, lines: string[]): void {
    const { lineHeight } = getTextStyle(note);
    const leadHeight = measureLead(canvas, note);
    const height = leadHeight + lines.length * lineHeight + measureText(canvas, note.attribution, STYLES.attribution);
    const page = pages.at(-1)!;
    if (height <= freeHeight) {
      page.items.push({ ...note, text: lines.join('').trimEnd() });
      freeHeight -= height + NOTE_GAP;
      return;
    }

    const isPageEmpty = page.items.length === 0;
    const lineCount = Math.min(Math.floor((freeHeight - leadHeight) / lineHeight), lines.length - MIN_LINE_COUNT);
    startPage();
    if (!isPageEmpty && (height <= pageHeight || lineCount < MIN_LINE_COUNT)) return addNote(note, lines);
    const firstLines = lines.slice(0, Math.max(0, lineCount));
    page.items.push({ ...note, text: firstLines.join('').trimEnd(), attribution: '' });
    addNote({ ...note, heading: '', photo: null }, lines.slice(firstLines.length));
  }

  for (const note of items) addNote(note, listLines(canvas, note.text, getTextStyle(note)));
  return pages;
}

/** Draws one page from `paginateNotes`. */
export async function drawNotePage(canvas: Canvas, { title, items }: NotePage): Promise<void> {
  const { format } = canvas;
  const box = { x: format.margin, y: format.margin, width: format.width - 2 * format.margin };
  canvas.addPage();
  canvas.fillBox({ ...format, x: 0, y: 0 }, COLORS.paper);
  if (title !== '') box.y += canvas.drawText(title, PAGE_TITLE_STYLE, box, Infinity) + NOTE_GAP;

  for (const note of items) {
    if (note.photo) {
      const frame = getInlineFrame(format);
      const { height } = getPhotoBox(note.photo, frame);
      await canvas.drawPhoto(note.photo, { ...frame, y: box.y, height });
      box.y += height + SPACE_BELOW_PHOTO;
    }
    box.y += canvas.drawText(note.heading, STYLES.heading, box, Infinity);
    box.y += canvas.drawText(note.text, getTextStyle(note), box, Infinity);
    box.y += canvas.drawText(note.attribution, STYLES.attribution, box, Infinity) + NOTE_GAP;
  }
}
