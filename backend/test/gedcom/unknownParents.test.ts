import { describe, expect, it } from 'vitest';
import { fetchProfile, fetchRelations } from '../people/support.js';
import { createTestFamily } from '../support/testApp.js';
import { buildGedcom, importFile, previewFile, SMALL_FAMILY_FILE } from './support.js';

/** Ann and her sibling Eve, joined by an unknown parent. */
async function createSiblings() {
  const { ann } = await createTestFamily();
  const relative = { name: 'Eve', kind: 'placeholder' };
  const { body: eve } = await ann.post(`/api/people/${ann.personId}/relatives`, { relation: 'sibling', relative });
  const listParentNames = async (personId) =>
    (await fetchProfile(ann, personId)).relatives.map(({ person }) => person.name).sort();
  return { ann, eveId: eve.id, listParentNames };
}

/** Ida, Karl and Otto, then the two children @I4@ and @I5@, with these FAM lines. */
function buildFile(familyLines) {
  const names = ['Ida', 'Karl', 'Otto', 'Ann', 'Eve'];
  return buildGedcom([...names.flatMap((name, index) => [`0 @I${index + 1}@ INDI`, `1 NAME ${name}`]), ...familyLines]);
}

const matchSiblings = (ann, eveId) => [
  { index: 3, personId: ann.personId },
  { index: 4, personId: eveId },
];

describe('an import into a tree with an unknown parent', () => {
  it('gives both parents to a sibling whom the file lacks', async () => {
    const { ann, eveId, listParentNames } = await createSiblings();

    await importFile(ann, SMALL_FAMILY_FILE, [{ index: 2, personId: ann.personId }]);

    expect(await listParentNames(ann.personId)).toEqual(['Ida Holm', 'Søren Holm']);
    expect(await listParentNames(eveId)).toEqual(['Ida Holm', 'Søren Holm']);
  });

  it('replaces it with the parent whom half siblings share', async () => {
    const { ann, eveId, listParentNames } = await createSiblings();
    const file = buildFile([
      ...['0 @F1@ FAM', '1 HUSB @I2@', '1 WIFE @I1@', '1 CHIL @I4@'],
      ...['0 @F2@ FAM', '1 HUSB @I3@', '1 WIFE @I1@', '1 CHIL @I5@'],
    ]);

    await importFile(ann, file, matchSiblings(ann, eveId));

    expect(await listParentNames(ann.personId)).toEqual(['Ida', 'Karl']);
    expect(await listParentNames(eveId)).toEqual(['Ida', 'Otto']);
  });

  it('keeps it if the file gives the siblings no shared parent', async () => {
    const { ann, eveId, listParentNames } = await createSiblings();
    const file = buildFile(['0 @F1@ FAM', '1 HUSB @I2@', '1 CHIL @I4@', '0 @F2@ FAM', '1 HUSB @I3@', '1 CHIL @I5@']);

    await importFile(ann, file, matchSiblings(ann, eveId));

    expect(await listParentNames(eveId)).toEqual(['Otto', 'Unknown parent']);
  });

  it('keeps it if the sibling is matched to a parent of the same name', async () => {
    const { ann, eveId, listParentNames } = await createSiblings();
    const file = buildFile(['0 @F1@ FAM', '1 HUSB @I2@', '1 WIFE @I5@', '1 CHIL @I4@']);

    await importFile(ann, file, matchSiblings(ann, eveId));

    expect(await listParentNames(ann.personId)).toEqual(['Eve', 'Karl', 'Unknown parent']);
  });

  it('keeps it while someone is invited to take it over', async () => {
    const { ann, eveId, listParentNames } = await createSiblings();
    const { body: tree } = await ann.get(`${ann.familyPath}/tree`);
    const relatedPersonId = tree.people.find(({ isUnknownParent }) => isUnknownParent).id;
    await ann.post(`${ann.familyPath}/invites`, { relationType: 'self', relatedPersonId });

    await importFile(ann, SMALL_FAMILY_FILE, [{ index: 2, personId: ann.personId }]);

    expect(await listParentNames(eveId)).toContain('Unknown parent');
  });

  it("keeps it when the file is the tree's own export", async () => {
    const { ann, eveId, listParentNames } = await createSiblings();
    const { body: preview } = await previewFile(ann, (await ann.get(`${ann.familyPath}/gedcom`)).body);

    await ann.post(`/api/gedcom-imports/${preview.id}/commit`, { matches: preview.matches });

    expect(await listParentNames(eveId)).toEqual(['Unknown parent']);
  });

  it('leaves the two as siblings when it is undone', async () => {
    const { ann } = await createSiblings();
    const { body } = await importFile(ann, SMALL_FAMILY_FILE, [{ index: 2, personId: ann.personId }]);

    await ann.delete(`/api/gedcom-imports/${body.id}`);

    expect((await fetchRelations(ann)).Eve).toBe('sibling');
  });
});
