import { waitFor } from '@testing-library/react-native';
import { startPhone } from '../../../test/headlessPhone';
import { createMember } from '../../../test/renderApp';
import { migrateWrites } from '../../stores/writeMigrations';

const PICNIC = { title: 'Picnic', startsAt: '2031-06-20T16:00:00.000Z', endsAt: '2031-06-20T19:00:00.000Z' };
const LAKE_WEEK = { title: 'Lake week', startDate: '2031-06-18', endDate: '2031-06-21' };
const FLIGHT = { kind: 'flight', title: 'Linden Air', localStart: '2031-06-18T09:00', startTimeZone: 'UTC' };

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.stop()));

async function createFamily() {
  const annMember = await createMember('Ann');
  const { familyId, familyPath } = annMember;
  const [ben, cleo] = await Promise.all(['Ben', 'Cleo'].map((name) => createMember(name, { familyId })));
  const ann = await startPhone(annMember);
  phones.push(ann);
  const createResource = async (collection, body) => (await ann.api.post(`${familyPath}/${collection}`, body)).data;
  return { ann, ben, cleo, path: { familyId }, createResource };
}

async function openLoaded(phone, operationId, request) {
  const readData = phone.open(operationId, request);
  await waitFor(() => expect(readData()).toBeDefined(), { interval: 5 });
  return readData;
}

const openMonth = (phone, month) =>
  openLoaded(phone, 'listCalendarEntries', {
    path: { familyId: phone.familyId },
    query: { from: `${month}-01`, to: `${month}-30` },
  });

const listPlanTitles = ({ items }) => items.filter(({ kind }) => kind !== 'birthday').map(({ title }) => title);

async function reconnect(phone) {
  await phone.goOnline();
  await phone.waitUntilSent();
}

describe('events', () => {
  it('shows an unsent event with its edit after a restart', async () => {
    const { ann, path } = await createFamily();
    ann.goOffline();
    const eventId = ann.enqueue('createEvent', { path, body: PICNIC });
    ann.enqueue('updateEvent', { path: { eventId }, body: { title: 'Barbecue' } });

    await ann.restart();

    expect(ann.read('getEvent', { path: { eventId } })).toMatchObject({ title: 'Barbecue', hostIds: [ann.userId] });
  });

  it('moves an event to another month while the edit is unsent', async () => {
    const { ann, createResource } = await createFamily();
    const { id: eventId } = await createResource('events', PICNIC);
    const [readJune, readSeptember] = [await openMonth(ann, '2031-06'), await openMonth(ann, '2031-09')];
    ann.goOffline();

    ann.enqueue('updateEvent', {
      path: { eventId },
      body: { startsAt: '2031-09-10T16:00:00.000Z', endsAt: '2031-09-10T19:00:00.000Z' },
    });

    expect([readJune(), readSeptember()].map((list) => listPlanTitles(list).length)).toEqual([0, 1]);
  });

  it('uninvites a co-host although the rest of the edit is refused', async () => {
    const { ann, ben, createResource } = await createFamily();
    const { id: eventId } = await createResource('events', {
      ...PICNIC,
      audience: 'selected',
      coHostIds: [ben.userId],
    });
    const removals = { coHostIds: { remove: [ben.userId] }, guestPersonIds: { remove: [ben.personId] } };

    ann.enqueue('updateEvent', { path: { eventId }, body: { ...removals, endsAt: '2030-01-01T00:00:00.000Z' } });
    await ann.waitUntilSent();

    await expect(ben.api.get(`/api/events/${eventId}`)).rejects.toMatchObject({ status: 404 });
  });

  it('follows another guest’s RSVP in an open event', async () => {
    const { ann, ben, createResource } = await createFamily();
    const { id: eventId } = await createResource('events', PICNIC);
    const readEvent = await openLoaded(ann, 'getEvent', { path: { eventId } });

    await ben.api.put(`/api/events/${eventId}/rsvps/${ben.personId}`, { answer: 'yes' });

    await waitFor(() =>
      expect(readEvent().guests).toContainEqual({ personId: ben.personId, answer: 'yes', setBy: null }),
    );
  });
});

