import { describe, expect, it } from 'vitest';
import { addManagedProfile, createTrip, createTripItem, FLIGHT, LAKE_WEEK } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

const ACTIVITY = { kind: 'activity', title: 'Walk', localEnd: null };

describe('trips', () => {
  it('shows a confirmation code to travellers only', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const trip = await createTrip(ben, [ben, cleo]);
    const flight = await createTripItem(ben, trip);

    expect((await cleo.get(trip.path)).body.items[0].confirmationCode).toBe('QX7P2L');
    expect((await ann.get(trip.path)).body.items[0].confirmationCode).toBe('');
    expect((await ann.get(flight.path)).body.confirmationCode).toBe('');
  });

  it('hides a travellers-only trip and its items from the rest of the family', async () => {
    const { ann, ben } = await createTestFamily();
    const trip = await createTrip(ben, [ben], { isTravellersOnly: true });
    const flight = await createTripItem(ben, trip);

    expect([(await ann.get(trip.path)).status, (await ann.get(flight.path)).status]).toEqual([404, 404]);
  });

  it('hides a trip whose only traveller is blocked', async () => {
    const { app, ann, ben } = await createTestFamily();
    const trip = await createTrip(ben);

    app.block(ann, ben);

    expect((await ann.get(trip.path)).status).toBe(404);
  });

  it('keeps a shared trip visible without a blocked traveller’s items', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const trip = await createTrip(ben, [ben, cleo]);
    await createTripItem(ben, trip);

    app.block(ann, ben);

    expect((await ann.get(trip.path)).body.items).toEqual([]);
  });

  it('accepts a flight that lands at an earlier local time than it left', async () => {
    const { ann } = await createTestFamily();

    const flight = await createTripItem(ann, await createTrip(ann), {
      localStart: '2027-06-18T17:00',
      startTimeZone: 'Asia/Tokyo',
      localEnd: '2027-06-18T10:30',
      endTimeZone: 'America/Los_Angeles',
    });

    expect((Date.parse(flight.endsAt) - Date.parse(flight.startsAt)) / 3_600_000).toBe(9.5);
  });

  it('rejects an item that ends before it starts', async () => {
    const { ann } = await createTestFamily();
    const trip = await createTrip(ann);

    const response = await ann.post(`${trip.path}/items`, { ...FLIGHT, localEnd: '2027-06-18T06:00' });

    expect(response.body.code).toBe('END_BEFORE_START');
  });

  it.each(['2027-06-18T08:10Z', '2027-06-18T08:10-04:00', '2027-02-30T08:10', '2027-06-18'])(
    'rejects the local time %s',
    async (localStart) => {
      const { ann } = await createTestFamily();
      const trip = await createTrip(ann);

      expect((await ann.post(`${trip.path}/items`, { ...FLIGHT, localStart })).body.code).toBe('INVALID_INPUT');
    },
  );

  it('keeps an item when the dates are shortened past it', async () => {
    const { ann } = await createTestFamily();
    const trip = await createTrip(ann);
    await createTripItem(ann, trip);

    const { body } = await ann.patch(trip.path, { ...LAKE_WEEK, startDate: '2027-06-20' });

    expect(body.items).toHaveLength(1);
  });

  it('refuses an edit of another traveller’s flight', async () => {
    const { ann, ben } = await createTestFamily();
    const flight = await createTripItem(ann, await createTrip(ann, [ann, ben]));

    expect((await ben.patch(flight.path, FLIGHT)).status).toBe(403);
  });

  it('refuses a flight that is only for another traveller', async () => {
    const { ann, ben } = await createTestFamily();
    const trip = await createTrip(ann, [ann, ben]);

    expect((await ann.post(`${trip.path}/items`, { ...FLIGHT, personIds: [ben.personId] })).status).toBe(403);
  });

  it('lets any traveller edit an activity', async () => {
    const { ann, ben } = await createTestFamily();
    const activity = await createTripItem(ann, await createTrip(ann, [ann, ben]), ACTIVITY);

    const { body } = await ben.patch(activity.path, { ...FLIGHT, ...ACTIVITY, title: 'Long walk' });

    expect(body.title).toBe('Long walk');
  });

  it('lets a guardian add a flight for a managed traveller', async () => {
    const { app, ann, ben } = await createTestFamily();
    const child = addManagedProfile(app, ben, 'Lily');
    const trip = await createTrip(ann, [ann, child]);

    const flight = await createTripItem(ben, trip, { personIds: [child.personId] });

    expect(flight.personIds).toEqual([child.personId]);
  });

  it('refuses an item from a relative who is not travelling', async () => {
    const { ann, ben } = await createTestFamily();
    const trip = await createTrip(ben);

    expect((await ann.post(`${trip.path}/items`, FLIGHT)).status).toBe(403);
  });

  it('sets the target type "ticket" on a flight’s notification', async () => {
    const { ann, ben } = await createTestFamily();

    const flight = await createTripItem(ann, await createTrip(ann, [ann, ben]));

    expect((await ben.get('/api/notifications')).body.items[0].target).toEqual({ type: 'ticket', id: flight.id });
  });

  it('refuses deletion by a traveller who did not create the trip', async () => {
    const { ben, cleo } = await createTestFamily();
    const trip = await createTrip(ben, [ben, cleo]);

    expect((await cleo.delete(trip.path)).status).toBe(403);
  });
});
