import { computeMean } from './columns';
import { CARD_HEIGHT, CARD_WIDTH, COLUMN_PITCH, type Point } from './geometry';
import { appendTo, type Edge } from './graph';
import type { FamilyUnit } from './units';

export interface Connector {
  kind: 'descent' | 'pet' | NonNullable<Edge['coupleStatus']>;
  polylines: Point[][];
  /** The position of the couple's status icon. */
  marker?: Point;
}

/** Gives the centre of a person's card. */
type CenterLookup = (personId: string) => Point;

const BUS_OFFSETS = [26, 34, 18, 42, 10];
const BRACKET_HEIGHT = 8;

/** True if no card fits between `first` and `second`. */
function areNeighbors(first: Point, second: Point): boolean {
  return first.y === second.y && Math.abs(first.x - second.x) < COLUMN_PITCH + CARD_WIDTH;
}

function buildCoupleConnector(edge: Edge, getCenter: CenterLookup): Connector {
  const [from, to] = [getCenter(edge.fromPersonId), getCenter(edge.toPersonId)];
  const kind = edge.coupleStatus ?? 'partnered';
  const x = (from.x + to.x) / 2;
  if (areNeighbors(from, to)) return { kind, polylines: [[from, to]], marker: { x, y: from.y } };

  // A bracket above the cards, off their centres, where the lines from parents arrive.
  const y = Math.min(from.y, to.y) - CARD_HEIGHT / 2 - BRACKET_HEIGHT;
  const inset = (Math.sign(to.x - from.x) * CARD_WIDTH) / 4;
  const [fromX, toX] = [from.x + inset, to.x - inset];
  const points = [
    { x: fromX, y: from.y },
    { x: fromX, y },
    { x: toX, y },
    { x: toX, y: to.y },
  ];
  return { kind, polylines: [points], marker: { x, y } };
}

/** The line starts at the couple's link if `parentIds` are adjacent, and otherwise at each parent's card. */
function listOrigins({ parentIds }: FamilyUnit, couples: Edge[], getCenter: CenterLookup): Point[] {
  const parents = parentIds.map(getCenter);
  const [first, second, third] = parents;
  const isCouple = couples.some((edge) => parentIds.includes(edge.fromPersonId) && parentIds.includes(edge.toPersonId));
  if (!first || !second || third || !isCouple || !areNeighbors(first, second)) return parents;
  return [{ x: computeMean([first.x, second.x]), y: first.y }];
}

export function buildConnectors(edges: Edge[], units: FamilyUnit[], getCenter: CenterLookup): Connector[] {
  const couples = edges.filter((edge) => edge.type === 'partner');
  const busesByRow = new Map<number, { left: number; right: number; offset: number }[]>();

  const descents = units.map((unit): Connector => {
    const origins = listOrigins(unit, couples, getCenter);
    const children = unit.childIds.map(getCenter);
    const xs = [...origins, ...children].map((point) => point.x);
    const [left, right] = [Math.min(...xs), Math.max(...xs)];
    const rowBottom = Math.max(...origins.map((point) => point.y)) + CARD_HEIGHT / 2;
    // Horizontal segments in `overlapping` are assigned different `BUS_OFFSETS`.
    const overlapping = (busesByRow.get(rowBottom) ?? []).filter((bus) => bus.left <= right && left <= bus.right);
    const freeOffset = BUS_OFFSETS.find((candidate) => overlapping.every((bus) => bus.offset !== candidate));
    const offset = freeOffset ?? (BUS_OFFSETS[overlapping.length % BUS_OFFSETS.length] as number);
    appendTo(busesByRow, rowBottom, { left, right, offset });

    const y = rowBottom + offset;
    const polylines = origins.flatMap((origin) =>
      children.map((child) => [origin, { x: origin.x, y }, { x: child.x, y }, child]),
    );
    return { kind: unit.isForPets ? 'pet' : 'descent', polylines };
  });
  return [...descents, ...couples.map((edge) => buildCoupleConnector(edge, getCenter))];
}