describe('trips', () => {
  it('shows an unsent flight in an unsent trip', async () => {
    const { ann, path } = await createFamily();
    ann.goOffline();
    const tripId = ann.enqueue('createTrip', { path, body: LAKE_WEEK });

    ann.enqueue('createTripItem', { path: { tripId }, body: FLIGHT });

    expect(ann.read('getTrip', { path: { tripId } }).items).toMatchObject([{ ...FLIGHT, personIds: [ann.personId] }]);
  });

  it('keeps a traveller whom another added while a rename was unsent', async () => {
    const { ann, ben, cleo, createResource } = await createFamily();
    const { id: tripId } = await createResource('trips', {
      ...LAKE_WEEK,
      travellerPersonIds: [ann.personId, ben.personId],
    });
    ann.goOffline();
    ann.enqueue('updateTrip', { path: { tripId }, body: { title: 'Cabin week' } });
    await ben.api.patch(`/api/trips/${tripId}`, { travellerPersonIds: { add: [cleo.personId] } });

    await reconnect(ann);

    expect((await ben.api.get(`/api/trips/${tripId}`)).data).toMatchObject({
      title: 'Cabin week',
      travellerPersonIds: [ann.personId, ben.personId, cleo.personId],
    });
  });

  it('follows a changed flight in an open trip', async () => {
    const { ann, ben, createResource } = await createFamily();
    const { id: tripId } = await createResource('trips', {
      ...LAKE_WEEK,
      travellerPersonIds: [ann.personId, ben.personId],
    });
    const { data: flight } = await ben.api.post(`/api/trips/${tripId}/items`, FLIGHT);
    const readTrip = await openLoaded(ann, 'getTrip', { path: { tripId } });

    await ben.api.patch(`/api/trip-items/${flight.id}`, { flightNumber: 'LA 2' });

    await waitFor(() => expect(readTrip().items).toMatchObject([{ flightNumber: 'LA 2' }]));
  });
});

describe('gifts', () => {
  it('lists an unsent gift idea only under its own person', async () => {
    const { ann, ben, cleo, path } = await createFamily();
    const readers = await Promise.all(
      [ben, cleo].map(({ personId }) => openLoaded(ann, 'listGiftIdeas', { path, query: { personId } })),
    );
    ann.goOffline();

    ann.enqueue('createGiftIdea', { path, body: { personId: ben.personId, title: 'Kite' } });

    expect(readers.map((readIdeas) => readIdeas().items.length)).toEqual([1, 0]);
  });

  it('lists an unsent wish list only in its own family', async () => {
    const { ann, path } = await createFamily();
    const { familyId } = (await ann.api.post('/api/families', { name: 'In-laws' })).data;
    const readLists = await openLoaded(ann, 'listWishLists', { path: { familyId } });
    ann.goOffline();

    ann.enqueue('createWishList', { path, body: { title: 'Birthday' } });

    expect(readLists().items).toEqual([]);
  });

  it('shows unsent wishes in their unsent order', async () => {
    const { ann, path } = await createFamily();
    ann.goOffline();
    const listPath = { wishListId: ann.enqueue('createWishList', { path, body: { title: 'Birthday' } }) };
    const ids = ['Kite', 'Scarf'].map((title) => ann.enqueue('createWishItem', { path: listPath, body: { title } }));

    ann.enqueue('reorderWishItems', { path: listPath, body: { wishItemIds: ids.reverse() } });

    expect(ann.read('getWishList', { path: listPath }).items.map(({ title }) => title)).toEqual(['Scarf', 'Kite']);
  });

  it('clears the occasion for an updateWishList that 1.2.0 queued without one', () => {
    const request = { path: { wishListId: 'list' }, body: { title: 'Any time' } };
    const stored = {
      id: '3f0c1f0e-8a55-4a53-9d0b-1d2f5a1b7c11',
      accountId: '7b1e6c52-0c3d-4f0a-8e57-52a9d6c0f3b4',
      operationId: 'updateWishList',
      request,
    };

    expect(migrateWrites([stored], 0)[0].request.body).toEqual({
      title: 'Any time',
      isForBirthday: false,
      eventId: null,
      occasion: '',
    });
  });
});
