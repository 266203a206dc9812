import { appendTo } from './graph';
import type { Block } from './rows';
import type { FamilyUnit } from './units';

type Direction = 'towardParents' | 'towardChildren';

const ORDERING_SWEEP_COUNT = 4;
const POSITIONING_SWEEP_COUNT = 12;
const NEAR_ANCESTOR_ROW_COUNT = 2;

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Pool-adjacent-violators: the non-decreasing sequence nearest to `targets`, by least squares. */
function fitNonDecreasing(targets: number[]): number[] {
  const pools: { mean: number; size: number }[] = [];
  for (const target of targets) {
    let pool = { mean: target, size: 1 };
    for (let last = pools.at(-1); last && last.mean > pool.mean; last = pools.at(-1)) {
      const size = last.size + pool.size;
      pool = { mean: (last.mean * last.size + pool.mean * pool.size) / size, size };
      pools.pop();
    }
    pools.push(pool);
  }
  return pools.flatMap(({ mean, size }) => Array<number>(size).fill(mean));
}

/** Orders each row in place by barycenter sweeps, and returns each person's column. Neighbours are at least 1 apart. */
export function assignColumns(rows: Block[][], units: FamilyUnit[], focusRowIndex: number): Map<string, number> {
  const columns = new Map(rows.flatMap((row) => row.flat().map((id, index, ids) => [id, index - ids.length / 2])));
  const getMeanColumn = (personIds: string[]): number => computeMean(personIds.map((id) => columns.get(id) ?? 0));
  const unitByChild = new Map(units.flatMap((unit) => unit.childIds.map((id) => [id, unit])));
  const unitsByParent = new Map<string, FamilyUnit[]>();
  for (const unit of units) unit.parentIds.forEach((id) => appendTo(unitsByParent, id, unit));

  function listShifts(personId: string, direction: Direction): number[] {
    if (direction === 'towardChildren') {
      return (unitsByParent.get(personId) ?? []).map(
        (unit) => getMeanColumn(unit.childIds) - getMeanColumn(unit.parentIds),
      );
    }
    const unit = unitByChild.get(personId);
    return unit ? [getMeanColumn(unit.parentIds) - getMeanColumn([personId])] : [];
  }

  function computeTargetCenter(block: Block, direction: Direction): number {
    const shifts = block.flatMap((id) => listShifts(id, direction));
    return getMeanColumn(block) + (shifts.length > 0 ? computeMean(shifts) : 0);
  }

  function positionRow(row: Block[], targetCenters: Map<Block, number>): void {
    let nextOffset = 0;
    const offsets = row.map((block) => (nextOffset += block.length) - block.length);
    const targets = row.map(
      (block, index) => (targetCenters.get(block) ?? 0) - (block.length - 1) / 2 - (offsets[index] ?? 0),
    );
    const origins = fitNonDecreasing(targets);
    row.forEach((block, index) =>
      block.forEach((id, position) => columns.set(id, (origins[index] ?? 0) + (offsets[index] ?? 0) + position)),
    );
  }

  /** Reverses `block` if that moves its people closer to their parents' columns. */
  function orientBlock(block: Block): void {
    const center = getMeanColumn(block);
    const gain = block.reduce((sum, id) => {
      const unit = unitByChild.get(id);
      return unit ? sum + (getMeanColumn(unit.parentIds) - center) * (center - getMeanColumn([id])) : sum;
    }, 0);
    if (gain <= 0) return;
    block.reverse().forEach((id) => columns.set(id, 2 * center - getMeanColumn([id])));
  }

  function sweepRows(direction: Direction, isOrdering: boolean, sweptRows = rows): void {
    for (const row of direction === 'towardParents' ? sweptRows : [...sweptRows].reverse()) {
      const targetCenters = new Map(row.map((block) => [block, computeTargetCenter(block, direction)]));
      if (isOrdering) row.sort((first, second) => (targetCenters.get(first) ?? 0) - (targetCenters.get(second) ?? 0));
      positionRow(row, targetCenters);
      if (isOrdering && direction === 'towardParents') row.forEach(orientBlock);
    }
  }

  for (let sweep = 0; sweep < ORDERING_SWEEP_COUNT + POSITIONING_SWEEP_COUNT; sweep++) {
    sweepRows('towardChildren', sweep < ORDERING_SWEEP_COUNT);
    sweepRows('towardParents', sweep < ORDERING_SWEEP_COUNT);
  }
  // Rows above `NEAR_ANCESTOR_ROW_COUNT` keep their spacing. Every other row is centred above its children.
  sweepRows('towardChildren', false, rows.slice(Math.max(0, focusRowIndex - NEAR_ANCESTOR_ROW_COUNT)));
  return columns;
}
