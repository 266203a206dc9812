import type { Media } from '../../schemas/media.js';
import { COLORS, type Canvas } from './canvas.js';
import { getInlineFrame, getPhotoBox } from './geometry.js';
import { drawLine, layOutText, type TextStyle } from './textLayout.js';

/** Writes down the page, and onto a new one when it is full. */
export interface Flow {
  addSpace(height: number): void;
  /** Starts a new page unless `height` still fits, which keeps a heading with its text. */
  reserveSpace(height: number): void;
  /** With `isQuote`, the text is indented beside a rule. */
  writeText(text: string, style: TextStyle, isQuote?: boolean): void;
  writePhoto(photo: Media): Promise<void>;
}

const QUOTE_INDENT = 14;
const QUOTE_RULE_WIDTH = 2;
const SPACE_BELOW_PHOTO = 8;
/** Room for the first lines of a photo's caption. */
const CAPTION_ALLOWANCE = 44;

/** Begins on a new page. */
export function startFlow(canvas: Canvas): Flow {
  const { pdf, format } = canvas;
  const { margin } = format;
  let y = margin;
  canvas.addPage();

  function reserveSpace(height: number): void {
    if (y + height <= format.height - margin) return;
    canvas.addPage();
    y = margin;
  }

  return {
    reserveSpace,

    addSpace(height) {
      y += height;
    },

    writeText(text, style, isQuote = false) {
      const x = margin + (isQuote ? QUOTE_INDENT : 0);
      const width = format.width - margin - x;
      for (const line of layOutText(pdf, text, style, width)) {
        reserveSpace(style.lineHeight);
        if (isQuote) canvas.fillBox({ x: margin, y, width: QUOTE_RULE_WIDTH, height: style.lineHeight }, COLORS.accent);
        drawLine(pdf, line, style, { x, y, width });
        y += style.lineHeight;
      }
    },

    async writePhoto(photo) {
      const frame = getInlineFrame(format);
      const { height } = getPhotoBox(photo, frame);
      reserveSpace(height + CAPTION_ALLOWANCE);
      await canvas.drawPhoto(photo, { ...frame, y, height });
      y += height + SPACE_BELOW_PHOTO;
    },
  };
}
