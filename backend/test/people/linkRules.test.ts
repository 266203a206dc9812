import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findRelationChain, inferRelations } from '../../src/shared/relationSearch.js';
import { getRelationKey, STEP_CODES } from '../../src/shared/relationKeys.js';
import { createTestFamily } from '../support/testApp.js';
import { createTreeBuilder, fetchProfile, fetchRelations, fetchTree } from './support.js';

const addRelative = (member, relation, relative, links = {}) =>
  member.post(`/api/people/${member.personId}/relatives`, { relation, relative, ...links });
const createInput = (name) => ({ name, kind: 'placeholder' });

/** Ann with her grandmother, father, sibling, partner, child and grandchild. */
async function createRelatives() {
  const { ann } = await createTestFamily();
  const tree = createTreeBuilder(ann);
  await tree.addParent('Gran', 'Father');
  await tree.addParent('Father', 'Ann');
  await tree.addParent('Father', 'Eve');
  await tree.addPartner('Ann', 'Sam');
  await tree.addParent('Ann', 'Kit');
  await tree.addParent('Kit', 'Tot');
  return { ann, tree };
}

describe('an impossible link', () => {
  it.each([
    ['Father', 'partner'],
    ['Gran', 'partner'],
    ['Kit', 'partner'],
    ['Eve', 'partner'],
    ['Kit', 'sibling'],
    ['Tot', 'sibling'],
    ['Father', 'sibling'],
    ['Sam', 'sibling'],
    ['Sam', 'parent'],
    ['Sam', 'child'],
    ['Eve', 'parent'],
    ['Eve', 'child'],
  ])('refuses %s as a %s', async (name, relation) => {
    const { ann, tree } = await createRelatives();

    expect((await addRelative(ann, relation, { personId: tree.ids[name] })).body.code).toBe('RELATIONSHIP_IMPOSSIBLE');
  });

  it('refuses a parent link that makes a partner a grandparent', async () => {
    const { tree } = await createRelatives();

    expect((await tree.addParent('Sam', 'Father')).body.code).toBe('RELATIONSHIP_IMPOSSIBLE');
  });

  it('refuses a merge that makes a father a partner', async () => {
    const { ann, tree } = await createRelatives();

    const { body } = await ann.post(`/api/people/${tree.ids.Father}/merge`, { duplicatePersonId: tree.ids.Sam });

    expect(body.code).toBe('RELATIONSHIP_IMPOSSIBLE');
  });

  it('allows cousins as partners', async () => {
    const { tree } = await createRelatives();
    await tree.addParent('Eve', 'Cousin');

    expect((await tree.addPartner('Kit', 'Cousin')).status).toBe(200);
  });
});

describe('a tree of 1.2.0 in which a grandparent is also a parent', () => {
  async function createAdoption() {
    const { app, ann, familyId } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    await tree.addParent('Gran', 'Mum');
    await tree.addParent('Mum', 'Ann');
    app.database.connection.exec(`
      INSERT INTO relationships (id, family_id, type, from_person_id, to_person_id, created_at)
      VALUES ('adoption', '${familyId}', 'parent', '${tree.ids.Gran}', '${ann.personId}', '')`);
    return { ann, tree };
  }

  it('opens', async () => {
    const { ann } = await createAdoption();

    expect(await fetchRelations(ann)).toMatchObject({ Gran: 'parent', Mum: 'parent' });
  });

  it.each([
    ['Dad', 'Ann'],
    ['Ann', 'Kit'],
    ['Grandad', 'Mum'],
    ['Gran', 'Uncle'],
  ])('accepts %s as a parent of %s', async (parentName, childName) => {
    const { tree } = await createAdoption();

    expect((await tree.addParent(parentName, childName)).status).toBe(200);
  });

  it('accepts a merge with the grandparent', async () => {
    const { ann, tree } = await createAdoption();

    const path = `/api/people/${await tree.resolveId('Ida')}/merge`;

    expect((await ann.post(path, { duplicatePersonId: tree.ids.Gran })).status).toBe(200);
  });
});

