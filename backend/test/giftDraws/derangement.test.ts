import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { completeMatches, createDerangement } from '../../src/services/giftDraws/derangement.js';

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

describe('completeMatches', () => {
  const complete = (personIds, matches, isExcluded = excludeNoPair) =>
    completeMatches([...personIds], new Map(Object.entries(matches)), { isExcluded });

  it('changes no other match when the two can be matched directly', () => {
    expect(Object.fromEntries(complete('ACD', { C: 'D', D: 'A' }))).toEqual({ A: 'C' });
  });

  it('changes one match to insert a new participant', () => {
    expect(complete('ABCD', { B: 'C', C: 'D', D: 'B' }).size).toBe(2);
  });

  it('returns undefined when no draw satisfies the rules', () => {
    const isExcluded = (giverId, receiverId) => [giverId, receiverId].sort().join('') === 'AB';

    expect(complete('ABC', { B: 'C', C: 'B' }, isExcluded)).toBeUndefined();
  });

  it('leaves a derangement after any removals whenever one exists', () => {
    const ids = createIds(7);
    const pairs = ids.flatMap((first) => ids.map((second) => first + second));
    const property = fc.property(fc.subarray(ids), fc.subarray(pairs), fc.integer(), (keptIds, excludedPairs, seed) => {
      const isExcluded = (giverId, receiverId) => excludedPairs.includes(giverId + receiverId);
      const rules = { isExcluded, getRandomIndex: createSeededIndexSource(seed) };
      const draw = [...(createDerangement(ids, rules) ?? [])];
      const keptMatches = new Map(draw.filter((pair) => pair.every((id) => keptIds.includes(id))));

      const changes = completeMatches(keptIds, keptMatches, rules);

      expect(changes !== undefined).toBe(hasDerangement(keptIds, keptIds, isExcluded));
      if (!changes) return;
      const matches = new Map([...keptMatches, ...changes]);
      expect([...matches.values()].sort()).toEqual(keptIds);
      expect([...matches].filter(([giver, receiver]) => giver === receiver || isExcluded(giver, receiver))).toEqual([]);
    });
    fc.assert(property, { seed: 21, numRuns: 500 });
  });
});
