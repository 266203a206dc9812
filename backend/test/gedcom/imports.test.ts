import { describe, expect, it } from 'vitest';
import { createProfile, createTreeBuilder, fetchRelations, fetchTree } from '../people/support.js';
import { createTestApp, createTestFamily } from '../support/testApp.js';
import { buildGedcom, importFile, previewFile, SMALL_FAMILY_FILE } from './support.js';

async function createImporter() {
  return (await createTestApp()).addMember('Ann');
}

/** The placeholders and edges of a tree, by name. */
function describeTree({ people, relationships }) {
  const getName = (id) => people.find((person) => person.id === id).name;
  return {
    people: people
      .filter((person) => person.kind === 'placeholder')
      .map(({ name, birthDate, deathDate, isDeceased }) => ({ name, birthDate, deathDate, isDeceased })),
    edges: relationships
      .map((edge) => [edge.type, getName(edge.fromPersonId), getName(edge.toPersonId), edge.coupleStatus].join())
      .sort(),
  };
}

describe('GEDCOM import', () => {
  it('returns the person and edge counts in a preview', async () => {
    const ann = await createImporter();

    const { body } = await previewFile(ann, SMALL_FAMILY_FILE);

    expect(body).toMatchObject({ personCount: 3, parentEdgeCount: 2, partnerEdgeCount: 1 });
  });

  it('inserts no person for a preview', async () => {
    const ann = await createImporter();

    await previewFile(ann, SMALL_FAMILY_FILE);

    expect((await fetchTree(ann)).people).toHaveLength(1);
  });

  it('refuses an empty file', async () => {
    const { body } = await previewFile(await createImporter(), '');

    expect(body.code).toBe('NOT_A_GEDCOM_FILE');
  });

  it('creates no card for an imported birth date', async () => {
    const ann = await createImporter();

    await importFile(ann, SMALL_FAMILY_FILE);

    expect((await ann.get(`${ann.familyPath}/cards`)).body.items).toEqual([]);
  });

  it('joins the file to the tree through a match', async () => {
    const ann = await createImporter();

    await importFile(ann, SMALL_FAMILY_FILE, [{ index: 2, personId: ann.personId }]);

    expect(await fetchRelations(ann)).toEqual({ Ann: 'self', 'Søren Holm': 'parent', 'Ida Holm': 'parent' });
  });

  it('suggests a person with the same first name and birth date', async () => {
    const ann = await createImporter();
    const personId = await createProfile(ann, 'Søren Berg', 'placeholder', { birthDate: '1950-06-04' });

    const { body } = await previewFile(ann, SMALL_FAMILY_FILE);

    expect(body.matches).toMatchObject([{ index: 0, personId }]);
  });

  it('suggests no namesake with another birth year', async () => {
    const ann = await createImporter();
    await createProfile(ann, 'Søren Holm', 'placeholder', { birthDate: '1980' });

    expect((await previewFile(ann, SMALL_FAMILY_FILE)).body.matches).toEqual([]);
  });

  it.each([
    ['a living member', (ann) => ann.patch(`/api/people/${ann.personId}`, { name: 'John Smith' })],
    ['a placeholder without dates', (ann) => createProfile(ann, 'John Smith', 'placeholder')],
    ['someone born after that', (ann) => createProfile(ann, 'John Smith', 'memorial', { birthDate: '1950' })],
    ['someone who died in another year', (ann) => createProfile(ann, 'John Smith', 'memorial', { deathDate: '1990' })],
  ])('does not match a record that died in 1851 to %s', async (_title, addNamesake) => {
    const ann = await createImporter();
    await addNamesake(ann);

    const { body } = await previewFile(
      ann,
      buildGedcom(['0 @I1@ INDI', '1 NAME John /Smith/', '1 DEAT', '2 DATE 1851']),
    );

    expect(body.matches).toEqual([]);
  });

  it('warns about a parent who is also a partner, and keeps the link', async () => {
    const file = SMALL_FAMILY_FILE.replace('0 TRLR', '0 @F2@ FAM\n1 HUSB @I1@\n1 WIFE @I3@\n0 TRLR');

    const { body } = await previewFile(await createImporter(), file);

    expect(body).toMatchObject({
      partnerEdgeCount: 2,
      warnings: [{ code: 'impossibleLink', examples: ['Søren Holm – Annika Holm'] }],
    });
  });

  it('warns when a match makes a parent and their child siblings', async () => {
    const ann = await createImporter();
    await importFile(ann, SMALL_FAMILY_FILE);
    const siblings = ['0 @S1@ INDI', '1 NAME Søren /Holm/', '0 @S2@ INDI', '1 NAME Annika /Holm/'];
    const parent = ['0 @S3@ INDI', '1 NAME Karl /Holm/', '0 @F1@ FAM', '1 HUSB @S3@', '1 CHIL @S1@', '1 CHIL @S2@'];

    const { body } = await previewFile(ann, buildGedcom([...siblings, ...parent]));

    expect(body.warnings).toEqual([{ code: 'impossibleMatch', count: 1, examples: ['Søren Holm – Annika Holm'] }]);
  });

  it('skips the links past personLinkCount with a warning', async () => {
    const indexes = Array.from({ length: 502 }, (_item, index) => index);
    const people = indexes.flatMap((index) => [`0 @I${index}@ INDI`, `1 NAME P${index}`]);
    const family = ['0 @F1@ FAM', '1 HUSB @I0@', ...indexes.slice(1).map((index) => `1 CHIL @I${index}@`)];

    const { body } = await previewFile(await createImporter(), buildGedcom([...people, ...family]));

    expect(body).toMatchObject({ parentEdgeCount: 500, warnings: [{ code: 'tooManyLinks', count: 1 }] });
  });

  it('adds nothing when the same file is imported with its suggested matches', async () => {
    const ann = await createImporter();
    await importFile(ann, SMALL_FAMILY_FILE, [{ index: 2, personId: ann.personId }]);
    const expected = await fetchTree(ann);
    const { body: preview } = await previewFile(ann, SMALL_FAMILY_FILE);

    await ann.post(`/api/gedcom-imports/${preview.id}/commit`, { matches: preview.matches });

    expect(await fetchTree(ann)).toEqual(expected);
  });

  it('imports nothing when the matches would form a cycle', async () => {
    const ann = await createImporter();
    const tree = createTreeBuilder(ann);
    await tree.addParent('Mother', 'Ann');
    const matches = [
      { index: 0, personId: ann.personId },
      { index: 2, personId: tree.ids.Mother },
    ];

    const { body } = await importFile(ann, SMALL_FAMILY_FILE, matches);

    expect(body.code).toBe('GEDCOM_MATCH_CYCLE');
    expect((await fetchTree(ann)).people).toHaveLength(2);
  });

  it('refuses a second commit', async () => {
    const ann = await createImporter();
    const { body } = await importFile(ann, SMALL_FAMILY_FILE);

    expect((await ann.post(`/api/gedcom-imports/${body.id}/commit`)).body.code).toBe('GEDCOM_ALREADY_IMPORTED');
  });

  it('hides a preview from other members', async () => {
    const { ann, ben } = await createTestFamily();
    const { body } = await previewFile(ben, SMALL_FAMILY_FILE);

    expect((await ann.post(`/api/gedcom-imports/${body.id}/commit`)).status).toBe(404);
  });

  it('restores the tree on undo', async () => {
    const ann = await createImporter();
    await createTreeBuilder(ann).addPartner('Ann', 'Sam');
    const expected = await fetchTree(ann);
    const { body } = await importFile(ann, SMALL_FAMILY_FILE, [{ index: 2, personId: ann.personId }]);

    await ann.delete(`/api/gedcom-imports/${body.id}`);

    expect(await fetchTree(ann)).toEqual(expected);
  });

  it('keeps an imported person into whom someone was merged on undo', async () => {
    const ann = await createImporter();
    const { body } = await importFile(ann, SMALL_FAMILY_FILE);
    const tree = createTreeBuilder(ann);
    await tree.addParent('Dad', 'Ann');
    await ann.post(`/api/people/${(await fetchTree(ann)).people[1].id}/merge`, { duplicatePersonId: tree.ids.Dad });

    await ann.delete(`/api/gedcom-imports/${body.id}`);

    expect(await fetchRelations(ann)).toEqual({ Ann: 'self', 'Søren Holm': 'parent' });
  });

  it('keeps an imported person about whom there is an answer on undo', async () => {
    const ann = await createImporter();
    const { body } = await importFile(ann, SMALL_FAMILY_FILE);
    const subjectPersonId = (await fetchTree(ann)).people[1].id;
    await ann.post(`${ann.familyPath}/answers`, { promptId: 'work-day', subjectPersonId, text: 'He fished.' });

    await ann.delete(`/api/gedcom-imports/${body.id}`);

    expect(Object.keys(await fetchRelations(ann))).toEqual(['Ann', 'Søren Holm']);
  });
});

describe('GEDCOM export', () => {
  it('gives the same tree when it is imported', async () => {
    const { ann, outsider } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    tree.ids.Kit = await createProfile(ann, 'Kit @@ Ann/Marie Ørn', 'placeholder', { birthDate: '--02-29' });
    tree.ids.Pat = await createProfile(ann, 'Pat', 'placeholder', { birthDate: '1931-03', isDeceased: true });
    await tree.addPartner('Pat', 'Sam', { coupleStatus: 'former' });
    await tree.addPartner('Pat', 'Lee', { coupleStatus: 'married' });
    await tree.addPartner('Sam', 'Max', { coupleStatus: 'partnered' });
    for (const parentName of ['Pat', 'Sam', 'Lee', 'Donor']) await tree.addParent(parentName, 'Kit');
    const { people, edges } = describeTree(await fetchTree(ann));

    await importFile(outsider, (await ann.get(`${ann.familyPath}/gedcom`)).bytes);

    expect(describeTree(await fetchTree(outsider))).toEqual({ people: expect.arrayContaining(people), edges });
  });
});