describe('an unknown parent', () => {
  it('is replaced by a real parent, for the sibling too', async () => {
    const { ann } = await createTestFamily();
    const { body: sibling } = await addRelative(ann, 'sibling', createInput('Eve'));

    const { body } = await addRelative(ann, 'parent', createInput('Mum'), {
      partnerPersonId: sibling.relatives[0].person.id,
    });

    expect(body.relatives.map(({ step, person }) => `${step} ${person.name}`).sort()).toEqual([
      'child Ann',
      'child Eve',
    ]);
    expect(await fetchRelations(ann)).not.toHaveProperty('Unknown parent');
  });

  it('stays beside a new parent with keepsUnknownParent', async () => {
    const { ann } = await createTestFamily();
    await addRelative(ann, 'sibling', createInput('Eve'));

    const { body } = await addRelative(ann, 'parent', createInput('Mum'), { keepsUnknownParent: true });

    expect(body.relatives.map(({ person }) => person.name)).toEqual(['Ann']);
    expect((await fetchRelations(ann)).Eve).toBe('sibling');
  });

  it('stands for the parent who replaced it since the form opened', async () => {
    const { ann } = await createTestFamily();
    const { body: sibling } = await addRelative(ann, 'sibling', createInput('Eve'));
    await addRelative(ann, 'parent', createInput('Mum'));

    const { body } = await addRelative(ann, 'sibling', createInput('Max'), {
      parentPersonIds: [sibling.relatives[0].person.id],
    });

    expect(body.relatives.map(({ person }) => person.name)).toEqual(['Mum']);
  });

  it('stays once it has been given a name', async () => {
    const { ann } = await createTestFamily();
    const { body: sibling } = await addRelative(ann, 'sibling', createInput('Eve'));
    await ann.patch(`/api/people/${sibling.relatives[0].person.id}`, { name: 'Dad' });

    await addRelative(ann, 'parent', createInput('Mum'));

    expect(await fetchRelations(ann)).toMatchObject({ Dad: 'parent', Mum: 'parent' });
  });

  it('is not replaced by the other parent of a half sibling', async () => {
    const { ann } = await createTestFamily();
    await addRelative(ann, 'parent', createInput('Mum'));
    await addRelative(ann, 'sibling', createInput('Eve'), { parentPersonIds: [] });

    await addRelative(ann, 'sibling', createInput('Max'));

    expect((await fetchRelations(ann))['Unknown parent']).toBe('parent');
  });
});

describe('the further links of addRelative', () => {
  it('does not link a parent again who was unlinked since the form opened', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    await tree.addParent('Mum', 'Ann');
    await ann.delete(`/api/relationships/${(await tree.addParent('Wrong', 'Ann')).body.id}`);

    await addRelative(ann, 'sibling', createInput('Eve'), { parentPersonIds: [tree.ids.Mum, tree.ids.Wrong] });

    expect(await fetchRelations(ann)).toMatchObject({ Eve: 'sibling', Wrong: 'relative' });
  });

  it('makes a partner the parent of childPersonIds', async () => {
    const { ann } = await createTestFamily();
    const { body: child } = await addRelative(ann, 'child', createInput('Kit'));

    const { body } = await addRelative(ann, 'partner', createInput('Sam'), { childPersonIds: [child.id] });

    expect(body.relatives.map(({ step }) => step)).toEqual(['partner', 'child']);
  });
});

describe('findRelationChain', () => {
  it('has a path of the rank that inferRelations names', () => {
    const idArbitrary = fc.integer({ min: 0, max: 7 }).map(String);
    const edgeArbitrary = fc.record({
      type: fc.constantFrom('parent', 'partner'),
      fromPersonId: idArbitrary,
      toPersonId: idArbitrary,
    });
    const property = fc.property(fc.array(edgeArbitrary, { maxLength: 10 }), (edges) => {
      const key = inferRelations('0', () => edges).get('1');
      const path = findRelationChain(['0', '1'], () => edges, 10)
        .map(({ step }) => STEP_CODES[step])
        .join('');
      const isBlood = (relationKey) => !/partner|Partner|step|InLaw|\./.test(relationKey);
      if (key) expect(isBlood(getRelationKey(path))).toBe(isBlood(key));
      else expect(path.length === 0 || path.length > 4).toBe(true);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('gives a profile past relationChainLength an empty chain', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    for (let index = 1; index <= 51; index++) await tree.addParent(`G${index}`, index === 1 ? 'Ann' : `G${index - 1}`);

    const profiles = [await fetchProfile(ann, tree.ids.G50), await fetchProfile(ann, tree.ids.G51)];

    expect(profiles.map(({ relationChain }) => relationChain.length)).toEqual([50, 0]);
  });
});

describe('personLinkCount', () => {
  it('refuses one more link', async () => {
    const { app, ann, familyId } = await createTestFamily();
    app.database.connection.exec(`
      WITH RECURSIVE numbers (n) AS (SELECT 1 UNION SELECT n + 1 FROM numbers WHERE n < 500)
      INSERT INTO people (id, family_id, kind, name, created_at) SELECT n, '${familyId}', 'placeholder', 'Kit', '' FROM numbers;
      INSERT INTO relationships (id, family_id, type, from_person_id, to_person_id, created_at)
      SELECT id, family_id, 'parent', '${ann.personId}', id, '' FROM people WHERE name = 'Kit'`);

    const { body } = await addRelative(ann, 'child', createInput('Eve'));

    expect(body.code).toBe('TOO_MANY_LINKS');
    expect((await fetchTree(ann)).relationships).toHaveLength(500);
  });
});
