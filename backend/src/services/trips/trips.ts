import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listVisibleTripItems } from '../../db/repositories/tripItems.js';
import {
  insertTrip,
  listTravellerIds,
  updateTripDetails,
  type TripDetails,
  type TripRow,
} from '../../db/repositories/trips.js';
import { createForbiddenError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Trip, TripChanges, TripInput } from '../../schemas/trips.js';
import { requireValidSpan } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import { attachPhoto, loadMedia } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { tripDatesChanged, tripRenamed } from './events.js';
import { removeTrip } from './removal.js';
import { saveTravellers } from './travellers.js';
import { presentTripItem, requireEditableTrip, requireVisibleTrip } from './tripAccess.js';

/** Deletion cascades to other travellers' bookings, so `isTraveller` alone is not sufficient. */
function canDeleteTrip(context: Context, userId: string, trip: TripRow): boolean {
  const isOrganizer = Boolean(trip.isTraveller) && (trip.authorId ?? userId) === userId;
  const isOnlyTraveller = Boolean(trip.isTraveller) && listTravellerIds(context.database, trip.id).length === 1;
  return isOrganizer || isOnlyTraveller || Boolean(requireMember(context, userId, trip.familyId).isAdmin);
}

function buildTripDetails(
  id: string,
  { title, startDate, endDate, isTravellersOnly }: Omit<TripInput, 'coverMediaId' | 'travellerPersonIds'>,
): TripDetails {
  requireValidSpan(startDate, endDate, LIMITS.tripDays);
  return { id, title, startDate, endDate, isTravellersOnly: Number(isTravellersOnly) };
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

export function createTrip(
  context: Context,
  userId: string,
  familyId: string,
  input: TripInput,
  id: string = randomUUID(),
): Trip {
  return context.database.transaction(() => {
    const { personId } = requireMember(context, userId, familyId);
    const trip = { ...buildTripDetails(id, input), familyId, authorId: userId };
    insertTrip(context.database, { ...trip, createdAt: getTimestamp(context.clock) });
    saveTravellers(context, userId, trip, input.travellerPersonIds.length > 0 ? input.travellerPersonIds : [personId]);
    attachPhoto(context, userId, { type: 'trip', id }, input.coverMediaId);
    announceChange(context, { type: 'trip', id });
    return getTrip(context, userId, id);
  });
}

/** Items outside the new dates are kept. */
export function updateTrip(context: Context, userId: string, tripId: string, changes: TripChanges): Trip {
  const { database, jobs } = context;
  return database.transaction(() => {
    const resource = { type: 'trip', id: tripId } as const;
    const previous = requireEditableTrip(context, userId, tripId);
    const trip = buildTripDetails(tripId, {
      ...previous,
      isTravellersOnly: Boolean(previous.isTravellersOnly),
      ...changes,
    });
    const previousIds = listTravellerIds(database, tripId);

    announceChange(context, resource);
    updateTripDetails(database, trip);
    if (changes.travellerPersonIds) saveTravellers(context, userId, previous, changes.travellerPersonIds);
    attachPhoto(context, userId, resource, changes.coverMediaId);

    withdrawNotifications(context, resource);
    const personIds = listTravellerIds(database, tripId).filter((id) => previousIds.includes(id));
    const payload = { tripId, actorId: userId, personIds };
    if (previous.startDate !== trip.startDate || previous.endDate !== trip.endDate)
      jobs.raise(tripDatesChanged, payload);
    if (previous.title !== trip.title) jobs.raise(tripRenamed, payload);
    return getTrip(context, userId, tripId);
  });
}

export function deleteTrip(context: Context, userId: string, tripId: string): void {
  context.database.transaction(() => {
    if (!canDeleteTrip(context, userId, requireVisibleTrip(context, userId, tripId))) {
      throw createForbiddenError(`The caller is not the creator of trip "${tripId}", its only traveller or an admin.`);
    }
    removeTrip(context, tripId, userId);
  });
}
