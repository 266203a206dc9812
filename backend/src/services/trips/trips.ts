import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listVisibleTripItems } from '../../db/repositories/tripItems.js';
import {
  deleteTripRow,
  insertTrip,
  listTravellerIds,
  replaceTravellers,
  updateTripDetails,
  type TripDetails,
  type TripRow,
} from '../../db/repositories/trips.js';
import type { Member } from '../../db/repositories/families.js';
import { createForbiddenError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Trip, TripInput } from '../../schemas/trips.js';
import { requireValidSpan } from '../calendar/dates.js';
import { requireFamilyPerson, requireMember } from '../families/members.js';
import { attachMedia, loadMedia } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { travellersAdded, tripDatesChanged } from './events.js';
import { presentTripItem, requireEditableTrip, requireOwnPersonAmong, requireVisibleTrip } from './tripAccess.js';

/** Deletion cascades to other travellers' bookings, so `isTraveller` alone is not sufficient. */
function canDeleteTrip(context: Context, userId: string, trip: TripRow): boolean {
  const isOrganizer = Boolean(trip.isTraveller) && (trip.authorId ?? userId) === userId;
  const isOnlyTraveller = Boolean(trip.isTraveller) && listTravellerIds(context.database, trip.id).length === 1;
  return isOrganizer || isOnlyTraveller || Boolean(requireMember(context, userId, trip.familyId).isAdmin);
}

function buildTripDetails(id: string, { title, startDate, endDate, isTravellersOnly }: TripInput): TripDetails {
  requireValidSpan(startDate, endDate, LIMITS.tripDays);
  return { id, title, startDate, endDate, isTravellersOnly: Number(isTravellersOnly) };
}

/** Stores the travellers and the cover. */
function saveTripParts(
  context: Context,
  { userId, familyId, personId }: Member,
  tripId: string,
  input: TripInput,
): void {
  const personIds = input.travellerPersonIds.length > 0 ? input.travellerPersonIds : [personId];
  personIds.forEach((id) => requireFamilyPerson(context, familyId, id));
  requireOwnPersonAmong(context, userId, personIds);
  const previousIds = listTravellerIds(context.database, tripId);
  replaceTravellers(context.database, tripId, personIds);
  const addedIds = personIds.filter((id) => !previousIds.includes(id));
  context.jobs.raise(travellersAdded, { tripId, actorId: userId, personIds: addedIds });

  const mediaIds = input.coverMediaId ? [input.coverMediaId] : [];
  attachMedia(context, { userId, resource: { type: 'trip', id: tripId }, mediaIds, allowedKinds: ['photo'] });
}

export function getTrip(context: Context, userId: string, tripId: string): Trip {
  const { database } = context;
  const trip = requireVisibleTrip(context, userId, tripId);
  return {
    ...trip,
    isTravellersOnly: Boolean(trip.isTravellersOnly),
    cover: loadMedia(context, { type: 'trip', id: tripId })[0] ?? null,
    travellerPersonIds: listTravellerIds(database, tripId),
    items: listVisibleTripItems(database, { viewerId: userId, tripId }).map((item) => presentTripItem(item, trip)),
    canEdit: Boolean(trip.isTraveller),
    canDelete: canDeleteTrip(context, userId, trip),
  };
}

export function createTrip(context: Context, userId: string, familyId: string, input: TripInput): Trip {
  return context.database.transaction(() => {
    const member = requireMember(context, userId, familyId);
    const trip = buildTripDetails(randomUUID(), input);
    insertTrip(context.database, { ...trip, familyId, authorId: userId, createdAt: getTimestamp(context.clock) });
    saveTripParts(context, member, trip.id, input);
    return getTrip(context, userId, trip.id);
  });
}

/** Items outside the new dates are kept, as are those of a removed traveller. */
export function updateTrip(context: Context, userId: string, tripId: string, input: TripInput): Trip {
  return context.database.transaction(() => {
    const previous = requireEditableTrip(context, userId, tripId);
    updateTripDetails(context.database, buildTripDetails(tripId, input));
    if (previous.startDate !== input.startDate || previous.endDate !== input.endDate) {
      const personIds = listTravellerIds(context.database, tripId);
      context.jobs.raise(tripDatesChanged, { tripId, actorId: userId, personIds });
    }
    saveTripParts(context, requireMember(context, userId, previous.familyId), tripId, input);
    withdrawNotifications(context, { type: 'trip', id: tripId });
    return getTrip(context, userId, tripId);
  });
}

export function deleteTrip(context: Context, userId: string, tripId: string): void {
  if (!canDeleteTrip(context, userId, requireVisibleTrip(context, userId, tripId))) {
    throw createForbiddenError(`The caller is not the creator of trip "${tripId}", its only traveller or an admin.`);
  }
  deleteTripRow(context.database, tripId);
  withdrawNotifications(context, { type: 'trip', id: tripId });
}
