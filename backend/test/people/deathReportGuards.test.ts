import { describe, expect, it } from 'vitest';
import { selectEligibleConfirmers } from '../../src/services/people/deathReportRules.js';
import { createTestApp, createTestFamily } from '../support/testApp.js';
import {
  advanceDays,
  createProfile,
  createTreeBuilder,
  fetchProfile,
  finalizeDeath,
  joinByInvite,
  sealCapsule,
} from './support.js';

/** The admin Ann, her child with a descendants journal and a capsule, and one other member, Mal. */
async function createSmallFamily() {
  const app = await createTestApp();
  const ann = await app.addMember('Ann');
  const { familyId, familyPath } = ann;
  const mal = await app.addMember('Mal', { familyId });
  const childId = await createProfile(ann, 'Child', 'child');
  await createTreeBuilder(ann, [{ name: 'Child', personId: childId }]).addParent('Ann', 'Child');
  const journal = { title: 'For later', bodyHtml: '<p>Dear child</p>', visibility: 'descendants' };
  const journalPath = `/api/journals/${(await ann.post(`${familyPath}/journals`, journal)).body.id}`;
  const capsulePath = await sealCapsule(app, ann, childId);
  const reportPath = `/api/people/${ann.personId}/death-report`;
  return {
    ...{ app, ann, mal, childId, familyPath, journalPath, capsulePath, reportPath },
    reportAnn: () => mal.post(reportPath, { deathDate: '2027-05-30' }),
    fetchAnn: () => fetchProfile(mal, ann.personId),
    inviteChild: (inviter) => inviter.post(`${familyPath}/invites`, { relationType: 'self', relatedPersonId: childId }),
  };
}

describe('a false death report', () => {
  it('gives its reporter no secret, and no role that outlasts the reversal', async () => {
    const family = await createSmallFamily();
    const { app, ann, mal, childId, familyPath, journalPath, capsulePath, reportPath, fetchAnn, inviteChild } = family;
    const annPath = `${familyPath}/members/${ann.userId}`;
    await family.reportAnn();
    const second = await joinByInvite(app, mal, 'Second');
    expect((await second.post(`${reportPath}/confirmation`)).status).toBe(403);
    await advanceDays(app, 7);
    expect((await fetchAnn()).kind).toBe('member');

    await advanceDays(app, 23);
    expect((await fetchAnn()).kind).toBe('memorial');
    await mal.patch(`${familyPath}/members/${second.userId}`, { isAdmin: true });
    await mal.put(`/api/people/${childId}/guardians/${second.userId}`);
    for (const attacker of [mal, second]) {
      expect(await fetchProfile(ann, attacker.personId)).toMatchObject({ isAdmin: true });
      expect((await inviteChild(attacker)).body.code).toBe('GUARDIAN_PROVISIONAL');
      const merge = await attacker.post(`/api/people/${attacker.personId}/merge`, { duplicatePersonId: childId });
      expect(merge.body.code).toBe('GUARDIAN_PROVISIONAL');
      expect((await attacker.get(journalPath)).status).toBe(404);
      expect((await attacker.get(capsulePath)).status).toBe(404);
      expect((await attacker.delete(annPath)).body.code).toBe('MEMBER_REPORTED_DEAD');
      expect((await attacker.patch(annPath, { isAdmin: false })).body.code).toBe('MEMBER_REPORTED_DEAD');
    }

    await ann.delete(reportPath);
    const { items: people } = (await ann.get(`${familyPath}/people`)).body;
    expect(people.filter((person) => person.isAdmin)).toMatchObject([{ name: 'Ann', kind: 'member' }]);
    expect(people.flatMap((person) => person.guardianIds)).toEqual([ann.userId]);
  });

  it('sends the holder 3 mails for 200 reports and withdrawals across a block', async () => {
    const { app, ann, mal, reportPath, reportAnn } = await createSmallFamily();
    app.block(ann, mal);

    for (let count = 0; count < 200; count++) {
      await reportAnn();
      await mal.delete(reportPath);
    }

    expect(app.mail.sent.filter(({ to }) => to === ann.email)).toHaveLength(3);
  });

  it('is listed in the holder’s account', async () => {
    const { ann, reportAnn } = await createSmallFamily();

    await reportAnn();

    const { deathReports } = (await ann.get('/api/account')).body;
    expect(deathReports).toMatchObject([{ personId: ann.personId, reporterName: 'Mal', isFinal: false }]);
  });

  it('ends when a holder who had left accepts an invite', async () => {
    const { app, ann, ben, cleo, dan, familyPath } = await createTestFamily();
    await ann.delete(`${familyPath}/members/${ben.userId}`);
    await finalizeDeath(app, ben, cleo, dan);
    const { body: invite } = await ann.post(`${familyPath}/invites`, { relationType: 'child' });

    await ben.post('/api/invite-acceptances', {
      invite: { token: invite.url.split('/').at(-1) },
      profile: { name: 'Ben' },
    });

    expect(await fetchProfile(ann, ben.personId)).toMatchObject({ kind: 'member', deathDate: null, deathReport: null });
  });

  it('does not open a capsule that is addressed to the holder', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const capsulePath = await sealCapsule(app, dan, ann.personId);
    await finalizeDeath(app, ann, ben, cleo);

    await advanceDays(app, 100);

    expect((await ben.get(capsulePath)).status).toBe(404);
  });
});

