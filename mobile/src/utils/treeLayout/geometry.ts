export const CARD_WIDTH = 96;
export const CARD_HEIGHT = 116;
export const COLUMN_PITCH = CARD_WIDTH + 22;
export const ROW_GAP = 56;
export const CANVAS_MARGIN = 32;

export interface Point {
  x: number;
  y: number;
}

export function getCardFrame(center: Point): { left: number; top: number; width: number; height: number } {
  return { left: center.x - CARD_WIDTH / 2, top: center.y - CARD_HEIGHT / 2, width: CARD_WIDTH, height: CARD_HEIGHT };
}
