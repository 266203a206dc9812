/** A tile's frame, in fractions of the collage. */
export interface TileFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

function splitRow(count: number, y: number, height: number): TileFrame[] {
  return Array.from({ length: count }, (_tile, index) => ({ x: index / count, y, width: 1 / count, height }));
}

const LAYOUTS: TileFrame[][] = [
  splitRow(1, 0, 1),
  splitRow(2, 0, 1),
  [
    { x: 0, y: 0, width: 2 / 3, height: 1 },
    { x: 2 / 3, y: 0, width: 1 / 3, height: 0.5 },
    { x: 2 / 3, y: 0.5, width: 1 / 3, height: 0.5 },
  ],
  [...splitRow(1, 0, 2 / 3), ...splitRow(3, 2 / 3, 1 / 3)],
  [...splitRow(2, 0, 0.6), ...splitRow(3, 0.6, 0.4)],
];

/** The frames of the first items, five at most. Together they fill the collage. */
export function getCollageFrames(itemCount: number): TileFrame[] {
  return LAYOUTS[Math.min(itemCount, LAYOUTS.length) - 1] ?? [];
}
