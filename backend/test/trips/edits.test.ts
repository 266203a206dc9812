import { describe, expect, it } from 'vitest';
import { recordChanges } from '../support/changes.js';
import { createTrip, createTripItem, FLIGHT, listNotificationKinds } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

async function createSharedFlight(tripInput = {}) {
  const family = await createTestFamily();
  const { ben, cleo } = family;
  const trip = await createTrip(ben, [ben, cleo], tripInput);
  return { ...family, trip, flight: await createTripItem(ben, trip, { personIds: [ben.personId, cleo.personId] }) };
}

describe('editing a trip', () => {
  it('keeps an added traveller when another traveller renames it', async () => {
    const { ben, cleo, dan, trip } = await createSharedFlight();
    await ben.patch(trip.path, { travellerPersonIds: { add: [dan.personId] } });

    const { body } = await cleo.patch(trip.path, { title: 'Cabin week' });

    expect(body).toMatchObject({
      title: 'Cabin week',
      travellerPersonIds: [ben.personId, cleo.personId, dan.personId],
    });
  });

  it('keeps isTravellersOnly when another field changes', async () => {
    const { cleo, trip } = await createSharedFlight({ isTravellersOnly: true });

    expect((await cleo.patch(trip.path, { title: 'Cabin week' })).body.isTravellersOnly).toBe(true);
  });

  it('emits isRemoved to a relative when it becomes travellers-only', async () => {
    const { app, ben, dan, trip } = await createSharedFlight();
    const listChanges = recordChanges(app);

    await ben.patch(trip.path, { isTravellersOnly: true });

    expect(listChanges(dan)).toMatchObject([{ type: 'trip', id: trip.id, isRemoved: true }]);
  });
});

describe('editing a flight', () => {
  it('changes only the given fields', async () => {
    const { ben, cleo, flight } = await createSharedFlight();
    await ben.patch(flight.path, { flightNumber: 'AC 141' });

    const { body } = await cleo.patch(flight.path, { detail: 'Seats 4A and 4B' });

    expect(body).toMatchObject({
      ...FLIGHT,
      flightNumber: 'AC 141',
      detail: 'Seats 4A and 4B',
      personIds: flight.personIds,
    });
  });

  it.each([
    [{ flightNumber: 'AC 141' }, 'flightChanged'],
    [{ arrivalAirport: 'YEG' }, 'flightChanged'],
    [{ endTimeZone: 'America/Vancouver' }, 'tripItemTimeChanged'],
  ])('after the edit %o sends the other travellers %s', async (changes, expectedKind) => {
    const { ben, cleo, flight } = await createSharedFlight();

    await ben.patch(flight.path, changes);

    expect(await listNotificationKinds(cleo)).toContain(expectedKind);
  });

  it('emits resource:changed to the travellers, and nothing to those whom the trip excludes', async () => {
    const { app, ben, cleo, dan, trip, flight } = await createSharedFlight({ isTravellersOnly: true });
    const listChanges = recordChanges(app);

    await ben.patch(flight.path, { flightNumber: 'AC 141' });

    expect([cleo, dan].map(listChanges)).toMatchObject([[{ type: 'tripItem', id: flight.id, parentId: trip.id }], []]);
  });
});
