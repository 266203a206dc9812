import { randomInt } from 'node:crypto';

/** Maps each giver's person id to the receiver's. */
export type Matches = Map<string, string>;

export interface DrawRules {
  /** Whether two different people must not be matched. */
  isExcluded(giverId: string, receiverId: string): boolean;
  /** A uniform integer from 0 to `bound - 1`. The default is the cryptographic source. */
  getRandomIndex?(bound: number): number;
}

const SHUFFLE_ATTEMPT_COUNT = 300;

function canGive({ isExcluded }: DrawRules, giverId: string, receiverId: string): boolean {
  return giverId !== receiverId && !isExcluded(giverId, receiverId);
}

function shuffleItems<Item>(items: Item[], { getRandomIndex = randomInt }: DrawRules): Item[] {
  const remainingItems = [...items];
  return items.flatMap(() => remainingItems.splice(getRandomIndex(remainingItems.length), 1));
}

/** Rejection sampling, which makes every valid draw equally likely. */
function sampleDerangement(personIds: string[], rules: DrawRules): Matches | undefined {
  for (let attempt = 0; attempt < SHUFFLE_ATTEMPT_COUNT; attempt++) {
    const pairs = shuffleItems(personIds, rules).map((receiverId, index) => [personIds[index]!, receiverId] as const);
    if (pairs.every(([giverId, receiverId]) => canGive(rules, giverId, receiverId))) return new Map(pairs);
  }
  return undefined;
}

/** Kuhn's bipartite matching in random order: it finds a draw whenever one exists. */
function searchDerangement(personIds: string[], rules: DrawRules): Matches | undefined {
  const receiverIds = shuffleItems(personIds, rules);
  const giversByReceiver = new Map<string, string>();

  function assignReceiver(giverId: string, visitedIds: Set<string>): boolean {
    const allowedIds = receiverIds.filter((id) => !visitedIds.has(id) && canGive(rules, giverId, id));
    allowedIds.forEach((id) => visitedIds.add(id));
    const receiverId =
      allowedIds.find((id) => !giversByReceiver.has(id)) ??
      allowedIds.find((id) => assignReceiver(giversByReceiver.get(id)!, visitedIds));
    if (receiverId !== undefined) giversByReceiver.set(receiverId, giverId);
    return receiverId !== undefined;
  }

  if (!shuffleItems(personIds, rules).every((giverId) => assignReceiver(giverId, new Set()))) return undefined;
  return new Map([...giversByReceiver].map(([receiverId, giverId]) => [giverId, receiverId]));
}

/** A random draw in which everyone gives once and receives once, or undefined when none exists. */
export function createDerangement(personIds: string[], rules: DrawRules): Matches | undefined {
  return sampleDerangement(personIds, rules) ?? searchDerangement(personIds, rules);
}

/**
 * The shortest augmenting path from `giverId`: the fewest changes to `matches` that give them a receiver.
 * Breadth-first, trying `receiverIds` in their order.
 */
function findAugmentingPath(
  matches: Matches,
  giverId: string,
  receiverIds: string[],
  rules: DrawRules,
): Matches | undefined {
  const giversByReceiver = new Map([...matches].map(([id, receiverId]) => [receiverId, id]));
  // For each visited giver, the changes that take their receiver from them. Iteration includes entries added later.
  const paths = new Map<string, Matches>([[giverId, new Map()]]);
  for (const [id, path] of paths) {
    for (const receiverId of receiverIds.filter((candidateId) => canGive(rules, id, candidateId))) {
      const displacedId = giversByReceiver.get(receiverId);
      if (displacedId === undefined) return new Map(path).set(id, receiverId);
      if (!paths.has(displacedId)) paths.set(displacedId, new Map(path).set(id, receiverId));
    }
  }
  return undefined;
}

/**
 * Gives a receiver to each of `personIds` who has none in `matches`. Returns only the new and changed matches, or
 * undefined when no draw of `personIds` exists.
 */
export function completeMatches(personIds: string[], matches: Matches, rules: DrawRules): Matches | undefined {
  let changes: Matches = new Map();
  for (const giverId of personIds.filter((id) => !matches.has(id))) {
    // A match that has already changed is displaced first, because nobody has bought a gift for it.
    const receiverIds = new Set([...changes.values(), ...shuffleItems(personIds, rules)]);
    const path = findAugmentingPath(new Map([...matches, ...changes]), giverId, [...receiverIds], rules);
    if (!path) return undefined;
    changes = new Map([...changes, ...path]);
  }
  return changes;
}
