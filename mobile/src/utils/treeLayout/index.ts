import { assignColumns } from './columns';
import { buildConnectors, type Connector } from './connectors';
import { CANVAS_MARGIN, CARD_HEIGHT, CARD_WIDTH, COLUMN_PITCH, ROW_GAP, type Point } from './geometry';
import { selectNeighborhood, type TreeData } from './graph';
import { buildRows } from './rows';
import { listFamilyUnits } from './units';

const SHOWN_PERSON_COUNT = 150;

export interface CardPlacement {
  personId: string;
  center: Point;
  hiddenRelativeCount: number;
}

export interface TreeLayout {
  width: number;
  height: number;
  /** In reading order. */
  cards: CardPlacement[];
  connectors: Connector[];
  unconnectedIds: string[];
}

interface LayoutOptions {
  /** How far a person's card extends below `CARD_HEIGHT`. Its row leaves that much more room. */
  getExtraHeight?(personId: string): number;
}

/** Lays out the people nearest `focusId`. A pure function, linear in the size of the tree. */
export function computeTreeLayout(
  tree: TreeData,
  focusId: string,
  { getExtraHeight = () => 0 }: LayoutOptions = {},
): TreeLayout {
  const neighborhood = selectNeighborhood(tree, focusId, SHOWN_PERSON_COUNT);
  const getBirthYear = (birthDate: string | null): number => Number(birthDate?.slice(0, 4)) || Number.MAX_SAFE_INTEGER;
  const oldestFirstIds = tree.people
    .filter((person) => neighborhood.generations.has(person.id))
    .sort((first, second) => getBirthYear(first.birthDate) - getBirthYear(second.birthDate))
    .map((person) => person.id);
  const rows = buildRows(neighborhood, oldestFirstIds);
  const units = listFamilyUnits(neighborhood.edges);
  const focusRowIndex = rows.findIndex((row) => row.flat().includes(focusId));
  const columns = assignColumns(rows, units, focusRowIndex);

  const rowHeights = rows.map((row) => CARD_HEIGHT + Math.max(...row.flat().map(getExtraHeight)));
  const rowTops = rowHeights.map((_height, index) =>
    rowHeights.slice(0, index).reduce((top, height) => top + height + ROW_GAP, CANVAS_MARGIN),
  );
  const rowBottoms = rowTops.map((top, index) => top + (rowHeights[index] ?? 0));
  const firstColumn = Math.min(...columns.values());
  const cards = rows.flatMap((row, rowIndex) =>
    row.flat().map((personId) => ({
      personId,
      center: {
        x: CANVAS_MARGIN + CARD_WIDTH / 2 + Math.round(((columns.get(personId) ?? 0) - firstColumn) * COLUMN_PITCH),
        y: (rowTops[rowIndex] ?? 0) + CARD_HEIGHT / 2,
      },
      hiddenRelativeCount: neighborhood.hiddenCounts.get(personId) ?? 0,
    })),
  );
  const centers = new Map(cards.map((card) => [card.personId, card.center]));
  return {
    width: Math.max(...cards.map((card) => card.center.x)) + CARD_WIDTH / 2 + CANVAS_MARGIN,
    height: Math.max(...rowBottoms) + CANVAS_MARGIN,
    cards,
    connectors: buildConnectors(neighborhood.edges, units, rowBottoms, (personId) => centers.get(personId) as Point),
    unconnectedIds: neighborhood.unconnectedIds,
  };
}
