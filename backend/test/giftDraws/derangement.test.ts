import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { connectPair, createDerangement } from '../../src/services/giftDraws/derangement.js';

const createIds = (count) => Array.from({ length: count }, (_item, index) => String(index));
const excludeNoPair = () => false;

/** A linear congruential generator, read from its high bits. */
function createSeededIndexSource(seed) {
  let state = seed >>> 0;
  return (bound) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * bound);
  };
}

function hasDerangement(giverIds, receiverIds, isExcluded) {
  const [giverId, ...otherGiverIds] = giverIds;
  if (giverId === undefined) return true;
  return receiverIds.some(
    (id) =>
      id !== giverId &&
      !isExcluded(giverId, id) &&
      hasDerangement(
        otherGiverIds,
        receiverIds.filter((otherId) => otherId !== id),
        isExcluded,
      ),
  );
}

describe('createDerangement', () => {
  it('makes everyone give once and receive once, for 3 to 200 people with exclusions', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 3, max: 200 }),
        fc.integer({ min: 1, max: 100 }),
        fc.integer(),
        (count, size, seed) => {
          const ids = createIds(count);
          // A derangement exists whenever `householdSize` is at most half of `count`.
          const householdSize = Math.min(size, Math.floor(count / 2));
          const isExcluded = (giverId, receiverId) =>
            Math.floor(giverId / householdSize) === Math.floor(receiverId / householdSize);

          const matches = createDerangement(ids, { isExcluded, getRandomIndex: createSeededIndexSource(seed) });

          expect(new Set(matches.keys())).toEqual(new Set(ids));
          expect(new Set(matches.values())).toEqual(new Set(ids));
          expect([...matches].filter(([giverId, receiverId]) => isExcluded(giverId, receiverId))).toEqual([]);
        },
      ),
    );
  });

  it('finds a draw exactly when an exhaustive search does', () => {
    const pairs = fc.array(fc.tuple(fc.nat(7), fc.nat(7)), { maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 8 }), pairs, fc.integer(), (count, excludedPairs, seed) => {
        const ids = createIds(count);
        const keys = new Set(excludedPairs.flatMap(([first, second]) => [`${first}${second}`, `${second}${first}`]));
        const isExcluded = (giverId, receiverId) => keys.has(giverId + receiverId);

        const matches = createDerangement(ids, { isExcluded, getRandomIndex: createSeededIndexSource(seed) });

        expect(matches !== undefined).toBe(hasDerangement(ids, ids, isExcluded));
      }),
    );
  });

  it('draws each of the 9 derangements of 4 people about equally often', () => {
    const rules = { isExcluded: excludeNoPair, getRandomIndex: createSeededIndexSource(7) };
    const counts = new Map();

    for (let drawIndex = 0; drawIndex < 9000; drawIndex++) {
      const key = [...createDerangement(createIds(4), rules).values()].join('');
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }

    expect(counts.size).toBe(9);
    expect([...counts.values()].filter((count) => Math.abs(count - 1000) > 100)).toEqual([]);
  });
});

describe('connectPair', () => {
  it('changes no other match when the two can be matched directly', () => {
    const matches = new Map(Object.entries({ C: 'D', D: 'A' }));

    const changes = connectPair(matches, { giverId: 'A', receiverId: 'C' }, { isExcluded: excludeNoPair });

    expect(Object.fromEntries(changes)).toEqual({ A: 'C' });
  });

  it('returns undefined when no single swap satisfies the rules', () => {
    const matches = new Map(Object.entries({ B: 'C', C: 'B' }));
    const isExcluded = (giverId, receiverId) => [giverId, receiverId].sort().join('') === 'AB';

    expect(connectPair(matches, { giverId: 'A', receiverId: 'A' }, { isExcluded })).toBeUndefined();
  });
});
