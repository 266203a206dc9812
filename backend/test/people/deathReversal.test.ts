import { describe, expect, it } from 'vitest';
import { purgeTestAccount } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';
import { advanceDays, createProfile, fetchProfile, finalizeDeath, listNotificationKinds } from './support.js';

/** Ben becomes an admin through a report about Ann, and removes Dan, the only guardian of a child. */
async function createInterimRemoval() {
  const family = await createTestFamily();
  const { app, ann, ben, cleo, dan, familyPath } = family;
  const childId = await createProfile(dan, 'Child', 'child');
  await finalizeDeath(app, ann, ben, cleo);
  await ben.delete(`${familyPath}/members/${dan.userId}`);
  return { ...family, childId, reverseReport: () => ann.delete(`/api/people/${ann.personId}/death-report`) };
}

const listFamilyIds = async (member) =>
  (await member.get('/api/account')).body.memberships.map(({ familyId }) => familyId);

describe('reversing a death report', () => {
  it('restores a member whom the interim admin removed', async () => {
    const { dan, familyId, reverseReport } = await createInterimRemoval();

    await reverseReport();

    expect(await listFamilyIds(dan)).toEqual([familyId]);
  });

  it('notifies the restored member', async () => {
    const { dan, reverseReport } = await createInterimRemoval();

    await reverseReport();

    expect(await listNotificationKinds(dan)).toContain('membershipRestored');
  });

  it('returns the restored member’s child to them alone', async () => {
    const { ann, dan, childId, reverseReport } = await createInterimRemoval();

    await reverseReport();

    expect((await fetchProfile(ann, childId)).guardianIds).toEqual([dan.userId]);
  });

  it('gives the child to the holder if the removed member has deleted their account', async () => {
    const { app, ann, dan, childId, reverseReport } = await createInterimRemoval();
    await purgeTestAccount(app, dan);

    await reverseReport();

    expect((await fetchProfile(ann, childId)).guardianIds).toEqual([ann.userId]);
  });

  it('does not restore a member who joined again and then left', async () => {
    const { cleo, dan, familyPath, reverseReport } = await createInterimRemoval();
    const { body: invite } = await cleo.post(`${familyPath}/invites`, { relationType: 'partner' });
    const acceptance = { invite: { token: invite.url.split('/').at(-1) }, profile: { name: 'Dan' } };
    await dan.post('/api/invite-acceptances', acceptance);
    await dan.delete(`${familyPath}/members/${dan.userId}`);

    await reverseReport();

    expect(await listFamilyIds(dan)).toEqual([]);
  });

  it('does not restore a member whom another admin removed', async () => {
    const { app, ann, ben, cleo, dan, familyPath } = await createTestFamily();
    await finalizeDeath(app, ben, ann, cleo);
    await ann.delete(`${familyPath}/members/${dan.userId}`);

    await ben.delete(`/api/people/${ben.personId}/death-report`);

    expect(await listFamilyIds(dan)).toEqual([]);
  });
});

describe('a memorial whose reporter and confirmer have left', () => {
  it('passes the admin role and the guardianships to another member', async () => {
    const { app, ann, ben, cleo, dan, familyPath } = await createTestFamily();
    const childId = await createProfile(ann, 'Child', 'child');
    await ben.post(`/api/people/${ann.personId}/death-report`, { deathDate: '2027-05-30' });
    await cleo.post(`/api/people/${ann.personId}/death-report/confirmation`);
    for (const member of [ben, cleo]) await member.delete(`${familyPath}/members/${member.userId}`);

    await advanceDays(app, 7);

    expect((await fetchProfile(dan, dan.personId)).isAdmin).toBe(true);
    expect((await fetchProfile(dan, childId)).guardianIds).toContain(dan.userId);
  });
});

describe('a holder who is no longer a member', () => {
  it('is told to ask for an invite when they cancel the report by its link', async () => {
    const { app, ann, ben, cleo, familyPath } = await createTestFamily();
    await ann.delete(`${familyPath}/members/${ben.userId}`);
    await finalizeDeath(app, ben, ann, cleo);
    const [path] = app.mail.sent.findLast(({ to }) => to === ben.email).text.match(/\/death-reports\/[\w-]+/);

    expect((await app.anonymous.post(path)).body).toContain('ask any relative in it to invite you');
  });
});
