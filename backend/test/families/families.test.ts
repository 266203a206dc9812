import { describe, expect, it } from 'vitest';
import { createAccount } from '../support/mail.js';
import { createTestApp, createTestFamily } from '../support/testApp.js';

async function findPerson(member, personId) {
  return (await member.get(`${member.familyPath}/people`)).body.items.find((person) => person.id === personId);
}

describe('families', () => {
  it('makes the creator its admin', async () => {
    const account = await createAccount(await createTestApp(), 'ann@example.com');

    const { body } = await account.post('/api/families', { name: 'The Oaks', profile: { name: 'Ann Oak' } });

    expect(body).toMatchObject({ familyName: 'The Oaks', isAdmin: true });
  });

  it('copies the profile into a second family', async () => {
    const { ben } = await createTestFamily();

    const { body } = await ben.post('/api/families', { name: 'The In-laws' });

    expect((await ben.get(`/api/families/${body.familyId}/people`)).body.items).toMatchObject([{ name: 'Ben' }]);
  });

  it('lets only an admin rename it', async () => {
    const { ann, ben, familyPath } = await createTestFamily();

    expect((await ben.patch(familyPath, { name: 'Mine' })).status).toBe(403);
    expect((await ann.patch(familyPath, { name: 'Ours' })).status).toBe(200);
  });

  it('revokes a removed member’s access immediately', async () => {
    const { ann, ben, familyPath } = await createTestFamily();

    await ann.delete(`${familyPath}/members/${ben.userId}`);

    expect((await ben.get(`${familyPath}/posts`)).status).toBe(404);
  });

  it('keeps the Person of a member who leaves, with userId null', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await ben.post(`${familyPath}/posts`, { text: 'Goodbye', audience: 'all' });

    await ben.delete(`${familyPath}/members/${ben.userId}`);

    expect(await findPerson(ann, ben.personId)).toMatchObject({ name: 'Ben', userId: null });
  });

  it('keeps the posts of a member who leaves', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await ben.post(`${familyPath}/posts`, { text: 'Goodbye', audience: 'all' });

    await ben.delete(`${familyPath}/members/${ben.userId}`);

    expect((await ann.get(`${familyPath}/posts`)).body.items).toHaveLength(1);
  });

  it('refuses to let the last admin leave', async () => {
    const { ann, familyPath } = await createTestFamily();

    expect((await ann.delete(`${familyPath}/members/${ann.userId}`)).body.code).toBe('LAST_ADMIN');
  });

  it('lets the admin leave after promoting another', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await ann.patch(`${familyPath}/members/${ben.userId}`, { isAdmin: true });

    expect((await ann.delete(`${familyPath}/members/${ann.userId}`)).status).toBe(200);
  });

  it('transfers a leaving member’s sole guardianship to an admin', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    const { body: child } = await ben.post(`${familyPath}/people`, { name: 'Lily', kind: 'child' });

    await ben.delete(`${familyPath}/members/${ben.userId}`);

    expect((await findPerson(ann, child.id)).guardianIds).toEqual([ann.userId]);
  });
});
