import { Temporal } from 'temporal-polyfill';
import type { MonthPage } from '../../schemas/printedPages.js';
import { COLORS, type Canvas } from './canvas.js';
import { getMonthFrame } from './geometry.js';
import type { PdfLabels } from './labels.js';
import type { TextStyle } from './textLayout.js';

const STYLES = {
  title: { typeface: 'heading', size: 42, lineHeight: 54, color: COLORS.text },
  weekday: { typeface: 'label', size: 12, lineHeight: 26, color: COLORS.muted },
  day: { typeface: 'heading', size: 17, lineHeight: 24, color: COLORS.text },
  birthday: { typeface: 'label', size: 10.5, lineHeight: 13, color: COLORS.primary },
} satisfies Record<string, TextStyle>;

const TITLE_GAP = 22;
const CELL_PADDING = 7;

export async function drawMonth(canvas: Canvas, page: MonthPage, { weekdays }: PdfLabels): Promise<void> {
  const { width, height, margin } = canvas.format;
  const frame = getMonthFrame(canvas.format);
  canvas.addPage();
  if (page.photo) await canvas.drawPhoto(page.photo, frame);
  else canvas.fillBox(frame, COLORS.tint);
  canvas.drawText(page.title, STYLES.title, { x: margin, y: frame.height + TITLE_GAP, width: width - 2 * margin }, 1);

  const firstDay = Temporal.PlainDate.from(`${page.month}-01`);
  const leadingCellCount = firstDay.dayOfWeek % weekdays.length;
  const rowCount = Math.ceil((leadingCellCount + firstDay.daysInMonth) / weekdays.length);
  const gridTop = frame.height + 2 * TITLE_GAP + STYLES.title.lineHeight + STYLES.weekday.lineHeight;
  const cellWidth = (width - 2 * margin) / weekdays.length;
  const cellHeight = (height - margin - gridTop) / rowCount;
  const textWidth = cellWidth - 2 * CELL_PADDING;
  const nameLineCount = Math.floor((cellHeight - STYLES.day.lineHeight - CELL_PADDING) / STYLES.birthday.lineHeight);

  weekdays.forEach((weekday, column) => {
    const box = { x: margin + column * cellWidth + CELL_PADDING, y: gridTop - STYLES.weekday.lineHeight };
    canvas.drawText(weekday, STYLES.weekday, { ...box, width: textWidth }, 1);
  });
  for (let day = 1; day <= firstDay.daysInMonth; day += 1) {
    const cellIndex = leadingCellCount + day - 1;
    const x = margin + (cellIndex % weekdays.length) * cellWidth;
    const y = gridTop + Math.floor(cellIndex / weekdays.length) * cellHeight;
    const names = page.birthdays.filter((birthday) => birthday.day === day).map(({ name }) => `🎂 ${name}`);
    if (names.length > 0) canvas.fillBox({ x, y, width: cellWidth, height: cellHeight }, COLORS.tint);
    canvas.pdf.lineWidth(0.6).rect(x, y, cellWidth, cellHeight).stroke(COLORS.rule);
    const box = { x: x + CELL_PADDING, y: y + CELL_PADDING / 2, width: textWidth };
    canvas.drawText(String(day), STYLES.day, box, 1);
    canvas.drawText(names.join('\n'), STYLES.birthday, { ...box, y: box.y + STYLES.day.lineHeight }, nameLineCount);
  }
}
