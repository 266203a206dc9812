import type { Media } from '../../schemas/media.js';
import { COLORS, type Canvas } from './canvas.js';
import { getInlineFrame, getPhotoBox } from './geometry.js';
import { drawLine, layOutText, type TextStyle } from './textLayout.js';

/** Lays content out from top to bottom, and adds a page on overflow. */
export interface Flow {
  addSpace(height: number): void;
  /** Starts a new page unless `height` still fits, which keeps a heading with its text. */
  reserveSpace(height: number): void;
  /** Keeps the texts on one page if they are short. With `isQuote`, they are indented beside a rule. */
  writeTexts(texts: [text: string, style: TextStyle][], isQuote?: boolean): void;
  /** Starts a new page unless `captionHeight` also fits below the photo. */
  writePhoto(photo: Media, captionHeight: number): Promise<void>;
}

const QUOTE_INDENT = 14;
const QUOTE_RULE_WIDTH = 2;
const SPACE_BELOW_PHOTO = 8;
/** A fraction of the page height. */
const SHORT_TEXT_SHARE = 0.25;

/** Adds a page and returns a `Flow` at its top. */
export function startFlow(canvas: Canvas): Flow {
  const { pdf, format } = canvas;
  const { margin } = format;
  let y = margin;

  function startPage(): void {
    canvas.addPage();
    y = margin;
  }

  function reserveSpace(height: number): void {
    if (y + height > format.height - margin) startPage();
  }

  startPage();
  return {
    reserveSpace,

    addSpace(height) {
      y += height;
    },

    writeTexts(texts, isQuote = false) {
      const x = margin + (isQuote ? QUOTE_INDENT : 0);
      const width = format.width - margin - x;
      const lines = texts.flatMap(([text, style]) =>
        layOutText(pdf, text, style, width).map((line) => ({ line, style })),
      );
      const height = lines.reduce((sum, { style }) => sum + style.lineHeight, 0);
      if (height > 0) reserveSpace(Math.min(height, format.height * SHORT_TEXT_SHARE));
      lines.forEach(({ line, style }, index) => {
        // Widow control: the last line, often an attribution, is never the only line on a page.
        reserveSpace(style.lineHeight * (index === lines.length - 2 ? 2 : 1));
        if (isQuote) canvas.fillBox({ x: margin, y, width: QUOTE_RULE_WIDTH, height: style.lineHeight }, COLORS.accent);
        drawLine(pdf, line, style, { x, y, width });
        y += style.lineHeight;
      });
    },

    async writePhoto(photo, captionHeight) {
      const frame = getInlineFrame(format);
      const { height } = getPhotoBox(photo, frame);
      reserveSpace(height + SPACE_BELOW_PHOTO + captionHeight);
      await canvas.drawPhoto(photo, { ...frame, y, height });
      y += height + SPACE_BELOW_PHOTO;
    },
  };
}
