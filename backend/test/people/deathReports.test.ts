import { describe, expect, it } from 'vitest';
import { findPerson } from '../../src/db/repositories/people.js';
import { createTestFamily } from '../support/testApp.js';
import {
  AFTER_OBJECTION_PERIOD,
  createProfile,
  fetchProfile,
  finalizeDeath,
  listNotificationKinds,
} from './support.js';

async function createReportedFamily() {
  const family = await createTestFamily();
  const reportPath = `/api/people/${family.ann.personId}/death-report`;
  await family.ben.post(reportPath, { deathDate: '2027-05-30' });
  return { ...family, reportPath, fetchHolder: () => fetchProfile(family.dan, family.ann.personId) };
}

describe('death reports', () => {
  it('makes a memorial of a confirmed report after seven days', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();

    await finalizeDeath(app, ann, ben, cleo);

    const expected = { kind: 'memorial', deathDate: '2027-05-30', guardianIds: [ben.userId, cleo.userId] };
    expect(await fetchProfile(ben, ann.personId)).toMatchObject(expected);
  });

  it('sets no death date before seven days have passed', async () => {
    const { app, cleo, reportPath, fetchHolder } = await createReportedFamily();
    await cleo.post(`${reportPath}/confirmation`);

    await app.setTime('2027-06-08T11:59:59.000Z');

    expect(await fetchHolder()).toMatchObject({ kind: 'member', deathDate: null });
  });

  it('requires confirmation by a second member when the family has one', async () => {
    const { app, fetchHolder } = await createReportedFamily();

    await app.setTime(AFTER_OBJECTION_PERIOD);

    expect(await fetchHolder()).toMatchObject({ kind: 'member', deathReport: { status: 'awaitingConfirmation' } });
  });

  it('refuses the reporter’s own confirmation', async () => {
    const { ben, reportPath } = await createReportedFamily();

    expect((await ben.post(`${reportPath}/confirmation`)).status).toBe(403);
  });

  it('pauses the holder’s cards and reminders from the report', async () => {
    const { app, ann } = await createReportedFamily();

    expect(findPerson(app.database, ann.personId).deathReportedAt).not.toBeNull();
  });

  it('notifies a holder who has blocked the reporter', async () => {
    const { app, ann, ben } = await createTestFamily();
    app.block(ann, ben);

    await ben.post(`/api/people/${ann.personId}/death-report`, { deathDate: '2027-05-30' });

    expect(await listNotificationKinds(ann)).toContain('ownDeathReported');
  });

  it('keeps the report after a GET of the mailed link', async () => {
    const { app, fetchHolder } = await createReportedFamily();

    await app.anonymous.get(app.mail.sent.at(-1).text.match(/\/death-reports\/\S+/)[0]);

    expect((await fetchHolder()).deathReport).not.toBeNull();
  });

  it('cancels the report from the mailed page', async () => {
    const { app, cleo, reportPath, fetchHolder } = await createReportedFamily();
    await cleo.post(`${reportPath}/confirmation`);
    const [pagePath] = app.mail.sent.at(-1).text.match(/\/death-reports\/\S+/);

    await app.anonymous.post(pagePath, '', { 'content-type': 'application/x-www-form-urlencoded' });
    await app.setTime(AFTER_OBJECTION_PERIOD);

    expect(await fetchHolder()).toMatchObject({ kind: 'member', deathReport: null });
  });

  it('lets the holder reverse a memorial', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    await finalizeDeath(app, ann, ben, cleo);

    await ann.delete(`/api/people/${ann.personId}/death-report`);

    const expected = { kind: 'member', isDeceased: false, deathDate: null, guardianIds: [] };
    expect(await fetchProfile(ben, ann.personId)).toMatchObject(expected);
  });

  it('rejects a guardian’s edit that clears deathDate', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    await finalizeDeath(app, ann, ben, cleo);

    expect((await ben.patch(`/api/people/${ann.personId}`, { deathDate: null })).status).toBe(403);
  });

  it('transfers a solely managed profile to the memorial’s guardians', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const petId = await createProfile(ann, 'Rex', 'pet');

    await finalizeDeath(app, ann, ben, cleo);

    expect((await fetchProfile(ben, petId)).canEdit).toBe(true);
  });

  it('leaves the family with a living admin', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();

    await finalizeDeath(app, ann, ben, cleo);

    expect((await fetchProfile(ben, ben.personId)).isAdmin).toBe(true);
  });
});
