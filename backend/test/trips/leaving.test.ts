import { describe, expect, it } from 'vitest';
import { addManagedProfile, createTrip, createTripItem, listNotificationKinds } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

const leaveTrip = (member, trip, traveller = member) => member.delete(`${trip.path}/travellers/${traveller.personId}`);

async function createSharedTrip(input = {}) {
  const family = await createTestFamily();
  return { ...family, trip: await createTrip(family.ben, [family.ben, family.cleo], input) };
}

describe('leaving a trip', () => {
  it('removes the caller from the travellers', async () => {
    const { ben, cleo, trip } = await createSharedTrip();

    await leaveTrip(cleo, trip);

    expect((await ben.get(trip.path)).body.travellerPersonIds).toEqual([ben.personId]);
  });

  it('lets a guardian remove a managed profile', async () => {
    const { app, ann, ben } = await createTestFamily();
    const child = addManagedProfile(app, ben, 'Lily');
    const trip = await createTrip(ann, [ann, child]);

    await leaveTrip(ben, trip, child);

    expect((await ann.get(trip.path)).body.travellerPersonIds).toEqual([ann.personId]);
  });

  it('is refused for another member', async () => {
    const { ben, cleo, trip } = await createSharedTrip();

    expect((await leaveTrip(cleo, trip, ben)).status).toBe(403);
  });

  it('deletes the bookings that have no other person', async () => {
    const { ben, cleo, trip } = await createSharedTrip();
    const flight = await createTripItem(ben, trip);
    await createTripItem(cleo, trip);

    await leaveTrip(cleo, trip);

    expect((await ben.get(trip.path)).body.items).toMatchObject([{ id: flight.id }]);
  });

  it('keeps a shared booking for the others', async () => {
    const { ben, cleo, trip } = await createSharedTrip();
    await createTripItem(cleo, trip, { personIds: [ben.personId, cleo.personId] });

    await leaveTrip(cleo, trip);

    expect((await ben.get(trip.path)).body.items).toMatchObject([{ personIds: [ben.personId] }]);
  });

  it('keeps the activities that the traveller added', async () => {
    const { ben, cleo, trip } = await createSharedTrip();
    await createTripItem(cleo, trip, { kind: 'activity', title: 'Walk', localEnd: null });

    await leaveTrip(cleo, trip);

    expect((await ben.get(trip.path)).body.items).toMatchObject([{ title: 'Walk' }]);
  });

  it('keeps the traveller’s bookings on other trips', async () => {
    const { cleo, trip } = await createSharedTrip();
    const otherFlight = await createTripItem(cleo, await createTrip(cleo));

    await leaveTrip(cleo, trip);

    expect((await cleo.get(otherFlight.path)).body.personIds).toEqual([cleo.personId]);
  });

  it('hides a travellers-only trip from the one who left', async () => {
    const { cleo, trip } = await createSharedTrip({ isTravellersOnly: true });

    await leaveTrip(cleo, trip);

    expect((await cleo.get(trip.path)).status).toBe(404);
  });

  it('notifies the remaining travellers', async () => {
    const { ben, cleo, trip } = await createSharedTrip({ isTravellersOnly: true });

    await leaveTrip(cleo, trip);

    expect(await listNotificationKinds(ben)).toContain('tripTravellerLeft');
  });

  it('is refused for the only traveller', async () => {
    const { ben, cleo, trip } = await createSharedTrip();
    await leaveTrip(ben, trip);

    expect((await leaveTrip(cleo, trip)).body.code).toBe('LAST_TRAVELLER');
  });

  it('lets the only traveller delete a trip that its creator has left', async () => {
    const { ben, cleo, trip } = await createSharedTrip();
    await leaveTrip(ben, trip);

    expect((await cleo.delete(trip.path)).status).toBe(200);
  });
});