describe('a death report without an eligible confirmer', () => {
  it.each([
    [29, 'member'],
    [30, 'memorial'],
  ])('after %i days leaves the kind %s', async (dayCount, expected) => {
    const { app, reportAnn, fetchAnn } = await createSmallFamily();
    await reportAnn();

    await advanceDays(app, dayCount);

    expect((await fetchAnn()).kind).toBe(expected);
  });

  it('mails the holder at the report and in each of the next 4 weeks', async () => {
    const { app, ann, reportAnn } = await createSmallFamily();
    await reportAnn();

    for (let day = 0; day < 40; day++) await advanceDays(app, 1);

    expect(app.mail.sent.filter(({ to }) => to === ann.email)).toHaveLength(5);
  });
});

describe('the confirmer', () => {
  it('is refused if they joined after the report', async () => {
    const { app, ann, reportPath, reportAnn } = await createSmallFamily();
    await reportAnn();
    const newcomer = await app.addMember('Newcomer', { familyId: ann.familyId });

    expect((await newcomer.post(`${reportPath}/confirmation`)).status).toBe(403);
  });

  it.each([
    [29, 403],
    [30, 200],
  ])('whom the reporter invited %i days before gets %i', async (dayCount, expected) => {
    const { app, mal, reportPath, reportAnn } = await createSmallFamily();
    const invitee = await joinByInvite(app, mal, 'Invitee');
    await advanceDays(app, dayCount);
    await reportAnn();

    expect((await invitee.post(`${reportPath}/confirmation`)).status).toBe(expected);
  });

  it.each([
    [['reporter>a', 'a>b'], []],
    [['a>reporter'], ['b']],
    [['a>reporter', 'a>b'], []],
    [
      ['holder>reporter', 'holder>a'],
      ['a', 'b'],
    ],
  ])('after the recent invites %j is one of %j', (invites, expected) => {
    const invitations = invites
      .map((invite) => invite.split('>'))
      .map(([inviterId, inviteeId]) => ({ inviterId, inviteeId }));
    const parties = { holderId: 'holder', reporterId: 'reporter' };

    expect(selectEligibleConfirmers(['holder', 'reporter', 'a', 'b'], parties, invitations)).toEqual(expected);
  });
});

describe('a guardian who gained the role by removing a member', () => {
  async function createInheritedChild() {
    const family = await createTestFamily();
    const { app, ann, ben, familyPath } = family;
    const childId = await createProfile(ben, 'Child', 'child');
    const capsulePath = await sealCapsule(app, ben, childId);
    await ann.delete(`${familyPath}/members/${ben.userId}`);
    return { ...family, childId, capsulePath };
  }

  it.each([
    [89, 409],
    [90, 200],
  ])('after %i days gets %i for an invite', async (dayCount, expected) => {
    const { app, ann, childId, familyPath } = await createInheritedChild();

    await advanceDays(app, dayCount);

    const invite = await ann.post(`${familyPath}/invites`, { relationType: 'self', relatedPersonId: childId });
    expect(invite.status).toBe(expected);
  });

  it.each([
    [89, 404],
    [90, 200],
  ])('after %i days gets %i for the child’s capsule', async (dayCount, expected) => {
    const { app, ann, capsulePath } = await createInheritedChild();

    await advanceDays(app, dayCount);

    expect((await ann.get(capsulePath)).status).toBe(expected);
  });

  it('cannot gain a lasting guardianship by merging in a profile of their own', async () => {
    const { ann, childId } = await createInheritedChild();
    const duplicatePersonId = await createProfile(ann, 'Copy', 'child');

    expect((await ann.post(`/api/people/${childId}/merge`, { duplicatePersonId })).body.code).toBe(
      'GUARDIAN_PROVISIONAL',
    );
  });

  it('cannot turn the profile into a placeholder', async () => {
    const { ann, childId } = await createInheritedChild();

    expect((await ann.patch(`/api/people/${childId}`, { kind: 'placeholder' })).body.code).toBe('GUARDIAN_PROVISIONAL');
  });
});
