import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { requireTreeCapacity } from '../../src/services/people/profiles.js';
import { recordChanges } from '../support/changes.js';
import { createTestFamily } from '../support/testApp.js';
import { createProfile, fetchProfile, fetchRelations } from './support.js';

describe('profiles', () => {
  it('omits placeholders from the directory', async () => {
    const { ann, familyPath } = await createTestFamily();
    await createProfile(ann, 'Ancestor', 'placeholder');
    await createProfile(ann, 'Rex', 'pet');

    const { body } = await ann.get(`${familyPath}/people`);

    expect(body.items.map((person) => person.name)).toEqual(['Ann', 'Ben', 'Cleo', 'Dan', 'Rex']);
  });

  it('counts added and deleted people toward the tree’s limit', async () => {
    const { app, ann, familyId } = await createTestFamily();
    await createProfile(ann, 'Kept', 'placeholder');
    await ann.delete(`/api/people/${await createProfile(ann, 'Deleted', 'placeholder')}`);
    const remainingCount = LIMITS.treePersonCount - 5;

    expect(() => requireTreeCapacity(app.context, familyId, remainingCount)).not.toThrow();
    expect(() => requireTreeCapacity(app.context, familyId, remainingCount + 1)).toThrow(/exceeds the limit/);
  });

  it('refuses an admin’s edit of another member', async () => {
    const { ann, ben } = await createTestFamily();

    const { status } = await ann.patch(`/api/people/${ben.personId}`, { name: 'Benjamin' });

    expect(status).toBe(403);
  });

  it('refuses an edit of a managed profile by a member who is not its guardian', async () => {
    const { ann, ben } = await createTestFamily();
    const childId = await createProfile(ben, 'Kit', 'child');

    const { status } = await ann.patch(`/api/people/${childId}`, { name: 'Kitty' });

    expect(status).toBe(403);
  });

  it('makes the member who turns a placeholder into a memorial its guardian', async () => {
    const { ann, ben } = await createTestFamily();
    const personId = await createProfile(ann, 'Gran', 'placeholder');

    const { body } = await ben.patch(`/api/people/${personId}`, { kind: 'memorial' });

    expect(body).toMatchObject({ isDeceased: true, deathDate: null, guardianIds: [ben.userId] });
  });

  it('keeps the fields that the request omits', async () => {
    const { ann } = await createTestFamily();
    const personId = await createProfile(ann, 'Gran', 'memorial', { birthDate: '1931', deathDate: '2020-03' });

    const { body } = await ann.patch(`/api/people/${personId}`, { bio: 'Teacher' });

    expect(body).toMatchObject({ name: 'Gran', birthDate: '1931', deathDate: '2020-03', bio: 'Teacher' });
  });

  it('refuses a death date on an account holder’s own profile', async () => {
    const { ann } = await createTestFamily();

    const { status } = await ann.patch(`/api/people/${ann.personId}`, { deathDate: '2020' });

    expect(status).toBe(403);
  });

  it.each([
    [{ birthDate: '1950-06', deathDate: '1950-05-31' }, 'DEATH_BEFORE_BIRTH'],
    [{ birthDate: '2027-07' }, 'DATE_IN_FUTURE'],
  ])('refuses the dates %o with %s', async (dates, expectedCode) => {
    const { ann, familyPath } = await createTestFamily();

    const { body } = await ann.post(`${familyPath}/people`, { name: 'Gran', kind: 'placeholder', ...dates });

    expect(body.code).toBe(expectedCode);
  });

  it('deletes a child profile whose card is only scheduled', async () => {
    const { ann } = await createTestFamily();
    const childId = await createProfile(ann, 'Kit', 'child', { birthDate: '2020-10-01' });

    await ann.delete(`/api/people/${childId}`);

    expect(await fetchRelations(ann)).not.toHaveProperty('Kit');
  });

  it('refuses to delete a person about whom there is an answer', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    const subjectPersonId = await createProfile(ann, 'Gran', 'placeholder');
    await ben.post(`${familyPath}/answers`, { promptId: 'childhood-kitchen', subjectPersonId, text: 'Bread.' });

    const { body } = await ann.delete(`/api/people/${subjectPersonId}`);

    expect(body.code).toBe('PERSON_HAS_CONTENT');
  });

  it('emits "resource:changed" to the members after an edit', async () => {
    const { app, ann, ben } = await createTestFamily();
    const listChanges = recordChanges(app);

    await ann.patch(`/api/people/${ann.personId}`, { name: 'Annie' });

    expect(listChanges(ben)).toContainEqual(expect.objectContaining({ type: 'person', id: ann.personId }));
  });
});

describe('guardians', () => {
  async function createSharedChild() {
    const family = await createTestFamily();
    const childId = await createProfile(family.ann, 'Kit', 'child');
    const getPath = (member) => `/api/people/${childId}/guardians/${member.userId}`;
    await family.ann.put(getPath(family.ben));
    return { ...family, childId, getPath };
  }

  it('lets an added guardian edit the profile', async () => {
    const { ben, childId } = await createSharedChild();

    expect((await fetchProfile(ben, childId)).canEdit).toBe(true);
  });

  it('refuses a member who adds themselves', async () => {
    const { cleo, getPath } = await createSharedChild();

    expect((await cleo.put(getPath(cleo))).status).toBe(403);
  });

  it('refuses to remove another guardian', async () => {
    const { ann, ben, getPath } = await createSharedChild();

    expect((await ann.delete(getPath(ben))).status).toBe(403);
  });

  it('rejects the kind "placeholder" while the profile has other guardians', async () => {
    const { ben, childId } = await createSharedChild();

    expect((await ben.patch(`/api/people/${childId}`, { kind: 'placeholder' })).body.code).toBe('HAS_OTHER_GUARDIANS');
  });

  it('keeps the last guardian', async () => {
    const { ann, ben, getPath } = await createSharedChild();
    await ann.delete(getPath(ann));

    expect((await ben.delete(getPath(ben))).body.code).toBe('LAST_GUARDIAN');
  });
});
