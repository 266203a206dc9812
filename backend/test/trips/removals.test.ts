import { describe, expect, it } from 'vitest';
import {
  addManagedProfile,
  createTrip,
  createTripItem,
  listNotificationKinds,
  listNotificationsOfKind,
  purgeTestAccount,
} from '../support/planning.js';
import { removeReported, reportResource } from '../support/reports.js';
import { createTestFamily } from '../support/testApp.js';

async function createSharedLodging() {
  const family = await createTestFamily();
  const { ben, cleo } = family;
  const trip = await createTrip(ben, [ben, cleo]);
  const input = {
    kind: 'lodging',
    title: 'Pine Cabin',
    confirmationCode: 'PINE42',
    personIds: [ben.personId, cleo.personId],
  };
  return { ...family, trip, lodging: await createTripItem(ben, trip, input) };
}

const removeTraveller = (member, trip, { personId }) =>
  member.patch(trip.path, { travellerPersonIds: { remove: [personId] } });

describe('deleting a trip or an item', () => {
  it('leaves the other travellers a notice with the title', async () => {
    const { ben, cleo, trip } = await createSharedLodging();

    await ben.delete(trip.path);

    expect(await listNotificationsOfKind(cleo, 'tripDeleted')).toMatchObject([{ parameters: { title: 'Lake week' } }]);
  });

  it('notifies the travellers of a removal through a report', async () => {
    const { ann, cleo, dan, trip } = await createSharedLodging();

    await reportResource(dan, 'trip', trip.id);
    await removeReported(ann);

    expect(await listNotificationKinds(cleo)).toEqual(['tripDeleted']);
  });

  it('notifies the other people on a deleted booking', async () => {
    const { ben, cleo, lodging } = await createSharedLodging();

    await ben.delete(lodging.path);

    expect(await listNotificationsOfKind(cleo, 'tripItemRemoved')).toMatchObject([
      { parameters: { title: 'Pine Cabin' } },
    ]);
  });
});

describe('removing a traveller in an edit', () => {
  it('deletes their own bookings and removes them from shared ones', async () => {
    const { ben, cleo, trip, lodging } = await createSharedLodging();
    await createTripItem(cleo, trip);

    const { body } = await removeTraveller(ben, trip, cleo);

    expect(body.items).toMatchObject([{ id: lodging.id, personIds: [ben.personId] }]);
  });

  it('notifies them although the trip is hidden from them', async () => {
    const { ben, cleo, trip } = await createSharedLodging();
    await ben.patch(trip.path, { isTravellersOnly: true });

    await removeTraveller(ben, trip, cleo);

    expect(await listNotificationKinds(cleo)).toEqual(['tripTravellerRemoved']);
  });

  it('sends them the confirmation code of each deleted booking', async () => {
    const { ben, cleo, trip } = await createSharedLodging();
    await createTripItem(cleo, trip);

    await removeTraveller(ben, trip, cleo);

    expect(await listNotificationsOfKind(cleo, 'tripBookingRemoved')).toMatchObject([
      { parameters: { code: 'QX7P2L' } },
    ]);
  });
});

describe('the author of a shared lodging', () => {
  it('leaves it to the others, and stops being a traveller, on account deletion', async () => {
    const { app, ben, cleo, trip } = await createSharedLodging();
    await createTripItem(ben, trip);

    await purgeTestAccount(app, ben);

    expect((await cleo.get(trip.path)).body).toMatchObject({
      travellerPersonIds: [cleo.personId],
      items: [{ confirmationCode: 'PINE42', personIds: [cleo.personId], canEdit: true }],
    });
  });

  it('leaves a child’s booking to the next guardian on account deletion', async () => {
    const { app, ann, ben } = await createTestFamily();
    const child = addManagedProfile(app, ben, 'Lily');
    const trip = await createTrip(ben, [ben, child]);
    const flight = await createTripItem(ben, trip, { personIds: [child.personId] });

    await purgeTestAccount(app, ben);

    expect((await ann.get(flight.path)).body.confirmationCode).toBe('QX7P2L');
  });

  it('does not hide it from the people on it through a block', async () => {
    const { app, ben, cleo, trip } = await createSharedLodging();
    await createTripItem(ben, trip);

    app.block(cleo, ben);

    expect((await cleo.get(trip.path)).body.items).toMatchObject([{ confirmationCode: 'PINE42' }]);
  });

  it('hides it from a blocked relative who is not on it', async () => {
    const { app, ben, dan, lodging } = await createSharedLodging();

    app.block(dan, ben);

    expect((await dan.get(lodging.path)).status).toBe(404);
  });
});
