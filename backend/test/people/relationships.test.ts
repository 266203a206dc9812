import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { createTreeBuilder, fetchProfile, fetchRelations, fetchTree } from './support.js';

const createPlaceholderInput = (name) => ({ name, kind: 'placeholder' });

describe('relationships', () => {
  it('infers a sibling from one shared parent', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);

    await tree.addParent('Mother', 'Ann');
    await tree.addParent('Mother', 'Eve');

    expect(await fetchRelations(ann)).toMatchObject({ Ann: 'self', Mother: 'parent', Eve: 'sibling', Ben: 'relative' });
  });

  it('allows a third parent', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);

    for (const name of ['First', 'Second', 'Third']) await tree.addParent(name, 'Ann');

    expect(await fetchRelations(ann)).toMatchObject({ First: 'parent', Second: 'parent', Third: 'parent' });
  });

  it('refuses a cycle and names the people', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    await tree.addParent('Gran', 'Mother');
    await tree.addParent('Mother', 'Ann');

    const { body } = await tree.addParent('Ann', 'Gran');

    expect(body).toEqual({ code: 'RELATIONSHIP_CYCLE', message: expect.stringMatching(/Gran.*Ann/) });
  });

  it('refuses a self-edge', async () => {
    const { ann } = await createTestFamily();

    const { body } = await createTreeBuilder(ann).addPartner('Ann', 'Ann');

    expect(body.code).toBe('RELATIONSHIP_TO_SELF');
  });

  it('refuses a partner edge that exists in the other direction', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    await tree.addPartner('Ann', 'Sam');

    const { body } = await tree.addPartner('Sam', 'Ann');

    expect(body.code).toBe('RELATIONSHIP_EXISTS');
  });

  it('refuses a person from another family', async () => {
    const { ann, outsider } = await createTestFamily();

    const { status } = await createTreeBuilder(ann, [outsider]).addParent('Outsider', 'Ann');

    expect(status).toBe(404);
  });

  it('ends an in-law relation when the couple becomes former', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    const { body: couple } = await tree.addPartner('Ann', 'Sam');
    await tree.addParent('Pat', 'Sam');

    await ann.patch(`/api/relationships/${couple.id}`, { coupleStatus: 'former' });

    expect(await fetchRelations(ann)).toMatchObject({ Sam: 'formerPartner', Pat: 'formerPartner.parent' });
  });

  it('keeps both people when their edge is removed', async () => {
    const { ann } = await createTestFamily();
    const { body: edge } = await createTreeBuilder(ann).addParent('Mother', 'Ann');

    await ann.delete(`/api/relationships/${edge.id}`);

    expect((await fetchRelations(ann)).Mother).toBe('relative');
  });

  it('gives the chain to a relative beyond four edges', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    const line = ['Ann', 'G1', 'G2', 'G3', 'G4', 'G5', 'G6'];
    for (let index = 1; index < line.length; index++) await tree.addParent(line[index], line[index - 1]);

    const profile = await fetchProfile(ann, tree.ids.G6);

    expect(profile.relation).toBe('relative');
    expect(profile.relationChain.map((link) => link.person.name)).toEqual(line.slice(1));
  });
});

describe('addRelative', () => {
  it('adds a placeholder parent for a sibling when none is known', async () => {
    const { ann } = await createTestFamily();

    await ann.post(`/api/people/${ann.personId}/relatives`, {
      relation: 'sibling',
      relative: createPlaceholderInput('Eve'),
    });

    expect(await fetchRelations(ann)).toMatchObject({ Eve: 'sibling', 'Unknown parent': 'parent' });
  });

  it('links a half-sibling to the chosen parent only', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    await tree.addParent('Mother', 'Ann');
    await tree.addParent('Father', 'Ann');

    const { body } = await ann.post(`/api/people/${ann.personId}/relatives`, {
      relation: 'sibling',
      relative: createPlaceholderInput('Eve'),
      parentPersonIds: [tree.ids.Father],
    });

    expect(body.relatives.map(({ person }) => person.name)).toEqual(['Father']);
  });

  it('inserts no person when one of the edges is rejected', async () => {
    const { ann, outsider } = await createTestFamily();

    await ann.post(`/api/people/${ann.personId}/relatives`, {
      relation: 'child',
      relative: createPlaceholderInput('Eve'),
      parentPersonIds: [outsider.personId],
    });

    expect((await fetchTree(ann)).people).toHaveLength(4);
  });
});
