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
const LANE_OFFSETS = [0, 16, 32, -16, -32];
const LANE_GAP = 8;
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

/** The middle of the couple's link, if `parentIds` are a couple on adjacent cards. */
function findCoupleOrigin({ parentIds }: FamilyUnit, couples: Edge[], getCenter: CenterLookup): Point | undefined {
  const [first, second, third] = parentIds.map(getCenter);
  const isCouple = couples.some((edge) => parentIds.includes(edge.fromPersonId) && parentIds.includes(edge.toPersonId));
  if (!first || !second || third || !isCouple || !areNeighbors(first, second)) return undefined;
  return { x: computeMean([first.x, second.x]), y: first.y };
}

function measureSpan({ parentIds, childIds }: FamilyUnit, getCenter: CenterLookup): number {
  const xs = [...parentIds, ...childIds].map((id) => getCenter(id).x);
  return Math.max(...xs) - Math.min(...xs);
}

/** A vertical line in the gap below the row that ends at `rowBottom`. */
interface Lane {
  unit: FamilyUnit;
  rowBottom: number;
  x: number;
}

/** Adds a lane at the card of `lane.x`, shifted toward `targetX` until no other unit has a line there, and returns its x. */
function reserveLane(lanes: Lane[], lane: Lane, targetX: number): number {
  const otherLanes = lanes.filter(({ unit, rowBottom }) => unit !== lane.unit && rowBottom === lane.rowBottom);
  const candidates = LANE_OFFSETS.map((offset) => lane.x + (targetX < lane.x ? -offset : offset));
  const x = candidates.find((each) => otherLanes.every((other) => Math.abs(other.x - each) >= LANE_GAP)) ?? lane.x;
  lanes.push({ ...lane, x });
  return x;
}

/** No two family units share a line, so a half sibling is joined to their own parents only. */
export function buildConnectors(
  edges: Edge[],
  units: FamilyUnit[],
  rowBottoms: number[],
  getCenter: CenterLookup,
): Connector[] {
  const couples = edges.filter((edge) => edge.type === 'partner');
  const busesByRow = new Map<number, { left: number; right: number; offset: number }[]>();
  // Narrow units take the centre lanes, so that wider ones shift toward their own side and cross less.
  const narrowFirstUnits = [...units].sort(
    (first, second) => measureSpan(first, getCenter) - measureSpan(second, getCenter),
  );
  const starts = narrowFirstUnits.map((unit) => {
    const parentY = Math.max(...unit.parentIds.map((id) => getCenter(id).y));
    const rowBottom = rowBottoms.find((bottom) => bottom > parentY) ?? parentY;
    return { unit, rowBottom, coupleOrigin: findCoupleOrigin(unit, couples, getCenter) };
  });
  // A line from a couple's link cannot shift, so these lanes are reserved first.
  const lanes = starts.flatMap(({ coupleOrigin, ...start }) => (coupleOrigin ? { ...start, x: coupleOrigin.x } : []));

  const descents = starts.map(({ unit, rowBottom, coupleOrigin }): Connector => {
    const middleX = computeMean([...unit.parentIds, ...unit.childIds].map((id) => getCenter(id).x));
    const getEndpoint = (personId: string): Point => {
      const { x, y } = getCenter(personId);
      return { x: reserveLane(lanes, { unit, rowBottom, x }, middleX), y };
    };
    const origins = coupleOrigin ? [coupleOrigin] : unit.parentIds.map(getEndpoint);
    const children = unit.childIds.map(getEndpoint);
    const xs = [...origins, ...children].map((point) => point.x);
    const [left, right] = [Math.min(...xs), Math.max(...xs)];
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
