import { describe, expect, it } from 'vitest';
import { createTreeBuilder, fetchRelations, fetchTree } from '../people/support.js';
import { createTestFamily } from '../support/testApp.js';
import { importFile, previewFile, SMALL_FAMILY_FILE } from './support.js';

const MEMBER_NAMES = ['Ann', 'Ben', 'Cleo', 'Dan'];

/** Imports `SMALL_FAMILY_FILE` as Ann, with the matches that `listMatches(family)` returns. */
async function createImport(listMatches = undefined) {
  const family = await createTestFamily();
  const { ann } = family;
  const { body } = await importFile(ann, SMALL_FAMILY_FILE, listMatches?.(family));
  const tree = createTreeBuilder(ann);
  for (const { name, id } of (await fetchTree(ann)).people) tree.ids[name] = id;
  const importPath = `/api/gedcom-imports/${body.id}`;

  /** Resolves to the names that are left beside the members, and the number of links. */
  async function undoImport() {
    await ann.delete(importPath);
    const { people, relationships } = await fetchTree(ann);
    const names = people.map(({ name }) => name).filter((name) => !MEMBER_NAMES.includes(name));
    return { names, linkCount: relationships.length };
  }
  return { ...family, tree, importPath, undoImport };
}

const matchAnn = ({ ann }) => [{ index: 2, personId: ann.personId }];

describe('undoing an import', () => {
  it('keeps a hand-made link that a merge folded into an imported one', async () => {
    const { ann, tree, undoImport } = await createImport(matchAnn);
    await tree.addParent('Mum', 'Ann');
    await ann.post(`/api/people/${tree.ids['Ida Holm']}/merge`, { duplicatePersonId: tree.ids.Mum });

    await undoImport();

    expect((await fetchRelations(ann))['Ida Holm']).toBe('parent');
  });

  it('keeps a corrected person and their link to a member', async () => {
    const { ann, tree, undoImport } = await createImport(matchAnn);
    await ann.patch(`/api/people/${tree.ids['Ida Holm']}`, { deathDate: '2020' });

    expect(await undoImport()).toEqual({ names: ['Ida Holm'], linkCount: 1 });
  });

  it('keeps a person who gained a child', async () => {
    const { tree, undoImport } = await createImport();
    await tree.addParent('Annika Holm', 'Kit');

    expect(await undoImport()).toEqual({ names: ['Annika Holm', 'Kit'], linkCount: 1 });
  });

  it('keeps a couple whose status was corrected', async () => {
    const { ann, undoImport } = await createImport();
    const couple = (await fetchTree(ann)).relationships.find(({ type }) => type === 'partner');
    await ann.patch(`/api/relationships/${couple.id}`, { coupleStatus: 'former' });

    expect(await undoImport()).toEqual({ names: ['Søren Holm', 'Ida Holm'], linkCount: 1 });
  });

  it('keeps the links of someone who has since joined', async () => {
    const { ann, outsider, tree, undoImport } = await createImport();
    const invite = { relationType: 'self', relatedPersonId: tree.ids['Annika Holm'] };
    const { body } = await ann.post(`${ann.familyPath}/invites`, invite);
    await outsider.post('/api/invite-acceptances', { invite: { token: body.url.split('/').at(-1) } });

    expect(await undoImport()).toEqual({ names: ['Søren Holm', 'Ida Holm', 'Outsider'], linkCount: 3 });
  });

  it('keeps a person whom a pending invite names as a further parent', async () => {
    const { ann, tree, undoImport } = await createImport();
    await ann.post(`${ann.familyPath}/invites`, { relationType: 'child', parentIds: [tree.ids['Ida Holm']] });

    expect((await undoImport()).names).toEqual(['Ida Holm']);
  });

  it('keeps the links that a later import also has', async () => {
    const { ann, undoImport } = await createImport(matchAnn);
    const { body: preview } = await previewFile(ann, SMALL_FAMILY_FILE);
    await ann.post(`/api/gedcom-imports/${preview.id}/commit`, { matches: preview.matches });

    expect(await undoImport()).toEqual({ names: ['Søren Holm', 'Ida Holm'], linkCount: 3 });
  });

  it('removes an untouched link between two matched people', async () => {
    const { undoImport } = await createImport((family) => [
      ...matchAnn(family),
      { index: 0, personId: family.ben.personId },
    ]);

    expect(await undoImport()).toEqual({ names: [], linkCount: 0 });
  });
});

describe('previewGedcomUndo', () => {
  it('lists who goes, and who stays with the reason', async () => {
    const { ann, tree, importPath } = await createImport();
    await tree.addParent('Annika Holm', 'Kit');

    const { body } = await ann.get(`${importPath}/undo-preview`);

    expect(body).toMatchObject({
      removedPeople: { count: 2, items: [{ name: 'Søren Holm' }, { name: 'Ida Holm' }] },
      keptPeople: { count: 1, items: [{ name: 'Annika Holm', reason: 'linked' }] },
    });
  });

  it('refuses a member who is neither the importer nor an admin', async () => {
    const { ben, importPath } = await createImport();

    expect((await ben.get(`${importPath}/undo-preview`)).status).toBe(403);
  });
});
