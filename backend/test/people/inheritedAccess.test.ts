import { describe, expect, it } from 'vitest';
import { createFixedDraw } from '../support/giftDraws.js';
import { createEvent, createTrip, createTripItem, purgeTestAccount } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';
import {
  advanceDays,
  createProfile,
  decideRequest,
  finalizeDeath,
  joinByInvite,
  listAccessRequests,
  listNotificationKinds,
  createTreeBuilder,
} from './support.js';

describe('the guardian of an account holder’s memorial', () => {
  async function createHolderTrip(input = {}) {
    const family = await createTestFamily();
    const { app, ann, ben, cleo, dan } = family;
    const trip = await createTrip(dan, [dan, ann], input);
    await createTripItem(ann, trip, { personIds: [ann.personId] });
    await finalizeDeath(app, ann, ben, cleo);
    return { ...family, trip };
  }

  it('gets 404 for the holder’s travellers-only trip', async () => {
    const { ben, trip } = await createHolderTrip({ isTravellersOnly: true });

    expect((await ben.get(trip.path)).status).toBe(404);
  });

  it('gets no confirmation code of the holder', async () => {
    const { ben, trip } = await createHolderTrip();

    expect((await ben.get(trip.path)).body.items).toMatchObject([{ confirmationCode: '', canEdit: false }]);
  });

  it('cannot remove the holder from a trip', async () => {
    const { ann, ben, trip } = await createHolderTrip();

    expect((await ben.delete(`${trip.path}/travellers/${ann.personId}`)).status).toBe(403);
  });

  it('gets no notice with the code of the holder’s deleted booking', async () => {
    const { ann, ben, dan, trip } = await createHolderTrip();

    await dan.patch(trip.path, { travellerPersonIds: { remove: [ann.personId] } });

    expect(await listNotificationKinds(ben)).not.toContain('tripBookingRemoved');
  });

  it('cannot reveal the holder’s gift match of a cancelled event', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const pairs = [
      [ann, ben],
      [ben, dan],
      [dan, ann],
    ];
    const event = await createFixedDraw(app, dan, pairs);
    await dan.post(`${event.path}/cancel`);
    await finalizeDeath(app, ann, ben, cleo);

    expect((await ben.post(`${event.path}/reveal`, { personId: ann.personId })).status).toBe(404);
  });
});

describe('a provisional guardian', () => {
  it.each([
    [89, 404],
    [90, 200],
  ])('after %i days gets %i for the child’s travellers-only trip', async (dayCount, expected) => {
    const { app, ann, ben, dan, familyPath } = await createTestFamily();
    const child = { personId: await createProfile(ben, 'Child', 'child') };
    const trip = await createTrip(dan, [dan, child], { isTravellersOnly: true });
    await ann.delete(`${familyPath}/members/${ben.userId}`);

    await advanceDays(app, dayCount);

    expect((await ann.get(trip.path)).status).toBe(expected);
  });

  it('can edit the child’s booking on a trip of their own', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    const child = { personId: await createProfile(ben, 'Child', 'child') };
    await ann.delete(`${familyPath}/members/${ben.userId}`);
    const trip = await createTrip(ann, [ann, child]);

    expect(await createTripItem(ann, trip, { personIds: [child.personId] })).toMatchObject({ canEdit: true });
  });
});

describe('taking over a placeholder', () => {
  it('by a merge does not reveal an event that its deleted account was invited to', async () => {
    const { app, ben, cleo, dan } = await createTestFamily();
    const event = await createEvent(ben, { guestPersonIds: [cleo.personId] });
    await purgeTestAccount(app, cleo);

    const merge = await dan.post(`/api/people/${dan.personId}/merge`, { duplicatePersonId: cleo.personId });

    expect([merge.status, (await dan.get(event.path)).status]).toEqual([200, 404]);
  });

  it('as its guardian does not reveal a trip that it was on as a child', async () => {
    const { ben, dan } = await createTestFamily();
    const personId = await createProfile(ben, 'Child', 'child');
    const trip = await createTrip(ben, [ben, { personId }], { isTravellersOnly: true });
    await ben.patch(`/api/people/${personId}`, { kind: 'placeholder' });

    const edit = await dan.patch(`/api/people/${personId}`, { kind: 'child' });

    expect([edit.status, (await dan.get(trip.path)).status]).toEqual([200, 404]);
  });

  it('is shown on a declined request, which the owner can still approve', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    await ann.post(`${familyPath}/journals`, { title: 'Later', bodyHtml: '<p>Hello</p>', visibility: 'descendants' });
    const tree = createTreeBuilder(ann);
    await tree.addParent('Ann', 'Noah');
    await decideRequest(ann, 'Noah', false);

    await joinByInvite(app, ben, 'Noah', tree.ids.Noah);

    expect(await listAccessRequests(ann)).toMatchObject([{ status: 'declined', reason: 'invite', actorName: 'Ben' }]);
  });
});

describe('merging a declined descendant into another', () => {
  it('keeps the other’s request pending', async () => {
    const { ann, ben, cleo, familyPath } = await createTestFamily();
    await ann.post(`${familyPath}/journals`, { title: 'Later', bodyHtml: '<p>Hello</p>', visibility: 'descendants' });
    const tree = createTreeBuilder(ann, [cleo]);
    for (const name of ['Noah', 'Cleo']) await tree.addParent('Ann', name);
    await decideRequest(ann, 'Noah', false);

    await ben.post(`/api/people/${cleo.personId}/merge`, { duplicatePersonId: tree.ids.Noah });

    expect(await listAccessRequests(ann)).toMatchObject([{ personName: 'Cleo', status: 'pending' }]);
  });
});

describe('the successor of a child’s only guardian', () => {
  it('is notified', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await createProfile(ben, 'Child', 'child');

    await ben.delete(`${familyPath}/members/${ben.userId}`);

    expect(await listNotificationKinds(ann)).toContain('guardianshipInherited');
  });
});
