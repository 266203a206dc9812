import { describe, expect, it } from 'vitest';
import {
  advanceDays,
  createProfile,
  decideRequest,
  joinByInvite,
  listNotificationKinds,
  sealCapsule,
} from '../people/support.js';
import { recordChanges } from '../support/changes.js';
import { createTestFamily } from '../support/testApp.js';

/** Ann's sealed capsule for a child whose guardian is Ben. */
async function createChildCapsule() {
  const family = await createTestFamily();
  const childId = await createProfile(family.ben, 'Child', 'child');
  const childPath = `/api/people/${childId}`;
  return { ...family, childId, childPath, capsulePath: await sealCapsule(family.app, family.ann, childId) };
}

describe('a capsule whose recipient is handed over', () => {
  it('follows an invite by the guardian', async () => {
    const { app, ben, childId, capsulePath } = await createChildCapsule();

    const invitee = await joinByInvite(app, ben, 'Fay', childId);

    expect((await invitee.get(capsulePath)).status).toBe(200);
  });

  it.each([
    ['invite', ({ app, cleo, childId }) => joinByInvite(app, cleo, 'Fay', childId)],
    [
      'merge',
      ({ cleo, childId }) =>
        cleo.post(`/api/people/${cleo.personId}/merge`, { duplicatePersonId: childId }).then(() => cleo),
    ],
    ['guardianship', ({ cleo, childPath }) => cleo.patch(childPath, { kind: 'child' }).then(() => cleo)],
  ])('waits for its owner after another member’s %s', async (reason, takeOver) => {
    const family = await createChildCapsule();
    const { ann, ben, childPath, capsulePath, familyPath } = family;
    await ben.patch(childPath, { kind: 'placeholder' });

    const claimant = await takeOver(family);

    expect((await claimant.get(capsulePath)).status).toBe(404);
    expect((await ann.get(`${familyPath}/access-requests`)).body.items).toMatchObject([{ reason, actorName: 'Cleo' }]);
    expect(await listNotificationKinds(ann)).toContain('accessHandoverRequested');
  });

  it('opens for the new account once its owner approves', async () => {
    const { app, ann, ben, cleo, childId, childPath, capsulePath } = await createChildCapsule();
    await ben.patch(childPath, { kind: 'placeholder' });
    const invitee = await joinByInvite(app, cleo, 'Fay', childId);
    await advanceDays(app, 2);

    await decideRequest(ann, 'Fay');

    expect((await invitee.get(capsulePath)).body.items).toMatchObject([{ text: 'Dear you' }]);
    expect(await listNotificationKinds(invitee)).toContain('timeCapsuleOpened');
  });
});

describe('opening a capsule', () => {
  it('notifies its author', async () => {
    const { app, ann } = await createChildCapsule();

    await advanceDays(app, 2);

    expect(await listNotificationKinds(ann)).toContain('ownTimeCapsuleOpened');
  });

  it('is announced to the guardian and to no other member', async () => {
    const { app, ben, cleo } = await createChildCapsule();
    const listChanges = recordChanges(app);

    await advanceDays(app, 2);

    expect(listChanges(ben)).toMatchObject([{ type: 'timeCapsule' }]);
    expect(listChanges(cleo)).toEqual([]);
  });
});

describe('a capsule that opens while the child’s guardian is provisional', () => {
  it.each([
    [89, 0],
    [90, 1],
  ])('after %i days has sent that guardian %i timeCapsuleOpened', async (dayCount, expected) => {
    const { app, ann, ben, cleo, familyPath } = await createTestFamily();
    await sealCapsule(app, cleo, await createProfile(ben, 'Child', 'child'));
    await ann.delete(`${familyPath}/members/${ben.userId}`);
    await advanceDays(app, 2);

    await advanceDays(app, dayCount - 2);

    expect((await listNotificationKinds(ann)).filter((kind) => kind === 'timeCapsuleOpened')).toHaveLength(expected);
  });
});
