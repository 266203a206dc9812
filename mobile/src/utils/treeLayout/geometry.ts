export const CARD_WIDTH = 96;
export const CARD_HEIGHT = 116;
export const COLUMN_PITCH = CARD_WIDTH + 22;
export const ROW_GAP = 56;
export const CANVAS_MARGIN = 32;

export interface Point {
  x: number;
  y: number;
}

export function getCardFrame(center: Point): { left: number; top: number; width: number; minHeight: number } {
  return {
    left: center.x - CARD_WIDTH / 2,
    top: center.y - CARD_HEIGHT / 2,
    width: CARD_WIDTH,
    minHeight: CARD_HEIGHT,
  };
}

const CAPTION_LINE_HEIGHT = 18;
const CAPTION_LINE_LENGTH = 13;
const FITTING_LINE_COUNT = 2;

/** An upper estimate of how far a card with the relation words `caption` grows past `CARD_HEIGHT`. */
export function estimateExtraHeight(caption: string): number {
  const lines = [''];
  for (const word of caption.match(/[^ -]+[ -]?/g) ?? []) {
    const line = `${lines.at(-1)}${word}`;
    if (line.trim().length > CAPTION_LINE_LENGTH) lines.push(word);
    else lines[lines.length - 1] = line;
  }
  return Math.max(0, lines.length - FITTING_LINE_COUNT) * CAPTION_LINE_HEIGHT;
}
