import { randomUUID } from 'node:crypto';
import { insertGuardian } from '../../src/db/repositories/guardians.js';
import { insertPerson } from '../../src/db/repositories/people.js';
import { deleteAccount } from '../../src/services/accountDeletion/accountDeletion.js';

export const PICNIC = {
  title: 'Picnic',
  startsAt: '2027-06-20T16:00:00.000Z',
  endsAt: '2027-06-20T19:00:00.000Z',
  place: 'High Park',
};

export const LAKE_WEEK = { title: 'Lake week', startDate: '2027-06-18', endDate: '2027-06-21' };

export const FLIGHT = {
  kind: 'flight',
  title: 'Air Canada',
  flightNumber: 'AC 139',
  departureAirport: 'YYZ',
  departureCity: 'Toronto',
  arrivalAirport: 'YYC',
  arrivalCity: 'Calgary',
  localStart: '2027-06-18T08:10',
  startTimeZone: 'America/Toronto',
  localEnd: '2027-06-18T10:35',
  endTimeZone: 'America/Edmonton',
  confirmationCode: 'QX7P2L',
};

async function createResource(member, path, input) {
  const { status, body } = await member.post(path, input);
  if (status !== 200) throw new Error(`POST ${path} answered ${status}: ${body.message}`);
  return body;
}

export async function createEvent(host, input = {}) {
  const event = await createResource(host, `${host.familyPath}/events`, { ...PICNIC, ...input });
  return { ...event, path: `/api/events/${event.id}` };
}

export async function createTrip(author, travellers = [author], input = {}) {
  const travellerPersonIds = travellers.map((traveller) => traveller.personId);
  const trip = await createResource(author, `${author.familyPath}/trips`, {
    ...LAKE_WEEK,
    travellerPersonIds,
    ...input,
  });
  return { ...trip, path: `/api/trips/${trip.id}` };
}

export async function createTripItem(author, trip, input = {}) {
  const item = await createResource(author, `${trip.path}/items`, { ...FLIGHT, ...input });
  return { ...item, path: `/api/trip-items/${item.id}` };
}

export async function createWishListWithItem(owner, listInput = {}) {
  const list = await createResource(owner, `${owner.familyPath}/wish-lists`, { title: 'Birthday', ...listInput });
  const item = await createResource(owner, `/api/wish-lists/${list.id}/items`, { title: 'Tulip bulbs' });
  return { list, item, listPath: `/api/wish-lists/${list.id}`, itemPath: `/api/wish-items/${item.id}` };
}

/** Adds a profile without an account, a child by default. */
export function addManagedProfile(app, guardian, name, profile = {}) {
  const personId = randomUUID();
  insertPerson(app.database, {
    id: personId,
    familyId: guardian.familyId,
    userId: null,
    kind: 'child',
    name,
    birthDate: null,
    deathDate: null,
    isDeceased: 0,
    isAdmin: 0,
    createdAt: app.clock.now().toISOString(),
    ...profile,
  });
  insertGuardian(app.database, { personId, userId: guardian.userId });
  return { personId, name };
}

export async function listNotificationKinds(member) {
  return (await member.get('/api/notifications')).body.items.map((notification) => notification.kind);
}

/** The member's notifications of `kind`, newest first. */
export async function listNotificationsOfKind(member, kind) {
  return (await member.get('/api/notifications')).body.items.filter((notification) => notification.kind === kind);
}

export function setRsvp(member, event, answer, guest = member) {
  return member.put(`${event.path}/rsvps/${guest.personId}`, { answer });
}

/** Deletes the account, and waits until its rows are purged. */
export async function purgeTestAccount(app, { userId }) {
  deleteAccount(app.context, userId);
  await app.context.jobs.runDueJobs();
}
