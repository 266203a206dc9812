import { COLORS, type Canvas } from './canvas.js';
import type { PdfCover } from './documents.js';
import { getCoverFrame } from './geometry.js';
import { layOutText, type TextStyle } from './textLayout.js';

const TITLE_LINE_COUNT = 2;

export async function drawCover(canvas: Canvas, { title, subtitle, photo }: PdfCover): Promise<void> {
  const { width, height, margin } = canvas.format;
  const frame = getCoverFrame(canvas.format);
  canvas.addPage();
  canvas.fillBox({ x: 0, y: 0, width, height }, COLORS.tint);
  if (photo) await canvas.drawPhoto(photo, frame);

  // The font size is proportional to the page, and is reduced until the title fits.
  const textWidth = width - 2 * margin;
  const createTitleStyle = (size: number): TextStyle => ({
    typeface: 'heading',
    size,
    lineHeight: size * 1.25,
    color: COLORS.text,
    align: 'center',
  });
  const countLines = (style: TextStyle): number => layOutText(canvas.pdf, title, style, textWidth).length;
  const baseSize = width / 15;
  const titleStyle =
    [1, 0.7]
      .map((ratio) => createTitleStyle(baseSize * ratio))
      .find((style) => countLines(style) <= TITLE_LINE_COUNT) ?? createTitleStyle(baseSize * 0.4);
  const subtitleStyle: TextStyle = {
    ...createTitleStyle(baseSize * 0.45),
    typeface: 'label',
    lineHeight: baseSize * 0.8,
    color: COLORS.muted,
  };

  const areaTop = photo ? frame.y + frame.height : 0;
  const textHeight = countLines(titleStyle) * titleStyle.lineHeight + (subtitle ? subtitleStyle.lineHeight : 0);
  const box = { x: margin, y: areaTop + (height - areaTop - textHeight) / 2, width: textWidth };
  const titleHeight = canvas.drawText(title, titleStyle, box, Infinity);
  canvas.drawText(subtitle, subtitleStyle, { ...box, y: box.y + titleHeight }, 1);
}
