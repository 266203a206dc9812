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
 * Joins a giver without a receiver to a receiver without a giver: directly, or else by swapping with
 * one of `matches`. Returns only the new and changed matches, or undefined when neither works.
 */
export function connectPair(
  matches: Matches,
  { giverId, receiverId }: { giverId: string; receiverId: string },
  rules: DrawRules,
): Matches | undefined {
  if (canGive(rules, giverId, receiverId)) return new Map([[giverId, receiverId]]);
  const swap = shuffleItems([...matches], rules).find(
    ([otherGiverId, otherReceiverId]) =>
      canGive(rules, giverId, otherReceiverId) && canGive(rules, otherGiverId, receiverId),
  );
  if (!swap) return undefined;
  const [otherGiverId, otherReceiverId] = swap;
  return new Map([
    [giverId, otherReceiverId],
    [otherGiverId, receiverId],
  ]);
}
