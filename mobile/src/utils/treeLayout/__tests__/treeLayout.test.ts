import fc from 'fast-check';
import { computeTreeLayout } from '..';
import { CARD_WIDTH, COLUMN_PITCH, estimateExtraHeight } from '../geometry';

const createPerson = (id, changes = {}) => ({
  id,
  kind: 'placeholder',
  userId: null,
  guardianIds: [],
  birthDate: null,
  ...changes,
});
const createEdge = (type, from, to, coupleStatus = null) => ({
  type,
  fromPersonId: `${from}`,
  toPersonId: `${to}`,
  coupleStatus,
});
const createTree = (personCount, relationships) => ({
  people: Array.from({ length: personCount }, (_item, index) => createPerson(`${index}`)),
  relationships,
});
const mapCenters = (layout) => new Map(layout.cards.map((card) => [card.personId, card.center]));

const PERSON_COUNT = 40;
const pairsArbitrary = (maxLength) =>
  fc.uniqueArray(
    fc.uniqueArray(fc.nat(PERSON_COUNT - 1), { minLength: 2, maxLength: 2 }).map((pair) => pair.sort((a, b) => a - b)),
    { maxLength, size: 'max', selector: String },
  );

/** Any acyclic tree, couples across generations included: a parent always has the lower index. */
const acyclicTreeArbitrary = fc
  .tuple(pairsArbitrary(70), pairsArbitrary(25))
  .map(([parentPairs, couplePairs]) =>
    createTree(PERSON_COUNT, [
      ...parentPairs.map(([from, to]) => createEdge('parent', from, to)),
      ...couplePairs.map(([from, to], index) => createEdge('partner', from, to, index % 3 ? 'married' : 'former')),
    ]),
  );

/** Generates a blended family: each step adds a partner, their shared children and optionally the partner's parent. */
const blendedTreeArbitrary = fc
  .array(fc.record({ seed: fc.nat(), childCount: fc.nat(3), hasParent: fc.boolean() }), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  })
  .map((steps) => {
    const relationships = [];
    const marriedIds = new Set();
    let personCount = 1;
    for (const { seed, childCount, hasParent } of steps) {
      const [person, partner] = [seed % personCount, personCount++];
      const status = marriedIds.has(person) ? 'former' : 'married';
      if (status === 'married') marriedIds.add(person).add(partner);
      relationships.push(createEdge('partner', person, partner, status));
      if (hasParent) relationships.push(createEdge('parent', personCount++, partner));
      for (let index = 0; index < childCount; index++, personCount++) {
        relationships.push(createEdge('parent', person, personCount), createEdge('parent', partner, personCount));
      }
    }
    return createTree(personCount, relationships);
  });

const treeArbitrary = fc.oneof(acyclicTreeArbitrary, blendedTreeArbitrary);

describe('computeTreeLayout', () => {
  it('returns each person exactly once, in cards or unconnectedIds', () => {
    fc.assert(
      fc.property(treeArbitrary, (tree) => {
        const { cards, unconnectedIds } = computeTreeLayout(tree, '0');

        const ids = [...cards.map((card) => card.personId), ...unconnectedIds];
        expect(ids.sort()).toEqual(tree.people.map((person) => person.id).sort());
      }),
    );
  });

  it('returns no overlapping cards', () => {
    fc.assert(
      fc.property(treeArbitrary, (tree) => {
        const centers = computeTreeLayout(tree, '0').cards.map((card) => card.center);

        const overlapping = centers.filter((first, index) =>
          centers.slice(index + 1).some((second) => first.y === second.y && Math.abs(first.x - second.x) <= CARD_WIDTH),
        );
        expect(overlapping).toEqual([]);
      }),
    );
  });

  it('positions children below their parents', () => {
    fc.assert(
      fc.property(treeArbitrary, (tree) => {
        const centers = mapCenters(computeTreeLayout(tree, '0'));

        const inverted = tree.relationships.filter(
          (edge) => edge.type === 'parent' && centers.get(edge.toPersonId)?.y <= centers.get(edge.fromPersonId)?.y,
        );
        expect(inverted).toEqual([]);
      }),
    );
  });

  it('positions current partners adjacent in one row', () => {
    fc.assert(
      fc.property(blendedTreeArbitrary, (tree) => {
        const centers = mapCenters(computeTreeLayout(tree, '0'));

        const separated = tree.relationships.filter((edge) => {
          const [first, second] = [centers.get(edge.fromPersonId), centers.get(edge.toPersonId)];
          return (
            edge.coupleStatus === 'married' && Math.hypot(first.x - second.x, first.y - second.y) > COLUMN_PITCH + 1
          );
        });
        expect(separated).toEqual([]);
      }),
    );
  });

  it('returns at most 150 cards', () => {
    const tree = createTree(
      200,
      Array.from({ length: 199 }, (_item, index) => createEdge('parent', 0, index + 1)),
    );

    const { cards } = computeTreeLayout(tree, '0');

    expect(cards).toHaveLength(150);
  });

  it('counts the omitted relatives in hiddenRelativeCount', () => {
    const tree = createTree(
      200,
      Array.from({ length: 199 }, (_item, index) => createEdge('parent', 0, index + 1)),
    );

    const { cards } = computeTreeLayout(tree, '0');

    expect(cards[0]).toMatchObject({ personId: '0', hiddenRelativeCount: 50 });
  });

  it('positions a pet below its guardian', () => {
    const people = [
      createPerson('ann', { userId: 'user' }),
      createPerson('rex', { kind: 'pet', guardianIds: ['user'] }),
    ];

    const centers = mapCenters(computeTreeLayout({ people, relationships: [] }, 'ann'));

    expect(centers.get('rex').x).toBe(centers.get('ann').x);
  });
});

describe('the lines to a half sibling', () => {
  it.each([
    ['no link', []],
    ['a former couple', [createEdge('partner', 0, 1, 'former')]],
  ])('share no vertical with the other child’s, for parents with %s', (_title, couples) => {
    const edges = [createEdge('parent', 0, 2), createEdge('parent', 1, 2), createEdge('parent', 0, 3), ...couples];

    const { connectors } = computeTreeLayout(createTree(4, edges), '2');

    const [firstXs, secondXs] = connectors.map(({ polylines }) => polylines.flat().map(({ x }) => x));
    expect(firstXs.filter((x) => secondXs.includes(x))).toEqual([]);
  });
});

describe('a card with long relation words', () => {
  it.each([
    ['parent’s former partner', 18],
    ['great-grandparent', 0],
    ['great-great-grandchild', 0],
    ['former partner’s former partner’s parent', 54],
  ])('adds for "%s" a height of %d', (caption, expectedHeight) => {
    expect(estimateExtraHeight(caption)).toBe(expectedHeight);
  });

  it('moves the next row down by its extra height', () => {
    const tree = createTree(2, [createEdge('parent', 0, 1)]);
    const getChildY = (options) => mapCenters(computeTreeLayout(tree, '0', options)).get('1').y;

    expect(getChildY({ getExtraHeight: (id) => (id === '0' ? 36 : 0) }) - getChildY({})).toBe(36);
  });
});
