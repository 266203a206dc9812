import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { createProfile, createTreeBuilder, fetchProfile, fetchRelations, fetchTree } from './support.js';

const mergePeople = (member, personId, duplicatePersonId) =>
  member.post(`/api/people/${personId}/merge`, { duplicatePersonId });

describe('merging people', () => {
  it('moves the duplicate’s relationships without repeating one', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    await tree.addParent('Mum', 'Ann');
    await tree.addPartner('Mum', 'Dad');
    await tree.addParent('Mother', 'Ann');
    await tree.addPartner('Dad', 'Mother');
    await tree.addParent('Mother', 'Eve');

    await mergePeople(ann, tree.ids.Mum, tree.ids.Mother);

    expect((await fetchTree(ann)).relationships).toHaveLength(3);
    expect((await fetchRelations(ann)).Eve).toBe('sibling');
  });

  it('keeps the person with the account, whichever is named first', async () => {
    const { ann, ben } = await createTestFamily();
    const placeholderId = await createProfile(ann, 'Benjamin', 'placeholder');

    const { body } = await mergePeople(ann, placeholderId, ben.personId);

    expect(body).toMatchObject({ id: ben.personId, name: 'Ben' });
  });

  it('copies no deathDate to an account holder', async () => {
    const { ann } = await createTestFamily();
    const placeholderId = await createProfile(ann, 'Anne', 'placeholder', { birthDate: '1950', deathDate: '2020' });

    const { body } = await mergePeople(ann, ann.personId, placeholderId);

    expect(body).toMatchObject({ birthDate: '1950', deathDate: null, isDeceased: false });
  });

  it('refuses two accounts', async () => {
    const { ann, ben } = await createTestFamily();

    expect((await mergePeople(ann, ann.personId, ben.personId)).body.code).toBe('MERGE_TWO_ACCOUNTS');
  });

  it('refuses an ancestor and their descendant', async () => {
    const { ann } = await createTestFamily();
    const tree = createTreeBuilder(ann);
    await tree.addParent('Gran', 'Mother');
    await tree.addParent('Mother', 'Ann');

    expect((await mergePeople(ann, ann.personId, tree.ids.Gran)).body.code).toBe('RELATIONSHIP_CYCLE');
  });

  it('grants no guardianship of a profile that the caller does not manage', async () => {
    const { ben, cleo } = await createTestFamily();
    const childId = await createProfile(ben, 'Kit', 'child');
    const copyId = await createProfile(cleo, 'Kit', 'child');

    await mergePeople(cleo, childId, copyId);

    expect((await fetchProfile(ben, childId)).guardianIds).toEqual([ben.userId]);
  });

  it('keeps the answer of a blocked author hidden and unchanged', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const keptId = await createProfile(ann, 'Gran', 'placeholder');
    const duplicateId = await createProfile(ann, 'Granny', 'placeholder');
    await ben.post(`${familyPath}/answers`, {
      promptId: 'childhood-kitchen',
      subjectPersonId: duplicateId,
      text: 'Bread.',
    });
    app.block(ben, ann);

    await mergePeople(ann, keptId, duplicateId);

    expect((await ben.get(`${familyPath}/answers`)).body.items).toMatchObject([{ subjectPersonId: keptId }]);
    expect((await ann.get(`${familyPath}/answers`)).body.items).toEqual([]);
  });

  it('moves an entry on the duplicate’s open card to the kept one, hidden until delivery', async () => {
    const { app, ann, cleo, familyId, familyPath } = await createTestFamily();
    const kit = await app.addMember('Kit', { familyId, birthDate: '2009-06-04' });
    const childId = await createProfile(ann, 'Kit', 'child', { birthDate: '2009-06-04' });
    const cards = (await cleo.get(`${familyPath}/cards`)).body.items;
    const getCardPath = (personId) => `/api/cards/${cards.find((card) => card.recipientPersonId === personId).id}`;
    await cleo.post(`${getCardPath(childId)}/entries`, { kind: 'text', text: 'Surprise' });

    await mergePeople(ann, kit.personId, childId);
    const keptCardPath = getCardPath(kit.personId);
    const beforeDelivery = await kit.get(keptCardPath);
    await app.setTime('2027-06-04T08:00:00.000Z');

    expect(beforeDelivery.status).toBe(404);
    expect((await kit.get(keptCardPath)).body.entries.map((entry) => entry.text)).toContain('Surprise');
  });

  it('keeps a biography edit of the duplicate when both have that chapter', async () => {
    const { ann, familyPath } = await createTestFamily();
    const personIds = [await createProfile(ann, 'Gran', 'memorial'), await createProfile(ann, 'Granny', 'memorial')];
    for (const [index, subjectPersonId] of personIds.entries()) {
      const { body } = await ann.post(`${familyPath}/answers`, {
        promptId: 'school-walk',
        subjectPersonId,
        text: 'Far.',
      });
      const sections = [{ answerId: body.id, isIncluded: true, text: `Edit ${index}` }];
      await ann.patch(`/api/people/${subjectPersonId}/biography/chapters/school`, { revision: 1, sections });
    }

    await mergePeople(ann, personIds[0], personIds[1]);

    const { body } = await ann.get(`/api/people/${personIds[0]}/biography`);
    expect(body.chapters[0].sections).toMatchObject([
      { text: 'Edit 0', state: 'included' },
      { text: 'Edit 1', state: 'excluded' },
    ]);
  });
});
