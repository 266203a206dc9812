import { appendTo, type Edge, type Neighborhood } from './graph';

/** The ids of horizontally adjacent people, each the partner of the next. */
export type Block = string[];

/** People who share a row because partner edges join them. */
interface RankGroup {
  personIds: string[];
  generation: number;
}

/** Sorts current couples first, so that they take priority over former couples for rank and adjacency. */
function listCouples(edges: Edge[]): Edge[] {
  const couples = edges.filter((edge) => edge.type === 'partner');
  const isFormer = (edge: Edge): number => Number(edge.coupleStatus === 'former');
  return [...couples.filter((edge) => !isFormer(edge)), ...couples.filter(isFormer)];
}

/** Assigns ranks so that children are below their parents and, where that permits, partners share a rank. */
function assignGenerations({ generations, edges }: Neighborhood): (personId: string) => RankGroup {
  const groups = new Map([...generations].map(([id, generation]) => [id, { personIds: [id], generation }]));
  const getGroup = (personId: string): RankGroup => groups.get(personId) as RankGroup;
  const childIds = new Map<string, string[]>();
  for (const edge of edges) if (edge.type !== 'partner') appendTo(childIds, edge.fromPersonId, edge.toPersonId);
  const listChildGroups = (group: RankGroup): RankGroup[] =>
    group.personIds.flatMap((id) => childIds.get(id) ?? []).map(getGroup);

  function isAbove(upper: RankGroup, lower: RankGroup): boolean {
    const descendants = new Set(listChildGroups(upper));
    for (const group of descendants) listChildGroups(group).forEach((child) => descendants.add(child));
    return descendants.has(lower);
  }

  for (const edge of listCouples(edges)) {
    const [first, second] = [getGroup(edge.fromPersonId), getGroup(edge.toPersonId)];
    if (first === second || isAbove(first, second) || isAbove(second, first)) continue;
    first.personIds.push(...second.personIds);
    first.generation = Math.max(first.generation, second.generation);
    second.personIds.forEach((id) => groups.set(id, first));
  }

  // Moves each of `pendingGroups` below its parents, and requeues its descendants.
  const pendingGroups = new Set(groups.values());
  for (const group of pendingGroups) {
    pendingGroups.delete(group);
    for (const child of listChildGroups(group)) {
      if (child.generation > group.generation) continue;
      child.generation = group.generation + 1;
      pendingGroups.add(child);
    }
  }
  return getGroup;
}

/** The rows of blocks, from the oldest generation down. `orderedIds` gives each row its initial order. */
export function buildRows(neighborhood: Neighborhood, orderedIds: string[]): Block[][] {
  const getGroup = assignGenerations(neighborhood);
  const blocks = new Map(orderedIds.map((id) => [id, [id]]));
  const isAtEnd = (block: Block, personId: string): boolean => block[0] === personId || block.at(-1) === personId;

  for (const { fromPersonId, toPersonId } of listCouples(neighborhood.edges)) {
    const [left, right] = [blocks.get(fromPersonId) as Block, blocks.get(toPersonId) as Block];
    const canJoin = left !== right && isAtEnd(left, fromPersonId) && isAtEnd(right, toPersonId);
    if (!canJoin || getGroup(fromPersonId) !== getGroup(toPersonId)) continue;
    if (left.at(-1) !== fromPersonId) left.reverse();
    if (right[0] !== toPersonId) right.reverse();
    left.push(...right);
    right.forEach((id) => blocks.set(id, left));
  }

  const rows = new Map<number, Block[]>();
  for (const block of new Set(blocks.values())) appendTo(rows, getGroup(block[0] as string).generation, block);
  return [...rows].sort(([first], [second]) => first - second).map(([, row]) => row);
}
