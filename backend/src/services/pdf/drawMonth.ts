import { Temporal } from 'temporal-polyfill';
import type { MonthPage } from '../../schemas/printedPages.js';
import { COLORS, type Canvas } from './canvas.js';
import { startFlow } from './flow.js';
import { getMonthFrame } from './geometry.js';
import type { PdfLabels } from './labels.js';
import { layOutText, type TextStyle } from './textLayout.js';

const STYLES = {
  title: { typeface: 'heading', size: 42, lineHeight: 54, color: COLORS.text },
  weekday: { typeface: 'label', size: 12, lineHeight: 26, color: COLORS.muted },
  day: { typeface: 'heading', size: 17, lineHeight: 24, color: COLORS.text },
  birthday: { typeface: 'label', size: 10.5, lineHeight: 13, color: COLORS.primary },
  list: { typeface: 'label', size: 13, lineHeight: 19, color: COLORS.primary },
} satisfies Record<string, TextStyle>;

const TITLE_GAP = 22;
const CELL_PADDING = 7;
const HEADER_HEIGHT = 2 * TITLE_GAP + STYLES.title.lineHeight + STYLES.weekday.lineHeight;

export async function drawMonth(canvas: Canvas, page: MonthPage, labels: PdfLabels): Promise<void> {
  const { weekdays } = labels;
  const { width, height, margin } = canvas.format;
  const contentWidth = width - 2 * margin;
  const fullFrame = getMonthFrame(canvas.format);
  const firstDay = Temporal.PlainDate.from(`${page.month}-01`);
  const leadingCellCount = firstDay.dayOfWeek % weekdays.length;
  const rowCount = Math.ceil((leadingCellCount + firstDay.daysInMonth) / weekdays.length);
  const cellWidth = contentWidth / weekdays.length;
  const cellHeight = (height - margin - fullFrame.height - HEADER_HEIGHT) / rowCount;
  const textWidth = cellWidth - 2 * CELL_PADDING;
  const nameLineCount = Math.floor((cellHeight - STYLES.day.lineHeight - CELL_PADDING) / STYLES.birthday.lineHeight);

  const days = Array.from({ length: firstDay.daysInMonth }, (_day, index) => {
    const names = page.birthdays.filter(({ day }) => day === index + 1).map(({ name }) => name);
    const cellText = names.map((name) => `🎂 ${name}`).join('\n');
    const isOverflowing = layOutText(canvas.pdf, cellText, STYLES.birthday, textWidth).length > nameLineCount;
    return { day: index + 1, names, cellText, isOverflowing };
  });

  // The birthdays that overflow their cell are listed below the grid, in space taken from the photo.
  const list = days
    .filter(({ isOverflowing }) => isOverflowing)
    .map(({ day, names }) => `🎂 ${day} · ${names.join(', ')}`)
    .join('\n');
  const listHeight = layOutText(canvas.pdf, list, STYLES.list, contentWidth).length * STYLES.list.lineHeight;
  const isListOnPage = listHeight <= fullFrame.height / 2;
  const frame = { ...fullFrame, height: fullFrame.height - (isListOnPage ? listHeight : 0) };
  const gridTop = frame.height + HEADER_HEIGHT;

  canvas.addPage();
  if (page.photo) await canvas.drawPhoto(page.photo, frame);
  else canvas.fillBox(frame, COLORS.tint);
  canvas.drawText(page.title, STYLES.title, { x: margin, y: frame.height + TITLE_GAP, width: contentWidth }, 1);
  weekdays.forEach((weekday, column) => {
    const box = { x: margin + column * cellWidth + CELL_PADDING, y: gridTop - STYLES.weekday.lineHeight };
    canvas.drawText(weekday, STYLES.weekday, { ...box, width: textWidth }, 1);
  });
  for (const { day, names, cellText, isOverflowing } of days) {
    const cellIndex = leadingCellCount + day - 1;
    const x = margin + (cellIndex % weekdays.length) * cellWidth;
    const y = gridTop + Math.floor(cellIndex / weekdays.length) * cellHeight;
    if (names.length > 0) canvas.fillBox({ x, y, width: cellWidth, height: cellHeight }, COLORS.tint);
    canvas.pdf.lineWidth(0.6).rect(x, y, cellWidth, cellHeight).stroke(COLORS.rule);
    const box = { x: x + CELL_PADDING, y: y + CELL_PADDING / 2, width: textWidth };
    const text = isOverflowing ? `🎂 × ${names.length}\n${labels.seeBirthdayList}` : cellText;
    canvas.drawText(String(day), STYLES.day, box, 1);
    canvas.drawText(text, STYLES.birthday, { ...box, y: box.y + STYLES.day.lineHeight }, nameLineCount);
  }

  const listBox = { x: margin, y: gridTop + rowCount * cellHeight + CELL_PADDING, width: contentWidth };
  if (isListOnPage) canvas.drawText(list, STYLES.list, listBox, Infinity);
  else
    startFlow(canvas).writeTexts([
      [page.title, STYLES.title],
      [list, STYLES.list],
    ]);
}
