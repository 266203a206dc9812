export const CARD_WIDTH = 96;
export const CARD_HEIGHT = 116;
export const COLUMN_PITCH = CARD_WIDTH + 22;
export const ROW_GAP = 56;
export const CANVAS_MARGIN = 32;

export interface Point {
  x: number;
  y: number;
}
